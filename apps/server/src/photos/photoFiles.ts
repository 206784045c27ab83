import { sql, type RawBuilder } from 'kysely';
import { photoEntities } from '@logbook/core/entities/entities';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MB } from '@logbook/core/protocol/limits';
import { checkPhoto, photoFile, type PhotoFile } from '@logbook/core/protocol/photos';
import { lockUser } from '../auth/lockUser';
import { sqlName } from '../database/entityColumns';
import type { Tx } from '../database/tables';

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
    order by id, variant`.execute(tx);
  return rows;
}

/** The caller holds the user's lock. */
export async function removePhotoFiles(tx: Tx, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const removed = await tx
    .deleteFrom('photo_files')
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .returning(sql<number>`octet_length(bytes)`.as('size'))
    .execute();
  await addToUsage(tx, userId, -removed.reduce((total, { size }) => total + size, 0));
}
