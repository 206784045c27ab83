import { expect, test } from 'vitest';
import { toBase64 } from './toBase64';

test.each([0, 1, 8192, 8193, 1024 * 1024])(
  '%i bytes are encoded as Node encodes them',
  (length) => {
    const bytes = Uint8Array.from({ length }, (_, at) => at * 31 + (at >> 8));
    expect(toBase64(bytes) === Buffer.from(bytes).toString('base64')).toBe(true);
  },
);
