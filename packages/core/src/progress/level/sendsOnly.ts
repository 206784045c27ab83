import { sumOf } from '../../numbers';
import { pooledTrials, type Period, type Trials } from './periods';

// Many logbooks list only what was sent. Read as complete, they would show a climber with no limit.

/** So many sessions in a row with nothing left unsent are a list of sends, whatever the grades. */
export const LONG_RUN = 10;
/** A shorter run is one if a complete log would hold it by a smaller chance than this. */
const CHANCE_INSIDE = 0.001;
/** A log has only two ends for chance to strike at, and that is where imports usually lie. */
const CHANCE_AT_END = 0.005;
/** Getting better can't explain this many times fewer failed first goes than elsewhere. */
const FEWER_FAILS = 5;

export const hasUnsent = ({ trials }: Period): boolean =>
  trials.some(({ tried, sent }) => sent < tried);

function runsWithoutUnsent(periods: Period[]): Period[][] {
  const runs: Period[][] = [];
  let run: Period[] | null = null;
  for (const period of periods) {
    if (hasUnsent(period)) run = null;
    else if (run) run.push(period);
    else runs.push((run = [period]));
  }
  return runs;
}

function without(periods: Period[], runs: Period[][]): Period[] {
  const dropped = new Set(runs.flat());
  return periods.filter((period) => !dropped.has(period));
}

/** Sent, but not at the first go. */
const workedIn = (all: Trials[]): number => sumOf(all, ({ sent, flashed }) => sent - flashed);

/**
 * About how likely a run is, given the whole log. A list of sends with their tries shows problem
 * after problem worked until it went. One without tries shows hardly a failed first go.
 */
function chanceOf(run: Trials[], whole: Trials[]): number {
  const worked = workedIn(run);
  const workedElsewhere = workedIn(whole) - worked + 1;
  const unsent = sumOf(whole, ({ tried, sent }) => tried - sent);
  const expectedFails = sumOf(run, (own) => {
    const all = whole.find(({ position }) => position === own.position) ?? own;
    const [tried, flashed] = [all.tried - own.tried, all.flashed - own.flashed];
    return (own.tried * (tried - flashed)) / (tried + 1);
  });
  return Math.min(
    (workedElsewhere / (workedElsewhere + unsent)) ** worked,
    Math.exp(FEWER_FAILS * worked - expectedFails),
  );
}

/** Drops the stretches in which only sends were logged, and keeps good days and easy ones. */
export function withoutSendsOnly(periods: Period[]): Period[] {
  const runs = runsWithoutUnsent(periods);
  const long = runs.filter(({ length }) => length >= LONG_RUN);
  const short = runs.filter(({ length }) => length > 1 && length < LONG_RUN);
  const kept = without(periods, long);
  const whole = pooledTrials(kept);
  const limit = (run: Period[]): number =>
    run[0] === periods[0] || run.at(-1) === periods.at(-1) ? CHANCE_AT_END : CHANCE_INSIDE;
  return without(
    kept,
    short.filter((run) => chanceOf(pooledTrials(run), whole) < limit(run)),
  );
}
