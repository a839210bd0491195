import { type DBSchema, openDB } from 'idb';

import type { OpenPageStore } from './pageStoreContract';

interface Schema extends DBSchema {
  pages: {
    key: number;
    value: { key?: number; inventoryId: string; json: string };
    indexes: { inventoryId: string };
  };
}

export const openPageStore: OpenPageStore = async (accountKey) => {
  const db = await openDB<Schema>(`stockroom/${accountKey}`, 1, {
    upgrade(empty) {
      empty
        .createObjectStore('pages', { keyPath: 'key', autoIncrement: true })
        .createIndex('inventoryId', 'inventoryId');
    },
  });

  return {
    async inventoryIds() {
      const ids = [];
      let cursor = await db
        .transaction('pages')
        .store.index('inventoryId')
        .openKeyCursor(null, 'nextunique');
      for (; cursor; cursor = await cursor.continue()) ids.push(cursor.key);
      return ids;
    },
    async read(inventoryId) {
      const pages = await db.getAllFromIndex('pages', 'inventoryId', inventoryId);
      return pages.map(({ key = 0, json }) => ({ key, json }));
    },
    async write(inventoryId, remove, add) {
      // The queue lets go of a change once its rows are here, so they must really be on disk.
      const { store, done } = db.transaction('pages', 'readwrite', { durability: 'strict' });
      const change = async (): Promise<unknown> => {
        const removes = remove === 'all' || remove.length > 0;
        const held = new Set(
          removes ? await store.index('inventoryId').getAllKeys(inventoryId) : [],
        );
        const keys = remove === 'all' ? [...held] : remove;
        if (!keys.every((key) => held.has(key))) return undefined;
        return Promise.all([
          ...keys.map((key) => store.delete(key)),
          ...add.map((json) => store.add({ inventoryId, json })),
        ]);
      };
      await Promise.all([change(), done]);
    },
    erase: () => db.clear('pages'),
  };
};
