import type { GradeLevel } from '../entities/entities';
import { nameKey } from '../text/names';

/**
 * What a level of one system most likely is in another: the level of the same name, or else
 * the one as far up its scale. Both lists are in order, and `from` may hold other systems too.
 */
export function closestLevel<Target extends Pick<GradeLevel, 'label' | 'unranked'>>(
  level: GradeLevel,
  from: GradeLevel[],
  to: Target[],
): Target | undefined {
  const namesake = to.find(({ label }) => nameKey(label) === nameKey(level.label));
  if (namesake) return namesake;
  if (level.unranked) return to.find(({ unranked }) => unranked) ?? to[0];
  const oldScale = from.filter(
    ({ systemId, unranked }) => systemId === level.systemId && !unranked,
  );
  const newScale = to.filter(({ unranked }) => !unranked);
  const easier = oldScale.filter(({ rank }) => rank < level.rank).length;
  const height = Math.min(1, easier / Math.max(1, oldScale.length - 1));
  return newScale[Math.round(height * (newScale.length - 1))] ?? to[0];
}
