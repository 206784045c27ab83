import type { Selectable } from 'kysely';
import { ServiceError } from '@logbook/core/protocol/errors';
import type { Tables, Tx } from '../database/tables';

/**
 * Makes an account's writers take turns until the transaction ends, so that its revisions commit
 * in order. An UPDATE, because on Citus a SELECT … FOR UPDATE doesn't hold while a shard moves.
 */
export async function lockUser(tx: Tx, userId: string): Promise<Selectable<Tables['users']>> {
  const user = await tx
    .updateTable('users')
    .set((row) => ({ rev: row.ref('rev') }))
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new ServiceError('unauthorized');
  return user;
}
