import type { Vault } from '@logbook/client/account/ports';

const STORE = 'vault';
const KEY = 'token';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('bouldering-logbook');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('The vault didn’t open', { cause: request.error }));
  });
}

/** Resolves once the change is on disk. localStorage takes seconds, and loses it to a kill. */
async function withStore<T>(work: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  const database = await openDatabase();
  return new Promise<T>((resolve, reject) => {
    const transaction = database.transaction(STORE, 'readwrite', { durability: 'strict' });
    const request = work(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(new Error('The vault failed', { cause: transaction.error }));
  }).finally(() => database.close());
}

/**
 * A browser has no keychain. Only this origin's scripts can read this, as with the logbook itself.
 * A token that version 0.1.0 left in localStorage is used until it is replaced.
 */
export const vault: Vault = {
  async read() {
    const stored: unknown = await withStore((store) => store.get(KEY));
    return typeof stored === 'string' ? stored : localStorage.getItem(KEY);
  },
  async write(secret) {
    await withStore((store) => store.put(secret, KEY));
    localStorage.removeItem(KEY);
  },
  async clear() {
    localStorage.removeItem(KEY);
    await withStore((store) => store.delete(KEY));
  },
};
