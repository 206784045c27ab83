import { splitTags } from '../csv/cells';
import { NAME_MAX, NOTE_MAX, TAGS_MAX, colorHex } from '../entities/fields';
import { swatchHex } from '../grades/swatches';
import { distinctTags } from '../problems/tags';
import type { Calendar } from './calendar';
import type { FileProblem } from './climbLog';
import type { Field } from './fields';
import { UNGRADED, tidyGrade } from './gradeScales';
import type { Sheet } from './Sheet';
import type { TableRow } from './table';
import { climbedBeforeWord, isYes, readNumber, remembering, statusWord } from './words';

/** Reads the cells of a row that describe its problem, and tells of any that it had to change. */
export class ProblemDescriber {
  private readonly sheet: Sheet;
  private readonly calendar: Calendar;
  private readonly remark: (row: TableRow, reason: string) => void;
  private readonly readColour = remembering(
    (cell) => colorHex.safeParse(cell).data ?? swatchHex(cell) ?? null,
  );
  private readonly readTags = remembering(splitTags);

  constructor(sheet: Sheet, calendar: Calendar, remark: ProblemDescriber['remark']) {
    this.sheet = sheet;
    this.calendar = calendar;
    this.remark = remark;
  }

  first(row: TableRow, gym: string): FileProblem {
    const cell = (field: Field): string => this.sheet.cell(row, field);
    const grade = this.name(row, cell('grade')) ?? UNGRADED;
    const colour = cell('gradeColor');
    const problem: FileProblem = {
      gym: this.name(row, gym) ?? gym,
      grade: {
        label: this.sheet.isOurs ? grade : tidyGrade(grade),
        system: this.name(row, cell('system')),
        rank: this.sheet.has('rank') ? readNumber(cell('rank')) : undefined,
        colorHex: colour ? this.readColour(colour) : null,
      },
      isKnownByName: cell('problemId') === '' && cell('label') !== '',
      area: null,
      label: null,
      holdColor: null,
      tags: [],
      note: null,
      setDate: null,
      status: null,
      climbedBefore: climbedBeforeWord(cell('climbedBefore')) ?? null,
      dismissed: isYes(cell('dismissed')),
      createdAt: this.calendar.instant(cell('added')),
      attempts: [],
    };
    this.add(row, problem);
    return problem;
  }

  /** Fills in what the problem's earlier rows left blank, and gathers notes and tags. */
  add(row: TableRow, problem: FileProblem): void {
    const cell = (field: Field): string => this.sheet.cell(row, field);
    problem.area ??= this.name(row, cell('area'));
    problem.label ??= this.name(row, cell('label'));
    problem.holdColor ??= this.name(row, cell('holdColor'));
    problem.status ??= statusWord(cell('status')) ?? null;
    problem.setDate ??= this.calendar.day(cell('setDate'));
    if (problem.setDate === null && cell('setDate') !== '') {
      this.remark(row, `The set date “${cell('setDate')}” is left out: it isn’t a date`);
    }

    const note = this.text(cell('note'));
    if (note !== '' && !problem.note?.includes(note)) {
      problem.note = this.fit(
        row,
        problem.note === null ? note : `${problem.note}\n${note}`,
        NOTE_MAX,
      );
    }

    if (cell('tags') === '') return;
    const tags = this.readTags(
      this.sheet.isOurs ? cell('tags') : cell('tags').replace(/[;|]/g, ','),
    );
    const all = distinctTags([
      ...problem.tags,
      ...tags.flatMap((tag) => this.name(row, tag) ?? []),
    ]);
    if (all.length > TAGS_MAX) this.remark(row, `Only the first ${TAGS_MAX} tags are kept`);
    problem.tags = all.slice(0, TAGS_MAX);
  }

  private text(cell: string): string {
    return this.sheet.isOurs ? cell : cell.normalize('NFC').replace(/\r\n?/g, '\n');
  }

  private name(row: TableRow, cell: string): string | null {
    if (cell === '') return null;
    return this.fit(row, this.sheet.isOurs ? cell : this.text(cell).replace(/\s+/g, ' '), NAME_MAX);
  }

  private fit(row: TableRow, text: string, limit: number): string {
    const characters = text.length > limit ? Array.from(text) : [];
    if (characters.length <= limit) return text;
    this.remark(row, `“${characters.slice(0, 20).join('')}…” is shortened to ${limit} characters`);
    return `${characters.slice(0, limit - 1).join('')}…`;
  }
}
