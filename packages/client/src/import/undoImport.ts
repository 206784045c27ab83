import type { Row } from '@logbook/core/entities/entities';
import type { ImportedEntity } from '@logbook/core/import/NewRows';
import { ValidationError } from '@logbook/core/validation';
import { inChunks, progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import { removeAttempts } from '../attempts/removeAttempts';
import type { Writer } from '../store/Writer';
import { importedIdsSlot, lastImportSlot, type ImportedIds } from './lastImport';

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** SQL that is true when no live row of `children` points at this row of `parent`. */
const unusedBy = (children: string, link: string, parent: string): string =>
  `NOT EXISTS (SELECT 1 FROM ${children} AS child WHERE child.${link} = ${parent}.id AND child.deleted = 0)`;

/** Problems that have been climbed on, photographed or merged since the import. */
async function loadAdopted(tx: Writer, ids: ImportedIds): Promise<Set<string>> {
  const rows = await tx.sql.execute(
    `SELECT problemId AS id FROM attempts WHERE deleted = 0 AND id NOT ${IN_LIST}
     UNION SELECT problemId FROM photos WHERE deleted = 0
     UNION SELECT id FROM problems WHERE deleted = 0 AND mergedInto IS NOT NULL
     UNION SELECT mergedInto FROM problems WHERE deleted = 0 AND mergedInto IS NOT NULL`,
    [JSON.stringify(ids.attempts)],
  );
  const inUse = new Set(rows.map(({ id }) => id));
  return new Set(ids.problems.filter((id) => inUse.has(id)));
}

async function removeUnusedSetup(tx: Writer, ids: ImportedIds): Promise<void> {
  const imported = <E extends ImportedEntity>(
    entity: E,
    ...conditions: string[]
  ): Promise<Row<E>[]> =>
    tx.live(entity, [`id ${IN_LIST}`, ...conditions].join(' AND '), [JSON.stringify(ids[entity])]);

  const gyms = await imported(
    'gyms',
    ...['problems', 'sessions', 'savedViews'].map((children) =>
      unusedBy(children, 'gymId', 'gyms'),
    ),
  );
  const notInViews = (entity: string): string =>
    `NOT EXISTS (SELECT 1 FROM savedViews WHERE savedViews.deleted = 0 AND instr(filter, ${entity}.id))`;
  await tx.remove(
    'areas',
    await tx.liveWith(
      'areas',
      'gymId',
      gyms.map(({ id }) => id),
    ),
  );
  await tx.remove(
    'areas',
    await imported(
      'areas',
      'id NOT IN (SELECT areaId FROM problems WHERE deleted = 0 AND areaId NOT NULL)',
      notInViews('areas'),
    ),
  );
  await tx.remove('gyms', gyms);

  const systems = await imported(
    'gradingSystems',
    unusedBy('gyms', 'systemId', 'gradingSystems'),
    `id NOT IN (SELECT systemId FROM gradeLevels WHERE NOT ${unusedBy('problems', 'gradeLevelId', 'gradeLevels')})`,
  );
  await tx.remove(
    'gradeLevels',
    await tx.liveWith(
      'gradeLevels',
      'systemId',
      systems.map(({ id }) => id),
    ),
  );
  await tx.remove('gradingSystems', systems);
  // An imported system that stays keeps all its levels. An older one loses those it gained.
  const gained = await imported(
    'gradeLevels',
    unusedBy('problems', 'gradeLevelId', 'gradeLevels'),
    notInViews('gradeLevels'),
  );
  await tx.remove(
    'gradeLevels',
    gained.filter(({ systemId }) => !ids.gradingSystems.includes(systemId)),
  );
}

/**
 * Removes what this device's last import added. A problem that has been climbed on since stays
 * with its whole history, or a later send would turn into a flash.
 */
export async function undoImport(
  tx: Writer,
  onProgress: ProgressCallback,
): Promise<{ keptProblems: number }> {
  const ids = await tx.recall(importedIdsSlot);
  if (!ids) throw new ValidationError('There is no import to undo.');
  const kept = await loadAdopted(tx, ids);
  await inChunks(ids.attempts, progressBetween(onProgress, 0, 0.7), async (some) => {
    const attempts = await tx.liveWith('attempts', 'id', some);
    await removeAttempts(
      tx,
      attempts.filter(({ problemId }) => !kept.has(problemId)),
    );
  });
  const unwanted = ids.problems.filter((id) => !kept.has(id));
  await inChunks(unwanted, progressBetween(onProgress, 0.7, 1), async (some) => {
    await tx.remove('problems', await tx.liveWith('problems', 'id', some));
  });
  await removeUnusedSetup(tx, ids);
  await tx.remember(importedIdsSlot, null);
  await tx.remember(lastImportSlot, null);
  return { keptProblems: kept.size };
}
