import { byId } from '@logbook/core/collections';
import type { EntityName, Fields, NewFields, Row } from '@logbook/core/entities/entities';
import type { Writer } from './Writer';

/** Stores a list from a form. An item that is new, or was deleted meanwhile, gets a new row. */
export async function saveList<E extends EntityName>(
  tx: Writer,
  entity: E,
  stored: Row<E>[],
  items: { id: string | null; fields: NewFields<E> & Partial<Fields<E>> }[],
): Promise<void> {
  const storedIds = byId(stored);
  const fieldsById = new Map(items.map(({ id, fields }) => [id, fields]));
  const added = items.filter(({ id }) => id === null || !storedIds.has(id));
  await tx.update(entity, stored, ({ id }) => fieldsById.get(id) ?? {});
  await tx.put(
    entity,
    added.map(({ fields }) => tx.build(entity, fields)),
  );
}
