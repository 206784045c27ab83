import { groupBy } from '@logbook/core/collections';
import { photoEntities, type Row } from '@logbook/core/entities/entities';
import { sumOf } from '@logbook/core/numbers';
import { unpackRows, type PackedRow } from '@logbook/core/protocol/packedRows';
import { checkPush, mergePush, rowKey, type CheckedPush } from '@logbook/core/protocol/pushedRows';
import { servedVersion } from '@logbook/core/protocol/schemaVersion';
import type { PushReply } from '@logbook/core/protocol/sync';
import { lockUser } from '../auth/lockUser';
import type { Account } from '../auth/tokens';
import { ROOM_TO_STORE, type Disk } from '../database/Disk';
import { prepared } from '../database/prepared';
import type { Tx } from '../database/tables';
import { removePhotoFiles } from '../photos/photoFiles';
import { finderOf, storesOf } from './entityTables';
import { bytesOf, usageAfter, type Quota } from './quota';
import { checkTag, leaveTag } from './tags';

/** Read and merged here, so that the merge is one function and not also SQL. */
async function heldRows(
  tx: Tx,
  userId: string,
  pushed: CheckedPush['valid'],
): Promise<Map<string, Row>> {
  const held = new Map<string, Row>();
  for (const [entity, some] of groupBy(pushed, (one) => one.entity)) {
    const ids = some.map(({ row }) => row.id);
    const found = await finderOf(entity)(tx, userId, ids);
    const packedRows = found.map(({ packed }) => JSON.parse(packed) as PackedRow);
    for (const row of unpackRows(entity, packedRows)) held.set(rowKey(entity, row.id), row);
  }
  return held;
}

const countPush = prepared<
  [userId: string, rev: number, tag: string, rows: number, bytes: number]
>(`
  update users set rev = $2, tag = $3, pushes = pushes + 1, row_count = $4, row_bytes = $5
  where user_id = $1`);

export async function push(
  tx: Tx,
  account: Account,
  request: { tag: string | null; rows: unknown[]; schemaVersion?: number },
  quota: Quota,
  disk?: Disk,
): Promise<PushReply> {
  const { userId } = account;
  const version = servedVersion(request);
  const checked = checkPush(request.rows);
  await checkTag(tx, account, request.tag);
  const user = await lockUser(tx, userId);
  const held = await heldRows(tx, userId, checked.valid);
  const { asSent, combined, refused } = mergePush(checked, held, version);
  const stored = [...asSent, ...combined].map(({ entity, row }, index) => ({
    entity,
    row,
    held: held.get(rowKey(entity, row.id)),
    rev: user.rev + index + 1,
  }));
  const revisions = { before: user.rev, after: user.rev + asSent.length };
  const reply = { schemaVersion: request.schemaVersion, previousTag: user.tag, revisions, refused };
  if (stored.length === 0) return { ...reply, tag: user.tag };

  const groups = Array.from(
    groupBy(stored, (one) => one.entity),
    ([entity, rows]) => ({
      entity,
      rows,
      json: JSON.stringify(rows.map(({ row }) => row)),
    }),
  );
  const bytes = sumOf(groups, ({ json, rows }) => bytesOf(json, rows.length));
  const usage = usageAfter(user, stored, bytes, quota);
  disk?.requireRoom(ROOM_TO_STORE);

  for (const { entity, rows, json } of groups) {
    // Under the lock a new row stays new, and looking for a conflict is a fifth of the work.
    const store = storesOf(entity)[rows.some((one) => one.held) ? 'upsert' : 'insert'];
    const revs = rows.map(({ rev }) => rev);
    await store(tx, userId, json, revs);
  }
  const deletedPhotos = stored.flatMap(({ entity, row }) =>
    row.deleted && photoEntities.some((name) => name === entity) ? [row.id] : [],
  );
  await removePhotoFiles(tx, userId, deletedPhotos, disk);

  const tag = await leaveTag(tx, userId, user.pushes + 1);
  await countPush(tx, userId, user.rev + stored.length, tag, usage.row_count, usage.row_bytes);
  return { ...reply, tag };
}
