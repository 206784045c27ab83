import { migrations } from './migrations';
import { inTransaction, type Sql } from './sql';

/** The file can't be used by this version of the app. It has been left as it was. */
export class UnreadableLogbook extends Error {
  override readonly name = 'UnreadableLogbook';
}

/** About what the log reaches between two of SQLite's automatic checkpoints. */
const WAL_LIMIT_BYTES = 4 * 1024 * 1024;

async function upgrade(sql: Sql, steps: string[][]): Promise<void> {
  // The web build of SQLite allows WAL only under an exclusive lock, taken before the first read.
  await sql.execute('PRAGMA locking_mode = EXCLUSIVE');
  const [row] = await sql.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version > steps.length) {
    throw new UnreadableLogbook(
      'This logbook was saved by a newer version of the app. Update the app to open it. Nothing has been changed.',
    );
  }
  await sql.execute('PRAGMA journal_mode = WAL');
  // Or the log would stay as large as the largest transaction, such as a restore, has made it.
  await sql.execute(`PRAGMA journal_size_limit = ${WAL_LIMIT_BYTES}`);
  await sql.execute('PRAGMA synchronous = FULL');
  // A deleted photo or note leaves the file too, not only its table.
  await sql.execute('PRAGMA secure_delete = ON');
  if (version === steps.length) return;
  await inTransaction(sql, async () => {
    for (const statement of steps.slice(version).flat()) await sql.execute(statement);
    await sql.execute(`PRAGMA user_version = ${steps.length}`);
  });
}

/** Brings a file to the current schema in one transaction, or leaves it untouched. */
export async function migrate(sql: Sql, steps: string[][] = migrations): Promise<void> {
  try {
    await upgrade(sql, steps);
  } catch (cause) {
    if (cause instanceof UnreadableLogbook) throw cause;
    throw new UnreadableLogbook(
      'The logbook couldn’t be opened. Nothing has been changed. Free some storage and try again, or update the app.',
      { cause },
    );
  }
}
