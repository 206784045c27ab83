import { randomUUID } from 'node:crypto';
import type { Backend } from '@logbook/client/services/Backend';
import { httpBackend } from '@logbook/client/services/httpBackend';
import { LOCAL_CODE, localBackend } from '@logbook/client/services/local/localBackend';
import { PUSH_MAX_ROWS } from '@logbook/core/protocol/limits';
import { unpackRows } from '@logbook/core/protocol/packedRows';
import { FIRST_CURSOR, type SyncService } from '@logbook/core/protocol/sync';
import { edited, jpeg, sample } from '@logbook/server/testing/rows';
import { startTestServer } from '@logbook/server/testing/server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const versions: [string, Backend, (email: string) => string][] = [
  ['HTTP', httpBackend(server.url, server.fetch), server.codeFor],
  ['local', localBackend(randomUUID), () => LOCAL_CODE],
];

const refusal = (call: Promise<unknown>) => call.then(() => 'accepted').catch(({ code }) => code);
const gymsIn = async (sync: SyncService) =>
  unpackRows('gyms', (await sync.pull(FIRST_CURSOR)).rows.gyms ?? []);

describe.each(versions)('the %s services', (_, backend, codeFor) => {
  const { auth } = backend;

  async function signIn(email = `${randomUUID()}@example.com`) {
    await auth.requestCode(email);
    const credentials = await auth.verifyCode(email, codeFor(email));
    const { token } = credentials;
    return { ...credentials, sync: backend.sync(token), photos: backend.photos(token) };
  }

  test('a code signs in to the same account each time, and a wrong one is refused', async () => {
    const { email, userId } = await signIn();
    expect((await signIn(email)).userId).toBe(userId);
    await auth.requestCode(email);
    const wrong = codeFor(email) === '123456' ? '654321' : '123456';
    await expect(auth.verifyCode(email, wrong)).rejects.toThrow('Code invalid or expired');
    expect(await refusal(auth.requestCode('nobody'))).toBe('invalid_request');
  });

  test('a password works once it has been set with a code', async () => {
    const { email, userId } = await signIn();
    expect(await refusal(auth.signInWithPassword(email, 'two words'))).toBe('invalid_password');
    await auth.requestCode(email);
    await auth.setPassword(email, codeFor(email), 'two words');
    expect((await auth.signInWithPassword(email, 'two words')).userId).toBe(userId);
  });

  test('a token renews until it is signed out', async () => {
    const { userId, token: first } = await signIn();
    const { token, ...renewed } = await auth.renew(first);
    expect(renewed.userId).toBe(userId);
    await auth.signOut(token);
    await auth.signOut(token);
    expect(await refusal(gymsIn(backend.sync(token)))).toBe('unauthorized');
    expect(await refusal(auth.renew(token))).toBe('unauthorized');
    expect(await refusal(gymsIn(backend.sync('made-up')))).toBe('unauthorized');
  });

  test('a deleted account says so, and its address starts afresh', async () => {
    const { email, userId, token, sync } = await signIn();
    await sync.push([sample('gyms')], null);
    await auth.deleteAccount(token);
    expect(await refusal(gymsIn(sync))).toBe('account_deleted');
    const next = await signIn(email);
    expect(next.userId).not.toBe(userId);
    expect(await gymsIn(next.sync)).toEqual([]);
  });

  test('rows reach their owner alone, even under the same id', async () => {
    const [a, b] = [await signIn(), await signIn()];
    const gym = sample('gyms');
    await a.sync.push([gym], null);
    expect(await gymsIn(b.sync)).toEqual([]);
    await b.sync.push([edited(gym, { name: 'Taken' })], null);
    expect(await gymsIn(a.sync)).toEqual([gym.row]);
  });

  test('a pull pages through what changed since its cursor', async () => {
    const { sync } = await signIn();
    const gyms = [sample('gyms'), sample('gyms'), sample('gyms')];
    expect((await sync.push(gyms, null)).revisions).toEqual({ before: 0, after: 3 });
    const first = await sync.pull(FIRST_CURSOR, 2);
    const second = await sync.pull(first.cursor, 2);
    expect([first, second].map(({ rows }) => rows.gyms?.length)).toEqual([2, 1]);
    expect(second.cursor.revision).toBe(second.latest);
    expect((await sync.pull(second.cursor)).rows).toEqual({});
  });

  test('the later edit wins, a deletion is final, and a tombstone keeps no text', async () => {
    const { sync } = await signIn();
    const gym = sample('gyms');
    await sync.push([edited(gym, { name: 'Later' })], null);
    await sync.push([gym], null);
    expect(await gymsIn(sync)).toMatchObject([{ name: 'Later' }]);
    await sync.push([edited(gym, { deleted: true })], null);
    await sync.push([edited(gym, { updatedAt: gym.row.updatedAt + 99 })], null);
    expect(await gymsIn(sync)).toMatchObject([{ deleted: true, name: 'Recovered gym' }]);
  });

  test('a bad row is refused alone; an oversized push or an unknown tag, whole', async () => {
    const { sync } = await signIn();
    const reply = await sync.push([sample('gyms', { name: '' }), sample('gyms')], null);
    expect(reply.refused).toMatchObject([{ index: 0 }]);
    const tooMany = Array.from({ length: PUSH_MAX_ROWS + 1 }, () => sample('gyms'));
    expect(await refusal(sync.push(tooMany, reply.tag))).toBe('too_large');
    expect(await refusal(sync.push([sample('gyms')], 'unknown'))).toBe('server_restored');
    expect(await refusal(sync.pull({ revision: 1, tag: 'unknown' }))).toBe('server_restored');
    expect(await gymsIn(sync)).toHaveLength(1);
  });

  test('a photo’s bytes follow its row, to its owner alone', async () => {
    const { sync, photos } = await signIn();
    const photo = sample('photos');
    const file = { id: photo.row.id, variant: 'full' } as const;
    expect(await refusal(photos.upload(file, jpeg()))).toBe('not_found');
    await sync.push([photo], null);
    expect(await refusal(photos.upload(file, new Uint8Array(9)))).toBe('unsupported_type');
    await photos.upload(file, jpeg());
    expect(await photos.download(file)).toEqual(jpeg());
    expect(await photos.missing()).toEqual([{ ...file, variant: 'thumbnail' }]);
    expect(await (await signIn()).photos.download(file)).toBeNull();
    await sync.push([edited(photo, { deleted: true })], null);
    expect(await photos.download(file)).toBeNull();
  });
});
