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
  const meanings = new Map(
    Object.entries<string>(words).flatMap(([meaning, list]) =>
      list.split(',').map((word) => [bare(word), meaning as Meaning] as const),
    ),
  );
  return (cell) => (cell === '' ? undefined : (meanings.get(cell) ?? meanings.get(bare(cell))));
}

/** What spreadsheets and scripts write where there is no value. */
export function isPlaceholder(cell: string): boolean {
  return cell.length < 10 && /^(nan|nat|null|none|undefined|#?n\/?a|[-–—?]+)$/i.test(cell);
}

/** "3", "3.0", "3,0" or "3e0". */
export function readNumber(cell: string): number | null {
  if (cell === '') return null;
  const text = cell.normalize('NFKC').replace(',', '.');
  return /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/i.test(text) ? Number(text) : null;
}

export const ascentWord = vocabulary({
  flash: 'flash, flashed, onsight, onsighted, os, fl, a vue, geflasht, ⚡',
  redpoint: 'redpoint, redpointed, rp, pinkpoint, second go, 2nd go, first send, rotpunkt',
  repeat: 'repeat, repeated, resend, resent, wiederholung',
  send: 'send, sent, top, topped, complete, completed, done, success, tick, ticked, clean, finished, geschafft, reussi',
  yes: 'yes, y, true, t, ja, j, oui, si, wahr, vrai, ✓, ✔, ✅, ☑',
  cross: 'x',
  no: 'no, n, false, nein, non, falsch, faux, ✗, ✘, ❌, ☐',
  fail: 'fail, failed, fall, fell, attempt, attempted, try, tried, project, projecting, proj, working, in progress, unsent, not sent, no send, not yet, incomplete, not completed, dnf, dab, zone, projekt, projet',
});

export const disciplineWord = vocabulary({
  boulder:
    'boulder, boulders, bouldering, bouldern, bloc, indoor, indoors, inside, gym, indoor bouldering',
  ropes:
    'rope, ropes, roped, lead, lead climbing, sport, sport climbing, trad, top rope, top roping, tr, auto belay, route, routes, speed, second, follow, multipitch, vorstieg, voie',
  outdoors: 'outdoor, outdoors, outside, outdoor boulder, outdoor bouldering, crag, rock',
});

export const statusWord = vocabulary({
  active: 'active, current, on the wall',
  archived: 'archived, retired, removed, reset, stripped',
});

export const climbedBeforeWord = vocabulary({ no: 'no, false', tried: 'tried', sent: 'sent' });

export function isYes(cell: string): boolean {
  const word = ascentWord(cell);
  return word === 'yes' || word === 'cross' || readNumber(cell) === 1;
}
