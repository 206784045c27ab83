import { globSync, mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

/** The app's own folder on the phone. */
const root = join(tmpdir(), `logbook-phone-${process.pid}`);
const databases = join(root, 'databases');
const connections = new Map();

export const opSqliteConstants = { ANDROID_FILES_PATH: join(root, 'files') };

/** Phones hand a blob back as an ArrayBuffer. */
const asOnPhones = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value,
    ]),
  );

/** Stands in for op-sqlite's C++ side, so that its real JavaScript runs on Node's SQLite. */
export const opSqliteProxy = {
  open({ name, location = '' }) {
    const folder = resolve(databases, location);
    mkdirSync(folder, { recursive: true });
    const path = join(folder, name);
    const connection = new DatabaseSync(path);
    connections.set(path, connection);
    return {
      execute: async (text, params = []) => ({
        rows: Array.from(connection.prepare(text).all(...params), asOnPhones),
      }),
      getDbPath: () => path,
      close() {
        if (connections.delete(path)) connection.close();
      },
    };
  },
};

/** Reads the app's logbook files directly, past all of the app's code. */
export function storedRows(table) {
  return Array.from(globSync('logbook-*.db', { cwd: databases })).flatMap((name) => {
    const path = join(databases, name);
    // An open logbook is locked against any other connection.
    const file = connections.get(path) ?? new DatabaseSync(path);
    const exists = file.prepare('SELECT 1 FROM pragma_table_list WHERE name = ?').get(table);
    const rows = exists ? file.prepare(`SELECT * FROM ${table}`).all() : [];
    if (!connections.has(path)) file.close();
    return rows;
  });
}

/** Removes the app's folder, or one in it. */
export function eraseStorage(folder = '') {
  for (const connection of connections.values()) connection.close();
  connections.clear();
  rmSync(join(root, folder), { recursive: true, force: true });
}
