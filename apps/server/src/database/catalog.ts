import { sql, type Kysely } from 'kysely';
import type { Tables, Tx } from './tables';

/** The tables that sign-in looks into before it knows the account. */
export const DIRECTORY_TABLES = ['mailboxes', 'deleted_accounts', 'server_identity'];

/** `users`, then every table whose rows belong to a user. Read from the database, so none is missed. */
export async function accountTables(db: Kysely<Tables>): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_constraint join pg_class on pg_class.oid = conrelid
    where confrelid = 'users'::regclass order by name`.execute(db);
  return ['users', ...rows.map(({ name }) => name)];
}

/** Needs the operator's scope. */
export async function accountIds(tx: Tx): Promise<string[]> {
  const mailboxes = await tx.selectFrom('mailboxes').select('user_id').orderBy('user_id').execute();
  return mailboxes.flatMap(({ user_id }) => user_id ?? []);
}
