import { bare, remembering } from '../words';

interface FieldInfo {
  title: string;
  /** Its usual headings, the likeliest first, separated by commas. */
  headings: string;
  /** It may be spread over several columns. */
  several?: true;
  /** Only this app's export has it, so it isn't offered for other files. */
  ours?: true;
}

const ours = (title: string, headings = title): FieldInfo => ({ title, headings, ours: true });

/** What a column can hold, in the order in which the fields get their pick of the columns. */
const declared = {
  date: {
    title: 'Date',
    headings:
      'date, dates, date time, date climbed, ascent date, climb date, session date, climbed at, datum, fecha, data, 日付, timestamp, time, day, when, logged at, created at',
  },
  month: { title: 'Month', headings: 'month' },
  year: { title: 'Year', headings: 'year, jahr, annee' },
  timeOfDay: {
    title: 'Time of day',
    headings: 'time, time of day, start time, uhrzeit, heure, hora',
  },
  gym: {
    title: 'Gym or place',
    headings:
      'gym, gym name, climbing gym, halle, salle, rocodromo, ジム, centre, center, facility, venue, location, location name, place, where, ort, lieu',
  },
  grade: {
    title: 'Grade',
    several: true,
    headings:
      'grade, grades, v grade, font grade, gym grade, boulder grade, logged grade, ascent grade, displayed grade, route grade, difficulty, level, grad, schwierigkeit, cotation, grado, グレード, v, v scale, circuit, rating',
  },
  tally: { title: 'Sends of the grade in its heading', several: true, headings: '' },
  problemId: {
    title: 'Problem id',
    headings: 'problem id, climb id, boulder id, route id, problem',
  },
  label: {
    title: 'Problem name',
    headings:
      'label, problem name, climb name, boulder name, route name, name, problem, climb, boulder, route, nom, nombre',
  },
  attemptNumber: {
    title: 'Which try it was (1, 2, 3…)',
    headings: 'attempt number, attempt no, attempt, try, go',
  },
  tries: {
    title: 'Number of tries',
    headings:
      'attempts, tries, goes, burns, attempt count, total attempts, attempt, try, versuche, essais, intentos, pegues',
  },
  fails: {
    title: 'Number of fails',
    headings: 'fails, falls, failures, failed attempts, failed tries',
  },
  sends: {
    title: 'Number of sends',
    several: true,
    headings: 'sends, sent, send, tops, completed, completions, successes',
  },
  count: {
    title: 'Number of problems',
    headings: 'count, quantity, qty, amount, problems, climbs, boulders',
  },
  status: { title: 'Active or archived', headings: 'status, state' },
  outcome: {
    title: 'Sent, flashed or failed',
    several: true,
    headings:
      'outcome, result, sent, send, sends, completed, complete, completion, topped, top, tops, success, done, finished, ascent, ascent type, tick type, send type, ergebnis, geschafft, resultat, resultado, reussi, flash, flashed, onsight, first try, repeat, repeated',
  },
  discipline: {
    title: 'Boulder, rope or outdoors',
    several: true,
    headings:
      'discipline, indoor outdoor, indoors outdoors, indoor or outdoor, in out, route boulder',
  },
  climber: {
    title: 'Who climbed',
    headings: 'climber, climber name, who, person, athlete, user, username',
  },
  crag: { title: 'Outdoor crag', headings: 'crag, crag name, location' },
  board: { title: 'Board', headings: 'board' },
  area: {
    title: 'Area',
    headings: 'area, wall, sector, section, sector name, sektor, bereich, wand, secteur',
  },
  angle: { title: 'Wall angle', headings: 'angle, wall angle, board angle' },
  mirror: { title: 'Mirrored (yes or no)', headings: 'mirror, mirrored' },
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
  sessionNote: { title: 'Session note', headings: 'session note, session notes' },
  sessionStart: ours('Session start'),
  sessionEnd: ours('Session end'),
  system: ours('Grading system'),
  rank: ours('Grade rank'),
  gradeColor: ours('Grade colour', 'grade colour, grade color'),
  climbedBefore: ours('Climbed before'),
  dismissed: ours('Not for me'),
  added: ours('Problem added'),
  secondHoldColor: ours('Second hold colour'),
  position: ours('Position'),
  confirmedAt: ours('Confirmed at'),
  equivalent: ours('Grade equivalent'),
  gymStatus: ours('Gym status'),
  holdsShowGrade: ours('Holds show grade'),
  stayUpWeeks: ours('Stay up weeks'),
  timeKnown: ours('Time known'),
  startKnown: ours('Session start known'),
  lengthKnown: ours('Session length known'),
} satisfies Record<string, FieldInfo>;

export type Field = keyof typeof declared;
export const fields: Record<Field, FieldInfo> = declared;
export const fieldNames = Object.keys(fields) as Field[];

export function usualHeadings(field: Field): string[] {
  return fields[field].headings.split(',').map(bare).filter(Boolean);
}

/** "No. of attempts" and "Attempts (total)" are both "attempts", and "is_mirror" is "mirror". */
export function headingKey(heading: string): string {
  return bare(
    heading
      .slice(0, 100)
      .replace(/\(.*\)|\[.*\]/, '')
      .replace(/^\s*(#|no\.?|num\.?|number|is)[\s_]+(of[\s_]+)?/i, ''),
  );
}

let knownHeadings: Set<string> | undefined;

export const isKnownHeading = remembering((cell) =>
  (knownHeadings ??= new Set(fieldNames.flatMap(usualHeadings))).has(headingKey(cell)),
);
