import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { problemStats } from '../problems/history';
import { newProblem } from '../problems/newProblem';
import { searchProblems } from '../problems/search';
import { DAY, HOUR, localDay } from '../time';
import { conditionsOf, describeView } from './conditions';
import { NO_FILTER, UP_NEXT, isFiltering, sortFields, statuses } from './definition';
import { listGroups, listInChunks, searchList, searchListInChunks } from './listGroups';
import { upNextReason } from './upNext';
import { applyView, resolveView } from './view';

const NOW = Date.UTC(2027, 0, 31, 12);
const level = (label, rank, rest = {}) => ({ id: label, label, rank, unranked: false, ...rest });
const levels = [level('V0', 1), level('V1', 2), level('V2', 5), level('V3', 9)];
const joker = level('Joker', 3, { unranked: true });
const former = level('6A', 2, { former: true });
const areas = ['Slab', 'Cave', 'Prow'].map((name, sortOrder) => ({ id: name, name, sortOrder }));
const gym = { gym: { stayUpWeeks: 6 }, levels: [...levels, joker], areas };

function history({ id = 'p', level = levels[0], area = null, goes = [], ...fields }) {
  const problem = { id, ...newProblem({ gymId: 'g', gradeLevelId: level.id, ...fields }, NOW) };
  const attempts = goes
    .map(([outcome, quality, ago]) => ({ outcome, quality, at: NOW - ago, sessionId: 's' }))
    .sort((a, b) => a.at - b.at);
  return { problem, level, area, attempts, stats: problemStats(problem, attempts) };
}

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const seldom = (arbitrary, otherwise = null) =>
  fc.oneof({ arbitrary: fc.constant(otherwise), weight: 3 }, arbitrary);
const stars = fc.integer({ min: 1, max: 5 });
const tags = fc.subarray(['dyno', 'Dyno', 'crimp', 'heel']);
const go = fc.tuple(
  fc.constantFrom('fail', 'fail', 'send'),
  maybe(stars),
  fc.nat(20).map((steps) => steps * 6 * HOUR),
);
const wall = fc
  .array(
    fc.record({
      level: fc.constantFrom(...gym.levels, former),
      area: maybe(fc.constantFrom(...areas)),
      goes: fc.array(go, { maxLength: 4 }),
      tags,
      status: seldom(fc.constant('archived'), 'active'),
      climbedBefore: seldom(fc.constantFrom('tried', 'sent'), 'no'),
      dismissed: seldom(fc.constant(true), false),
      createdAt: fc.nat(5).map((days) => NOW - days * DAY),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map((specs) => specs.map((spec, index) => history({ ...spec, id: `p${99 - index}` })));
const levelId = fc.constantFrom(...gym.levels.map(({ id }) => id));
const filters = fc.record({
  gradeMinId: seldom(levelId),
  gradeMaxId: seldom(levelId),
  areaIds: seldom(fc.subarray(['Slab', 'Cave', 'Prow', 'Gone']), []),
  status: seldom(fc.subarray([...statuses]), []),
  attemptsMin: seldom(fc.nat(3)),
  attemptsMax: seldom(fc.nat(4)),
  qualityMin: seldom(stars),
  qualityMax: seldom(stars),
  lastClimbedDays: seldom(stars),
  tags: seldom(tags, []),
});
const sorts = fc.record({
  field: fc.constantFrom(...sortFields),
  dir: fc.constantFrom('asc', 'desc'),
});

// The reference works from the attempts and ranks themselves, and shares no code with the views.
function facts({ problem, attempts }) {
  const sends = attempts.filter((attempt) => attempt.outcome === 'send');
  const sent = sends.length > 0 || problem.climbedBefore === 'sent';
  const ratings = (sent ? sends : attempts).map((go) => go.quality).filter(Boolean);
  return {
    sent,
    flashed: problem.climbedBefore === 'no' && attempts[0]?.outcome === 'send',
    quality: ratings.length > 0 ? Math.max(...ratings) : null,
    last: attempts.length > 0 ? Math.max(...attempts.map((go) => go.at)) : null,
  };
}

function inGradeRange(level, { gradeMinId, gradeMaxId }) {
  if (gradeMinId === null && gradeMaxId === null) return true;
  if (level.id === gradeMinId || level.id === gradeMaxId) return true;
  if (level.unranked || level.former) return false;
  const rankOf = (id) => (id === 'Joker' ? 100 : levels.find((other) => other.id === id).rank);
  const bounds = [gradeMinId ? rankOf(gradeMinId) : 0, gradeMaxId ? rankOf(gradeMaxId) : 200];
  return level.rank >= Math.min(...bounds) && level.rank <= Math.max(...bounds);
}

function naiveMatch(item, filter) {
  const { sent, flashed, quality, last } = facts(item);
  const archived = item.problem.status === 'archived';
  const has = [sent ? 'sent' : 'unsent', flashed && 'flashed'];
  const wanted = filter.status.length > 0 ? filter.status : ['unsent', 'sent'];
  const lower = (list) => list.map((tag) => tag.toLowerCase());
  const daysSince = last === null ? Infinity : Math.floor(NOW / DAY) - Math.floor(last / DAY);
  return [
    wanted.join() === 'archived' ? archived : wanted.some((status) => has.includes(status)),
    !archived || wanted.includes('archived'),
    inGradeRange(item.level, filter),
    filter.areaIds.length === 0 || filter.areaIds.includes(item.area?.id),
    item.attempts.length >= (filter.attemptsMin ?? 0),
    item.attempts.length <= (filter.attemptsMax ?? Infinity),
    filter.qualityMin === null || (quality !== null && quality >= filter.qualityMin),
    filter.qualityMax === null || (quality !== null && quality <= filter.qualityMax),
    daysSince >= (filter.lastClimbedDays ?? 0),
    filter.tags.length === 0 ||
      lower(filter.tags).some((t) => lower(item.problem.tags).includes(t)),
  ].every(Boolean);
}

function naiveSort(items, { field, dir }) {
  const valuesOf = (item) => {
    const { sent, quality, last } = facts(item);
    return {
      upNext: sent
        ? [2, quality ?? 99, last ?? item.problem.createdAt]
        : [Number(last === null), -last, last ?? item.problem.createdAt],
      grade: [item.level.unranked || item.level.former ? null : item.level.rank],
      area: [item.area?.sortOrder ?? null],
      attempts: [item.attempts.length],
      quality: [quality],
      lastClimbed: [last],
      added: [item.problem.createdAt],
    }[field];
  };
  const added = items
    .toSorted((a, b) => a.problem.id.localeCompare(b.problem.id))
    .toSorted((a, b) => a.problem.createdAt - b.problem.createdAt);
  const valued = added.filter((item) => valuesOf(item)[0] !== null);
  for (const place of [2, 1, 0]) {
    const value = (item) => valuesOf(item)[place] ?? 0;
    valued.sort((a, b) => (dir === 'asc' ? value(a) - value(b) : value(b) - value(a)));
  }
  return [...valued, ...added.filter((item) => valuesOf(item)[0] === null)];
}

const ids = (items) => items.map(({ problem }) => problem.id);
const saved = (filter, sort = UP_NEXT.sort) => ({
  id: 'v',
  name: 'Mine',
  filter: typeof filter === 'string' ? filter : JSON.stringify(filter),
  sort: JSON.stringify(sort),
});

describe('a view', () => {
  it('agrees with a naive reference for every filter and sort', () => {
    let held = 0;
    fc.assert(
      fc.property(wall, filters, sorts, (problems, filter, sort) => {
        const view = { ...resolveView(saved(NO_FILTER), null, gym), filter, sort };
        const expected = naiveSort(
          problems.filter((item) => naiveMatch(item, filter)),
          sort,
        );
        held += expected.length;
        expect(ids(applyView(view, problems, gym, NOW))).toEqual(ids(expected));
      }),
      { numRuns: 1500 },
    );
    expect(held).toBeGreaterThan(3000);
  });

  it('leaves "Not for me" out of Up next, however it is sorted, and out of nothing else', () => {
    const problems = [history({ id: 'a' }), history({ id: 'b', dismissed: true })];
    const held = (...view) => ids(applyView(resolveView(...view, gym), problems, gym, NOW));
    expect(held(null, null)).toEqual(['a']);
    expect(held(null, { ...UP_NEXT, sort: { field: 'grade', dir: 'asc' } })).toEqual(['a']);
    expect(held(null, { ...UP_NEXT, filter: { ...NO_FILTER, status: ['unsent'] } })).toEqual([
      'a',
      'b',
    ]);
    expect(held(saved(NO_FILTER), null)).toEqual(['a', 'b']);
  });

  it.each(['', '{', 'null', '[]', '{"status":["won"]}', '{"steepness":3}', '{"tags":"dyno"}'])(
    'with the stored filter %j holds nothing and says why',
    (stored) => {
      const view = resolveView(saved(stored), null, gym);
      expect(view.fault).toMatch(/can’t be read/);
      expect(applyView(view, [history({})], gym, NOW)).toEqual([]);
    },
  );

  it('names each active condition, and removing them all leaves no filter', () => {
    fc.assert(
      fc.property(filters, (filter) => {
        const conditions = conditionsOf(filter, gym);
        expect(conditions.length > 0).toBe(isFiltering(filter));
        expect(Object.assign({}, filter, ...conditions.map((c) => c.removal))).toEqual(NO_FILTER);
      }),
    );
    const filter = { ...NO_FILTER, gradeMinId: 'V1', areaIds: ['Cave', 'Gone'], qualityMax: 3 };
    expect(describeView({ filter, sort: { field: 'attempts', dir: 'desc' } }, gym)).toBe(
      'V1 and up · Cave, Deleted area · Up to 3 stars · Most attempts first',
    );
  });
});

describe('Up next', () => {
  const fail = (days) => ['fail', null, days * DAY];
  const set = (days) => ({ setDate: localDay(NOW - days * DAY) });
  const cases = [
    ['Not sent yet', { goes: [fail(0)] }],
    ['Project', { goes: [fail(20), fail(13), fail(13)], ...set(20) }],
    ['Not sent yet · likely to go soon', { goes: [fail(19)], ...set(50) }],
    ['Not tried yet · likely to go soon', set(30)],
    ['Not tried yet', set(10)],
    ['Tried before, not sent yet', { climbedBefore: 'tried', ...set(1) }],
    ['Sent, could be smoother', { goes: [['send', 2, 0]] }],
    ['Flashed, worth a repeat', { goes: [['send', 5, 40 * DAY]] }],
    ['Sent, worth a repeat', { climbedBefore: 'sent' }],
  ];

  it('puts recent tries first, then what goes soonest, then the roughest sends, and says why', () => {
    const problems = cases.map(([id, fields]) => history({ id, ...fields })).reverse();
    const ordered = applyView(resolveView(null, null, gym), problems, gym, NOW);
    expect(ids(ordered)).toEqual(cases.map(([reason]) => reason));
    expect(ordered.map((item) => upNextReason(item, NOW, gym.gym))).toEqual(ids(ordered));
  });

  it('leaves out what is probably gone, which a saved view puts last', () => {
    const problems = [
      history({ id: 'gone', goes: [fail(22)], ...set(43) }),
      history({ id: 'climbed', goes: [fail(20)], ...set(90) }),
      history({ id: 'confirmed', confirmedAt: NOW - 41 * DAY, ...set(80) }),
      history({ id: 'young', ...set(41) }),
    ];
    const held = (view, parts) =>
      ids(applyView(resolveView(view, null, gym), problems, parts, NOW));
    expect(held(null, gym)).toEqual(['climbed', 'confirmed', 'young']);
    expect(held(saved(NO_FILTER), gym)).toEqual(['climbed', 'confirmed', 'young', 'gone']);
    expect(held(null, { ...gym, gym: { stayUpWeeks: null } })).toContain('gone');
  });
});

describe('search', () => {
  const problems = [
    history({ id: 'a', label: 'Arête (left)', area: areas[1] }),
    history({ id: 'b', note: 'Heel\nhook', tags: ['スラブ'], holdColor: 'Mint' }),
  ];
  it.each([
    ['ARETE cave', ['a']],
    ['(left', ['a']],
    ['hook  heel', ['b']],
    ['スラブ', ['b']],
    ['mint v0', ['b']],
    ['mint holds', ['b']],
    ['#スラブ', ['b']],
    ['heel cave', []],
    ['.*', []],
    ['  ', ['a', 'b']],
  ])('for %j finds %j', (query, found) => {
    expect(ids(searchProblems(problems, query))).toEqual(found);
  });
});

it('lists and searches thousands of problems in chunks as it does at once', async () => {
  const all = (await fc.sample(wall, { seed: 1, numRuns: 200 })).flat().map((one, index) => {
    const setDate = localDay(NOW - (index % 90) * DAY);
    return { ...one, problem: { ...one.problem, id: `p${index}`, setDate } };
  });
  const pause = async () => undefined;
  const archive = {
    filter: { status: ['unsent', 'archived'] },
    sort: { field: 'grade', dir: 'desc' },
  };
  for (const changes of [null, archive]) {
    const view = resolveView(null, changes, gym);
    const groups = listGroups(view, all, gym, NOW);
    const shown = (some) => Object.values(some).map(ids);
    expect(Math.min(groups.up.length, groups.gone.length)).toBeGreaterThan(100);
    expect(shown(await listInChunks(view, all, gym, NOW, pause))).toEqual(shown(groups));
    expect(shown(await searchListInChunks(groups, 'heel', pause))).toEqual(
      shown(searchList(groups, 'heel')),
    );
  }
});
