import { unescapeFormula } from '../csv/cells';
import type { Field, Mapping } from './fields';
import type { Table, TableRow } from './table';
import { isPlaceholder, remembering } from './words';

// Terminal colour codes, control characters other than tab and line ends, and stray BOMs.
const UNPRINTABLE = /\x1b\[[\d;]*m|[\0-\x08\x0b\x0c\x0e-\x1f\ufeff]/g;
const TOTAL = /^((grand |sub)?totals?|sum|summe|gesamt|average)\b:?$|^```/i;

/** Why a row is left out. */
export class Skip {
  readonly kind: 'ropes' | 'outdoors' | 'unreadable';
  readonly reason: string;

  constructor(kind: Skip['kind'], reason: string) {
    this.kind = kind;
    this.reason = reason;
  }
}

/** A table read through a mapping. */
export class Sheet {
  /** Without totals, repeated headings and rows of placeholders. */
  readonly rows: TableRow[];
  /** This app's own export. Its text is taken exactly as it stands, even a label "null". */
  readonly isOurs: boolean;
  private readonly table: Table;
  private readonly mapping: Mapping;
  private readonly tidy = remembering((raw) =>
    isPlaceholder(raw) ? '' : unescapeFormula(raw).replace(UNPRINTABLE, '').trim(),
  );

  constructor(table: Table, mapping: Mapping) {
    this.table = table;
    this.mapping = mapping;
    this.isOurs = this.has('system') && this.has('climbedBefore') && this.has('problemId');
    this.rows = table.rows.filter((row) => !this.isFurniture(row));
  }

  has(field: Field): boolean {
    return this.mapping[field] !== undefined;
  }

  /** The field's text in a row. It is empty when there is no value or no such column. */
  cell({ cells }: TableRow, field: Field): string {
    const column = this.mapping[field];
    if (column === undefined) return '';
    // An unquoted separator in a last column of notes splits the note, and nothing else.
    const spills = field === 'note' && column === this.table.headings.length - 1;
    const raw = spills
      ? cells.slice(column).filter(Boolean).join(`${this.table.delimiter.trim()} `)
      : cells[column];
    if (!raw) return '';
    if (!this.isOurs) return this.tidy(raw);
    return raw[0] === "'" || raw.includes('\0') ? unescapeFormula(raw).replaceAll('\0', '') : raw;
  }

  /** The row has more cells than there are headings, so its values may be under the wrong ones. */
  overflows({ cells }: TableRow): boolean {
    const width = this.table.headings.length;
    return (
      cells.length > width && this.mapping.note !== width - 1 && cells.slice(width).some(Boolean)
    );
  }

  private isFurniture(row: TableRow): boolean {
    const date = row.cells[this.mapping.date ?? 0] ?? '';
    if (/\d[-/. ]/.test(date) || (this.isOurs && date === '')) return false;
    const first = row.cells.find((cell) => cell !== '' && !isPlaceholder(cell));
    const repeatsHeadings = date !== '' && date === this.table.headings[this.mapping.date ?? 0];
    // A column of tick boxes fills the unused rows below a table with FALSE.
    const unused = Object.values(this.mapping).every((column) => {
      const cell = row.cells[column] ?? '';
      return isPlaceholder(cell) || /^(false)?$/i.test(cell);
    });
    return unused || repeatsHeadings || TOTAL.test(first ?? '');
  }
}
