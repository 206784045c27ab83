import { compareAttempts } from '@logbook/core/attempts/order';
import { byId, distinct, groupBy } from '@logbook/core/collections';
import type { Problem } from '@logbook/core/entities/entities';
import type { Parts } from '@logbook/core/entities/merges';
import { shownPhoto } from '@logbook/core/photos/shownPhoto';
import { problemStats, type ProblemHistory } from '@logbook/core/problems/history';
import { combinedProblem } from '@logbook/core/problems/mergedProblem';
import { ignoreProgress, inChunks } from '@logbook/core/transfer/progress';
import { pinOn } from '@logbook/core/wall/pins';
import { loadShownAttempts } from '../attempts/shownAttempts';
import { loadParts, loadPartsWhere } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST, type SqlValue } from '../store/sql';

const byProblem = <T extends { problemId: string }>(rows: T[]): Map<string, T[]> =>
  groupBy(rows, ({ problemId }) => problemId);

async function withHistories(db: Reader, problems: Parts<Problem>[]): Promise<ProblemHistory[]> {
  const rows = problems.flat();
  const levelIds = distinct(rows.map(({ gradeLevelId }) => gradeLevelId));
  const areaIds = distinct(rows.flatMap(({ areaId }) => areaId ?? []));
  const wallPhotoIds = distinct(rows.flatMap(({ wallPhotoId }) => wallPhotoId ?? []));
  const partIds = rows.map(({ id }) => id);
  const [levels, areas, wallPhotos, photos, attemptsOn] = await Promise.all([
    // Tombstones too: a level deleted on another device must not hide the problems that use it.
    db.stored('gradeLevels', `id ${IN_LIST}`, [JSON.stringify(levelIds)]).then(byId),
    db.liveWith('areas', 'id', areaIds).then(byId),
    db.liveWith('wallPhotos', 'id', wallPhotoIds).then(byId),
    db.liveWith('photos', 'problemId', partIds).then(byProblem),
    loadShownAttempts(db, partIds).then(byProblem),
  ]);
  return problems.flatMap((parts) => {
    const problem = combinedProblem(parts);
    const level = levels.get(problem.gradeLevelId);
    // Part-way through a pull, a problem can be here before its level.
    if (!level) return [];
    const ofParts = <T>(all: Map<string, T[]>): T[] => parts.flatMap(({ id }) => all.get(id) ?? []);
    const attempts = ofParts(attemptsOn).sort(compareAttempts);
    const area = areas.get(problem.areaId ?? '') ?? null;
    const photoId = shownPhoto(problem.id, ofParts(photos))?.id ?? null;
    const pin = pinOn(wallPhotos.get(problem.wallPhotoId ?? ''), problem);
    const stats = problemStats(problem, attempts);
    return [{ problem, level, area, photoId, pin, attempts, stats }];
  });
}

/** The histories of these problems. A merged duplicate's id gives the problem it was merged into. */
export async function loadHistories(db: Reader, problemIds: string[]): Promise<ProblemHistory[]> {
  return withHistories(db, await loadParts(db, 'problems', problemIds));
}

export async function loadHistory(db: Reader, problemId: string): Promise<ProblemHistory | null> {
  const [history] = await loadHistories(db, [problemId]);
  return history ?? null;
}

/** The histories of the problems whose kept rows meet a condition. */
export async function loadHistoriesWhere(
  db: Reader,
  condition: string,
  params: SqlValue[],
): Promise<ProblemHistory[]> {
  return withHistories(db, await loadPartsWhere(db, 'problems', condition, params));
}

const ROWS_IN_GYM = `SELECT json_group_array(rowid) AS json FROM problems
  WHERE gymId = ? AND status = ?`;

/**
 * The histories of what is on a gym's walls, or of what has been taken down. They are read in
 * chunks, so that ten years of them don't keep the screen from drawing.
 */
export async function loadGymHistories(
  db: Reader,
  gymId: string,
  status: Problem['status'],
): Promise<ProblemHistory[]> {
  const rowIds = await db.json<number[]>(ROWS_IN_GYM, [gymId, status]);
  const histories: ProblemHistory[] = [];
  await inChunks(rowIds, ignoreProgress, async (some) => {
    histories.push(...(await loadHistoriesWhere(db, `rowid ${IN_LIST}`, [JSON.stringify(some)])));
  });
  return histories;
}
