import Papa from 'papaparse';
import { isScaleGrade } from '../grades/scales';
import { MAX_COLUMNS } from '../limits';
import { isPlainlyDate } from '../reading/dates';
import { isKnownHeading } from '../reading/fields';

/** How a table lies in its file. */
interface Layout {
  delimiter: string;
  newline: '\n' | '\r';
  /** Counted from 0. It is -1 when the table has no headings. */
  headingRow: number;
}

// Some with their space, so that a quoted cell after "a, " is still seen to be quoted.
const OTHER_DELIMITERS = [';', '\t', '|', ', ', '; '];
const ROWS_SEARCHED = 60;

const filled = (cells: string[]): number => cells.filter((cell) => cell.trim() !== '').length;
const hasDate = (cells: string[]): boolean => cells.some(isPlainlyDate);

function compareScores(a: number[], b: number[]): number {
  return a.map((value, index) => value - (b[index] ?? 0)).find((gap) => gap !== 0) ?? 0;
}

function best<T extends { score: number[] }>(first: T, others: T[]): T {
  return others.reduce(
    (top, next) => (compareScores(next.score, top.score) > 0 ? next : top),
    first,
  );
}

/** The headings are the row with the most known names or, if none has two, the fullest before the data. */
export function findHeadings(start: string[][]): { index: number; score: number[] } {
  const rows = start.slice(0, ROWS_SEARCHED).map((cells) => cells.slice(0, MAX_COLUMNS));
  const width = Math.max(0, ...rows.map(filled));
  const firstData = rows.findIndex((cells) => filled(cells) > width / 2 && hasDate(cells));
  const candidates = rows.flatMap((cells, index) => {
    if (hasDate(cells)) return [];
    const named = cells.filter(isKnownHeading).length;
    // A tally has grades for headings.
    const known = named && named + Number(cells.filter(isScaleGrade).length > 1);
    if (known >= 2) return [{ index, score: [known, filled(cells)] }];
    const aboveData = firstData === -1 || index < firstData;
    return aboveData && filled(cells) > width / 2 ? [{ index, score: [0, filled(cells)] }] : [];
  });
  return best({ index: -1, score: [0, 0] }, candidates);
}

function tryDelimiter(
  sample: string,
  delimiter: string,
  newline: Layout['newline'],
): Layout & { score: number[] } {
  const rows = Papa.parse<string[]>(sample, { delimiter, newline, preview: ROWS_SEARCHED }).data;
  const { index, score } = findHeadings(rows);
  const width = rows[Math.max(0, index)]?.length ?? 0;
  const evenRows = width > 1 ? rows.filter((cells) => cells.length === width).length : 0;
  const strayQuotes = rows.flat().filter((cell) => cell.startsWith(' "')).length;
  const [known = 0] = score;
  return { delimiter, newline, headingRow: index, score: [known, evenRows, width, -strayQuotes] };
}

/** Finds the separator and the headings from the start of a file, below any title. */
export async function findLayout(sample: string, pause: () => Promise<void>): Promise<Layout> {
  // Splitting on "\n" serves "\r\n" too, and a file that mixes them: cells are trimmed.
  const newline = Papa.parse(sample, { preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
  let layout = tryDelimiter(sample, ',', newline);
  for (const delimiter of OTHER_DELIMITERS.filter((other) => sample.includes(other))) {
    await pause();
    layout = best(layout, [tryDelimiter(sample, delimiter, newline)]);
  }
  return layout;
}
