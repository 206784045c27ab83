import { clamp, sumOf } from '../../numbers';
import { DAY } from '../../time';
import { pooledTrials, type Feat, type Period } from './periods';
import { smooth, type Estimate, type Reading } from './smooth';

// The chance of climbing a problem falls logistically with its grade, and the climber's level moves
// as a random walk: Drummond and Popinga, "Bayesian inference of the climbing grade scale", 2021.
// They sample the posterior. This finds its mode and curvature by iterated Kalman smoothing, which
// is quick enough to run whenever the screen opens.

/** The grade at which a feat succeeds half the time, in each period. */
export interface Line {
  levels: Estimate[];
  /** How much the log odds fall with each grade. */
  slope: number;
}

// Variances, in grades squared.
const WANDER_PER_SESSION = 0.035 ** 2;
const WANDER_PER_DAY = 0.018 ** 2;
const DRIFT_PER_SESSION = 0.02 ** 2;
const FORM_OF_THE_DAY = 0.15 ** 2;
const START_VARIANCE = 3 ** 2;

/** Wide enough for fine scales and coarse ones. It keeps a short, tidy log from giving a cliff. */
const SLOPE_PRIOR = { mean: 1.5, variance: 1 };
const MIN_SLOPE = 0.3;

const MAX_ROUNDS = 25;
const TOLERANCE = 0.005;
/** In log odds. A longer Newton step can overshoot. */
const MAX_STEP = 1.5;

export function chanceAt(position: number, level: number, slope: number): number {
  return 1 / (1 + Math.exp(slope * (position - level)));
}

interface State extends Pick<Reading, 'wander' | 'steps'> {
  period: Period;
  level: number;
}

/** What one period says of the level, if the likelihood is taken as normal around the last guess. */
function readingOf({ period, level, wander, steps }: State, feat: Feat, slope: number): Reading {
  let surplus = 0;
  let spread = 1e-9;
  for (const trials of period.trials) {
    const chance = chanceAt(trials.position, level, slope);
    surplus += trials[feat] - trials.tried * chance;
    spread += trials.tried * chance * (1 - chance);
  }
  const variance = 1 / (slope ** 2 * spread) + FORM_OF_THE_DAY / period.sessions.length;
  return { mean: level + surplus / (slope * spread), variance, wander, steps };
}

/** A Newton step for the slope, with the shift of every level that goes with it. */
function refitSlope(states: State[], feat: Feat, slope: number): { slope: number; shift: number } {
  let [surplus, spread, moment] = [0, 1e-9, 0];
  let gradient = (SLOPE_PRIOR.mean - slope) / SLOPE_PRIOR.variance;
  let curvature = 1 / SLOPE_PRIOR.variance;
  for (const { period, level } of states) {
    for (const trials of period.trials) {
      const ease = level - trials.position;
      const chance = chanceAt(trials.position, level, slope);
      const error = trials[feat] - trials.tried * chance;
      const weight = trials.tried * chance * (1 - chance);
      surplus += error;
      spread += weight;
      moment += weight * ease;
      gradient += error * ease;
      curvature += weight * ease ** 2;
    }
  }
  // The curve turns about the middle of the evidence, where its height is known best.
  const pivot = moment / spread;
  const step = (gradient - pivot * surplus) / (curvature - pivot * moment);
  const next = Math.max(MIN_SLOPE, clamp(slope + step, slope / 2, slope * 2));
  return { slope: next, shift: pivot * (slope / next - 1) };
}

/** Takes one or more periods, oldest first. */
export function fitLine(periods: Period[], feat: Feat): Line {
  const all = pooledTrials(periods);
  const middle =
    sumOf(all, ({ position, tried }) => position * tried) / sumOf(all, ({ tried }) => tried);
  const start = { mean: middle, variance: START_VARIANCE };
  const states = periods.map((period, index): State => {
    const steps = index === 0 ? 0 : period.sessions.length;
    const days = (period.at - (periods[index - 1] ?? period).at) / DAY;
    const wander = steps * WANDER_PER_SESSION + days * WANDER_PER_DAY;
    return { period, level: middle, steps, wander };
  });

  let line: Line = { levels: [], slope: 1 };
  for (let round = 0, moved = Infinity; round < MAX_ROUNDS && moved > TOLERANCE; round++) {
    const { slope, shift } = refitSlope(states, feat, line.slope);
    for (const state of states) state.level += shift;
    const readings = states.map((state) => readingOf(state, feat, slope));
    const levels = smooth(readings, start, DRIFT_PER_SESSION);
    moved = Math.abs(slope - line.slope);
    for (const [index, state] of states.entries()) {
      const step = (levels[index]?.mean ?? state.level) - state.level;
      state.level += clamp(step, -MAX_STEP / slope, MAX_STEP / slope);
      moved = Math.max(moved, Math.abs(step));
    }
    line = { levels, slope };
  }
  return line;
}
