import { sql } from 'kysely';
import { accountTables } from '../database/catalog';
import type { Database } from '../database/Database';
import { OperatorError } from '../OperatorError';

/**
 * Spreads every account table over the workers of a Citus cluster, each account on one shard, and
 * returns how many were not spread already. The sign-in directory stays on the coordinator, where
 * an address can be unique.
 */
export async function distribute({ connection: { admin }, role }: Database): Promise<number> {
  const citus = await sql`select from pg_extension where extname = 'citus'`.execute(admin);
  if (citus.rows.length === 0) {
    throw new OperatorError('DATABASE_URL must be the coordinator of a Citus cluster.');
  }
  // Citus would log in to its workers as the role that a superuser switches to, which has no login.
  if (role) {
    throw new OperatorError('On Citus, DATABASE_URL must name an ordinary user, not a superuser.');
  }
  const tables = await accountTables(admin);
  return admin.transaction().execute(async (tx) => {
    const { rows: done } = await sql<{ name: string }>`
      select logicalrelid::text as name from pg_dist_partition where partmethod = 'h'`.execute(tx);
    const waiting = tables.filter((table) => !done.some(({ name }) => name === table));
    for (const table of waiting) {
      // Citus moves existing rows with COPY, which row-level security forbids.
      await sql`alter table ${sql.id(table)} no force row level security`.execute(tx);
      const beside = table === 'users' ? 'none' : 'users';
      await sql`select create_distributed_table(${table}, 'user_id', colocate_with => ${beside})`.execute(
        tx,
      );
    }
    for (const table of waiting) {
      await sql`alter table ${sql.id(table)} force row level security`.execute(tx);
      // The originals stay on the coordinator otherwise, where deleting an account would miss them.
      await sql`select truncate_local_data_after_distributing_table(${table})`.execute(tx);
    }
    return waiting.length;
  });
}
