import { splitTags } from '../../csv/cells';
import { entities } from '../../entities/entities';
import { NAME_MAX, NOTE_MAX, TAGS_MAX, colorHex } from '../../entities/fields';
import { swatchHex } from '../../grades/swatches';
import { distinctTags } from '../../problems/tags';
import type { FileGrade, FileProblem, GymSettings } from '../climbLog';
import type { TableRow } from '../table/Table';
import { quoted, readNumber, remembering, vocabulary } from '../words';
import type { Remark } from './ascent';
import type { Calendar } from './calendar';
import type { Entry, ReadingContext } from './entries';
import { statusWord } from './evidence';
import type { Field } from './fields';
import { isYes } from './outcomeWords';
import type { Sheet } from './Sheet';

const climbedBeforeWord = vocabulary({ no: 'no, false', tried: 'tried', sent: 'sent' });
const positionWord = vocabulary({ left: 'left', middle: 'middle', right: 'right' });
const NONE: string[] = [];

/** Reads the cells of a row that describe its problem, and tells of any that it had to change. */
export class ProblemDescriber {
  private readonly sheet: Sheet;
  private readonly calendar: Calendar;
  private readonly remark: Remark;
  private readonly grades = new Map<string, FileGrade>();
  private readonly readTags = remembering(splitTags);
  private readonly tidyName = remembering((cell) => cell.normalize('NFC').replace(/\s+/g, ' '));

  constructor({ sheet, calendar, remark }: ReadingContext) {
    this.sheet = sheet;
    this.calendar = calendar;
    this.remark = remark;
  }

  first({ row, gym, grade }: Entry): FileProblem {
    const cell = (field: Field): string => this.sheet.cell(row, field);
    const problem: FileProblem = {
      gym: this.name(row, gym) ?? gym,
      grade: this.grade(row, grade),
      isKnownByName: cell('problemId') === '' && cell('label') !== '',
      variant: this.variant(row),
      area: null,
      label: null,
      holdColor: null,
      secondHoldColor: this.name(row, cell('secondHoldColor')),
      position: positionWord(cell('position')) ?? null,
      tags: this.variant(row),
      note: null,
      setDate: null,
      status: null,
      climbedBefore: climbedBeforeWord(cell('climbedBefore')) ?? null,
      dismissed: isYes(cell('dismissed')),
      createdAt: this.calendar.instant(cell('added')),
      confirmedAt: this.calendar.instant(cell('confirmedAt')),
      climbs: [],
    };
    this.add(row, problem);
    return problem;
  }

  /** Fills in what the problem's earlier rows left blank, and gathers notes and tags. */
  add(row: TableRow, problem: FileProblem): void {
    const cell = (field: Field): string => this.sheet.cell(row, field);
    problem.area ??= this.name(row, this.area(row));
    problem.label ??= this.name(row, cell('label'));
    problem.holdColor ??= this.name(row, cell('holdColor'));
    problem.status ??= statusWord(cell('status')) ?? null;
    problem.setDate ??= this.calendar.day(cell('setDate'));
    if (problem.setDate === null && cell('setDate') !== '') {
      this.remark(row, `The set date ${quoted(cell('setDate'))} is left out: it isn’t a date`);
    }
    problem.note = this.note(row, 'note', problem.note);

    if (cell('tags') === '') return;
    const tags = this.readTags(
      this.sheet.isOurs ? cell('tags') : cell('tags').replace(/[;|]/g, ','),
    );
    const all = distinctTags([
      ...problem.tags,
      ...tags.slice(0, 2 * TAGS_MAX).flatMap((tag) => this.name(row, tag) ?? []),
    ]);
    if (all.length > TAGS_MAX) this.remark(row, `Only the first ${TAGS_MAX} tags are kept`);
    problem.tags = all.slice(0, TAGS_MAX);
  }

  area(row: TableRow): string {
    const board = this.sheet.cell(row, 'board');
    return this.sheet.cell(row, 'area') || board.charAt(0).toUpperCase() + board.slice(1);
  }

  variant(row: TableRow): string[] {
    const cell = this.sheet.cell(row, 'angle');
    const degrees = readNumber(cell.replace('°', ''));
    const angle = degrees === null ? this.name(row, cell) : `${degrees}°`;
    if (isYes(this.sheet.cell(row, 'mirror'))) return angle ? [angle, 'mirrored'] : ['mirrored'];
    return angle ? [angle] : NONE;
  }

  /** The notes so far, with this row's added. */
  note(row: TableRow, field: 'note' | 'sessionNote', earlier: string | null): string | null {
    const cell = this.sheet.cell(row, field);
    if (cell === '') return earlier;
    const note = this.sheet.isOurs ? cell : cell.normalize('NFC').replace(/\r\n?/g, '\n');
    if (earlier?.includes(note)) return earlier;
    return this.fit(row, earlier === null ? note : `${earlier}\n${note}`, NOTE_MAX);
  }

  gymSettings(row: TableRow): GymSettings {
    const cell = (field: Field): string => this.sheet.cell(row, field);
    // A board's problems never come down.
    if (!this.sheet.has('stayUpWeeks'))
      return cell('board') && !this.sheet.has('gym') ? { stayUpWeeks: null } : {};
    return {
      archived: statusWord(cell('gymStatus')) === 'archived',
      holdsShowGrade: isYes(cell('holdsShowGrade')),
      stayUpWeeks:
        entities.gyms.shape.stayUpWeeks.safeParse(readNumber(cell('stayUpWeeks'))).data ?? null,
    };
  }

  /** Problems of one grade share its description. */
  private grade(row: TableRow, label: string): FileGrade {
    const cells = (['system', 'rank', 'gradeColor', 'equivalent'] as const).map((field) =>
      this.sheet.cell(row, field),
    );
    const [system = '', rank = '', colour = '', equivalent = ''] = cells;
    const key = [label, ...cells].join('\0');
    const grade = this.grades.get(key) ?? {
      label: this.name(row, label) ?? label,
      system: this.name(row, system),
      rank: this.sheet.has('rank') ? readNumber(rank) : undefined,
      colorHex: colorHex.safeParse(colour).data ?? swatchHex(colour) ?? null,
      equivalent: this.name(row, equivalent),
    };
    this.grades.set(key, grade);
    return grade;
  }

  private name(row: TableRow, cell: string): string | null {
    return cell === ''
      ? null
      : this.fit(row, this.sheet.isOurs ? cell : this.tidyName(cell), NAME_MAX);
  }

  private fit(row: TableRow, text: string, limit: number): string {
    const characters = text.length > limit ? Array.from(text.slice(0, 2 * limit + 2)) : NONE;
    if (characters.length <= limit) return text;
    this.remark(row, `“${characters.slice(0, 20).join('')}…” is shortened to ${limit} characters`);
    return `${characters.slice(0, limit - 1).join('')}…`;
  }
}
