import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import type { Op } from '@/core/changes';
import { type Entity, isLive } from '@/core/model';

import { change, TestInventory } from '../testing/testInventory';
import { openTestServer } from '../testing/testServer';

// Few ids and codes, so that changes collide often.
const FOLDERS = [1, 2, 3, 4].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
const ITEMS = [1, 2, 3, 4].map((n) => `00000000-0000-4000-8000-00000000001${n}`);
const DEVICES = [randomUUID(), randomUUID()];

const folder = fc.constantFrom(...FOLDERS);
const item = fc.constantFrom(...ITEMS);
const place = fc.option(folder);
const name = fc.constant('Thing');
const restore = fc.constant(true);
const barcode = fc.constantFrom(null, 'A', '036000291452', '0036000291452');
const amount = (min: number): fc.Arbitrary<string> =>
  fc.integer({ min, max: 9_000 }).map((n) => (n / 1_000).toFixed(3));

const step = (
  entity: Entity,
  op: Op,
  payload: Record<string, fc.Arbitrary<unknown>>,
): fc.Arbitrary<{ entity: Entity; op: Op; payload: object }> =>
  fc.record(payload).map((fields) => ({ entity, op, payload: fields }));

const anyStep = fc.oneof(
  { weight: 3, arbitrary: step('folder', 'create', { id: folder, name, parentId: place }) },
  {
    weight: 3,
    arbitrary: step('item', 'create', {
      id: item,
      name,
      folderId: place,
      barcode,
      quantity: amount(0),
      unitPrice: amount(0),
    }),
  },
  step('folder', 'update', { id: folder, parentId: place }),
  step('folder', 'update', { id: folder, restore }),
  step('folder', 'delete', { id: folder }),
  step('folder', 'delete', { id: folder, seenVersion: fc.nat(20) }),
  step('item', 'update', { id: item, quantityDelta: amount(-9_000) }),
  step('item', 'update', { id: item, folderId: place, quantityDelta: amount(-9_000) }),
  step('item', 'update', { id: item, barcode, unitPrice: amount(0), minLevel: amount(0) }),
  step('item', 'update', { id: item, restore }),
  step('item', 'delete', { id: item }),
);

// The amounts are small enough for whole thousandths to be exact without the product's decimals.
const thousandths = (value: string): number => Math.round(Number(value) * 1_000);
const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

async function expectSound(inventory: TestInventory): Promise<void> {
  const page = await inventory.changes();
  const folders = new Map(page.folders.filter(isLive).map((row) => [row.id, row]));
  const items = page.items.filter(isLive);

  expect(await inventory.summary()).toMatchObject({
    folderCount: folders.size,
    itemCount: items.length,
    lowStockCount: items.filter(
      (row) => row.minLevel !== null && Number(row.quantity) <= Number(row.minLevel),
    ).length,
    totalQuantity: String(sum(items.map((row) => thousandths(row.quantity))) / 1e3),
    totalValue: String(
      sum(items.map((row) => thousandths(row.quantity) * thousandths(row.unitPrice))) / 1e6,
    ),
  });

  // A path one longer than a live parent's rules out both cycles and orphans.
  for (const { parentId, path } of folders.values()) {
    expect(path).toEqual(parentId === null ? [] : folders.get(parentId)?.path.concat(parentId));
  }
  expect(items.filter(({ folderId }) => folderId !== null && !folders.has(folderId))).toEqual([]);

  const codes = items.flatMap((row) => row.barcode?.padStart(14, '0') ?? []);
  expect(new Set(codes).size).toBe(codes.length);

  for (const row of page.items) {
    const deltas = (await inventory.movements(row.id)).map(({ qtyDelta }) => thousandths(qtyDelta));
    expect(sum(deltas)).toBe(row.deletedAt === null ? thousandths(row.quantity) : 0);
    expect(Number(row.quantity)).toBeGreaterThanOrEqual(0);
  }
}

test('any sequence of changes from two devices leaves the stock sound', async () => {
  const request = fc.record({
    device: fc.nat(1),
    steps: fc.array(anyStep, { minLength: 1, maxLength: 10 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(request, { minLength: 6, maxLength: 14 }), async (requests) => {
      const server = await openTestServer();
      try {
        const inventory = await TestInventory.create((await server.addPerson()).call);
        for (const { device, steps } of requests) {
          const changes = steps.map(({ entity, op, payload }) => change(entity, op, payload));
          const results = await inventory.sync(changes, { deviceId: DEVICES[device] });
          expect(results.filter(({ code }) => code === 'invalid')).toEqual([]);
          await expectSound(inventory);
        }
      } finally {
        await server.close();
      }
    }),
    { seed: 20270106, numRuns: 40 },
  );
});
