import { quality as qualitySchema } from '../../entities/fields';
import { sortInChunks } from '../../transfer/chunked';
import { forEachInChunks, pauseAt, type ProgressCallback } from '../../transfer/progress';
import type { ClimbLog, FileClimb, FileProblem, When } from '../climbLog';
import { checkLimit } from '../limits';
import type { TableRow } from '../table/Table';
import { matchKey, quoted, readNumber, remembering } from '../words';
import { listsAttempts, type Ascent } from './ascent';
import { ProblemDescriber } from './describeProblem';
import type { ClimbedEntry, Entry, ReadingContext } from './entries';
import { isNo } from './outcomeWords';
import { problemFinder } from './problemFinder';
import { markUnknownTimes, pastMidnight, sessionFinder } from './sessionFinder';

type Contents = Omit<ClimbLog, 'assumptions' | 'skipped' | 'adjusted'>;

const readQuality = remembering((cell) => qualitySchema.safeParse(readNumber(cell)).data ?? null);

/** Rows of the same time keep the file's order, which is backwards if it lists newest first. */
async function inOrder(
  entries: ClimbedEntry[],
  isOurs: boolean,
  pause: ProgressCallback,
): Promise<ClimbedEntry[]> {
  const trend = entries.reduce(
    (sum, { when }, index) => sum + Math.sign(when.at - (entries[index - 1]?.when ?? when).at),
    0,
  );
  if (trend < 0) entries.reverse();
  let last: When | undefined;
  await forEachInChunks(isOurs ? [] : entries, pause, (entry) => {
    last = entry.when = pastMidnight(entry.when, last);
  });
  return sortInChunks(entries, pause, (a, b) => a.when.at - b.when.at);
}

function noteEarlierClimbing(problem: FileProblem, ascent: Ascent): void {
  if (ascent.called === 'repeat' && problem.climbs.every(({ sends }) => sends === 0)) {
    problem.climbedBefore = 'sent';
  }
  problem.climbedBefore ??= ascent.implies;
}

/** Gathers a file's entries into problems and sessions. */
export async function buildLog(
  context: ReadingContext,
  climbed: ClimbedEntry[],
  unclimbed: Entry[],
  onProgress: ProgressCallback,
): Promise<Contents> {
  const { sheet, remark } = context;
  const { isOurs } = sheet;
  const log: Contents = {
    isOurs,
    listsAttempts: listsAttempts(sheet),
    gyms: new Map(),
    problems: [],
    sessions: [],
    climbs: [],
  };
  const describer = new ProblemDescriber(context);
  const sessionOf = sessionFinder(context, (session) => log.sessions.push(session));
  const problemOf = problemFinder(sheet, describer, (problem, { row }) => {
    checkLimit('problems', log.problems.push(problem));
    const gym = matchKey(problem.gym);
    if (!log.gyms.has(gym)) checkLimit('gyms', log.gyms.set(gym, describer.gymSettings(row)).size);
  });

  function qualityOf(row: TableRow): number | null {
    const cell = sheet.cell(row, 'quality');
    const quality = cell === '' ? null : readQuality(cell);
    if (cell !== '' && quality === null)
      remark(row, `Left unrated: ${quoted(cell)} isn’t a rating from 1 to 5`);
    return quality;
  }

  await forEachInChunks(
    await inOrder(climbed, isOurs, pauseAt(onProgress, 0)),
    onProgress,
    (entry) => {
      const { row, when, ascent } = entry;
      const problem = problemOf(entry);
      const session = sessionOf(entry);
      noteEarlierClimbing(problem, ascent);
      session.note = describer.note(row, 'sessionNote', session.note);
      const climb: FileClimb = {
        at: when.at,
        day: when.day,
        timed: when.timed,
        written: when.written,
        row: row.number,
        problem,
        fails: ascent.fails,
        sends: ascent.sends,
        quality: qualityOf(row),
        timeKnown: when.timed && !isNo(sheet.cell(row, 'timeKnown')),
      };
      problem.climbs.push(climb);
      session.climbs.push(climb);
      log.climbs.push(climb);
    },
  );
  await forEachInChunks(unclimbed, pauseAt(onProgress, 1), problemOf);
  if (!isOurs) await forEachInChunks(log.sessions, pauseAt(onProgress, 1), markUnknownTimes);
  return log;
}
