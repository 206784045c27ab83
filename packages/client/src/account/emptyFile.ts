import { emptyPhotoStore } from '../store/photoStore';
import { inTransaction, type Sql } from '../store/sql';

/**
 * Leaves a SQLite file as if new, with none of its old bytes. Files are emptied and used again,
 * because in a browser they can't be deleted.
 */
export async function emptyFile(sql: Sql): Promise<void> {
  // The web build of SQLite reads a WAL file only under an exclusive lock.
  await sql.execute('PRAGMA locking_mode = EXCLUSIVE');
  await sql.execute('PRAGMA temp_store = MEMORY');
  const tables = await sql.execute(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  await inTransaction(sql, async () => {
    for (const { name } of tables) await sql.execute(`DROP TABLE "${name as string}"`);
    await sql.execute('PRAGMA user_version = 0');
  });
  // Dropping only marks pages as free. This cuts them off, and empties the log that has copies.
  await sql.execute('VACUUM');
  await sql.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  await emptyPhotoStore(sql);
}
