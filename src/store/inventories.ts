import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { InventorySummary } from '@/core/model';
import type { Role } from '@/core/roles';

interface InventoriesState {
  /** Null until the server has answered once on this device. */
  list: InventorySummary[] | null;
}

const initialState: InventoriesState = { list: null };

export const inventoriesSlice = createSlice({
  name: 'inventories',
  initialState,
  reducers: {
    inventoriesListed(state, { payload }: PayloadAction<InventorySummary[]>) {
      state.list = payload;
    },
    roleLearned(state, { payload }: PayloadAction<{ inventoryId: string; role: Role }>) {
      const inventory = state.list?.find(({ id }) => id === payload.inventoryId);
      if (inventory) inventory.role = payload.role;
    },
  },
});

export const { inventoriesListed, roleLearned } = inventoriesSlice.actions;
