import { ValidationError } from '../validation';
import type { Mapping } from './fields';

export type DayOrder = 'dayFirst' | 'monthFirst';

/** What the climber has said about a file, where it doesn't speak for itself. */
export interface Answers {
  /** A label that `TextDecoder` knows. */
  encoding?: string;
  mapping?: Mapping;
  dayOrder?: DayOrder;
  /** The gym of rows that name none. */
  gym?: string;
  /** A grading system's labels, easiest first, by the system's name. */
  gradeOrders?: Record<string, string[]>;
}

export type Topic = 'encoding' | 'mapping' | 'dayOrder' | 'gym';

/** The file can be read in more than one way, and a guess could be wrong. */
export class Question extends ValidationError {
  readonly topic: Topic;

  constructor(topic: Topic, message: string) {
    super(message);
    this.topic = topic;
  }
}
