import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/core/model';

const initialState: { user: User | null } = { user: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userLoaded(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
  },
});

export const { userLoaded } = accountSlice.actions;
