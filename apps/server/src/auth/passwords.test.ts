import { scryptSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { hashPassword, passwordMatches } from './passwords';

test('a password matches its own hash, and the one that 0.1.0 stored', async () => {
  const released = scryptSync('two words', 'salt', 32, { N: 2 ** 17, maxmem: 2 ** 28 });
  const hashes = [
    await hashPassword('two words'),
    `scrypt$131072$salt$${released.toString('hex')}`,
  ];
  for (const hash of hashes) {
    expect(await passwordMatches('two words', hash)).toBe(true);
    expect(await passwordMatches('two swords', hash)).toBe(false);
  }
});
