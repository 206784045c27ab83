import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { ServiceError } from '@logbook/core/protocol/errors';
import { CODE_LENGTH, LONG_CODE_LENGTH } from '@logbook/core/protocol/limits';
import type { Context } from '../Context';
import type { CodeKind, StoredCode, Tx } from '../database/tables';
import type { Settings } from '../settings';
import { spend } from './allowances';
import { checkAllowed, takesNewAccounts } from './allowedEmails';
import { updateMailbox, withMailbox, type Mailbox } from './mailboxes';

const MAX_TRIES = 5;
const LENGTHS = { short: CODE_LENGTH, long: LONG_CODE_LENGTH };

const keyOfThisProcess = randomBytes(32);

function keyed({ SECRET, DATABASE_URL }: Settings, text: string): string {
  return createHmac('sha256', SECRET ?? DATABASE_URL ?? keyOfThisProcess)
    .update(text)
    .digest('hex');
}

export function newCode(settings: Settings, expiresAt: number): StoredCode {
  const seed = randomBytes(16).toString('hex');
  return { seed, keyCheck: keyed(settings, `check ${seed}`), expiresAt, tries: 0 };
}

/** Derived, so that a code can be sent again, under a key that the database doesn't hold. */
export function digitsOf(settings: Settings, kind: CodeKind, { seed }: StoredCode): string {
  const number = BigInt(`0x${keyed(settings, seed)}`);
  // From 1: all zeros is the code of the development service, and must never work here.
  return String(1n + (number % (10n ** BigInt(LENGTHS[kind]) - 1n))).padStart(LENGTHS[kind], '0');
}

/** The mailbox's code of that kind, if the digits that were sent for it still work. */
export function liveCode(
  { settings, clock }: Context,
  { codes }: Mailbox,
  kind: CodeKind,
): StoredCode | null {
  const code = codes[kind];
  if (!code || clock() >= code.expiresAt || code.tries >= MAX_TRIES) return null;
  return code.keyCheck === keyed(settings, `check ${code.seed}`) ? code : null;
}

/** Any other address is treated just the same, except that it is never told its code. */
export function maySignIn(settings: Settings, { user_id }: Mailbox): boolean {
  return user_id !== null || takesNewAccounts(settings);
}

/** Uses up the code and does the work in one transaction, or counts a wrong guess and rejects. */
export async function withCode<T extends object>(
  context: Context,
  { email, code }: { email: string; code: string },
  work: (tx: Tx, mailbox: Mailbox) => Promise<T>,
): Promise<T> {
  const { settings } = context;
  checkAllowed(settings, email);
  const now = context.clock();
  const kind = code.length === LONG_CODE_LENGTH ? 'long' : 'short';
  const result = await withMailbox(context, email, async (tx, mailbox) => {
    const recentIfWrong = kind === 'short' ? spend(mailbox.recent, 'codeGuesses', now) : null;
    const stored = liveCode(context, mailbox, kind);
    if (!stored) return null;
    const expected = Buffer.from(digitsOf(settings, kind, stored));
    if (timingSafeEqual(Buffer.from(code), expected) && maySignIn(settings, mailbox)) {
      await updateMailbox(tx, email, { codes: {} });
      return work(tx, mailbox);
    }
    if (recentIfWrong) {
      const short = { ...stored, tries: stored.tries + 1 };
      await updateMailbox(tx, email, { recent: recentIfWrong, codes: { ...mailbox.codes, short } });
    }
    return null;
  });
  // Thrown outside the transaction, which has to commit the count.
  if (!result) throw new ServiceError('invalid_code');
  return result;
}
