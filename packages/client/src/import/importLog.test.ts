import { entityNames } from '@logbook/core/entities/entities';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { importInto, logOf } from '../../testing/transfers';
import { logAttempt } from '../attempts/logAttempt';
import { loadGymLayout } from '../gyms/currentGym';
import { loadHistory } from '../problems/histories';
import { importLog } from './importLog';
import { loadPastImports } from './pastImports';
import { undoImport } from './undoImport';

const HEADINGS = 'Date,Gym,Wall,Grade,Name,Tries,Sent';
const ROWS = [
  '2026-09-01,Anchor,Roof,V1,,1,yes',
  '2026-09-01,Anchor,Roof,V1,,1,yes',
  '2026-09-01,Anchor,Roof,V1,,2,no',
  '2026-12-20,Anchor,Prow,V4,Big Fin,3,no',
  '2026-12-22,Beacon,,V2,,2,yes',
];
const sheet = (...rows) => [HEADINGS, ...rows].join('\n');

const undo = async (logbook) =>
  logbook.write(undoImport, (await logbook.read(loadPastImports))[0]?.id, ignoreProgress);

async function setUp() {
  const { logbook, clock } = await openDevice();
  const live = (entity, condition = 'true') =>
    logbook.read((db) => db.live(entity, `${condition} ORDER BY id`));
  const counts = async () => {
    const all = await Promise.all(
      entityNames.map(async (entity) => [entity, (await live(entity)).length]),
    );
    return Object.fromEntries(all.filter(([, count]) => count > 0));
  };
  return { logbook, clock, live, counts };
}

describe('importing', () => {
  it('gives numbered levels a colour each', async () => {
    const { logbook, live } = await setUp();
    const rows = [1, 2, 3, 4, 5, 6].map((level) => `2026-09-01,Anchor,,Level ${level},,1,yes`);
    await importInto(logbook, sheet(...rows));
    expect(new Set((await live('gradeLevels')).map(({ colorHex }) => colorHex)).size).toBe(6);
  });

  it('archives what hasn’t been climbed for 60 days', async () => {
    const { logbook, live } = await setUp();
    await importInto(logbook, sheet(...ROWS));
    expect((await live('problems')).map(({ status }) => status[1]).join('')).toBe('rrrcc');
  });

  it('adds nothing the second time, even sorted another way', async () => {
    const { logbook, counts } = await setUp();
    await importInto(logbook, sheet(...ROWS));
    const before = await counts();
    expect(before).toEqual({
      gradingSystems: 1,
      gradeLevels: 14,
      gyms: 2,
      areas: 2,
      problems: 5,
      sessions: 3,
      attempts: 9,
    });
    await importInto(logbook, sheet(...ROWS));
    await importInto(logbook, sheet(...ROWS.toReversed()));
    expect(await counts()).toEqual(before);
    expect(await logbook.read(loadPastImports)).toMatchObject([{ attempts: 9 }]);
  });

  it('adds only the new rows of a sheet that has grown', async () => {
    const { logbook, live } = await setUp();
    await importInto(logbook, sheet(...ROWS));
    const grown = sheet(
      ...ROWS,
      '2026-12-22,Beacon,,V2,,2,yes',
      '2026-12-28,ANCHOR,,v4,big fin,1,yes',
    );
    expect(await importInto(logbook, grown)).toMatchObject({ problems: 1, attempts: 3 });
    const [fin] = await live('problems', `label = 'Big Fin'`);
    expect((await logbook.read(loadHistory, fin.id)).stats).toMatchObject({
      attemptCount: 4,
      sent: true,
    });
    expect(await live('sessions')).toHaveLength(4);
  });

  it('recognises problems that were labelled or merged since', async () => {
    const { logbook, live } = await setUp();
    await importInto(logbook, sheet(...ROWS));
    const [first, second, third] = await live('problems');
    await logbook.write(async (tx) => {
      await tx.update('problems', [first], { label: 'Jugs', holdColor: 'Red' });
      await tx.update('problems', [second], { mergedInto: third.id });
    });
    expect(await importInto(logbook, sheet(...ROWS))).toMatchObject({ problems: 0, attempts: 0 });
  });

  it('uses an existing gym, and fits new grades among its own', async () => {
    const { logbook, counts } = await setUp();
    const { gym } = await logbook.write(seedGym, 'Sea Wall');
    const before = await counts();
    await importInto(
      logbook,
      sheet('2026-12-20,seawall,CAVE,blue,,1,yes', '2026-12-20,SEA  WALL,,Purple,,1,yes'),
    );
    const { levels, areas } = await logbook.read(loadGymLayout, gym.id);
    expect(levels.map(({ label }) => label)).toEqual(['Green', 'Blue', 'Purple', 'Red']);
    expect(areas).toHaveLength(2);
    await undo(logbook);
    expect(await counts()).toEqual(before);
  });

  it('takes the climber’s order of grades', async () => {
    const { logbook, live } = await setUp();
    const gradeOrders = { 'Anchor grades': ['Red', 'Green'] };
    await importInto(
      logbook,
      sheet('2026-12-20,Anchor,,Green,,1,yes', '2026-12-20,Anchor,,Red,,1,yes'),
      { gradeOrders },
    );
    expect((await live('gradeLevels', 'rank = 1'))[0].label).toBe('Red');
  });

  it('refuses more grades than a system holds', async () => {
    const { logbook } = await setUp();
    const rows = Array.from({ length: 31 }, (_, grade) => `2026-12-20,Anchor,,L${grade},,1,yes`);
    await expect(importInto(logbook, sheet(...rows))).rejects.toThrow(
      'Anchor would have 31 grades',
    );
  });

  it('writes nothing when it is stopped part-way', async () => {
    const { logbook, counts } = await setUp();
    const stop = async (done) => (done > 0.6 ? Promise.reject(new Error('Stopped')) : undefined);
    await expect(
      logbook.write(importLog, 'log.csv', await logOf(sheet(...ROWS)), {}, stop),
    ).rejects.toThrow('Stopped');
    expect(await counts()).toEqual({});
  });
});

describe('undoing an import', () => {
  it('removes all of it, and the file can be imported again', async () => {
    const { logbook, counts } = await setUp();
    await importInto(logbook, sheet(...ROWS));
    const imported = await counts();
    await undo(logbook);
    expect(await counts()).toEqual({});
    await expect(undo(logbook)).rejects.toThrow('no import');
    await importInto(logbook, sheet(...ROWS));
    expect(await counts()).toEqual(imported);
  });

  it('works on the one import that version 0.1.0 remembered', async () => {
    const { logbook, counts } = await setUp();
    const { id } = await importInto(logbook, sheet(...ROWS));
    await logbook.write(async ({ sql }) => {
      await sql.execute(`UPDATE deviceState SET key = 'importedIds' WHERE key = ?`, [
        `importedIds${id}`,
      ]);
      await sql.execute(
        `UPDATE deviceState SET value = json_remove(value, '$.id', '$.changes') WHERE key = 'lastImport'`,
      );
    });
    await undo(logbook);
    expect(await counts()).toEqual({});
  });

  it('keeps a problem that has been climbed on since, with its history', async () => {
    const { logbook, live, counts } = await setUp();
    await importInto(logbook, sheet(...ROWS));
    const [fin] = await live('problems', `label = 'Big Fin'`);
    await logbook.write(logAttempt, fin.id, 'send');
    const beforeUndo = await counts();
    expect(await undo(logbook)).toEqual({ keptProblems: 1 });
    expect(await counts()).toEqual({
      gradingSystems: 1,
      gradeLevels: 14,
      gyms: 1,
      areas: 1,
      problems: 1,
      sessions: 2,
      attempts: 4,
    });
    expect((await logbook.read(loadHistory, fin.id)).stats.flashed).toBe(false);
    await importInto(logbook, sheet(...ROWS));
    expect(await counts()).toEqual(beforeUndo);
  });
});
