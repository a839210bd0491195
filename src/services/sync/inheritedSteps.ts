import { changeAmended, changesRetired, type QueuedChange } from '@/store/queue';
import type { AppStore } from '@/store/store';

import { STEP_BATCH_MS } from './editor';

// The margin covers a late timer and a slow write in the other tab.
const QUIET_MS = STEP_BATCH_MS + 500;

export interface InheritedSteps {
  isHeld(changeId: string): boolean;
  stop(): void;
}

/**
 * A stepper change found in storage at the start may belong to another tab that is still adding
 * taps to it. Sent now, its receipt would swallow those taps. So it waits until it lies still.
 */
export function holdInheritedSteps(
  store: AppStore,
  onSendable: (inventoryId: string) => void,
): InheritedSteps {
  const held = new Map<string, ReturnType<typeof setTimeout>>();

  function hold(change: QueuedChange): void {
    held.set(
      change.id,
      setTimeout(() => void lookAgain(change), QUIET_MS),
    );
  }

  async function lookAgain(known: QueuedChange): Promise<void> {
    const stored = await store.readStoredChange(known.id).catch(() => known);
    if (!held.delete(known.id)) return;
    if (stored && stored.queuedAt !== known.queuedAt && isRecent(stored)) return hold(stored);
    store.dispatch(stored ? changeAmended(stored) : changesRetired([known.id]));
    onSendable(known.inventoryId);
  }

  for (const change of store.getState().queue.entries) {
    if (change.stepped && isRecent(change)) hold(change);
  }

  return {
    isHeld: (changeId) => held.has(changeId),
    stop() {
      for (const timer of held.values()) clearTimeout(timer);
      held.clear();
    },
  };
}

function isRecent({ queuedAt }: QueuedChange): boolean {
  return Math.abs(Date.now() - Date.parse(queuedAt)) < QUIET_MS;
}
