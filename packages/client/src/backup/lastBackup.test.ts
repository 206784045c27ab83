import { DAY } from '@logbook/core/time';
import { expect, test } from 'vitest';
import { openDevice } from '../../testing/device';
import { loadLastBackup, recordBackup } from './lastBackup';

test('a backup is old after a week, or when its time is far ahead', async () => {
  const { clock, logbook } = await openDevice();
  const at = clock.now;
  expect(await logbook.read(loadLastBackup)).toEqual({ at: null, isOld: true });
  await recordBackup(logbook);
  for (const [days, isOld] of [
    [0, false],
    [6.9, false],
    [7, true],
    [-365, true],
  ]) {
    clock.now = at + days * DAY;
    expect(await logbook.read(loadLastBackup), `after ${days} days`).toEqual({ at, isOld });
  }
});

test('a backup doesn’t fail because its time can’t be stored', async () => {
  const { logbook } = await openDevice();
  await logbook.ports.sql.execute('PRAGMA query_only = ON');
  await recordBackup(logbook);
  expect(await logbook.read(loadLastBackup)).toEqual({ at: null, isOld: true });
});
