import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import { accountIds, accountTables, DIRECTORY_TABLES } from '../database/catalog';
import type { Connection, Database } from '../database/Database';
import { droppedColumns, migrations } from '../database/migrate';
import { prepare } from '../database/open';
import type { Tx } from '../database/tables';
import { OperatorError } from '../OperatorError';
import { afterRestore, type RestoreReport } from './afterRestore';
import { backupBatch, backupHeader } from './backupFormat';

export interface RestoreOptions {
  /** Accounts deleted since the backup, where this database has no record of them. */
  deleted: string[];
  replace?: boolean;
  keepSignIns?: boolean;
}

function unreadable(file: string, cause: unknown): OperatorError {
  const reason = cause instanceof Error && 'code' in cause ? ` (${cause.message})` : '';
  return new OperatorError(`${file} is not a whole server backup${reason}. Nothing was restored.`);
}

async function* readLines<T>(
  file: string,
  parse: (line: unknown) => T,
  skip = 0,
): AsyncGenerator<T> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    let number = 0;
    for await (const line of createInterface({ input })) {
      if (number++ >= skip) yield parse(JSON.parse(line));
    }
  } catch (cause) {
    throw unreadable(file, cause);
  } finally {
    input.destroy();
  }
}

async function checkHeader(file: string): Promise<void> {
  for await (const { schema } of readLines(file, (line) => backupHeader.parse(line))) {
    if (Object.hasOwn(migrations, schema)) return;
    throw new OperatorError(`${file} was made by a newer version of the server.`);
  }
  throw unreadable(file, null);
}

/** Deletion records stay: they are how accounts deleted since the backup are deleted again. */
async function makeRoom(database: Database, tx: Tx, replace: boolean): Promise<void> {
  const userIds = await accountIds(tx);
  if (userIds.length > 0 && !replace) {
    throw new OperatorError('This database has accounts in it. Add --replace to discard them.');
  }
  await tx.deleteFrom('mailboxes').execute();
  for (const userId of userIds) {
    await database.enter(tx, { userId });
    await tx.deleteFrom('users').where('user_id', '=', userId).execute();
  }
}

/** Loads a backup in one transaction. Columns that came after it take their defaults. */
export async function restore(
  connection: Connection,
  file: string,
  options: RestoreOptions,
): Promise<RestoreReport> {
  await checkHeader(file);
  const database = await prepare(connection);
  const tables = [...DIRECTORY_TABLES, ...(await accountTables(connection.admin))];

  await database.as({ operator: true }, async (tx) => {
    await makeRoom(database, tx, options.replace ?? false);
    const batches = readLines(file, (line) => backupBatch.parse(line), 1);
    for await (const { table, userId, rows } of batches) {
      if (!tables.includes(table)) throw unreadable(file, null);
      await database.enter(tx, userId ? { userId } : { operator: true });
      // The backup's devices know the server by the backup's secret.
      if (table === 'server_identity') await tx.deleteFrom(table).execute();
      const names = Object.keys(rows[0] ?? {}).filter(
        (name) => !droppedColumns[table]?.includes(name),
      );
      const columns = sql.join(names.map((name) => sql.id(name)));
      await sql`
        insert into ${sql.id(table)} (${columns})
        select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)}::json)
        on conflict do nothing`.execute(tx);
    }
  });
  return afterRestore(database, options);
}
