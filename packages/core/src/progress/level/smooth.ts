import { sumOf } from '../../numbers';

export interface Estimate {
  mean: number;
  variance: number;
}

/** A noisy reading of a value that wanders. */
export interface Reading extends Estimate {
  /** Since the reading before: the variance of the wandering, and the number of steps of drift. */
  wander: number;
  steps: number;
}

/** A Kalman filter, and then the backward pass of Rauch, Tung and Striebel. */
function smoothWithDrift(readings: Reading[], start: Estimate, drift: number): Estimate[] {
  let held = start;
  const filtered = readings.map(({ mean, variance, wander, steps }) => {
    const before = { mean: held.mean + drift * steps, variance: held.variance + wander };
    const gain = before.variance / (before.variance + variance);
    held = { mean: before.mean + gain * (mean - before.mean), variance: gain * variance };
    return { before, after: held };
  });
  filtered.reduceRight((next, current) => {
    const gain = current.after.variance / next.before.variance;
    current.after.mean += gain * (next.after.mean - next.before.mean);
    current.after.variance += gain ** 2 * (next.after.variance - next.before.variance);
    return current;
  });
  return filtered.map(({ after }) => after);
}

/**
 * The value at each of one or more readings, as a random walk with a steady drift of unknown size.
 * Without the drift, the latest value of someone who is improving would always lag behind.
 */
export function smooth(readings: Reading[], start: Estimate, driftVariance: number): Estimate[] {
  // The path is linear in the drift, so two trial paths give the best drift and its variance.
  const still = smoothWithDrift(readings, start, 0);
  const drifting = smoothWithDrift(readings, start, 1);
  const pull = (path: Estimate[], drift: number): number =>
    sumOf(readings, ({ steps, wander }, index) => {
      const [from, to] = [path[index - 1], path[index]];
      return from && to ? (steps * (to.mean - from.mean - drift * steps)) / wander : 0;
    });
  const score = pull(still, 0);
  const information = score - pull(drifting, 1) + 1e-9;
  // A beginner can outrun the usual drift. What lies beyond two standard errors widens the prior.
  const evident = (score ** 2 - 4 * information) / information ** 2;
  const precision = information + 1 / Math.max(driftVariance, evident);
  const drift = score / precision;
  return still.map(({ mean, variance }, index) => {
    const perDrift = (drifting[index]?.mean ?? mean) - mean;
    return { mean: mean + drift * perDrift, variance: variance + perDrift ** 2 / precision };
  });
}
