import { newRow } from '../../entities/columns';
import type { NewFields, Row } from '../../entities/entities';

/** What an import writes, parents before children. */
export const importedEntities = [
  'gradingSystems',
  'gradeLevels',
  'gyms',
  'areas',
  'problems',
  'sessions',
  'attempts',
] as const;

export type ImportedEntity = (typeof importedEntities)[number];

/** The live rows that a file is compared with. */
export type Held = { [E in ImportedEntity]: Row<E>[] };

function noRows(): Held {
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
  readonly added: Held = noRows();
  readonly now: number;
  private readonly newId: () => string;

  constructor(now: number, newId: () => string) {
    this.now = now;
    this.newId = newId;
  }

  add<E extends ImportedEntity>(entity: E, fields: NewFields<E>): Row<E> {
    const row = newRow(entity, fields, this.newId(), this.now);
    this.added[entity].push(row);
    return row;
  }
}
