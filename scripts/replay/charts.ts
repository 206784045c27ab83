import { loadProgress } from '@logbook/client/progress/loadProgress';
import type { Reader } from '@logbook/client/store/Reader';
import { progressCharts } from '@logbook/core/progress/charts';
import type { RatioPoint } from '@logbook/core/progress/series';
import { climbedWeeks } from '@logbook/core/progress/weeks';
import { localDay } from '@logbook/core/time';
import type { LogRow } from './readLog';

const MONDAY = 1;

export interface ChartReport {
  sendsPerGrade: Record<string, number>;
  weeks: {
    week: string;
    attempts: number;
    sends: number;
    averageSendQuality: number | null;
    attemptsPerSend: number | null;
    highestRank: number | null;
  }[];
}

function valueAt(points: RatioPoint[], start: number): number | null {
  const point = points.find(({ at }) => at === start);
  return point ? Number(point.value.toFixed(3)) : null;
}

/** What Progress draws for all gyms and all time, with ranks as the log numbers them. */
export async function loadChartReport(db: Reader, rows: LogRow[]): Promise<ChartReport> {
  const log = await loadProgress(db, { gymId: null, range: 'All', firstWeekday: MONDAY });
  const { grades, quality, attemptsPerSend } = progressCharts(log, log.now, MONDAY);
  const bars = grades.flatMap(({ sends }) => sends.points).filter(({ counts }) => counts.sends > 0);
  const rankOf = new Map(rows.map((row) => [row.grade, row.grade_rank]));
  const highest = new Map(
    grades
      .flatMap((charts) => charts.highest.points)
      .map(({ at, level }) => [at, rankOf.get(level.label)]),
  );
  return {
    sendsPerGrade: Object.fromEntries(bars.map(({ level, counts }) => [level.label, counts.sends])),
    weeks: climbedWeeks(log.sessions, MONDAY).map(({ start, counts }) => ({
      week: localDay(start),
      attempts: counts.attempts,
      sends: counts.sends,
      averageSendQuality: valueAt(quality.points, start),
      attemptsPerSend: valueAt(attemptsPerSend.points, start),
      highestRank: highest.get(start) ?? null,
    })),
  };
}
