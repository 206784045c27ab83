import { v4 } from 'uuid';
import type { AccountReply, Credentials } from '@logbook/core/protocol/auth';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MINUTE } from '@logbook/core/time';
import type { Context } from '../Context';
import type { Database } from '../database/Database';
import { ROOM_TO_SIGN_IN } from '../database/Disk';
import { prepared } from '../database/prepared';
import type { Tx } from '../database/tables';
import { spend } from './allowances';
import { checkAllowed } from './allowedEmails';
import { withCode } from './codes';
import { updateMailbox, withMailbox, type Mailbox } from './mailboxes';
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
  const { settings, clock } = context;
  checkAllowed(settings, email);
  // Counted as wrong until it proves right, so that guesses sent together can't pass the limit.
  const hash = await withMailbox(context, email, async (tx, mailbox) => {
    await updateMailbox(tx, email, { recent: spend(mailbox.recent, 'passwordGuesses', clock()) });
    return mailbox.password_hash;
  });
  if (!(await passwordMatches(password, hash))) throw new ServiceError('invalid_password');
  return withMailbox(context, email, async (tx, mailbox) => {
    // The password may have been reset, or the account deleted, while the hash was worked out.
    if (mailbox.password_hash !== hash) throw new ServiceError('invalid_password');
    await updateMailbox(tx, email, { recent: { ...mailbox.recent, passwordGuesses: [] } });
    return admit(context, tx, mailbox);
  });
}

export async function describeAccount(tx: Tx, userId: string): Promise<AccountReply> {
  const withPassword = await tx
    .selectFrom('mailboxes')
    .select('user_id')
    .where('user_id', '=', userId)
    .where('password_hash', 'is not', null)
    .executeTakeFirst();
  return { hasPassword: withPassword !== undefined };
}

// It takes every row and photo along, which may be gigabytes.
const deleteUser = prepared<[userId: string]>('delete from users where user_id = $1', {
  timeout: 10 * MINUTE,
});

/** Leaves only the account's random id, which is what tells its other devices to erase theirs. */
export async function eraseAccount(
  database: Database,
  tx: Tx,
  userId: string,
  now: number,
): Promise<void> {
  const user = await tx
    .selectFrom('users')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  // Deleting a row can copy its whole page to the log.
  if (user)
    database.connection.disk?.requireRoom(ROOM_TO_SIGN_IN + user.row_bytes + user.photo_bytes);
  await tx.deleteFrom('mailboxes').where('user_id', '=', userId).execute();
  await deleteUser(tx, userId);
  await tx
    .insertInto('deleted_accounts')
    .values({ user_id: userId, deleted_at: now })
    // A restore brings its rows back into the files.
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ purged: false }))
    .execute();
}
