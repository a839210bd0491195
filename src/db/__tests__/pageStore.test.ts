import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

/* eslint-disable import/no-duplicates -- The linter resolves both twins to the web one. */
import { openPageStore as openOnPhone } from '../pageStore';
import { openPageStore as openOnWeb } from '../pageStore.web';
import type { PageStore } from '../pageStoreContract';

jest.mock('expo-sqlite', () => jest.requireActual('@/testing/sqliteStandIn'));

const contents = async (store: PageStore, inventoryId: string): Promise<string[]> =>
  (await store.read(inventoryId)).map(({ json }) => json);

describe.each([
  ['SQLite', openOnPhone],
  ['IndexedDB', openOnWeb],
])('on %s', (_, open) => {
  let account: string;
  let store: PageStore;
  let keys: number[];
  beforeEach(async () => {
    store = await open((account = randomUUID()));
    await store.write('shop', [], ['a', 'b']);
    await store.write('van', [], ['v']);
    keys = (await store.read('shop')).map(({ key }) => key);
  });

  test('pages come back in order, by inventory, after opening again', async () => {
    const again = await open(account);
    await again.write('shop', [], ['c']);
    expect(await contents(again, 'shop')).toEqual(['a', 'b', 'c']);
    expect((await again.inventoryIds()).sort()).toEqual(['shop', 'van']);
  });

  test('new pages go after those that are left', async () => {
    await store.write('shop', keys.slice(0, 1), ['c']);
    expect(await contents(store, 'shop')).toEqual(['b', 'c']);
  });

  test('`all` clears one inventory only', async () => {
    await store.write('shop', 'all', []);
    expect(await store.inventoryIds()).toEqual(['van']);
  });

  test('a write that names a page which is gone does nothing', async () => {
    await store.erase();
    await store.write('shop', [], ['new', 'newer']);
    await store.write('shop', keys, ['stale']);
    expect(await contents(store, 'shop')).toEqual(['new', 'newer']);
  });

  test('writes made at once do not mix', async () => {
    await Promise.all([
      store.write('shop', 'all', ['c', 'd']),
      store.write('shop', [], ['e', 'f']),
    ]);
    expect(await contents(store, 'shop')).toEqual(['c', 'd', 'e', 'f']);
  });

  test('another account neither sees nor erases the pages', async () => {
    const other = await open(randomUUID());
    expect([await other.inventoryIds(), await other.read('shop')]).toEqual([[], []]);
    await other.erase();
    expect(await contents(store, 'shop')).toEqual(['a', 'b']);
  });
});
