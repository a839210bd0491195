import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { OpenPageStore, StoredPage } from './pageStoreContract';

const SCHEMA = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  create table if not exists pages (
    key integer primary key autoincrement,
    account text not null,
    inventory_id text not null,
    json text not null
  );
  create index if not exists pages_by_inventory on pages (account, inventory_id, key);`;

let lastTurn: Promise<unknown> = Promise.resolve();

export const openPageStore: OpenPageStore = async (account) => {
  const db = await openDatabaseAsync('stockroom.db');

  // expo-sqlite lets any other query on the connection join an open transaction.
  function inTurn<T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
    const turn = lastTurn.then(() => work(db));
    lastTurn = turn.catch(() => undefined);
    return turn;
  }
  await inTurn(() => db.execAsync(SCHEMA));

  async function holdsAll(inventoryId: string, keys: readonly number[]): Promise<boolean> {
    const sql = 'select key from pages where account = ? and inventory_id = ?';
    const rows = await db.getAllAsync<{ key: number }>(sql, account, inventoryId);
    const held = new Set(rows.map(({ key }) => key));
    return keys.every((key) => held.has(key));
  }

  return {
    inventoryIds: () =>
      inTurn(async () => {
        const sql = 'select distinct inventory_id as id from pages where account = ?';
        return (await db.getAllAsync<{ id: string }>(sql, account)).map(({ id }) => id);
      }),
    read: (inventoryId) =>
      inTurn(() =>
        db.getAllAsync<StoredPage>(
          'select key, json from pages where account = ? and inventory_id = ? order by key',
          account,
          inventoryId,
        ),
      ),
    write: (inventoryId, remove, add) =>
      inTurn(() =>
        db.withTransactionAsync(async () => {
          if (remove === 'all') {
            const sql = 'delete from pages where account = ? and inventory_id = ?';
            await db.runAsync(sql, account, inventoryId);
          } else {
            if (remove.length && !(await holdsAll(inventoryId, remove))) return;
            for (const key of remove) await db.runAsync('delete from pages where key = ?', key);
          }
          for (const json of add) {
            const sql = 'insert into pages (account, inventory_id, json) values (?, ?, ?)';
            await db.runAsync(sql, account, inventoryId, json);
          }
        }),
      ),
    erase: () =>
      inTurn(async () => void (await db.runAsync('delete from pages where account = ?', account))),
  };
};
