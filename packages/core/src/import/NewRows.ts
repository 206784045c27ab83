import type { Fields, Row } from '../entities/entities';
import type { Held } from './matchProblems';

/** What an import writes, parents before children. */
export const importedEntities = [
  'gradingSystems',
  'gradeLevels',
  'gyms',
  'areas',
  'problems',
  'sessions',
  'attempts',
] as const satisfies (keyof Held)[];

export type ImportedEntity = (typeof importedEntities)[number];

export function noRows(): Held {
  return {
    gradingSystems: [],
    gradeLevels: [],
    gyms: [],
    areas: [],
    problems: [],
    sessions: [],
    attempts: [],
  };
}

/** The rows that an import will add. */
export class NewRows {
  readonly added: { [E in ImportedEntity]: Row<E>[] } = noRows();
  readonly now: number;
  private readonly newId: () => string;

  constructor(now: number, newId: () => string) {
    this.now = now;
    this.newId = newId;
  }

  add<E extends ImportedEntity>(entity: E, fields: Fields<E>): Row<E> {
    const row = { id: this.newId(), updatedAt: this.now, deleted: false, ...fields } as Row<E>;
    this.added[entity].push(row);
    return row;
  }
}
