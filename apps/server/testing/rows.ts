import { v7 } from 'uuid';
import { newRow } from '@logbook/core/entities/columns';
import type { EntityName, NewFields, Row } from '@logbook/core/entities/entities';
import { STAMP_HISTORY_MAX } from '@logbook/core/entities/fields';
import { fieldGroupsOf, OTHER_FIELDS } from '@logbook/core/entities/stamps';
import type { PushedRow } from '@logbook/core/protocol/sync';

const AT = 1_800_000_000_000;
const PARENT = '00000000-0000-7000-8000-0000000000aa';

const samples: { [E in EntityName]: NewFields<E> } = {
  settings: { autoEndMinutes: 90 },
  gradingSystems: { name: 'Colours', createdAt: AT },
  gradeLevels: { systemId: PARENT, label: 'Blue', colorHex: '#2F6FD6', rank: 2, unranked: false },
  gyms: { name: 'Kletterhöhle 壁 🧗', systemId: PARENT, archived: false, createdAt: AT },
  areas: { gymId: PARENT, name: `The "Cave" \\ O'Neill`, sortOrder: 0 },
  wallPhotos: { areaId: PARENT, width: 1200, height: 1600, createdAt: AT },
  problems: {
    gymId: PARENT,
    areaId: null,
    gradeLevelId: PARENT,
    label: 'Dyno',
    holdColor: 'Mint',
    tags: ['crimpy', 'a,b', '{"NULL"}', 'NULL'],
    note: 'Left heel\nthen go',
    setDate: '2027-01-15',
    status: 'active',
    climbedBefore: 'no',
    dismissed: false,
    mergedInto: null,
    createdAt: AT,
  },
  photos: { problemId: PARENT, createdAt: AT },
  sessions: { gymId: PARENT, startedAt: AT, endedAt: null, state: 'open' },
  attempts: { sessionId: PARENT, problemId: PARENT, outcome: 'send', quality: 4, at: AT },
  savedViews: { gymId: null, name: 'Projects', filter: '{"tags":[]}', sort: '{}', sortOrder: 1 },
};

/** A valid row with a new id, ready to push. */
export function sample<E extends EntityName>(entity: E, changes: Partial<Row<E>> = {}): PushedRow {
  const row: object = { ...newRow(entity, samples[entity], v7(), AT), ...changes };
  return { entity, row } as PushedRow;
}

export function edited({ entity, row }: PushedRow, changes: object): PushedRow {
  return { entity, row: { ...row, updatedAt: row.updatedAt + 1, ...changes } } as PushedRow;
}

/** The longest history for every field. */
export function fullStamps(entity: EntityName): Row['stamps'] {
  const history = Array.from({ length: STAMP_HISTORY_MAX }, (_, age) => AT - age);
  const names = [OTHER_FIELDS, ...fieldGroupsOf(entity).map(({ name }) => name)];
  return Object.fromEntries(names.map((name) => [name, history]));
}

/** The largest valid row: JSON takes six bytes for each of its characters. */
export function largestView(): PushedRow {
  const [filter, sort, name] = [8000, 200, 40].map((length) => '\u0001'.repeat(length));
  return sample('savedViews', {
    filter,
    sort,
    name,
    gymId: PARENT,
    stamps: fullStamps('savedViews'),
  });
}

/** Bytes that start as a JPEG does. */
export function jpeg(size = 1000, filler = 7): Uint8Array {
  const bytes = new Uint8Array(size).fill(filler);
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}
