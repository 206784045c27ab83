import { compareAttempts } from '../../attempts/order';
import { isSend } from '../../attempts/sends';
import { byId } from '../../collections';
import type { Attempt, Problem } from '../../entities/entities';
import { sortInChunks } from '../../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import { shownProblems } from '../../transfer/shownProblems';
import type { ClimbLog } from '../climbLog';
import { localDayNumber } from '../reading/calendar';
import {
  detailsPart,
  goesPart,
  gradePart,
  parseImportKey,
  type FiledClimb,
  type Fingerprint,
} from './fingerprint';
import type { Held } from './NewRows';
import { zoneShifts } from './zoneShifts';

type Look = Pick<Fingerprint, 'grade' | 'details'>;

/** A problem of the logbook, with its fingerprint's parts as it is now. */
export interface HeldProblem extends Look {
  /** The problem itself, or the one that it was merged into. */
  problem: Problem;
  area: string | null;
}

/** Attempts of the logbook that one row of a file could stand for. */
export interface HeldClimb extends Fingerprint {
  importKey: string | null;
  on: HeldProblem;
  attempts: [Attempt, ...Attempt[]];
}

export const sessionOf = ({ attempts }: HeldClimb): string => attempts[0].sessionId;

/** By id. An export describes merged problems as one, and any other file as they were before. */
export async function heldProblems(
  held: Held,
  isOurs: boolean,
  pause: ProgressCallback,
): Promise<Map<string, HeldProblem>> {
  const [levels, areas] = [byId(held.gradeLevels), byId(held.areas)];
  const shown = await shownProblems(held.problems, pause);
  const described = new Map<string, HeldProblem>();
  await forEachInChunks(held.problems, pause, (own) => {
    const problem = shown.get(own.id) ?? own;
    const { gradeLevelId, areaId, label, holdColor } = isOurs ? problem : own;
    const area = areas.get(areaId ?? '')?.name ?? null;
    const grade = gradePart(levels.get(gradeLevelId)?.label ?? '');
    described.set(own.id, { problem, area, grade, details: detailsPart(label, holdColor, area) });
  });
  return described;
}

/**
 * Groups the logbook's attempts as a file's rows would. Imported ones say which row they came from.
 * Others make a row of a problem's goes up to a send, if the file has anything at that time or day.
 */
export async function heldClimbs(
  attempts: Attempt[],
  problems: Map<string, HeldProblem>,
  log: ClimbLog,
  filed: FiledClimb[],
  pause: ProgressCallback,
): Promise<HeldClimb[]> {
  const [instants, days] = [new Map<number, string>(), new Map<number, string>()];
  await forEachInChunks(filed, pause, ({ climb, time }) =>
    climb.timed ? instants.set(climb.at, time) : days.set(climb.day, time),
  );
  const gradeOf = ({ problemId }: Attempt): string | undefined => problems.get(problemId)?.grade;
  const shifts = await zoneShifts(log.isOurs ? [] : attempts, gradeOf, filed, pause);
  const atOf = ({ at, sessionId }: Attempt): number => at - (shifts.get(sessionId) ?? 0);
  const climbs: HeldClimb[] = [];
  const open = new Map<string, HeldClimb>();

  await forEachInChunks(await sortInChunks(attempts, pause, compareAttempts), pause, (attempt) => {
    const on = problems.get(attempt.problemId);
    if (!on) return;
    const importKey = log.isOurs ? null : attempt.importKey;
    const group = importKey ?? attempt.problemId;
    const earlier = open.get(group)?.attempts;
    const last = earlier?.at(-1);
    const at = atOf(attempt);
    const follows = (other: Attempt): boolean =>
      !log.listsAttempts &&
      !isSend(other) &&
      !instants.has(at) &&
      localDayNumber(atOf(other)) === localDayNumber(at);
    if (last && (importKey || follows(last))) return void earlier?.push(attempt);

    const time = instants.get(at) ?? days.get(localDayNumber(at));
    if (!importKey && !time) return void open.delete(group);
    const fingerprint = importKey
      ? parseImportKey(importKey)
      : { time: time ?? '', gym: '', grade: on.grade, details: on.details, goes: '' };
    const climb: HeldClimb = { ...fingerprint, importKey, on, attempts: [attempt] };
    open.set(group, climb);
    climbs.push(climb);
  });
  await forEachInChunks(climbs, pause, (climb) => {
    const sends = climb.attempts.filter(isSend).length;
    climb.goes ||= goesPart(climb.attempts.length - sends, sends);
  });
  return climbs;
}
