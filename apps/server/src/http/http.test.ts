import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { entityNames } from '@logbook/core/entities/entities';
import { errorReply } from '@logbook/core/protocol/errors';
import { PUSH_MAX_BYTES } from '@logbook/core/protocol/limits';
import { API_ROOT, paths, photoPath } from '@logbook/core/protocol/paths';
import { caller } from '../../testing/caller';
import { edited, sample } from '../../testing/rows';
import { startTestServer, type TestServer } from '../../testing/server';

const SCRIPT = '/js/entry-0123456789abcdef0123456789abcdef.js';
const webRoot = mkdtempSync(path.join(tmpdir(), 'web-'));
let server: TestServer;
let token: string;
beforeAll(async () => {
  mkdirSync(path.join(webRoot, 'js'));
  const files = {
    'index.html': '<p>app',
    'sw.js': 'worker',
    'sqlite3.wasm': 'wasm',
    [SCRIPT]: 'script',
    [`${SCRIPT}.br`]: brotliCompressSync('script'),
    [`${SCRIPT}.gz`]: gzipSync('script'),
  };
  for (const [name, body] of Object.entries(files)) writeFileSync(path.join(webRoot, name), body);
  server = await startTestServer({ webRoot });
  ({ token } = await server.signIn());
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

const get = (url: string, headers = {}) => server.app.inject({ url, headers });
const send = (url: string, payload: string | Buffer, headers = {}) =>
  server.app.inject({
    method: 'POST',
    url,
    payload,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
  });
async function another(env: Record<string, string>) {
  const other = await startTestServer({ database: server.database, env });
  onTestFinished(() => other.close());
  return other;
}

describe('the web app', () => {
  test.each(['/', '/problem/12/edit', '/history?from=a.b', '/js'])(
    '%s is its page',
    async (url) => {
      const { body, headers } = await get(url);
      expect([body, headers['cache-control']]).toEqual(['<p>app', 'no-cache']);
      expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    },
  );

  test.each(['/js/gone.js', '/api', `${API_ROOT}/nothing`])('%s is a 404', async (url) => {
    expect((await get(url)).json().code).toBe('not_found');
  });

  test.each(['br', 'gzip'])(
    'a hashed file is sent as %s, and cached for good',
    async (encoding) => {
      expect((await get(SCRIPT, { 'accept-encoding': encoding })).headers).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        'cache-control': expect.stringContaining('immutable'),
      });
    },
  );

  test('the service worker is never cached, and WebAssembly has its type', async () => {
    expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache');
    expect((await get('/sqlite3.wasm')).headers['content-type']).toBe('application/wasm');
  });
});

describe('the API', () => {
  test('is described, route by route', async () => {
    const spec = (await get(`${API_ROOT}/openapi.json`)).json();
    const photos = photoPath({ id: '{id}', variant: '{variant}' });
    expect(Object.keys(spec.paths).sort()).toEqual([...Object.values(paths), photos].sort());
    expect(JSON.stringify(spec.paths[paths.pull])).toContain('Each row is [id, updatedAt, deleted');
    expect(spec.paths[photos].put.requestBody.content).toHaveProperty(['image/jpeg']);
  });

  test('tells an app of another version so', async () => {
    expect((await send('/api/v2/sync/push', '{}')).json().code).toBe('version_mismatch');
    const large = JSON.stringify({ rows: 'x'.repeat(100_000) });
    expect((await send('/api/v2/sync/push', large)).json().code).toBe('version_mismatch');
  });

  test('can be called by the web app of another server', async () => {
    const { statusCode, headers } = await server.app.inject({
      method: 'OPTIONS',
      url: paths.account,
      headers: {
        origin: 'https://other.example',
        'access-control-request-method': 'DELETE',
        'access-control-request-headers': 'authorization',
      },
    });
    expect([statusCode, headers['access-control-allow-headers']]).toEqual([204, 'authorization']);
    expect(headers['access-control-allow-credentials']).toBeUndefined();
  });

  test('reports its health', async () => {
    expect((await get('/health')).json().status).toBe('ok');
  });

  test('a failure inside is a 500 that shows and logs no logbook text or token', async () => {
    const { admin } = server.database.connection;
    await sql`alter table gyms add constraint trap check (name::integer > 0) not valid`.execute(
      admin,
    );
    onTestFinished(
      async () => void (await sql`alter table gyms drop constraint trap`.execute(admin)),
    );
    const { status, body } = await caller(server, token).push([sample('gyms', { name: 'Secret' })]);
    expect([status, body.message]).toEqual([500, 'The server had a problem']);
    expect(server.logs.join()).toContain('"code":"22P02"');
    expect(server.logs.join()).not.toMatch(new RegExp(`Secret|${token}`));
  });
});

describe('limits', () => {
  test('a body is measured after decompression', async () => {
    const push = (padding: number) => gzipSync(`{"rows":[],"tag":null}${' '.repeat(padding)}`);
    const gzipped = { 'content-encoding': 'gzip' };
    expect((await send(paths.push, push(1000), gzipped)).statusCode).toBe(200);
    expect((await send(paths.push, push(PUSH_MAX_BYTES), gzipped)).json().code).toBe('too_large');
    expect((await send(paths.requestCode, push(20_000), gzipped)).json().code).toBe('too_large');
  });

  test('an address has one allowance for the API, and a smaller one for signing in', async () => {
    const limited = await another({ RATE_LIMIT: '5', SIGN_IN_RATE_LIMIT: '2' });
    const { post, pull, call } = caller(limited, `${token}-forged`);
    const statuses = [];
    for (const path of [paths.requestCode, paths.verifyCode, paths.setPassword]) {
      statuses.push((await post(path, {})).status);
    }
    statuses.push((await pull()).status, (await call('POST', paths.signOut)).status);
    expect(statuses).toEqual([400, 400, 429, 401, 204]);
    const { body, headers } = await pull();
    expect([body.code, Number(headers.get('retry-after')) > 0]).toEqual(['rate_limited', true]);
    expect((await call('GET', '/health')).status).toBe(200);
  });

  test('accounts behind one address each have an allowance, which only they can spend', async () => {
    const limited = await another({ RATE_LIMIT: '2' });
    const { token: neighbours } = await server.signIn();
    const statuses = [];
    for (const bearer of [`${token}-forged`, token, token, token, token, neighbours, neighbours]) {
      statuses.push((await caller(limited, bearer).pull()).status);
    }
    expect(statuses).toEqual([401, 200, 200, 429, 429, 200, 200]);
  });

  test.each([
    ['', 429],
    ['loopback', 401],
  ])('with TRUST_PROXY=%s a second forwarded address gets %i', async (TRUST_PROXY, status) => {
    const { call } = caller(await another({ RATE_LIMIT: '1', TRUST_PROXY }));
    const from = (address: string) =>
      call('POST', paths.renew, undefined, { 'x-forwarded-for': address });
    await from('192.0.2.1');
    expect((await from('192.0.2.2')).status).toBe(status);
  });
});

describe('malformed input is never a 500', () => {
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\ud800', '', '0000-01-01', 2 ** 31, 2 ** 53 - 1, 1e300, -1, 0.5, ['\0']),
  );

  test.each([
    ['broken JSON', '{"rows":', {}],
    ['no body', '', {}],
    ['a prototype', '{"__proto__":{"a":1}}', {}],
    ['deep nesting', '['.repeat(7000) + ']'.repeat(7000), {}],
    ['bytes that aren’t text', Buffer.from([0xff, 0xfe, 0]), {}],
    ['another type', 'a=1', { 'content-type': 'application/x-www-form-urlencoded' }],
    ['broken gzip', 'not gzip', { 'content-encoding': 'gzip' }],
    ['an unknown encoding', '{}', { 'content-encoding': 'rot13' }],
    ['a token that is SQL', '{"revision":0,"tag":null}', { authorization: "Bearer ';--.x" }],
  ])('%s', async (_, payload, headers) => {
    for (const url of [paths.push, paths.pull, paths.verifyCode]) {
      const reply = await send(url, payload, headers);
      expect(Math.floor(reply.statusCode / 100)).toBe(4);
      expect(errorReply.safeParse(reply.json()).success).toBe(true);
    }
  });

  test.each([
    '/%zz',
    '/%00',
    '/a%00.js',
    '/..%2f..%2fetc',
    `/${'a'.repeat(5000)}.js`,
    `${API_ROOT}/photos/%00/full`,
    '//',
  ])('odd address %#', async (url) => expect((await get(url)).statusCode).toBeLessThan(500));

  test('any value in any field of a request', async () => {
    const valid = {
      email: 'a@example.com',
      code: '123456',
      rows: [],
      tag: null,
      revision: 0,
      limit: 5,
    };
    const url = fc.constantFrom(paths.requestCode, paths.verifyCode, paths.push, paths.pull);
    await fc.assert(
      fc.asyncProperty(
        url,
        fc.constantFrom(...Object.keys(valid)),
        odd,
        async (url, field, value) => {
          const reply = await send(url, JSON.stringify({ ...valid, [field]: value }));
          expect(reply.statusCode).toBeLessThan(500);
        },
      ),
      { numRuns: 200 },
    );
  });

  test('any value in any field of a row, which leaves the account readable', async () => {
    const account = caller(server, (await server.signIn()).token);
    const row = fc
      .tuple(fc.constantFrom(...entityNames), fc.nat(), odd)
      .map(([entity, n, value]) => {
        const pushed = sample(entity);
        const fields = Object.keys(pushed.row);
        return edited(pushed, { [fields[n % fields.length]]: value });
      });
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 150, maxLength: 150 }), async (rows) => {
        expect((await account.push(rows)).status).toBe(200);
      }),
      { numRuns: 20, endOnFailure: true },
    );
    expect((await account.pullAll()).rows.length).toBeGreaterThan(100);
  });
});
