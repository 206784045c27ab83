import { sql } from 'kysely';
import { accountTables } from '../database/catalog';
import type { Connection } from '../database/Database';
import { OperatorError } from '../OperatorError';

/**
 * Spreads every account table over the workers of a Citus cluster, each account on one shard, and
 * returns how many were not spread already. The sign-in directory stays on the coordinator, where
 * an address can be unique.
 */
export async function distribute({ admin }: Connection): Promise<number> {
  const citus = await sql`select from pg_extension where extname = 'citus'`.execute(admin);
  if (citus.rows.length === 0) {
    throw new OperatorError('DATABASE_URL must be the coordinator of a Citus cluster.');
  }
  const tables = await accountTables(admin);
  return admin.transaction().execute(async (tx) => {
    const { rows: done } = await sql<{ name: string }>`
      select logicalrelid::text as name from pg_dist_partition where partmethod = 'h'`.execute(tx);
    const waiting = tables.filter((table) => !done.some(({ name }) => name === table));
    for (const table of waiting) {
      const beside = table === 'users' ? 'none' : 'users';
      await sql`select create_distributed_table(${table}, 'user_id', colocate_with => ${beside})`.execute(
        tx,
      );
    }
    // Citus copies the rows out and leaves the originals, where deleting an account would miss them.
    for (const table of waiting) {
      await sql`select truncate_local_data_after_distributing_table(${table})`.execute(tx);
    }
    return waiting.length;
  });
}
