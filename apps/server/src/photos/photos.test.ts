import { afterAll, beforeAll, expect, test } from 'vitest';
import { KB, MB, PHOTO_MAX_BYTES } from '@logbook/core/protocol/limits';
import { paths, photoPath } from '@logbook/core/protocol/paths';
import { caller } from '../../testing/caller';
import { edited, jpeg, sample } from '../../testing/rows';
import { startTestServer, type TestServer } from '../../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { MAX_PHOTO_MB: '1' } })));
afterAll(() => server.close());

async function newAccount() {
  const account = caller(server, (await server.signIn()).token);
  async function addPhoto() {
    const pushed = sample('photos');
    const { id } = pushed.row;
    await account.push([pushed]);
    return {
      id,
      put: (bytes: Uint8Array, variant = 'full', headers = {}) =>
        account.call('PUT', photoPath({ id, variant }), bytes, headers),
      get: (variant = 'full') => account.call('GET', photoPath({ id, variant })),
      remove: () => account.push([edited(pushed, { deleted: true })]),
    };
  }
  const missing = async () => (await account.call('GET', paths.missingPhotos)).body.files;
  return { addPhoto, missing };
}

test('each variant is missing until it is uploaded, and then never changes', async () => {
  const { addPhoto, missing } = await newAccount();
  const { id, put, get } = await addPhoto();
  expect((await get()).status).toBe(404);
  expect((await put(jpeg(3000, 1))).status).toBe(204);
  expect(await missing()).toEqual([{ id, variant: 'thumbnail' }]);
  await put(jpeg(100, 2), 'thumbnail');
  expect((await put(jpeg(3000, 3))).status).toBe(204);

  const { body, headers } = await get();
  expect([body, (await get('thumbnail')).body]).toEqual([jpeg(3000, 1), jpeg(100, 2)]);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(await missing()).toEqual([]);
});

test('what is no JPEG, or too large, is refused', async () => {
  const { put, get } = await (await newAccount()).addPhoto();
  const replies = [
    await put(new TextEncoder().encode('<svg></svg>')),
    await put(jpeg(), 'full', { 'content-type': 'image/png' }),
    await put(new Uint8Array()),
    await put(jpeg(PHOTO_MAX_BYTES.thumbnail + 1), 'thumbnail'),
    await put(jpeg(PHOTO_MAX_BYTES.full + 1)),
    await put(jpeg(), 'poster'),
  ];
  expect(replies.map(({ status }) => status)).toEqual([415, 415, 415, 413, 413, 400]);
  expect((await get()).status).toBe(404);
});

test('a tombstone removes the bytes, and a late upload doesn’t bring them back', async () => {
  const { addPhoto, missing } = await newAccount();
  const { put, get, remove } = await addPhoto();
  await put(jpeg());
  await Promise.all([put(jpeg(), 'thumbnail'), remove()]);
  expect((await put(jpeg())).status).toBe(204);
  expect([(await get()).status, (await get('thumbnail')).status]).toEqual([404, 404]);
  expect(await missing()).toEqual([]);
});

test('the quota counts a repeat once, and removing a photo makes room', async () => {
  const { addPhoto } = await newAccount();
  const [first, second, third] = [await addPhoto(), await addPhoto(), await addPhoto()];
  for (const photo of [first, first, second, second]) {
    expect((await photo.put(jpeg(MB / 2))).status).toBe(204);
  }
  const { status, body } = await third.put(jpeg(KB));
  expect([status, body.code]).toEqual([413, 'quota_exceeded']);
  expect(body.message).toContain('1 MB');
  expect((await third.get()).status).toBe(404);
  await first.remove();
  expect((await third.put(jpeg(MB / 2))).status).toBe(204);
});
