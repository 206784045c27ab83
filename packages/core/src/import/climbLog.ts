import type { Fields } from '../entities/entities';
import { DAY } from '../time';

/** A problem that a file hasn't mentioned for this long is taken to be off the wall. */
export const GONE_AFTER = 60 * DAY;

export interface When {
  /** For a date without a time, local noon. */
  at: number;
  /** The local calendar day, as days since 1970. */
  day: number;
  timed: boolean;
  /** The date and time as the file gives them, which is the same in every time zone. */
  written: number;
}

export interface FileGrade {
  label: string;
  system: string | null;
  /** Null is unranked, and undefined is not said. */
  rank: number | null | undefined;
  colorHex: string | null;
  equivalent: string | null;
}

export interface FileSession extends Pick<
  Fields<'sessions'>,
  'note' | 'startKnown' | 'lengthKnown'
> {
  /** The file doesn't name it: it is one gym on one day. */
  isWholeDay: boolean;
  startedAt: number | null;
  endedAt: number | null;
  climbs: FileClimb[];
}

/** What one row says of one problem. Its fails come before its sends. */
export interface FileClimb extends When {
  row: number;
  problem: FileProblem;
  fails: number;
  sends: number;
  /** The rating of its last go. */
  quality: number | null;
  /** `at` is when its last go was really climbed. */
  timeKnown: boolean;
}

type ProblemFields = Fields<'problems'>;

/** A problem as the file describes it. Null means that the file doesn't say. */
export interface FileProblem extends Pick<
  ProblemFields,
  | 'label'
  | 'holdColor'
  | 'secondHoldColor'
  | 'position'
  | 'tags'
  | 'note'
  | 'dismissed'
  | 'confirmedAt'
> {
  gym: string;
  area: string | null;
  grade: FileGrade;
  /** The tags that set it apart from its namesakes: a board's angle, or that it is mirrored. */
  variant: string[];
  /** It has a name and no id, so the logbook's problem of that name, gym and grade may be it. */
  isKnownByName: boolean;
  setDate: string | null;
  status: ProblemFields['status'] | null;
  climbedBefore: ProblemFields['climbedBefore'] | null;
  createdAt: number | null;
  climbs: FileClimb[];
}

export type GymSettings = Partial<
  Pick<Fields<'gyms'>, 'archived' | 'holdsShowGrade' | 'stayUpWeeks'>
>;

export interface RowRemark {
  row: number;
  reason: string;
}

/** What a file says, before it is compared with a logbook. */
export interface ClimbLog {
  /** This app's own export. */
  isOurs: boolean;
  /** Each row is one attempt. */
  listsAttempts: boolean;
  /** By the `matchKey` of each gym's name. */
  gyms: Map<string, GymSettings>;
  problems: FileProblem[];
  sessions: FileSession[];
  /** In the order they were climbed. */
  climbs: FileClimb[];
  /** What was decided without asking. */
  assumptions: string[];
  skipped: RowRemark[];
  /** Rows that are imported with a value shortened or left out. */
  adjusted: RowRemark[];
}
