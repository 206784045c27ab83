import { sql } from 'kysely';
import type { Version } from '@logbook/core/entities/mergeOrder';
import { ServiceError } from '@logbook/core/protocol/errors';
import { checkPush, rowKey, winners } from '@logbook/core/protocol/pushedRows';
import type { PushedRow, PushReply } from '@logbook/core/protocol/sync';
import { lockUser } from '../auth/lockUser';
import type { Account } from '../auth/tokens';
import { prepared } from '../database/prepared';
import type { Tx } from '../database/tables';
import { removePhotoFiles } from '../photos/photoFiles';
import { entityTables, type EntityTable } from './entityTables';
import { checkTag, leaveTag } from './tags';

function byTable<T extends PushedRow>(rows: T[]): [EntityTable, T[]][] {
  return entityTables.flatMap((table) => {
    const own = rows.filter(({ entity }) => entity === table.entity);
    return own.length > 0 ? [[table, own]] : [];
  });
}

/** Read and compared here, so that the merge order is one function and not also SQL. */
async function heldVersions(
  tx: Tx,
  userId: string,
  pushed: PushedRow[],
): Promise<Map<string, Version>> {
  if (pushed.length === 0) return new Map();
  // One lookup an id. Given `id = any(…)`, Postgres reads the whole of an account it takes for small.
  const selects = byTable(pushed).map(
    ([{ entity, name }, rows]) => sql`
      select ${sql.lit(entity)} as entity, id, deleted, updated_at as "updatedAt",
        ${sql.raw(entity === 'sessions' ? 'state' : 'null::text')} as state
      from unnest(${rows.map(({ row }) => row.id)}::uuid[]) as pushed_id, lateral (
        select * from ${sql.id(name)} where user_id = ${userId} and id = pushed_id limit 1
      ) as held`,
  );
  const { rows } = await sql<Version & { entity: string; id: string }>`
    ${sql.join(selects, sql` union all `)}`.execute(tx);
  return new Map(
    rows.map((row) => [rowKey(row.entity, row.id), { ...row, state: row.state ?? undefined }]),
  );
}

async function upsert(
  tx: Tx,
  userId: string,
  { name, columns }: EntityTable,
  rows: object[],
  { allNew }: { allNew: boolean },
): Promise<void> {
  const names = ['rev', ...columns.map(({ sqlName }) => sqlName)];
  const fields = ['rev bigint', ...columns.map(({ name, sqlType }) => `"${name}" ${sqlType}`)];
  const updates = names.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  // Under the account's lock a new row stays new, and looking for a conflict is a fifth of the work.
  const orUpdate = allNew ? '' : `on conflict (user_id, id) do update set ${updates.join()}`;
  await sql`
    insert into ${sql.id(name)} (user_id, ${sql.raw(names.join())})
    select ${userId}::uuid, pushed.*
    from json_to_recordset(${JSON.stringify(rows)}::json) as pushed (${sql.raw(fields.join())})
    ${sql.raw(orUpdate)} ${prepared}`.execute(tx);
}

export async function push(
  tx: Tx,
  account: Account,
  request: { tag: string | null; rows: unknown[] },
  maxRows: number,
): Promise<PushReply> {
  const { userId } = account;
  const { valid, refused } = checkPush(request.rows);
  await checkTag(tx, account, request.tag);
  const user = await lockUser(tx, userId);
  const held = await heldVersions(tx, userId, valid);
  const stored = winners(valid, held).map((won, index) => ({ ...won, rev: user.rev + index + 1 }));
  const revisions = { before: user.rev, after: user.rev + stored.length };
  if (stored.length === 0) return { tag: user.tag, previousTag: user.tag, revisions, refused };

  const isNew = ({ entity, row }: PushedRow): boolean => !held.has(rowKey(entity, row.id));
  // Only new rows count, so that a full account can still edit and delete.
  const added = stored.filter(isNew).length;
  if (added > 0 && user.row_count + added > maxRows) {
    throw new ServiceError('quota_exceeded', {
      message: `Your account has reached this server’s limit of ${maxRows.toLocaleString('en')} rows`,
    });
  }

  for (const [table, rows] of byTable(stored)) {
    const records = rows.map(({ row, rev }) => ({ ...row, rev }));
    await upsert(tx, userId, table, records, { allNew: rows.every(isNew) });
  }
  const deletedPhotos = stored.flatMap(({ entity, row }) =>
    entity === 'photos' && row.deleted ? [row.id] : [],
  );
  await removePhotoFiles(tx, userId, deletedPhotos);

  const pushes = user.pushes + 1;
  const tag = await leaveTag(tx, userId, pushes);
  await tx
    .updateTable('users')
    .set({ rev: revisions.after, pushes, tag, row_count: user.row_count + added })
    .where('user_id', '=', userId)
    .modifyEnd(prepared)
    .execute();
  return { tag, previousTag: user.tag, revisions, refused };
}
