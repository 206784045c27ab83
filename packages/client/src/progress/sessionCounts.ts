import { distinct, groupBy } from '@logbook/core/collections';
import type { EntityName, Row } from '@logbook/core/entities/entities';
import { countBySession, type CountsByLevel } from '@logbook/core/progress/counts';
import { loadMerges, withDuplicates } from '../problems/merges';
import type { Reader } from '../store/Reader';

/**
 * Like `Reader.liveWith`, for a few text and number columns. They leave SQLite as one JSON value,
 * because with ten years of rows, handing over each cell costs more than finding it.
 */
async function columnsWith<E extends EntityName, Column extends keyof Row<E> & string>(
  db: Reader,
  entity: E,
  columns: Column[],
  key: keyof Row<E> & string,
  values: string[],
): Promise<Pick<Row<E>, Column>[]> {
  const fields = columns.map((column) => `'${column}', ${column}`).join(', ');
  const [result] = await db.sql.execute(
    `SELECT json_group_array(json_object(${fields})) AS json FROM ${entity}
     WHERE deleted = 0 AND ${key} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
  return JSON.parse(result?.json as string) as Pick<Row<E>, Column>[];
}

/** What was climbed in these sessions. It reads only the problems that they touched. */
export async function loadSessionCounts(
  db: Reader,
  sessionIds: string[],
): Promise<Map<string, CountsByLevel>> {
  const merges = await loadMerges(db);
  const survivorOf = ({ problemId }: { problemId: string }): string =>
    merges.get(problemId) ?? problemId;
  const touched = await columnsWith(db, 'attempts', ['problemId'], 'sessionId', sessionIds);
  const ids = distinct(touched.map(survivorOf));
  const problems = await columnsWith(
    db,
    'problems',
    ['id', 'gradeLevelId', 'climbedBefore'],
    'id',
    ids,
  );
  const attempts = await columnsWith(
    db,
    'attempts',
    ['id', 'sessionId', 'problemId', 'outcome', 'quality', 'at'],
    'problemId',
    withDuplicates(ids, merges),
  );
  const byProblem = groupBy(attempts, survivorOf);
  return countBySession(
    problems.map((problem) => ({ problem, attempts: byProblem.get(problem.id) ?? [] })),
  );
}
