import type { Attempt, Gym, Session } from '../entities/entities';
import type { PlacedProblem } from '../problems/history';
import { joinTags } from './cells';

export interface ExportedProblem extends PlacedProblem {
  /** A short id that holds within one file. */
  key: string;
  gym: Gym | undefined;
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
  /** A session's note is written only on its first row. */
  startsSession?: boolean;
}

type Cell = string | number | null;

const iso = (instant: number | null = null): Cell =>
  instant === null ? null : new Date(instant).toISOString();

const yesOrNo = (value: boolean | undefined): Cell =>
  value === undefined ? null : value ? 'yes' : 'no';

// New columns go at the end, so that whatever reads an older export by position still can.
const columns: Record<string, (row: ExportedRow) => Cell | undefined> = {
  time: ({ attempt }) => iso(attempt?.at),
  session: ({ sessionKey }) => sessionKey,
  gym: ({ subject }) => subject.gym?.name,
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
  not_for_me: ({ subject }) => yesOrNo(subject.problem.dismissed),
  problem_added: ({ subject }) => iso(subject.problem.createdAt),
  session_start: ({ session }) => iso(session?.startedAt),
  session_end: ({ session }) => iso(session?.endedAt),
  second_hold_colour: ({ subject }) => subject.problem.secondHoldColor,
  position: ({ subject }) => subject.problem.position,
  confirmed_at: ({ subject }) => iso(subject.problem.confirmedAt),
  grade_equivalent: ({ subject }) => subject.level.equivalent,
  gym_status: ({ subject }) => (subject.gym?.archived ? 'archived' : 'active'),
  holds_show_grade: ({ subject }) => yesOrNo(subject.gym?.holdsShowGrade),
  stay_up_weeks: ({ subject }) => subject.gym?.stayUpWeeks,
  time_known: ({ attempt }) => yesOrNo(attempt?.timeKnown),
  session_start_known: ({ session }) => yesOrNo(session?.startKnown),
  session_length_known: ({ session }) => yesOrNo(session?.lengthKnown),
  session_note: ({ session, startsSession }) => (startsSession ? session?.note : null),
};

export const exportHeadings = Object.keys(columns);
const cellReaders = Object.values(columns);

export function exportCells(row: ExportedRow): Cell[] {
  return cellReaders.map((read) => read(row) ?? null);
}
