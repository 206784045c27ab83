import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { sorted } from '../collections';
import type { Fields, Session } from '../entities/entities';
import { MINUTE } from '../time';
import { endAfterLastAttempt, manualEnd } from './lifecycle';

export interface Span {
  startedAt: number;
  endedAt: number;
}

/** A session's start and end once its attempts have been added to, retimed or deleted. */
export function refitted(
  { endedAt }: Session,
  firstAttemptAt: number,
  lastAttemptAt: number,
): Pick<Fields<'sessions'>, 'startedAt' | 'endedAt'> {
  if (endedAt === null) return { startedAt: firstAttemptAt, endedAt };
  return {
    startedAt: firstAttemptAt,
    endedAt:
      endedAt > lastAttemptAt
        ? manualEnd(lastAttemptAt, endedAt)
        : endAfterLastAttempt(lastAttemptAt),
  };
}

/** How far an instant is from a span: zero inside it. */
export function distanceFrom({ startedAt, endedAt }: Span, instant: number): number {
  return Math.max(startedAt - instant, instant - endedAt, 0);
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
