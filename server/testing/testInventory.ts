import { randomUUID } from 'node:crypto';

import type { Op } from '@/core/changes';
import {
  type Entity,
  type InventorySummary,
  inventorySummarySchema,
  type Movement,
} from '@/core/model';
import {
  type ChangeResult,
  type ChangesPage,
  changesPageSchema,
  movementsReplySchema,
  syncReplySchema,
} from '@/core/protocol';

import { type Call, openTestServer, type Reply, type TestServer } from './testServer';

export interface TestChange {
  id: string;
  entity: Entity;
  op: Op;
  payload: { id: string };
}

/** A queued change. A create gets a new row id unless the payload has one. */
export function change(entity: Entity, op: Op, payload: object): TestChange {
  return { id: randomUUID(), entity, op, payload: { id: randomUUID(), ...payload } };
}

/** One inventory as one user reaches it. Replies are held to the schemas that the app uses. */
export class TestInventory {
  constructor(
    readonly call: Call,
    readonly id: string,
  ) {}

  static async create(call: Call): Promise<TestInventory> {
    const { body } = await call('POST', '/inventories', { name: 'Workshop', currency: 'USD' });
    return new TestInventory(call, body.id);
  }

  /** Creates a row directly, and gives its id. */
  async add(collection: string, fields: object): Promise<string> {
    const reply = await this.call('POST', `/inventories/${this.id}/${collection}`, fields);
    expect(reply).toMatchObject({ status: 201 });
    return reply.body.id;
  }

  async read(path: string): Promise<Reply['body']> {
    const reply = await this.call('GET', path);
    expect(reply).toMatchObject({ status: 200 });
    return reply.body;
  }

  post(changes: unknown[], more: object = {}): Promise<Reply> {
    return this.call('POST', '/sync', { inventoryId: this.id, changes, ...more });
  }

  async sync(changes: unknown[], more: object = {}): Promise<ChangeResult[]> {
    return syncReplySchema.parse((await this.post(changes, more)).body).results;
  }

  async summary(): Promise<InventorySummary> {
    return inventorySummarySchema.parse(await this.read(`/inventories/${this.id}`));
  }

  async changes(since = ''): Promise<ChangesPage> {
    return changesPageSchema.parse(
      await this.read(`/inventories/${this.id}/changes?since=${since}`),
    );
  }

  async movements(itemId: string): Promise<Movement[]> {
    return movementsReplySchema.parse(await this.read(`/items/${itemId}/movements?limit=1000`))
      .movements;
  }
}

export interface Fixture {
  server: TestServer;
  inventory: TestInventory;
}

/** Gives each test in the file a new server with one inventory and its owner. */
export function inventoryPerTest(receive: (fixture: Fixture) => void): void {
  let server: TestServer;
  beforeEach(async () => {
    server = await openTestServer();
    receive({ server, inventory: await TestInventory.create((await server.addPerson()).call) });
  });
  afterEach(() => server.close());
}
