import { isSend } from '../attempts/sends';
import { groupBy } from '../collections';
import type { GradeLevel } from '../entities/entities';
import { dotted } from '../problems/naming';
import { plural } from '../text/plural';
import type { ClimbLog, FileClimb } from './climbLog';
import type { HeldClimb } from './plan/heldClimbs';

/** A climb in words, such as "Crate · V3 · sent in 3 goes", with its day for the screen to format. */
export interface Sentence {
  at: number;
  words: string;
}

const ROWS_SHOWN = 5;
const ROWS_SEARCHED = 30;

function goesWords(fails: number, sends: number): string {
  const goes = plural(fails + sends, 'go', 'goes');
  if (sends === 0) return `not sent, ${goes}`;
  if (sends > 1) return `sent ${sends} times in ${goes}`;
  return fails === 0 ? 'sent' : `sent in ${goes}`;
}

/** With `inFull`, it also names the area and the holds, which may be all that a correction changes. */
export function climbSentence(climb: FileClimb, { inFull = false } = {}): Sentence {
  const { at, problem, fails, sends } = climb;
  const isFlash =
    problem.climbs[0] === climb && problem.climbedBefore === 'no' && fails === 0 && sends === 1;
  const goes = isFlash ? 'flashed' : goesWords(fails, sends);
  return {
    at,
    words: dotted(
      problem.gym,
      problem.grade.label,
      inFull && problem.area,
      problem.label,
      inFull && problem.holdColor,
      ...problem.variant,
      goes,
    ),
  };
}

export function heldSentence({ attempts, on }: HeldClimb, level: GradeLevel | undefined): Sentence {
  const sends = attempts.filter(isSend).length;
  const { label, holdColor } = on.problem;
  return {
    at: attempts[0].at,
    words: dotted(
      level?.label,
      on.area,
      label,
      holdColor,
      goesWords(attempts.length - sends, sends),
    ),
  };
}

/** The file's first rows that differ, in its own order. If none is a fail, the first fail comes last. */
export function firstRows({ climbs }: ClimbLog): Sentence[] {
  const top = climbs.reduce((lowest, { row }) => Math.min(lowest, row), Infinity);
  const start = climbs.filter(({ row }) => row < top + ROWS_SEARCHED).sort((a, b) => a.row - b.row);
  const different = groupBy(start, (climb) => `${climb.day} ${climbSentence(climb).words}`);
  const first = Array.from(different.values())
    .flatMap(([climb]) => climb ?? [])
    .slice(0, ROWS_SHOWN);
  const fail = first.concat(climbs).find(({ sends }) => sends === 0);
  return (fail && !first.includes(fail) ? [...first.slice(0, ROWS_SHOWN - 1), fail] : first).map(
    (climb) => climbSentence(climb),
  );
}
