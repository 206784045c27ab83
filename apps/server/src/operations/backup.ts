import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { accountIds, accountTables, DIRECTORY_TABLES } from '../database/catalog';
import type { Database } from '../database/Database';
import { lastMigrationOf } from '../database/migrate';
import type { Tx } from '../database/tables';
import { BACKUP_FORMAT } from './backupFormat';

/** Fewer of the rows that can be large. */
const BATCH_ROWS: Record<string, number> = { photo_files: 4, saved_views: 100 };

async function* batches(tx: Tx, table: string, userId: string | null): AsyncGenerator<string> {
  const owned = userId ? sql`where user_id = ${sql.lit(userId)}` : sql``;
  const size = sql.lit(BATCH_ROWS[table] ?? 1000);
  await sql`declare batch no scroll cursor for
    select to_json(t)::text as json from ${sql.id(table)} t ${owned}`.execute(tx);
  for (;;) {
    const { rows } = await sql<{ json: string }>`fetch ${size} from batch`.execute(tx);
    if (rows.length === 0) break;
    const json = rows.map((row) => row.json).join();
    yield `{"table":"${table}","userId":${JSON.stringify(userId)},"rows":[${json}]}\n`;
  }
  await sql`close batch`.execute(tx);
}

async function* lines(database: Database, tx: Tx, userIds: string[]): AsyncGenerator<string> {
  const tables = await accountTables(tx);
  for (const table of DIRECTORY_TABLES) yield* batches(tx, table, null);
  for (const userId of userIds) {
    await database.enter(tx, { userId });
    for (const table of tables) yield* batches(tx, table, userId);
  }
}

/**
 * Streams one moment of the whole database to a file, and returns the number of accounts. It goes
 * account by account, so unlike pg_dump it needs no right to bypass row-level security.
 */
export async function backup(database: Database, file: string): Promise<number> {
  const header = {
    format: BACKUP_FORMAT,
    schema: await lastMigrationOf(database.connection.admin),
  };
  // A backup that fails half-way must not replace the last good one.
  const partial = `${file}.partial`;
  try {
    const accounts = await database.as(
      { operator: true },
      async (tx) => {
        const userIds = await accountIds(tx);
        await pipeline(
          async function* () {
            yield `${JSON.stringify(header)}\n`;
            yield* lines(database, tx, userIds);
          },
          createGzip(),
          createWriteStream(partial, { mode: 0o600, flush: true }),
        );
        return userIds.length;
      },
      'repeatable read',
    );
    await rename(partial, file);
    return accounts;
  } finally {
    await rm(partial, { force: true });
  }
}
