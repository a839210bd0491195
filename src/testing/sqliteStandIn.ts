// Use with: jest.mock('expo-sqlite', () => jest.requireActual('@/testing/sqliteStandIn'));
import Sqlite from 'better-sqlite3';

type Value = string | number | null;

/** The calls of expo-sqlite that the page store makes, on real SQLite. */
class StandInDatabase {
  private readonly db = new Sqlite(':memory:');

  async execAsync(sql: string): Promise<void> {
    this.db.exec(sql);
  }

  async runAsync(sql: string, ...values: Value[]): Promise<void> {
    this.db.prepare(sql).run(...values);
  }

  async getAllAsync<Row>(sql: string, ...values: Value[]): Promise<Row[]> {
    return (this.db.prepare(sql).all(...values) as Row[]).map((row) => ({ ...row }));
  }

  /** As in expo-sqlite, any other query made meanwhile lands inside this transaction. */
  async withTransactionAsync(work: () => Promise<void>): Promise<void> {
    try {
      await this.execAsync('begin');
      await work();
      await this.execAsync('commit');
    } catch (error) {
      await this.execAsync('rollback');
      throw error;
    }
  }
}

const databases = new Map<string, StandInDatabase>();

/** A name gives the same database each time, as a file would. */
export async function openDatabaseAsync(name: string): Promise<StandInDatabase> {
  let database = databases.get(name);
  if (!database) databases.set(name, (database = new StandInDatabase()));
  return database;
}

/** The next open finds a fresh install. */
export function forgetDatabases(): void {
  databases.clear();
}
