import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { inventoryPerTest, TestInventory } from '../testing/testInventory';
import { refusal, type TestServer } from '../testing/testServer';

let server: TestServer;
let inventory: TestInventory;
inventoryPerTest((fixture) => ({ server, inventory } = fixture));

test('an inventory is listed, renamed and deleted with all in it', async () => {
  await inventory.add('items', { name: 'Drill' });
  await inventory.call('PATCH', `/inventories/${inventory.id}`, { currency: 'eur' });
  expect((await inventory.read('/inventories')).inventories).toMatchObject([
    { name: 'Workshop', currency: 'EUR', role: 'owner', itemCount: 1 },
  ]);
  expect((await inventory.call('DELETE', `/inventories/${inventory.id}`)).status).toBe(204);
  expect((await server.dump()).flat()).toEqual([]);
});

test('a repeated create makes one inventory, and nobody else can take its id', async () => {
  const details = { id: randomUUID(), name: 'Van', currency: 'GBP' };
  const first = await inventory.call('POST', '/inventories', details);
  expect(await inventory.call('POST', '/inventories', details)).toEqual(first);
  const { call } = await server.addPerson();
  expect(await call('POST', '/inventories', details)).toEqual(refusal(409, 'id_taken'));
});

test.each([
  {
    totalValue: '27',
    items: [
      [2, 1],
      [5, 5],
    ],
  },
  { totalValue: '0.89', items: [[200, 0.00445]] },
  { totalValue: '999999999998999000.000000001', items: [['999999999.999', '999999999.999999']] },
])('the total value is exactly $totalValue', async ({ totalValue, items }) => {
  for (const [quantity, unitPrice] of items) {
    await inventory.add('items', { name: 'Bolt', quantity, unitPrice });
  }
  expect(await inventory.summary()).toMatchObject({ totalValue });
});

describe('?wait=', () => {
  test('answers at once when the list differs already', async () => {
    const now = await inventory.read('/inventories');
    expect(
      await Promise.race([
        inventory.read('/inventories?wait=old'),
        pause(5_000, 'held', { ref: false }),
      ]),
    ).toEqual(now);
  });

  test.each<[string, () => unknown, object[]]>([
    ['stock changes', () => inventory.add('items', { name: 'Drill' }), [{ itemCount: 1 }]],
    [
      'it is renamed',
      () => inventory.call('PATCH', `/inventories/${inventory.id}`, { name: 'Shed' }),
      [{ name: 'Shed' }],
    ],
    ['another is made', () => TestInventory.create(inventory.call), [{}, {}]],
    ['it is deleted', () => inventory.call('DELETE', `/inventories/${inventory.id}`), []],
    ['the server stops', () => server.backend.announcer.wakeAll(), [{ itemCount: 0 }]],
  ])('holds the request until %s', async (_, act, inventories) => {
    const { tag } = await inventory.read('/inventories');
    const waiting = inventory.read(`/inventories?wait=${tag}`);
    await TestInventory.create((await server.addPerson()).call);
    expect(await Promise.race([waiting, pause(30, 'held')])).toBe('held');
    await act();
    expect(await Promise.race([waiting, pause(5_000, 'held', { ref: false })])).toMatchObject({
      inventories,
    });
  });
});
