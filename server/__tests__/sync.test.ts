import { randomUUID } from 'node:crypto';

import { change, inventoryPerTest, TestInventory } from '../testing/testInventory';
import { refusal, type TestServer } from '../testing/testServer';

let server: TestServer;
let inventory: TestInventory;
inventoryPerTest((fixture) => ({ server, inventory } = fixture));

describe('receipts', () => {
  test('a repeated request gets the same results and changes nothing', async () => {
    const id = randomUUID();
    const changes = [
      change('item', 'update', { id, quantityDelta: 9 }),
      change('item', 'create', { id, name: 'Bolt', quantity: 1 }),
      change('item', 'update', { id, quantityDelta: -2 }),
    ];
    const results = await inventory.sync(changes);
    expect(results.map(({ status, code }) => [status, code])).toEqual([
      ['refused', 'not_found'],
      ['applied', undefined],
      ['applied', 'floored'],
    ]);
    const before = await server.dump();
    expect(await inventory.sync(changes)).toEqual(results);
    expect(await server.dump()).toEqual(before);
  });

  test('a change sent twice in a request, in two requests at once, applies once', async () => {
    const id = await inventory.add('items', { name: 'Bolt' });
    const step = change('item', 'update', { id, quantityDelta: 1 });
    const results = await Promise.all([inventory.sync([step, step]), inventory.sync([step])]);
    expect(results.flat()).toMatchObject(Array(3).fill({ id: step.id, status: 'applied' }));
    expect(await inventory.read(`/items/${id}`)).toMatchObject({ quantity: '1' });
  });

  test('a device that lost a reply is told which changes its next page includes', async () => {
    const device = { deviceId: randomUUID(), since: (await inventory.summary()).cursor };
    const create = change('item', 'create', { name: 'Bolt' });
    await inventory.sync([create], device);
    expect((await inventory.post([], device)).body.page).toMatchObject({
      settled: [create.id],
      items: [{ name: 'Bolt' }],
    });
  });
});

test.each([
  ['an over-long name', change('item', 'create', { name: 'x'.repeat(121) })],
  ['an unknown entity', { ...change('item', 'create', { name: 'Nut' }), entity: 'shelf' }],
  ['no payload', { id: randomUUID(), entity: 'item', op: 'create' }],
  ['an id that is no UUID', { ...change('item', 'create', { name: 'Nut' }), id: 'seven' }],
  ['nothing in it', null],
])('a change with %s is refused alone', async (_, bad) => {
  const good = (): object => change('item', 'create', { name: 'Bolt' });
  expect(await inventory.sync([good(), bad, good()])).toMatchObject([
    { status: 'applied' },
    { id: bad?.id ?? '', status: 'refused', code: 'invalid', notice: expect.any(String) },
    { status: 'applied' },
  ]);
  expect(await inventory.summary()).toMatchObject({ itemCount: 2 });
});

test('a demoted editor learns what had landed, and a removed one gets 404', async () => {
  const person = await server.addPerson();
  const theirs = new TestInventory(person.call, inventory.id);
  const queue = ['Sent', 'Unsent'].map((name) => change('item', 'create', { name }));
  await server.setRole(inventory.id, person.id, 'editor');
  await theirs.sync(queue.slice(0, 1));

  await server.setRole(inventory.id, person.id, 'viewer');
  expect(await theirs.post(queue, { since: '' })).toMatchObject({
    status: 403,
    body: {
      error: { code: 'forbidden' },
      role: 'viewer',
      results: [{ status: 'applied' }, { status: 'refused', code: 'forbidden' }],
      page: { items: [{ name: 'Sent' }] },
    },
  });

  await server.backend.db.deleteFrom('memberships').where('user_id', '=', person.id).execute();
  expect(await theirs.post(queue)).toEqual(refusal(404, 'not_found'));
});

describe('pages of changes', () => {
  async function addItems(count: number): Promise<string[]> {
    const creates = Array.from({ length: count }, () => change('item', 'create', { name: 'Bolt' }));
    for (let at = 0; at < count; at += 1_000) await inventory.sync(creates.slice(at, at + 1_000));
    return creates.map(({ payload }) => payload.id);
  }

  test('a long download misses nothing that is written meanwhile', async () => {
    const ids = await addItems(2_100);
    await inventory.add('folders', { name: 'Made last' });
    const first = await inventory.changes();
    expect(first).toMatchObject({ reset: true, more: true, folders: [{ name: 'Made last' }] });
    expect(first.items.map(({ id }) => id)).toEqual(ids.slice(0, 2_000));

    await inventory.call('DELETE', `/items/${ids[0]}`);
    const second = await inventory.changes(first.cursor);
    expect(second).toMatchObject({ reset: false, more: false, folders: [] });
    expect(second.items.map(({ id }) => id)).toEqual([...ids.slice(2_000), ids[0]]);
    expect(second.items.at(-1)?.deletedAt).toEqual(expect.any(String));
    expect(second.cursor).toBe((await inventory.summary()).cursor);
    expect((await inventory.changes(second.cursor)).items).toEqual([]);
  });

  test('the item of a settled change does not wait for a later page', async () => {
    const [id] = await addItems(2_100);
    const step = change('item', 'update', { id, quantityDelta: 4 });
    const { page } = (await inventory.post([step], { since: '' })).body;
    expect(page).toMatchObject({ more: true, settled: [step.id] });
    expect(page.items.at(-1)).toMatchObject({ id, quantity: '4' });
  });

  test('a cursor from another epoch, from the future or garbled starts again', async () => {
    await addItems(1);
    const { cursor } = await inventory.summary();
    await server.backend.db.updateTable('inventories').set({ epoch: 'restored' }).execute();
    for (const since of [cursor, 'restored.99.99', 'nonsense']) {
      expect(await inventory.changes(since)).toMatchObject({
        reset: true,
        items: [{ name: 'Bolt' }],
      });
    }
  });
});
