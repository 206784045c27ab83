import { compareAttempts } from '@logbook/core/attempts/order';
import { byId, distinct, groupBy } from '@logbook/core/collections';
import type { Problem } from '@logbook/core/entities/entities';
import { shownPhotos } from '@logbook/core/photos/shownPhotos';
import { problemStats, type ProblemHistory } from '@logbook/core/problems/history';
import type { Reader } from '../store/Reader';
import { loadMerges, withDuplicates } from './merges';

async function withHistories(
  db: Reader,
  problems: Problem[],
  merges: Map<string, string>,
): Promise<ProblemHistory[]> {
  const survivors = problems.filter(({ id }) => !merges.has(id));
  const ids = survivors.map(({ id }) => id);
  const levelIds = distinct(survivors.map(({ gradeLevelId }) => gradeLevelId));
  const areaIds = distinct(survivors.flatMap(({ areaId }) => areaId ?? []));
  const partIds = withDuplicates(ids, merges);
  const [levels, areas, photos, allAttempts] = await Promise.all([
    // Tombstones too: a level deleted on another device must not hide the problems that use it.
    db
      .stored('gradeLevels', 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(levelIds)])
      .then(byId),
    db.liveWith('areas', 'id', areaIds).then(byId),
    db.liveWith('photos', 'problemId', partIds),
    db.liveWith('attempts', 'problemId', partIds),
  ]);
  const photoIds = shownPhotos(photos, merges);
  const attemptsByProblem = groupBy(
    allAttempts,
    ({ problemId }) => merges.get(problemId) ?? problemId,
  );
  return survivors.flatMap((problem) => {
    const level = levels.get(problem.gradeLevelId);
    // Part-way through a pull, a problem can be here before its level.
    if (!level) return [];
    const attempts = attemptsByProblem.get(problem.id)?.sort(compareAttempts) ?? [];
    const area = areas.get(problem.areaId ?? '') ?? null;
    const photoId = photoIds.get(problem.id) ?? null;
    return [{ problem, level, area, photoId, attempts, stats: problemStats(problem, attempts) }];
  });
}

/** The histories of these problems. A merged duplicate's id gives the problem it was merged into. */
export async function loadHistories(db: Reader, problemIds: string[]): Promise<ProblemHistory[]> {
  const merges = await loadMerges(db);
  const ids = distinct(problemIds.map((id) => merges.get(id) ?? id));
  return withHistories(db, await db.liveWith('problems', 'id', ids), merges);
}

export async function loadHistory(db: Reader, problemId: string): Promise<ProblemHistory | null> {
  const [history] = await loadHistories(db, [problemId]);
  return history ?? null;
}

async function loadHistoriesWhere(
  db: Reader,
  condition: string,
  params: string[],
): Promise<ProblemHistory[]> {
  const [problems, merges] = await Promise.all([
    db.live('problems', condition, params),
    loadMerges(db),
  ]);
  return withHistories(db, problems, merges);
}

/** The histories of what is on a gym's walls, or of what has been taken down. */
export function loadGymHistories(
  db: Reader,
  gymId: string,
  status: Problem['status'],
): Promise<ProblemHistory[]> {
  return loadHistoriesWhere(db, 'gymId = ? AND status = ?', [gymId, status]);
}

/** The histories of one grade's problems on a gym's walls. */
export function loadGradeHistories(
  db: Reader,
  gymId: string,
  levelId: string,
): Promise<ProblemHistory[]> {
  // The plus keeps SQLite off the level's index, which also holds all that has been taken down.
  const condition = `gymId = ? AND status = 'active' AND +gradeLevelId = ?`;
  return loadHistoriesWhere(db, condition, [gymId, levelId]);
}
