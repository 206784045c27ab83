import { logAttempt, rateAttempt } from '@logbook/client/attempts/logAttempt';
import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { addArea } from '@logbook/client/gyms/areas';
import { saveGym } from '@logbook/client/gyms/saveGym';
import { autoEndSessions, endSession } from '@logbook/client/sessions/endSession';
import { loadOpenSession } from '@logbook/client/sessions/openSession';
import type { Logbook } from '@logbook/client/store/Logbook';
import type { Device } from '@logbook/client/testing/device';
import { distinct, sorted } from '@logbook/core/collections';
import { swatches } from '@logbook/core/grades/swatches';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import { ValidationError } from '@logbook/core/validation';
import { findNamed } from '@logbook/core/text/uniqueNames';
import type { LogRow } from './readLog';

/** What the log calls each session and problem, by the id that the logbook gave it. */
export type LogNames = Map<string, string>;

const COLOURS = Object.values(swatches);

/** Sets up one grading system with the log's grades, and its gyms. Returns the system's id. */
async function setUpGyms(logbook: Logbook, rows: LogRow[]): Promise<string> {
  const ranks = new Map(rows.map((row) => [row.grade, row.grade_rank]));
  // A system needs two levels, and a short log may have only one.
  if (ranks.size === 1) ranks.set(ranks.has('Ungraded') ? 'Joker' : 'Ungraded', null);
  const levels = sorted(ranks, ([, a], [, b]) => (a ?? 0) - (b ?? 0)).map(([label, rank]) => ({
    id: null,
    label,
    colorHex: rank === null ? swatches.Grey : (COLOURS[rank % COLOURS.length] ?? swatches.Grey),
    unranked: rank === null,
  }));
  const system = await logbook.write(saveGradingSystem, null, { name: 'Replayed grades', levels });
  for (const name of distinct(rows.map(({ gym }) => gym))) {
    await logbook.write(saveGym, null, { name, system: system.id });
  }
  return system.id;
}

async function draftFor(logbook: Logbook, systemId: string, row: LogRow): Promise<ProblemDraft> {
  const gym = findNamed(await logbook.read((db) => db.live('gyms')), row.gym);
  const [level] = await logbook.read((db) =>
    db.live('gradeLevels', 'systemId = ? AND label = ?', [systemId, row.grade]),
  );
  if (!gym || !level) throw new ValidationError(`Row ${row.row}: Its gym or grade wasn’t stored`);
  const area = row.area === null ? null : await logbook.write(addArea, gym.id, row.area);
  return {
    gymId: gym.id,
    gradeLevelId: level.id,
    areaId: area?.id ?? null,
    holdColor: row.hold_colour,
    setDate: row.set_date,
  };
}

/** Logs each row at its time with the commands that Climb uses, on a device with no gyms yet. */
export async function replayLog({ logbook, clock }: Device, rows: LogRow[]): Promise<LogNames> {
  const names: LogNames = new Map();
  const problemIds = new Map<string, string>();
  clock.now = rows[0]?.time ?? clock.now;
  const systemId = await setUpGyms(logbook, rows);
  for (const [index, row] of rows.entries()) {
    clock.now = row.time;
    // Auto-end closes a session. Only when the next begins before that is it ended by hand.
    const previous = rows[index - 1];
    if (row.session !== previous?.session || row.gym !== previous.gym) {
      await logbook.write(endSession);
    }
    const key = JSON.stringify([row.gym, row.problem]);
    const target = problemIds.get(key) ?? (await draftFor(logbook, systemId, row));
    const { attempt } = await logbook.write(logAttempt, target, row.outcome);
    if (row.quality !== null) await logbook.write(rateAttempt, attempt.id, row.quality);
    problemIds.set(key, attempt.problemId);
    names.set(attempt.problemId, row.problem).set(attempt.sessionId, row.session);
  }
  clock.now = (await logbook.read(loadOpenSession))?.deadline ?? clock.now;
  await logbook.write(autoEndSessions);
  return names;
}
