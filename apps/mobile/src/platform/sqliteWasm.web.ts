import init from '@sqlite.org/sqlite-wasm';

/** Each logbook takes one, and another for its journal while it is open. */
const SPARE_FILES = 10;

let filesLocked: Promise<void> | undefined;

/**
 * What op-sqlite's worker gets when it imports SQLite (see metro.config.js). It would leave the
 * browser's file pool at six for good, too few once some accounts have kept a copy here.
 */
export default async function initWithRoom(
  ...options: Parameters<typeof init>
): ReturnType<typeof init> {
  // After a reload the last page's worker may still hold the files. Its lock goes when it does.
  await (filesLocked ??= new Promise((granted) => {
    void navigator.locks.request('logbook-files', () => new Promise(() => granted()));
  }));
  const sqlite = await init(...options);
  const install = sqlite.installOpfsSAHPoolVfs.bind(sqlite);
  sqlite.installOpfsSAHPoolVfs = async (settings) => {
    // By default a failed start tries to delete the storage directory.
    const keepingFiles = { ...settings, preserveOnInitFailure: true };
    const pool = await install(keepingFiles);
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
    return pool;
  };
  return sqlite;
}
