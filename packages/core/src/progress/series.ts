import type { Counts } from './counts';
import { totalOf, type ClimbedSession } from './log';
import { weeksBetween, type Week } from './weeks';

export interface TimePoint {
  /** The start of its session or week. */
  at: number;
  /** A whole week with no value lies between it and the point before, so no line joins them. */
  afterGap: boolean;
  sessions: ClimbedSession[];
}

/** A ratio that keeps its two sides, so that several can be pooled. */
export interface Ratio {
  amount: number;
  per: number;
}

export type RatioPoint = TimePoint & Ratio & { value: number };

/** Puts in time order the points that each week gives, and marks the gaps. */
export function overWeeks<Point>(
  weeks: Week[],
  pointsOf: (week: Week) => Point[],
): (Point & { afterGap: boolean })[] {
  let previous: Week | undefined;
  return weeks.flatMap((week) => {
    const points = pointsOf(week);
    const gap = previous !== undefined && weeksBetween(previous.start, week.start) > 1;
    if (points.length > 0) previous = week;
    return points.map((point, index) => ({ ...point, afterGap: gap && index === 0 }));
  });
}

function weekly(weeks: Week[], ratioOf: (counts: Counts) => Ratio): RatioPoint[] {
  return overWeeks(weeks, ({ start, sessions, counts }) => {
    const { amount, per } = ratioOf(counts);
    return per === 0 ? [] : [{ at: start, sessions, amount, per, value: amount / per }];
  });
}

/** Fails ÷ attempts, from 0 to 1, for each ended session. */
export function failRates(weeks: Week[]): RatioPoint[] {
  return overWeeks(weeks, ({ sessions }) =>
    sessions
      .filter(({ ended }) => ended)
      .map((session) => {
        const { attempts, sends } = totalOf([session]);
        const ratio = { amount: attempts - sends, per: attempts };
        return {
          at: session.startedAt,
          sessions: [session],
          ...ratio,
          value: ratio.amount / attempts,
        };
      }),
  );
}

/** The average stars of each week's rated sends. */
export function sendQualities(weeks: Week[]): RatioPoint[] {
  return weekly(weeks, ({ stars, ratedSends }) => ({ amount: stars, per: ratedSends }));
}

/** Attempts ÷ sends, for each week with a send. */
export function attemptsPerSend(weeks: Week[]): RatioPoint[] {
  return weekly(weeks, ({ attempts, sends }) => ({ amount: attempts, per: sends }));
}
