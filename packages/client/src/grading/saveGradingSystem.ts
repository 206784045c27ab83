import { changedFields, rebaseList } from '@logbook/core/changes';
import { sorted } from '@logbook/core/collections';
import type { GradingSystem } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import { gradingSystemInput, type GradingSystemInput } from '@logbook/core/grades/systemInput';
import { ValidationError, validate } from '@logbook/core/validation';
import { nameIsTaken } from '@logbook/core/text/uniqueNames';
import { saveList } from '../store/saveList';
import type { Writer } from '../store/Writer';
import { removeLevels } from './removeGrades';

/**
 * Creates a grading system (with a null id) or edits one. A level's place gives its rank. Given the
 * values that its form opened with, it saves only what differs from them.
 */
export async function saveGradingSystem(
  tx: Writer,
  systemId: string | null,
  input: GradingSystemInput,
  opened?: GradingSystemInput,
): Promise<GradingSystem> {
  const stored = systemId === null ? [] : await tx.live('gradeLevels', 'systemId = ?', [systemId]);
  const removed = stored.filter(({ id }) => input.removedLevelIds?.includes(id));
  const kept = stored.filter((level) => !removed.includes(level)).sort(compareLevels);
  const current = systemId === null ? null : await tx.get('gradingSystems', systemId);
  const { name, levels } = validate(gradingSystemInput, {
    ...current,
    ...(current && opened ? changedFields(opened, input) : input),
    levels: rebaseList(kept, opened?.levels ?? kept, input.levels),
  });
  if (nameIsTaken(await tx.live('gradingSystems'), systemId, name)) {
    throw ValidationError.of('name', 'Another grading system has this name');
  }

  const system = current ?? (await tx.insert('gradingSystems', { name, createdAt: tx.now }));
  await tx.update('gradingSystems', [system], { name });
  await removeLevels(tx, system.id, removed);
  const ordered = sorted(levels, (a, b) => Number(a.unranked) - Number(b.unranked));
  await saveList(
    tx,
    'gradeLevels',
    kept,
    ordered.map(({ id, ...level }, index) => ({
      id,
      fields: { ...level, systemId: system.id, rank: index + 1 },
    })),
  );
  return tx.get('gradingSystems', system.id);
}
