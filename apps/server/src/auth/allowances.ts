import { ServiceError } from '@logbook/core/protocol/errors';
import { DAY, HOUR, MINUTE } from '@logbook/core/time';
import type { Mailbox } from './mailboxes';

type Recent = Mailbox['recent'];

/** Counted in the database, so they hold across processes, restarts and client addresses. */
const allowances = {
  codes: { most: 5, within: HOUR, what: 'codes', instead: 'Use the last one that was sent' },
  codeGuesses: { most: 20, within: DAY, what: 'wrong codes', instead: 'Ask for a new, longer one' },
  passwordGuesses: { most: 10, within: HOUR, what: 'wrong passwords', instead: 'Use a code' },
};

type Kind = keyof typeof allowances;

/** After this long untouched, a mailbox with no account has nothing left to count. */
export const MAILBOX_MEMORY = DAY;

function counted(recent: Recent, kind: Kind, now: number): number[] {
  return (recent[kind] ?? []).filter((time) => time > now - allowances[kind].within);
}

export function isSpent(recent: Recent, kind: Kind, now: number): boolean {
  return counted(recent, kind, now).length >= allowances[kind].most;
}

export function tooMany(recent: Recent, kind: Kind, now: number): ServiceError {
  const { within, what, instead } = allowances[kind];
  const retryAfter = Math.min(...counted(recent, kind, now)) + within - now;
  const wait =
    retryAfter > HOUR
      ? `${Math.ceil(retryAfter / HOUR)} hours`
      : `${Math.ceil(retryAfter / MINUTE)} min`;
  return new ServiceError('rate_limited', {
    retryAfter,
    message: `Too many ${what} for this address. ${instead}, or try again in ${wait}`,
  });
}

/** `recent` with one more act in it. Throws if the allowance is used up. */
export function spend(recent: Recent, kind: Kind, now: number): Recent {
  if (isSpent(recent, kind, now)) throw tooMany(recent, kind, now);
  return { ...recent, [kind]: [...counted(recent, kind, now), now] };
}

/** `recent` without the act that was spent at that time. */
export function refund(recent: Recent, kind: Kind, spentAt: number): Recent {
  const times = recent[kind] ?? [];
  return { ...recent, [kind]: times.filter((_, index) => index !== times.indexOf(spentAt)) };
}
