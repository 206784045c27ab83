import type { SessionEntry } from '@logbook/client/history/summaries';
import { duration } from '@logbook/core/text/times';
import { MINUTE } from '@logbook/core/time';

/** "1 h 42 min". Even the shortest session took a minute. */
export function sessionLength({ open, startedAt, endedAt }: SessionEntry): string {
  return open ? 'In progress' : duration(Math.max(MINUTE, endedAt - startedAt));
}
