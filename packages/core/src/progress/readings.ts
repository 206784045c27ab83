import { plural } from '../text/plural';
import { daysAgo } from '../text/times';
import { sumCounts } from './counts';
import type { ClimbedDay } from './days';
import type { GradeBar, GradePoint } from './grades';
import { compareLevels } from '../grades/order';
import type { Ratio, RatioPoint } from './series';
import { MIN_TREND_POINTS, pooled, trend } from './trend';

// Each reading is computed from the very points that are drawn. With none, it says why.

/** "45%". */
export function percent({ amount, per }: Ratio): string {
  return `${Math.round((100 * amount) / per)}%`;
}

/** "2.4". */
export function decimal({ amount, per }: Ratio): string {
  return (Math.round((10 * amount) / per) / 10).toFixed(1);
}

function ratioReading(
  points: RatioPoint[],
  period: 'session' | 'week',
  format: (ratio: Ratio) => string,
  unit = '',
): string {
  const count = plural(points.length, period);
  const change = trend(points);
  if (change && format(change.from) !== format(change.to)) {
    const direction = change.rising ? 'Up' : 'Down';
    return `${direction} from about ${format(change.from)} to ${format(change.to)}${unit} over ${count}`;
  }
  const overall = `${format(pooled(points))}${unit}`;
  return points.length < MIN_TREND_POINTS
    ? `${overall} in ${count}, too few to show a trend`
    : `${overall} on average over ${count}`;
}

export function failRateReading(points: RatioPoint[]): string {
  if (points.length === 0) return 'A session appears here once it has ended';
  return ratioReading(points, 'session', percent);
}

export function qualityReading(points: RatioPoint[]): string {
  if (points.length === 0) return 'No rated sends here. Give a send its stars to see this chart';
  return ratioReading(points, 'week', decimal, ' stars');
}

export function attemptsPerSendReading(points: RatioPoint[]): string {
  if (points.length === 0) return 'No sends here to divide the attempts by';
  return ratioReading(points, 'week', decimal);
}

export function sendsReading(bars: GradeBar[]): string {
  const sent = bars.filter(({ counts }) => counts.sends > 0);
  const [first, second] = sent.sort((a, b) => b.counts.sends - a.counts.sends);
  if (!first) return 'No sends here. Your next one starts the pyramid';
  const total = plural(sumCounts(sent.map(({ counts }) => counts)).sends, 'send');
  if (!second) return `${total} on ${first.level.label}`;
  if (first.counts.sends === second.counts.sends) return `${total} across ${sent.length} grades`;
  return `${total}, most often ${first.level.label}`;
}

export function flashReading(bars: GradeBar[]): string {
  if (bars.length === 0) return 'No new problems here, so there was nothing to flash';
  const { flashes, newProblems } = sumCounts(bars.map(({ counts }) => counts));
  const flashed = `Flashed ${flashes} of ${plural(newProblems, 'new problem')}`;
  const hardest = bars.find(({ level, counts }) => !level.unranked && counts.flashes > 0);
  return hardest ? `${flashed}, up to ${hardest.level.label}` : flashed;
}

export function highestReading(points: GradePoint[], now: number): string {
  const best = points.reduce<GradePoint | undefined>(
    (held, point) => (held && compareLevels(held.level, point.level) > 0 ? held : point),
    undefined,
  );
  const latest = best?.sessions.at(-1);
  if (!best || !latest) return 'No sends of a ranked grade here';
  return `${best.level.label}, last sent ${daysAgo(latest.startedAt, now)}`;
}

export function daysReading(days: ClimbedDay[], weeksClimbed: number, weeksShown: number): string {
  return `${plural(days.length, 'day')}, in ${weeksClimbed} of ${weeksShown} weeks`;
}
