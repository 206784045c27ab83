import { v4 } from 'uuid';
import type { Credentials } from '@logbook/core/protocol/auth';
import { ServiceError } from '@logbook/core/protocol/errors';
import type { Context } from '../Context';
import type { Tx } from '../database/tables';
import { withCode } from './codes';
import { checkAllowed, lockMailbox, spend, updateMailbox, type Mailbox } from './mailboxes';
import { hashPassword, passwordMatches } from './passwords';
import { issueToken, revokeTokens } from './tokens';

/** Signs in a mailbox that has been proved and locked, creating its account on first use. */
export async function admit(
  { database, clock }: Context,
  tx: Tx,
  { email, user_id }: Mailbox,
  { revokeOthers = false } = {},
): Promise<Credentials> {
  const userId = user_id ?? v4();
  await database.enter(tx, { email, userId });
  if (user_id === null) {
    await tx.insertInto('users').values({ user_id: userId, email, created_at: clock() }).execute();
    await updateMailbox(tx, email, { user_id: userId });
  }
  if (revokeOthers) await revokeTokens(tx, userId);
  return { userId, email, token: await issueToken(tx, userId, clock()) };
}

export function signInWithCode(
  context: Context,
  proof: { email: string; code: string },
): Promise<Credentials> {
  return withCode(context, proof, (tx, mailbox) => admit(context, tx, mailbox));
}

export async function setPassword(
  context: Context,
  { password, ...proof }: { email: string; code: string; password: string },
): Promise<Credentials> {
  // Hashed first, so that no transaction waits for it.
  const password_hash = await hashPassword(password);
  return withCode(context, proof, async (tx, mailbox) => {
    const recent = { ...mailbox.recent, passwordGuesses: [] };
    await updateMailbox(tx, proof.email, { password_hash, recent });
    return admit(context, tx, mailbox, { revokeOthers: mailbox.password_hash !== null });
  });
}

export async function signInWithPassword(
  context: Context,
  { email, password }: { email: string; password: string },
): Promise<Credentials> {
  const { database, settings, clock } = context;
  checkAllowed(settings, email);
  // Counted as wrong until it proves right, so that guesses sent together can't pass the limit.
  const hash = await database.as({ email }, async (tx) => {
    const mailbox = await lockMailbox(tx, email, clock());
    await updateMailbox(tx, email, { recent: spend(mailbox, 'passwordGuesses', clock()) });
    return mailbox.password_hash;
  });
  if (!(await passwordMatches(password, hash))) throw new ServiceError('invalid_password');
  return database.as({ email }, async (tx) => {
    const mailbox = await lockMailbox(tx, email, clock());
    // The password may have been reset, or the account deleted, while the hash was worked out.
    if (mailbox.password_hash !== hash) throw new ServiceError('invalid_password');
    await updateMailbox(tx, email, { recent: { ...mailbox.recent, passwordGuesses: [] } });
    return admit(context, tx, mailbox);
  });
}

/** Leaves only the account's random id, which is what tells its other devices to erase theirs. */
export async function eraseAccount(tx: Tx, userId: string, now: number): Promise<void> {
  await tx.deleteFrom('mailboxes').where('user_id', '=', userId).execute();
  await tx.deleteFrom('users').where('user_id', '=', userId).execute();
  await tx
    .insertInto('deleted_accounts')
    .values({ user_id: userId, deleted_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
