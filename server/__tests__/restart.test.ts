import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { change, TestInventory } from '../testing/testInventory';
import { openTestServer } from '../testing/testServer';

const folder = mkdtempSync(join(tmpdir(), 'stockroom-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('sessions, stock, cursors and receipts survive a restart', async () => {
  const file = join(folder, 'stockroom.db');
  const first = await openTestServer(file);
  const { call, token } = await first.addPerson();
  const before = await TestInventory.create(call);
  const id = await before.add('items', { name: 'Drill', quantity: 2, unitPrice: '9.99' });
  const step = change('item', 'update', { id, quantityDelta: 1 });
  const results = await before.sync([step]);
  const page = await before.changes();
  await first.close();

  const second = await openTestServer(file);
  const after = new TestInventory(second.caller(token), before.id);
  expect(await after.sync([step])).toEqual(results);
  expect(await after.changes()).toEqual(page);
  expect(await after.summary()).toMatchObject({ totalValue: '29.97', cursor: page.cursor });
  await second.close();
});
