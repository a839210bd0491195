import * as z from 'zod';

import { barcodeKey } from '../barcode';
import type { Payload } from '../changes';
import { toDecimal } from '../decimal';
import { type FieldDef, type FieldValue, isLive, type Item, type RowOf } from '../model';
import { destination } from './common';
import { concede, refuse } from './refusal';
import type { Draft } from './types';

type ItemEdit = Omit<Payload<'item', 'update'>, 'quantity'>;

const calendarDay = z.iso.date();

const FITS_TYPE: Record<FieldDef['type'], (value: FieldValue) => boolean> = {
  text: (value) => typeof value === 'string',
  number: (value) => typeof value === 'number' || toDecimal(String(value)) !== null,
  date: (value) => calendarDay.safeParse(value).success,
  checkbox: (value) => typeof value === 'boolean',
};

/** The item with the fields that the edit names, and only those, changed. */
export function withEditedFields(draft: Draft, item: Item, edit: ItemEdit): Item {
  const next: Item = {
    ...item,
    name: edit.name ?? item.name,
    unitPrice: edit.unitPrice ?? item.unitPrice,
    minLevel: edit.minLevel === undefined ? item.minLevel : edit.minLevel,
    tags: edit.tags ?? item.tags,
    notes: edit.notes ?? item.notes,
  };
  if (edit.folderId !== undefined) {
    next.folderId = destination(draft, edit.folderId, next.name)?.id ?? null;
  }
  if (edit.barcode !== undefined) next.barcode = claimBarcode(draft, next, edit.barcode);
  if (edit.unitId !== undefined) {
    next.unitId = edit.unitId && (definition(draft, 'unit', edit.unitId, next)?.id ?? null);
  }
  if (edit.fields) next.fields = mergeFields(draft, next, edit.fields);
  return next;
}

/** The first item to claim a code keeps it; the loser keeps the code that it had. */
function claimBarcode(draft: Draft, item: Item, barcode: string | null): string | null {
  if (barcode === null) return null;
  const [holder] = draft.stock.codeHolders([barcodeKey(barcode)]);
  if (!holder || holder.id === item.id) return barcode;
  const params = { name: item.name, barcode, holder: holder.name, holderId: holder.id };
  concede(draft, { code: 'barcode_dropped', params }, { code: 'barcode_taken', params });
  return item.barcode;
}

function mergeFields(
  draft: Draft,
  item: Item,
  values: Record<string, FieldValue | null>,
): Item['fields'] {
  const fields = { ...item.fields };
  for (const [id, value] of Object.entries(values)) {
    if (value === null || value === '') {
      delete fields[id];
      continue;
    }
    const def = definition(draft, 'fieldDef', id, item);
    if (!def) continue;
    if (!FITS_TYPE[def.type](value))
      refuse('wrong_field_type', { label: def.label, type: def.type });
    fields[id] = value;
  }
  return fields;
}

function definition<E extends 'unit' | 'fieldDef'>(
  draft: Draft,
  entity: E,
  id: string,
  { name }: Item,
): RowOf[E] | undefined {
  if (draft.stock.isForeign(entity, id)) refuse('not_found');
  const row = draft.stock.row(entity, id);
  if (isLive(row)) return row;
  concede(draft, { code: 'definition_gone', params: { name } }, { code: 'not_found' });
  return undefined;
}
