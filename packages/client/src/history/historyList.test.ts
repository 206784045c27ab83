import { DAY } from '@logbook/core/time';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedGym } from '../../testing/device';
import { openHistory } from '../../testing/openHistory';
import { loadOpenSession } from '../sessions/openSession';
import { setSessionNote } from './editSessions';
import {
  loadHistoryList,
  loadHistoryRows,
  loadHistoryStart,
  loadVisitedGyms,
  summaryOfRow,
  WHOLE_HISTORY,
} from './historyList';
import { loadSummary } from './summaries';

it('lists sessions newest first, with the open one on top, in pages that hold them', async () => {
  const { logbook, clock, log, climb, edit } = await openHistory();
  const ended = [];
  for (let count = 0; count < 25; count++) ended.unshift(await climb('blue-'));
  await log('blue+');
  const openId = (await logbook.read(loadOpenSession)).session.id;
  await edit('sessions', openId, { startedAt: clock.now - 20 * DAY });
  const { sessions } = await logbook.read(loadHistoryList, 60);
  expect(sessions.map(({ id }) => id)).toEqual([openId, ...ended]);
  const pages = [...new Set(sessions.map(({ page }) => page))];
  const rows = (await Promise.all(pages.map((page) => logbook.read(loadHistoryRows, page)))).flat();
  expect(pages).toHaveLength(4);
  expect(rows.map(({ session, open }) => [session.id, open])).toEqual(
    sessions.map(({ id, open }) => [id, open]),
  );
});

it('marks the first of a grade, whichever sessions are read with it', async () => {
  const { logbook, climb } = await openHistory();
  const ids = [];
  for (const goes of ['green+', 'blue1+', 'blue2+', 'red1+ blue3+', 'red2+']) {
    ids.push(await climb(goes));
  }
  const milestones = async (page) =>
    (await logbook.read(loadHistoryRows, page)).map(({ milestone }) => milestone?.label ?? null);
  const expected = [null, 'Blue', null, 'Red', null];
  expect(await milestones(ids)).toEqual(expected);
  expect((await Promise.all(ids.map((id) => milestones([id])))).flat()).toEqual(expected);

  const { firstRows } = await logbook.read(loadHistoryStart, 60, WHOLE_HISTORY);
  const summaries = await Promise.all(ids.map((id) => logbook.read(loadSummary, id)));
  expect(firstRows.map(summaryOfRow).reverse()).toEqual(summaries);
});

describe('a search', () => {
  let history, quarry;
  const sessions = {};
  beforeAll(async () => {
    history = await openHistory();
    const { logbook, climb, edit, ids, green, blue, red, cave } = history;
    quarry = await logbook.write(seedGym, 'Quarry');
    await edit('gradeLevels', green.id, { label: 'Level 1' });
    await edit('gradeLevels', blue.id, { label: 'Level 1+' });
    await edit('gradeLevels', red.id, { label: 'Level 10' });
    sessions.a = await climb('green1+ red1-');
    sessions.b = await climb('blue+ red2-');
    sessions.c = await climb('red3+');
    sessions.d = await climb('green2+', { at: quarry });
    await edit('problems', ids.green1, { areaId: cave.id, holdColor: 'Orange', tags: ['Dyno'] });
    await edit('problems', ids.red2, { areaId: cave.id, label: 'Скала Élan', note: 'Heel? 50%*' });
    await edit('problems', ids.red3, { mergedInto: ids.red2 });
    await logbook.write(setSessionNote, sessions.d, 'Müde, but a good dyno. 岩場');
  });
  async function found(query, gymId = null) {
    const list = await history.logbook.read(loadHistoryList, 60, { query, gymId });
    const names = Object.keys(sessions);
    return names.filter((name) => list.sessions.some(({ id }) => id === sessions[name])).join('');
  }

  it.each([
    ['level 1', 'a'],
    ['Level 1+', 'b'],
    ['lev', 'abc'],
    ['Level 10 · Cave', 'bc'],
    ['orange holds', 'a'],
    ['#dyno', 'ad'],
    ['скала elan', 'bc'],
    ['good MUDE', 'd'],
    ['岩', 'd'],
    ['heel? %*', 'bc'],
    ['?', 'bc'],
    ["o*e ' [^", ''],
    [' # ', 'abcd'],
    ['a '.repeat(5000), 'abcd'],
  ])('%#: finds the sessions of one problem or note with every word', async (query, expected) => {
    expect(await found(query)).toBe(expected);
  });

  it('names the problem that it found, and narrows to a gym', async () => {
    const { logbook, ids, gym } = history;
    const list = await logbook.read(loadHistoryList, 60, { query: 'dyno', gymId: gym.id });
    expect(list.sessions).toMatchObject([{ id: sessions.a, foundProblemId: ids.green1 }]);
    expect(await found('', quarry.gym.id)).toBe('d');
    expect(await logbook.read(loadVisitedGyms)).toMatchObject([
      { name: 'Quarry', sessionCount: 1 },
      { name: 'Harbour', sessionCount: 3 },
    ]);
  });
});
