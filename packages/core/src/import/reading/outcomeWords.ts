import { readWholeNumber, remembering, vocabulary } from '../words';

const ticks = {
  flash:
    'flash, flashed, flashes, onsight, onsighted, os, fl, β, beta, first go, first try, 1st go, 1st try, first attempt, a vue, geflasht, ⚡, 一撃',
  redpoint:
    'redpoint, redpointed, rp, pinkpoint, ground up red point, ground up, gu, first send, rotpunkt',
  repeat: 'repeat, repeated, repeats, rpt, resend, resent, wiederholung',
  send: 'send, sends, sent, top, tops, topped, topped out, complete, completed, done, success, successful, tick, ticked, clean, finish, finished, first ascent, geschafft, reussi, 完登',
  fail: 'fail, fails, failed, failure, fall, fell, attempt, attempts, attempted, try, tried, project, projects, projecting, proj, working, in progress, wip, unsent, unfinished, unsuccessful, not sent, no send, not yet, incomplete, not completed, did not finish, dnf, dab, retreat, zone, projekt, projet',
  ropes:
    'lead, led, tr, top rope, second, 2nd, follow, altld, solo, dws, aid, dog, hang dog, fell hung, greenpoint, roped solo, all free with rest',
  // theCrag's marks for a problem that hasn't been tried.
  skip: 'target, mark, to do, wishlist, not attempted, not tried',
  yes: 'yes, y, yep, true, ja, j, oui, si, wahr, vrai, verdadero, ✓, ✔, ✅, ☑, 👍, ○',
  no: 'no, n, nope, false, nein, nee, non, falsch, faux, falso, ✗, ✘, ❌, ☐, 👎',
  // These three mean what the rest of their column suggests.
  x: 'x, ×',
  f: 'f',
  t: 't',
};

export type OutcomeWord = keyof typeof ticks;

const tickWord = vocabulary(ticks);
const DECORATION = /[\u2190-\u2bff\ud800-\udfff]/g;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** "3rd go" and "Second try" give the number of tries. */
export function ordinalTries(cell: string): number | null {
  const [, digits, word = ''] =
    /^(?:(\d\d?)(?:st|nd|rd|th)|(\w+)) (?:go|try|attempt)$/i.exec(cell) ?? [];
  return Number(digits ?? ORDINALS.indexOf(word.toLowerCase()) + 1) || null;
}

/** Knows the tick words of UKC, 8a.nu, theCrag, KAYA and Mountain Project, and the usual others. */
export const outcomeWord = remembering((cell): OutcomeWord | undefined => {
  if (cell.length > 40) return undefined;
  const number = readWholeNumber(cell);
  if (number !== null) return (['no', 'yes'] as const)[number];
  const whole = tickWord(cell) ?? tickWord(cell.replace(DECORATION, ''));
  if (whole) return whole;
  if (ordinalTries(cell)) return 'redpoint';
  // UKC writes the kind of climbing and then how it went: "Sent O/S", "Sent x", "Lead dnf".
  const [, kind = '', how = ''] = /^(top ?rope|\S+) (.+)$/i.exec(cell) ?? [];
  if (tickWord(kind) === 'ropes') return 'ropes';
  if (!/^sent$/i.test(kind)) return undefined;
  const style = tickWord(how);
  return style === 'x' ? 'redpoint' : /^dog$/i.test(how) ? 'fail' : style;
});

const isAmong = (cell: string, ...words: OutcomeWord[]): boolean =>
  words.some((word) => word === outcomeWord(cell));

export const isYes = (cell: string): boolean => isAmong(cell, 'yes', 'x', 't');
export const isNo = (cell: string): boolean => isAmong(cell, 'no', 'f');
export const isYesOrNo = (cell: string): boolean => isYes(cell) || isNo(cell);

/** A word that says how a boulder went, whatever heading it stands under. */
export const isTick = (cell: string): boolean =>
  isAmong(cell, 'flash', 'redpoint', 'repeat', 'send', 'fail');

/** Words of the climber's own that hint at a fail. They only ever lead to a question. */
const FAIL_HINT =
  /(n[’']?t|\bnot|\bno|never) (quite )?(finish|sen[dt]|top|get|do|complete|make|stick)|\b(almost|nearly|so close|next time|gave up|bailed|dnf|project(ing)?|unsent|failed)\b/i;

export const hintsAtFail = (cell: string): boolean => isAmong(cell, 'fail') || FAIL_HINT.test(cell);
