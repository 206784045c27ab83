import { withDefaults } from '../entities/columns';
import type { Fields } from '../entities/entities';
import { localDay } from '../time';

/** A gym and a grade are all that a problem needs. */
export type ProblemDraft = Pick<Fields<'problems'>, 'gymId' | 'gradeLevelId'> &
  Partial<Fields<'problems'>>;

export function newProblem(draft: ProblemDraft, now: number): Fields<'problems'> {
  return withDefaults('problems', {
    areaId: null,
    label: null,
    holdColor: null,
    tags: [],
    note: null,
    setDate: localDay(now),
    status: 'active',
    climbedBefore: 'no',
    dismissed: false,
    mergedInto: null,
    createdAt: now,
    ...draft,
  });
}
