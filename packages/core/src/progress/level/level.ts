import { clamp, interpolate, sumOf } from '../../numbers';
import { DAY } from '../../time';
import { rankedOnly, type Grade, type GradeAxis } from '../axes';
import { sendsPerGrade, type GradeBar } from '../grades';
import type { ClimbedSession } from '../log';
import type { TimePoint } from '../series';
import { changeOf } from './change';
import { fitLine, type Line } from './fitLine';
import { coarsened, pooledTrials, sessionPeriods, type Feat, type Period } from './periods';
import { LONG_RUN, hasUnsent, withoutSendsOnly } from './sendsOnly';

/** A position on the axis, and the range that holds the true one about four times in five. */
export interface Band {
  value: number;
  low: number;
  high: number;
}

export type LevelPoint = TimePoint & Record<Feat, Band>;

export type LevelTrend =
  | { kind: 'up' | 'down'; feat: Feat; grades: number; since: number }
  | { kind: 'steady'; since: number }
  | { kind: 'unknown'; sessionsNeeded: number };

export interface Level {
  known: true;
  points: LevelPoint[];
  latest: LevelPoint;
  trend: LevelTrend;
  /** The evidence and the fit behind the points. */
  periods: Period[];
  lines: Record<Feat, Line>;
  /** How many sessions were left out because only sends were logged. */
  sendsOnlySessions: number;
}

export interface NoLevel {
  known: false;
  /** No new problem was left unsent, in all of the sessions or in a long last stretch. */
  sendsOnly: boolean;
  problemsNeeded: number;
  /** The hardest grades sent lately, hardest first. */
  hardestSends: GradeBar[];
}

const PROBLEMS_FOR_LEVEL = 25;
const PROBLEMS_FOR_TREND = 60;
const SESSIONS_FOR_TREND = 6;
const BAND_IN_STANDARD_ERRORS = 1.28;
/** No line is drawn across a longer time than this with nothing to go on. */
const LONGEST_GAP = 60 * DAY;
const RECENT_SESSIONS = 10;

const triedIn = (periods: Period[]): number => sumOf(pooledTrials(periods), ({ tried }) => tried);

function pointsOf(periods: Period[], lines: Record<Feat, Line>): LevelPoint[] {
  // Far from the grades that were tried, the fit only says "easier" or "harder".
  const positions = pooledTrials(periods).map(({ position }) => position);
  const [floor, ceiling] = [Math.min(...positions) - 1, Math.max(...positions) + 1];
  function band(feat: Feat, index: number, least: number): Band {
    const { mean = least, variance = 0 } = lines[feat].levels[index] ?? {};
    const value = clamp(mean, least, ceiling);
    const margin = BAND_IN_STANDARD_ERRORS * Math.sqrt(variance);
    return { value, low: value - margin, high: value + margin };
  }
  return periods.map(({ at, sessions }, index) => {
    const flashed = band('flashed', index, floor);
    const rest = (sessions[0]?.startedAt ?? at) - (periods[index - 1]?.at ?? at);
    // A flash is a send, so the lines never cross.
    const sent = band('sent', index, flashed.value);
    return { at, sessions, afterGap: rest > LONGEST_GAP, flashed, sent };
  });
}

function trendOf(periods: Period[], lines: Record<Feat, Line>, axis: GradeAxis): LevelTrend {
  const sessions = sumOf(periods, (period) => period.sessions.length);
  const atThisPace = Math.ceil((PROBLEMS_FOR_TREND * sessions) / triedIn(periods));
  const sessionsNeeded = Math.max(SESSIONS_FOR_TREND, atThisPace) - sessions;
  if (sessionsNeeded > 0) return { kind: 'unknown', sessionsNeeded };
  const since = periods[0]?.sessions[0]?.startedAt ?? 0;
  const change = changeOf(periods, lines);
  if (!change) return { kind: 'steady', since };
  const steps = rankedOnly(axis.grades).map(({ position }, step) => ({ x: position, y: step }));
  const grades = interpolate(steps, change.to) - interpolate(steps, change.from);
  return { kind: grades > 0 ? 'up' : 'down', feat: change.feat, grades: Math.abs(grades), since };
}

function hardestRecentSends(sessions: ClimbedSession[], axis: GradeAxis): GradeBar[] {
  const recent = sessions
    .filter(({ byLevel }) => Array.from(byLevel.keys()).some((id) => axis.positionOf.has(id)))
    .slice(-RECENT_SESSIONS);
  return sendsPerGrade(recent, axis)
    .filter(({ grade, counts }) => !grade.unranked && counts.sends > 0)
    .slice(0, 3);
}

/** What some sessions say of the climber's level on one axis. */
export interface Evidence extends Pick<Level, 'periods' | 'sendsOnlySessions'> {
  sessions: ClimbedSession[];
  axis: GradeAxis;
  sendsOnly: boolean;
}

export function evidenceOf(sessions: ClimbedSession[], axis: GradeAxis): Evidence {
  const all = sessionPeriods(sessions, axis);
  const kept = withoutSendsOnly(all);
  return {
    sessions,
    axis,
    periods: coarsened(kept),
    sendsOnly: all.length > 0 && !all.slice(-LONG_RUN).some(hasUnsent),
    sendsOnlySessions: all.length - kept.length,
  };
}

export function levelFrom(evidence: Evidence): Level | NoLevel {
  const { sessions, axis, periods, sendsOnly, sendsOnlySessions } = evidence;
  const problemsNeeded = Math.max(0, PROBLEMS_FOR_LEVEL - triedIn(periods));
  if (sendsOnly || problemsNeeded > 0) {
    const hardestSends = hardestRecentSends(sessions, axis);
    return { known: false, sendsOnly, problemsNeeded, hardestSends };
  }
  const lines = { flashed: fitLine(periods, 'flashed'), sent: fitLine(periods, 'sent') };
  const points = pointsOf(periods, lines);
  return {
    known: true,
    points,
    latest: points.reduce((_, point) => point),
    trend: trendOf(periods, lines, axis),
    periods,
    lines,
    sendsOnlySessions,
  };
}

/** The climber's level over some sessions, from their new problems on one axis. */
export function levelOf(sessions: ClimbedSession[], axis: GradeAxis): Level | NoLevel {
  return levelFrom(evidenceOf(sessions, axis));
}

/** The hardest of some grades that is no harder than a position. */
export function gradeWithin(position: number, grades: Grade[]): Grade | undefined {
  return rankedOnly(grades)
    .filter((grade) => grade.position <= position)
    .at(-1);
}

/** A level in one system's grades. A grade is missing if it would lie beyond either end. */
export function usualGrades(
  { latest, periods }: Level,
  grades: Grade[],
): Record<Feat | 'project', Grade | undefined> {
  function usual(feat: Feat): Grade | undefined {
    // Whatever the fit says, nobody usually does what they have never done.
    const done = pooledTrials(periods).filter((trials) => trials[feat] > 0);
    const hardest = Math.max(...done.map(({ position }) => position));
    return gradeWithin(Math.min(latest[feat].value, hardest), grades);
  }
  const [ranked, sent] = [rankedOnly(grades), usual('sent')];
  return { flashed: usual('flashed'), sent, project: ranked[sent ? ranked.indexOf(sent) + 1 : 0] };
}
