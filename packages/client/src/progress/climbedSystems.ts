import { compareLevels } from '@logbook/core/grades/order';
import { sumOf } from '@logbook/core/numbers';
import type { ClimbedSystem } from '@logbook/core/progress/log';
import type { Reader } from '../store/Reader';

/** The grading systems of the levels that have attempts, the most used first. */
export async function loadClimbedSystems(
  db: Reader,
  attemptsByLevel: ReadonlyMap<string, number>,
): Promise<ClimbedSystem[]> {
  // Tombstones too: a level deleted on another device must not hide what was climbed on it.
  const [systems, stored] = await Promise.all([
    db.stored('gradingSystems'),
    db.stored('gradeLevels'),
  ]);
  const shown = stored.filter(({ id, deleted }) => !deleted || attemptsByLevel.has(id));
  return systems
    .map(({ id, name }) => {
      const levels = shown.filter(({ systemId }) => systemId === id).sort(compareLevels);
      const attempts = sumOf(levels, (level) => attemptsByLevel.get(level.id) ?? 0);
      return { id, name, levels, attempts };
    })
    .filter(({ attempts }) => attempts > 0)
    .sort((a, b) => b.attempts - a.attempts);
}
