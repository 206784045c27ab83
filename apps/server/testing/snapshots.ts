import { CompiledQuery } from 'kysely';
import { accountTables } from '../src/database/catalog';
import type { Database } from '../src/database/Database';

export interface Snapshot {
  userId: string;
  json: string;
}

/** Winds one account back as a restore of the whole server would, in a few milliseconds. */
export async function snapshots(database: Database) {
  const tables = await accountTables(database.connection.admin);
  const copyOut = `select json_build_object(${tables.map(
    (table) => `'${table}', (select json_agg(t) from ${table} t where user_id = $1)`,
  )})::text as json`;
  const copyIn = `with copy as (select $1::jsonb as json), ${tables.map(
    (table) => `into_${table} as (insert into ${table} select t.* from copy,
      jsonb_populate_recordset(null::${table}, nullif(json -> '${table}', 'null')) t
      on conflict do nothing)`,
  )} select 1`;

  return {
    /** The account's rows, revision, tags, photos and tokens. */
    backup: (userId: string): Promise<Snapshot> =>
      database.as({ userId }, async (tx) => {
        const { rows } = await tx.executeQuery<Snapshot>(CompiledQuery.raw(copyOut, [userId]));
        return { userId, json: rows[0]!.json };
      }),

    restore: ({ userId, json }: Snapshot): Promise<void> =>
      database.as({ userId }, async (tx) => {
        await tx.deleteFrom('users').where('user_id', '=', userId).execute();
        await tx.deleteFrom('deleted_accounts').where('user_id', '=', userId).execute();
        await tx.executeQuery(CompiledQuery.raw(copyIn, [json]));
      }),
  };
}
