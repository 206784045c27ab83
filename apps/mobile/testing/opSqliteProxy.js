import { DatabaseSync } from 'node:sqlite';

const files = new Map();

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
  open({ name }) {
    if (!files.has(name)) files.set(name, new DatabaseSync(':memory:'));
    let closed = false;
    return {
      async execute(text, params = []) {
        if (closed) throw new Error(`${name} is closed`);
        const statement = files.get(name).prepare(text);
        return { rows: Array.from(statement.all(...params), asOnPhones) };
      },
      close() {
        closed = true;
      },
    };
  },
};

/** Reads the app's one logbook file directly, past all of the app's code. */
export function storedRows(table) {
  return [...files.values()]
    .filter((file) => file.prepare('SELECT 1 FROM sqlite_schema WHERE name = ?').get(table))
    .flatMap((file) => file.prepare(`SELECT * FROM ${table}`).all());
}
