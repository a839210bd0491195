import type { Change } from '../changes';
import { LIMITS } from '../limits';
import { isLive, type RowOf } from '../model';
import { requireFreeId, requireRow, stamp } from './common';
import { refuse } from './refusal';
import type { Draft } from './types';

type Definition = 'unit' | 'fieldDef';

// Items keep the id of a deleted unit or field, and every reader passes over it. That makes the
// deletion one write instead of one for each item.

export function changeUnit(draft: Draft, change: Extract<Change, { entity: 'unit' }>): void {
  const write = (row: Omit<RowOf['unit'], keyof ReturnType<typeof stamp>>): void => {
    draft.writes.push({ entity: 'unit', row: { ...row, ...stamp(draft.author) } });
  };
  if (change.op === 'create') {
    const { id, name, decimals = 0 } = change.payload;
    if (liveCount(draft, 'unit') >= LIMITS.units) refuse('too_many_units', { max: LIMITS.units });
    requireFreeId(draft, 'unit', id);
    return write({ id, name, decimals, deletedAt: null });
  }
  const unit = requireLive(draft, 'unit', change.payload.id);
  if (change.op === 'delete') return write({ ...unit, deletedAt: draft.author.at });
  const { name = unit.name, decimals = unit.decimals } = change.payload;
  write({ ...unit, name, decimals });
}

export function changeFieldDef(
  draft: Draft,
  change: Extract<Change, { entity: 'fieldDef' }>,
): void {
  const write = (row: Omit<RowOf['fieldDef'], keyof ReturnType<typeof stamp>>): void => {
    draft.writes.push({ entity: 'fieldDef', row: { ...row, ...stamp(draft.author) } });
  };
  if (change.op === 'create') {
    const max = LIMITS.fieldDefs;
    if (liveCount(draft, 'fieldDef') >= max) refuse('too_many_fields', { max });
    requireFreeId(draft, 'fieldDef', change.payload.id);
    return write({ ...change.payload, deletedAt: null });
  }
  const def = requireLive(draft, 'fieldDef', change.payload.id);
  if (change.op === 'delete') return write({ ...def, deletedAt: draft.author.at });
  const { label = def.label, type = def.type } = change.payload;
  if (type !== def.type) refuse('field_type_fixed');
  write({ ...def, label });
}

function liveCount({ stock }: Draft, entity: Definition): number {
  return [...stock.definitions(entity)].filter(isLive).length;
}

function requireLive<E extends Definition>(draft: Draft, entity: E, id: string): RowOf[E] {
  const row = requireRow(draft, entity, id);
  return row.deletedAt === null ? row : refuse('not_found');
}
