import { byId } from '../collections';
import { entityNames, type EntityName, type Row } from '../entities/entities';
import type { RowSet } from '../entities/joinTwins';
import { dotted } from '../problems/naming';

/** Something in a backup that has been deleted since, with all that went with it. */
export interface DeletedItem {
  id: string;
  entity: EntityName;
  title: string;
  /** When it was climbed, for a session or an attempt. */
  at: number | null;
  problems: number;
  attempts: number;
  /** Its own id and those of the rows that went with it. */
  rowIds: string[];
}

/** Where a backup's row stands in the logbook. */
export type Standing = (id: string) => 'live' | 'deleted' | 'unknown';

/** The links to the rows that a row is deleted along with, the nearest first. */
const CONTAINERS: Partial<Record<EntityName, string[]>> = {
  gradeLevels: ['systemId'],
  areas: ['gymId'],
  problems: ['gymId', 'mergedInto'],
  photos: ['problemId'],
  sessions: ['gymId'],
  attempts: ['problemId', 'sessionId'],
  savedViews: ['gymId'],
};

export function linkOf(row: Row, field: string): string {
  return (row as unknown as Record<string, string | null>)[field] ?? '';
}

function titler(rows: RowSet): (entity: EntityName, row: Row) => string {
  const [gyms, levels, areas, problems] = [
    byId(rows.gyms),
    byId(rows.gradeLevels),
    byId(rows.areas),
    byId(rows.problems),
  ];
  const problemTitle = (id: string): string => {
    const problem = problems.get(id);
    if (!problem) return 'A problem';
    const { gradeLevelId, areaId, label, gymId } = problem;
    return dotted(
      levels.get(gradeLevelId)?.label,
      areas.get(areaId ?? '')?.name,
      label,
      gyms.get(gymId)?.name,
    );
  };
  return (entity, row) => {
    if (entity === 'problems') return problemTitle(row.id);
    if ('problemId' in row) return problemTitle(row.problemId);
    return dotted(
      linkOf(row, 'name') || linkOf(row, 'label'),
      gyms.get(linkOf(row, 'gymId'))?.name,
    );
  };
}

/** Groups what has been deleted as the climber deleted it: a gym is one item, not its thousand rows. */
export function deletedItems(rows: RowSet, standing: Standing): DeletedItem[] {
  const items: DeletedItem[] = [];
  const itemOf = new Map<string, DeletedItem>();
  const titleOf = titler(rows);
  const survivorsFirst = [...rows.problems].sort(
    (a, b) => Number(!!a.mergedInto) - Number(!!b.mergedInto),
  );
  for (const entity of entityNames) {
    for (const row of entity === 'problems' ? survivorsFirst : rows[entity]) {
      const stands = standing(row.id);
      if (stands === 'live' || (stands === 'unknown' && items.length === 0)) continue;
      let item = CONTAINERS[entity]?.map((link) => itemOf.get(linkOf(row, link))).find(Boolean);
      if (!item && stands === 'unknown') continue;
      if (!item) {
        const at = 'at' in row ? row.at : 'startedAt' in row ? row.startedAt : null;
        item = {
          id: row.id,
          entity,
          title: titleOf(entity, row),
          at,
          problems: 0,
          attempts: 0,
          rowIds: [],
        };
        items.push(item);
      }
      itemOf.set(row.id, item);
      item.rowIds.push(row.id);
      if (entity === 'problems' || entity === 'attempts') item[entity]++;
    }
  }
  // A session that went only because its problems did comes back with them.
  return items.filter(({ entity, attempts }) => entity !== 'sessions' || attempts > 0);
}
