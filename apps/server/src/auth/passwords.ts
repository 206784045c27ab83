import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MB } from '@logbook/core/protocol/limits';
import { SECOND } from '@logbook/core/time';

const COST = 2 ** 17;
const MAX_WAITING = 16;

// One at a time, because each hash takes 128 MB.
const limit = pLimit(1);

function derive(password: string, salt: string, cost: number): Promise<Buffer> {
  if (limit.pendingCount >= MAX_WAITING) {
    throw new ServiceError('rate_limited', { retryAfter: 5 * SECOND });
  }
  return limit(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        // Normalised, because keyboards differ in how they compose an accented letter.
        scrypt(password.normalize('NFKC'), salt, 32, { N: cost, maxmem: 256 * MB }, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return ['scrypt', COST, salt, (await derive(password, salt, COST)).toString('hex')].join('$');
}

/** Takes as long with no hash as with one, so that the time doesn't reveal an account. */
export async function passwordMatches(password: string, hash: string | null): Promise<boolean> {
  const [, cost = COST, salt = '', expected] = hash?.split('$') ?? [];
  const key = await derive(password, salt, Number(cost));
  return expected !== undefined && timingSafeEqual(key, Buffer.from(expected, 'hex'));
}
