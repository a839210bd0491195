import { barcodeKey } from '../barcode';
import type { Payload } from '../changes';
import { addQuantities, compareDecimals, type Decimal, isNegative } from '../decimal';
import { LIMITS } from '../limits';
import type { Item } from '../model';
import {
  homeFolder,
  placement,
  requireFreeId,
  requireRestorable,
  requireRoom,
  requireRow,
  stamp,
  UNDELETED,
} from './common';
import { withEditedFields } from './itemFields';
import { refuse } from './refusal';
import type { Draft } from './types';
import { writeItem } from './writeItem';

export function createItem(draft: Draft, payload: Payload<'item', 'create'>): void {
  requireFreeId(draft, 'item', payload.id);
  requireRoom(draft, { items: 1 });
  const blank: Item = {
    id: payload.id,
    ...stamp(draft.author),
    ...UNDELETED,
    ...placement(draft.author),
    folderId: null,
    name: payload.name,
    nameLower: '',
    quantity: payload.quantity ?? '0',
    unitId: null,
    unitPrice: '0',
    minLevel: null,
    barcode: null,
    tags: [],
    fields: {},
    photoIds: [],
    checkedOutQty: '0',
    lowStock: false,
    notes: '',
    updatedBy: draft.author.userId,
  };
  writeItem(draft, undefined, withEditedFields(draft, blank, payload), {
    note: payload.movementNote,
  });
}

export function updateItem(draft: Draft, payload: Payload<'item', 'update'>): void {
  const before = requireRow(draft, 'item', payload.id);
  const live = before.deletedAt === null ? before : revive(draft, before, payload);
  const edited = withEditedFields(draft, live, payload);
  const quantity = nextQuantity(draft, edited, payload);
  writeItem(
    draft,
    before,
    { ...edited, quantity },
    { note: payload.movementNote, cause: payload.expectedQuantity === undefined ? null : 'count' },
  );
}

export function deleteItem(draft: Draft, { id }: Payload<'item', 'delete'>): void {
  const item = requireRow(draft, 'item', id);
  if (item.deletedAt === null) discardItem(draft, item, null);
  else if (!draft.author.queued) refuse('not_found');
}

export function discardItem(draft: Draft, item: Item, deletedWith: string | null): void {
  if (item.checkedOutQty !== '0') refuse('checked_out', { name: item.name });
  writeItem(draft, item, { ...item, deletedAt: draft.author.at, deletedWith });
}

/** Brings a deleted item back on request, or because a queued edit shows it is still in use. */
function revive(draft: Draft, item: Item, payload: Payload<'item', 'update'>): Item {
  const { name } = item;
  const sweptAway = draft.author.queued && item.deletedWith !== null;
  if (payload.restore) requireRestorable(draft, item);
  else if (!sweptAway) refuse('item_deleted', { name, itemId: item.id });
  requireRoom(draft, { items: 1 });

  // A move in the same change names its own destination.
  let folderId = null;
  if (payload.folderId === undefined) {
    if (payload.restore) folderId = homeFolder(draft, item.folderId, name)?.id ?? null;
    else draft.notices.push({ code: 'restored_at_root', params: { name } });
  }

  let { barcode } = item;
  const [holder] = barcode === null ? [] : draft.stock.codeHolders([barcodeKey(barcode)]);
  if (barcode !== null && holder) {
    const params = { name, barcode, holder: holder.name, holderId: holder.id };
    draft.notices.push({ code: 'barcode_dropped', params });
    barcode = null;
  }
  return { ...item, ...UNDELETED, folderId, barcode };
}

function nextQuantity(
  draft: Draft,
  { id, name, quantity }: Item,
  { quantityDelta, expectedQuantity }: Payload<'item', 'update'>,
): Decimal {
  if (quantityDelta === undefined) return quantity;

  if (expectedQuantity !== undefined && expectedQuantity !== quantity) {
    const counted = addQuantities(expectedQuantity, quantityDelta);
    // Someone else counted the same; anything else needs a person to decide.
    if (counted === quantity) return quantity;
    refuse('count_held', { name, itemId: id, counted, current: quantity });
  }

  const next = addQuantities(quantity, quantityDelta);
  if (isNegative(next)) {
    draft.notices.push({ code: 'floored', params: { name, removed: quantity } });
    return '0';
  }
  if (compareDecimals(next, String(LIMITS.amount)) > 0) {
    refuse('quantity_too_large', { max: LIMITS.amount });
  }
  return next;
}
