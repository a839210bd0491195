import type { Change } from '@/core/changes';
import { LIMITS } from '@/core/limits';
import { decide, ruleFor } from '@/core/rules/decide';
import { NO_TOTALS } from '@/core/totals';

import { ShownStock } from '../shownStock';

const author = {
  inventoryId: 'inventory',
  userId: 'user',
  deviceId: 'device',
  at: '2027-01-06T09:00:00.000Z',
  version: 1,
  queued: false,
};

/** Applies a change, and gives `applied` or the code of its refusal. */
function run(stock: ShownStock, entity: string, op: string, payload: object) {
  const outcome = decide(stock, author, ruleFor({ entity, op, payload } as Change));
  if (outcome.status === 'refused') return outcome.refusal.code;
  for (const { entity: kind, row } of outcome.writes) stock.set(kind, row.id, row);
  return outcome.status;
}

test.each([
  ['item', 'itemCount', LIMITS.items, 'too_many_items'],
  ['folder', 'folderCount', LIMITS.folders, 'too_many_folders'],
])('the last %s fits and the next is refused', (entity, count, limit, code) => {
  const stock = new ShownStock();
  const totals = jest.spyOn(stock, 'inventoryTotals');
  totals.mockReturnValue({ ...NO_TOTALS, [count]: limit - 1 });
  expect(run(stock, entity, 'create', { id: 'last', name: 'Last' })).toBe('applied');
  totals.mockReturnValue({ ...NO_TOTALS, [count]: limit });
  expect(run(stock, entity, 'create', { id: 'next', name: 'Next' })).toBe(code);
});

test.each([
  ['unit', { name: 'kg' }, LIMITS.units, 'too_many_units'],
  ['fieldDef', { label: 'Size', type: 'text' }, LIMITS.fieldDefs, 'too_many_fields'],
])('a %s past the limit is refused until one is deleted', (entity, fields, limit, code) => {
  const stock = new ShownStock();
  for (let id = 0; id < limit; id++) run(stock, entity, 'create', { id: `${id}`, ...fields });
  expect(run(stock, entity, 'create', { id: 'next', ...fields })).toBe(code);
  run(stock, entity, 'delete', { id: '0' });
  expect(run(stock, entity, 'create', { id: 'next', ...fields })).toBe('applied');
});

test('nothing that is checked out can be deleted, alone or with its folder', () => {
  const stock = new ShownStock();
  run(stock, 'folder', 'create', { id: 'van', name: 'Van' });
  run(stock, 'item', 'create', { id: 'saw', name: 'Saw', folderId: 'van', quantity: '1' });
  stock.set('item', 'saw', { ...stock.row('item', 'saw')!, checkedOutQty: '1' });
  expect(run(stock, 'item', 'delete', { id: 'saw' })).toBe('checked_out');
  expect(run(stock, 'folder', 'delete', { id: 'van' })).toBe('checked_out');
});

test('a restore that names a parent brings the folder back there', () => {
  const stock = new ShownStock();
  run(stock, 'folder', 'create', { id: 'van', name: 'Van' });
  run(stock, 'folder', 'create', { id: 'box', name: 'Box' });
  run(stock, 'item', 'create', { id: 'saw', name: 'Saw', folderId: 'box' });
  run(stock, 'folder', 'delete', { id: 'box' });
  run(stock, 'folder', 'update', { id: 'box', restore: true, parentId: 'van' });
  expect(stock.row('folder', 'box')).toMatchObject({ parentId: 'van', path: ['van'] });
  expect(stock.totalsOf('van')).toMatchObject({ folderCount: 1, itemCount: 1 });
});
