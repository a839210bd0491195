import type { AxiosAdapter } from 'axios';

import type { InventoryCopy } from '@/db/inventoryCopy';
import type { OpenPageStore } from '@/db/pageStoreContract';
import { userLoaded } from '@/store/account';
import type { KeyValues } from '@/store/keyValues';
import { selectInventory } from '@/store/selectors';
import { type AppStore, openStore } from '@/store/store';

import type { SavedSignIn } from './account/savedSignInContract';
import { type ApiClient, createApiClient } from './api/client';
import { type Copies, createCopies } from './sync/copies';
import { createEditor, type Editor } from './sync/editor';
import { holdInheritedSteps } from './sync/inheritedSteps';
import { createListWatcher, type ListWatcher } from './sync/listWatcher';
import { createSyncer, type Syncer } from './sync/syncer';

/** What a session needs from the platform, so that the same code also runs under Node. */
export interface Device {
  keyValues: KeyValues;
  openPageStore: OpenPageStore;
  newId(): string;
  adapter?: AxiosAdapter;
}

/** Everything that belongs to one signed-in user on one server. */
export interface Session {
  signIn: SavedSignIn;
  api: ApiClient;
  store: AppStore;
  copies: Copies;
  editor: Editor;
  syncer: Syncer;
  listWatcher: ListWatcher;
  /** Gives the device's copy without waiting for the network, and syncs it behind the scenes. */
  openInventory(inventoryId: string): Promise<InventoryCopy>;
  /** Starts or restarts all talk with the server: on start, on reconnect, in the foreground. */
  wake(): void;
  /** For the background: sends what is ready, and stops waiting for news. */
  rest(): void;
  /** Stops. What is stored stays, for when this user signs in again. */
  close(): Promise<void>;
  /** Stops, and removes the inventories from the device. Unsynced changes stay. */
  closeAndClear(): Promise<void>;
}

const DEVICE_ID_KEY = 'device-id';

export async function openSession(
  signIn: SavedSignIn,
  device: Device,
  onSignedOut: () => void,
): Promise<Session> {
  const { serverUrl, token, user } = signIn;
  const { keyValues, newId, adapter } = device;
  const accountKey = `${serverUrl}/${user.id}`;
  const [store, pageStore, deviceId] = await Promise.all([
    openStore(keyValues, accountKey),
    device.openPageStore(accountKey),
    readDeviceId(device),
  ]);
  if (!store.getState().account.user) store.dispatch(userLoaded(user));

  let ended = false;
  const api = createApiClient({
    serverUrl,
    token,
    adapter,
    // Every request under way meets the same 401, and a late one must not end the next session.
    onSignedOut() {
      if (ended) return;
      ended = true;
      onSignedOut();
    },
  });
  const copies = createCopies(pageStore, store, { userId: user.id, deviceId });
  const onSendable = (inventoryId: string): void => void syncer.request(inventoryId);
  const editor = createEditor({ store, newId, onSendable });
  const inherited = holdInheritedSteps(store, onSendable);
  const isHeld = (id: string): boolean => editor.isHeld(id) || inherited.isHeld(id);
  const syncer = createSyncer({ api, store, copies, isHeld });
  const listWatcher = createListWatcher({ api, store, copies, syncer });

  async function close(): Promise<void> {
    ended = true;
    const exchangesEnded = syncer.stop();
    listWatcher.stop();
    inherited.stop();
    editor.release();
    await exchangesEnded;
    await store.flush();
  }

  return {
    signIn,
    api,
    store,
    copies,
    editor,
    syncer,
    listWatcher,
    async openInventory(inventoryId) {
      const copy = await copies.open(inventoryId);
      const listed = selectInventory(store.getState(), inventoryId);
      if (copy.cursor !== listed?.cursor) void syncer.request(inventoryId);
      return copy;
    },
    wake() {
      void listWatcher.refresh();
      syncer.retryNow();
      const waiting = new Set(store.getState().queue.entries.map((entry) => entry.inventoryId));
      for (const inventoryId of waiting) void syncer.request(inventoryId);
    },
    rest() {
      listWatcher.pause();
      editor.release();
    },
    close,
    async closeAndClear() {
      await close();
      await pageStore.erase();
      await keyValues.multiRemove([`${accountKey}/inventories`, `${accountKey}/account`]);
    },
  };
}

async function readDeviceId({ keyValues, newId }: Device): Promise<string> {
  const stored = await keyValues.getItem(DEVICE_ID_KEY);
  if (stored !== null) return stored;
  const id = newId();
  await keyValues.setItem(DEVICE_ID_KEY, id);
  return id;
}
