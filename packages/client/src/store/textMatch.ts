const ACCENTS = /[\u0300-\u036f]/g;

/** Latin, Greek and Cyrillic letters that may carry an accent. */
const ACCENTED_RANGES = [
  [0xc0, 0x24f],
  [0x386, 0x45f],
  [0x1e00, 0x1eff],
] as const;

const plain = (text: string): string =>
  text.toLowerCase().normalize('NFD').replace(ACCENTS, '').normalize('NFC');

let accentedForms: Map<string, string> | undefined;

function findAccentedForms(): Map<string, string> {
  const forms = new Map<string, string>();
  for (const [first, last] of ACCENTED_RANGES) {
    for (let code: number = first; code <= last; code++) {
      const character = String.fromCharCode(code);
      const letter = plain(character);
      forms.set(letter, (forms.get(letter) ?? '') + character);
    }
  }
  return forms;
}

function anyFormOf(character: string): string {
  const letter = plain(character);
  const capital = letter.toUpperCase();
  if (capital === letter) return /[*?[]/.test(character) ? `[${character}]` : character;
  accentedForms ??= findAccentedForms();
  // The capital of ß is two letters.
  const cases = capital.length === letter.length ? letter + capital : letter;
  return `[${cases}${accentedForms.get(letter) ?? ''}]`;
}

/** A plus counts as part of a word, so that "6A" is not found in "6A+". */
const WORD_EDGE = '[^0-9A-Za-z+]';

/**
 * SQL that is true if any of the columns holds a text, whatever its case and accents. GLOB decides.
 * LIKE knows only ASCII but is far quicker, so it rules out what it can first.
 */
export function holdsText(...columns: string[]): string {
  const all = `concat(' ', ${columns.join(`, ' ', `)}, ' ')`;
  return `((${all} LIKE ? OR length(${all}) < octet_length(${all})) AND ${all} GLOB ?)`;
}

/** The parameters of one `holdsText`. */
export function textParams(text: string, asWholeWords: boolean): string[] {
  const edge = asWholeWords ? WORD_EDGE : '';
  const letters = Array.from(text.normalize('NFC'), anyFormOf).join('');
  return [`%${plain(text)}%`, `*${edge}${letters}${edge}*`];
}
