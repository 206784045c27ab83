import { problemLists } from '@logbook/core/sessions/problemLists';
import { timeline } from '@logbook/core/sessions/timeline';
import { usualRest } from '@logbook/core/sessions/usualRest';
import { MINUTE } from '@logbook/core/time';
import { describe, expect, it } from 'vitest';
import { seedGym } from '../../testing/device';
import { nodeSql } from '../../testing/nodeSql';
import { openHistory } from '../../testing/openHistory';
import { deleteAttempt } from './editAttempts';
import { loadHistoryList, loadHistoryRows } from './historyList';
import { loadJoinable } from './joinSessions';
import { loadSummary } from './summaries';

describe('the leading sentence', () => {
  it.each([
    [['green+', 'red- red-', 'red- red+'], 'Your first Red, after 4 goes in 2 sessions.'],
    [['green+', 'red+'], 'Your first Red, and you flashed it.'],
    [['green+ red1-', 'red2+ red1+'], 'Your first Red, and you flashed it.'],
    [['red+'], 'You flashed Red.'],
    [['red1+', 'red2- red2+'], 'You sent Red, after 2 goes.'],
    [['green+ red+', 'blue+'], 'You flashed Blue.'],
    [['green+ blue1+ blue2+ red-'], 'You flashed 3 problems, up to Blue.'],
    [['red1+ red2-', 'red3+ red2+'], 'You sent Red, after 2 goes in 2 sessions.'],
    [['red+2', 'green+ red+4'], 'Smoother on Red, up from 2 stars to 4.'],
    [['red+', 'red+5'], 'You repeated Red.'],
    [['green+ blue+', 'green+ green+ blue+ red-'], 'You repeated 2 problems, up to Blue.'],
    [['blue- red- red- red-'], 'You stuck with one Red for 3 goes.'],
    [['blue- red-'], 'You showed up and took on 2 problems.'],
    [['red-'], 'You showed up and gave Red a go.'],
  ])('after %j is “%s”', async (sessions, expected) => {
    const { climb, headline } = await openHistory();
    let last;
    for (const session of sessions) last = await climb(session);
    expect(await headline(last)).toBe(expected);
  });

  it('stays with the first send of a grade, and passes on when that is deleted', async () => {
    const { logbook, climb, headline } = await openHistory();
    await climb('green+');
    const [first, second] = [await climb('red1+'), await climb('red2+')];
    expect(await headline(first)).toMatch(/^Your first Red/);
    expect(await headline(second)).toBe('You flashed Red.');
    await logbook.write(deleteAttempt, (await logbook.read(loadSummary, first)).goes[0].attempt.id);
    expect(await logbook.read(loadSummary, first)).toBeNull();
    expect(await headline(second)).toMatch(/^Your first Red/);
  });

  it('allows for what was climbed before this logbook', async () => {
    const { climb, headline, edit, ids } = await openHistory();
    await climb('green+ red1-');
    const session = await climb('red2+');
    await edit('problems', ids.red2, { climbedBefore: 'tried' });
    expect(await headline(session)).toBe('Your first Red, on a problem you had tried before.');
    await edit('problems', ids.red1, { climbedBefore: 'sent' });
    expect(await headline(session)).toBe('You sent Red, on a problem you had tried before.');
  });

  it('counts a duplicate’s sends at the grade of the problem it was merged into', async () => {
    const { climb, headline, edit, ids } = await openHistory();
    await climb('green+ blue1- red1+ red2- blue2+');
    const session = await climb('red3+');
    await edit('problems', ids.red1, { mergedInto: ids.blue1 });
    expect(await headline(session)).toMatch(/^Your first Red/);
    await edit('problems', ids.blue2, { mergedInto: ids.red2 });
    expect(await headline(session)).toBe('You flashed Red.');
  });

  it('claims no first for a grade that was sent in another gym’s system', async () => {
    const { logbook, climb, headline } = await openHistory();
    await climb('red1+', { at: await logbook.write(seedGym, 'Quarry') });
    await climb('green+');
    expect(await headline(await climb('red2+'))).toBe('You flashed Red.');
  });

  it.each([
    ['V3', 'Your first Red, and you flashed it.'],
    ['7A', 'You flashed Red.'],
  ])('compares a Red of V6 with another gym’s Red of %s by that', async (equivalent, expected) => {
    const { logbook, climb, headline, edit, red } = await openHistory();
    const at = await logbook.write(seedGym, 'Quarry');
    await edit('gradeLevels', red.id, { equivalent: 'V6' });
    await edit('gradeLevels', at.red.id, { equivalent });
    await climb('red1+', { at });
    expect(await headline(await climb('red2+'))).toBe(expected);
  });

  it('never takes an unranked level for the hardest, nor a number for a count', async () => {
    const { climb, headline, edit, red, green } = await openHistory();
    await edit('gradeLevels', red.id, { unranked: true });
    await edit('gradeLevels', green.id, { label: '1' });
    await climb('green1+');
    expect(await headline(await climb('red+ green2+'))).toBe(
      'You flashed 2 problems, up to grade 1.',
    );
  });
});

it('draws a bar per attempt, as tall as its grade and solid for a send', async () => {
  const { logbook, climb, edit, red } = await openHistory();
  await edit('gradeLevels', red.id, { unranked: true });
  const { goes } = await logbook.read(loadSummary, await climb('green+ blue- red+'));
  expect(timeline(goes)).toMatchObject([
    { height: 0.5, sent: true },
    { height: 1, sent: false },
    { height: 0, sent: true },
  ]);
});

describe('the lists', () => {
  async function listsAfter(...sessions) {
    const { climb, summary, ids } = await openHistory();
    let last;
    for (const session of sessions) last = await climb(session);
    const nameOf = ({ history }) => Object.keys(ids).find((key) => ids[key] === history.problem.id);
    return problemLists(await summary(last)).map(({ kind, shown, folded }) =>
      [kind, ...shown.map(nameOf), ...folded.map((row) => `(${nameOf(row)})`)].join(' '),
    );
  }

  it('hold each problem once, and lead with the hardest send even if it is a repeat', async () => {
    const today = 'green1+ green2+4 blue1- blue1+ blue1+ blue2- red2- red1+';
    expect(await listsAfter('red1+ green2+2', today)).toEqual([
      'repeat red1',
      'firstSend blue1',
      'flash green1',
      'improvedSend green2',
      'workedOn red2 blue2',
    ]);
  });

  it.each([
    ['green1+ green2+ green3+ blue+ red+', 'flash red blue (green1) (green2) (green3)'],
    ['green1+ green2+ blue+ red+', 'flash red blue green1 green2'],
    ['red1+ red2+ red3+ red4+ red5+ red6+', 'flash red1 red2 red3 red4 red5 red6'],
    ['green1- green2- green3- green3- red-', 'workedOn red green3 green1 green2'],
  ])('fold only a long tail of easier sends: %s', async (goes, expected) => {
    expect(await listsAfter(goes)).toEqual([expected]);
  });
});

it('gives the usual rest, which one long break doesn’t change', async () => {
  const { clock, log, climb, summary } = await openHistory();
  expect(usualRest((await summary(await climb('red- red-'))).goes)).toBeNull();
  await log('red- red- red-');
  clock.now += 40 * MINUTE;
  expect(usualRest((await summary(await climb('red+', { after: 0 }))).goes)).toBe(MINUTE);
});

it('reads a summary and a page of History without scanning a table that grows', async () => {
  const real = nodeSql();
  const calls = [];
  const execute = (...call) => (calls.push(call), real.execute(...call));
  const { logbook, climb } = await openHistory({ ...real, execute });
  await climb('green+');
  const session = await climb('red+');
  calls.length = 0;
  await logbook.read(loadSummary, session);
  await logbook.read(loadHistoryList, 60);
  await logbook.read(loadHistoryRows, [session]);
  await logbook.read(loadJoinable, session);
  const plans = await Promise.all(
    calls.map(([text, params]) => real.execute(`EXPLAIN QUERY PLAN ${text}`, params)),
  );
  const steps = plans.flat().map(({ detail }) => detail);
  expect(steps).toContainEqual(expect.stringMatching(/SEARCH attempts/));
  // These indexes are small, or are read in order up to a limit.
  const smallIndex = /INDEX (sessionsByStart|sessionsOpen|sessionsMerged|problemsMerged)/;
  const scans = steps.filter((step) => /SCAN (attempts|problems|sessions)/.test(step));
  expect(scans.filter((scan) => !smallIndex.test(scan))).toEqual([]);
});
