import type { GradeLevel } from '../src/entities/entities';
import { countProblem, type ClimbedProblem, type SessionCounts } from '../src/progress/counts';
import type { ProgressLog } from '../src/progress/log';
import { DAY } from '../src/time';

const START = Date.UTC(2026, 0, 5, 18);
const GRADES = 12;

/** Functions of time take the share of the sessions that has passed, from 0 to 1. */
const usual = {
  sessions: 44,
  problemsPerSession: 12,
  /** The grade that is flashed half the time. */
  level: (() => 5) as (time: number) => number,
  slope: 2.2,
  /** Where the grades that are tried lie, and how widely. */
  chosenGrade: (() => 5) as (time: number) => number,
  choiceSpread: 1.1,
  /** Standard deviations, in grades: of the day's form, and of how wrongly a problem is graded. */
  form: 0,
  misgrading: 0,
  maxRestDays: 6,
  maxTries: 6,
  /** How many of the eight areas one session visits. */
  areasPerSession: 8,
  /** How much harder the climber finds the area "Wall 0", and the tag "slopers". */
  areaHandicap: 0,
  tagHandicap: 0,
  tags: [] as string[],
  logsOnlySends: (() => false) as (time: number) => boolean,
};

/** Mulberry32. */
function randomSource(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

const levels = Array.from({ length: GRADES }, (_, rank) => ({
  id: String(rank),
  label: `Level ${rank}`,
  unranked: false,
})) as GradeLevel[];

const areaNames = new Map(Array.from({ length: 8 }, (_, area) => [String(area), `Wall ${area}`]));

/** The log of a climber whose true level is known. */
export function simulatedLog(seed: number, habits: Partial<typeof usual> = {}): ProgressLog {
  const climber = { ...usual, ...habits };
  const random = randomSource(seed);
  const below = (count: number): number => Math.floor(random() * count);
  const normal = (spread: number): number =>
    spread && spread * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

  const systems = [{ id: 'levels', name: 'Levels', levels, attempts: 1 }];
  const log: ProgressLog = {
    sessions: [],
    systems,
    newProblemResults: new Map(),
    areaNames,
    cutAt: null,
  };
  for (let index = 0, startedAt = START; index < climber.sessions; index++) {
    const [id, time] = [String(index), index / Math.max(1, climber.sessions - 1)];
    const counts: SessionCounts = { byLevel: new Map(), newProblemResults: [] };
    const bySession = new Map([[id, counts]]);
    const today = climber.level(time) + normal(climber.form);
    const firstArea = below(8);
    for (let count = 0; count < climber.problemsPerSession; count++) {
      const wanted = Math.round(climber.chosenGrade(time) + normal(climber.choiceSpread));
      const grade = Math.max(0, Math.min(GRADES - 1, wanted));
      const area = (firstArea + below(climber.areasPerSession)) % 8;
      const tags = climber.tags.filter(() => random() < 0.2);
      const handicap =
        (area === 0 ? climber.areaHandicap : 0) +
        (tags.includes('slopers') ? climber.tagHandicap : 0);
      const beyond = grade + normal(climber.misgrading) + handicap - today;
      const chance = 1 / (1 + Math.exp(climber.slope * beyond));
      const attempts: ClimbedProblem['attempts'] = [];
      let sent = false;
      for (let tries = 1 + below(climber.maxTries); tries > 0 && !sent; tries--) {
        sent = random() < chance;
        attempts.push({ sessionId: id, outcome: sent ? 'send' : 'fail', quality: null });
      }
      if (!sent && climber.logsOnlySends(time)) continue;
      const [gradeLevelId, areaId] = [String(grade), String(area)];
      countProblem({ id, gradeLevelId, climbedBefore: 'no', areaId, tags, attempts }, bySession);
    }
    log.sessions.push({ id, gymName: 'Harbour', startedAt, ended: true, byLevel: counts.byLevel });
    log.newProblemResults.set(id, counts.newProblemResults);
    startedAt += (1 + below(climber.maxRestDays)) * DAY;
  }
  return log;
}
