import init from '@sqlite.org/sqlite-wasm';

/** Each logbook takes one, and another for its journal while it is open. */
const SPARE_FILES = 10;
/** Every file of the pool begins with a header of this size. */
const HEADER_BYTES = 4096;
const PROBE_PREFIX = '.opfs-sahpool-sync-check-';

/** WebAssembly is compiled as it is first run. This runs what the first queries will need. */
const WARM_UP = `CREATE TABLE t (id TEXT PRIMARY KEY NOT NULL, n INTEGER NOT NULL) STRICT;
  CREATE INDEX i ON t (n) WHERE id <> '';
  INSERT INTO t VALUES ('a', 0), ('b', 1);
  PRAGMA user_version;
  SELECT json_group_array(json_object('id', id, 'n', json(iif(n, 'true', 'false'))))
    FROM (SELECT * FROM t WHERE id IN (SELECT value FROM json_each('["a","b"]')) ORDER BY n, id LIMIT 9);
  SELECT id, count(*), max(n) FILTER (WHERE n >= 0) FROM t
    WHERE n = 0 OR EXISTS (SELECT 1 FROM t AS u WHERE u.n = t.n) GROUP BY id`;

let filesLocked: Promise<void> | undefined;

// File systems that op-sqlite doesn't use.
Reflect.set(globalThis, 'sqlite3ApiConfig', {
  disable: { vfs: { kvvfs: true, opfs: true, 'opfs-wl': true } },
});

/** SQLite loads with the worker, ahead of the first request, once op-sqlite has set its globals. */
const loaded = Promise.resolve().then(async () => {
  const sqlite = await init();
  new sqlite.oo1.DB().exec(WARM_UP).close();
  return sqlite;
});
// The first request reports a failure.
loaded.catch(() => undefined);

/** SQLite tries out the file API on a new file. This answers in that file's place. */
function skipProbe(): void {
  const probe = { createSyncAccessHandle: () => ({ close() {} }) };
  const { prototype } = FileSystemDirectoryHandle;
  for (const method of ['getFileHandle', 'removeEntry'] as const) {
    const skipping = new Proxy(Reflect.get(prototype, method), {
      apply: (original, directory, args: [name: string]): unknown =>
        args[0].startsWith(PROBE_PREFIX) ? probe : Reflect.apply(original, directory, args),
    });
    Reflect.set(prototype, method, skipping);
  }
}

/** A spare file that had no room for its header holds nothing, and SQLite would try to finish it. */
async function removeUnfinishedFiles(poolName = ''): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await (await root.getDirectoryHandle(`.${poolName}`)).getDirectoryHandle('.opaque');
  for await (const [name, handle] of pool) {
    if (handle.kind === 'file' && (await handle.getFile()).size < HEADER_BYTES) {
      await pool.removeEntry(name);
    }
  }
}

/**
 * What op-sqlite's worker gets when it imports SQLite (see metro.config.js). It would leave the
 * browser's file pool at six for good, too few once some accounts have kept a copy here. And it
 * wouldn't start on full storage, when a climber most needs to take a backup.
 */
export default async function initWithRoom(
  ...options: Parameters<typeof init>
): ReturnType<typeof init> {
  // After a reload the last page's worker may still hold the files. Its lock goes when it does.
  await (filesLocked ??= new Promise((granted) => {
    void navigator.locks.request('logbook-files', () => new Promise(() => granted()));
  }));
  const sqlite = await loaded.catch(() => init(...options));
  const install = sqlite.installOpfsSAHPoolVfs.bind(sqlite);
  sqlite.installOpfsSAHPoolVfs = async (given) => {
    // By default a failed start tries to delete the storage directory.
    const settings = { ...given, preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
    const pool = await install(settings).catch(async (error: unknown) => {
      if (!(error instanceof DOMException)) throw error;
      skipProbe();
      await removeUnfinishedFiles(settings.name);
      return install(settings);
    });
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES).catch(console.warn);
    return pool;
  };
  return sqlite;
}
