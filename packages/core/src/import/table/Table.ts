import { checkLimit } from '../limits';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  /** Up to the last that is filled. */
  cells: string[];
}

/** A file as trimmed cells, without its title and its empty rows. */
export interface Table {
  headings: string[];
  rows: TableRow[];
  csv?: { encoding: string; delimiter: string };
  workbook?: { sheet: string; sheets: string[] };
}

function filledWidth(cells: string[]): number {
  let width = cells.length;
  while (width > 0 && !cells[width - 1]?.trim()) width--;
  return width;
}

/** Collects a table's rows, within the limits. */
export class TableBuilder {
  /** How many rows it has been given, empty ones included. */
  count = 0;
  private readonly headingRow: number;
  private headings: string[] = [];
  private readonly rows: TableRow[] = [];
  private width = 0;
  private cells = 0;
  private differentCells = 0;

  /** The row of headings is counted from 0, and is -1 if there is none. */
  constructor(headingRow: number) {
    this.headingRow = headingRow;
  }

  add(raw: string[]): void {
    const index = this.count++;
    const width = filledWidth(raw);
    if (index < this.headingRow || width === 0) return;
    checkLimit('columns', (this.width = Math.max(this.width, width)));
    if (index === this.headingRow) {
      this.headings = raw.map((cell) => cell.trim());
      return;
    }
    const above = this.rows.at(-1)?.cells ?? [];
    // A cell that repeats the one above shares its string, which halves a large table's memory.
    const cells = raw.slice(0, width).map((cell, column) => {
      if (cell === above[column]) return above[column];
      if (cell !== '') this.differentCells++;
      return cell.trim();
    });
    checkLimit('rows', this.rows.push({ number: this.count, cells }));
    checkLimit('cells', (this.cells += width));
    checkLimit('differentCells', this.differentCells);
  }

  finish(): Table {
    const headings =
      this.headingRow === -1
        ? Array<string>(this.width).fill('')
        : this.headings.slice(0, this.width);
    return { headings, rows: this.rows };
  }
}

/** A cell to judge the encoding by. Null for Unicode, which is never mistaken for another. */
export function encodingSample({ csv, rows }: Table): string | null {
  if (!csv || /^utf/i.test(csv.encoding)) return null;
  const isAccented = (cell: string): boolean => /[^\s -~]/.test(cell);
  return rows.find(({ cells }) => cells.some(isAccented))?.cells.find(isAccented) ?? null;
}
