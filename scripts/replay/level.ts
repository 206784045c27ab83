import { interpolate } from '@logbook/core/numbers';
import { rankedOnly, type GradeAxis } from '@logbook/core/progress/axes';
import { levelOf, type Band, type LevelTrend } from '@logbook/core/progress/level/level';
import { strengthsOf, type Strength } from '@logbook/core/progress/level/strengths';
import type { ProgressLog } from '@logbook/core/progress/log';

export interface LevelReport {
  /** The rank that is flashed half the time, and the one sent in a session. Null with no level. */
  flash: number | null;
  session: number | null;
  trend: LevelTrend['kind'];
  weakAreas: string[];
  strongAreas: string[];
}

/** The level that Progress gives, in the log's own ranks. */
export function levelReport(
  log: ProgressLog,
  axis: GradeAxis,
  rankOf: ReadonlyMap<string, number | null>,
): LevelReport {
  const level = levelOf(log.sessions, axis);
  if (!level.known) {
    return { flash: null, session: null, trend: 'unknown', weakAreas: [], strongAreas: [] };
  }
  const ranks = rankedOnly(axis.grades).map(({ position, label }) => ({
    x: position,
    y: rankOf.get(label) ?? 0,
  }));
  const asRank = ({ value }: Band): number => Number(interpolate(ranks, value).toFixed(2));
  const { areas } = strengthsOf(log, axis, level);
  const named = (wanted: Strength['verdict']): string[] =>
    areas.filter(({ verdict }) => verdict === wanted).map(({ name }) => name);
  return {
    flash: asRank(level.latest.flashed),
    session: asRank(level.latest.sent),
    trend: level.trend.kind,
    weakAreas: named('weak').reverse(),
    strongAreas: named('strong'),
  };
}
