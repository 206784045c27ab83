import type { Vault } from '@logbook/client/account/ports';

const KEY = 'token';

/** A browser has no keychain. Only this origin's scripts can read this, as with the logbook itself. */
export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
