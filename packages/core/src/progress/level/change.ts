import { sumOf } from '../../numbers';
import type { Line } from './fitLine';
import { pooledTrials, type Feat, type Period, type Trials } from './periods';

export interface Change {
  feat: Feat;
  /** The level in the first period and in the last. */
  from: number;
  to: number;
}

// In standard errors. Together these tell about 1 in 50 unchanged climbers of a change.
const TREND_OF_BOTH = 2.35;
const TREND_OF_ONE = 1.5;
const ENDS_APART = 3.3;
/** In grades. Years of data can prove a change that is too small to see. */
const SMALLEST_CHANGE = 0.15;

/** What a flash scores, and what a later send within the session does. */
type Scores = [flash: number, laterSend: number];
const SCORES: Record<Feat | 'both', Scores> = { flashed: [1, 0], sent: [1, 1], both: [2, 1] };

const scoreOf = ({ flashed, sent }: Trials, scores: Scores): number =>
  flashed * scores[0] + (sent - flashed) * scores[1];

/**
 * Whether results rise with time, in standard errors: Mantel's test for trend, stratified by grade.
 * It compares each grade only with itself, so choosing harder problems can't pass for a change.
 */
function trendScore(periods: Period[], scores: Scores): number {
  const strata = new Map(
    pooledTrials(periods).map((all) => {
      const mean = scoreOf(all, scores) / all.tried;
      const squares = scoreOf(all, [scores[0] ** 2, scores[1] ** 2]) - all.tried * mean ** 2;
      const variance = squares / Math.max(1, all.tried - 1);
      return [all.position, { tried: all.tried, mean, variance, middle: 0 }];
    }),
  );
  periods.forEach((period, time) => {
    for (const { position, tried } of period.trials) {
      const stratum = strata.get(position);
      if (stratum) stratum.middle += (time * tried) / stratum.tried;
    }
  });

  let [trend, trendVariance] = [0, 0];
  const sums = periods.map((period, time) => {
    const sum = { surplus: 0, variance: 0, leverage: 0 };
    for (const trials of period.trials) {
      const stratum = strata.get(trials.position);
      if (!stratum) continue;
      const lateness = time - stratum.middle;
      const surplus = scoreOf(trials, scores) - trials.tried * stratum.mean;
      const variance = trials.tried * stratum.variance;
      trend += surplus * lateness;
      trendVariance += variance * lateness ** 2;
      sum.surplus += surplus;
      sum.variance += variance;
      sum.leverage += variance * lateness;
    }
    return sum;
  });
  if (trendVariance < 1e-9) return 0;

  // Good and bad days scatter whole sessions, which makes their problems worth less as evidence.
  const rate = trend / trendVariance;
  const scatter = sumOf(sums, ({ surplus, leverage }) => (surplus - rate * leverage) ** 2);
  const expected = sumOf(sums, ({ variance }) => variance) * (1 - 2 / periods.length);
  return trend / Math.sqrt(trendVariance * Math.max(1, scatter / expected));
}

/** Student's t for the same chance as a normal score, to first order. */
const forFewPeriods = (score: number, periods: number): number =>
  score + (score ** 3 + score) / (4 * (periods - 2));

/**
 * The change over three or more periods, if the evidence carries one: either results follow a trend
 * and the line agrees, or its ends lie far apart, as after a recent injury.
 */
export function changeOf(periods: Period[], lines: Record<Feat, Line>): Change | null {
  const both = trendScore(periods, SCORES.both);
  for (const feat of ['flashed', 'sent'] as const) {
    const [first, last] = [lines[feat].levels[0], lines[feat].levels.at(-1)];
    if (!first || !last) continue;
    const [size, direction] = [Math.abs(last.mean - first.mean), Math.sign(last.mean - first.mean)];
    const endsApart = size > ENDS_APART * Math.sqrt(first.variance + last.variance);
    const trending =
      direction * both > forFewPeriods(TREND_OF_BOTH, periods.length) &&
      direction * trendScore(periods, SCORES[feat]) > TREND_OF_ONE;
    if (size >= SMALLEST_CHANGE && (endsApart || trending)) {
      return { feat, from: first.mean, to: last.mean };
    }
  }
  return null;
}
