import type { GradeLevel } from '../entities/entities';

/** The labels without a first word that all ranked levels share: "Level 4" is "4", and a joker "?". */
export function shortLabels(levels: Pick<GradeLevel, 'label' | 'unranked'>[]): string[] {
  const ranked = levels.filter(({ unranked }) => !unranked);
  const prefix = /^\S+\s+/.exec(ranked[0]?.label ?? '')?.[0];
  if (!prefix || ranked.length < 2 || !ranked.every(({ label }) => label.startsWith(prefix))) {
    return levels.map(({ label }) => label);
  }
  const oneJoker = levels.length - ranked.length === 1;
  return levels.map(({ label, unranked }) => {
    if (!unranked) return label.slice(prefix.length);
    return oneJoker ? '?' : label;
  });
}
