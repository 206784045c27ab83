import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { blobWriter } from '../../apps/mobile/src/platform/blobWriter.web';

test('a download holds exactly the bytes written, from views of a buffer that is reused', async () => {
  const content = randomBytes(10_000_000);
  const reused = new Uint8Array(1_000_000);
  const { write, close } = blobWriter('application/zip');
  for (let start = 0; start < content.length; start += 700_000) {
    const part = content.subarray(start, start + 700_000);
    reused.set(part, 100);
    await write(reused.subarray(100, 100 + part.length));
  }
  expect(content.equals(await (await close()).bytes())).toBe(true);
});
