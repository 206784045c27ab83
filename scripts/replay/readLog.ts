import { day, instant, name, optionalText, NAME_MAX } from '@logbook/core/entities/fields';
import { sorted } from '@logbook/core/collections';
import { ValidationError } from '@logbook/core/validation';
import Papa from 'papaparse';
import { z } from 'zod';

function numberOrBlank(pattern: RegExp, message: string): z.ZodType<number | null, string> {
  return z
    .string()
    .regex(pattern, message)
    .transform((value) => (value === '' ? null : Number(value)));
}

const logRow = z.object({
  time: z.iso
    .datetime({ offset: true, error: 'Use a time such as 2026-07-25T12:15:00Z' })
    .transform((value) => Date.parse(value))
    .pipe(instant),
  session: name,
  gym: name,
  area: optionalText(NAME_MAX),
  problem: name,
  grade: name,
  grade_rank: numberOrBlank(/^\d*$/, 'Use a whole number, or nothing for an unranked grade'),
  hold_colour: optionalText(NAME_MAX),
  set_date: day,
  outcome: z.enum(['fail', 'send'], 'Use fail or send'),
  quality: numberOrBlank(/^[1-5]?$/, 'Use 1 to 5, or nothing'),
});

/** One attempt. `row` counts as a spreadsheet does, from 1 at the header. */
export type LogRow = z.infer<typeof logRow> & { row: number };

function checkAgreement(rows: LogRow[], key: (keyof LogRow)[], column: keyof LogRow): void {
  const firsts = new Map<string, LogRow>();
  for (const row of rows) {
    const id = JSON.stringify(key.map((part) => row[part]));
    const first = firsts.get(id) ?? row;
    firsts.set(id, first);
    if (first[column] !== row[column]) {
      throw new ValidationError(
        `Row ${row.row}, ${column}: Differs from row ${first.row}, which has the same ${key.join(' and ')}`,
      );
    }
  }
}

/** Reads a CSV log with one row per attempt, and returns its rows in order of time. */
export function readLog(csv: string): LogRow[] {
  const { data, errors } = Papa.parse<string[]>(csv, {
    delimiter: ',',
    transform: (cell) => cell.trim(),
  });
  const [header = [], ...records] = data;
  const missing = Object.keys(logRow.shape).filter((column) => !header.includes(column));
  if (missing.length > 0) throw new ValidationError(`The header lacks: ${missing.join(', ')}`);
  const [error] = errors;
  if (error) throw new ValidationError(`Row ${(error.row ?? 0) + 1}: ${error.message}`);

  const rows = records.flatMap((cells, index) => {
    const row = index + 2;
    if (cells.every((cell) => cell === '')) return [];
    if (cells.length !== header.length) {
      throw new ValidationError(
        `Row ${row}: Expected ${header.length} cells, found ${cells.length}`,
      );
    }
    const parsed = logRow.safeParse(Object.fromEntries(header.map((key, i) => [key, cells[i]])));
    if (parsed.success) return [{ ...parsed.data, row }];
    const [issue] = parsed.error.issues;
    throw new ValidationError(`Row ${row}, ${issue?.path.join()}: ${issue?.message}`);
  });
  if (rows.length === 0) throw new ValidationError('The log has no attempts');
  checkAgreement(rows, ['grade'], 'grade_rank');
  checkAgreement(rows, ['gym', 'problem'], 'grade');
  return sorted(rows, (a, b) => a.time - b.time);
}
