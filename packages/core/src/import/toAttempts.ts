import { HOUR } from '../time';
import { forEachInChunks, type ProgressCallback } from '../transfer/progress';
import type { Ascent } from './ascent';
import type { Calendar, When } from './calendar';
import type { FileAttempt, FileProblem, FileSession } from './climbLog';
import type { Sheet } from './Sheet';
import type { TableRow } from './table';
import { matchKey } from './words';

/** A row that was climbed. */
export interface Entry {
  row: TableRow;
  when: When;
  ascent: Ascent;
  problem: FileProblem;
  quality: number | null;
}

/** A session's name can come round again ("Evening"), so a break this long starts another. */
const LONGEST_BREAK = 12 * HOUR;

/** Rows of the same time keep the file's order, which is backwards if it lists newest first. */
function inOrder(entries: Entry[]): Entry[] {
  const trend = entries.reduce(
    (sum, { when }, index) => sum + Math.sign(when.at - (entries[index - 1] ?? { when }).when.at),
    0,
  );
  return (trend < 0 ? entries.reverse() : entries).sort((a, b) => a.when.at - b.when.at);
}

function sessionFinder(sheet: Sheet, calendar: Calendar): (entry: Entry) => FileSession {
  const sessions = new Map<string, { session: FileSession; lastAt: number }>();
  return ({ row, when, problem }) => {
    const name = sheet.cell(row, 'session').toLowerCase();
    const start = sheet.cell(row, 'sessionStart');
    const key = `${matchKey(problem.gym)} ${name === '' ? when.day : `${name} ${start}`}`;
    let found = sessions.get(key);
    if (!found || (name !== '' && start === '' && when.at - found.lastAt > LONGEST_BREAK)) {
      const startedAt = calendar.instant(start);
      const endedAt = calendar.instant(sheet.cell(row, 'sessionEnd'));
      found = { session: { isWholeDay: name === '', startedAt, endedAt }, lastAt: when.at };
      sessions.set(key, found);
    }
    found.lastAt = when.at;
    return found.session;
  };
}

function noteEarlierClimbing({ problem, ascent }: Entry): void {
  if (ascent.implies === 'sent' && problem.attempts.every(({ outcome }) => outcome === 'fail')) {
    problem.climbedBefore = 'sent';
  }
  problem.climbedBefore ??= ascent.implies;
}

/** Makes an attempt of each try. A row's tries are a millisecond apart, to keep their order. */
export async function toAttempts(
  entries: Entry[],
  sheet: Sheet,
  calendar: Calendar,
  onProgress: ProgressCallback,
): Promise<FileAttempt[]> {
  const sessionOf = sessionFinder(sheet, calendar);
  const attempts: FileAttempt[] = [];
  await forEachInChunks(inOrder(entries), onProgress, (entry) => {
    const { problem, when, ascent } = entry;
    noteEarlierClimbing(entry);
    const session = sessionOf(entry);
    const start = Math.max(when.at, problem.attempts.at(-1)?.at ?? 0);
    const tries = ascent.fails + ascent.sends;
    for (let index = 0; index < tries; index++) {
      const attempt: FileAttempt = {
        at: start + index,
        day: when.day,
        timed: when.timed,
        problem,
        session,
        outcome: index < ascent.fails ? 'fail' : 'send',
        quality: index === tries - 1 ? entry.quality : null,
      };
      problem.attempts.push(attempt);
      attempts.push(attempt);
    }
  });
  return attempts;
}
