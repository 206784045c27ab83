import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadProgress } from '@logbook/client/progress/loadProgress';
import { openDevice } from '@logbook/client/testing/device';
import { gradeAxes } from '@logbook/core/progress/axes';
import { chanceAt, fitLine } from '@logbook/core/progress/level/fitLine';
import { sessionPeriods } from '@logbook/core/progress/level/periods';
import { MINUTE } from '@logbook/core/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadChartReport } from './charts';
import { readLog } from './readLog';
import { replayLog } from './replayLog';
import { loadReport } from './report';

const LOGS = join(import.meta.dirname, '../../../shared/logs');
const HEADER =
  'time,session,gym,area,problem,grade,grade_rank,hold_colour,set_date,outcome,quality';
const ROW = '2026-03-02T18:00:00Z,monday,Harbour,Cave,roof,Blue,3,Pink,2026-03-01,send,2';
const log = (...rows) => [HEADER, ...rows, ''].join('\n');

async function replay(csv) {
  const device = await openDevice();
  const rows = readLog(csv);
  const report = await device.logbook.read(loadReport, await replayLog(device, rows));
  return { ...device, report, charts: await device.logbook.read(loadChartReport, rows) };
}

/** How well the level predicts each session's first goes, from the three or more before it. */
async function firstGoLogLoss(db) {
  const { sessions, systems } = await loadProgress(db, {
    gymId: null,
    range: 'All',
    firstWeekday: 1,
  });
  const periods = sessionPeriods(sessions, gradeAxes(systems, null)[0]);
  let [loss, count] = [0, 0];
  for (let next = 3; next < periods.length; next++) {
    const { levels, slope } = fitLine(periods.slice(0, next), 'flashed');
    for (const { position, tried, flashed } of periods[next].trials) {
      const chance = chanceAt(position, levels.at(-1).mean, slope);
      loss -= flashed * Math.log(chance) + (tried - flashed) * Math.log(1 - chance);
      count += tried;
    }
  }
  return loss / count;
}

describe.skipIf(!existsSync(LOGS))('a real climber’s log', () => {
  it.each(['real-log', 'rated-log'])('%s gives every expected summary and chart', async (name) => {
    const { report, charts, logbook } = await replay(
      readFileSync(join(LOGS, `${name}.csv`), 'utf8'),
    );
    const expected = JSON.parse(readFileSync(join(LOGS, `${name}.expected.json`), 'utf8'));
    expect(report.sessions).toEqual(expected.sessions);
    expect(report.totals).toEqual(expected.totals);
    expect(charts.weeks).toEqual(expected.weeks);
    expect(charts.sendsPerGrade).toEqual(expected.sendsPerGrade);
    expect(charts.level).toMatchObject({ flash: expect.closeTo(3.72, 1), trend: 'steady' });
    // A plain logistic fit has 0.418, and a table of rates per grade 0.427.
    expect(await logbook.read(firstGoLogLoss)).toBeLessThan(0.4185);
    const autoEnded = 'endedAt - ? = (SELECT max(at) FROM attempts WHERE sessionId = sessions.id)';
    expect(await logbook.read((db) => db.count('sessions', autoEnded, [MINUTE]))).toBe(44);
  });
});

it('replays rows in order of time, and keeps sessions apart that follow closely', async () => {
  const { report } = await replay(
    log(
      '2026-03-02T19:00:00Z,later,Harbour,Cave,roof,Blue,3,Pink,2026-03-01,send,4',
      ROW,
      '2026-03-02T21:00:00+01:00,later,Quarry,,roof,Blue,3,,2026-03-01,fail,',
    ),
  );
  expect(report.sessions).toMatchObject([
    { session: 'monday', gym: 'Harbour', flashes: ['roof'] },
    { session: 'later', gym: 'Harbour', flashes: [], improvedSends: ['roof'] },
    { session: 'later', gym: 'Quarry', startedAt: '2026-03-02T20:00:00Z', sendRate: 0 },
  ]);
  expect(report.totals).toMatchObject({ gyms: 2, problems: 2, problemsSent: 1 });
});

it('reports a week in the log’s own ranks, and leaves blank what it has no value for', async () => {
  const failed = '2026-03-16T18:00:00Z,later,Harbour,Cave,prow,Red,7,,2026-03-01,fail,4';
  const { charts } = await replay(log(ROW, failed));
  expect(charts.sendsPerGrade).toEqual({ Blue: 1 });
  expect(charts.level).toMatchObject({ flash: null, session: null, trend: 'unknown' });
  expect(charts.weeks.map(Object.values)).toEqual([
    ['2026-03-02', 1, 1, 2, 1, 3],
    ['2026-03-16', 1, 0, null, null, null],
  ]);
});

it('gives the level in the log’s own ranks, and names a weak area', async () => {
  const goes = [
    'Slab 10 send',
    'Slab 20 send',
    'Cave 20 send',
    'Cave 30 fail',
    'Roof 10 fail',
    'Roof 20 fail',
    'Cave 10 send',
    'Slab 30 fail',
  ];
  const rows = Array.from({ length: 12 }).flatMap((_, day) =>
    goes.map((go, index) => {
      const [area, rank, outcome] = go.split(' ');
      const time = new Date(Date.UTC(2026, 2, 2 + day, 18, index)).toISOString();
      return `${time},s${day},Harbour,${area},${day}.${index},Grade ${rank},${rank},,2026-03-01,${outcome},`;
    }),
  );
  const { level } = (await replay(log(...rows))).charts;
  expect(level).toMatchObject({ trend: 'steady', weakAreas: ['Roof'], strongAreas: [] });
  expect(level.flash).toBeGreaterThan(15);
  expect(level.flash).toBeLessThan(25);
});

it.each([
  ['', /header lacks: time, session/],
  [log(), /no attempts/],
  [log(ROW, '', ROW.replace('send', 'top')), /^Row 4, outcome: Use fail or send/],
  [log(ROW.replace('T18:00:00Z', '')), /^Row 2, time/],
  [log(ROW.replace(/2$/, '6')), /^Row 2, quality/],
  [log(`${ROW},extra`), /^Row 2: Expected 11 cells, found 12/],
  [log(ROW.replace('Cave', '"Cave')), /^Row 2: Quoted field unterminated/],
  [log(ROW, ROW.replace('Blue', 'Red')), /^Row 3, grade: Differs from row 2/],
])('says what is wrong with a bad log (%#)', (csv, message) => {
  expect(() => readLog(csv)).toThrow(message);
});

it('finds the file from where npm was called, and keeps errors out of the JSON', () => {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'log.csv'), `\ufeff${log(ROW).replaceAll('\n', '\r\n')}`);
  const run = (file) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', file], {
      env: { ...process.env, INIT_CWD: folder },
      encoding: 'utf8',
    });
  expect(JSON.parse(run('log.csv').stdout).totals).toMatchObject({ attempts: 1, flashes: 1 });
  expect(run('missing.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/Can’t replay missing.csv.*no such file/),
  });
});
