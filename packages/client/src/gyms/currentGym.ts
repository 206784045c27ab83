import { compareIds } from '@logbook/core/collections';
import type { Area, GradeLevel, Gym } from '@logbook/core/entities/entities';
import { id } from '@logbook/core/entities/fields';
import { compareLevels } from '@logbook/core/grades/order';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const currentGymSlot: DeviceSlot<string> = { key: 'currentGym', schema: id };

/** A gym with its levels and areas, each in order. */
export interface GymLayout {
  gym: Gym;
  levels: GradeLevel[];
  areas: Area[];
}

async function readGymLayout(db: Reader, gymId: string): Promise<GymLayout | null> {
  const [gym, levels, areas] = await Promise.all([
    db.find('gyms', gymId),
    db.live('gradeLevels', 'systemId = (SELECT systemId FROM gyms WHERE id = ?)', [gymId]),
    db.live('areas', 'gymId = ?', [gymId]),
  ]);
  if (!gym) return null;
  return {
    gym,
    levels: levels.sort(compareLevels),
    areas: areas.sort((a, b) => a.sortOrder - b.sortOrder || compareIds(a, b)),
  };
}

export function loadGymLayout(db: Reader, gymId: string): Promise<GymLayout | null> {
  return db.cached(`gym layout ${gymId}`, (part) => readGymLayout(part, gymId));
}

/** The selected gym or, if that is gone or archived, the one climbed at last. */
export async function loadCurrentGym(db: Reader): Promise<GymLayout | null> {
  const [selectedId, gyms] = await Promise.all([
    db.recall(currentGymSlot),
    db.live('gyms', 'archived = 0 ORDER BY createdAt, id'),
  ]);
  if (selectedId !== null && gyms.some((gym) => gym.id === selectedId)) {
    return loadGymLayout(db, selectedId);
  }
  const [latest] = await db.live(
    'sessions',
    'gymId IN (SELECT value FROM json_each(?)) ORDER BY startedAt DESC LIMIT 1',
    [JSON.stringify(gyms.map((gym) => gym.id))],
  );
  const gymId = latest?.gymId ?? gyms[0]?.id;
  return gymId === undefined ? null : loadGymLayout(db, gymId);
}

export function selectGym(tx: Writer, gymId: string): Promise<void> {
  return tx.remember(currentGymSlot, gymId);
}
