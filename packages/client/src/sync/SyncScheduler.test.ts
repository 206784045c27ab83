import { randomUUID } from 'node:crypto';
import { ServiceError } from '@logbook/core/protocol/errors';
import { MINUTE, SECOND } from '@logbook/core/time';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { LOCAL_CODE, localBackend } from '../services/local/localBackend';
import { SyncScheduler } from './SyncScheduler';
import { isAllSynced } from './waiting';

let logbook, scheduler, pull, push, afterRows;

const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);
const failWith = (code, details) => pull.mockRejectedValue(new ServiceError(code, details));

function setTimer(callback, delay) {
  const timer = setTimeout(callback, delay);
  return () => clearTimeout(timer);
}

/** The seconds between the next few rounds. */
async function gaps(count) {
  const seconds = [];
  while (seconds.length < count) {
    const before = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    seconds.push((Date.now() - before) / SECOND);
  }
  return seconds;
}

/** Makes the next call of a mock wait until the returned function is called. */
function hold(mock) {
  const { promise, resolve } = Promise.withResolvers();
  const usual = mock.getMockImplementation();
  mock.mockImplementationOnce((...args) => promise.then(() => usual(...args)));
  return resolve;
}

beforeEach(async () => {
  vi.useFakeTimers();
  const backend = localBackend(randomUUID);
  const { token, userId } = await backend.auth.verifyCode('climber@example.com', LOCAL_CODE);
  ({ logbook } = await openDevice({ userId }));
  pull = vi.fn(backend.sync(token).pull);
  push = vi.fn(backend.sync(token).push);
  afterRows = vi.fn(async () => {});
  scheduler = new SyncScheduler({ logbook, service: { pull, push }, setTimer, afterRows });
  scheduler.start();
  await pass(0);
});

afterEach(() => {
  scheduler.stop();
  vi.useRealTimers();
});

describe('a round runs', () => {
  it('at start and every minute', async () => {
    expect(pull).toHaveBeenCalledTimes(1);
    expect(await gaps(2)).toEqual([60, 60]);
    expect(pull).toHaveBeenCalledTimes(3);
    expect(scheduler.getStatus()).toEqual({ state: 'idle', failure: null, progress: null });
  });

  it('a second after a write, once for a burst of them', async () => {
    await logbook.write(seedGym, 'Harbour');
    await pass(SECOND - 1);
    await logbook.write(seedGym, 'Quarry');
    await pass(1);
    expect(push).toHaveBeenCalledTimes(1);
    expect(await logbook.read(isAllSynced)).toBe(true);
  });

  it('again for a write made too late for the round under way', async () => {
    const release = hold(afterRows);
    scheduler.wake();
    await pass(0);
    expect(scheduler.getStatus().state).toBe('finishing');
    await logbook.write(seedGym);
    release();
    await pass(SECOND);
    expect(await logbook.read(isAllSynced)).toBe(true);
  });

  it('after the one under way for "Sync now", and once for many taps', async () => {
    const release = hold(pull);
    scheduler.wake();
    await pass(0);
    const taps = Promise.all([scheduler.syncNow(), scheduler.syncNow()]);
    await pass(0);
    expect(pull).toHaveBeenCalledTimes(2);
    release();
    await taps;
    expect(pull).toHaveBeenCalledTimes(3);
  });
});

describe('after a failure', () => {
  it.each(['offline', 'timeout', 'server_error'])('%s backs off and keeps trying', async (code) => {
    failWith(code);
    await logbook.write(seedGym);
    expect(await gaps(6)).toEqual([1, 2, 8, 30, 60, 60]);
    expect(scheduler.getStatus()).toMatchObject({ state: 'retrying', failure: { code } });
    expect(await logbook.read(isAllSynced)).toBe(false);
    pull.mockReset();
    await gaps(1);
    expect(scheduler.getStatus()).toMatchObject({ state: 'idle', failure: null });
    expect(await logbook.read(isAllSynced)).toBe(true);
  });

  it('the failure shows without a break, so that it is announced once', async () => {
    failWith('offline');
    await expect(scheduler.syncNow()).rejects.toMatchObject({ code: 'offline' });
    const codes = new Set();
    scheduler.subscribe(() => codes.add(scheduler.getStatus().failure?.code));
    await gaps(3);
    expect([...codes]).toEqual(['offline']);
  });

  it('a write doesn’t cut the back-off short, and a reconnect does', async () => {
    failWith('offline');
    await gaps(3);
    await logbook.write(seedGym);
    await pass(29 * SECOND);
    expect(pull).toHaveBeenCalledTimes(4);
    scheduler.wake();
    await pass(0);
    expect(pull).toHaveBeenCalledTimes(5);
    expect(await gaps(1)).toEqual([2]);
  });

  it('a timeout is followed by smaller pages', async () => {
    pull.mockRejectedValueOnce(new ServiceError('timeout'));
    await gaps(3);
    expect(pull.mock.calls.map(([, limit]) => limit)).toEqual([2500, 500, 200, 500]);
  });

  it('a 429 is waited out', async () => {
    failWith('rate_limited', { retryAfter: 45 * SECOND });
    await gaps(1);
    scheduler.wake();
    await pass(0);
    expect(await gaps(1)).toEqual([45]);
  });

  it.each(['forbidden', 'account_deleted'])('%s halts sync', async (code) => {
    failWith(code);
    await gaps(1);
    await logbook.write(seedGym);
    scheduler.wake();
    await pass(60 * MINUTE);
    expect(pull).toHaveBeenCalledTimes(2);
    expect(scheduler.getStatus()).toMatchObject({ state: 'halted', failure: { code } });
    pull.mockReset();
    await scheduler.syncNow();
    expect(await logbook.read(isAllSynced)).toBe(true);
  });

  it.each(['quota_exceeded', 'unauthorized'])('%s is tried again at leisure', async (code) => {
    failWith(code);
    expect(await gaps(2)).toEqual([60, 300]);
  });

  it('of the work after the rows, the round is tried again', async () => {
    afterRows.mockRejectedValueOnce(new Error('disk full'));
    await expect(scheduler.syncNow()).rejects.toThrow('disk full');
    expect(scheduler.getStatus().failure.code).toBe('device');
    expect(await gaps(2)).toEqual([2, 60]);
  });
});

it('once stopped, it leaves the logbook and the timers alone', async () => {
  await logbook.write(seedGym);
  const release = hold(push);
  const round = scheduler.syncNow();
  await pass(0);
  scheduler.stop();
  release();
  await expect(round).rejects.toThrow('stopped');
  expect(await logbook.read(isAllSynced)).toBe(false);
  expect(afterRows.mock.calls[0][0].aborted).toBe(true);
  expect(vi.getTimerCount()).toBe(0);
});
