import {
  entityNames,
  type EntityName,
  type Row,
  type RowSet,
} from '@logbook/core/entities/entities';
import { withoutEquivalents } from '@logbook/core/reconcile/equivalents';
import { loadCurrentGym, selectGym } from '../gyms/currentGym';
import { copyPhotoFiles } from '../photos/copyPhotoFiles';
import { countProblems } from '../problems/mergedProblems';
import { loadSetup, mergeIncoming } from '../reconcile/mergeIncoming';
import { repairAll } from '../reconcile/repair';
import { countSessions } from '../sessions/countSessions';
import { claimSession, lastLoggedSlot, ownSessionSlot } from '../sessions/ownSession';
import type { Logbook } from '../store/Logbook';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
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
  lastLoggedAt: number | null;
}

/** Null if there is nothing worth moving. */
export async function loadContents(db: Reader): Promise<Contents | null> {
  const gyms = await db.count('gyms');
  if (gyms === 0 && (await db.count('gradingSystems')) === 0) return null;
  return {
    gyms,
    problems: await countProblems(db),
    sessions: await countSessions(db),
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
    lastLoggedAt: await db.recall(lastLoggedSlot),
  };
}

async function adopt(tx: Writer, belongings: Belongings): Promise<void> {
  // The account may have some rows already: from a move that was cut short, or another device's.
  const held = await loadSetup(tx);
  const heldIds = new Set(Object.values(held).flatMap((some) => some.map(({ id }) => id)));
  const { rows, equivalents } = withoutEquivalents(belongings.rows, held, (id) => heldIds.has(id));
  for (const entity of entityNames) await mergeIncoming(tx, entity, rows[entity]);

  const joinedAndInUse = belongings.rows.gyms.flatMap(({ id, archived }) =>
    archived ? [] : (equivalents.get(id) ?? []),
  );
  await tx.update('gyms', await tx.liveWith('gyms', 'id', joinedAndInUse), { archived: false });

  const { currentGymId, ownSessionId, lastLoggedAt } = belongings;
  if (currentGymId) await selectGym(tx, equivalents.get(currentGymId) ?? currentGymId);
  if (ownSessionId) await claimSession(tx, ownSessionId, lastLoggedAt ?? 0);
  await repairAll(tx);
}

/**
 * Copies all that one logbook holds into another, to be pushed from there. Rows keep their ids, so
 * running it again after a crash adds nothing twice. The caller erases the source afterwards.
 */
export async function moveLogbook(from: Logbook, into: Logbook): Promise<void> {
  await into.write(adopt, await from.read(loadBelongings));
  await copyPhotoFiles(from, into);
}
