import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { accountSlice } from './account';
import { connectionSlice, writeFailed } from './connection';
import { readEntry } from './entryStorage';
import { inventoriesSlice } from './inventories';
import type { KeyValues } from './keyValues';
import { noticesSlice } from './notices';
import { createPersistence } from './persistence';
import { type QueuedChange, queueReducer } from './queue';

const SLICES = {
  account: accountSlice.reducer,
  connection: connectionSlice.reducer,
  inventories: inventoriesSlice.reducer,
  notices: noticesSlice.reducer,
  queue: queueReducer,
};

export type AppState = { [Name in keyof typeof SLICES]: ReturnType<(typeof SLICES)[Name]> };

export interface AppStore extends Store<AppState> {
  /** Writes now what would otherwise be written in a moment. */
  flush(): Promise<void>;
  /** A queued change as storage has it now, or null once any tab has retired it. */
  readStoredChange(changeId: string): Promise<QueuedChange | null>;
}

/** One account's store. Its keys start with `accountKey`, so no other account can read them. */
export async function openStore(keyValues: KeyValues, accountKey: string): Promise<AppStore> {
  const keep = createPersistence(keyValues, () => store.dispatch(writeFailed()));
  const queueKey = `${accountKey}/queue`;
  const reducers: { [Name in keyof AppState]: Reducer<AppState[Name]> } = {
    ...SLICES,
    account: await keep.whole(`${accountKey}/account`, SLICES.account),
    inventories: await keep.whole(`${accountKey}/inventories`, SLICES.inventories),
    notices: await keep.entries(`${accountKey}/notices`, SLICES.notices),
    queue: await keep.entries(queueKey, SLICES.queue),
  };

  const store = configureStore({
    reducer: combineReducers(reducers),
    // Both checks walk the whole state on every action, and the queue can be long.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () =>
      resolve({
        ...store,
        flush: () => persistor.flush(),
        readStoredChange: (changeId) => readEntry(keyValues, queueKey, changeId),
      }),
    );
  });
}
