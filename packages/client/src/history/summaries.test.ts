import { timeline } from '@logbook/core/sessions/timeline';
import { DAY, MINUTE } from '@logbook/core/time';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { nodeSql } from '../../testing/nodeSql';
import { logAttempt, rateAttempt } from '../attempts/logAttempt';
import { endSession } from '../sessions/endSession';
import { deleteAttempt } from './editAttempts';
import { loadHistoryList, loadHistoryPage } from './historyPage';
import { loadSummary } from './summaries';

async function setUp(sql = nodeSql()) {
  const { logbook, clock } = await openDevice({ sql });
  const seeded = await logbook.write(seedGym);
  const ids = {};
  const edit = (entity, id, patch) =>
    logbook.write(async (tx) => tx.update(entity, [await tx.get(entity, id)], patch));
  /** Climbs a session such as "red1- red1+4": a fail on a Red, then a four-star send of it. */
  async function climb(goes, at = seeded) {
    clock.now += DAY;
    for (const go of goes.split(' ')) {
      const [, name, level, sign, stars] = /^(([a-z]+)\d*)([+-])(\d)?$/.exec(go);
      const target = ids[name] ?? { gymId: at.gym.id, gradeLevelId: at[level].id };
      clock.now += MINUTE;
      const { attempt } = await logbook.write(logAttempt, target, sign === '+' ? 'send' : 'fail');
      if (stars) await logbook.write(rateAttempt, attempt.id, Number(stars));
      ids[name] = attempt.problemId;
    }
    return logbook.write(endSession);
  }
  const headline = async (id) => (await logbook.read(loadSummary, id)).headline;
  return { logbook, clock, ...seeded, ids, edit, climb, headline };
}

describe('the leading sentence', () => {
  it.each([
    [['green+', 'red- red-', 'red- red+'], 'Your first Red, after 4 attempts over 2 sessions.'],
    [['green+', 'red+'], 'Your first Red, and you flashed it.'],
    [['green+ red1-', 'red2+ red1+'], 'Your first Red, and you flashed it.'],
    [['red+'], 'You flashed Red.'],
    [['red1+', 'red2- red2+'], 'You sent Red, after 2 attempts.'],
    [['green+ red+', 'blue+'], 'You flashed Blue.'],
    [['green+ blue1+ blue2+ red-'], 'You flashed 3 problems, up to Blue.'],
    [['red1+ red2-', 'red3+ red2+'], 'You sent Red, after 2 attempts over 2 sessions.'],
    [['red+2', 'green+ red+4'], 'Smoother on Red, up from 2 stars to 4.'],
    [['red+', 'red+5'], 'You repeated Red.'],
    [['green+ blue+', 'green+ green+ blue+ red-'], 'You repeated 2 problems, up to Blue.'],
    [['blue- red- red- red-'], 'You stuck with one Red for 3 attempts.'],
    [['blue- red-'], 'You showed up and took on 2 problems.'],
    [['red-'], 'You showed up and gave Red a go.'],
  ])('after %j is “%s”', async (sessions, expected) => {
    const { climb, headline } = await setUp();
    let last;
    for (const session of sessions) last = await climb(session);
    expect(await headline(last)).toBe(expected);
  });

  it('stays with the first send of a grade, and passes on when that is deleted', async () => {
    const { logbook, climb, headline } = await setUp();
    await climb('green+');
    const [first, second] = [await climb('red1+'), await climb('red2+')];
    expect(await headline(first)).toMatch(/^Your first Red/);
    expect(await headline(second)).toBe('You flashed Red.');
    await logbook.write(deleteAttempt, (await logbook.read(loadSummary, first)).goes[0].attempt.id);
    expect(await logbook.read(loadSummary, first)).toBeNull();
    expect(await headline(second)).toMatch(/^Your first Red/);
  });

  it('allows for what was climbed before this logbook', async () => {
    const { climb, headline, edit, ids } = await setUp();
    await climb('green+ red1-');
    const session = await climb('red2+');
    await edit('problems', ids.red2, { climbedBefore: 'tried' });
    expect(await headline(session)).toBe('Your first Red, on a problem you had tried before.');
    await edit('problems', ids.red1, { climbedBefore: 'sent' });
    expect(await headline(session)).toBe('You sent Red, on a problem you had tried before.');
  });

  it('counts a duplicate’s sends at the grade of the problem it was merged into', async () => {
    const { climb, headline, edit, ids } = await setUp();
    await climb('green+ blue1- red1+ red2- blue2+');
    const session = await climb('red3+');
    await edit('problems', ids.red1, { mergedInto: ids.blue1 });
    expect(await headline(session)).toMatch(/^Your first Red/);
    await edit('problems', ids.blue2, { mergedInto: ids.red2 });
    expect(await headline(session)).toBe('You flashed Red.');
  });

  it('claims no first for a grade that was sent in another gym’s system', async () => {
    const { logbook, climb, headline } = await setUp();
    await climb('red1+', await logbook.write(seedGym, 'Quarry'));
    await climb('green+');
    expect(await headline(await climb('red2+'))).toBe('You flashed Red.');
  });

  it('never takes an unranked level for the hardest, nor a number for a count', async () => {
    const { climb, headline, edit, red, green } = await setUp();
    await edit('gradeLevels', red.id, { unranked: true });
    await edit('gradeLevels', green.id, { label: '1' });
    await climb('green1+');
    expect(await headline(await climb('red+ green2+'))).toBe(
      'You flashed 2 problems, up to grade 1.',
    );
  });
});

it('draws a bar per attempt, as tall as its grade and solid for a send', async () => {
  const { logbook, climb, edit, red } = await setUp();
  await edit('gradeLevels', red.id, { unranked: true });
  const { goes } = await logbook.read(loadSummary, await climb('green+ blue- red+'));
  expect(timeline(goes)).toMatchObject([
    { height: 0.5, sent: true },
    { height: 1, sent: false },
    { height: 0, sent: true },
  ]);
});

it('pages through History newest first, with the open session on top', async () => {
  const { logbook, clock, climb, ids } = await setUp();
  const ended = [];
  for (let count = 0; count < 45; count++) ended.unshift(await climb('blue-'));
  const { attempt } = await logbook.write(logAttempt, ids.blue, 'send');
  await logbook.write(async (tx) => {
    const session = await tx.get('sessions', attempt.sessionId);
    await tx.update('sessions', [session], { startedAt: clock.now - 30 * DAY });
  });
  const pages = [await logbook.read(loadHistoryPage, null)];
  while (pages.at(-1).next) pages.push(await logbook.read(loadHistoryPage, pages.at(-1).next));
  const entries = pages.flatMap((page) => page.entries);
  expect(pages).toHaveLength(3);
  expect(entries.map(({ session }) => session.id)).toEqual([attempt.sessionId, ...ended]);
  expect(entries.filter(({ open }) => open)).toEqual([entries[0]]);

  const cursors = [null, pages[0].next, pages[1].next];
  expect(await logbook.read(loadHistoryList, 60)).toEqual(
    pages.flatMap((page, index) =>
      page.entries.map(({ session: { id, startedAt }, open }) => ({
        id,
        startedAt,
        open,
        pageAfter: cursors[index],
      })),
    ),
  );
});

it('reads a summary and a page of History without scanning a table that grows', async () => {
  const real = nodeSql();
  const calls = [];
  const execute = (...call) => (calls.push(call), real.execute(...call));
  const { logbook, climb } = await setUp({ ...real, execute });
  await climb('green+');
  const session = await climb('red+');
  calls.length = 0;
  await logbook.read(loadSummary, session);
  await logbook.read(loadHistoryList, 60);
  await logbook.read(loadHistoryPage, null);
  const plans = await Promise.all(
    calls.map(([text, params]) => real.execute(`EXPLAIN QUERY PLAN ${text}`, params)),
  );
  const steps = plans.flat().map(({ detail }) => detail);
  expect(steps).toContainEqual(expect.stringMatching(/SEARCH attempts/));
  const smallIndex = /INDEX (sessionsOpen|sessionsMerged|problemsMerged)/;
  const scans = steps.filter((step) => /SCAN (attempts|problems|sessions)/.test(step));
  expect(scans.filter((scan) => !smallIndex.test(scan))).toEqual([]);
});
