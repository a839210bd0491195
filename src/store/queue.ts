import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { PendingChange } from '@/core/changes';

import type { Entry, EntryList } from './entryStorage';

export type QueuedChange = PendingChange &
  Entry & {
    inventoryId: string;
    /** Made by the stepper, and so open to amendment for a moment after `queuedAt`. */
    stepped?: true;
  };

export const changesQueued = createAction<readonly QueuedChange[]>('queue/queued');
/** Replaces a stepper's change while it is still held back. A sent change is never amended. */
export const changeAmended = createAction<QueuedChange>('queue/amended');
export const changesRetired = createAction<readonly string[]>('queue/retired');

/** Written without Immer, which would walk a long queue on every tap. */
export function queueReducer(
  state: EntryList<QueuedChange> = { entries: [] },
  action: UnknownAction,
): EntryList<QueuedChange> {
  const { entries } = state;
  if (changesQueued.match(action)) return { entries: entries.concat(action.payload) };
  if (changeAmended.match(action)) {
    const amended = action.payload;
    return { entries: entries.map((entry) => (entry.id === amended.id ? amended : entry)) };
  }
  if (changesRetired.match(action)) {
    const retired = new Set(action.payload);
    return { entries: entries.filter(({ id }) => !retired.has(id)) };
  }
  return state;
}
