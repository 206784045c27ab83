import { byId } from '@logbook/core/collections';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';
import { joinTwins, type RowSet } from '@logbook/core/entities/joinTwins';
import { beats } from '@logbook/core/entities/mergeOrder';
import { loadCurrentGym, selectGym } from '../gyms/currentGym';
import { copyPhotoFiles } from '../photos/copyPhotoFiles';
import { ownSessionSlot } from '../sessions/openSession';
import type { Logbook } from '../store/Logbook';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { settleEverything } from '../sync/settle/settle';
import { loadAbsentPhotoIds } from './absentPhotos';

/** What the climber is told a logbook holds. */
export interface Contents {
  gyms: number;
  problems: number;
  sessions: number;
  attempts: number;
  /** Those whose files can't come along. */
  absentPhotos: number;
}

interface Belongings {
  rows: RowSet;
  currentGymId: string | undefined;
  ownSessionId: string | null;
}

/** Null if there is nothing worth moving. */
export async function loadContents(db: Reader): Promise<Contents | null> {
  const gyms = await db.count('gyms');
  if (gyms === 0 && (await db.count('gradingSystems')) === 0) return null;
  return {
    gyms,
    problems: await db.count('problems', 'mergedInto IS NULL'),
    sessions: await db.count('sessions'),
    attempts: await db.count('attempts'),
    absentPhotos: (await loadAbsentPhotoIds(db)).length,
  };
}

async function loadBelongings(db: Reader): Promise<Belongings> {
  const rows: Partial<Record<EntityName, Row[]>> = {};
  for (const entity of entityNames) rows[entity] = await db.stored(entity);
  return {
    rows: rows as RowSet,
    currentGymId: (await loadCurrentGym(db))?.gym.id,
    ownSessionId: await db.recall(ownSessionSlot),
  };
}

// The account may have some of them already: from a move that was cut short, or another device's.
async function putNewer<E extends EntityName>(
  tx: Writer,
  entity: E,
  rows: Row<E>[],
): Promise<void> {
  const ids = JSON.stringify(rows.map((row) => row.id));
  const held = byId(await tx.stored(entity, 'id IN (SELECT value FROM json_each(?))', [ids]));
  await tx.put(
    entity,
    rows.filter((row) => {
      const holder = held.get(row.id);
      return !holder || beats(row, holder);
    }),
  );
}

async function adopt(tx: Writer, belongings: Belongings): Promise<void> {
  const { rows, twins } = joinTwins(belongings.rows, {
    gradingSystems: await tx.stored('gradingSystems'),
    gradeLevels: await tx.stored('gradeLevels'),
    gyms: await tx.stored('gyms'),
    areas: await tx.stored('areas'),
    savedViews: await tx.stored('savedViews'),
  });
  for (const entity of entityNames) await putNewer(tx, entity, rows[entity]);

  const joinedAndInUse = belongings.rows.gyms.flatMap(({ id, archived }) =>
    archived ? [] : (twins.get(id) ?? []),
  );
  await tx.update('gyms', await tx.liveWith('gyms', 'id', joinedAndInUse), { archived: false });

  const { currentGymId, ownSessionId } = belongings;
  if (currentGymId) await selectGym(tx, twins.get(currentGymId) ?? currentGymId);
  if (ownSessionId) await tx.remember(ownSessionSlot, ownSessionId);
  await settleEverything(tx);
}

/**
 * Copies all that one logbook holds into another, to be pushed from there. Rows keep their ids, so
 * running it again after a crash adds nothing twice. The caller erases the source afterwards.
 */
export async function moveLogbook(from: Logbook, into: Logbook): Promise<void> {
  await into.write(adopt, await from.read(loadBelongings));
  await copyPhotoFiles(from, into);
}
