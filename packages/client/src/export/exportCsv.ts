import { compareAttempts } from '@logbook/core/attempts/order';
import { byId, groupBy, sorted } from '@logbook/core/collections';
import { csvLines } from '@logbook/core/csv/cells';
import {
  exportCells,
  exportHeadings,
  type ExportedProblem,
  type ExportedRow,
} from '@logbook/core/csv/exportColumns';
import { mergesAmong } from '@logbook/core/entities/merges';
import { compareLevels } from '@logbook/core/grades/order';
import type { Held } from '@logbook/core/import/plan/NewRows';
import { combinedSession, shownAttempt } from '@logbook/core/sessions/mergedSession';
import { sortInChunks } from '@logbook/core/transfer/chunked';
import type { FileSink } from '@logbook/core/transfer/files';
import {
  forEachInChunks,
  inChunks,
  pauseAt,
  progressBetween,
  type ProgressCallback,
} from '@logbook/core/transfer/progress';
import { shownProblems } from '@logbook/core/transfer/shownProblems';
import type { Logbook } from '../store/Logbook';
import { loadHeld } from '../transfer/loadHeld';

/** Without it Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

const ROWS_PER_WRITE = 250;

/** By id. A merged duplicate has the description of the problem that it was merged into. */
async function describeProblems(
  held: Held,
  pause: ProgressCallback,
): Promise<Map<string, ExportedProblem>> {
  const [gyms, systems, levels, areas] = [
    byId(held.gyms),
    byId(held.gradingSystems),
    byId(held.gradeLevels),
    byId(held.areas),
  ];
  const scales = groupBy(sorted(held.gradeLevels, compareLevels), ({ systemId }) => systemId);
  const subjects = new Map<string, ExportedProblem>();
  const shown = await shownProblems(held.problems, pause);
  let count = 0;
  await forEachInChunks(held.problems, pause, (stored) => {
    const problem = shown.get(stored.id) ?? stored;
    const level = levels.get(problem.gradeLevelId);
    // Part-way through a pull, a problem can be here before its level.
    if (!level) return;
    const subject = subjects.get(problem.id) ?? {
      key: `p${++count}`,
      problem,
      level,
      area: areas.get(problem.areaId ?? '') ?? null,
      gym: gyms.get(problem.gymId),
      systemName: systems.get(level.systemId)?.name ?? '',
      rank: level.unranked ? null : (scales.get(level.systemId)?.indexOf(level) ?? 0) + 1,
    };
    subjects.set(problem.id, subject).set(stored.id, subject);
  });
  return subjects;
}

async function exportedRows(held: Held, pause: ProgressCallback): Promise<ExportedRow[]> {
  const subjects = await describeProblems(held, pause);
  const joins = mergesAmong(held.sessions);
  const stored = byId(held.sessions);
  const sessions = byId(joins.group(held.sessions).map(combinedSession));
  const sessionKeys = new Map<string, string>();
  const unclimbed = new Set(subjects.values());
  const rows: ExportedRow[] = [];
  await forEachInChunks(await sortInChunks(held.attempts, pause, compareAttempts), pause, (one) => {
    const subject = subjects.get(one.problemId);
    if (!subject) return;
    unclimbed.delete(subject);
    const attempt = shownAttempt(one, joins, stored);
    const startsSession = !sessionKeys.has(attempt.sessionId);
    if (startsSession) sessionKeys.set(attempt.sessionId, `s${sessionKeys.size + 1}`);
    const [session, sessionKey] = [
      sessions.get(attempt.sessionId),
      sessionKeys.get(attempt.sessionId),
    ];
    rows.push({ subject, attempt, session, sessionKey, startsSession });
  });
  return rows.concat(Array.from(unclimbed, (subject) => ({ subject })));
}

/** Writes a row for each attempt, oldest first, and then one for each problem without any. */
export async function exportCsv(
  logbook: Logbook,
  write: FileSink,
  onProgress: ProgressCallback,
): Promise<void> {
  const held = await logbook.read(loadHeld, progressBetween(onProgress, 0, 0.3));
  const rows = await exportedRows(held, pauseAt(onProgress, 0.3));
  const encoder = new TextEncoder();
  await write(encoder.encode(BYTE_ORDER_MARK + csvLines([exportHeadings])));
  await inChunks(
    rows,
    progressBetween(onProgress, 0.4, 1),
    (some) => write(encoder.encode(csvLines(some.map(exportCells)))),
    ROWS_PER_WRITE,
  );
}
