import type { Ratio, RatioPoint } from './series';

export const MIN_TREND_POINTS = 6;
/** The attempts or sends that each end of a trend must rest on. */
const MIN_EVIDENCE = 10;
/** Pure noise slopes this steeply in about one chart of twenty at six points, and less after. */
const MIN_SLOPE_IN_STANDARD_ERRORS = 2.75;

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function mean(points: RatioPoint[]): number {
  return sum(points.map(({ value }) => value)) / points.length;
}

export function pooled(ratios: Ratio[]): Ratio {
  return {
    amount: sum(ratios.map(({ amount }) => amount)),
    per: sum(ratios.map(({ per }) => per)),
  };
}

/** The sign of the least-squares slope over time, or 0 if the scatter could explain it. */
function slopeDirection(points: RatioPoint[]): number {
  const middle = sum(points.map(({ at }) => at)) / points.length;
  const level = mean(points);
  const covariance = sum(points.map(({ at, value }) => (at - middle) * (value - level)));
  const timeSpread = sum(points.map(({ at }) => (at - middle) ** 2));
  const valueSpread = sum(points.map(({ value }) => (value - level) ** 2));
  const explained = covariance ** 2 / (timeSpread * valueSpread);
  const clear =
    explained * (points.length - 2) > MIN_SLOPE_IN_STANDARD_ERRORS ** 2 * (1 - explained);
  return clear ? Math.sign(covariance) : 0;
}

/**
 * The first third of the points against the last third. There is a trend only if every way of
 * reading the chart agrees: its slope, its two ends weighted or not, and its outermost points.
 */
export function trend(points: RatioPoint[]): { from: Ratio; to: Ratio; rising: boolean } | null {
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
