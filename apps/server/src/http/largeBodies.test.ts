import { request, type IncomingMessage } from 'node:http';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { MB, PUSH_MAX_BYTES } from '@logbook/core/protocol/limits';
import { paths, photoPath } from '@logbook/core/protocol/paths';
import { caller } from '../../testing/caller';
import { edited, largestView, sample } from '../../testing/rows';
import { startTestServer, type TestServer } from '../../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const newToken = async () => (await server.signIn()).token;
const views = (length: number) => Array.from({ length }, largestView);

/** Sends the start of a body, and never the rest. */
function startUpload(
  token: string,
  bytes: number,
  { path = paths.push as string, method = 'POST' } = {},
) {
  const upload = request(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': PUSH_MAX_BYTES,
    },
  });
  const status = new Promise((resolve) => {
    upload.on('response', ({ statusCode }: IncomingMessage) => resolve(statusCode));
    upload.on('error', () => resolve('closed'));
  });
  upload.write(Buffer.alloc(bytes, ' '));
  onTestFinished(() => void upload.destroy());
  return { status, abandon: () => upload.destroy() };
}

test('large bodies: a bad token is refused before the body has arrived', async () => {
  const photo = {
    path: photoPath({ id: sample('photos').row.id, variant: 'full' }),
    method: 'PUT',
  };
  for (const token of ['', `${await newToken()}-forged`]) {
    expect([await startUpload(token, 1).status, await startUpload(token, 1, photo).status]).toEqual(
      [401, 401],
    );
  }
});

test.each([
  ['nested lists', '['.repeat(4 * MB) + ']'.repeat(4 * MB), 400],
  ['tiny values', `[[${'{},'.repeat(3 * MB)}{}]]`, 413],
  ['brackets and commas in text', JSON.stringify(['\\"[{,'.repeat(200_000)]), 200],
])('large bodies: megabytes of %s get their answer', async (_, rows, status) => {
  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  const body = gzipSync(`{"tag":null,"rows":${rows}}`);
  const reply = await caller(server, await newToken()).call('POST', paths.push, body, headers);
  expect(reply.status).toBe(status);
});

test('large bodies: only so many bytes are held for one account, and in all', async () => {
  const [greedy, second, third] = [await newToken(), await newToken(), await newToken()];
  const refusals = () => server.logs.filter((line) => line.includes('"statusCode":429')).length;
  const untilRefused = (count: number) =>
    vi.waitUntil(() => refusals() >= count, { timeout: 60_000 });

  const uploads = [startUpload(greedy, 9 * MB), startUpload(greedy, 9 * MB)];
  await untilRefused(1);
  expect((await caller(server, second).push(views(20))).status).toBe(200);

  uploads.push(startUpload(second, 9 * MB), startUpload(third, 9 * MB));
  await untilRefused(2);
  expect((await caller(server, greedy).push([sample('attempts')])).status).toBe(200);

  for (const upload of uploads) upload.abandon();
  const largePush = () => caller(server, greedy).push([' '.repeat(9 * MB)]);
  await vi.waitFor(async () => expect((await largePush()).status).toBe(200), 60_000);
});

test('large bodies: a page ends early when its rows are large, and misses none', async () => {
  const account = caller(server, await newToken());
  const rows = views(40).flatMap((view) => [view, sample('attempts')]);
  await account.push(rows);
  const { body } = await account.pull();
  expect(JSON.stringify(body).length).toBeLessThan(1.6 * MB);
  const idsOf = (some: typeof rows) => some.map(({ row }) => row.id).sort();
  expect(idsOf((await account.pullAll()).rows)).toEqual(idsOf(rows));
});

test('large bodies: an account’s rows have a limit in bytes, and deleting makes room', async () => {
  const small = await startTestServer({ database: server.database, env: { MAX_LOGBOOK_MB: '1' } });
  onTestFinished(() => small.close());
  const account = caller(small, await newToken());
  const [first, second] = [views(15), views(15)];
  await account.push(first);
  expect((await account.push(second)).body.message).toContain('limit of 1 MB');
  await account.push(first.map((view) => edited(view, { deleted: true })));
  expect((await account.push(second)).status).toBe(200);
});
