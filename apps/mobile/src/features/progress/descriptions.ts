import { dotted } from '@logbook/core/problems/naming';
import { repeats, type Counts } from '@logbook/core/progress/counts';
import type { ClimbedDay } from '@logbook/core/progress/days';
import type { GradeBar, GradePoint } from '@logbook/core/progress/grades';
import { decimal, percent } from '@logbook/core/progress/readings';
import type { RatioPoint } from '@logbook/core/progress/series';
import { plural } from '@logbook/core/text/plural';
import type { Description } from '@/ui/charts/ChartTable';
import { formatDay } from '@/ui/dates';

const weekOf = (start: number): string => `Week of ${formatDay(start)}`;

export function effort({ attempts, sends }: Counts): string {
  return dotted(plural(attempts, 'attempt'), plural(sends, 'send'));
}

export function misdatedNote(count: number): string {
  const sessions =
    count === 1 ? '1 session dated in the future is' : `${count} sessions dated in the future are`;
  return `${sessions} left out. You can correct the day in History.`;
}

function flashRate({ flashes, newProblems }: Counts): string {
  return percent({ amount: flashes, per: newProblems });
}

export function describeSends({ grade, counts }: GradeBar): Description {
  return {
    name: grade.label,
    value: plural(counts.sends, 'send'),
    detail: dotted(
      plural(counts.flashes, 'flash', 'flashes'),
      plural(counts.firstSends, 'first send'),
      plural(repeats(counts), 'repeat'),
    ),
  };
}

export function describeFlashes({ grade, counts }: GradeBar): Description {
  return {
    name: grade.label,
    value: `${flashRate(counts)} flashed`,
    detail: `${counts.flashes} of ${plural(counts.newProblems, 'new problem')}`,
  };
}

export function describeHighest({ at, grade, sessions }: GradePoint): Description {
  return {
    name: weekOf(at),
    value: grade.label,
    detail: `Sent in ${plural(sessions.length, 'session')}`,
  };
}

export function describeFailRate(point: RatioPoint): Description {
  return {
    name: dotted(formatDay(point.at), point.sessions[0]?.gymName),
    value: `${percent(point)} failed`,
    detail: `${point.amount} of ${plural(point.per, 'attempt')}`,
  };
}

export function describeQuality(point: RatioPoint): Description {
  return {
    name: weekOf(point.at),
    value: `${decimal(point)} stars`,
    detail: plural(point.per, 'rated send'),
  };
}

export function describeAttemptsPerSend(point: RatioPoint): Description {
  return {
    name: weekOf(point.at),
    value: `${decimal(point)} per send`,
    detail: dotted(plural(point.amount, 'attempt'), plural(point.per, 'send')),
  };
}

export function describeDay({ start, sessions, counts }: ClimbedDay): Description {
  return {
    name: formatDay(start),
    value: plural(sessions.length, 'session'),
    detail: effort(counts),
  };
}
