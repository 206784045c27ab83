import { GONE_AFTER, type FileProblem } from '../climbLog';
import { matchKey } from '../words';
import { readCount } from './ascent';
import type { ProblemDescriber } from './describeProblem';
import type { ClimbedEntry, Entry } from './entries';
import type { Sheet } from './Sheet';

/** Of a name that keeps coming back, such as "Slab", only the latest problems can still be meant. */
const NAMESAKES_KEPT = 20;

/** Two details agree unless both are given and differ. */
export function agree(a: string | null, b: string | null): boolean {
  return !a || !b || matchKey(a) === matchKey(b);
}

/** A send in one go is a repeat if the problem may still be up, and otherwise a second flash. */
function isFlashedAfterReset({ when, ascent }: ClimbedEntry, { climbs }: FileProblem): boolean {
  const last = climbs.at(-1);
  return (
    ascent.implies === 'no' &&
    ascent.fails === 0 &&
    !!last?.sends &&
    when.at - last.at >= GONE_AFTER
  );
}

/**
 * Returns how to find the problem that a row is about, among those of earlier rows. It is known by
 * its id, or else by its name, gym and grade. Other holds, another area, angle or mirror, or a
 * second flash make it another problem.
 */
export function problemFinder(
  sheet: Sheet,
  describer: ProblemDescriber,
  onNew: (problem: FileProblem, entry: Entry) => void,
): (entry: Entry | ClimbedEntry) => FileProblem {
  const known = new Map<string | null, FileProblem[]>();

  function keyOf({ row, gym, grade }: Entry, id: string): string | null {
    if (id !== '') return `${matchKey(gym)}\0${id.toLowerCase()}\0${describer.variant(row).join()}`;
    const label = sheet.cell(row, 'label');
    if (label === '' && !sheet.has('attemptNumber')) return null;
    // On a board a name is one problem, though its grade moves with the votes.
    const level = sheet.cell(row, 'board') === '' ? grade : '';
    return [gym, '', level, label, ...describer.variant(row)].map(matchKey).join('\0');
  }

  return (entry) => {
    const { row } = entry;
    const climbed = 'ascent' in entry ? entry : null;
    const id = sheet.cell(row, 'problemId');
    const key = climbed?.isOneOfMany ? null : keyOf(entry, id);
    const isFirstTry =
      sheet.cell(row, 'label') === '' && readCount(sheet.cell(row, 'attemptNumber')) === 1;
    const isFresh = climbed?.ascent.called === 'flash' || isFirstTry;
    const isIt = (other: FileProblem): boolean =>
      !isFresh &&
      !(climbed && !sheet.has('board') && isFlashedAfterReset(climbed, other)) &&
      agree(other.holdColor, sheet.cell(row, 'holdColor')) &&
      agree(other.area, describer.area(row));
    const namesakes = known.get(key) ?? [];
    const earlier = id === '' ? namesakes.find(isIt) : namesakes[0];
    if (earlier) {
      describer.add(row, earlier);
      return earlier;
    }
    const problem = describer.first(entry);
    if (isFresh || key === null) problem.isKnownByName = false;
    if (key !== null) known.set(key, [problem, ...namesakes.slice(0, NAMESAKES_KEPT)]);
    onNew(problem, entry);
    return problem;
  };
}
