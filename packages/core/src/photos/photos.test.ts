import { expect, it } from 'vitest';
import { KB } from '../protocol/limits';
import { encodePhoto } from './photoFiles';
import { shownPhoto } from './shownPhoto';

const encoder =
  (bytesPerPixel) =>
  async ({ longestSide, quality }) =>
    new Uint8Array(Math.round(longestSide ** 2 * quality * bytesPerPixel));

it('keeps a simple picture at its best, and shrinks a busy one until it fits', async () => {
  expect((await encodePhoto(encoder(0.1))).full).toHaveLength(1600 ** 2 * 0.75 * 0.1);
  const busy = await encodePhoto(encoder(0.5));
  expect(busy.full.length).toBeGreaterThan(200 * KB);
  expect(busy.full.length).toBeLessThanOrEqual(300 * KB);
  await expect(encodePhoto(encoder(10))).rejects.toThrow('can’t be made small enough');
});

it('shows a problem’s own newest photo, or else that of a duplicate', () => {
  const photos = [
    { id: 'new', problemId: 'a', createdAt: 2 },
    { id: 'old', problemId: 'a', createdAt: 1 },
    { id: 'outranked', problemId: 'a2', createdAt: 3 },
  ];
  expect(shownPhoto('a', photos).id).toBe('new');
  expect(shownPhoto('a', photos.slice(2)).id).toBe('outranked');
});
