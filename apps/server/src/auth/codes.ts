import { createHmac, randomBytes, randomInt } from 'node:crypto';
import type { CodeReply } from '@logbook/core/protocol/auth';
import { ServiceError } from '@logbook/core/protocol/errors';
import { CODE_LENGTH, CODE_LIFE_MINUTES } from '@logbook/core/protocol/limits';
import { MINUTE } from '@logbook/core/time';
import type { Context } from '../Context';
import type { Tx } from '../database/tables';
import type { Settings } from '../settings';
import { checkAllowed, lockMailbox, spend, updateMailbox, type Mailbox } from './mailboxes';

const MAX_TRIES = 5;

const keyOfThisProcess = randomBytes(32);

/** Six digits are quickly tried one by one, so the key is something that the database doesn't hold. */
function hashCode({ SECRET, DATABASE_URL }: Settings, email: string, code: string): string {
  return createHmac('sha256', SECRET ?? DATABASE_URL ?? keyOfThisProcess)
    .update(`${email} ${code}`)
    .digest('hex');
}

export async function requestCode(context: Context, email: string): Promise<CodeReply> {
  const { database, mailer, settings, clock } = context;
  checkAllowed(settings, email);
  // From 1: all zeros is the code of the development service, and must never work here.
  const code = String(randomInt(1, 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const now = clock();
  await database.as({ email }, async (tx) =>
    updateMailbox(tx, email, {
      recent: spend(await lockMailbox(tx, email, now), 'codes', now),
      code_hash: hashCode(settings, email, code),
      code_expires_at: now + CODE_LIFE_MINUTES * MINUTE,
      code_tries: 0,
    }),
  );
  await mailer.sendCode(email, code).catch((cause: unknown) => {
    throw new ServiceError('mail_failed', { cause });
  });
  return { delivery: mailer.delivery };
}

/** Uses up the code and does the work in one transaction, or counts a wrong guess and rejects. */
export async function withCode<T extends object>(
  { database, settings, clock }: Context,
  { email, code }: { email: string; code: string },
  work: (tx: Tx, mailbox: Mailbox) => Promise<T>,
): Promise<T> {
  checkAllowed(settings, email);
  const now = clock();
  const result = await database.as({ email }, async (tx) => {
    const mailbox = await lockMailbox(tx, email, now);
    const { code_hash, code_expires_at, code_tries } = mailbox;
    const recent = spend(mailbox, 'codeGuesses', now);
    if (code_hash === null || now >= code_expires_at || code_tries >= MAX_TRIES) return null;
    if (code_hash !== hashCode(settings, email, code)) {
      await updateMailbox(tx, email, { recent, code_tries: code_tries + 1 });
      return null;
    }
    await updateMailbox(tx, email, { code_hash: null });
    return work(tx, mailbox);
  });
  // Thrown outside the transaction, which has to commit the count.
  if (!result) throw new ServiceError('invalid_code');
  return result;
}
