import { gradeAxes } from '../src/progress/axes';
import * as charts from '../src/progress/charts';
import { onlyLevels, type ProgressLog } from '../src/progress/log';
import { spanOf } from '../src/progress/range';
import { climbedWeeks } from '../src/progress/weeks';

const MONDAY = 1;

/** Every chart of a log, with the grade charts once for each axis. */
export function allCharts(log: ProgressLog, now: number, levelIds: string[] = []) {
  const sessions = onlyLevels(log.sessions, levelIds);
  const weeks = climbedWeeks(sessions, MONDAY);
  const span = spanOf(log, now, MONDAY);
  return {
    sessionCount: sessions.length,
    span,
    grades: gradeAxes(log.systems, null).map((axis) => ({
      axis,
      sends: charts.sendsChart(sessions, axis),
      flashes: charts.flashChart(sessions, axis),
      highest: charts.highestChart(weeks, axis, now),
    })),
    failRate: charts.failRateChart(weeks),
    quality: charts.qualityChart(weeks),
    attemptsPerSend: charts.attemptsPerSendChart(weeks),
    days: charts.daysChart(weeks, span),
  };
}
