import type { GradeAxis } from '../axes';
import type { ClimbedSession } from '../log';

/** The two things that a level is measured by: a flash, and a send within the first session. */
export type Feat = 'flashed' | 'sent';

/** The new problems tried at one grade, and how many of them gave each feat. */
export interface Trials extends Record<Feat, number> {
  position: number;
  tried: number;
}

/** One session with new ranked problems or, in a long log, a few in a row. */
export interface Period {
  /** The start of its last session. */
  at: number;
  sessions: ClimbedSession[];
  trials: Trials[];
}

/** More points than a chart has room for would only make the fit slower. */
const MAX_PERIODS = 120;

export function sessionPeriods(sessions: ClimbedSession[], { positionOf }: GradeAxis): Period[] {
  return sessions
    .map((session) => {
      const trials: Trials[] = [];
      session.byLevel.forEach(({ newProblems, flashes, newProblemsSent }, levelId) => {
        const position = positionOf.get(levelId);
        if (position === undefined || newProblems === 0) return;
        trials.push({ position, tried: newProblems, flashed: flashes, sent: newProblemsSent });
      });
      return { at: session.startedAt, sessions: [session], trials };
    })
    .filter(({ trials }) => trials.length > 0);
}

/** The trials of some periods, added up by grade. */
export function pooledTrials(periods: Period[]): Trials[] {
  const byPosition = new Map<number, Trials>();
  function add({ position, tried, flashed, sent }: Trials): void {
    let sum = byPosition.get(position);
    if (!sum) byPosition.set(position, (sum = { position, tried: 0, flashed: 0, sent: 0 }));
    sum.tried += tried;
    sum.flashed += flashed;
    sum.sent += sent;
  }
  periods.forEach(({ trials }) => trials.forEach(add));
  return Array.from(byPosition.values());
}

/** Joins neighbours until few enough are left. It counts back, so that the latest is a full one. */
export function coarsened(periods: Period[]): Period[] {
  const size = Math.ceil(periods.length / MAX_PERIODS);
  const joined: Period[] = [];
  for (let end = periods.length; end > 0; end -= size) {
    const some = periods.slice(Math.max(0, end - size), end);
    joined.unshift({
      at: Math.max(...some.map(({ at }) => at)),
      sessions: some.flatMap(({ sessions }) => sessions),
      trials: pooledTrials(some),
    });
  }
  return joined;
}
