import { writeFileSync } from 'node:fs';
import { notices } from '@logbook/client/account/accountState';
import { keptCopies } from '@logbook/client/account/keptCopies';
import { paths } from '@logbook/core/protocol/paths';
import { describe, expect, test, vi } from 'vitest';
import {
  ELSEWHERE,
  isRevoked,
  newAddress,
  newPhone,
  offline,
  server,
  signIn,
  signedIn,
} from './homeServer';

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
    const proof = await vi.waitUntil(
      () => phone.requests.find(({ url }) => url.endsWith(paths.signOut))?.token,
      { timeout: 60_000 },
    );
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

  test('an unsynced logbook can be erased at once, or discarded later', async () => {
    const [phone, tablet] = [await signedIn(), await signedIn()];
    for (const device of [phone, tablet]) {
      device.network = offline;
      await device.log('Secret beta');
    }
    await phone.accounts.signOutAndErase();
    await tablet.accounts.signOutKeepingCopy();
    await tablet.accounts.discard(keptCopies(tablet.accounts.getCatalogue())[0]!);
    for (const device of [phone, tablet]) {
      expect([device.phase, device.holds('Secret beta')]).toEqual(['signedOut', false]);
    }
  });

  test('doesn’t happen once it has been called off', async () => {
    const phone = await signedIn();
    expect([await phone.accounts.signOut(AbortSignal.abort()), phone.phase]).toEqual([
      false,
      'open',
    ]);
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

  test('reaches an earlier logbook, a kept copy and a device with no token', async () => {
    const email = newAddress();
    const devices = [await signedIn(email), await signedIn(email), await signedIn(email)];
    const [phone, signedOut, tokenless] = devices;
    for (const device of devices) await device.log('Secret beta');
    await signedOut.accounts.signOutKeepingCopy();
    tokenless.secret = null;
    await expect((await tokenless.launch()).sync()).rejects.toMatchObject({ code: 'unauthorized' });
    await signIn(phone, email, ELSEWHERE);
    await phone.accounts.declineOffer((await phone.reach('offering')).offer);

    await phone.accounts.deleteEverything();
    signedOut.accounts.contactServers();
    tokenless.opened.connection!.sync.wake();
    const holding = () =>
      devices.map((device) => device.holds('Secret beta') || device.holds(email));
    await vi.waitFor(() => expect(holding()).toEqual([false, false, false]), 60_000);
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
