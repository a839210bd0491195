import fc from 'fast-check';

import type { Change, PendingChange } from '@/core/changes';
import { type FolderRef, isLive } from '@/core/model';
import type { ChangesPage } from '@/core/protocol';
import { decide, ruleFor } from '@/core/rules/decide';
import { byName, compareText } from '@/core/text';
import { addTotals, folderTotals, itemTotals, NO_TOTALS } from '@/core/totals';

import { InventoryCopy } from '../inventoryCopy';
import { ShownStock } from '../shownStock';

const OWNER = { inventoryId: 'shop', userId: 'sam', deviceId: 'phone' };
const AT = '2027-01-01T00:00:00.000Z';
const FOLDERS = ['f1', 'f2', 'f3', 'f4'];

const folderId = fc.constantFrom(...FOLDERS);
const itemId = fc.constantFrom('i1', 'i2', 'i3', 'i4', 'i5');
const place = fc.option(folderId, { freq: 4 });
const name = fc.constantFrom('Box 2', 'box 2', 'Box 10', 'Éclair', 'zinc');
const amount = fc.constantFrom('0', '0.125', '3', '1000');
const restore = fc.constant(true);

function changeOf(
  entity: string,
  op: string,
  fields: Record<string, fc.Arbitrary<unknown>>,
): fc.Arbitrary<Change> {
  const payload = fc.record(fields, op === 'update' ? { requiredKeys: ['id'] } : {});
  return payload.map((each) => ({ entity, op, payload: each }) as Change);
}
const itemFields = { id: itemId, name, folderId: place, unitPrice: amount, minLevel: amount };
const change = fc.oneof(
  changeOf('folder', 'create', { id: folderId, name, parentId: place }),
  changeOf('folder', 'update', { id: folderId, name, parentId: place, restore }),
  changeOf('folder', 'delete', { id: folderId }),
  changeOf('item', 'create', { ...itemFields, quantity: amount }),
  changeOf('item', 'update', {
    ...itemFields,
    restore,
    quantityDelta: fc.constantFrom('2', '-2.5'),
  }),
  changeOf('item', 'delete', { id: itemId }),
);
const step = fc.record({
  kind: fc.constantFrom('queue', 'queue', 'elsewhere', 'send', 'drop', 'retire', 'try'),
  change,
  /** Sums and orders are worked out lazily, so what has been looked at matters. */
  look: fc.subarray<FolderRef>([null, ...FOLDERS]),
});

/** Applies a change as the server would, and gives the page that reports it. */
function confirm(stock: ShownStock, made: Change, version: number, settled: string[]): ChangesPage {
  const outcome = decide(stock, { ...OWNER, at: AT, version, queued: true }, ruleFor(made));
  for (const { entity, row } of outcome.status === 'applied' ? outcome.writes : []) {
    stock.set(entity, row.id, { ...row, version });
  }
  const [folders, items] = [[...stock.all('folder')], [...stock.all('item')]];
  const cursor = `epoch.${version}.${version}`;
  return {
    role: 'owner',
    cursor,
    reset: false,
    more: false,
    settled,
    folders,
    items,
    units: [],
    fieldDefs: [],
  };
}

function expectFresh(stock: ShownStock, id: FolderRef): void {
  if (id !== null && !stock.live('folder', id)) return;
  const folders = [...stock.all('folder')].filter(isLive);
  const items = [...stock.all('item')].filter(isLive);
  const within = (at: FolderRef): boolean =>
    at === id || (at !== null && within(stock.row('folder', at)?.parentId ?? null));
  const inOrder = (rows: { id: string; name: string }[]): string[] =>
    rows.sort((a, b) => byName(a, b) || compareText(a.id, b.id)).map((row) => row.id);

  expect([stock.totalsOf(id), stock.folderIdsIn(id), stock.itemIdsIn(id)]).toEqual([
    [
      ...folders.filter((row) => within(row.parentId)).map(folderTotals),
      ...items.filter((row) => within(row.folderId)).map(itemTotals),
    ].reduce(addTotals, NO_TOTALS),
    inOrder(folders.filter((row) => row.parentId === id)),
    inOrder(items.filter((row) => row.folderId === id)),
  ]);
}

const rowsIn = ({ stock }: InventoryCopy): unknown[] =>
  [...stock.all('folder'), ...stock.all('item')].sort((a, b) => compareText(a.id, b.id));

test('rows, totals and order equal a fresh computation after any changes, rollbacks and pages', () => {
  const property = fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
    const server = new ShownStock();
    const copy = new InventoryCopy(OWNER);
    const pages: ChangesPage[] = [];
    let queue: PendingChange[] = [];
    const sent = new Set<string>();

    for (const [index, { kind, change: made, look }] of steps.entries()) {
      const pending = { ...made, id: `change-${index}`, queuedAt: AT };
      const next = queue.find(({ id }) => !sent.has(id));
      if (kind === 'try') copy.refusalOf([pending, pending]);
      if (kind === 'queue') queue = [...queue, pending];
      if (kind === 'drop') queue = queue.filter((each) => each !== next);
      if (kind === 'retire') queue = queue.filter(({ id }) => !sent.has(id));
      if (kind === 'elsewhere') pages.push(confirm(server, made, index + 1, []));
      if (kind === 'send' && next) {
        sent.add(next.id);
        pages.push(confirm(server, next, index + 1, [next.id]));
      }
      if (pages.at(-1)?.cursor !== (copy.cursor ?? undefined)) copy.acceptPages(pages.slice(-1));
      copy.showQueue(queue);
      for (const id of look) expectFresh(copy.stock, id);
    }

    const fresh = new InventoryCopy(OWNER);
    fresh.acceptPages(pages.slice(-1));
    fresh.showQueue(queue.filter(({ id }) => !sent.has(id)));
    expect(rowsIn(copy)).toEqual(rowsIn(fresh));
  });
  fc.assert(property, { seed: 20_270_106, numRuns: 150 });
});
