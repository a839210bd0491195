import { createApp } from '../app';
import { change, inventoryPerTest, TestInventory } from '../testing/testInventory';
import { type Call, refusal, type TestServer } from '../testing/testServer';

let server: TestServer;
let inventory: TestInventory;
inventoryPerTest((fixture) => ({ server, inventory } = fixture));

const OPEN = ['GET /health', 'POST /auth/account', 'POST /auth/session'];
const FIELDS = { name: 'Thing', label: 'Thing', type: 'text' };

let ids: Record<string, string>;
beforeEach(async () => {
  ids = { inventories: inventory.id };
  for (const path of ['folders', 'items', 'units', 'field-defs'])
    ids[path] = await inventory.add(path, FIELDS);
});

/** Taken from the app itself, so that a new route is checked without being listed here. */
function routes(): string[] {
  return createApp(server.backend)
    .routes.filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path.replace('/api', '')}`);
}

const inventoryRoutes = (): string[] => routes().filter((route) => /:id|\/sync/.test(route));

async function expectAnswers(
  call: Call,
  tried: string[],
  answer: (route: string) => object,
): Promise<void> {
  expect(tried.length).toBeGreaterThan(1);
  const before = await server.dump();
  for (const route of tried) {
    const [method = '', pattern = ''] = route.split(' ');
    const path = pattern.replace(':id', ids[pattern.split('/')[1] ?? ''] ?? '');
    const body = {
      ...FIELDS,
      inventoryId: inventory.id,
      changes: [change('item', 'create', FIELDS)],
    };
    const reply = await call(method, path, method === 'GET' ? undefined : body);
    expect({ route, ...reply }).toMatchObject({ route, ...answer(route) });
  }
  expect(await server.dump()).toEqual(before);
}

test.each([undefined, 'expired'])('the token %s gets 401 on every closed route', async (token) => {
  const closed = routes().filter((route) => !OPEN.includes(route));
  await expectAnswers(server.caller(token), closed, () => refusal(401, 'unauthorized'));
  expect((await server.caller(token)('GET', '/health')).status).toBe(200);
});

test('to a stranger nothing exists', async () => {
  const { call } = await server.addPerson();
  await expectAnswers(call, inventoryRoutes(), () => refusal(404, 'not_found'));
  expect((await call('GET', '/inventories')).body.inventories).toEqual([]);
});

test('a viewer reads everything and writes nothing', async () => {
  const { id, call } = await server.addPerson();
  await server.setRole(inventory.id, id, 'viewer');
  await expectAnswers(call, inventoryRoutes(), (route) =>
    route.startsWith('GET') ? { status: 200 } : refusal(403, 'forbidden'),
  );
  expect(await new TestInventory(call, inventory.id).post([], { since: '' })).toMatchObject({
    status: 200,
    body: { role: 'viewer', page: { items: [{ name: 'Thing' }] } },
  });
});

test('an editor changes stock but not the inventory itself', async () => {
  const { id, call } = await server.addPerson();
  await server.setRole(inventory.id, id, 'editor');
  await expectAnswers(call, ['PATCH /inventories/:id', 'DELETE /inventories/:id'], () =>
    refusal(403, 'forbidden'),
  );
  expect((await call('PATCH', `/items/${ids.items}`, { quantityDelta: 1 })).status).toBe(200);
});

test('ids from another inventory are refused, even to the owner of both', async () => {
  const other = await TestInventory.create(inventory.call);
  const held = await inventory.changes();
  const results = await other.sync([
    change('item', 'create', { name: 'Bolt', folderId: ids.folders }),
    change('item', 'create', { name: 'Bolt', unitId: ids.units }),
    change('item', 'create', { name: 'Bolt', fields: { [String(ids['field-defs'])]: 'x' } }),
    change('folder', 'create', { name: 'Bay', parentId: ids.folders }),
    change('item', 'update', { id: ids.items, quantityDelta: 1 }),
    change('folder', 'delete', { id: ids.folders }),
    change('unit', 'delete', { id: ids.units }),
    change('item', 'create', { id: ids.items, name: 'Bolt' }),
    change('folder', 'create', { id: ids.folders, name: 'Bay' }),
  ]);
  expect(results.map(({ code }) => code)).toEqual([
    ...Array(7).fill('not_found'),
    'id_taken',
    'id_taken',
  ]);
  expect(
    await other.call('POST', `/inventories/${other.id}/items`, {
      name: 'Bolt',
      folderId: ids.folders,
    }),
  ).toEqual(refusal(404, 'not_found'));
  expect(await inventory.changes()).toEqual(held);
  expect(await other.summary()).toMatchObject({ itemCount: 0, folderCount: 0 });
});
