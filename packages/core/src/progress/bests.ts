import { breakthrough } from '../attempts/sends';
import { distinct } from '../collections';
import { rankedOnly, type Grade, type GradeAxis } from './axes';
import type { ClimbedProblem } from './counts';

export interface SendSession {
  id: string;
  gymName: string;
  startedAt: number;
  /** The year of its start, in the device's time zone. */
  year: number;
}

/** A problem's first ever send. */
export interface FirstSend {
  problemId: string;
  gradeLevelId: string;
  session: SendSession;
  flashed: boolean;
  /** What it took, the send included. */
  attempts: number;
  sessions: number;
}

export interface Bests<Send> {
  /** Hardest first. */
  firsts: { grade: Grade; send: Send }[];
  hardestFlash: Send | undefined;
  longestProject: Send | undefined;
}

/** Below zero if the first send is the better. */
type Compare = (a: FirstSend, b: FirstSend) => number;

// Ids rise with time, so within a session the problem that was added first wins.
const earlier: Compare = (a, b) =>
  a.session.startedAt - b.session.startedAt || (a.problemId < b.problemId ? -1 : 1);
const longer: Compare = (a, b) =>
  b.attempts - a.attempts || b.sessions - a.sessions || earlier(a, b);

function better<Send extends FirstSend>(held: Send | undefined, send: Send, by: Compare): Send {
  return held && by(held, send) < 0 ? held : send;
}

function best<Send extends FirstSend>(sends: Send[], by: Compare): Send | undefined {
  return sends.reduce<Send | undefined>((held, send) => better(held, send, by), undefined);
}

/** Of any number of problems, keeps the few first sends that could be a best of some year. */
export class BestCandidates {
  private readonly sessions: ReadonlyMap<string, SendSession>;
  private readonly byYearAndLevel = new Map<
    string,
    Partial<Record<'first' | 'flash' | 'longest', FirstSend>>
  >();

  /** Only sends in these sessions count. The ids of joined sessions lead to the same one. */
  constructor(sessions: ReadonlyMap<string, SendSession>) {
    this.sessions = sessions;
  }

  add(problem: ClimbedProblem): void {
    const first = breakthrough(problem, problem.attempts);
    const session = first && this.sessions.get(first.attempt.sessionId);
    if (!session) return;
    const visits = problem.attempts
      .slice(0, first.attemptsTaken)
      .map(({ sessionId }) => this.sessions.get(sessionId)?.id ?? sessionId);
    const send = {
      problemId: problem.id,
      gradeLevelId: problem.gradeLevelId,
      session,
      flashed: first.kind === 'flash',
      attempts: first.attemptsTaken,
      sessions: new Set(visits).size,
    };
    const key = `${session.year} ${problem.gradeLevelId}`;
    const held = this.byYearAndLevel.get(key) ?? {};
    held.first = better(held.first, send, earlier);
    held.longest = better(held.longest, send, longer);
    if (send.flashed) held.flash = better(held.flash, send, earlier);
    this.byYearAndLevel.set(key, held);
  }

  get sends(): FirstSend[] {
    return distinct(
      Array.from(this.byYearAndLevel.values()).flatMap((held) => Object.values(held)),
    );
  }
}

/** The bests of a year, or of all time if it is null. A project needs no grade to be the longest. */
export function bestsOf<Send extends FirstSend>(
  candidates: Send[],
  { grades, gradeOf, positionOf }: GradeAxis,
  year: number | null,
): Bests<Send> {
  const sends = candidates.filter(({ session }) => year === null || session.year === year);
  const flashes = sends.filter((send) => send.flashed && positionOf.has(send.gradeLevelId));
  const projects = sends.filter(({ attempts }) => attempts > 1);
  const position = (send: FirstSend): number => positionOf.get(send.gradeLevelId) ?? 0;
  return {
    firsts: rankedOnly(grades)
      .reverse()
      .flatMap((grade) => {
        const atGrade = sends.filter(({ gradeLevelId }) => gradeOf.get(gradeLevelId) === grade);
        const send = best(atGrade, earlier);
        return send ? [{ grade, send }] : [];
      }),
    hardestFlash: best(flashes, (a, b) => position(b) - position(a) || earlier(a, b)),
    longestProject: best(projects, longer),
  };
}
