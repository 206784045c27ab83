import { randomBytes } from 'node:crypto';
import { ServiceError } from '@logbook/core/protocol/errors';
import type { Account } from '../auth/tokens';
import { prepared } from '../database/prepared';
import type { Tx } from '../database/tables';

/** A device that missed more pushes than this syncs everything again, which is slow but safe. */
export const TAGS_KEPT = 5000;
const PRUNE_EVERY = 100;

const findTag = prepared<[userId: string, tag: string], { tag: string }>(
  'select tag from push_tags where user_id = $1 and tag = $2',
);
const insertTag = prepared<[userId: string, tag: string, push: number]>(
  'insert into push_tags (user_id, tag, push) values ($1, $2, $3)',
);

/**
 * A tag that we don't know came from a history that a restore has undone. Revisions can't show
 * that: other devices push the same numbers again.
 */
export async function checkTag(tx: Tx, account: Account, tag: string | null): Promise<void> {
  if (tag === null || tag === account.tag) return;
  const [known] = await findTag(tx, account.userId, tag);
  if (!known) throw new ServiceError('server_restored');
}

export async function leaveTag(tx: Tx, userId: string, push: number): Promise<string> {
  const tag = randomBytes(12).toString('base64url');
  await insertTag(tx, userId, tag, push);
  if (push % PRUNE_EVERY === 0) {
    await tx
      .deleteFrom('push_tags')
      .where('user_id', '=', userId)
      .where('push', '<=', push - TAGS_KEPT)
      .execute();
  }
  return tag;
}
