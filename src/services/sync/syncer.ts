import { syncAttempted } from '@/store/connection';

import { createExchange, type Exchange, type ExchangeParts } from './exchange';
import { mayPass, retryDelay, troubleOf } from './retry';

/** Keeps one exchange in flight for each inventory that needs one, and retries with backoff. */
export interface Syncer {
  /** Resolves when the inventory is in step with the server, or the attempt has failed. */
  request(inventoryId: string): Promise<void>;
  /** Cuts short every wait after a failure. */
  retryNow(): void;
  /** Resolves once no exchange is left that could still write to the device. */
  stop(): Promise<void>;
}

interface Lane {
  exchange: Exchange;
  running: Promise<void> | null;
  /** Something new came up, which the exchange under way may have missed. */
  wanted: boolean;
  failures: number;
  retry: ReturnType<typeof setTimeout> | null;
}

export function createSyncer(parts: ExchangeParts): Syncer {
  const lanes = new Map<string, Lane>();
  const stopped = new AbortController();

  async function run(inventoryId: string, lane: Lane): Promise<void> {
    try {
      while (lane.wanted && !stopped.signal.aborted) {
        lane.wanted = false;
        if (await lane.exchange(stopped.signal)) lane.wanted = true;
        lane.failures = 0;
        parts.store.dispatch(syncAttempted({ inventoryId, trouble: null }));
      }
    } catch (error) {
      if (stopped.signal.aborted) return;
      parts.store.dispatch(syncAttempted({ inventoryId, trouble: troubleOf(error) }));
      if (!mayPass(error)) return;
      lane.retry = setTimeout(() => endWait(inventoryId, lane), retryDelay(++lane.failures));
    } finally {
      lane.running = null;
    }
  }

  function endWait(inventoryId: string, lane: Lane): void {
    if (lane.retry === null) return;
    clearTimeout(lane.retry);
    lane.retry = null;
    void request(inventoryId);
  }

  async function request(inventoryId: string): Promise<void> {
    let lane = lanes.get(inventoryId);
    if (!lane) {
      const exchange = createExchange(inventoryId, parts);
      lane = { exchange, running: null, wanted: false, failures: 0, retry: null };
      lanes.set(inventoryId, lane);
    }
    lane.wanted = true;
    if (lane.retry === null && !stopped.signal.aborted)
      await (lane.running ??= run(inventoryId, lane));
  }

  return {
    request,
    retryNow: () => lanes.forEach((lane, inventoryId) => endWait(inventoryId, lane)),
    async stop() {
      stopped.abort();
      for (const { retry } of lanes.values()) if (retry !== null) clearTimeout(retry);
      await Promise.all([...lanes.values()].map(({ running }) => running));
    },
  };
}
