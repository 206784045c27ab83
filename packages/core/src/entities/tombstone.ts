import type { EntityName, Fields, Row } from './entities';

// The stand-ins are valid values, and are what a climber reads if a late attempt revives the row.
const withoutText: { [E in EntityName]: Partial<Fields<E>> } = {
  settings: {},
  gradingSystems: { name: 'Recovered grades' },
  gradeLevels: { label: 'Recovered grade' },
  gyms: { name: 'Recovered gym' },
  areas: { name: 'Recovered area' },
  problems: { label: null, holdColor: null, tags: [], note: null },
  photos: {},
  sessions: {},
  attempts: {},
  savedViews: { name: 'Recovered view', filter: '{}', sort: '{}' },
};

/** A deleted row: it keeps its links to other rows and none of the climber's text. */
export function tombstone<E extends EntityName>(entity: E, row: Row<E>): Row<E> {
  return { ...row, ...withoutText[entity], deleted: true };
}
