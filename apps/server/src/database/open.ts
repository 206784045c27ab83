import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { OperatorError } from '../OperatorError';
import type { Settings } from '../settings';
import { Database, type Connection } from './Database';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { connectToPostgres } from './postgres';
import { restrictedRole } from './restrictedRole';

// Relative to the bundle, dist/server/cli.js.
const EMPTY_DATABASE = fileURLToPath(new URL('empty-database.tar.gz', import.meta.url));

async function checkPostgres({ admin }: Connection): Promise<void> {
  const { rows } = await sql<{ usable: boolean }>`
    select current_setting('server_version_num')::int >= 150000
      and current_setting('server_encoding') = 'UTF8' as usable`
    .execute(admin)
    .catch((cause: NodeJS.ErrnoException) => {
      throw new OperatorError(`Can’t connect to DATABASE_URL: ${cause.message || cause.code}`);
    });
  if (!rows[0]?.usable) {
    throw new OperatorError('DATABASE_URL must be a UTF8 database on PostgreSQL 15 or later.');
  }
}

async function connect(settings: Settings, options: { create: boolean }): Promise<Connection> {
  if (settings.DATABASE_URL) {
    return connectToPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  }
  return openEmbedded(settings.DATA_DIR, options.create ? EMPTY_DATABASE : undefined);
}

/** Migrates, and puts row-level security in force. */
export async function prepare(connection: Connection): Promise<Database> {
  await checkPostgres(connection);
  await migrate(connection.admin);
  return new Database(connection, await restrictedRole(connection.admin));
}

/** Opens the database that the settings name, for as long as the work takes. */
export async function withConnection<T>(
  settings: Settings,
  options: { create: boolean },
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  const connection = await connect(settings, options);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}
