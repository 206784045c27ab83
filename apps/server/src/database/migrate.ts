import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { OperatorError } from '../OperatorError';
import * as first from './migrations/0001-first';
import type { Tables } from './tables';

function migration({ statements }: { statements: string[] }): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** A released migration is never edited. */
const migrations: Record<string, Migration> = { '0001-first': migration(first) };

export const schemaVersions = Object.keys(migrations);

function migratorFor(db: Kysely<Tables>): Migrator {
  return new Migrator({ db, provider: { getMigrations: async () => migrations } });
}

/** Brings the schema up to a version, by default the newest. Processes that start together take turns. */
export async function migrate(db: Kysely<Tables>, version?: string): Promise<void> {
  const migrator = migratorFor(db);
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (!error) return;
  const { message } = error as Error;
  throw new OperatorError(
    message.includes('previously executed migration')
      ? 'This database was last used by a newer version of the server. It was left untouched.'
      : `The database could not be set up, and was left as it was: ${message}`,
    { cause: error },
  );
}

export async function schemaVersionOf(db: Kysely<Tables>): Promise<string | undefined> {
  const known = await migratorFor(db).getMigrations();
  return known.findLast(({ executedAt }) => executedAt)?.name;
}
