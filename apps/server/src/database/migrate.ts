import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { OperatorError } from '../OperatorError';
import { distributeTables, isDistributed } from './citus';
import * as first from './migrations/0001-first';
import * as second from './migrations/0002-second';
import type { Tables } from './tables';

function migration(statements: string[]): Migration {
  return {
    async up(db: Kysely<Tables>) {
      for (const statement of statements) await sql.raw(statement).execute(db);
      if (await isDistributed(db)) await distributeTables(db);
    },
  };
}

/** A released migration is never edited. */
export const migrations: Record<string, string[]> = {
  '0001-first': first.statements,
  '0002-second': second.statements,
};

export const droppedColumns: Record<string, string[]> = second.droppedColumns;

function migratorFor(db: Kysely<Tables>): Migrator {
  const all = Object.entries(migrations).map(([name, steps]) => [name, migration(steps)] as const);
  return new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(all) } });
}

/** Runs the migrations up to one, by default the last. Processes that start together take turns. */
export async function migrate(db: Kysely<Tables>, upTo?: string): Promise<void> {
  const migrator = migratorFor(db);
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (!error) return;
  const { message } = error as Error;
  throw new OperatorError(
    message.includes('previously executed migration')
      ? 'This database was last used by a newer version of the server. It was left untouched.'
      : `The database could not be set up, and was left as it was: ${message}`,
    { cause: error },
  );
}

export async function lastMigrationOf(db: Kysely<Tables>): Promise<string | undefined> {
  const known = await migratorFor(db).getMigrations();
  return known.findLast(({ executedAt }) => executedAt)?.name;
}
