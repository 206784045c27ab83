import type { GradeLevel } from '@logbook/core/entities/entities';
import { levelInUseMessage } from '@logbook/core/grades/systemInput';
import { ValidationError } from '@logbook/core/validation';
import { plural } from '@logbook/core/text/plural';
import { loadParts } from '../store/merges';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadLevelUse } from './systems';

/** A merged duplicate can't be seen or edited, so it gives way by taking the kept problem's level. */
async function moveDuplicatesOff(tx: Writer, levels: GradeLevel[]): Promise<void> {
  const levelIds = levels.map(({ id }) => id);
  const duplicates = await tx.liveWith('problems', 'gradeLevelId', levelIds);
  const duplicateIds = duplicates.map(({ id }) => id);
  for (const [kept, ...merged] of await loadParts(tx, 'problems', duplicateIds)) {
    const stranded = merged.filter(({ gradeLevelId }) => levelIds.includes(gradeLevelId));
    await tx.update('problems', stranded, { gradeLevelId: kept.gradeLevelId });
  }
}

/** Deletes levels of a system, unless a problem uses one of them. */
export async function removeLevels(
  tx: Writer,
  systemId: string,
  levels: GradeLevel[],
): Promise<void> {
  if (levels.length === 0) return;
  const use = await loadLevelUse(tx, systemId);
  for (const { id, label } of levels) {
    const problemCount = use.get(id);
    if (problemCount)
      throw ValidationError.of('removedLevelIds', levelInUseMessage(label, problemCount));
  }
  await moveDuplicatesOff(tx, levels);
  await tx.remove('gradeLevels', levels);
}

/** Why a grading system can't be deleted, or null if it can. */
export async function loadSystemProtection(db: Reader, systemId: string): Promise<string | null> {
  const gyms = await db.live('gyms', 'systemId = ? ORDER BY createdAt, id', [systemId]);
  if (gyms.length > 0) {
    const names = gyms.map(({ name }) => name).join(', ');
    return `This grading system is used by ${names}, so it can’t be deleted.`;
  }
  const counts = Array.from((await loadLevelUse(db, systemId)).values());
  const problems = counts.reduce((sum, count) => sum + count, 0);
  if (problems === 0) return null;
  return `This grading system is still used by ${plural(problems, 'archived problem')}, so it can’t be deleted.`;
}

export async function removeGradingSystem(tx: Writer, systemId: string): Promise<void> {
  const system = await tx.get('gradingSystems', systemId);
  const protection = await loadSystemProtection(tx, systemId);
  if (protection !== null) throw new ValidationError(protection);
  await removeLevels(tx, systemId, await tx.live('gradeLevels', 'systemId = ?', [systemId]));
  await tx.remove('gradingSystems', [system]);
}
