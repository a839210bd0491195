import { LIMITS } from '@/core/limits';
import type { ChangeResult, ChangesPage, SyncRequest } from '@/core/protocol';
import { roleLearned } from '@/store/inventories';
import { type Notice, noticesAdded } from '@/store/notices';
import { changesRetired, type QueuedChange } from '@/store/queue';
import { queueOf } from '@/store/selectors';
import type { AppStore } from '@/store/store';

import { type ApiClient, ApiError } from '../api/client';
import { postSync } from '../api/inventories';
import type { Copies } from './copies';

// At three bytes a character this stays under the 1 MB that proxies often allow.
const BATCH_CHARACTERS = 320_000;

export interface ExchangeParts {
  api: ApiClient;
  store: AppStore;
  copies: Copies;
  /** Whether a change may still be amended, and so must not be sent yet. */
  isHeld(changeId: string): boolean;
}

/** Sends one request and takes in its reply. Resolves to whether another should follow at once. */
export type Exchange = (signal: AbortSignal) => Promise<boolean>;

export function createExchange(inventoryId: string, parts: ExchangeParts): Exchange {
  const { api, store, copies, isHeld } = parts;
  // A complete copy takes a long catch-up in one step, so its totals are never half updated.
  // What has arrived so far waits here, also through a failed request.
  let pages: ChangesPage[] = [];
  const results = new Map<string, ChangeResult>();

  function nextBatch(): SyncRequest['changes'] {
    const batch = [];
    let size = 0;
    for (const { id, entity, op, payload, queuedAt } of queueOf(store.getState(), inventoryId)) {
      if (results.has(id)) continue;
      if (isHeld(id) || batch.length === LIMITS.syncChanges) break;
      const change = { id, entity, op, payload, queuedAt };
      size += JSON.stringify(change).length;
      if (size > BATCH_CHARACTERS && batch.length) break;
      batch.push(change);
    }
    return batch;
  }

  return async (signal) => {
    const copy = await copies.open(inventoryId);
    const since = pages.at(-1)?.cursor ?? copy.cursor ?? '';
    const request = { inventoryId, since, deviceId: copy.owner.deviceId, changes: nextBatch() };
    const reply = await postSync(api, request, signal).catch(async (error: unknown) => {
      if (error instanceof ApiError && error.code === 'not_found') return null;
      throw error;
    });
    if (signal.aborted) return false;
    if (reply === null) {
      pages = [];
      const unanswered = ({ id }: QueuedChange): ChangeResult => results.get(id) ?? shutOut(id);
      await settle(store, inventoryId, unanswered, () => copies.forget(inventoryId));
      results.clear();
      return false;
    }

    const { page, role } = reply;
    if (!page) throw new ApiError(null, 'unreadable', 'The reply to a sync had no page.');
    store.dispatch(roleLearned({ inventoryId, role }));
    // After a restore, what the server said earlier no longer holds.
    if (page.reset) results.clear();
    for (const result of reply.results) results.set(result.id, result);
    if (page.reset || page.cursor !== since || page.settled.length) pages.push(page);
    if (page.more && copy.complete) return true;

    await settle(
      store,
      inventoryId,
      ({ id }) => results.get(id),
      async () => (pages.length ? copies.accept(copy, pages) : undefined),
    );
    pages = [];
    results.clear();
    return page.more || nextBatch().length > 0;
  };
}

/**
 * Notices are stored first and the queue is shortened last. A crash in between only means that
 * the changes are sent again, and answered from their receipts.
 */
async function settle(
  store: AppStore,
  inventoryId: string,
  resultOf: (change: QueuedChange) => ChangeResult | undefined,
  updateCopy: () => Promise<void>,
): Promise<void> {
  const answered: string[] = [];
  const notices: Notice[] = [];
  for (const change of queueOf(store.getState(), inventoryId)) {
    const result = resultOf(change);
    if (!result) continue;
    const { id, status, remarks } = result;
    answered.push(id);
    if (remarks?.length) notices.push({ id, order: change.order, status, remarks, change });
  }

  if (notices.length) {
    store.dispatch(noticesAdded(notices));
    await store.flush();
  }
  await updateCopy();
  if (answered.length) store.dispatch(changesRetired(answered));
}

function shutOut(id: string): ChangeResult {
  return { id, status: 'refused', version: 0, remarks: [{ code: 'inventory_gone' }] };
}
