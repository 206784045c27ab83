import { sumOf } from '../numbers';
import type { Ratio, RatioPoint } from './series';

export const MIN_TREND_POINTS = 6;
/** The attempts or sends that each end of a trend must rest on. */
const MIN_EVIDENCE = 10;
/** Pure noise slopes this steeply in about one chart of twenty at six points, and less after. */
const MIN_SLOPE_IN_STANDARD_ERRORS = 2.75;

function mean(points: RatioPoint[]): number {
  return sumOf(points, ({ value }) => value) / points.length;
}

export function pooled(ratios: Ratio[]): Ratio {
  return {
    amount: sumOf(ratios, ({ amount }) => amount),
    per: sumOf(ratios, ({ per }) => per),
  };
}

/** The sign of the least-squares slope over time, or 0 if the scatter could explain it. */
function slopeDirection(points: RatioPoint[]): number {
  const middle = sumOf(points, ({ at }) => at) / points.length;
  const level = mean(points);
  const covariance = sumOf(points, ({ at, value }) => (at - middle) * (value - level));
  const timeSpread = sumOf(points, ({ at }) => (at - middle) ** 2);
  const valueSpread = sumOf(points, ({ value }) => (value - level) ** 2);
  const explained = covariance ** 2 / (timeSpread * valueSpread);
  const clear =
    explained * (points.length - 2) > MIN_SLOPE_IN_STANDARD_ERRORS ** 2 * (1 - explained);
  return clear ? Math.sign(covariance) : 0;
}

export interface Trend {
  from: Ratio;
  to: Ratio;
  rising: boolean;
}

/**
 * The first third of the points against the last third. There is a trend only if every way of
 * reading the chart agrees: its slope, its two ends weighted or not, and its outermost points.
 */
export function trend(points: RatioPoint[]): Trend | null {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < MIN_TREND_POINTS) return null;
  const third = Math.floor(points.length / 3);
  const [early, late] = [points.slice(0, third), points.slice(-third)];
  const [from, to] = [pooled(early), pooled(late)];
  if (Math.min(from.per, to.per) < MIN_EVIDENCE) return null;
  const [before, after] = [from.amount / from.per, to.amount / to.per];
  const changes = [after - before, mean(late) - mean(early), last.value - first.value];
  const direction = slopeDirection(points);
  const agreed = direction !== 0 && changes.every((change) => Math.sign(change) === direction);
  return agreed ? { from, to, rising: direction > 0 } : null;
}
