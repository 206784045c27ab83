import { effortWords } from '../attempts/effort';
import { groupBy, sorted } from '../collections';
import type { GradeLevel } from '../entities/entities';
import type { PlacedProblem } from '../problems/history';
import { plural } from '../text/plural';
import type { Highlight } from './highlights';
import { hardness, problemsSent, type Go, type SessionSummary } from './summary';

/** Among problems of one grade: a long project, a flash, any other first send, a smoother one. */
function merit(highlight: Highlight): number {
  if (highlight.kind === 'improvedSend') return 0;
  if (highlight.kind === 'flash') return 2;
  return highlight.sessionsTaken > 1 ? highlight.attemptsTaken + 1 : 1;
}

/** The highlight that the summary leads with. */
export function bestHighlight(highlights: Highlight[]): Highlight | undefined {
  const systemId = highlights.find(({ history }) => !history.level.unranked)?.history.level
    .systemId;
  return sorted(
    highlights.filter(({ history: { level } }) => level.unranked || level.systemId === systemId),
    (a, b) => hardness(b.history.level) - hardness(a.history.level) || merit(b) - merit(a),
  )[0];
}

/** A bare number would read as a count: "You flashed 5". */
function gradeName({ label }: GradeLevel): string {
  return /^\d+$/.test(label) ? `grade ${label}` : label;
}

/** "First Level 5". */
export function milestoneName(level: GradeLevel): string {
  return `First ${gradeName(level)}`;
}

/** "4 problems, up to Blue", with a grade only where the grades can be compared. */
function problemsUpTo(problems: PlacedProblem[]): string {
  const levels = problems.map(({ level }) => level).filter(({ unranked }) => !unranked);
  const [top] = sorted(levels, (a, b) => b.rank - a.rank);
  const count = plural(problems.length, 'problem');
  const comparable = top && levels.every(({ systemId }) => systemId === top.systemId);
  return comparable ? `${count}, up to ${gradeName(top)}` : count;
}

function aboutHighlight(best: Highlight, all: Highlight[], newGrade: boolean): string {
  const grade = gradeName(best.history.level);
  if (best.kind === 'improvedSend') {
    return `Smoother on ${grade}, up from ${plural(best.previousQuality, 'star')} to ${best.quality}.`;
  }
  if (best.kind === 'flash') {
    if (newGrade) return `Your first ${grade}, and you flashed it.`;
    const flashed = all.filter(({ kind }) => kind === 'flash').map(({ history }) => history);
    return `You flashed ${flashed.length > 1 ? problemsUpTo(flashed) : grade}.`;
  }
  const taken = effortWords(best.history.problem, best.attemptsTaken, best.sessionsTaken);
  const opening = newGrade ? `Your first ${grade}` : `You sent ${grade}`;
  return `${opening}, ${taken ? `after ${taken}` : 'on a problem you had tried before'}.`;
}

function aboutEffort(goes: Go[]): string {
  const byProblem = groupBy(goes, ({ history }) => history);
  const [most] = sorted(byProblem, ([, a], [, b]) => b.length - a.length);
  if (!most) return 'You showed up.';
  const [{ level }, tries] = most;
  if (tries.length > 1) {
    return `You stuck with one ${gradeName(level)} for ${tries.length} goes.`;
  }
  return byProblem.size > 1
    ? `You showed up and took on ${byProblem.size} problems.`
    : `You showed up and gave ${gradeName(level)} a go.`;
}

/**
 * One true sentence about the best thing that happened.
 * `newGrade` says that the best highlight is harder than anything sent before the session.
 */
export function headline({ highlights, goes }: SessionSummary, newGrade: boolean): string {
  const best = bestHighlight(highlights);
  if (best) {
    // Of two sends at a new grade, only the earlier one is the first.
    const earliest = highlights.find(({ history }) => history.level.id === best.history.level.id);
    return aboutHighlight(newGrade && earliest ? earliest : best, highlights, newGrade);
  }
  const repeated = problemsSent(goes);
  const [only] = repeated;
  if (!only) return aboutEffort(goes);
  return `You repeated ${repeated.length > 1 ? problemsUpTo(repeated) : gradeName(only.level)}.`;
}
