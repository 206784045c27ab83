import { defaultsOf } from './columns';
import type { EntityName, Fields, Row } from './entities';

// The stand-ins are valid values, and are what a climber reads if a late attempt revives the row.
const withoutText: { [E in EntityName]?: Partial<Fields<E>> } = {
  gradingSystems: { name: 'Recovered grades' },
  gradeLevels: { label: 'Recovered grade' },
  gyms: { name: 'Recovered gym' },
  areas: { name: 'Recovered area' },
  problems: { label: null, holdColor: null, tags: [], note: null },
  savedViews: { name: 'Recovered view', filter: '{}', sort: '{}' },
};

/**
 * A deleted row, with none of the climber's text. A field with a default takes it, so apps of
 * every schema version make the same tombstone.
 */
export function tombstone<R extends Row>(entity: EntityName, row: R): R {
  return { ...row, ...defaultsOf(entity), ...withoutText[entity], deleted: true };
}
