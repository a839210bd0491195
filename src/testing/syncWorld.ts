import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, AxiosError } from 'axios';
import * as z from 'zod';

import type { Change } from '@/core/changes';
import type { Movement } from '@/core/model';
import { movementsReplySchema } from '@/core/protocol';
import type { InventoryCopy } from '@/db/inventoryCopy';
import { openPageStore } from '@/db/pageStore.web';
import type { SavedSignIn } from '@/services/account/savedSignInContract';
import { postSignUp } from '@/services/api/auth';
import { type ApiClient, createApiClient } from '@/services/api/client';
import { postInventory } from '@/services/api/inventories';
import { type Device, openSession, type Session } from '@/services/session';

import { idOf } from './idOf';
import { type InProcessServer, SERVER_URL, startServer } from './inProcessServer';
import { memoryKeyValues } from './memoryKeyValues';

export const INVENTORY = idOf('shop');

export const noAnswer: AxiosAdapter = async () => {
  throw new AxiosError('Network Error');
};

/** A device whose network a test can swap at any moment. */
export interface TestDevice extends Device {
  values: Map<string, string>;
  network: AxiosAdapter;
}

export interface OpenApp extends Session {
  copy: InventoryCopy;
  onSignedOut: jest.Mock;
  sync(): Promise<void>;
  quantityOf(name: string): string | undefined;
  queued(): number;
}

/** The real server with one user and one inventory, and devices that talk to it. */
export class SyncWorld {
  server!: InProcessServer;
  owner!: SavedSignIn;
  /** The owner, from somewhere else. */
  api!: ApiClient;
  private sessions: Session[] = [];

  async start(): Promise<void> {
    this.server = await startServer();
    this.owner = await this.signUp('owner@example.com');
    this.api = createApiClient({ ...this.owner, adapter: this.server.adapter });
    await postInventory(this.api, { id: INVENTORY, name: 'Shop', currency: 'USD' });
  }

  async end(): Promise<void> {
    await Promise.all(this.sessions.splice(0).map((session) => session.close()));
    await this.server.close();
  }

  async signUp(email: string): Promise<SavedSignIn> {
    const api = createApiClient({ serverUrl: SERVER_URL, adapter: this.server.adapter });
    const reply = await postSignUp(api, { email, password: 'a long password', displayName: 'Sam' });
    return { ...reply, serverUrl: SERVER_URL };
  }

  newDevice(): TestDevice {
    const name = randomUUID();
    const values = new Map<string, string>();
    const device: TestDevice = {
      values,
      keyValues: memoryKeyValues(values),
      openPageStore: (account) => openPageStore(`${name}/${account}`),
      newId: randomUUID,
      network: this.server.adapter,
      adapter: (config) => device.network(config),
    };
    return device;
  }

  /** Starts the app and opens the inventory. It does not listen for news until `wake`. */
  async open(device = this.newDevice(), signIn = this.owner): Promise<OpenApp> {
    const onSignedOut = jest.fn();
    const session = await openSession(signIn, device, onSignedOut);
    this.sessions.push(session);
    await session.listWatcher.refresh();
    session.listWatcher.pause();
    const copy = await session.openInventory(INVENTORY);
    return {
      ...session,
      copy,
      onSignedOut,
      sync() {
        session.syncer.retryNow();
        return session.syncer.request(INVENTORY);
      },
      quantityOf: (name) => copy.stock.live('item', idOf(name))?.quantity,
      queued: () => session.store.getState().queue.entries.length,
    };
  }

  async openSynced(device = this.newDevice()): Promise<OpenApp> {
    const app = await this.open(device);
    await app.sync();
    return app;
  }

  async writeElsewhere(changes: readonly Change[]): Promise<void> {
    for (let start = 0; start < changes.length; start += 1_000) {
      const batch = changes
        .slice(start, start + 1_000)
        .map((change) => ({ ...change, id: randomUUID() }));
      const data = { inventoryId: INVENTORY, changes: batch };
      await this.api.call(z.unknown(), { method: 'post', url: '/sync', data });
    }
  }

  /** The deltas of an item's adjustments, as the server recorded them. */
  async adjustmentsOf(name: string): Promise<Movement['qtyDelta'][]> {
    const url = `/items/${idOf(name)}/movements`;
    const { movements } = await this.api.call(movementsReplySchema, { url });
    return movements.filter(({ type }) => type === 'adjust').map(({ qtyDelta }) => qtyDelta);
  }
}

/** A new world for each test of the file. */
export function syncWorld(): SyncWorld {
  const world = new SyncWorld();
  beforeEach(() => world.start());
  afterEach(() => world.end());
  return world;
}

export function newItem(name: string, quantity: string): Change {
  return { entity: 'item', op: 'create', payload: { id: idOf(name), name, quantity } };
}

export function adjust(name: string, quantityDelta: string): Change {
  return { entity: 'item', op: 'update', payload: { id: idOf(name), quantityDelta } };
}

export async function until(isTrue: () => boolean): Promise<void> {
  const deadline = Date.now() + 20_000;
  while (!isTrue()) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${String(isTrue)}`);
    await new Promise((resume) => setTimeout(resume, 5));
  }
}
