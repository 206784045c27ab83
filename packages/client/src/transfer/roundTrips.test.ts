import { entityNames } from '@logbook/core/entities/entities';
import { highlight } from '@logbook/core/sessions/highlights';
import { DAY, MINUTE } from '@logbook/core/time';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { backupOf, exportOf, importInto, restoreInto } from '../../testing/transfers';
import { logAttempt, rateAttempt } from '../attempts/logAttempt';
import { loadHistories } from '../problems/histories';
import { removeProblems } from '../problems/removeProblems';
import { endSession } from '../sessions/endSession';
import { setAutoEndMinutes } from '../settings/settings';
import { newProblem } from '@logbook/core/problems/newProblem';
import { distinctTags } from '@logbook/core/problems/tags';

const AWKWARD = [
  '=1+1',
  '+',
  '-',
  '@x',
  "'",
  "'=a",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  'null',
  'é',
  'e\u0301',
  '岩',
  '🧗',
  ' ',
  '5.10a',
  'Total',
];
const text = fc
  .array(fc.constantFrom(...AWKWARD), { minLength: 1, maxLength: 5 })
  .map((parts) => parts.join('').trim() || 'x');
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const logbooks = fc.record({
  gymName: text.map((name) => `${name}!`),
  levelLabel: text.map((name) => `${name}!`),
  problems: fc.array(
    fc.record({
      gym: fc.nat(1),
      level: fc.constantFrom('green', 'blue', 'red'),
      area: fc.constantFrom('cave', 'slab', 'none'),
      fields: fc.record({
        label: maybe(text),
        holdColor: maybe(text),
        note: maybe(text),
        secondHoldColor: maybe(text),
        position: maybe(fc.constantFrom('left', 'middle', 'right')),
        confirmedAt: maybe(fc.constant(Date.UTC(2027, 0, 6, 12))),
        tags: fc.array(text, { maxLength: 3 }).map(distinctTags),
        status: fc.constantFrom('active', 'archived'),
        climbedBefore: fc.constantFrom('no', 'tried', 'sent'),
        dismissed: fc.boolean(),
      }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  goes: fc.array(
    fc.record({
      problem: fc.nat(),
      outcome: fc.constantFrom('fail', 'send'),
      quality: maybe(fc.integer({ min: 1, max: 5 })),
      wait: fc.constantFrom(0, 7, 4 * MINUTE, DAY / 4, DAY),
    }),
    { maxLength: 20, size: 'max' },
  ),
  merge: fc.boolean(),
});

async function build({ gymName, levelLabel, problems, goes, merge }) {
  const { logbook, clock } = await openDevice();
  const gyms = [await logbook.write(seedGym), await logbook.write(seedGym, gymName)];
  const stored = await logbook.write(async (tx) => {
    await tx.update('gradeLevels', [gyms[1].red], { label: levelLabel, unranked: true });
    await tx.update('gradeLevels', [gyms[1].blue], { equivalent: '6A+' });
    await setAutoEndMinutes(tx, 1440);
    await tx.insert('savedViews', {
      gymId: null,
      name: 'Mine',
      filter: '{}',
      sort: '{}',
      sortOrder: 0,
    });
    const rows = [];
    for (const { gym, level, area, fields } of problems) {
      const place = {
        gymId: gyms[gym].gym.id,
        gradeLevelId: gyms[gym][level].id,
        areaId: gyms[gym][area]?.id ?? null,
      };
      rows.push(await tx.insert('problems', newProblem({ ...place, ...fields }, tx.now)));
    }
    return rows;
  });
  let gymId = null;
  for (const go of goes) {
    const problem = stored[go.problem % stored.length];
    clock.now += go.wait;
    if (problem.gymId !== gymId) await logbook.write(endSession);
    gymId = problem.gymId;
    const { attempt } = await logbook.write(logAttempt, problem.id, go.outcome);
    await logbook.write(rateAttempt, attempt.id, go.quality);
  }
  await logbook.write(endSession);
  await logbook.write(async (tx) => {
    await tx.update('sessions', await tx.live('sessions'), (_, index) => ({
      note: index % 2 ? null : gymName,
    }));
    await tx.update('gyms', [gyms[1].gym], {
      archived: true,
      holdsShowGrade: true,
      stayUpWeeks: null,
    });
  });
  const [survivor, duplicate] = stored;
  if (merge && duplicate?.gymId === survivor.gymId) {
    await logbook.write((tx) => tx.update('problems', [duplicate], { mergedInto: survivor.id }));
  }
  return { logbook, stored };
}

/** Every problem with its attempts, their sessions and what each summary says of it, without ids. */
function content(logbook) {
  return logbook.read(async (db) => {
    const described = [];
    for (const history of await loadHistories(
      db,
      (await db.live('problems')).map(({ id }) => id),
    )) {
      const { problem, level, area } = history;
      const attempts = [];
      for (const { at, outcome, quality, sessionId } of history.attempts) {
        const { startedAt, endedAt, note } = await db.get('sessions', sessionId);
        attempts.push([
          at,
          outcome,
          quality,
          startedAt,
          endedAt,
          note,
          highlight(history, sessionId)?.kind,
        ]);
      }
      const gym = await db.get('gyms', problem.gymId);
      described.push(
        JSON.stringify({
          ...{ ...problem, id: 0, updatedAt: 0, stamps: 0, gymId: 0, areaId: 0, gradeLevelId: 0 },
          place: [gym.name, gym.archived, gym.holdsShowGrade, gym.stayUpWeeks, area?.name],
          grade: [
            (await db.get('gradingSystems', level.systemId)).name,
            level.label,
            level.colorHex,
            level.unranked,
            level.equivalent,
          ],
          attempts,
        }),
      );
    }
    return described.sort();
  });
}

const everyRow = (logbook) =>
  Promise.all(
    entityNames.map((entity) => logbook.read((db) => db.live(entity, 'true ORDER BY id'))),
  );
const holds = (property) => fc.assert(fc.asyncProperty(logbooks, property), { numRuns: 40 });

describe('an export', () => {
  it('imports as the same problems, attempts and summaries, and only once', () =>
    holds(async (plan) => {
      const { logbook } = await build(plan);
      const file = await exportOf(logbook);
      const { logbook: fresh } = await openDevice();
      await importInto(fresh, file);
      expect(await content(fresh)).toEqual(await content(logbook));
      for (const target of [fresh, logbook]) {
        expect(await importInto(target, file)).toMatchObject({ problems: 0, attempts: 0 });
      }
      await restoreInto(fresh, await backupOf(logbook));
      expect(await content(fresh)).toEqual(await content(logbook));
    }));

  it('writes joined sessions as one', async () => {
    const { logbook } = await openDevice();
    await importInto(
      logbook,
      'Date,Gym,Grade,Session,Session note\n2026-12-01,A,V1,a,Early\n2026-12-01,A,V2,b,Late',
    );
    await logbook.write(async (tx) => {
      const [first, second] = await tx.live('sessions', 'true ORDER BY id');
      await tx.update('sessions', [second], { mergedInto: first.id });
    });
    const { logbook: fresh } = await openDevice();
    await importInto(fresh, await exportOf(logbook));
    expect(await fresh.read((db) => db.live('sessions'))).toMatchObject([{ note: 'Early\nLate' }]);
  });

  it('starts with a BOM, and holds no cell that a spreadsheet would run', async () => {
    const fields = { label: '=1+1', holdColor: '+x', note: '@a;=b', tags: ['-t'] };
    const { logbook } = await build({
      gymName: 'Café',
      levelLabel: 'J',
      problems: [{ gym: 1, level: 'blue', fields }],
      goes: [],
    });
    const [headings, row] = (await exportOf(logbook)).toString().split('\r\n');
    expect(headings).toMatch(
      /^\ufefftime,session,gym,area,problem,grade,grade_rank,hold_colour,set_date,outcome,quality,/,
    );
    expect(row).toContain(
      `,,Café,,p1,Blue,2,"'+x",2027-01-06,,,Café grades,#2F6FD6,"'=1+1","'-t","'@a;=b",active`,
    );
  });
});

describe('a backup', () => {
  it('restores as the very same rows, however often', () =>
    holds(async (plan) => {
      const { logbook } = await build(plan);
      const archive = await backupOf(logbook);
      const { logbook: fresh } = await openDevice();
      await restoreInto(fresh, archive);
      await restoreInto(fresh, archive);
      expect(await everyRow(fresh)).toEqual(await everyRow(logbook));
    }));

  it('brings back whatever was deleted, once', () =>
    holds(async (plan) => {
      const { logbook, stored } = await build(plan);
      const [before, archive] = [await content(logbook), await backupOf(logbook)];
      for (const round of [0, 1]) {
        const ids = (await logbook.read((db) => db.live('problems'))).map(({ id }) => id);
        await logbook.write(removeProblems, round === 0 ? [stored[0].id] : ids);
        const { deleted } = await restoreInto(logbook, archive);
        const picked = deleted.map(({ id }) => id);
        await restoreInto(logbook, archive, picked);
        expect((await restoreInto(logbook, archive, picked)).deleted).toEqual([]);
        expect(await content(logbook)).toEqual(before);
      }
    }));
});
