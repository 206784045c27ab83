import * as actions from '@logbook/client/account/signIn';
import { paths } from '@logbook/core/protocol/paths';
import { DAY } from '@logbook/core/time';
import { describe, expect, test, vi } from 'vitest';
import {
  ELSEWHERE,
  HOME,
  advanceServerClock,
  isRevoked,
  newAddress,
  newPhone,
  offline,
  server,
  signIn,
  signedIn,
  withoutAccount,
} from './homeServer';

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

  test('a code is still awaited after a restart, until it is used', async () => {
    const phone = await newPhone();
    const typed = { server: HOME, email: newAddress(), code: '', password: '' };
    await actions.requestCode(phone.accounts, typed);
    expect((await phone.launch()).accounts.awaitedCode).toMatchObject({
      server: HOME,
      email: typed.email,
    });
    await actions.signInWithCode(phone.accounts, { ...typed, code: server.codeFor(typed.email) });
    expect(phone.accounts.awaitedCode).toBeNull();
  });

  test('at an address with only a web site, it asks for the server’s', async () => {
    const phone = await newPhone();
    phone.network = async () => new Response('<html>', { status: 405 });
    const typed = { server: HOME, email: newAddress(), code: '', password: '' };
    await expect(actions.requestCode(phone.accounts, typed)).rejects.toMatchObject({
      fields: { server: expect.stringContaining('Enter the address') },
    });
  });

  test('the cached logbook opens while the server never answers', async () => {
    const phone = await signedIn();
    await phone.log();
    phone.network = () => new Promise(() => {});
    await phone.launch();
    expect(await phone.notes()).toEqual(['Left heel']);
  });

  test('a first sync that was cut short is never shown, and goes on at the next start', async () => {
    const email = newAddress();
    const first = await signedIn(email);
    await first.log();
    await first.sync();
    const phone = await newPhone();
    phone.network = offline;
    await signIn(phone, email);
    expect((await phone.launch()).phase).toBe('firstSync');
    phone.network = server.fetch;
    await (await phone.launch()).reach('open');
    expect(await phone.notes()).toEqual(['Left heel']);
  });

  test('cancelling the first sync goes back to the logbook that was open', async () => {
    const phone = await withoutAccount('Mine');
    phone.network = offline;
    await signIn(phone, newAddress());
    await phone.accounts.cancelFirstSync();
    expect(await phone.notes()).toEqual(['Mine']);
    expect(phone.secret).toBeNull();
  });
});

describe('the token', () => {
  test('is renewed when it expires, and the new one survives a restart', async () => {
    const phone = await signedIn();
    await phone.sync();
    advanceServerClock(2 * DAY);
    await phone.sync();
    await (await phone.launch()).sync();
    expect(phone.requests.filter(({ url }) => url.endsWith(paths.renew))).toHaveLength(1);
  });

  test('past renewal, logging goes on and signing in again keeps the logbook open', async () => {
    const email = newAddress();
    const phone = await signedIn(email);
    const { opened } = phone;
    advanceServerClock(91 * DAY);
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

test.each([200, 401, 403, 404, 410, 511])(
  'captive portal: its %i page means that the server can’t be reached',
  async (status) => {
    const phone = await signedIn();
    await phone.log();
    phone.network = async () => new Response('<h1>Gym Wi-Fi</h1>', { status });
    await expect(phone.sync()).rejects.toThrow('The server can’t be reached');
    const { sync } = phone.opened.connection!;
    expect(sync.getStatus()).toMatchObject({ state: 'retrying', failure: { code: 'offline' } });
    phone.network = server.fetch;
    sync.wake();
    await vi.waitUntil(() => sync.getStatus().state === 'idle', { timeout: 60_000 });
  },
);

describe('over plain HTTP', () => {
  const AT_HOME = 'http://192.168.1.20';
  async function signedInAtHome(email = newAddress()) {
    const phone = await newPhone();
    await signIn(phone, email, AT_HOME);
    await phone.reach('open');
    await phone.log();
    await phone.sync();
    return phone;
  }
  const answering = (body: object, status: number) => async () => Response.json(body, { status });

  test.each([
    ['a wrong proof', answering({ proof: '0'.repeat(64) }, 200), 'couldn’t prove'],
    ['“deleted”', answering({ code: 'account_deleted', message: '' }, 410), 'couldn’t prove'],
    [
      'an older server’s 404',
      answering({ code: 'not_found', message: '' }, 404),
      'Update the server',
    ],
    ['a router’s page', async () => new Response('<html>'), 'can’t be reached'],
  ])(
    'an address that answers with %s gets no token, and erases nothing',
    async (_, network, said) => {
      const phone = await signedInAtHome();
      phone.requests.length = 0;
      phone.network = network;
      await expect(phone.sync()).rejects.toThrow(said);
      expect(phone.requests.filter(({ token }) => token)).toEqual([]);
      phone.network = server.fetch;
      await phone.sync();
      expect(await phone.notes()).toEqual(['Left heel']);
    },
  );

  test('a proof that was overheard can’t be used again', async () => {
    const phone = await signedInAtHome();
    let overheard: Response | undefined;
    phone.network = async (url, init) =>
      url.endsWith(paths.proveServer)
        ? (overheard ??= await server.fetch(url, init)).clone()
        : server.fetch(url, init);
    await expect(phone.sync().then(() => phone.sync())).rejects.toThrow('couldn’t prove');
  });

  test('the real server is told of a sign-out, and believed about a deletion', async () => {
    const email = newAddress();
    const phone = await signedInAtHome(email);
    const { token } = JSON.parse(phone.secret!);
    await phone.accounts.signOutKeepingCopy();
    await vi.waitUntil(() => isRevoked(token), { timeout: 60_000 });
    await (await signedIn(email)).accounts.deleteEverything();
    await phone.launch();
    await vi.waitUntil(() => !phone.holds(email), { timeout: 60_000 });
  });
});
