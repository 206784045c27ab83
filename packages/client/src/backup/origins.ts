import { derivedId } from '@logbook/core/entities/derivedId';
import { entityNames, type EntityName } from '@logbook/core/entities/entities';
import type { Reader } from '../store/Reader';

/** Derived ids are version 5 UUIDs, and all others are version 7. */
const IS_DERIVED = `substr(id, 15, 1) = '5'`;

export async function hasRevivedRows(db: Reader, entity: EntityName): Promise<boolean> {
  return (await db.stored(entity, `${IS_DERIVED} LIMIT 1`)).length > 0;
}

/** The first id of each row that was deleted and brought back. An older backup knows it by that. */
export async function loadOrigins(db: Reader): Promise<Record<string, string>> {
  const origins: Record<string, string> = {};
  for (const entity of entityNames) {
    const revived = await db.live(entity, IS_DERIVED);
    if (revived.length === 0) continue;
    const tombstones = await db.stored(entity, 'deleted = 1');
    const previous = new Map(tombstones.map(({ id }) => [derivedId(id), id]));
    for (const { id } of revived) {
      for (let earlier = previous.get(id); earlier; earlier = previous.get(earlier))
        origins[id] = earlier;
    }
  }
  return origins;
}
