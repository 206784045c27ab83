import type { Fields, Problem } from '@logbook/core/entities/entities';
import type { Parts } from '@logbook/core/entities/merges';
import { combinedProblem, patchForPart } from '@logbook/core/problems/mergedProblem';
import { loadMerges, loadParts } from '../store/merges';
import { deletedElsewhere, type Reader } from '../store/Reader';
import { IN_LIST, type SqlValue } from '../store/sql';
import type { Writer } from '../store/Writer';

/** The stored rows of the problem that a command acts on. Another device may have merged it. */
export async function getProblemParts(db: Reader, id: string): Promise<Parts<Problem>> {
  const [parts] = await loadParts(db, 'problems', [id]);
  if (!parts) throw deletedElsewhere();
  return parts;
}

/** A problem as it is shown. Edit it through `updateProblems`, as it may stand for several rows. */
export async function getProblem(db: Reader, id: string): Promise<Problem> {
  return combinedProblem(await getProblemParts(db, id));
}

/** Like `getProblem`, for many. Deleted problems are left out. */
export async function loadProblems(db: Reader, ids: readonly string[]): Promise<Problem[]> {
  return (await loadParts(db, 'problems', ids)).map(combinedProblem);
}

/** Edits problems as they are shown. */
export async function updateProblems(
  tx: Writer,
  ids: readonly string[],
  patchFor: (problem: Problem) => Partial<Fields<'problems'>>,
): Promise<void> {
  const problems = await loadParts(tx, 'problems', ids);
  const patches = problems.flatMap((parts) => {
    const patch = patchFor(combinedProblem(parts));
    return parts.length === 1 ? [patch] : parts.map((part) => patchForPart(parts, part, patch));
  });
  await tx.update('problems', problems.flat(), (_, index) => patches[index] ?? {});
}

/** How many of the problems that meet a condition each level has. */
export async function countProblemsByLevel(
  db: Reader,
  condition: string,
  params: SqlValue[],
): Promise<Map<string, number>> {
  const { duplicateIds } = await loadMerges(db, 'problems');
  const counts = await db.sql.execute(
    `SELECT gradeLevelId, count(*) AS count FROM problems
     WHERE deleted = 0 AND id NOT ${IN_LIST} AND ${condition} GROUP BY gradeLevelId`,
    [JSON.stringify(duplicateIds), ...params],
  );
  return new Map(counts.map((row) => [row.gradeLevelId as string, Number(row.count)]));
}

export async function countProblems(
  db: Reader,
  condition = 'true',
  params: SqlValue[] = [],
): Promise<number> {
  const byLevel = await countProblemsByLevel(db, condition, params);
  return Array.from(byLevel.values()).reduce((sum, count) => sum + count, 0);
}
