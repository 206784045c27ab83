import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { columnsOf, newRow } from '../entities/columns';
import { entityNames } from '../entities/entities';
import { keysFrom } from '../entities/foreignKeys';
import { fieldGroupsOf, stampEdit } from '../entities/stamps';
import { tombstone } from '../entities/tombstone';
import { newProblem } from '../problems/newProblem';
import { mergeRows } from './mergeRows';
import { completeRow, withoutUnwritten } from './partialRows';

// Few values and times, so that ties are common.
const time = fc.integer({ min: 1, max: 8 });
const text = fc.constantFrom(null, 'a', 'b');
const some = (fields) => fc.record(fields, { requiredKeys: [], noNullPrototype: true });

const cases = {
  problems: {
    fields: newProblem({ gymId: 'gym', gradeLevelId: 'level' }, 0),
    patch: some({ label: text, note: text, position: fc.constantFrom(null, 'left'), pinX: time }),
  },
  sessions: {
    fields: { gymId: 'gym', startedAt: 1, endedAt: null, state: 'open' },
    patch: some({ startedAt: time, endedAt: time, state: fc.constant('ended'), note: text }),
  },
};

describe.each(Object.keys(cases))('merging %s', (entity) => {
  const { fields, patch } = cases[entity];
  const step = fc.tuple(fc.constantFrom('edit', 'edit', 'edit', 'whole row'), patch, time);
  const version = fc
    .tuple(fc.array(step, { maxLength: 4 }), fc.nat(5))
    .map(([steps, deletedIfZero]) => {
      const last = steps.reduce(
        (row, [kind, changes, now]) =>
          kind === 'edit'
            ? stampEdit(entity, row, { ...row, ...changes }, now)
            : { ...row, ...changes, updatedAt: now, stamps: null },
        newRow(entity, fields, 'id', 1),
      );
      return deletedIfZero === 0 ? tombstone(entity, last) : last;
    });
  const merge = (a, b) => mergeRows(entity, a, b);
  const holds = (law) => fc.assert(fc.property(version, version, version, law), { numRuns: 500 });

  it('is commutative', () => holds((a, b) => void expect(merge(a, b)).toEqual(merge(b, a))));

  it('is associative', () =>
    holds((a, b, c) => void expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)))));

  it('is idempotent', () => holds((a) => void expect(merge(a, a)).toEqual(a)));

  it('loses nothing by what a push leaves out', () =>
    holds((a, b) => {
      const received = completeRow(entity, withoutUnwritten(entity, b), a);
      expect(merge(a, received)).toEqual(merge(a, b));
    }));
});

describe.each(entityNames)('the declaration of %s', (entity) => {
  it('has a foreign key for every link', () => {
    const links = columnsOf(entity).filter(({ kind, name }) => kind === 'id' && name !== 'id');
    const declared = keysFrom(entity).map(({ column }) => column);
    expect(declared.sort()).toEqual(links.map(({ name }) => name).sort());
  });

  it('joins only fields of one schema version', () => {
    for (const { columns } of fieldGroupsOf(entity)) {
      expect(new Set(columns.map(({ since }) => since)).size).toBe(1);
    }
  });
});
