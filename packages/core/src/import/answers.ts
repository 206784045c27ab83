import { ValidationError } from '../validation';
import type { Field } from './reading/fields';
import type { ValueList } from './reading/Glossary';

export type DayOrder = 'dayFirst' | 'monthFirst';

/** What the climber has said about a file, where it doesn't speak for itself or was misread. */
export interface Answers {
  /** A label that `TextDecoder` knows. */
  encoding?: string;
  /** The name of a workbook's sheet. */
  sheet?: string;
  /** What a column, counted from 0, holds. Null leaves it out. */
  columns?: Record<number, Field | null>;
  /** What a value means, by its `valueId`. */
  values?: Record<string, string>;
  dayOrder?: DayOrder;
  /** The year of the first date, in a file that gives none. */
  year?: number;
  /** The gym of rows that name none. */
  gym?: string;
  /** The places that are gyms, in what looks like an outdoor log. */
  gyms?: string[];
  /** A grading system's labels, easiest first, by the system's name. */
  gradeOrders?: Record<string, string[]>;
  /** How the file and the logbook are reconciled, by the id of a question or a corrected row. */
  choices?: Record<string, string>;
}

export type Option<Value = string> = [value: Value, label: string];

export type Subject =
  | { topic: 'encoding' | 'dayOrder' | 'year' | 'gym' }
  | { topic: 'sheet'; names: string[] }
  /** Which column holds this field? */
  | { topic: 'field'; field: Field }
  /** What does this column hold? */
  | { topic: 'column'; column: number; likely: Field[] }
  | { topic: 'values'; list: ValueList }
  | { topic: 'choice'; id: string; options: Option[] };

/** The file can be read in more than one way, and a guess could be wrong. */
export class Question extends ValidationError {
  readonly subject: Subject;

  constructor(subject: Subject, message: string) {
    super(message);
    this.subject = subject;
  }
}

/** Adds answers to earlier ones. What was said of a column or of its values lapses when it is read as another. */
export function withAnswers(earlier: Answers, more: Answers): Answers {
  const kept = more.sheet === undefined ? earlier : { gym: earlier.gym };
  const values = Object.entries(kept.values ?? {}).filter(
    ([id]) => !(parseInt(id) in (more.columns ?? {})),
  );
  return {
    ...kept,
    ...more,
    columns: { ...kept.columns, ...more.columns },
    values: { ...Object.fromEntries(values), ...more.values },
    gradeOrders: { ...kept.gradeOrders, ...more.gradeOrders },
    choices: { ...kept.choices, ...more.choices },
  };
}
