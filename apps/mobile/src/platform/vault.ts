import type { Vault } from '@logbook/client/account/ports';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'token';

// A sync may end after the phone is pocketed and locked, and a token must not travel in a backup.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => getItemAsync(KEY, options),
  write: (secret) => setItemAsync(KEY, secret, options),
  clear: () => deleteItemAsync(KEY, options),
};
