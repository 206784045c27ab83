import { compareAttempts } from '@logbook/core/attempts/order';
import { byId, groupBy, sorted } from '@logbook/core/collections';
import { csvLines } from '@logbook/core/csv/cells';
import {
  exportCells,
  exportHeadings,
  type ExportedProblem,
  type ExportedRow,
} from '@logbook/core/csv/exportColumns';
import { mergesAmong, type Merges } from '@logbook/core/entities/merges';
import { compareLevels } from '@logbook/core/grades/order';
import type { Held } from '@logbook/core/import/NewRows';
import { combinedProblem } from '@logbook/core/problems/mergedProblem';
import type { FileSink } from '@logbook/core/transfer/files';
import { inChunks, progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import type { Logbook } from '../store/Logbook';
import { loadHeld } from '../transfer/loadHeld';

/** Without it Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

function describeProblems(held: Held, merges: Merges): Map<string, ExportedProblem> {
  const [gyms, systems, levels, areas] = [
    byId(held.gyms),
    byId(held.gradingSystems),
    byId(held.gradeLevels),
    byId(held.areas),
  ];
  const scales = groupBy(sorted(held.gradeLevels, compareLevels), ({ systemId }) => systemId);
  const subjects = new Map<string, ExportedProblem>();
  for (const problem of merges.group(held.problems).map(combinedProblem)) {
    const level = levels.get(problem.gradeLevelId);
    // Part-way through a pull, a problem can be here before its level.
    if (!level) continue;
    subjects.set(problem.id, {
      key: `p${subjects.size + 1}`,
      problem,
      level,
      area: areas.get(problem.areaId ?? '') ?? null,
      gymName: gyms.get(problem.gymId)?.name ?? '',
      systemName: systems.get(level.systemId)?.name ?? '',
      rank: level.unranked ? null : (scales.get(level.systemId)?.indexOf(level) ?? 0) + 1,
    });
  }
  return subjects;
}

function exportedRows(held: Held): ExportedRow[] {
  const merges = mergesAmong(held.problems);
  const subjects = describeProblems(held, merges);
  const sessions = byId(held.sessions);
  const sessionKeys = new Map<string, string>();
  const unclimbed = new Set(subjects.values());
  const climbed = held.attempts.sort(compareAttempts).flatMap((attempt) => {
    const subject = subjects.get(merges.keptId(attempt.problemId));
    if (!subject) return [];
    unclimbed.delete(subject);
    const sessionKey = sessionKeys.get(attempt.sessionId) ?? `s${sessionKeys.size + 1}`;
    sessionKeys.set(attempt.sessionId, sessionKey);
    return { subject, attempt, sessionKey, session: sessions.get(attempt.sessionId) };
  });
  return [...climbed, ...Array.from(unclimbed, (subject) => ({ subject }))];
}

/** Writes a row for each attempt, oldest first, and then one for each problem without any. */
export async function exportCsv(
  logbook: Logbook,
  write: FileSink,
  onProgress: ProgressCallback,
): Promise<void> {
  const rows = exportedRows(await logbook.read(loadHeld, progressBetween(onProgress, 0, 0.4)));
  const encoder = new TextEncoder();
  await write(encoder.encode(BYTE_ORDER_MARK + csvLines([exportHeadings])));
  await inChunks(rows, progressBetween(onProgress, 0.4, 1), (some) =>
    write(encoder.encode(csvLines(some.map(exportCells)))),
  );
}
