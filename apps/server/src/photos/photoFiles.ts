import { sql, type RawBuilder } from 'kysely';
import { photoEntities } from '@logbook/core/entities/entities';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MB } from '@logbook/core/protocol/limits';
import { checkPhoto, photoFile, type PhotoFile } from '@logbook/core/protocol/photos';
import { lockUser } from '../auth/lockUser';
import { ROOM_TO_SIGN_IN, ROOM_TO_STORE, type Disk } from '../database/Disk';
import { sqlName } from '../database/entityColumns';
import type { Tx } from '../database/tables';

/** Several times what the default quota holds, and a reply of 3 MB. */
const MOST_MISSING = 50_000;

/** An account's rows of every entity that has JPEG files. */
function photoRows(userId: string): RawBuilder<unknown> {
  const selects = photoEntities.map(
    (entity) => sql`select id, deleted from ${sql.id(sqlName(entity))} where user_id = ${userId}`,
  );
  return sql`(${sql.join(selects, sql` union all `)}) as photo`;
}

async function addToUsage(tx: Tx, userId: string, bytes: number): Promise<void> {
  await tx
    .updateTable('users')
    .set((user) => ({ photo_bytes: user('photo_bytes', '+', bytes) }))
    .where('user_id', '=', userId)
    .execute();
}

export async function storePhotoFile(
  tx: Tx,
  userId: string,
  upload: PhotoFile & { bytes: Uint8Array },
  quotaMb: number,
  disk?: Disk,
): Promise<void> {
  const { id, variant, bytes } = upload;
  checkPhoto(variant, bytes);
  // The lock that a push takes, so that no bytes slip in behind their row's tombstone.
  const user = await lockUser(tx, userId);
  const found = await sql<{ deleted: boolean }>`
    select deleted from ${photoRows(userId)} where id = ${id}`.execute(tx);
  const [photo] = found.rows;
  if (!photo) throw new ServiceError('not_found');
  if (photo.deleted) return;
  disk?.requireRoom(ROOM_TO_STORE);

  const added = await tx
    .insertInto('photo_files')
    .values({ user_id: userId, id, variant, bytes })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) return;
  if (user.photo_bytes + bytes.length > quotaMb * MB) {
    throw new ServiceError('quota_exceeded', {
      message: `Your photos have filled the ${quotaMb.toLocaleString('en')} MB that this server allows. Remove some to make room`,
    });
  }
  await addToUsage(tx, userId, bytes.length);
}

export async function readPhotoFile(tx: Tx, userId: string, file: PhotoFile): Promise<Uint8Array> {
  const found = await tx
    .selectFrom('photo_files')
    .select('bytes')
    .where('user_id', '=', userId)
    .where('id', '=', file.id)
    .where('variant', '=', file.variant)
    .executeTakeFirst();
  if (!found) throw new ServiceError('not_found');
  return found.bytes;
}

export async function missingPhotoFiles(tx: Tx, userId: string): Promise<PhotoFile[]> {
  const { rows } = await sql<PhotoFile>`
    select id, variant from ${photoRows(userId)}, unnest(${photoFile.shape.variant.options}::text[]) as variant
    where not deleted
    except
    select id, variant from photo_files where user_id = ${userId}
    order by id, variant limit ${sql.lit(MOST_MISSING)}`.execute(tx);
  return rows;
}

/** The caller holds the user's lock. */
export async function removePhotoFiles(
  tx: Tx,
  userId: string,
  ids: string[],
  disk?: Disk,
): Promise<void> {
  if (ids.length === 0) return;
  const { bytes } = await tx
    .selectFrom('photo_files')
    .select(sql<number>`coalesce(sum(octet_length(bytes)), 0)`.as('bytes'))
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();
  // Deleting a row can copy its whole page to the log.
  disk?.requireRoom(ROOM_TO_SIGN_IN + bytes);
  await tx.deleteFrom('photo_files').where('user_id', '=', userId).where('id', 'in', ids).execute();
  await addToUsage(tx, userId, -bytes);
}
