import type { Reducer } from '@reduxjs/toolkit';
import {
  getStoredState,
  type PersistConfig,
  type PersistedState,
  persistReducer,
} from 'redux-persist';

import { createEntryStorage, type Entry, type EntryList } from './entryStorage';
import type { KeyValues } from './keyValues';

export interface Persistence {
  /** Stores a small slice under one key. */
  whole<State extends object>(key: string, reducer: Reducer<State>): Promise<Reducer<State>>;
  /** Stores a list with a key for each entry. */
  entries<State extends EntryList<Entry>>(
    key: string,
    reducer: Reducer<State>,
  ): Promise<Reducer<State>>;
}

/**
 * Left alone, redux-persist starts empty after a slow or failed read and then overwrites what was
 * stored. So each slice is read before the store exists, where a failure stops the start.
 */
export function createPersistence(keyValues: KeyValues, onWriteFailure: () => void): Persistence {
  async function persisted<State extends object>(
    reducer: Reducer<State>,
    options: Pick<PersistConfig<State>, 'key' | 'storage' | 'serialize'> & { deserialize?: false },
  ): Promise<Reducer<State>> {
    const config = { ...options, keyPrefix: '', timeout: 0, writeFailHandler: onWriteFailure };
    const stored = (await getStoredState(config)) as PersistedState;
    // The `_persist` member that this adds is redux-persist's own business.
    return persistReducer(
      { ...config, getStoredState: async () => stored },
      reducer,
    ) as unknown as Reducer<State>;
  }

  return {
    whole: (key, reducer) => persisted(reducer, { key, storage: keyValues }),
    entries: (key, reducer) =>
      persisted(reducer, {
        key,
        storage: createEntryStorage(keyValues),
        serialize: false,
        deserialize: false,
      }),
  };
}
