import { byId } from '@logbook/core/collections';
import type { Row } from '@logbook/core/entities/entities';
import { loadSuccessors } from '../reconcile/successors';
import type { Writer } from '../store/Writer';
import type { Replaced } from './pastImports';

/** Brings deleted rows back under their derived ids. Returns the id that each has now. */
async function revive<E extends 'sessions' | 'attempts'>(
  tx: Writer,
  entity: E,
  rows: Row<E>[],
): Promise<(id: string) => string> {
  const successors = await loadSuccessors(
    tx,
    entity,
    rows.map(({ id }) => id),
  );
  const presentId = (id: string): string => successors.get(id)?.id ?? id;
  const gone = rows.filter(({ id }) => !successors.get(id)?.live);
  await tx.put(
    entity,
    gone.map((row) => ({ ...row, id: presentId(row.id), updatedAt: tx.now, stamps: null })),
  );
  return presentId;
}

/** Puts back what corrected rows replaced, except where it has been edited or deleted since. */
export async function undoCorrections(tx: Writer, replaced: Replaced): Promise<void> {
  const problems = byId(
    await tx.liveWith(
      'problems',
      'id',
      replaced.attempts.map(({ problemId }) => problemId),
    ),
  );
  const attempts = replaced.attempts.filter(({ problemId }) => problems.has(problemId));
  const sessionIds = new Set(attempts.map(({ sessionId }) => sessionId));
  const sessionIdOf = await revive(
    tx,
    'sessions',
    replaced.sessions.filter(({ id }) => sessionIds.has(id)),
  );
  await revive(
    tx,
    'attempts',
    attempts.map((attempt) => ({ ...attempt, sessionId: sessionIdOf(attempt.sessionId) })),
  );

  const parents = byId<Row>([...(await tx.live('gradeLevels')), ...(await tx.live('areas'))]);
  for (const { id, before, after } of replaced.problems) {
    const problem = await tx.find('problems', id);
    if (!problem) continue;
    const untouched = Object.entries(before).filter(([name, value]) => {
      const field = name as keyof typeof before;
      return (
        problem[field] === after[field] && (!field.endsWith('Id') || !value || parents.has(value))
      );
    });
    await tx.update('problems', [problem], Object.fromEntries(untouched));
  }
}
