import type { Payload } from '@/core/changes';
import { type InventorySummary, inventorySummarySchema } from '@/core/model';
import { saveSignIn } from '@/services/account/savedSignIn';
import { postSignUp } from '@/services/api/auth';
import { type ApiClient, createApiClient } from '@/services/api/client';
import { postInventory, postSync } from '@/services/api/inventories';
import { newId } from '@/services/newId';
import { SERVER_URL } from '@/testing/inProcessServer';

import { currentServer } from './phone';

export const ADA = { displayName: 'Ada', email: 'ada@example.com', password: 'nuts and bolts' };

/** An inventory as the server has it, reached as from a second device. */
export interface Garage {
  id: string;
  addItem(fields: Omit<Payload<'item', 'create'>, 'id'>): Promise<string>;
  changeItem(payload: Payload<'item', 'update'>): Promise<void>;
  summary(): Promise<InventorySummary>;
}

function connect(token?: string): ApiClient {
  return createApiClient({ serverUrl: SERVER_URL, token, adapter: currentServer().adapter });
}

export async function createAccount(): Promise<void> {
  await postSignUp(connect(), ADA);
}

/** Leaves the phone signed in to a new account, and gives that account's own line to the server. */
export async function signIn(): Promise<ApiClient> {
  const reply = await postSignUp(connect(), ADA);
  await saveSignIn({ ...reply, serverUrl: SERVER_URL });
  return connect(reply.token);
}

export async function signInWithGarage(): Promise<Garage> {
  const api = await signIn();
  const { id } = await postInventory(api, { id: newId(), name: 'Garage', currency: 'USD' });

  async function send(op: 'create' | 'update', payload: object): Promise<void> {
    const change = { id: newId(), entity: 'item', op, payload, queuedAt: new Date().toISOString() };
    const request = { inventoryId: id, changes: [change] };
    const { results } = await postSync(api, request, new AbortController().signal);
    expect(results).toMatchObject([{ status: 'applied' }]);
  }

  return {
    id,
    async addItem(fields) {
      const itemId = newId();
      await send('create', { ...fields, id: itemId });
      return itemId;
    },
    changeItem: (payload) => send('update', payload),
    summary: () => api.call(inventorySummarySchema, { url: `/inventories/${id}` }),
  };
}
