import * as z from 'zod';

import { type InventorySummary, inventorySummarySchema } from '@/core/model';
import {
  type InventoriesReply,
  inventoriesReplySchema,
  type SyncReply,
  syncReplySchema,
  type SyncRequest,
} from '@/core/protocol';

import { type ApiClient, ApiError } from './client';

/** With the tag of the last reply, the server answers only when there is news. */
export function getInventories(
  api: ApiClient,
  wait: string | undefined,
  signal: AbortSignal,
): Promise<InventoriesReply> {
  return api.call(inventoriesReplySchema, { url: '/inventories', params: { wait }, signal });
}

export function postInventory(
  api: ApiClient,
  data: { id: string; name: string; currency: string },
): Promise<InventorySummary> {
  return api.call(inventorySummarySchema, { method: 'post', url: '/inventories', data });
}

/** Which inventory a folder or an item belongs to. */
export async function getInventoryIdOf(
  api: ApiClient,
  entity: 'folder' | 'item',
  id: string,
): Promise<string> {
  const url = `/${entity}s/${encodeURIComponent(id)}`;
  return (await api.call(z.object({ inventoryId: z.string() }), { url })).inventoryId;
}

/** A 403 is a reply like any other here: it carries the results and the new role. */
export async function postSync(
  api: ApiClient,
  data: SyncRequest,
  signal: AbortSignal,
): Promise<SyncReply> {
  try {
    return await api.call(syncReplySchema, { method: 'post', url: '/sync', data, signal });
  } catch (error) {
    const reply = error instanceof ApiError && syncReplySchema.safeParse(error.body);
    if (reply && reply.success) return reply.data;
    throw error;
  }
}
