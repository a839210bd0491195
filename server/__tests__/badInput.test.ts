import { LIMITS } from '@/core/limits';

import { Ledger } from '../stock/ledger';
import { change, inventoryPerTest, type TestInventory } from '../testing/testInventory';
import { refusal, type TestServer } from '../testing/testServer';

let server: TestServer;
let inventory: TestInventory;
inventoryPerTest((fixture) => ({ server, inventory } = fixture));

test.each<[string, unknown]>([
  ['JSON', '{"name":'],
  ['object', []],
  ['object', null],
  ['name', {}],
  ['name', { name: '  ' }],
  ['name', { name: 'x'.repeat(121) }],
  ['name', { name: 'a\0b' }],
  ['id', { name: 'Bolt', id: '7' }],
  ['quantity', { name: 'Bolt', quantity: -1 }],
  ['quantity', { name: 'Bolt', quantity: '0.0001' }],
  ['quantity', { name: 'Bolt', quantity: 1_000_000_001 }],
  ['unitPrice', { name: 'Bolt', unitPrice: 'NaN' }],
  ['barcode', { name: 'Bolt', barcode: '1'.repeat(513) }],
  ['tags', { name: 'Bolt', tags: Array.from({ length: 51 }, (_, n) => `t${n}`) }],
])('a bad item is a 400 that says “%s” (%#)', async (word, body) => {
  const before = await server.dump();
  expect(await inventory.call('POST', `/inventories/${inventory.id}/items`, body)).toEqual(
    refusal(400, 'invalid', expect.stringContaining(word)),
  );
  expect(await server.dump()).toEqual(before);
});

test.each([
  [400, 'invalid', { quantity: 5 }],
  [400, 'invalid', { expectedQuantity: 1 }],
  [409, 'quantity_too_large', { quantityDelta: LIMITS.amount }],
])('an edit refused with %i %s saves none of its fields', async (status, code, edit) => {
  const id = await inventory.add('items', { name: 'Bolt', quantity: 1 });
  const before = await server.dump();
  expect(await inventory.call('PATCH', `/items/${id}`, { name: 'Nut', ...edit })).toEqual(
    refusal(status, code),
  );
  expect(await server.dump()).toEqual(before);
});

test.each(['limit=0', 'limit=x', 'after=1', 'folderId=1'])('?%s is a 400', async (query) => {
  expect(await inventory.call('GET', `/inventories/${inventory.id}/items?${query}`)).toEqual(
    refusal(400, 'invalid'),
  );
});

test('an unknown route or id is a 404', async () => {
  expect(await inventory.call('GET', '/shelves')).toEqual(refusal(404, 'unknown_route'));
  expect(await inventory.call('GET', '/items/7')).toEqual(refusal(404, 'not_found'));
});

test('too many changes or bytes is a 413 that names the limit', async () => {
  const many = Array.from({ length: 1_001 }, () => change('item', 'create', { name: 'Bolt' }));
  expect(await inventory.post(many)).toEqual(
    refusal(413, 'too_large', expect.stringContaining('1000')),
  );
  const heavy = change('item', 'create', { name: 'Bolt', notes: 'x'.repeat(LIMITS.syncBytes) });
  expect(await inventory.post([heavy])).toEqual(
    refusal(413, 'too_large', expect.stringContaining('5 MB')),
  );
  expect(await inventory.summary()).toMatchObject({ itemCount: 0 });
});

test('a fault at the end of a write is a 500, and undoes it', async () => {
  server.backend.log.level = 'silent';
  const before = await server.dump();
  const { store } = Ledger.prototype;
  jest.spyOn(Ledger.prototype, 'store').mockImplementationOnce(async function (this: Ledger) {
    await store.call(this);
    throw new Error('The disk is full.');
  });
  const create = change('item', 'create', { name: 'Bolt' });
  expect(await inventory.post([create])).toEqual(refusal(500, 'server_fault'));
  expect(await server.dump()).toEqual(before);
  expect(await inventory.sync([create])).toMatchObject([{ status: 'applied' }]);
});
