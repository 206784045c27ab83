import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MB } from '@logbook/core/protocol/limits';
import { SECOND } from '@logbook/core/time';

/** scrypt's cost, which sets its memory, and how many passes it makes. */
interface Work {
  N: number;
  p: number;
}

// As much work as one pass at 2 ** 17, in 32 MB instead of 128.
const WORK: Work = { N: 2 ** 15, p: 4 };
const MAX_WAITING = 16;

// One at a time, to bound their memory.
const limit = pLimit(1);

function derive(password: string, salt: string, work: Work): Promise<Buffer> {
  if (limit.pendingCount >= MAX_WAITING) {
    throw new ServiceError('rate_limited', { retryAfter: 5 * SECOND });
  }
  return limit(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        // Normalised, because keyboards differ in how they compose an accented letter.
        scrypt(password.normalize('NFKC'), salt, 32, { ...work, maxmem: 256 * MB }, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),
  );
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  const key = await derive(password, salt, WORK);
  return ['scrypt', WORK.N, salt, key.toString('hex'), WORK.p].join('$');
}

/** Takes as long with no hash as with one, so that the time doesn't reveal an account. */
export async function passwordMatches(password: string, hash: string | null): Promise<boolean> {
  const [, cost, salt = '', expected, passes = 1] = hash?.split('$') ?? [];
  const key = await derive(password, salt, hash ? { N: Number(cost), p: Number(passes) } : WORK);
  return expected !== undefined && timingSafeEqual(key, Buffer.from(expected, 'hex'));
}
