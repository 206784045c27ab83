import { byId } from '../collections';
import { entityNames, type EntityName, type Row, type RowSet } from '../entities/entities';
import { ownerKeys, parentId } from '../entities/foreignKeys';
import { dotted } from '../problems/naming';
import { byIdInChunks, filterInChunks } from '../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../transfer/progress';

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

async function titler(
  rows: RowSet,
  pause: ProgressCallback,
): Promise<(entity: EntityName, row: Row) => string> {
  const [gyms, levels, areas] = [byId(rows.gyms), byId(rows.gradeLevels), byId(rows.areas)];
  const problems = await byIdInChunks(rows.problems, pause);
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
      'name' in row && row.name,
      'label' in row && row.label,
      'areaId' in row && areas.get(row.areaId ?? '')?.name,
      'gymId' in row && gyms.get(row.gymId ?? '')?.name,
    );
  };
}

/** Groups what has been deleted as the climber deleted it: a gym is one item, not its thousand rows. */
export async function deletedItems(
  rows: RowSet,
  standing: Standing,
  pause: ProgressCallback,
): Promise<DeletedItem[]> {
  const items: DeletedItem[] = [];
  const itemOf = new Map<string, DeletedItem>();
  const titleOf = await titler(rows, pause);
  const isDuplicate = (row: Row): boolean => 'mergedInto' in row && row.mergedInto !== null;
  for (const entity of entityNames) {
    const owners = ownerKeys(entity);
    const all: Row[] = rows[entity];
    const kept = await filterInChunks(all, pause, (row) => !isDuplicate(row));
    const keptFirst = kept.concat(await filterInChunks(all, pause, isDuplicate));
    await forEachInChunks(keptFirst, pause, (row) => {
      const stands = standing(row.id);
      if (stands === 'live' || (stands === 'unknown' && items.length === 0)) return;
      let item = owners.map((key) => itemOf.get(parentId(row, key) ?? '')).find(Boolean);
      if (!item && stands === 'unknown') return;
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
    });
  }
  // A session that went only because its problems did comes back with them.
  return items.filter(({ entity, attempts }) => entity !== 'sessions' || attempts > 0);
}
