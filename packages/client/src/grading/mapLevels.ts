import type { GradeLevel } from '@logbook/core/entities/entities';
import { closestLevel, targetLevels } from '@logbook/core/grades/closestLevel';
import { compareLevels } from '@logbook/core/grades/order';
import { ValidationError } from '@logbook/core/validation';
import type { Writer } from '../store/Writer';
import type { LevelInUse } from './systems';

/**
 * By old level, the id of the new one: the one chosen for it, or else the closest. An unranked
 * level that has no counterpart is added to the new system.
 */
export async function mapLevels(
  tx: Writer,
  { inUse, newLevels }: { inUse: LevelInUse[]; newLevels: GradeLevel[] },
  labelByOldLevel: Record<string, string>,
): Promise<Map<string, string>> {
  const systemId = newLevels[0]?.systemId;
  const oldLevels = (await tx.live('gradeLevels')).sort(compareLevels);
  const moving = inUse.map(({ level }) => level);
  const targets = targetLevels(moving, newLevels);
  const newIds = new Map<string, string>();
  for (const level of moving) {
    const target =
      targets.find(({ label }) => label === labelByOldLevel[level.id]) ??
      closestLevel(level, oldLevels, targets);
    if (!target || !systemId) throw new ValidationError('Give this gym a grading system first.');
    const { label, colorHex, unranked } = target;
    const added = { systemId, label, colorHex, unranked, rank: targets.indexOf(target) + 1 };
    target.id ??= (await tx.insert('gradeLevels', added)).id;
    newIds.set(level.id, target.id);
  }
  return newIds;
}
