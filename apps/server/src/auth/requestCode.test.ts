import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { paths } from '@logbook/core/protocol/paths';
import { DAY, MINUTE } from '@logbook/core/time';
import { caller } from '../../testing/caller';
import { startTestServer, type TestServer } from '../../testing/server';
import { startSmtp } from '../../testing/smtp';

let now = Date.UTC(2027, 0, 1);
let smtp: Awaited<ReturnType<typeof startSmtp>>;
let server: TestServer;
beforeAll(async () => {
  smtp = await startSmtp();
  server = await startTestServer({
    env: { SMTP_URL: smtp.url, ALLOWED_EMAILS: '*' },
    clock: () => now,
  });
});
afterAll(() => Promise.all([server.close(), smtp.close()]));

async function another(env: Record<string, string>) {
  const other = await startTestServer({ database: server.database, env, clock: () => now });
  onTestFinished(() => other.close());
  return other;
}
const newEmail = () => `${randomUUID()}@example.com`;
const ask = (email: string, on = server) => caller(on).post(paths.requestCode, { email });
const verify = (email: string, code: string, on = server) =>
  caller(on).post(paths.verifyCode, { email, code });
const lastMail = (email: string) => smtp.mails.findLast(({ to }) => to.includes(email))!.source;
const lastCode = (email: string) => /code is (\d+)/.exec(lastMail(email))![1];
async function guess(email: string, times: number, { code = '000000', on = server } = {}) {
  const replies = await Promise.all(Array.from({ length: times }, () => verify(email, code, on)));
  return replies.map(({ status }) => status);
}

test('lockout: after 20 wrong codes the mail has a long one, which nothing else voids', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 4; sent++) {
    await ask(email);
    expect(lastCode(email)).toHaveLength(6);
    await guess(email, 5);
  }
  expect(await guess(email, 1)).toEqual([429]);
  expect((await ask(email)).status).toBe(200);
  const code = lastCode(email);
  expect(code).toHaveLength(24);
  await guess(email, 30, { code: '0'.repeat(24) });
  await ask(email);
  now += 59 * MINUTE;
  expect((await verify(email, code)).status).toBe(200);
  expect((await verify(email, code)).status).toBe(400);

  now += DAY;
  await ask(email);
  expect(lastCode(email)).toHaveLength(6);
});

test('lockout: another request sends the same code, with no more tries at it', async () => {
  const [owner, guessed] = [newEmail(), newEmail()];
  for (const [email, wrongTries, status] of [
    [owner, 0, 200],
    [guessed, 1, 400],
  ] as const) {
    await ask(email);
    const code = lastCode(email);
    await guess(email, 4);
    await ask(email);
    await guess(email, wrongTries);
    expect([lastCode(email), (await verify(email, code)).status]).toEqual([code, status]);
  }
});

test('lockout: whatever a stranger has done, one request and the last code get the owner in', async () => {
  const on = await another({});
  const act = fc.constantFrom('ask', 'ask', 'plus', 'guess', 'guess', 'wait', 'owner');
  const burn = ['ask', 'ask', 'ask', 'ask', 'ask', 'guess'] as const;
  const waits = ['wait', 'wait', 'wait'] as const;
  await fc.assert(
    fc.asyncProperty(fc.array(act, { minLength: 20, maxLength: 30 }), async (acts) => {
      const email = newEmail();
      for (const one of [...acts, 'owner']) {
        if (one === 'wait') now += 11 * MINUTE;
        else if (one === 'guess') await guess(email, 5, { on });
        else await ask(one === 'plus' ? email.replace('@', '+x@') : email, on);
        if (one === 'owner') expect((await verify(email, on.codeFor(email), on)).status).toBe(200);
      }
    }),
    { numRuns: 5, endOnFailure: true, examples: [[[...burn, ...waits, 'ask', ...waits, ...burn]]] },
  );
});

test('lockout: a code from before the key changed doesn’t stand in the way of a new one', async () => {
  const email = newEmail();
  for (let sent = 0; sent < 5; sent++) await ask(email);
  const restarted = await another({ SECRET: 'another key, of 32 characters or more' });
  await ask(email, restarted);
  expect((await verify(email, restarted.codeFor(email), restarted)).status).toBe(200);
});

test('lockout: a mail that failed uses up no allowance and voids nothing', async () => {
  const email = newEmail();
  await ask(email);
  const broken = await another({
    SMTP_URL: smtp.url.replace('p%40ss', 'wrong'),
    ALLOWED_EMAILS: '*',
  });
  for (let tries = 0; tries < 5; tries++) expect((await ask(email, broken)).status).toBe(502);
  expect((await verify(email, lastCode(email))).status).toBe(200);
  await ask(email);
  expect(lastCode(email)).toHaveLength(6);
});

test('lockout: plus-addresses share one allowance, which keeps no account out', async () => {
  const inbox = newEmail();
  const plus = (tag: unknown) => inbox.replace('@', `+${tag}@`);
  await server.signIn(plus('gym'));
  const before = smtp.mails.length;
  const burst = await Promise.all(Array.from({ length: 30 }, (_, tag) => ask(plus(tag))));
  expect(smtp.mails.length - before).toBe(5);

  expect((await ask(plus('gym'))).body).toEqual(burst.find(({ status }) => status === 429)!.body);
  expect((await ask(inbox)).status).toBe(200);
  for (const email of [plus('gym'), inbox]) {
    expect((await verify(email, lastCode(email))).status).toBe(200);
  }
});

test('with mail on and no ALLOWED_EMAILS, accounts work, none is made, and only the mail tells', async () => {
  const closed = await another({ SMTP_URL: smtp.url });
  const [member, stranger] = [await server.signIn(), newEmail()];
  await ask(stranger);
  const fromWhenOpen = lastCode(stranger);

  const [known, unknown] = [await ask(member.email, closed), await ask(stranger, closed)];
  expect([unknown.status, unknown.body]).toEqual([200, known.body]);
  expect(lastMail(stranger)).toContain('takes no new accounts');
  expect(lastMail(stranger)).not.toContain('code is');
  expect((await verify(stranger, fromWhenOpen, closed)).body.code).toBe('invalid_code');
  expect((await verify(member.email, lastCode(member.email), closed)).status).toBe(200);
  expect((await caller(closed, member.token).pull()).status).toBe(200);
});
