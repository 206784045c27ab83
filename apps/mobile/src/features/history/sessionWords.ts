import type { SessionEntry } from '@logbook/client/history/summaries';
import { timesOf } from '@logbook/core/sessions/sessionTimes';
import { usualRest } from '@logbook/core/sessions/usualRest';
import { duration } from '@logbook/core/text/times';
import { MINUTE, SECOND } from '@logbook/core/time';
import { formatTime } from '@/ui/dates';

/** "1 h 42 min". Null if nobody knows. */
export function sessionLength(entry: SessionEntry): string | null {
  if (entry.open) return 'In progress';
  const { length } = timesOf(entry);
  return length === null ? null : duration(length * MINUTE);
}

/** "1½ h", for a chip. */
export function shortLength(minutes: number): string {
  const hasHalfHour = minutes > 60 && minutes % 60 === 30;
  return hasHalfHour ? `${Math.floor(minutes / 60)}½ h` : duration(minutes * MINUTE);
}

/** "18:00 – 19:42", or as much of it as is known. */
export function clockTimes({
  session,
  open,
  startedAt,
  endedAt,
  length,
}: SessionEntry): string | null {
  if (!session.startKnown) return null;
  const [start, end] = [formatTime(startedAt), formatTime(endedAt)];
  return open || length === null || start === end ? `From ${start}` : `${start} – ${end}`;
}

export function restWords({ goes }: SessionEntry): string | null {
  const rest = usualRest(goes);
  if (rest === null) return null;
  return `Usual rest ${rest < 100 * SECOND ? `${Math.round(rest / SECOND)} s` : duration(rest)}`;
}
