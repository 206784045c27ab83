import { createHmac, hash as digest, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';
import { id } from '@logbook/core/entities/fields';
import type { Credentials } from '@logbook/core/protocol/auth';
import { ServiceError } from '@logbook/core/protocol/errors';
import { DAY, MINUTE } from '@logbook/core/time';
import type { Context } from '../Context';
import { ROOM_TO_SIGN_IN } from '../database/Disk';
import { prepared } from '../database/prepared';
import type { Tx } from '../database/tables';
import { checkAllowed } from './allowedEmails';

const VALID_FOR = DAY;
const RENEWABLE_FOR = 90 * DAY;
/** Long enough for requests that were under way with the previous token to ask for a renewal too. */
const HANDOVER = MINUTE;

/** The signed-in user, as the request found them. */
export interface Account {
  userId: string;
  rev: number;
  tag: string | null;
}

interface Grant extends Account {
  email: string;
  tokenId: string;
  hash: string;
  previousHash: string | null;
  issuedAt: number;
}

const hashOf = (token: string): string => digest('sha256', token);
const random = (): string => randomBytes(32).toString('base64url');

/** A token is `<user id>.<secret>`: it is looked up under its user's row-level security and shard. */
export function userIdOf(token: string): string | undefined {
  return id.safeParse(token.split('.', 1)[0]).data;
}

export async function issueToken(tx: Tx, userId: string, now: number): Promise<string> {
  const token = `${userId}.${random()}`;
  await tx
    .deleteFrom('tokens')
    .where('user_id', '=', userId)
    .where('issued_at', '<=', now - RENEWABLE_FOR)
    .execute();
  await tx
    .insertInto('tokens')
    .values({ user_id: userId, id: v7(), hash: hashOf(token), issued_at: now })
    .execute();
  return token;
}

export async function revokeTokens(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('tokens').where('user_id', '=', userId).execute();
}

const findGrant = prepared<[userId: string, hash: string], Grant>(`
  select user_id as "userId", email, rev, tag, id as "tokenId", hash,
    previous_hash as "previousHash", issued_at as "issuedAt"
  from tokens join users using (user_id)
  where user_id = $1 and $2 in (hash, previous_hash)`);

/** Finds the token among the current and the just-replaced ones, whatever its age. */
function withGrant<T>(
  { database }: Context,
  token: string,
  work: (tx: Tx, grant: Grant) => Promise<T>,
): Promise<T> {
  const userId = userIdOf(token);
  if (!userId) return Promise.reject(new ServiceError('unauthorized'));
  return database.as({ userId }, async (tx) => {
    const [grant] = await findGrant(tx, userId, hashOf(token));
    if (!grant) {
      // Only this record says "deleted". A restored server may simply not have the account yet.
      const record = tx.selectFrom('deleted_accounts').selectAll().where('user_id', '=', userId);
      throw new ServiceError(
        (await record.executeTakeFirst()) ? 'account_deleted' : 'unauthorized',
      );
    }
    return work(tx, grant);
  });
}

/** `withAccount`, even for one that has been taken off ALLOWED_EMAILS. */
export function withAnyAccount<T>(
  context: Context,
  token: string,
  work: (tx: Tx, account: Grant) => Promise<T>,
): Promise<T> {
  return withGrant(context, token, async (tx, grant) => {
    const age = context.clock() - grant.issuedAt;
    if (grant.hash !== hashOf(token) || age >= VALID_FOR) throw new ServiceError('unauthorized');
    // The device evidently has the new token, so the previous one can stop being renewable.
    if (
      grant.previousHash !== null &&
      age >= HANDOVER &&
      context.database.hasRoom(ROOM_TO_SIGN_IN)
    ) {
      await tx
        .updateTable('tokens')
        .set({ previous_hash: null, salt: null })
        .where('user_id', '=', grant.userId)
        .where('hash', '=', grant.hash)
        .execute();
    }
    return work(tx, grant);
  });
}

/** Runs a request's work in one transaction that can reach only the token's own account. */
export function withAccount<T>(
  context: Context,
  token: string,
  work: (tx: Tx, account: Account) => Promise<T>,
): Promise<T> {
  return withAnyAccount(context, token, (tx, account) => {
    checkAllowed(context.settings, account.email);
    return work(tx, account);
  });
}

/** The new token is derived from the old one, so a repeated request gets the same answer. */
export function renewToken(context: Context, token: string): Promise<Credentials> {
  return withGrant(context, token, async (tx, { userId, email, tokenId, ...grant }) => {
    const now = context.clock();
    if (now - grant.issuedAt >= RENEWABLE_FOR) throw new ServiceError('unauthorized');
    const previous_hash = hashOf(token);
    // Locks the row and reads it afresh: the same request may have just been answered.
    const row = tx.updateTable('tokens').where('user_id', '=', userId).where('id', '=', tokenId);
    const held = await row.set({ issued_at: now }).returningAll().executeTakeFirst();
    const salt = held?.hash === previous_hash ? random() : held?.salt;
    if (!salt || ![held?.hash, held?.previous_hash].includes(previous_hash)) {
      throw new ServiceError('unauthorized');
    }
    const renewed = `${userId}.${createHmac('sha256', token).update(salt).digest('base64url')}`;
    await row.set({ hash: hashOf(renewed), previous_hash, salt }).execute();
    return { userId, email, token: renewed };
  });
}

/** Also takes `<user id>.<the token's hash>`, which a signed-out device can keep until it is online. */
export async function revokeToken({ database }: Context, token: string): Promise<void> {
  const userId = userIdOf(token);
  if (!userId) return;
  const hashes = [hashOf(token), token.slice(userId.length + 1)];
  await database.as({ userId }, (tx) =>
    tx
      .deleteFrom('tokens')
      .where('user_id', '=', userId)
      .where((is) => is('hash', 'in', hashes).or('previous_hash', 'in', hashes))
      .execute(),
  );
}
