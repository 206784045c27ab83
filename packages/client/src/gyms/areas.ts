import type { Area } from '@logbook/core/entities/entities';
import { findNamed } from '@logbook/core/text/uniqueNames';
import type { Writer } from '../store/Writer';

/** Adds an area after the gym's others. If it has one of that name, that one is returned. */
export async function addArea(tx: Writer, gymId: string, name: string): Promise<Area> {
  await tx.get('gyms', gymId);
  const areas = await tx.live('areas', 'gymId = ?', [gymId]);
  const sortOrder = Math.max(-1, ...areas.map((area) => area.sortOrder)) + 1;
  return findNamed(areas, name) ?? tx.insert('areas', { gymId, name, sortOrder });
}
