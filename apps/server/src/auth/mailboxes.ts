import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../Context';
import { ROOM_TO_SIGN_IN } from '../database/Disk';
import type { Tables, Tx } from '../database/tables';

export type Mailbox = Selectable<Tables['mailboxes']>;

/** Runs a transaction that holds an address's row, made if need be, so that guesses take turns. */
export function withMailbox<T>(
  { database, clock }: Context,
  email: string,
  work: (tx: Tx, mailbox: Mailbox) => Promise<T>,
): Promise<T> {
  return database.as({ email }, async (tx) => {
    database.connection.disk?.requireRoom(ROOM_TO_SIGN_IN);
    const touched = { touched_at: clock() };
    const mailbox = await tx
      .insertInto('mailboxes')
      .values({ email, ...touched })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(touched))
      .returningAll()
      .executeTakeFirstOrThrow();
    return work(tx, mailbox);
  });
}

export async function updateMailbox(
  tx: Tx,
  email: string,
  changes: Updateable<Tables['mailboxes']>,
): Promise<void> {
  await tx.updateTable('mailboxes').set(changes).where('email', '=', email).execute();
}
