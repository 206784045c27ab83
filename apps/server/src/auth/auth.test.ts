import { createHash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { paths } from '@logbook/core/protocol/paths';
import { DAY, HOUR, MINUTE } from '@logbook/core/time';
import { caller } from '../../testing/caller';
import { startTestServer, type TestServer } from '../../testing/server';
import { startSmtp } from '../../testing/smtp';
import { upkeep } from '../operations/upkeep';

let now = Date.UTC(2027, 0, 1);
let smtp: Awaited<ReturnType<typeof startSmtp>>;
let server: TestServer;
beforeAll(async () => {
  smtp = await startSmtp();
  const env = { SMTP_URL: smtp.url, MAIL_FROM: 'Logbook <codes@example.com>', ALLOWED_EMAILS: '*' };
  server = await startTestServer({ env, clock: () => now });
});
afterAll(() => Promise.all([server.close(), smtp.close()]));

const post = (path: string, body: object) => caller(server).post(path, body);
const newEmail = () => `${randomUUID()}@example.com`;
const wrong = (code: string) => (code === '111111' ? '222222' : '111111');
const verify = (email: string, code: string) => post(paths.verifyCode, { email, code });
const signIn = (email: string, password: string) =>
  post(paths.signInWithPassword, { email, password });
const pullStatus = async (token: string) => (await caller(server, token).pull()).status;
const renew = (token: string) => caller(server, token).post(paths.renew);
const mailbox = (email: string) =>
  server.database.as({ email }, (tx) => tx.selectFrom('mailboxes').selectAll().executeTakeFirst());

async function mailedCode(email: string) {
  expect((await post(paths.requestCode, { email })).body).toEqual({ delivery: 'email' });
  return /code is (\d{6})/.exec(smtp.mails.at(-1)!.source)![1];
}
async function setPassword(email: string, password: string) {
  return post(paths.setPassword, { email, code: await mailedCode(email), password });
}

describe('codes', () => {
  test('arrive by SMTP, create the account, and lead back to it whatever the letter case', async () => {
    const first = await verify(' Ana@Example.com', await mailedCode('ANA@example.com '));
    expect(smtp.mails.at(-1)).toMatchObject({ to: ['ana@example.com'], from: 'codes@example.com' });
    const second = await verify('ana@example.com', await mailedCode('ana@example.com'));
    expect(second.body).toMatchObject({ userId: first.body.userId, email: 'ana@example.com' });
    expect([await pullStatus(first.body.token), await pullStatus(second.body.token)]).toEqual([
      200, 200,
    ]);
  });

  test('work once, even when sent twice at the same moment', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const replies = await Promise.all([verify(email, code), verify(email, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await verify(email, code)).body.message).toBe('Code invalid or expired');
  });

  test('last ten minutes, and belong to one address', async () => {
    const email = newEmail();
    const stale = await mailedCode(email);
    now += 10 * MINUTE;
    expect((await verify(email, stale)).status).toBe(400);
    const code = await mailedCode(email);
    now += 10 * MINUTE - 1;
    expect((await verify(newEmail(), code)).status).toBe(400);
    expect((await verify(email, '000000')).status).toBe(400);
    expect((await verify(email, code)).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right one gets %i', async (tries, status) => {
    const email = newEmail();
    const code = await mailedCode(email);
    await Promise.all(Array.from({ length: tries }, () => verify(email, wrong(code))));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('a mailbox gets five an hour', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 5; sent++) await mailedCode(email);
    now += 5 * MINUTE;
    const { status, headers, body } = await post(paths.requestCode, { email });
    expect([status, headers.get('retry-after')]).toEqual([429, '3300']);
    expect(body.message).toBe(
      'Too many codes for this address. Use the last one that was sent, or try again in 55 min',
    );
    now += 55 * MINUTE;
    await mailedCode(email);
  });

  test('a mailbox gets twenty wrong guesses a day', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 4; sent++) {
      const code = await mailedCode(email);
      for (let tries = 0; tries < 5; tries++) await verify(email, wrong(code));
    }
    now += 23 * HOUR;
    expect((await verify(email, '123456')).status).toBe(429);
    now += HOUR;
    expect((await verify(email, await mailedCode(email))).status).toBe(200);
  });

  test('a failed send is an error', async () => {
    const { status, body } = await post(paths.requestCode, { email: 'nobody@bounce.example' });
    expect([status, body.code]).toEqual([502, 'mail_failed']);
  });

  test('an address stays text: it adds no recipient, header or SQL', async () => {
    for (const email of ['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
      expect((await post(paths.requestCode, { email })).status).toBe(400);
    }
    const email = "o'neill'--@example.com";
    expect((await verify(email, await mailedCode(email))).body.email).toBe(email);
    expect(smtp.mails.at(-1)!.to).toEqual([email]);
  });

  test('an address that never became an account is forgotten after a day', async () => {
    const [stranger, member] = [newEmail(), (await server.signIn()).email];
    await mailedCode(stranger);
    await upkeep(server.context);
    expect(await mailbox(stranger)).toBeDefined();
    now += DAY;
    await upkeep(server.context);
    expect([await mailbox(stranger), (await mailbox(member))?.email]).toEqual([undefined, member]);
  });
});

describe('passwords', () => {
  test('are set with a code, and a reset signs the other devices out', async () => {
    const { email, token: otherDevice, userId } = await server.signIn();
    const noCode = await post(paths.setPassword, {
      email,
      code: '123456',
      password: 'long enough',
    });
    expect(noCode.body.code).toBe('invalid_code');

    const described = async () =>
      (await caller(server, otherDevice).call('GET', paths.account)).body;
    expect(await described()).toEqual({ hasPassword: false });
    await setPassword(email, 'cafe\u0301 crimps');
    expect(await described()).toEqual({ hasPassword: true });
    expect(await pullStatus(otherDevice)).toBe(200);
    expect((await signIn(email, 'caf\u00e9 crimps')).body.userId).toBe(userId);
    expect((await mailbox(email))?.password_hash).toMatch(/^scrypt\$32768\$.*\$4$/);

    const { token } = (await setPassword(email, 'another one')).body;
    expect([await pullStatus(otherDevice), await pullStatus(token)]).toEqual([401, 200]);
    const [old, stranger] = [
      await signIn(email, 'caf\u00e9 crimps'),
      await signIn(newEmail(), 'x'),
    ];
    expect([old.status, old.body]).toEqual([400, stranger.body]);
  });

  test('a mailbox gets ten wrong ones an hour, even when they come together', async () => {
    const email = newEmail();
    const replies = await Promise.all(Array.from({ length: 12 }, () => signIn(email, 'guess')));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });
});

describe('tokens', () => {
  test('expire after a day, and are renewable for ninety', async () => {
    const [used, left] = [await server.signIn(), await server.signIn()];
    now += DAY;
    expect(await pullStatus(used.token)).toBe(401);
    now += 89 * DAY - 1;
    const { token } = (await renew(used.token)).body;
    now += 1;
    expect([await pullStatus(token), await pullStatus(used.token)]).toEqual([200, 401]);
    expect((await renew(left.token)).status).toBe(401);
  });

  test('a renewal can be repeated until the new token is in use', async () => {
    const { token: old } = await server.signIn();
    const [first, twin] = await Promise.all([renew(old), renew(old)]);
    now += 7 * DAY;
    expect([twin.body, (await renew(old)).body]).toEqual([first.body, first.body]);
    now += HOUR;
    expect(await pullStatus(first.body.token)).toBe(200);
    expect((await renew(old)).status).toBe(401);
  });

  test('signing out revokes one token for good, and can be repeated', async () => {
    const { token, email } = await server.signIn();
    const other = await server.signIn(email);
    const signOut = async () => (await caller(server, token).post(paths.signOut)).status;
    expect([await signOut(), await signOut()]).toEqual([204, 204]);
    expect([await pullStatus(token), (await renew(token)).status]).toEqual([401, 401]);
    expect(await pullStatus(other.token)).toBe(200);
  });

  test('neither they nor codes are stored or logged in the clear', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const plainHash = createHash('sha256').update(code).digest('hex');
    expect(JSON.stringify((await mailbox(email))?.codes)).not.toMatch(
      new RegExp(`"${code}"|${plainHash}`),
    );
    const { token, userId } = (await verify(email, code)).body;
    await pullStatus(token);
    const kept = (await server.backup(userId)).json + server.logs.join();
    expect(kept).toContain(createHash('sha256').update(token).digest('hex'));
    expect(kept).not.toContain(token.split('.')[1]);
    expect(server.logs.join()).not.toContain(email);
  });
});

test('ALLOWED_EMAILS keeps others from signing in and syncing, but not from deleting their account', async () => {
  const env = { ALLOWED_EMAILS: 'Me@example.com, @club.example' };
  const closed = await startTestServer({ database: server.database, env, clock: () => now });
  const ask = async (email: string) =>
    (await caller(closed).post(paths.requestCode, { email })).status;
  const emails = ['me@example.com', 'x@club.example', 'you@example.com', 'x@notclub.example'];
  expect(await Promise.all(emails.map(ask))).toEqual([200, 200, 403, 403]);
  const { token } = await server.signIn();
  now += DAY;
  const removed = caller(closed, (await caller(closed, token).post(paths.renew)).body.token);
  expect((await removed.pull()).status).toBe(403);
  expect((await removed.call('DELETE', paths.account)).status).toBe(204);
  await closed.close();
});
