import { nameKey } from '../../text/names';
import { remembering } from '../words';
import type { Column } from './columns';

export type ListKind = 'outcome' | 'discipline' | 'grade' | 'place' | 'climber';

/** The meaning of a grade, a place or a climber whose rows aren't imported. */
export const LEFT_OUT = '';

export interface ListedValue<Meaning extends string = string> {
  id: string;
  text: string;
  /** How many rows it was needed for. */
  rows: number;
  /** Undefined until the climber says. */
  meaning: Meaning | undefined;
}

/** A column's distinct values, each with what it is read as. */
export interface ValueList {
  kind: ListKind;
  column: Column;
  values: ListedValue[];
}

export function valueId(column: number, text: string): string {
  return `${column}:${nameKey(text)}`;
}

/** Looks values up, and lists those that were needed. What the climber has said comes first. */
export class Glossary {
  private readonly all: ValueList[] = [];
  private readonly answers: Record<string, string>;

  constructor(answers: Record<string, string> = {}) {
    this.answers = answers;
  }

  get lists(): ValueList[] {
    return this.all.filter(({ values }) => values.length > 0);
  }

  /** Returns how to read a column's cells. With `titles`, an answer must be one of their keys. */
  reader<Meaning extends string>(
    kind: ListKind,
    column: Column,
    read: (cell: string) => Meaning | undefined,
    titles?: Record<Meaning, string>,
  ): (cell: string) => Meaning | undefined {
    const list: ValueList = { kind, column, values: [] };
    this.all.push(list);
    const listed = new Map<string, ListedValue<Meaning>>();
    const valueOf = remembering((text) => {
      const id = valueId(column.index, text);
      let value = listed.get(id);
      if (value) return value;
      const answer = this.answers[id] as Meaning | undefined;
      const isValid = answer !== undefined && (!titles || Object.hasOwn(titles, answer));
      listed.set(id, (value = { id, text, rows: 0, meaning: isValid ? answer : read(text) }));
      list.values.push(value);
      return value;
    });
    return (cell) => {
      const value = valueOf(cell);
      value.rows++;
      return value.meaning;
    };
  }
}
