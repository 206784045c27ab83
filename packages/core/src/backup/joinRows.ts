import { entityNames, type GradeLevel, type Row, type RowSet } from '../entities/entities';
import { stampEdit } from '../entities/stamps';
import { setupEntities, withoutEquivalents, type Setup } from '../reconcile/equivalents';
import { relink } from '../reconcile/relink';
import { flatMapInChunks } from '../transfer/chunked';
import type { ProgressCallback } from '../transfer/progress';

/** An import brings only the levels in use. Where the others now follow, all take the backup's order. */
function withBackupsRanks(
  levels: GradeLevel[],
  copies: ReadonlyMap<string, Row>,
  isHeld: (id: string) => boolean,
): GradeLevel[] {
  const growing = new Set(
    levels.filter(({ id }) => !copies.has(id) && !isHeld(id)).map(({ systemId }) => systemId),
  );
  return levels.map((level) => {
    const copy = growing.has(level.systemId)
      ? (copies.get(level.id) as GradeLevel | undefined)
      : undefined;
    return copy && copy.rank !== level.rank
      ? stampEdit('gradeLevels', copy, { ...copy, rank: level.rank }, 0)
      : level;
  });
}

/**
 * A backup's rows, joined to what the logbook has under other ids: the copies that an import made,
 * and a gym or grading system that was set up afresh.
 */
export async function joinRows(
  backup: RowSet,
  copies: ReadonlyMap<string, Row>,
  heldSetup: Setup,
  isHeld: (id: string) => boolean,
  pause: ProgressCallback,
): Promise<RowSet> {
  const copyId = (id: string): string => copies.get(id)?.id ?? id;
  const source = { ...backup, gradeLevels: withBackupsRanks(backup.gradeLevels, copies, isHeld) };
  const isSetup = (entity: string): boolean => setupEntities.some((other) => other === entity);
  const setup = entityNames.map((entity) => [
    entity,
    isSetup(entity) ? source[entity].map((row) => relink<Row>(entity, row, copyId)) : [],
  ]);
  const { rows, equivalents } = withoutEquivalents(
    Object.fromEntries(setup) as RowSet,
    heldSetup,
    isHeld,
  );

  const joined: Record<string, Row[]> = { ...rows };
  const heldId = (id: string): string => equivalents.get(id) ?? copyId(id);
  for (const entity of entityNames.filter((one) => !isSetup(one))) {
    joined[entity] =
      copies.size + equivalents.size === 0
        ? backup[entity]
        : await flatMapInChunks<Row, Row>(backup[entity], pause, (row) =>
            entity === 'attempts' && copies.has(row.id) ? [] : [relink(entity, row, heldId)],
          );
  }
  return joined as RowSet;
}
