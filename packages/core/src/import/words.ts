import { nameKey } from '../text/names';

const MOST_REMEMBERED = 1000;

/** For what is asked of every row: a column has few different cells, and tidying one is slow. */
export function remembering<T>(read: (cell: string) => T): (cell: string) => T {
  const results = new Map<string, T>();
  return (cell) => {
    if (results.has(cell)) return results.get(cell) as T;
    if (results.size === MOST_REMEMBERED) results.clear();
    const result = read(cell);
    results.set(cell, result);
    return result;
  };
}

const keyOf = remembering((name) => nameKey(name.normalize('NFKC')).replace(/ |\.$/g, ''));

/** Equal for two spellings of a gym, grade, area or problem: case, spaces and a last dot don't count. */
export function matchKey(name: string | null): string {
  return name === null ? '' : keyOf(name);
}

/** A heading or keyword without its case, accents, spaces and punctuation. */
export function bare(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f\ufe0f!-/:-@[-`{-~’]/g, '');
}

/** Looks a cell up among words. Each meaning lists its words, separated by commas. */
export function vocabulary<Meaning extends string>(
  words: Record<Meaning, string>,
): (cell: string) => Meaning | undefined {
  // Built at the first look-up, so that it costs a launch nothing.
  let meanings: Map<string, Meaning> | undefined;
  return (cell) => {
    meanings ??= new Map(
      Object.entries<string>(words).flatMap(([meaning, list]) =>
        list.split(',').map((word) => [bare(word), meaning as Meaning] as const),
      ),
    );
    return cell === '' ? undefined : (meanings.get(cell) ?? meanings.get(bare(cell)));
  };
}

/** What spreadsheets and scripts write where there is no value, and ditto marks. */
export function isPlaceholder(cell: string): boolean {
  return (
    cell.length < 10 &&
    /^(nan|nat|null|none|undefined|#?n\/?a|#(ref|value|div\/0)!|[-–—?]+|["”〃]|ditto)$/i.test(cell)
  );
}

/** "3", "3.0", "3,0" or "3e0". */
export function readNumber(cell: string): number | null {
  if (cell === '') return null;
  const text = cell.normalize('NFKC').replace(',', '.');
  return /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/i.test(text) ? Number(text) : null;
}

/** The words of a heading or a phrase, each `bare`. */
export function wordsOf(text: string): string[] {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/[\s_/,()-]+/)
    .map(bare)
    .filter(Boolean);
}

export function readWholeNumber(cell: string): number | null {
  const number = readNumber(cell);
  return number !== null && Number.isInteger(number) && number >= 0 ? number : null;
}

const LONGEST_QUOTE = 40;

/** A file's text in a message. */
export function quoted(text: string): string {
  const start = Array.from(text.slice(0, 2 * LONGEST_QUOTE))
    .slice(0, LONGEST_QUOTE)
    .join('');
  return `“${start}${start === text ? '' : '…'}”`;
}

/** “a”, “b”, “c” and 4 more. */
export function quotedList(texts: string[], most = 3): string {
  const more = texts.length - most;
  return texts.slice(0, most).map(quoted).join(', ') + (more > 0 ? ` and ${more} more` : '');
}
