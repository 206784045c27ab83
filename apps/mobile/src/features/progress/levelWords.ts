import { rankedOnly, type Grade } from '@logbook/core/progress/axes';
import {
  gradeWithin,
  type LevelPoint,
  type LevelTrend,
  type NoLevel,
} from '@logbook/core/progress/level/level';
import { plural } from '@logbook/core/text/plural';
import { DAY } from '@logbook/core/time';
import type { Description } from '@/ui/charts/ChartTable';
import { formatDay, formatMonth, formatMonthName } from '@/ui/dates';

/** A time in weeks while it is recent, then by its month, and by its year once that is needed. */
function backThen(since: number, now: number): { at: string; from: string } {
  const weeks = Math.max(1, Math.round((now - since) / (7 * DAY)));
  if (weeks <= 8)
    return { at: `${plural(weeks, 'week')} ago`, from: `in ${plural(weeks, 'week')}` };
  const month = weeks < 44 ? formatMonthName(since) : formatMonth(since);
  return { at: `in ${month}`, from: `since ${month}` };
}

function amountOf(grades: number): string {
  if (grades < 0.35) return 'a little';
  const halves = ['half a grade', 'a grade', 'a grade and a half'][Math.round(2 * grades) - 1];
  return `about ${halves ?? plural(Math.round(grades), 'grade')}`;
}

export function trendSentence(trend: LevelTrend, now: number): string {
  if (trend.kind === 'unknown') {
    return `${plural(trend.sessionsNeeded, 'more session')} should show which way you’re heading.`;
  }
  const then = backThen(trend.since, now);
  if (trend.kind === 'steady')
    return `You’re holding your level, with no clear change ${then.from}.`;
  const verb = trend.feat === 'flashed' ? 'flash' : 'send';
  return `You ${verb} ${amountOf(trend.grades)} ${trend.kind === 'up' ? 'harder' : 'lower'} than ${then.at}.`;
}

export const trendAsides: Partial<Record<LevelTrend['kind'], string>> = {
  steady: 'That’s normal: gains often take months to show.',
  down: 'Dips are normal after a break, an injury or a stiff set.',
};

export function noLevelWords({ sendsOnly, problemsNeeded, hardestSends }: NoLevel): {
  sentence: string;
  why: string;
} {
  const [hardest] = hardestSends;
  const more = plural(problemsNeeded, 'more new problem');
  if (!sendsOnly || !hardest) {
    return {
      sentence: `Try ${more} to see your level.`,
      why: 'It comes from how you do on graded problems that are new to you, sent or not.',
    };
  }
  const when = problemsNeeded > 0 ? ` after about ${more}` : '';
  return {
    sentence: `Your hardest recent send is ${hardest.grade.label}.`,
    why: `Every new problem in your latest sessions was sent, so they don’t show where your limit is. Log the ones you don’t send too, and your level will appear${when}.`,
  };
}

/** A place between grades: "nearly Level 4". */
function placeName(position: number, grades: Grade[]): string {
  const below = gradeWithin(position, grades);
  const above = rankedOnly(grades).find((grade) => grade.position > position);
  if (!below) return `below ${above?.label}`;
  if (!above) return `${below.label} or harder`;
  const share = (position - below.position) / (above.position - below.position);
  if (share < 0.15) return below.label;
  if (share < 0.4) return `a little above ${below.label}`;
  return share < 0.7 ? `between ${below.label} and ${above.label}` : `nearly ${above.label}`;
}

export function describeLevel({ at, flashed, sent }: LevelPoint, grades: Grade[]): Description {
  return {
    name: formatDay(at),
    value: `Flashing ${placeName(flashed.value, grades)}`,
    detail: `Sending ${placeName(sent.value, grades)}`,
  };
}
