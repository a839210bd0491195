import { randomUUID } from 'node:crypto';

import type { ChangeResult } from '@/core/protocol';

import { change, inventoryPerTest, type TestInventory } from '../testing/testInventory';

let inventory: TestInventory;
inventoryPerTest((fixture) => ({ inventory } = fixture));

let folderId: string;
let id: string;
beforeEach(async () => {
  folderId = await inventory.add('folders', { name: 'Aisle' });
  id = await inventory.add('items', { name: 'Drill', folderId, quantity: 10, barcode: 'D-1' });
});
afterEach(() => jest.useRealTimers());

const item = (which = id): Promise<object> => inventory.read(`/items/${which}`);
const remove = (path: string): Promise<unknown> => inventory.call('DELETE', path);
const edit = async (fields: object): Promise<ChangeResult | undefined> =>
  (await inventory.sync([change('item', 'update', { id, ...fields })]))[0];

test('a rename leaves a colleague’s quantity and folder standing', async () => {
  await edit({ quantityDelta: 2, folderId: null });
  await edit({ name: 'Driver' });
  expect(await item()).toMatchObject({ name: 'Driver', quantity: '12', folderId: null });
});

test('a create in, or a move to, a deleted folder lands at the root', async () => {
  const gone = await inventory.add('folders', { name: 'Gone' });
  await remove(`/folders/${gone}`);
  const results = await inventory.sync([
    change('item', 'create', { name: 'Saw', folderId: gone }),
    change('folder', 'create', { name: 'Bay', parentId: gone }),
    change('item', 'update', { id, folderId: gone }),
  ]);
  expect(results).toMatchObject(Array(3).fill({ status: 'applied', code: 'landed_at_root' }));
  expect((await inventory.changes()).items).toMatchObject([{ folderId: null }, { folderId: null }]);
});

test('an edit to an item that went with its folder brings it back at the root', async () => {
  await remove(`/folders/${folderId}`);
  expect(await edit({ quantityDelta: -1 })).toMatchObject({
    status: 'applied',
    code: 'restored_at_root',
  });
  expect(await item()).toMatchObject({ folderId: null, quantity: '9', barcode: 'D-1' });
});

test('an edit to an item that was itself deleted is refused, naming it for a restore', async () => {
  await remove(`/items/${id}`);
  expect(await edit({ name: 'Driver' })).toMatchObject({
    status: 'refused',
    remarks: [{ code: 'item_deleted', params: { itemId: id } }],
  });
  await edit({ restore: true });
  expect(await item()).toMatchObject({ name: 'Drill', folderId, quantity: '10' });
});

test('a restore does without a barcode or folder that is gone', async () => {
  await remove(`/folders/${folderId}`);
  await inventory.add('items', { name: 'Heir', barcode: 'D-1' });
  expect(await edit({ restore: true })).toMatchObject({
    remarks: [{ code: 'landed_at_root' }, { code: 'barcode_dropped' }],
  });
  expect(await item()).toMatchObject({ folderId: null, barcode: null });
});

test('a restore after 30 days is refused', async () => {
  await remove(`/items/${id}`);
  jest.useFakeTimers({
    now: Date.now() + 31 * 86_400_000,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout'],
  });
  expect(await edit({ restore: true })).toMatchObject({
    status: 'refused',
    code: 'restore_expired',
  });
});

test.each(
  [randomUUID(), undefined].map((deviceId) => ({ deviceId, kind: deviceId ? 'with' : 'without' })),
)(
  'a queued folder delete $kind a device id spares what its author never saw',
  async ({ deviceId }) => {
    const since = (await inventory.summary()).cursor;
    const saw = await inventory.add('items', { name: 'Saw', folderId });
    const bay = await inventory.add('folders', { name: 'Bay', parentId: folderId });
    const nut = await inventory.add('items', { name: 'Nut', folderId: bay });
    const results = await inventory.sync(
      [
        change('item', 'create', { name: 'Own', folderId }),
        change('folder', 'delete', { id: folderId }),
      ],
      { since, deviceId },
    );
    expect(results[1]).toMatchObject({ status: 'applied', code: 'kept_unseen' });
    expect(await item(saw)).toMatchObject({ folderId: null });
    expect(await item(nut)).toMatchObject({ folderId: bay });
    expect(await inventory.read(`/folders/${bay}`)).toMatchObject({ parentId: null, path: [] });
    expect(await inventory.summary()).toMatchObject({ folderCount: 1, itemCount: 2 });
  },
);

test('of A into B and B into A, the second is refused', async () => {
  const other = await inventory.add('folders', { name: 'Bay' });
  await inventory.sync([change('folder', 'update', { id: folderId, parentId: other })]);
  expect(
    await inventory.sync([change('folder', 'update', { id: other, parentId: folderId })]),
  ).toMatchObject([{ status: 'refused', code: 'folder_cycle' }]);
});

test('the second item with a barcode is kept without it', async () => {
  const create = change('item', 'create', { name: 'Twin', barcode: 'D-1' });
  expect(await inventory.sync([create])).toMatchObject([
    { status: 'applied', code: 'barcode_dropped', notice: expect.stringContaining('Drill') },
  ]);
  expect(await item(create.payload.id)).toMatchObject({ barcode: null });
});

test('deltas stop at 0, and the Movement records what was applied', async () => {
  await edit({ quantityDelta: -7 });
  expect(await edit({ quantityDelta: -7 })).toMatchObject({ status: 'applied', code: 'floored' });
  expect((await inventory.movements(id))[0]).toMatchObject({ qtyDelta: '-3', quantityAfter: '0' });
});

describe('a count', () => {
  const tenToEight = { expectedQuantity: '10.0', quantityDelta: -2 };

  test('made by two people applies once', async () => {
    expect([await edit(tenToEight), await edit(tenToEight)]).toMatchObject([
      { status: 'applied' },
      { status: 'applied' },
    ]);
    expect(await inventory.movements(id)).toMatchObject([
      { cause: 'count', quantityAfter: '8' },
      { type: 'create' },
    ]);
  });

  test('is held with both figures when stock moved meanwhile', async () => {
    await edit({ quantityDelta: 5 });
    expect(await edit(tenToEight)).toMatchObject({
      status: 'refused',
      remarks: [{ code: 'count_held', params: { counted: '8', current: '15' } }],
    });
    expect(await item()).toMatchObject({ quantity: '15' });
  });
});
