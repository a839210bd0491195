import type { InventorySummary } from '@/core/model';

import type { QueuedChange } from './queue';
import type { AppState } from './store';

export function selectInventory(state: AppState, id: string): InventorySummary | undefined {
  return state.inventories.list?.find((inventory) => inventory.id === id);
}

export function selectUnsyncedCount(state: AppState): number {
  return state.queue.entries.length;
}

/** A new array on every call: for services, not for `useSelector`. */
export function queueOf(state: AppState, inventoryId: string): QueuedChange[] {
  return state.queue.entries.filter((entry) => entry.inventoryId === inventoryId);
}
