import type { Selectable } from 'kysely';
import { ServiceError } from '@logbook/core/protocol/errors';
import { prepared } from '../database/prepared';
import type { Tables, Tx } from '../database/tables';

type Counters = Omit<Selectable<Tables['users']>, 'user_id' | 'email' | 'created_at'>;

// An UPDATE, because on Citus a SELECT … FOR UPDATE doesn't hold while a shard moves.
const lock = prepared<[userId: string], Counters>(`
  update users set rev = rev where user_id = $1
  returning rev, pushes, tag, row_count, row_bytes, photo_bytes`);

/** Makes an account's writers take turns until the transaction ends, so its revisions commit in order. */
export async function lockUser(tx: Tx, userId: string): Promise<Counters> {
  const [user] = await lock(tx, userId);
  if (!user) throw new ServiceError('unauthorized');
  return user;
}
