import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

import type { Item } from '@/core/model';
import type { ChangesPage } from '@/core/protocol';

import { appendPages, compactPages, readPages } from '../pageLog';
import { openPageStore } from '../pageStore.web';
import type { PageStore } from '../pageStoreContract';

const cursorAt = (version: number): string => `first.${version}.${version}`;

/** The log looks at nothing in a row but its id and version. */
function page(version: number, rest: Partial<ChangesPage> = {}): ChangesPage {
  return {
    role: 'owner',
    cursor: cursorAt(version),
    reset: version === 1,
    more: false,
    settled: [`change-${version}`],
    folders: [],
    items: [{ id: `item-${version % 2}`, version } as Item],
    units: [],
    fieldDefs: [],
    ...rest,
  };
}
const longLog = Array.from({ length: 250 }, (_, index) => page(index + 1));

let store: PageStore;
beforeEach(async () => {
  store = await openPageStore(randomUUID());
});
const append = (since: number, ...pages: ChangesPage[]): Promise<void> =>
  appendPages(store, 'shop', cursorAt(since), pages);
const read = (): ReturnType<typeof readPages> => readPages(store, 'shop');
const cursors = async (): Promise<string[]> => (await read()).map(({ cursor }) => cursor);

test('a new download replaces the log, and late pages of the old epoch are left out', async () => {
  await append(0, page(1), page(2));
  await append(2, page(3), page(1, { cursor: 'second.9.9' }));
  await append(3, page(4));
  expect(await cursors()).toEqual(['second.9.9']);
});

test('pages count only where they continue the download', async () => {
  await append(5, page(6));
  expect(await read()).toEqual([]);
  await append(0, page(1));
  await append(5, page(6));
  expect(await cursors()).toEqual([cursorAt(1)]);
  await append(1, page(5));
  expect(await cursors()).toEqual([1, 5, 6].map(cursorAt));
});

test('a slower tab does not set the cursor back', async () => {
  await append(0, page(1), page(7));
  await append(1, page(3));
  expect((await cursors()).at(-1)).toBe(cursorAt(7));
});

test.each(['{"format":2}', '{"form'])('a log that holds %s is downloaded again', async (json) => {
  await append(0, page(1));
  await store.write('shop', [], [json]);
  expect(await read()).toEqual([]);
});

test('compaction keeps the newest rows, what settles the queue, and pages added meanwhile', async () => {
  await append(0, ...longLog);
  const loaded = await read();
  await append(250, page(251));
  await compactPages(store, 'shop', loaded, (id) => id === 'change-7');

  const pages = await read();
  expect(await store.read('shop')).toHaveLength(3);
  expect(pages.flatMap(({ items }) => items.map(({ version }) => version)).sort()).toEqual([
    249, 250, 251,
  ]);
  expect(pages.flatMap(({ settled }) => settled)).toEqual(['change-7', 'change-251']);
  expect(pages.at(-1)).toMatchObject({ cursor: cursorAt(251), more: false });
});

test('compaction does not call an unfinished download complete', async () => {
  await append(0, ...longLog.map((each) => ({ ...each, more: true })));
  await compactPages(store, 'shop', await read(), () => false);
  expect((await read()).map(({ more }) => more)).toEqual([true, true]);
});

test('compaction leaves a short log alone', async () => {
  await append(0, page(1), page(2), page(3));
  const before = await store.read('shop');
  await compactPages(store, 'shop', await read(), () => false);
  expect(await store.read('shop')).toEqual(before);
});

test('compaction does not bring back a copy that was cleared meanwhile', async () => {
  await append(0, ...longLog);
  await Promise.all([compactPages(store, 'shop', await read(), () => false), store.erase()]);
  expect(await store.inventoryIds()).toEqual([]);
});
