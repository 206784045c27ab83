import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { notices } from '@logbook/client/account/accountState';
import * as actions from '@logbook/client/account/signIn';
import { setPhoto } from '@logbook/client/photos/problemPhoto';
import { archiveProblems } from '@logbook/client/problems/archive';
import { httpBackend } from '@logbook/client/services/httpBackend';
import { paths } from '@logbook/core/protocol/paths';
import { FIRST_CURSOR } from '@logbook/core/protocol/sync';
import { DAY } from '@logbook/core/time';
import { startTestServer, type TestServer } from '@logbook/server/testing/server';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Phone } from './phone';

const HOME = 'https://home.example';
const ELSEWHERE = 'https://elsewhere.example';
const offline = () => Promise.reject(new TypeError('Network request failed'));
const newAddress = () => `${randomUUID()}@example.com`;

let server: TestServer;
let ahead = 0;
beforeAll(async () => {
  server = await startTestServer({ clock: () => Date.now() + ahead });
});
afterAll(() => server.close());

const newPhone = () => new Phone(server.fetch).launch();

async function signIn(phone: Phone, email: string, at = HOME) {
  await phone.accounts.admit(at, await server.signIn(email));
}

async function signedIn(email = newAddress()) {
  const phone = await newPhone();
  await signIn(phone, email);
  await phone.reach('open');
  return phone;
}

async function withoutAccount(note: string) {
  const phone = await newPhone();
  await phone.accounts.startWithoutAccount();
  await phone.log(note);
  return phone;
}

const isRevoked = (token: string) =>
  httpBackend(HOME, server.fetch)
    .sync(token)
    .pull(FIRST_CURSOR)
    .then(
      () => false,
      ({ code }) => code === 'unauthorized',
    );

describe('signing in', () => {
  test('sends nothing to a home server in the clear until the climber agrees', async () => {
    const phone = await newPhone();
    const typed = {
      server: 'http://192.168.1.20',
      email: newAddress(),
      code: '',
      password: 'two words',
    };
    phone.allowPlainHttp = () => Promise.reject(new Error('Declined'));
    await expect(actions.requestCode(phone.accounts, typed)).rejects.toThrow('Declined');
    await expect(actions.signInWithPassword(phone.accounts, typed)).rejects.toThrow('Declined');
    expect(phone.requests).toEqual([]);
    await actions.requestCode(phone.accounts, { ...typed, server: 'http://localhost:3000' });
    await signIn(phone, typed.email, typed.server);
    await expect(actions.requestCode(phone.accounts, typed)).resolves.toBeDefined();
  });

  test('takes a code, then a password that was set with another', async () => {
    const email = newAddress();
    const phone = await newPhone();
    const typed = {
      server: 'home.example/',
      email: ` ${email.toUpperCase()}`,
      password: 'two words',
    };
    const withCode = async () => {
      await actions.requestCode(phone.accounts, { ...typed, code: '' });
      return { ...typed, code: server.codeFor(email) };
    };
    await actions.signInWithCode(phone.accounts, await withCode());
    const { opened } = await phone.reach('open');
    expect(opened.connection?.account).toMatchObject({ server: HOME, email });
    await actions.setPassword(phone.accounts, await withCode());
    await phone.log();
    await phone.sync();

    const second = await newPhone();
    await actions.signInWithPassword(second.accounts, { ...typed, code: '' });
    await second.reach('open');
    expect(await second.notes()).toEqual(['Left heel']);
  });

  test('the cached logbook opens while the server never answers', async () => {
    const phone = await signedIn();
    await phone.log();
    phone.network = () => new Promise(() => {});
    await phone.launch();
    expect(await phone.notes()).toEqual(['Left heel']);
  });

  test('a restore that was cut short is never shown, and goes on at the next start', async () => {
    const email = newAddress();
    const first = await signedIn(email);
    await first.log();
    await first.sync();
    const phone = await newPhone();
    phone.network = offline;
    await signIn(phone, email);
    expect((await phone.launch()).phase).toBe('restoring');
    phone.network = server.fetch;
    await (await phone.launch()).reach('open');
    expect(await phone.notes()).toEqual(['Left heel']);
  });

  test('cancelling a restore goes back to the logbook that was open', async () => {
    const phone = await withoutAccount('Mine');
    phone.network = offline;
    await signIn(phone, newAddress());
    await phone.accounts.cancelRestore();
    expect(await phone.notes()).toEqual(['Mine']);
    expect(phone.secret).toBeNull();
  });
});

describe('the token', () => {
  test('is renewed when it expires, and the new one survives a restart', async () => {
    const phone = await signedIn();
    await phone.sync();
    ahead += 2 * DAY;
    await phone.sync();
    await (await phone.launch()).sync();
    expect(phone.requests.filter(({ url }) => url.endsWith(paths.renew))).toHaveLength(1);
  });

  test('past renewal, logging goes on and signing in again keeps the logbook open', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    const { opened } = phone;
    ahead += 91 * DAY;
    await phone.log('Late');
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorized' });
    await signIn(phone, email);
    expect(phone.opened).toBe(opened);
    await phone.sync();
    expect(await (await signedIn(email)).notes()).toEqual(['Late']);
  });

  test('goes only to the server that issued it', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    const homeSecret = phone.secret!;
    await signIn(phone, email, ELSEWHERE);
    await phone.reach('open');
    phone.secret = homeSecret;
    await phone.launch();
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorized' });
    const sentTo = phone.requests.filter(({ token }) => token === JSON.parse(homeSecret).token);
    expect(new Set(sentTo.map(({ url }) => new URL(url).origin))).toEqual(new Set([HOME]));
  });
});

describe('signing out', () => {
  test('syncs, leaves no text on the device and revokes the token', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    const { token } = JSON.parse(phone.secret!);
    await phone.log('Secret beta');
    expect(phone.holds('Secret beta')).toBe(true);
    writeFileSync(phone.exportPath, 'Secret beta');
    expect(await phone.accounts.signOut()).toBe(true);
    expect([phone.holds('Secret beta'), phone.holds(email), phone.secret]).toEqual([
      false,
      false,
      null,
    ]);
    await vi.waitUntil(() => isRevoked(token), { timeout: 60_000 });
    expect((await phone.launch()).phase).toBe('signedOut');
    expect(await (await signedIn(email)).notes()).toEqual(['Secret beta']);
  });

  test('is refused offline even with nothing pending, as the server may have lost rows', async () => {
    const phone = await signedIn();
    await phone.sync();
    phone.network = offline;
    expect(await phone.accounts.signOut()).toBe(false);
    expect(phone.phase).toBe('open');
  });

  test('is refused while the server refuses a row', async () => {
    const phone = await signedIn();
    const { attempt } = await phone.log();
    await phone.opened.logbook.write((tx) => tx.put('attempts', [{ ...attempt, quality: 9 }]));
    expect(await phone.accounts.signOut()).toBe(false);
  });

  test('offline, it keeps no token or export, and revokes the token at a later start', async () => {
    const phone = await signedIn();
    const { token } = JSON.parse(phone.secret!);
    writeFileSync(phone.exportPath, 'Exported');
    phone.network = offline;
    await phone.accounts.signOutKeepingCopy();
    expect([phone.secret, phone.holds(token), phone.holds('Exported')]).toEqual([
      null,
      false,
      false,
    ]);
    const proof = phone.requests.at(-1)!.token!;
    expect([await isRevoked(token), await isRevoked(proof)]).toEqual([false, true]);

    phone.network = server.fetch;
    await phone.launch();
    await vi.waitUntil(() => !phone.holds(proof), { timeout: 60_000 });
    expect(await isRevoked(token)).toBe(true);
  });

  test('a kept copy opens for its own account alone', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    phone.network = offline;
    await phone.log('Unsynced');
    await phone.accounts.signOutKeepingCopy();
    phone.network = server.fetch;
    expect((await phone.launch()).phase).toBe('signedOut');
    await signIn(phone, newAddress());
    await phone.reach('open');
    expect(await phone.notes()).toEqual([]);
    await phone.accounts.signOut();
    await phone.accounts.startWithoutAccount();
    expect(await phone.notes()).toEqual([]);
    await signIn(phone, email);
    expect(await phone.notes()).toEqual(['Unsynced']);
  });

  test('accounts used one after another share one file and none of its rows', async () => {
    const phone = await newPhone();
    for (const note of ['First', 'Second', 'Third']) {
      await signIn(phone, newAddress());
      await phone.reach('open');
      await phone.log(note);
      expect(await phone.notes()).toEqual([note]);
      await phone.accounts.signOut();
    }
    expect(phone.fileNames()).toEqual(['device.db', 'logbook-1.db']);
  });

  test('a late "account deleted" for the last account leaves the next one alone', async () => {
    const phone = await signedIn();
    await phone.sync();
    const reply = Promise.withResolvers<Response>();
    const asked = Promise.withResolvers<void>();
    phone.network = () => (asked.resolve(), reply.promise);
    const round = phone.sync().catch(() => 'dropped');
    await asked.promise;
    phone.network = server.fetch;
    await phone.accounts.signOutKeepingCopy();
    expect(await round).toBe('dropped');
    await signIn(phone, newAddress());
    await phone.reach('open');
    reply.resolve(Response.json({ code: 'account_deleted', message: '' }, { status: 410 }));
    await phone.log('Safe');
    await phone.sync();
    expect(await phone.notes()).toEqual(['Safe']);
  });
});

describe('deleting the account', () => {
  test('erases this device at once and another at its next sync', async () => {
    const email = newAddress();
    const [phone, tablet] = [await signedIn(email), await signedIn(email)];
    await phone.log('Secret beta');
    await phone.sync();
    await tablet.sync();
    await phone.accounts.deleteEverything();
    expect(phone.accounts.getState()).toEqual({ phase: 'signedOut', notice: notices.deleted });
    await tablet.sync().catch(() => {});
    expect((await tablet.reach('signedOut')).notice).toBe(notices.deletedElsewhere);
    expect([phone, tablet].filter((device) => device.holds('Secret beta'))).toEqual([]);
    expect(await (await signedIn(email)).notes()).toEqual([]);
  });

  test.each([
    ['no network', offline],
    ['a 410 from a proxy', async () => new Response('Gone', { status: 410 })],
    ['a web page', async () => new Response('<html>')],
  ])('%s erases nothing', async (_, network) => {
    const phone = await signedIn();
    await phone.log();
    phone.network = network;
    await expect(phone.accounts.deleteEverything()).rejects.toThrow();
    await expect(phone.sync()).rejects.toThrow();
    expect(await (await phone.launch()).notes()).toEqual(['Left heel']);
  });
});

describe('moving a logbook into the account', () => {
  test('is offered, may be declined, and stays on offer', async () => {
    const phone = await withoutAccount('Mine');
    await signIn(phone, newAddress());
    const { offer, connection } = await phone.reach('offering');
    expect(offer.contents).toEqual({
      gyms: 1,
      problems: 1,
      sessions: 1,
      attempts: 1,
      absentPhotos: 0,
    });
    await phone.accounts.declineOffer();
    expect(await (await phone.launch()).notes()).toEqual([]);
    expect(await phone.accounts.offers(connection.account)).toEqual([offer]);
  });

  test('is offered when the same address has a new account id', async () => {
    const email = newAddress();
    const [phone, tablet] = [await signedIn(email), await signedIn(email)];
    phone.network = offline;
    await phone.log('Mine');
    await phone.accounts.signOutKeepingCopy();
    await tablet.accounts.deleteEverything();
    phone.network = server.fetch;
    await signIn(phone, email);
    await phone.accounts.acceptOffer((await phone.reach('offering')).offer);
    await phone.sync();
    expect(await (await signedIn(email)).notes()).toEqual(['Mine']);
  });

  test('to another server, the offer counts the photos that are only on the old one', async () => {
    const email = newAddress();
    const tablet = await signedIn(email);
    const { problemId } = (await tablet.log()).attempt;
    const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 1);
    await tablet.opened.logbook.write(setPhoto, problemId, { full: jpeg, thumbnail: jpeg });
    await tablet.opened.logbook.write(archiveProblems, [problemId]);
    await tablet.sync();
    const phone = await signedIn(email);
    await signIn(phone, email, ELSEWHERE);
    expect((await phone.reach('offering')).offer.contents.absentPhotos).toBe(1);
  });

  test('loses and doubles nothing, at whichever write the app dies', async () => {
    for (let writes = 0, finished = false; !finished; writes++) {
      const email = newAddress();
      const tablet = await signedIn(email);
      await tablet.log('Theirs');
      await tablet.sync();
      const phone = await withoutAccount('Mine');
      await signIn(phone, email);
      const { offer } = await phone.reach('offering');

      phone.writesLeft = writes;
      void phone.accounts.acceptOffer(offer).then(() => (finished = true));
      await vi.waitUntil(() => finished || phone.writesLeft < 0, { interval: 1, timeout: 60_000 });
      if ((await phone.launch()).phase === 'offering') await phone.accounts.acceptOffer(offer);

      await phone.sync();
      await tablet.sync();
      expect(await tablet.notes()).toEqual(['Mine', 'Theirs']);
      expect(await tablet.opened.logbook.read((db) => db.count('gyms'))).toBe(1);
      expect(await phone.accounts.signOut()).toBe(true);
      expect(phone.holds('Mine')).toBe(false);
    }
  });
});
