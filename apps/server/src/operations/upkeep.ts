import { MAILBOX_MEMORY } from '../auth/allowances';
import type { Context } from '../Context';
import { purgeDeletedAccounts } from './purge';

/** What a running server does every few minutes. */
export async function upkeep({ database, clock }: Context): Promise<void> {
  // Forget the addresses that never became accounts.
  await database.as({ operator: true }, (tx) =>
    tx
      .deleteFrom('mailboxes')
      .where('user_id', 'is', null)
      .where('touched_at', '<=', clock() - MAILBOX_MEMORY)
      .execute(),
  );
  await database.connection.disk?.trim();
  await purgeDeletedAccounts(database);
}
