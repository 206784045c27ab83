import { globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openDevice } from '@logbook/client/testing/device';
import { exportOf, importInto, restoreInto } from '@logbook/client/testing/transfers';
import Papa from 'papaparse';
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
      const parse = (file) => Papa.parse(file.toString().trim(), { header: true });
      const [then, now] = [parse(csv), parse(await exportOf(logbook))];
      expect(now.meta.fields.slice(0, then.meta.fields.length)).toEqual(then.meta.fields);
      const filled = expect.stringMatching(/./);
      // Problems are numbered afresh, a level's rank counts only the levels that came along, and a
      // session that was open comes in ended.
      expect(now.data).toMatchObject(
        then.data.map((row) => ({
          ...row,
          problem: filled,
          grade_rank: filled,
          session_end: row.session_end || filled,
        })),
      );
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
