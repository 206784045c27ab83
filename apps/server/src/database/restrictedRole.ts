import { sql, type Kysely } from 'kysely';
import { accountTables, DIRECTORY_TABLES } from './catalog';
import type { Tables } from './tables';

const ROLE = 'logbook_app';
const SETUP_LOCK = 1;

/**
 * A superuser bypasses row-level security even when it is forced, so it gets a role to switch to.
 * Any other user is bound by the policies already, and needs no right beyond creating tables.
 */
export async function restrictedRole(db: Kysely<Tables>): Promise<string | null> {
  const { rows } = await sql<{ schema: string; superuser: boolean }>`
    select current_schema() as schema, rolsuper as superuser from pg_roles
    where rolname = current_user and (rolsuper or rolbypassrls)`.execute(db);
  const [unbound] = rows;
  if (!unbound) return null;

  const role = sql.id(ROLE);
  const tables = [...DIRECTORY_TABLES, ...(await accountTables(db))].map((name) => sql.id(name));
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(${SETUP_LOCK})`.execute(tx);
    // Roles span databases and the lock doesn't, so another server may be creating it too.
    await sql`do $$ begin
      if not exists (select from pg_roles where rolname = ${sql.lit(ROLE)}) then
        create role ${role} nologin;
      end if;
    exception when duplicate_object or unique_violation then null; end $$`.execute(tx);
    if (!unbound.superuser) await sql`grant ${role} to current_user`.execute(tx);
    await sql`grant usage on schema ${sql.id(unbound.schema)} to ${role}`.execute(tx);
    await sql`grant select, insert, update, delete on ${sql.join(tables)} to ${role}`.execute(tx);
  });
  return ROLE;
}
