import { eraseAccount } from '../auth/accounts';
import type { Database } from '../database/Database';
import { OperatorError } from '../OperatorError';
import { purgeDeletedAccounts } from './purge';

/** Erases the account of an address, and returns its id. */
export async function deleteAccount(database: Database, address: string): Promise<string> {
  const email = address.toLowerCase();
  const deleted = await database.as({ email }, async (tx) => {
    const mailbox = await tx
      .selectFrom('mailboxes')
      .select('user_id')
      .where('email', '=', email)
      .executeTakeFirst();
    const userId = mailbox?.user_id;
    if (!userId) throw new OperatorError(`There is no account for ${email}.`);
    await database.enter(tx, { userId });
    await eraseAccount(database, tx, userId, Date.now());
    return userId;
  });
  await purgeDeletedAccounts(database);
  return deleted;
}
