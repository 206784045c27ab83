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
import { loadPartIds, loadPartsWhere } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST, type SqlValue } from '../store/sql';

const byProblem = <T extends { problemId: string }>(rows: T[]): Map<string, T[]> =>
  groupBy(rows, ({ problemId }) => problemId);

const usedBy = (column: string): string =>
  `id IN (SELECT ${column} FROM problems WHERE id ${IN_LIST})`;

/** It needs only the ids, so it is read in the same round trip as the problems themselves. */
async function withHistories(
  db: Reader,
  partIds: string[],
  arriving: Parts<Problem>[] | Promise<Parts<Problem>[]>,
): Promise<ProblemHistory[]> {
  const ids = [JSON.stringify(partIds)];
  const [problems, levels, areas, photos, attemptsOn] = await Promise.all([
    arriving,
    // Tombstones too: a level deleted on another device must not hide the problems that use it.
    db.stored('gradeLevels', usedBy('gradeLevelId'), ids).then(byId),
    db.live('areas', usedBy('areaId'), ids).then(byId),
    db.liveWith('photos', 'problemId', partIds).then(byProblem),
    loadShownAttempts(db, partIds).then(byProblem),
  ]);
  const wallPhotoIds = distinct(problems.flat().flatMap(({ wallPhotoId }) => wallPhotoId ?? []));
  const wallPhotos = byId(await db.liveWith('wallPhotos', 'id', wallPhotoIds));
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
  if (problemIds.length === 0) return [];
  const { partIds, merges } = await loadPartIds(db, 'problems', problemIds);
  const problems = db.liveWith('problems', 'id', partIds).then((rows) => merges.group(rows));
  return withHistories(db, partIds, problems);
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
  const problems = await loadPartsWhere(db, 'problems', condition, params);
  const partIds = problems.flat().map(({ id }) => id);
  return partIds.length === 0 ? [] : withHistories(db, partIds, problems);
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
