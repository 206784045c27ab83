import { sumOf } from '../../numbers';

/** How far some problems' results lie above what was predicted, and the variance of that. */
export interface Residual {
  surplus: number;
  variance: number;
}

/** The most that the chance may be of naming anything, for a climber who is the same everywhere. */
const FALSE_ALARMS = 0.02;
/** With less variance than this, one or two odd results would decide. */
const MIN_VARIANCE = 1;

/** A close upper bound on the chance of a normal score so far from zero, from Mills's ratio. */
const tailChance = (score: number): number =>
  (Math.sqrt(2 / Math.PI) * Math.exp(-(score ** 2) / 2)) / Math.abs(score);

const totalOf = (parts: Residual[]): Residual => ({
  surplus: sumOf(parts, ({ surplus }) => surplus),
  variance: sumOf(parts, ({ variance }) => variance),
});

/** A part against the rest of the whole, in standard errors, with a continuity correction. */
function scoreOf(part: Residual, whole: Residual): number {
  const share = part.variance / whole.variance;
  const surplus = part.surplus - share * whole.surplus;
  const variance = part.variance * (1 - share);
  const size = Math.max(0, Math.abs(surplus) - 0.5);
  return variance >= MIN_VARIANCE ? (Math.sign(surplus) * size) / Math.sqrt(variance) : 0;
}

/**
 * The groups that differ from the rest by more than chance, each with 1 for better or -1 for worse.
 * Bonferroni's correction allows for the number of comparisons. Once a group is named, its problems
 * are set aside, or one weak wall would make all the others look strong.
 */
export function standouts<Group extends { parts: Residual[] }>(
  groups: Group[],
  everything: Residual[],
  comparisons: number,
): Map<Group, number> {
  const named = new Map<Group, number>();
  const left = new Set(everything);
  for (;;) {
    const whole = totalOf(Array.from(left));
    const [top] = groups
      .map((group) => {
        const own = totalOf(group.parts.filter((part) => left.has(part)));
        const score = scoreOf(own, whole);
        return { group, score, rounded: Math.round(100 * Math.abs(score)), size: own.variance };
      })
      // Two halves of a whole are equally far apart. The smaller is the exception.
      .sort((a, b) => b.rounded - a.rounded || a.size - b.size);
    if (!top || tailChance(top.score) > FALSE_ALARMS / comparisons) return named;
    named.set(top.group, Math.sign(top.score));
    for (const part of top.group.parts) left.delete(part);
  }
}
