import { photoEntities } from '@logbook/core/entities/entities';
import type { Reader } from '../store/Reader';

/** SQL for the live rows of every entity that has JPEG files. */
export const LIVE_PHOTOS = `(${photoEntities
  .map((entity) => `SELECT id, createdAt, syncState FROM ${entity} WHERE deleted = 0`)
  .join(' UNION ALL ')})`;

/** Every photo, of a problem or of a wall. */
export async function loadPhotoIds(db: Reader): Promise<string[]> {
  return (await db.sql.execute(`SELECT id FROM ${LIVE_PHOTOS}`)).map(({ id }) => id as string);
}
