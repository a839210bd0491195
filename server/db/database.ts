import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  Migrator,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from 'kysely';

import { MIGRATIONS } from './migrations';
import type { Db, Tables } from './schema';

/** Takes the write lock at the start, so that a command run beside the server waits its turn. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

export function databaseFile(dataDir: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, 'stockroom.db');
}

/** Opens a SQLite file, or `:memory:`, and brings its tables up to date. */
export async function openDatabase(file: string): Promise<Db> {
  const database = new Sqlite(file, { timeout: 30_000 });
  database.pragma('journal_mode = WAL');
  // A reply promises that the change is on disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');

  class Dialect extends SqliteDialect {
    override createDriver(): Driver {
      return new LockingDriver({ database });
    }
  }
  const db = new Kysely<Tables>({ dialect: new Dialect({ database }) });

  // Kysely runs SQLite's migrations outside a transaction, where a crash would leave half of one.
  database.exec('begin immediate');
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  database.exec('commit');
  return db;
}

/** Runs queries that must all see the same moment. */
export function readSnapshot<T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> {
  return db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(read);
}
