import { bestRating, isSend } from '../attempts/sends';
import { groupBy, sorted } from '../collections';
import type { Attempt } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import type { Highlight } from './highlights';
import { hardness, type SessionSummary } from './summary';

const LIST_ORDER = ['firstSend', 'flash', 'improvedSend', 'workedOn', 'repeat'] as const;
export type ListKind = (typeof LIST_ORDER)[number];

/** A list is folded after about this many rows, if that hides at least as many. */
const FOLD_AFTER = 3;

/** What happened on one problem in one session. */
export interface SessionProblem {
  kind: ListKind;
  history: ProblemHistory;
  attempts: Attempt[];
  /** The best rated send or, with no send, the best rated fail. */
  quality: number | null;
  highlight: Highlight | null;
}

export interface ProblemList {
  kind: ListKind;
  /** Hardest first. */
  shown: SessionProblem[];
  /** The tail, all easier than the last one shown. */
  folded: SessionProblem[];
}

/** A session's problems, in the order they were first climbed. */
export function sessionProblems({ goes, highlights }: SessionSummary): SessionProblem[] {
  const highlightOf = new Map(highlights.map((each) => [each.history.problem.id, each]));
  const byProblem = groupBy(goes, ({ history }) => history.problem.id);
  return Array.from(byProblem).flatMap(([id, own]) => {
    const history = own[0]?.history;
    const attempts = own.map(({ attempt }) => attempt);
    const sends = attempts.filter(isSend);
    const highlight = highlightOf.get(id) ?? null;
    const kind = highlight?.kind ?? (sends.length > 0 ? 'repeat' : 'workedOn');
    const quality = bestRating(sends.length > 0 ? sends : attempts);
    return history ? [{ kind, history, attempts, quality, highlight }] : [];
  });
}

const gradeOf = ({ history }: SessionProblem): number => hardness(history.level);

/** Where a list is folded: between two grades, so that the hardest grade is always shown whole. */
function foldIndex(problems: SessionProblem[]): number {
  const grades = problems.map(gradeOf);
  const steps = grades.flatMap((grade, index) =>
    grade < (grades[index - 1] ?? grade) ? index : [],
  );
  const index = steps.filter((step) => step <= FOLD_AFTER).at(-1) ?? steps[0] ?? grades.length;
  return grades.length - index >= FOLD_AFTER ? index : grades.length;
}

/** Each problem once, in the lists of a summary. The list with the day's hardest send leads. */
export function problemLists(summary: SessionSummary): ProblemList[] {
  const problems = sorted(
    sessionProblems(summary),
    (a, b) =>
      gradeOf(b) - gradeOf(a) ||
      LIST_ORDER.indexOf(a.kind) - LIST_ORDER.indexOf(b.kind) ||
      b.attempts.length - a.attempts.length,
  );
  const leading = problems.find(({ kind }) => kind !== 'workedOn')?.kind;
  const byKind = groupBy(problems, ({ kind }) => kind);
  const kinds = sorted(LIST_ORDER, (a, b) => Number(b === leading) - Number(a === leading));
  return kinds.flatMap((kind) => {
    const listed = byKind.get(kind);
    if (!listed) return [];
    // A project matters whatever its grade.
    const index = kind === 'workedOn' ? listed.length : foldIndex(listed);
    return [{ kind, shown: listed.slice(0, index), folded: listed.slice(index) }];
  });
}
