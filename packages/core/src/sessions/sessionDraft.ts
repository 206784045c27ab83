import { z } from 'zod';
import {
  entities,
  type Area,
  type GradeLevel,
  type Outcome,
  type Problem,
} from '../entities/entities';
import { id } from '../entities/fields';
import { sumOf } from '../numbers';
import type { PlacedProblem } from '../problems/history';
import { newProblem, type ProblemDraft } from '../problems/newProblem';
import { likelyDay, sessionTimes } from './sessionTimes';

export const MAX_GOES = 99;
export const MAX_ROWS = 200;
export const TOO_MANY_ROWS = `Save these ${MAX_ROWS} rows, and then add the rest to the session`;

const description = entities.problems.pick({
  gradeLevelId: true,
  areaId: true,
  holdColor: true,
  position: true,
});

/** What is said of a problem that isn't in the logbook yet. */
export type Description = z.infer<typeof description>;

export function gradeOnly(gradeLevelId: string): Description {
  return { gradeLevelId, areaId: null, holdColor: null, position: null };
}

const draftRow = z.object({
  key: z.int(),
  /** A known problem's id, or a key of `newProblems`. A problem sent twice has two rows. */
  problem: z.string(),
  goes: z.int().min(1).max(MAX_GOES),
  /** The last of the goes was a send. */
  sent: z.boolean(),
});

type DraftRow = z.infer<typeof draftRow>;

/** A session, or more attempts for one, while it is being entered. */
export const sessionDraft = z.object({
  gymId: id,
  times: sessionTimes,
  rows: z.array(draftRow).max(MAX_ROWS, TOO_MANY_ROWS),
  newProblems: z.record(z.string(), description),
});

export type SessionDraft = z.infer<typeof sessionDraft>;

export function emptyDraft(gymId: string, now: number): SessionDraft {
  const times = { day: likelyDay(now), start: null, length: null };
  return { gymId, times, rows: [], newProblems: {} };
}

const nextKey = ({ rows }: SessionDraft): number => Math.max(0, ...rows.map(({ key }) => key)) + 1;

/** Adds a row for a problem, sent in one go. */
export function withRow(draft: SessionDraft, problem: string): SessionDraft {
  return { ...draft, rows: [...draft.rows, { key: nextKey(draft), problem, goes: 1, sent: true }] };
}

export function withDescription(
  draft: SessionDraft,
  problem: string,
  described: Description,
): SessionDraft {
  return { ...draft, newProblems: { ...draft.newProblems, [problem]: described } };
}

export function withNewProblem(draft: SessionDraft, gradeLevelId: string): SessionDraft {
  const problem = `new ${nextKey(draft)}`;
  return withRow(withDescription(draft, problem, gradeOnly(gradeLevelId)), problem);
}

/** Changes a row. One with no goes left is removed. */
export function withRowChanged(
  draft: SessionDraft,
  key: number,
  change: (row: DraftRow) => Partial<Pick<DraftRow, 'goes' | 'sent'>>,
): SessionDraft {
  const rows = draft.rows.flatMap((row) => {
    if (row.key !== key) return row;
    const { goes, ...rest } = { ...row, ...change(row) };
    return goes > 0 ? { ...rest, goes: Math.min(goes, MAX_GOES) } : [];
  });
  return { ...draft, rows };
}

export function knownProblemIds({ rows, newProblems }: SessionDraft): string[] {
  return rows.flatMap(({ problem }) => (problem in newProblems ? [] : problem));
}

/** A problem that can be named and drawn before it is stored. */
export function unstoredProblem(draft: ProblemDraft): Problem {
  return { ...newProblem(draft, 0), id: '', updatedAt: 0, deleted: false, stamps: null };
}

export interface PlacedRow extends DraftRow {
  placed: PlacedProblem;
  /** Null for a known problem. */
  described: Description | null;
  /** An earlier row is of the same problem. */
  again: boolean;
}

/** The rows that can be saved. Those of another gym, or of a deleted problem or grade, can't. */
export function placeRows(
  { gymId, rows, newProblems }: SessionDraft,
  { levels, areas }: { levels: GradeLevel[]; areas: Area[] },
  known: Partial<Record<string, PlacedProblem | null>>,
): PlacedRow[] {
  return rows.flatMap((row, index): PlacedRow[] => {
    const again = rows.findIndex(({ problem }) => problem === row.problem) < index;
    const given = newProblems[row.problem];
    if (!given) {
      const placed = known[row.problem];
      return placed?.problem.gymId === gymId ? [{ ...row, placed, described: null, again }] : [];
    }
    const level = levels.find((each) => each.id === given.gradeLevelId);
    const area = areas.find((each) => each.id === given.areaId) ?? null;
    const described = { ...given, areaId: area?.id ?? null };
    const problem = unstoredProblem({ ...described, gymId });
    return level ? [{ ...row, placed: { problem, level, area }, described, again }] : [];
  });
}

/** A row's attempts: its fails, and then its send. */
export function outcomesOf({ goes, sent }: DraftRow): Outcome[] {
  return Array.from({ length: goes }, (_, index) => (sent && index === goes - 1 ? 'send' : 'fail'));
}

export function countGoes(rows: DraftRow[]): number {
  return sumOf(rows, ({ goes }) => goes);
}
