import init from '@sqlite.org/sqlite-wasm';

/** Each logbook takes one, and another for its journal while it is open. */
const SPARE_FILES = 10;

/**
 * What op-sqlite's worker gets when it imports SQLite (see metro.config.js). It would leave the
 * browser's file pool at six for good, too few once some accounts have kept a copy here.
 */
export default async function initWithRoom(
  ...options: Parameters<typeof init>
): ReturnType<typeof init> {
  const sqlite = await init(...options);
  const install = sqlite.installOpfsSAHPoolVfs.bind(sqlite);
  sqlite.installOpfsSAHPoolVfs = async (settings) => {
    const pool = await install(settings);
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
    return pool;
  };
  return sqlite;
}
