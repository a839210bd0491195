import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretSlot } from './savedSignInContract';

const KEY = 'sign-in';

export const secretSlot: SecretSlot = {
  read: () => getItemAsync(KEY),
  write: (secret) => setItemAsync(KEY, secret),
  clear: () => deleteItemAsync(KEY),
};
