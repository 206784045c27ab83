import type { Attempt, Session } from '../entities/entities';
import type { PlacedProblem } from '../problems/history';
import { joinTags } from './cells';

export interface ExportedProblem extends PlacedProblem {
  /** A short id that holds within one file. */
  key: string;
  gymName: string;
  systemName: string;
  /** The level's place in its system, from 1. Null if it is unranked. */
  rank: number | null;
}

/** An attempt, or a problem that has none. */
export interface ExportedRow {
  subject: ExportedProblem;
  attempt?: Attempt;
  session?: Session;
  sessionKey?: string;
}

type Cell = string | number | null;

const iso = (instant: number | null = null): Cell =>
  instant === null ? null : new Date(instant).toISOString();

const columns: Record<string, (row: ExportedRow) => Cell | undefined> = {
  time: ({ attempt }) => iso(attempt?.at),
  session: ({ sessionKey }) => sessionKey,
  gym: ({ subject }) => subject.gymName,
  area: ({ subject }) => subject.area?.name,
  problem: ({ subject }) => subject.key,
  grade: ({ subject }) => subject.level.label,
  grade_rank: ({ subject }) => subject.rank,
  hold_colour: ({ subject }) => subject.problem.holdColor,
  set_date: ({ subject }) => subject.problem.setDate,
  outcome: ({ attempt }) => attempt?.outcome,
  quality: ({ attempt }) => attempt?.quality,
  grading_system: ({ subject }) => subject.systemName,
  grade_colour: ({ subject }) => subject.level.colorHex,
  label: ({ subject }) => subject.problem.label,
  tags: ({ subject }) => joinTags(subject.problem.tags),
  note: ({ subject }) => subject.problem.note,
  status: ({ subject }) => subject.problem.status,
  climbed_before: ({ subject }) => subject.problem.climbedBefore,
  not_for_me: ({ subject }) => (subject.problem.dismissed ? 'yes' : 'no'),
  problem_added: ({ subject }) => iso(subject.problem.createdAt),
  session_start: ({ session }) => iso(session?.startedAt),
  session_end: ({ session }) => iso(session?.endedAt),
};

export const exportHeadings = Object.keys(columns);
const cellReaders = Object.values(columns);

export function exportCells(row: ExportedRow): Cell[] {
  return cellReaders.map((read) => read(row) ?? null);
}
