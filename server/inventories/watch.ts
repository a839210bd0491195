import type { InventoriesReply } from '@/core/protocol';

import type { Backend } from '../backend';
import { listInventories } from './summaries';

// Shorter than the idle limit of common proxies.
const LONGEST_WAIT_MS = 25_000;

/** Answers once the user's list differs from the one with this tag, or after a quiet while. */
export async function watchInventories(
  { db, announcer }: Backend,
  userId: string,
  tag: string,
  hungUp: AbortSignal,
): Promise<InventoriesReply> {
  const before = await listInventories(db, userId);
  if (before.tag !== tag) return before;

  let wake = (): void => {};
  const woken = new Promise<void>((resolve) => (wake = resolve));
  const stop = announcer.listen([userId, ...before.inventories.map(({ id }) => id)], wake);
  const timer = setTimeout(wake, LONGEST_WAIT_MS);
  hungUp.addEventListener('abort', wake);
  try {
    // Something may have been written before the listening began.
    if ((await listInventories(db, userId)).tag === tag && !hungUp.aborted) await woken;
    return await listInventories(db, userId);
  } finally {
    stop();
    clearTimeout(timer);
  }
}
