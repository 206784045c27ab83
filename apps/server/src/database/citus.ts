import { sql, type Kysely } from 'kysely';
import { accountTables } from './catalog';
import type { Tables } from './tables';

export async function hasCitus(db: Kysely<Tables>): Promise<boolean> {
  const { rows } = await sql`select from pg_extension where extname = 'citus'`.execute(db);
  return rows.length > 0;
}

async function undistributedTables(db: Kysely<Tables>): Promise<string[]> {
  const { rows: done } = await sql<{ name: string }>`
    select logicalrelid::text as name from pg_dist_partition where partmethod = 'h'`.execute(db);
  return (await accountTables(db)).filter((table) => !done.some(({ name }) => name === table));
}

export async function isDistributed(db: Kysely<Tables>): Promise<boolean> {
  return (await hasCitus(db)) && !(await undistributedTables(db)).includes('users');
}

/** Within a transaction, spreads the account tables that aren't spread yet, and counts them. */
export async function distributeTables(tx: Kysely<Tables>): Promise<number> {
  const waiting = await undistributedTables(tx);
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
}
