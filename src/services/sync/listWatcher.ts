import type { InventorySummary } from '@/core/model';
import { listAttempted } from '@/store/connection';
import { inventoriesListed } from '@/store/inventories';
import type { AppStore } from '@/store/store';

import type { ApiClient } from '../api/client';
import { getInventories } from '../api/inventories';
import type { Copies } from './copies';
import { mayPass, retryDelay, troubleOf } from './retry';
import type { Syncer } from './syncer';

// A busy inventory has news all the time; this bounds how often a device asks.
const PAUSE_MS = 200;

/**
 * Keeps one request for the list of inventories waiting at the server. Its answer is how a device
 * hears of other people's edits, of a changed role and of a removal.
 */
export interface ListWatcher {
  /** Starts afresh, and resolves once the list has arrived or the attempt has failed. */
  refresh(): Promise<void>;
  pause(): void;
  /** For good: a later `refresh` does nothing. */
  stop(): void;
}

interface Parts {
  api: ApiClient;
  store: AppStore;
  copies: Copies;
  syncer: Syncer;
}

export function createListWatcher({ api, store, copies, syncer }: Parts): ListWatcher {
  let current = new AbortController();
  let next: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function catchUp(inventories: InventorySummary[]): Promise<void> {
    for (const { id, cursor } of inventories) {
      const copy = copies.peek(id);
      if (copy && copy.cursor !== cursor) void syncer.request(id);
    }
    // The server's 404 to the exchange, and not absence from a list, is what clears a copy.
    const listed = new Set(inventories.map(({ id }) => id));
    for (const id of await copies.storedIds()) if (!listed.has(id)) void syncer.request(id);
  }

  async function ask(signal: AbortSignal, knownTag?: string): Promise<void> {
    try {
      const { inventories, tag } = await getInventories(api, knownTag, signal);
      if (signal.aborted) return;
      if (failures) syncer.retryNow();
      failures = 0;
      store.dispatch(listAttempted(null));
      if (tag !== knownTag) {
        store.dispatch(inventoriesListed(inventories));
        await catchUp(inventories);
      }
      if (!signal.aborted) next = setTimeout(() => void ask(signal, tag), PAUSE_MS);
    } catch (error) {
      if (signal.aborted) return;
      store.dispatch(listAttempted(troubleOf(error)));
      if (mayPass(error)) next = setTimeout(() => void ask(signal), retryDelay(++failures));
    }
  }

  function pause(): void {
    current.abort();
    clearTimeout(next);
  }

  return {
    pause,
    stop() {
      stopped = true;
      pause();
    },
    async refresh() {
      if (stopped) return;
      pause();
      current = new AbortController();
      await ask(current.signal);
    },
  };
}
