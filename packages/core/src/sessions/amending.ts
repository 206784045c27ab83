import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { sorted } from '../collections';
import type { Attempt, Fields, Session } from '../entities/entities';
import { MINUTE } from '../time';
import { withTimeFlags } from './knownTimes';
import { endAfterLastAttempt, manualEnd, type Span } from './lifecycle';

type Timed = Pick<Attempt, 'id' | 'at' | 'timeKnown'>;

/**
 * A session's times once its attempts, given in order, have been added to, retimed or deleted.
 * A start or an end that came from an attempt follows it. One that the climber gave only stretches.
 */
export function refitted(
  stored: Session,
  before: Timed[],
  after: Timed[],
): Partial<Fields<'sessions'>> {
  const { startKnown, lengthKnown, endedAt } = withTimeFlags(stored);
  const [first, last] = [after[0], after.at(-1)];
  if (!startKnown || !first || !last) return {};
  const [oldFirst, oldLast] = [before[0] ?? first, before.at(-1) ?? last];
  const beganWithAttempt = oldFirst.timeKnown && oldFirst.at <= stored.startedAt;
  const startedAt = beganWithAttempt ? first.at : Math.min(stored.startedAt, first.at);
  if (endedAt === null || last.at === oldLast.at) return { startedAt };
  if (endedAt === endAfterLastAttempt(oldLast.at)) {
    const stillKnown = lengthKnown && after.some(({ timeKnown }) => timeKnown);
    return { startedAt, endedAt: endAfterLastAttempt(last.at), lengthKnown: stillKnown };
  }
  if (endedAt <= last.at) {
    return { startedAt, endedAt: last.timeKnown ? endAfterLastAttempt(last.at) : last.at };
  }
  const wasEndedByHand = beganWithAttempt && manualEnd(oldLast.at, endedAt) === endedAt;
  return { startedAt, endedAt: wasEndedByHand ? manualEnd(last.at, endedAt) : endedAt };
}

/** How far an instant is from a span: zero inside it. */
export function distanceFrom({ startedAt, endedAt }: Span, instant: number): number {
  return Math.max(startedAt - instant, instant - endedAt, 0);
}

/** One session may begin just as another ends. */
export function overlaps(a: Span, b: Span): boolean {
  return a.startedAt < b.endedAt && b.startedAt < a.endedAt;
}

/** The instant nearest a session at which the clock showed this time, so 00:10 follows 23:50. */
export function timeNear(span: Span, hours: number, minutes: number): number {
  const candidates = [0, 1, -1].map((days) =>
    set(addDays(span.startedAt, days), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime(),
  );
  const [nearest] = sorted(candidates, (a, b) => distanceFrom(span, a) - distanceFrom(span, b));
  return nearest ?? span.startedAt;
}

/** Where a forgotten attempt goes unless the climber says otherwise: after the last one. */
export function timeAfter(lastAttemptAt: number, now: number): number {
  return Math.max(lastAttemptAt, Math.min(lastAttemptAt + MINUTE, now));
}

export function isSameMinute(a: number, b: number): boolean {
  return Math.floor(a / MINUTE) === Math.floor(b / MINUTE);
}

/** A typed time has no seconds, so it goes after the other attempts of its minute. */
export function placeInMinute(typed: number, others: Timed[]): number {
  const taken = others.filter(({ at }) => isSameMinute(at, typed));
  return taken.reduce((placed, { at }) => Math.max(placed, at + 1), typed);
}

/**
 * By id, the new times of a problem's untimed attempts when another of its attempts is given a
 * time. They keep their order around it, since a made-up time must not decide what is a flash.
 */
export function keepOrder(attempts: Timed[], retimedId: string, at: number): Map<string, number> {
  const place = attempts.findIndex(({ id }) => id === retimedId);
  return new Map(
    attempts.flatMap((attempt, index) => {
      if (attempt.timeKnown || index === place) return [];
      const beside = at + index - place;
      const moved = index < place ? Math.min(attempt.at, beside) : Math.max(attempt.at, beside);
      return [[attempt.id, moved]];
    }),
  );
}
