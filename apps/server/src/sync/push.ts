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

const countPush = prepared<[userId: string, rev: number, tag: string, addedRows: number]>(`
  update users set rev = $2, tag = $3, pushes = pushes + 1, row_count = row_count + $4
  where user_id = $1`);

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
    // Under the lock a new row stays new, and looking for a conflict is a fifth of the work.
    const store = rows.every(isNew) ? table.insert : table.upsert;
    await store(tx, userId, JSON.stringify(records));
  }
  const deletedPhotos = stored.flatMap(({ entity, row }) =>
    entity === 'photos' && row.deleted ? [row.id] : [],
  );
  await removePhotoFiles(tx, userId, deletedPhotos);

  const tag = await leaveTag(tx, userId, user.pushes + 1);
  await countPush(tx, userId, revisions.after, tag, added);
  return { tag, previousTag: user.tag, revisions, refused };
}
