import { sorted } from '../../collections';
import type { Attempt } from '../../entities/entities';
import { DAY, HOUR, MINUTE, SECOND } from '../../time';
import { filterInChunks, groupInChunks } from '../../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import type { FiledClimb } from './fingerprint';

/** Time zones are a whole number of quarter hours apart, and at most 26 hours. */
const ZONE_STEP = 15 * MINUTE;
const WIDEST_SHIFT = 26 * HOUR;
/** Summer time in both zones moves them by up to this much over a year. */
const SEASONAL_DRIFT = 2 * HOUR;
/** Fewer times than this may agree by chance. */
const TELLING_TIMES = 3;

/** For each shift, the file's times that it would explain. */
type Votes = Map<number, Set<number>>;

/** A row's tries follow its time by milliseconds. */
const toSecond = (at: number): number => at - (at % SECOND);
const phaseOf = (at: number): number => toSecond(at) % ZONE_STEP;
const nearKey = (grade: string | undefined, at: number): string =>
  `${grade} ${phaseOf(at)} ${Math.floor(at / WIDEST_SHIFT)}`;

function vote(votes: Votes, shift: number, time: number): Votes {
  return votes.set(shift, (votes.get(shift) ?? new Set<number>()).add(time));
}

function likeliestFirst(votes: Votes, expected: number): [number, Set<number>][] {
  const gap = (shift: number): number => Math.abs(shift - expected);
  return sorted(votes, (a, b) => b[1].size - a[1].size || gap(a[0]) - gap(b[0]));
}

/**
 * A sheet's times are local, so attempts with no fingerprint that came from it in another time zone
 * are all off by about the same amount. Gives that for each session, if it explains most of the sheet.
 */
export async function zoneShifts(
  attempts: Attempt[],
  gradeOf: (attempt: Attempt) => string | undefined,
  filed: FiledClimb[],
  pause: ProgressCallback,
): Promise<Map<string, number>> {
  const shifts = new Map<string, number>();
  const unmarked = await filterInChunks(attempts, pause, ({ importKey }) => !importKey);
  if (unmarked.length === 0) return shifts;
  const near = await groupInChunks(filed, pause, ({ grade, climb }) => nearKey(grade, climb.at));
  const overall: Votes = new Map();
  const bySession = new Map<string, Votes>();
  const counted = new Set<string>();
  await forEachInChunks(unmarked, pause, (attempt) => {
    const [grade, at, { sessionId }] = [gradeOf(attempt), toSecond(attempt.at), attempt];
    const key = `${sessionId} ${grade} ${at}`;
    if (counted.has(key)) return;
    counted.add(key);
    const rows = [-WIDEST_SHIFT, 0, WIDEST_SHIFT].flatMap(
      (by) => near.get(nearKey(grade, at + by)) ?? [],
    );
    for (const { climb } of rows) {
      const shift = at - toSecond(climb.at);
      // The same hour of another day is far likelier another session than the other side of the date line.
      if (Math.abs(shift) > WIDEST_SHIFT || Math.abs(shift) === DAY) continue;
      vote(overall, shift, climb.at);
      bySession.set(
        sessionId,
        vote(bySession.get(sessionId) ?? new Map<number, Set<number>>(), shift, climb.at),
      );
    }
  });

  const [[usual] = [0]] = likeliestFirst(overall, 0);
  const explained = new Set<number>();
  let last = 0;
  await forEachInChunks(Array.from(bySession), pause, ([id, votes]) => {
    const [shift, times] =
      likeliestFirst(votes, usual).find(([one]) => Math.abs(one - usual) <= SEASONAL_DRIFT) ?? [];
    if (shift) shifts.set(id, shift);
    for (const time of times ?? []) {
      explained.add(time);
      last = Math.max(last, time);
    }
  });
  // The sheet may have grown since, so its later rows prove nothing.
  const earlier = new Set<number>();
  await forEachInChunks(filed, pause, ({ climb }) => climb.at <= last && earlier.add(climb.at));
  if (explained.size < Math.max(TELLING_TIMES, earlier.size / 2)) shifts.clear();
  return shifts;
}
