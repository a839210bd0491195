import { randomUUID } from 'node:crypto';

import type { Role } from '@/core/roles';

import { startSession } from '../accounts/sessions';
import { createApp } from '../app';
import type { Backend } from '../backend';
import { openBackend } from '../openBackend';
import { readSettings } from '../settings';

export interface Reply {
  status: number;
  /** Untyped, because the tests are what checks its shape. */
  body: any;
}

/** Calls a path under `/api`. A string is sent as it stands, and anything else as JSON. */
export type Call = (method: string, path: string, body?: unknown) => Promise<Reply>;

export interface Person {
  id: string;
  token: string;
  call: Call;
}

export interface TestServer {
  backend: Backend;
  caller(token?: string): Call;
  /** A signed-in user with no password, which spares the test the cost of scrypt. */
  addPerson(name?: string): Promise<Person>;
  setRole(inventoryId: string, userId: string, role: Role): Promise<void>;
  /** Every row that belongs to an inventory, to show that a request changed nothing. */
  dump(): Promise<unknown[]>;
  close(): Promise<void>;
}

const INVENTORY_TABLES = [
  'inventories',
  'memberships',
  'folders',
  'items',
  'units',
  'field_defs',
  'movements',
  'receipts',
] as const;

/** The real app on real SQLite, called in process. */
export async function openTestServer(file = ':memory:'): Promise<TestServer> {
  const backend = await openBackend(readSettings({}), file);
  const { db } = backend;
  const app = createApp(backend);

  const caller =
    (token?: string): Call =>
    async (method, path, body) => {
      const response = await app.request(`/api${path}`, {
        method,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, body: text ? JSON.parse(text) : undefined };
    };

  return {
    backend,
    caller,
    async addPerson(name = 'Ada') {
      const id = randomUUID();
      await db
        .insertInto('users')
        .values({
          id,
          email: `${id}@example.com`,
          password_hash: '',
          display_name: name,
          plan: 'free',
          plan_renews_at: null,
          created_at: new Date().toISOString(),
        })
        .execute();
      const token = await startSession(db, id);
      return { id, token, call: caller(token) };
    },
    async setRole(inventoryId, userId, role) {
      await db
        .insertInto('memberships')
        .values({
          inventory_id: inventoryId,
          user_id: userId,
          role,
          added_at: new Date().toISOString(),
        })
        .onConflict((conflict) =>
          conflict.columns(['inventory_id', 'user_id']).doUpdateSet({ role }),
        )
        .execute();
    },
    dump: () =>
      Promise.all(INVENTORY_TABLES.map((table) => db.selectFrom(table).selectAll().execute())),
    close: () => db.destroy(),
  };
}

/** What a reply must equal to be a refusal in the API's error shape. */
export function refusal(
  status: number,
  code: string,
  message: unknown = expect.any(String),
): Reply {
  return { status, body: { error: { code, message } } };
}
