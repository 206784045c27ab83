import { bare } from './words';

interface FieldInfo {
  title: string;
  /** Its usual headings, the likeliest first, separated by commas. */
  headings: string;
}

/** What a column can hold, in the order in which the fields get their pick of the columns. */
export const fields = {
  date: {
    title: 'Date',
    headings:
      'date, date time, date climbed, ascent date, climb date, session date, datum, fecha, data, timestamp, time, day, when, logged at, created at',
  },
  timeOfDay: {
    title: 'Time of day',
    headings: 'time, time of day, start time, uhrzeit, heure, hora',
  },
  gym: {
    title: 'Gym',
    headings:
      'gym, gym name, climbing gym, halle, salle, rocodromo, centre, center, venue, location, location name, place, where, ort, lieu',
  },
  grade: {
    title: 'Grade',
    headings:
      'grade, v grade, font grade, gym grade, difficulty, level, grad, schwierigkeit, cotation, grado, v, circuit, rating, colour, color, farbe, couleur',
  },
  problemId: {
    title: 'Problem id',
    headings: 'problem id, climb id, boulder id, route id, problem',
  },
  label: {
    title: 'Problem name',
    headings:
      'label, problem name, climb name, boulder name, route name, name, problem, climb, boulder, route, nom, nombre',
  },
  tries: {
    title: 'Number of tries',
    headings:
      'attempts, tries, goes, burns, attempt count, total attempts, versuche, essais, intentos, pegues',
  },
  status: { title: 'Active or archived', headings: 'status, state' },
  outcome: {
    title: 'Sent or failed',
    headings:
      'outcome, result, sent, send, sends, completed, complete, topped, top, tops, success, done, finished, ergebnis, geschafft, resultat, resultado, reussi, status',
  },
  style: {
    title: 'Flash, redpoint or repeat',
    headings:
      'ascent type, ascent style, tick type, send type, send style, ascent, tick, style, stil, type',
  },
  flash: { title: 'Flashed (yes or no)', headings: 'flash, flashed, onsight, first try' },
  repeat: { title: 'Repeat (yes or no)', headings: 'repeat, repeated, is repeat' },
  discipline: {
    title: 'Boulder or rope',
    headings:
      'discipline, climb type, climbing type, route type, ascent gear style, type, typ, activity, category, style',
  },
  setting: {
    title: 'Indoor or outdoor',
    headings: 'indoor outdoor, indoors outdoors, in out, setting, environment',
  },
  outdoors: { title: 'Outdoors (yes or no)', headings: 'outdoor, outdoors, outside' },
  crag: { title: 'Outdoor crag', headings: 'crag, crag name, location' },
  area: {
    title: 'Area',
    headings: 'area, wall, sector, section, sector name, sektor, bereich, wand, secteur',
  },
  holdColor: {
    title: 'Hold colour',
    headings:
      'hold colour, hold color, holds colour, holds color, colour, color, holds, farbe, couleur',
  },
  tags: { title: 'Tags', headings: 'tags, tag, style' },
  note: {
    title: 'Note',
    headings:
      'note, notes, comment, comments, beta, description, notiz, notizen, kommentar, commentaire, notas',
  },
  quality: {
    title: 'How well it was climbed (1–5)',
    headings: 'attempt quality, send quality, quality',
  },
  setDate: { title: 'Set date', headings: 'set date, date set, set on' },
  session: { title: 'Session id', headings: 'session id, session, session number' },
  sessionStart: { title: 'Session start', headings: 'session start' },
  sessionEnd: { title: 'Session end', headings: 'session end' },
  system: { title: 'Grading system', headings: 'grading system' },
  rank: { title: 'Grade rank', headings: 'grade rank' },
  gradeColor: { title: 'Grade colour', headings: 'grade colour, grade color' },
  climbedBefore: { title: 'Climbed before', headings: 'climbed before' },
  dismissed: { title: 'Not for me', headings: 'not for me' },
  added: { title: 'Problem added', headings: 'problem added' },
} satisfies Record<string, FieldInfo>;

export type Field = keyof typeof fields;

/** The column, counted from 0, that each field is read from. */
export type Mapping = Partial<Record<Field, number>>;
export const fieldNames = Object.keys(fields) as Field[];

export function usualHeadings(field: Field): string[] {
  return fields[field].headings.split(',').map(bare);
}

/** "No. of attempts" and "Attempts (total)" are both "attempts". */
export function headingKey(heading: string): string {
  return bare(
    heading
      .replace(/\(.*\)|\[.*\]/, '')
      .replace(/^\s*(#|no\.?|num\.?|number)[\s_]+(of[\s_]+)?/i, ''),
  );
}

const knownHeadings = new Set(fieldNames.flatMap(usualHeadings));

export function isKnownHeading(cell: string): boolean {
  return knownHeadings.has(headingKey(cell));
}
