import type { Selectable, Updateable } from 'kysely';
import { ServiceError } from '@logbook/core/protocol/errors';
import { DAY, HOUR, MINUTE } from '@logbook/core/time';
import type { Tables, Tx } from '../database/tables';
import type { Settings } from '../settings';

export type Mailbox = Selectable<Tables['mailboxes']>;

/** Counted in the database, so they hold across processes, restarts and client addresses. */
const allowances = {
  codes: { most: 5, within: HOUR, what: 'codes' },
  codeGuesses: { most: 20, within: DAY, what: 'wrong codes' },
  passwordGuesses: { most: 10, within: HOUR, what: 'wrong passwords' },
};

/** After this long untouched, a mailbox with no account has nothing left to count. */
export const MAILBOX_MEMORY = DAY;

/** The mailbox's `recent` with one more act in it. Throws if the allowance is used up. */
export function spend(
  mailbox: Mailbox,
  kind: keyof typeof allowances,
  now: number,
): Mailbox['recent'] {
  const { most, within, what } = allowances[kind];
  const times = (mailbox.recent[kind] ?? []).filter((time) => time > now - within);
  if (times.length < most) return { ...mailbox.recent, [kind]: [...times, now] };
  const retryAfter = Math.min(...times) + within - now;
  const wait =
    retryAfter > HOUR
      ? `${Math.ceil(retryAfter / HOUR)} hours`
      : `${Math.ceil(retryAfter / MINUTE)} min`;
  throw new ServiceError('rate_limited', {
    retryAfter,
    message: `Too many ${what} for this address. Try again in ${wait}`,
  });
}

export function checkAllowed({ ALLOWED_EMAILS }: Settings, email: string): void {
  const domain = email.slice(email.lastIndexOf('@'));
  if (ALLOWED_EMAILS && !ALLOWED_EMAILS.some((entry) => entry === email || entry === domain)) {
    throw new ServiceError('forbidden');
  }
}

/** Creates the row if need be, and holds it to the end of the transaction: guesses take turns. */
export function lockMailbox(tx: Tx, email: string, now: number): Promise<Mailbox> {
  return tx
    .insertInto('mailboxes')
    .values({ email, touched_at: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ touched_at: now }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateMailbox(
  tx: Tx,
  email: string,
  changes: Updateable<Tables['mailboxes']>,
): Promise<void> {
  await tx.updateTable('mailboxes').set(changes).where('email', '=', email).execute();
}
