import { entityNames, type EntityName } from '@logbook/core/entities/entities';
import type { Reader } from '../store/Reader';

/** SQLite uses the partial index of unsynced rows only if a query has this exact term. */
export const UNSYNCED = `syncState <> 'synced'`;

/** The entities that have pending or refused rows, parents first. */
export async function loadUnsyncedEntities(db: Reader): Promise<EntityName[]> {
  const [found] = await db.sql.execute(
    `SELECT ${entityNames
      .map((entity) => `EXISTS (SELECT 1 FROM ${entity} WHERE ${UNSYNCED}) AS ${entity}`)
      .join(', ')}`,
  );
  return entityNames.filter((entity) => found?.[entity] === 1);
}
