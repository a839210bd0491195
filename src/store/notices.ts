import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Remark } from '@/core/messages';

import type { QueuedChange } from './queue';

/** A change that the server refused, or applied other than as asked. It keeps the change's id. */
export interface Notice {
  id: string;
  order: number;
  status: 'applied' | 'refused';
  remarks: Remark[];
  change: QueuedChange;
}

const initialState: { entries: Notice[] } = { entries: [] };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticesAdded(state, { payload }: PayloadAction<Notice[]>) {
      const known = new Set(state.entries.map(({ id }) => id));
      // A whole queue can be refused at once, which is too many to pass as arguments.
      for (const notice of payload) if (!known.has(notice.id)) state.entries.push(notice);
    },
    noticesDismissed(state, { payload }: PayloadAction<string[]>) {
      const dismissed = new Set(payload);
      state.entries = state.entries.filter(({ id }) => !dismissed.has(id));
    },
  },
});

export const { noticesAdded, noticesDismissed } = noticesSlice.actions;
