import { expect, it } from 'vitest';
import { likeliestDuplicates } from './likeness';
import { newProblem } from './newProblem';

it('puts a problem in the same position before a newer one', () => {
  const [left, right, own] = ['left', 'right', 'left'].map((position, id) => ({
    problem: { id, ...newProblem({ gymId: 'gym', gradeLevelId: 'blue', position }, id) },
  }));
  expect(likeliestDuplicates(own.problem, [own, right, left])).toEqual([left, right]);
});
