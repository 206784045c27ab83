import { plural } from '../text/plural';
import { daysAgo } from '../text/times';
import { sumCounts } from './counts';
import type { ClimbedDay } from './days';
import type { GradeBar, GradePoint } from './grades';
import type { Ratio, RatioPoint } from './series';
import { MIN_TREND_POINTS, pooled, trend, type Trend } from './trend';
import type { Week } from './weeks';

// A reading covers all that was climbed, or says what it leaves out. With no points, it says why.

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
  change: Trend | null,
  count: string,
  format: (ratio: Ratio) => string,
  unit = '',
): string {
  if (change && format(change.from) !== format(change.to)) {
    const direction = change.rising ? 'Up' : 'Down';
    return `${direction} from about ${format(change.from)} to ${format(change.to)}${unit} over ${count}`;
  }
  const overall = `${format(pooled(points))}${unit}`;
  return points.length < MIN_TREND_POINTS
    ? `${overall} in ${count}, too few to show a trend`
    : `${overall} on average over ${count}`;
}

export function failRateReading(points: RatioPoint[], sessionCount: number): string {
  if (points.length === 0) return 'A session appears here once it has ended';
  const reading = ratioReading(points, trend(points), plural(points.length, 'session'), percent);
  return points.length < sessionCount
    ? `${reading}. The open session counts once it ends`
    : reading;
}

export function qualityReading(points: RatioPoint[], weeks: Week[]): string {
  if (points.length === 0) return 'No rated sends here. Give a send its stars to see this chart';
  const count = plural(points.length, points.length < weeks.length ? 'rated week' : 'week');
  return ratioReading(points, trend(points), count, decimal, ' stars');
}

/** A week with no send has no point, so its attempts count towards the next sends, or the last. */
function withSendlessWeeks(points: RatioPoint[], weeks: Week[]): RatioPoint[] {
  const complete = points.map((point) => ({ ...point }));
  for (const { start, counts } of weeks.filter((week) => week.counts.sends === 0)) {
    const point = complete.find(({ at }) => at > start) ?? complete.at(-1);
    if (!point) continue;
    point.amount += counts.attempts;
    point.value = point.amount / point.per;
  }
  return complete;
}

export function attemptsPerSendReading(points: RatioPoint[], weeks: Week[]): string {
  if (points.length === 0) return 'No sends here to divide the attempts by';
  const complete = withSendlessWeeks(points, weeks);
  const change = trend(complete);
  const isDrawn = change?.rising === trend(points)?.rising;
  return ratioReading(complete, isDrawn ? change : null, plural(weeks.length, 'week'), decimal);
}

export function sendsReading(bars: GradeBar[]): string {
  const sent = bars.filter(({ counts }) => counts.sends > 0);
  const [first, second] = sent.sort((a, b) => b.counts.sends - a.counts.sends);
  if (!first) return 'No sends here. Your next one starts the pyramid';
  const total = plural(sumCounts(sent.map(({ counts }) => counts)).sends, 'send');
  if (!second) return `${total} on ${first.grade.label}`;
  if (first.counts.sends === second.counts.sends) return `${total} across ${sent.length} grades`;
  return `${total}, most often ${first.grade.label}`;
}

export function flashReading(bars: GradeBar[]): string {
  if (bars.length === 0) return 'No new problems here, so there was nothing to flash';
  const { flashes, newProblems } = sumCounts(bars.map(({ counts }) => counts));
  const flashed = `Flashed ${flashes} of ${plural(newProblems, 'new problem')}`;
  const hardest = bars.find(({ grade, counts }) => !grade.unranked && counts.flashes > 0);
  return hardest ? `${flashed}, up to ${hardest.grade.label}` : flashed;
}

export function highestReading(points: GradePoint[], now: number): string {
  const best = points.reduce<GradePoint | undefined>(
    (held, point) => (held && held.grade.position > point.grade.position ? held : point),
    undefined,
  );
  const latest = best?.sessions.at(-1);
  if (!best || !latest) return 'No sends of a ranked grade here';
  return `${best.grade.label}, last sent ${daysAgo(latest.startedAt, now)}`;
}

export function daysReading(days: ClimbedDay[], weeksClimbed: number, weeksShown: number): string {
  return `${plural(days.length, 'day')}, in ${weeksClimbed} of ${weeksShown} weeks`;
}
