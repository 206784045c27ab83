import type { Fields, Outcome } from '../entities/entities';
import type { When } from './calendar';
import type { Skip } from './Sheet';

export interface FileGrade {
  label: string;
  system: string | null;
  /** Null is unranked, and undefined is not said. */
  rank: number | null | undefined;
  colorHex: string | null;
}

export interface FileSession {
  /** The file doesn't name it: it is one gym on one day. */
  isWholeDay: boolean;
  startedAt: number | null;
  endedAt: number | null;
}

export interface FileAttempt extends When {
  problem: FileProblem;
  session: FileSession;
  outcome: Outcome;
  quality: number | null;
}

type ProblemFields = Fields<'problems'>;

/** A problem as the file describes it. Null means that the file doesn't say. */
export interface FileProblem extends Pick<
  ProblemFields,
  'label' | 'holdColor' | 'tags' | 'note' | 'dismissed'
> {
  gym: string;
  area: string | null;
  grade: FileGrade;
  /** It has a name and no id, so a problem of that name, gym and grade is the same one. */
  isKnownByName: boolean;
  setDate: string | null;
  status: ProblemFields['status'] | null;
  climbedBefore: ProblemFields['climbedBefore'] | null;
  createdAt: number | null;
  attempts: FileAttempt[];
}

export interface RowRemark {
  row: number;
  reason: string;
}

interface SkippedRow extends RowRemark {
  kind: Skip['kind'];
}

/** What a file says, before it is compared with a logbook. */
export interface ClimbLog {
  problems: FileProblem[];
  /** In the order they were climbed. */
  attempts: FileAttempt[];
  skipped: SkippedRow[];
  /** Rows that are imported with a value shortened or left out. */
  adjusted: RowRemark[];
}
