import { sorted } from '../collections';
import type { GradeLevel } from '../entities/entities';
import { nameKey } from '../text/names';
import { freeName } from '../text/uniqueNames';
import { equivalentsOf } from './equivalents';
import { MAX_LEVELS, type LevelInput } from './systemInput';

/**
 * What levels of other systems can become in a new one. If it has no unranked level, theirs are
 * offered as additions, so that a joker doesn't turn into a grade.
 */
export function targetLevels(moving: GradeLevel[], to: LevelInput[]): LevelInput[] {
  if (to.some(({ unranked }) => unranked)) return to;
  const targets = [...to];
  for (const { label, colorHex, unranked } of moving) {
    if (!unranked || targets.length >= MAX_LEVELS) continue;
    const taken = targets.map((target) => ({ name: target.label }));
    targets.push({ id: null, label: freeName(taken, label), colorHex, unranked });
  }
  return targets;
}

/** Undefined unless the difficulty is known, and every level has an equivalent. */
function aboutAsHard<Target extends LevelInput>(
  difficulty: number | undefined,
  levels: Target[],
): Target | undefined {
  if (difficulty === undefined) return undefined;
  const gaps = equivalentsOf(levels).flatMap((equivalent, index) =>
    equivalent ? { level: levels[index], gap: Math.abs(equivalent.difficulty - difficulty) } : [],
  );
  return gaps.length < levels.length ? undefined : sorted(gaps, (a, b) => a.gap - b.gap)[0]?.level;
}

/**
 * What a level of one system most likely is in another: the level of the same name, or else the
 * one with the nearest equivalent, or else the one as far up its scale. Both lists are in order,
 * and `from` may hold other systems too.
 */
export function closestLevel<Target extends LevelInput>(
  level: GradeLevel,
  from: GradeLevel[],
  to: Target[],
): Target | undefined {
  const alike = to.filter(({ unranked }) => unranked === level.unranked);
  const namesake = alike.find(({ label }) => nameKey(label) === nameKey(level.label));
  if (namesake || level.unranked) return namesake ?? alike[0] ?? to[0];
  const oldScale = from.filter(
    ({ systemId, unranked }) => systemId === level.systemId && !unranked,
  );
  const easier = oldScale.filter(({ rank }) => rank < level.rank).length;
  const height = Math.min(1, easier / Math.max(1, oldScale.length - 1));
  const equivalent = equivalentsOf(oldScale)[oldScale.findIndex(({ id }) => id === level.id)];
  return (
    aboutAsHard(equivalent?.difficulty, alike) ??
    alike[Math.round(height * (alike.length - 1))] ??
    to[0]
  );
}
