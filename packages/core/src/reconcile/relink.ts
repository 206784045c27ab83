import type { EntityName, Row } from '../entities/entities';
import { keysFrom, parentId } from '../entities/foreignKeys';

/** Gives the id that a row has in another logbook, or null if it isn't there. */
type NewId = (id: string) => string | null;

const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function relinkText(text: string, newId: NewId): string {
  return text.replace(ANY_ID, (id) => newId(id) ?? id);
}

/** A row with its own id, its links and the ids in its filter replaced. */
export function relink<R extends Row>(entity: EntityName, row: R, newId: NewId): R {
  const changes: Record<string, unknown> = { id: newId(row.id) };
  for (const key of keysFrom(entity)) {
    const id = parentId(row, key);
    changes[key.column] = id && newId(id);
  }
  if ('filter' in row) changes.filter = relinkText(row.filter, newId);
  return { ...row, ...changes };
}
