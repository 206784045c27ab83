import type { CodeReply } from '@logbook/core/protocol/auth';
import { ServiceError } from '@logbook/core/protocol/errors';
import { CODE_LIFE_MINUTES, LONG_CODE_LIFE_MINUTES } from '@logbook/core/protocol/limits';
import { MINUTE } from '@logbook/core/time';
import type { Context } from '../Context';
import type { CodeKind, StoredCode } from '../database/tables';
import { isSpent, refund, spend, tooMany } from './allowances';
import { checkAllowed } from './allowedEmails';
import { digitsOf, liveCode, maySignIn, newCode } from './codes';
import { updateMailbox, withMailbox, type Mailbox } from './mailboxes';

const LIFE_MINUTES = { short: CODE_LIFE_MINUTES, long: LONG_CODE_LIFE_MINUTES };

/** A new code gets its full life only once it is sent, so that a crash leaves none unsent. */
const WHILE_SENDING = MINUTE;

interface Reserved {
  mailbox: Mailbox;
  kind: CodeKind;
  code: StoredCode;
  isNew: boolean;
}

/** Most mail services put the mail for `ana+gym@…` in the inbox of `ana@…`. */
const inboxOf = (email: string): string => email.replace(/(?<=.)\+.*(?=@)/, '');

/** Counts a mail against an inbox. If it has had its share, returns the refusal instead. */
function chargeInbox(context: Context, inbox: string, now: number): Promise<ServiceError | null> {
  return withMailbox(context, inbox, async (tx, { recent }) => {
    if (isSpent(recent, 'codes', now)) return tooMany(recent, 'codes', now);
    await updateMailbox(tx, inbox, { recent: spend(recent, 'codes', now) });
    return null;
  });
}

function refundInbox(context: Context, inbox: string, chargedAt: number): Promise<void> {
  return withMailbox(context, inbox, (tx, { recent }) =>
    updateMailbox(tx, inbox, { recent: refund(recent, 'codes', chargedAt) }),
  );
}

/**
 * Chooses the code to send. One that still works is sent again, so no request voids it. Past the
 * inbox's allowance, an owner with no working code gets one more, which outlasts the wait.
 */
function reserve(
  context: Context,
  email: string,
  overAllowance: boolean,
): Promise<Reserved | null> {
  const now = context.clock();
  return withMailbox(context, email, async (tx, mailbox) => {
    const guessesSpent = isSpent(mailbox.recent, 'codeGuesses', now);
    if (overAllowance) {
      const lastSentWorks = mailbox.codes.short
        ? !guessesSpent && liveCode(context, mailbox, 'short')
        : liveCode(context, mailbox, 'long');
      const isMadeUp = email !== inboxOf(email) && mailbox.user_id === null;
      if (lastSentWorks || isMadeUp) return null;
    }
    const kind = overAllowance || guessesSpent ? 'long' : 'short';
    const live = liveCode(context, mailbox, kind);
    const code = live ?? newCode(context.settings, now + WHILE_SENDING);
    // A long code is sent only once the short one is of no use.
    const codes = kind === 'long' ? { long: code } : { ...mailbox.codes, short: code };
    await updateMailbox(tx, email, { codes });
    return { mailbox, kind, code, isNew: !live };
  });
}

/** Changes when a code expires, unless it has been used or replaced since it was reserved. */
function setExpiry(
  context: Context,
  { mailbox: { email }, kind, code }: Reserved,
  expiry: (current: number) => number,
): Promise<void> {
  return withMailbox(context, email, async (tx, { codes }) => {
    const held = codes[kind];
    if (held?.seed !== code.seed) return;
    const changed = { ...held, expiresAt: expiry(held.expiresAt) };
    await updateMailbox(tx, email, { codes: { ...codes, [kind]: changed } });
  });
}

async function deliver(context: Context, reserved: Reserved): Promise<void> {
  const { mailer, settings, clock } = context;
  const { mailbox, kind, code, isNew } = reserved;
  try {
    await (maySignIn(settings, mailbox)
      ? mailer.sendCode(mailbox.email, digitsOf(settings, kind, code), LIFE_MINUTES[kind])
      : mailer.sendNoAccount(mailbox.email));
  } catch (cause) {
    // It stays if another request has sent it in the meantime.
    if (isNew) await setExpiry(context, reserved, (at) => (at === code.expiresAt ? 0 : at));
    throw new ServiceError('mail_failed', { cause });
  }
  await setExpiry(context, reserved, () => clock() + LIFE_MINUTES[kind] * MINUTE);
}

export async function requestCode(context: Context, email: string): Promise<CodeReply> {
  checkAllowed(context.settings, email);
  const [inbox, now] = [inboxOf(email), context.clock()];
  const refusal = await chargeInbox(context, inbox, now);
  const reserved = await reserve(context, email, refusal !== null);
  try {
    if (reserved) await deliver(context, reserved);
  } catch (error) {
    if (!refusal) await refundInbox(context, inbox, now);
    throw error;
  }
  // A plus-address is refused even if it was sent a code, which would reveal that it has an account.
  if (refusal && (!reserved || email !== inbox)) throw refusal;
  return { delivery: context.mailer.delivery };
}
