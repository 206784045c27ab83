import { globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openDevice } from '@logbook/client/testing/device';
import { exportOf, importInto, restoreInto } from '@logbook/client/testing/transfers';
import { describe, expect, test } from 'vitest';

const FIXTURES = join(import.meta.dirname, 'fixtures');

describe.each(globSync('*/export.csv', { cwd: FIXTURES }).map(dirname))(
  'the CSV export of version %s',
  (release) => {
    const [csv, backup] = ['export.csv', 'backup.zip'].map((name) =>
      readFileSync(join(FIXTURES, release, name)),
    );

    test('imports whole: today’s export of it only has more columns', async () => {
      const { logbook } = await openDevice();
      await importInto(logbook, csv);
      // Problems are numbered afresh, and a level's rank counts only the levels that came along.
      const lines = (file) =>
        file
          .toString()
          .replace(/,p\d+,(\w+),\d+,/g, ',$1,')
          .trimEnd()
          .split('\r\n');
      const [then, now] = [lines(csv), lines(await exportOf(logbook))];
      expect(now.map((line, index) => line.slice(0, then[index]?.length))).toEqual(then);
    });

    test('adds nothing to the logbook that it came from', async () => {
      const { logbook } = await openDevice();
      await restoreInto(logbook, backup);
      expect(await importInto(logbook, csv)).toMatchObject({
        problems: 0,
        attempts: 0,
        changes: 0,
      });
    });
  },
);
