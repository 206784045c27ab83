import { rateAttempt } from '@logbook/client/attempts/logAttempt';
import { deleteAttempt } from '@logbook/client/history/editAttempts';
import { setAutoEndMinutes } from '@logbook/client/settings/settings';
import { loadHasPulled } from '@logbook/client/sync/cursor';
import { loadBadgeCount, loadSyncDetails } from '@logbook/client/sync/waiting';
import { seedGym } from '@logbook/client/testing/device';
import { ServiceError } from '@logbook/core/protocol/errors';
import { DAY, HOUR, SECOND } from '@logbook/core/time';
import { startTestServer } from '@logbook/server/testing/server';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  converge,
  joinDevice,
  loadEverything,
  loadVisibleAttempts,
  twoDevices,
} from './support/devices';
import { logMany } from './support/logMany';
import { accountOn, useServer } from './support/server';

const server = useServer();
let account, phone, tablet, logNew, gym, blue;

beforeEach(async () => {
  account = await server.newAccount();
  ({ phone, tablet, logNew, gym, blue } = await twoDevices(account));
});

const offline = () => Promise.reject(new ServiceError('offline'));

/** Lets this many calls through, and then the connection is gone. */
const failingAfter =
  (calls, method) =>
  (...args) =>
    calls-- > 0 ? method(...args) : offline();

const pagesOf = (rows) => (since) => account.service.pull(since, rows);

describe('every row arrives', () => {
  it('late offline push', async () => {
    const lastWeek = await logNew(phone);
    tablet.clock.now += 7 * DAY;
    const today = await logNew(tablet);
    await tablet.sync();
    await tablet.sync();
    phone.clock.now = tablet.clock.now;
    await phone.sync();
    await tablet.sync();
    expect(await tablet.read(loadVisibleAttempts)).toEqual([lastWeek.id, today.id]);
  });

  it('concurrent pushes committing out of order', async () => {
    const writers = await Promise.all(Array.from({ length: 8 }, () => joinDevice(account)));
    const logged = [];
    async function climb(device, index) {
      await device.sync();
      for (let go = 0; go < 3; go++) {
        // Long and short pushes, so that one which starts later can finish first.
        await logMany(device, logNew, index % 2 ? 40 : 1);
        await device.sync();
      }
      logged.push(...(await device.live('attempts')).map(({ id }) => id));
    }
    let climbing = true;
    const reading = (async () => {
      while (climbing) await tablet.sync();
    })();
    await Promise.all(writers.map(climb));
    climbing = false;
    await reading;
    await tablet.sync();
    expect(new Set(logged).size).toBe(3 * 4 * 41);
    expect(await tablet.read(loadVisibleAttempts)).toEqual([...new Set(logged)].sort());
  });

  it('clock an hour fast', async () => {
    tablet.clock.now += HOUR;
    const early = await logNew(tablet);
    await converge(account, tablet, phone);
    await phone.write(rateAttempt, early.id, 4);
    const later = await logNew(phone);
    await converge(account, phone, tablet);
    expect(await tablet.find('attempts', early.id)).toMatchObject({ quality: 4 });
    expect(await tablet.read(loadVisibleAttempts)).toContain(later.id);
  });

  it('equal timestamps at a page edge', async () => {
    await logMany(phone, logNew, 10);
    await phone.sync();
    await tablet.sync({ pull: pagesOf(3) });
    expect(await tablet.read(loadVisibleAttempts)).toHaveLength(10);
  });

  it('child in an earlier batch than its parent', async () => {
    const attempt = await logNew(phone);
    await account.service.push([{ entity: 'attempts', row: attempt }], null);
    await tablet.sync();
    expect(await tablet.live('attempts')).toEqual([attempt]);
    await converge(account, phone, tablet);
    expect(await tablet.read(loadVisibleAttempts)).toEqual([attempt.id]);
    expect(await tablet.notices()).toEqual([]);
  });

  it('edit during a push', async () => {
    const { id } = await logNew(phone);
    const push = vi.fn(offline).mockImplementationOnce(async (rows, tag) => {
      const reply = await account.service.push(rows, tag);
      await phone.write(rateAttempt, id, 5);
      return reply;
    });
    await expect(phone.sync({ push })).rejects.toMatchObject({ code: 'offline' });
    expect(await phone.read(loadBadgeCount)).toBe(1);
    await converge(account, phone, tablet);
    expect(await tablet.find('attempts', id)).toMatchObject({ quality: 5 });
  });

  it('a lost reply doubles nothing', async () => {
    const { id } = await logNew(phone);
    const push = (rows, tag) => account.service.push(rows, tag).then(offline);
    await expect(phone.sync({ push })).rejects.toThrow();
    await converge(account, phone, tablet);
    expect(await tablet.read(loadVisibleAttempts)).toEqual([id]);
  });

  it('a push that breaks off goes on from there, in batches of 200', async () => {
    await logMany(phone, logNew, 448);
    await expect(phone.sync({ push: failingAfter(1, account.service.push) })).rejects.toThrow();
    await tablet.sync();
    expect(await tablet.read(loadVisibleAttempts)).toHaveLength(198);
    const push = vi.fn(account.service.push);
    await phone.sync({ push });
    expect(push.mock.calls.map(([rows]) => rows.length)).toEqual([200, 50]);
  });

  it('a first pull shows its progress, and goes on from where it broke off', async () => {
    await logMany(phone, logNew, 11);
    await phone.sync();
    const newPhone = await joinDevice(account);
    const onProgress = vi.fn();
    const pull = failingAfter(2, pagesOf(5));
    await expect(newPhone.sync({ pull }, { onProgress })).rejects.toThrow();
    expect(await newPhone.read(loadHasPulled)).toBe(false);
    await newPhone.sync({ pull: pagesOf(5) }, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
    expect(await newPhone.read(loadHasPulled)).toBe(true);
    expect(await newPhone.read(loadEverything)).toEqual(await phone.read(loadEverything));
  });

  it('a device doesn’t download its own push, and an empty pull refreshes no screen', async () => {
    await logNew(phone);
    await phone.sync();
    const pull = vi.fn(account.service.pull);
    await phone.sync({ pull });
    expect((await pull.mock.results[0].value).rows).toEqual({});
    const written = [];
    for (const { logbook } of [phone, tablet])
      logbook.subscribe(({ writes }) => written.push(...writes));
    phone.clock.now += 1;
    await phone.sync();
    expect(written).toEqual(['lastSyncedAt']);
    await tablet.sync();
    expect(written).toContain('attempts');
  });

  it('the auto-end setting is one row for all devices', async () => {
    await phone.write(setAutoEndMinutes, 30);
    tablet.clock.now += SECOND;
    await tablet.write(setAutoEndMinutes, 90);
    await converge(account, tablet, phone);
    expect(await phone.live('settings')).toMatchObject([{ autoEndMinutes: 90 }]);
  });
});

describe('a refusal loses nothing', () => {
  it.each([
    ['a NUL', 'a\0b'],
    ['a lone surrogate', 'a\ud83db'],
  ])('%s in text', async (_, label) => {
    await expect(logNew(phone, { label })).rejects.toThrow('can’t be stored');

    // As if an app with a fault had let it through.
    const [spoilt, sound] = [await logNew(phone), await logNew(phone)];
    const spoil = ({ entity, row }) => ({
      entity,
      row: row.id === spoilt.problemId ? { ...row, label } : row,
    });
    await phone.sync({ push: (rows, tag) => account.service.push(rows.map(spoil), tag) });
    await tablet.sync();
    expect(await tablet.read(loadVisibleAttempts)).toEqual([sound.id]);
    expect(await phone.read(loadVisibleAttempts)).toEqual([spoilt.id, sound.id]);
    expect(await phone.read(loadBadgeCount)).toBe(1);
    expect((await phone.read(loadSyncDetails)).refused).toEqual([
      { what: '1 problem', reason: expect.stringContaining('can’t be stored') },
    ]);

    const push = vi.fn(account.service.push);
    await phone.sync({ push });
    expect(push).not.toHaveBeenCalled();
    await phone.sync({}, { retryRefused: true });
    expect((await phone.read(loadSyncDetails)).refused).toEqual([]);
    await converge(account, phone, tablet);
  });

  it('a full account keeps its new rows on the device, and can still delete', async () => {
    const small = await startTestServer({ database: server.database, env: { MAX_ROWS: '10' } });
    onTestFinished(() => small.close());
    const { phone, tablet, logNew } = await twoDevices(await accountOn(small));
    const first = await logNew(phone);
    await phone.sync();
    const second = await logNew(phone);
    await phone.write(deleteAttempt, first.id);
    await expect(phone.sync()).rejects.toMatchObject({ code: 'quota_exceeded' });
    expect(await phone.read(loadVisibleAttempts)).toEqual([second.id]);
    expect((await phone.read(loadSyncDetails)).waiting).toEqual(['1 attempt']);
    await tablet.sync();
    expect(await tablet.live('attempts')).toEqual([]);
  });

  it('a revoked token', async () => {
    const { id } = await logNew(phone);
    await account.signOut();
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await phone.read(loadVisibleAttempts)).toEqual([id]);
  });
});

describe('the server changes under a device', () => {
  it('server restored from backup', async () => {
    const doomed = await logNew(phone);
    await converge(account, phone, tablet);
    const backup = await account.backup();
    const since = await logNew(phone);
    await phone.write(deleteAttempt, doomed.id);
    await phone.sync();
    await account.restore(backup);
    // The revision is past the phone's again before the phone next asks.
    await logMany(tablet, logNew, 20);
    await tablet.sync();

    const push = vi.fn(account.service.push);
    await phone.sync({ push });
    const resent = push.mock.calls.flatMap(([rows]) => rows.map(({ row }) => row.id));
    expect(resent).toEqual([
      since.problemId,
      since.sessionId,
      since.id,
      doomed.id,
      doomed.problemId,
    ]);
    await converge(account, phone, tablet);
    const visible = await tablet.read(loadVisibleAttempts);
    expect(visible).toHaveLength(21);
    expect(visible).toContain(since.id);
    expect(await phone.notices()).toEqual([expect.stringContaining('restored from a backup')]);
  });

  it('account deleted elsewhere', async () => {
    await logNew(tablet);
    await account.remove();
    await expect(tablet.sync()).rejects.toMatchObject({ code: 'account_deleted' });
  });

  it('another user’s row id', async () => {
    const other = await server.newAccount();
    const stranger = await joinDevice(other);
    await stranger.write((tx) =>
      tx.put('gyms', [{ ...gym, name: 'Mine', updatedAt: tx.now + DAY }]),
    );
    await stranger.write((tx) => tx.remove('gradeLevels', [blue]));
    await converge(other, stranger);
    await converge(account, phone);
    expect(await phone.live('gyms')).toEqual([gym]);
    expect(await phone.find('gradeLevels', blue.id)).toEqual(blue);
    expect(await stranger.live('gyms')).toMatchObject([{ name: 'Mine' }]);
    expect(await stranger.live('areas')).toEqual([]);
  });

  it('a reply that arrives after sync was stopped is dropped', async () => {
    await tablet.write(seedGym, 'Quarry');
    await tablet.sync();
    const stopping = new AbortController();
    const pull = (since) => account.service.pull(since).finally(() => stopping.abort());
    await expect(phone.sync({ pull }, { signal: stopping.signal })).rejects.toThrow('stopped');
    expect(await phone.live('gyms')).toEqual([gym]);
  });
});
