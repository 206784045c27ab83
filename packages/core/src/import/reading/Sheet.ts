import { unescapeFormula } from '../../csv/cells';
import { filterInChunks, flatMapInChunks } from '../../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import type { Table, TableRow } from '../table/Table';
import { isPlaceholder, remembering } from '../words';
import type { Column } from './columns';
import type { Mapping } from './evidence';
import type { Field } from './fields';
import { isOurExport } from './mapping';
import { isTick } from './outcomeWords';

// Terminal colour codes, control characters other than tab and line ends, and stray BOMs.
const UNPRINTABLE = /\x1b\[[\d;]*m|[\0-\x08\x0b\x0c\x0e-\x1f\ufeff]/g;
const TOTAL = /^((grand |sub)?totals?|sum|summe|gesamt|average)\b:?$|^```/i;

/** What people write once, on the first row of a day. */
const DAY_FIELDS: Field[] = ['date', 'month', 'year', 'gym', 'crag', 'session', 'discipline'];
const CLIMB_FIELDS: Field[] = ['grade', 'tally', 'label', 'problemId', 'tries', 'outcome'];

/** A table read through a mapping. */
export class Sheet {
  /** Without totals, repeated headings and rows of placeholders. */
  rows: TableRow[] = [];
  /** Rows without a date have taken the one above. */
  isFilledDown = false;
  /** This app's own export. Its text is taken exactly as it stands, even a label "null". */
  readonly isOurs: boolean;
  readonly columns: Column[];
  readonly mapping: Mapping;
  private readonly table: Table;
  private readonly tidy = remembering((raw) =>
    isPlaceholder(raw) ? '' : unescapeFormula(raw).replace(UNPRINTABLE, '').trim(),
  );

  private constructor(table: Table, columns: Column[], mapping: Mapping) {
    this.table = table;
    this.columns = columns;
    this.mapping = mapping;
    this.isOurs = isOurExport(columns);
  }

  static async read(
    table: Table,
    columns: Column[],
    mapping: Mapping,
    pause: ProgressCallback,
  ): Promise<Sheet> {
    const sheet = new Sheet(table, columns, mapping);
    sheet.rows = await filterInChunks(table.rows, pause, (row) => !sheet.isFurniture(row));
    if (!sheet.has('rank')) await sheet.fillDown(pause);
    return sheet;
  }

  has(field: Field): boolean {
    return this.mapping[field] !== undefined;
  }

  text({ cells }: TableRow, column: Column): string {
    // An unquoted separator in a last column of notes splits the note, and nothing else.
    const raw =
      cells.length > this.columns.length && column === this.lastNotes
        ? cells
            .slice(column.index)
            .filter(Boolean)
            .join(`${this.table.csv?.delimiter.trim() ?? ''} `)
        : cells[column.index];
    if (!raw) return '';
    if (!this.isOurs) return this.tidy(raw);
    return raw[0] === "'" || raw.includes('\0') ? unescapeFormula(raw).replaceAll('\0', '') : raw;
  }

  /** The first of a field's columns that has a value in the row, or else just the first. */
  columnOf(row: TableRow, field: Field): Column | undefined {
    const columns = this.mapping[field];
    if (!columns || columns.length === 1) return columns?.[0];
    return columns.find((column) => this.text(row, column) !== '') ?? columns[0];
  }

  /** The field's text in a row. It is empty when there is no value or no such column. */
  cell(row: TableRow, field: Field): string {
    const column = this.columnOf(row, field);
    return column ? this.text(row, column) : '';
  }

  namesClimb(row: TableRow): boolean {
    return CLIMB_FIELDS.some((field) => this.cell(row, field) !== '');
  }

  /** The row has more cells than there are headings, so its values may be under the wrong ones. */
  overflows({ cells }: TableRow): boolean {
    return cells.length > this.columns.length && !this.lastNotes;
  }

  private get lastNotes(): Column | undefined {
    return this.mapping.note?.find(({ index }) => index === this.columns.length - 1);
  }

  private isFurniture(row: TableRow): boolean {
    const { index = 0, heading = '' } = this.mapping.date?.[0] ?? {};
    const date = row.cells[index] ?? '';
    if (/\d[-/. ]/.test(date) || (this.isOurs && date === '')) return false;
    const first = row.cells.find((cell) => cell !== '' && !isPlaceholder(cell));
    // A column of tick boxes fills the unused rows below a table with FALSE.
    const unused = Object.values(this.mapping).every((columns) =>
      columns.every((column) => /^(false)?$/i.test(this.text(row, column))),
    );
    return unused || (date !== '' && date === heading) || TOTAL.test(first ?? '');
  }

  /** In a file that repeats the date on every row, a missing one is a gap and not a ditto. */
  private async fillDown(pause: ProgressCallback): Promise<void> {
    let [blanks, repeats, above] = [0, 0, ''];
    await forEachInChunks(this.rows, pause, (row) => {
      const date = this.cell(row, 'date');
      if (date === '') blanks += Number(this.namesClimb(row));
      else if (date === above) repeats++;
      above = date;
    });
    // Under "Date sent", a blank means not yet.
    this.isFilledDown = blanks > repeats && !this.mapping.date?.[0]?.words.some(isTick);
    if (!this.isFilledDown && (!this.has('gym') || this.has('crag'))) return;

    const carried = this.isFilledDown ? DAY_FIELDS : (['gym'] as const);
    const columns = carried.flatMap((field) => this.mapping[field] ?? []);
    let previous: TableRow = { number: 0, cells: [] };
    this.rows = await flatMapInChunks(this.rows, pause, (row) => {
      const date = this.cell(row, 'date');
      const isSameDay = date === '' ? this.isFilledDown : date === this.cell(previous, 'date');
      const gaps = isSameDay ? columns.filter((column) => this.text(row, column) === '') : [];
      const cells = gaps.length > 0 ? [...row.cells] : row.cells;
      for (const { index } of gaps) cells[index] = previous.cells[index] ?? '';
      previous = gaps.length > 0 ? { ...row, cells } : row;
      // A date on a row of its own heads the climbs below it.
      return this.isFilledDown && !this.namesClimb(row) ? [] : [previous];
    });
  }
}
