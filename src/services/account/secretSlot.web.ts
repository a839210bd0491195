import type { SecretSlot } from './savedSignInContract';

const KEY = 'sign-in';

export const secretSlot: SecretSlot = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
