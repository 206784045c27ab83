import { ValidationError } from '../validation';

const MAX_ROWS = 500_000;
const MAX_CHARACTERS = 120_000_000;
// Parsed, three characters such as "{}," take twenty times their size, so values are counted too.
const MAX_VALUES = 12_000_000;
const MAX_VALUES_IN_A_PART = 600_000;

function occurrences(text: string, character: string): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && count <= MAX_VALUES_IN_A_PART; count++) {
    at = text.indexOf(character, at + 1);
  }
  return count;
}

/** Bounds what a backup's rows cost in memory, however well they compress. */
export class BackupBudget {
  private rows = 0;
  private characters = 0;
  private values = 0;

  spendRows(count: number): void {
    this.check((this.rows += count) <= MAX_ROWS);
  }

  /** Call it before the JSON is parsed. */
  spendText(json: string): void {
    const values = occurrences(json, ',') + 3 * (occurrences(json, '[') + occurrences(json, '{'));
    this.check((this.characters += json.length) <= MAX_CHARACTERS);
    this.check(values <= MAX_VALUES_IN_A_PART && (this.values += values) <= MAX_VALUES);
  }

  private check(fits: boolean): void {
    if (fits) return;
    throw new ValidationError(
      'This is too large for a backup, which holds up to 500,000 rows and 120 MB besides its photos. Nothing has been changed.',
    );
  }
}
