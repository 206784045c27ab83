import { loadProgress } from '@logbook/client/progress/loadProgress';
import type { Reader } from '@logbook/client/store/Reader';
import { gradeAxes } from '@logbook/core/progress/axes';
import {
  attemptsPerSendChart,
  highestChart,
  qualityChart,
  sendsChart,
} from '@logbook/core/progress/charts';
import type { RatioPoint } from '@logbook/core/progress/series';
import { climbedWeeks } from '@logbook/core/progress/weeks';
import { localDay } from '@logbook/core/time';
import { levelReport, type LevelReport } from './level';
import type { LogRow } from './readLog';

const MONDAY = 1;

export interface ChartReport {
  level: LevelReport;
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
  const [axis] = gradeAxes(log.systems, null);
  if (!axis) throw new Error('No grades were stored');
  const weeks = climbedWeeks(log.sessions, MONDAY);
  const [quality, attemptsPerSend] = [qualityChart(weeks), attemptsPerSendChart(weeks)];
  const bars = sendsChart(log.sessions, axis).points.filter(({ counts }) => counts.sends > 0);
  const rankOf = new Map(rows.map((row) => [row.grade, row.grade_rank]));
  const highest = new Map(
    highestChart(weeks, axis, log.now).points.map(({ at, grade }) => [at, rankOf.get(grade.label)]),
  );
  return {
    level: levelReport(log, axis, rankOf),
    sendsPerGrade: Object.fromEntries(bars.map(({ grade, counts }) => [grade.label, counts.sends])),
    weeks: weeks.map(({ start, counts }) => ({
      week: localDay(start),
      attempts: counts.attempts,
      sends: counts.sends,
      averageSendQuality: valueAt(quality.points, start),
      attemptsPerSend: valueAt(attemptsPerSend.points, start),
      highestRank: highest.get(start) ?? null,
    })),
  };
}
