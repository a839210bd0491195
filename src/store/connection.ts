import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreachable`: no answer. `server`: a wrong one. `storage`: this device could not keep it. */
export type Trouble = 'unreachable' | 'server' | 'storage';

interface ConnectionState {
  /** Why the list of inventories could not be refreshed the last time. */
  listTrouble: Trouble | null;
  /** For each inventory, why its last exchange failed. */
  syncTrouble: Record<string, Trouble>;
  /** Rises each time that the queue or a setting could not be written to this device. */
  failedWrites: number;
}

const initialState: ConnectionState = { listTrouble: null, syncTrouble: {}, failedWrites: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    listAttempted(state, { payload }: PayloadAction<Trouble | null>) {
      state.listTrouble = payload;
    },
    syncAttempted(
      state,
      { payload }: PayloadAction<{ inventoryId: string; trouble: Trouble | null }>,
    ) {
      if (payload.trouble) state.syncTrouble[payload.inventoryId] = payload.trouble;
      else delete state.syncTrouble[payload.inventoryId];
    },
    writeFailed(state) {
      state.failedWrites++;
    },
  },
});

export const { listAttempted, syncAttempted, writeFailed } = connectionSlice.actions;
