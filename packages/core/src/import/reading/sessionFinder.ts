import { DEFAULT_AUTO_END_MINUTES } from '../../entities/entities';
import { DAY, HOUR, MINUTE } from '../../time';
import type { FileSession, When } from '../climbLog';
import { matchKey } from '../words';
import type { ClimbedEntry, ReadingContext } from './entries';
import { isNo } from './outcomeWords';

/** A session's name can come round again ("Evening"), so a break this long starts another. */
const LONGEST_BREAK = 12 * HOUR;
const LONGEST_REST = DEFAULT_AUTO_END_MINUTES * MINUTE;

/** A climb after midnight may stand under its evening's date: 23:50, and on the next row 00:10. */
export function pastMidnight(when: When, last: When | undefined): When {
  if (!when.timed || !last?.timed) return when;
  const rest = when.at + DAY - last.at;
  const hasSameDate = Math.floor(when.written / DAY) === Math.floor(last.written / DAY);
  return hasSameDate && rest >= 0 && rest <= LONGEST_REST
    ? { ...when, at: when.at + DAY, day: when.day + 1 }
    : when;
}

function continues({ climbs, isWholeDay, startedAt }: FileSession, when: When): boolean {
  const [first, last] = [climbs[0], climbs.at(-1)];
  if (!first || !last) return true;
  const pause = when.at - last.at;
  if (!isWholeDay) return startedAt !== null || pause <= LONGEST_BREAK;
  // An evening goes on past midnight, as it does when it is logged live.
  return when.day === first.day || (when.timed && last.timed && pause <= LONGEST_REST);
}

/** Returns how to find a row's session, given rows in the order they were climbed. */
export function sessionFinder(
  { sheet, calendar }: ReadingContext,
  onNew: (session: FileSession) => void,
): (entry: ClimbedEntry) => FileSession {
  const latest = new Map<string, FileSession>();
  return ({ row, when, gym }) => {
    const name = sheet.cell(row, 'session').toLowerCase();
    const start = sheet.cell(row, 'sessionStart');
    const key = `${matchKey(gym)} ${name} ${start}`;
    const earlier = latest.get(key);
    if (earlier && continues(earlier, when)) return earlier;
    const session: FileSession = {
      isWholeDay: name === '',
      startedAt: calendar.instant(start),
      endedAt: calendar.instant(sheet.cell(row, 'sessionEnd')),
      note: null,
      startKnown: !isNo(sheet.cell(row, 'startKnown')),
      lengthKnown: !isNo(sheet.cell(row, 'lengthKnown')),
      climbs: [],
    };
    latest.set(key, session);
    onNew(session);
    return session;
  };
}

/** Marks the times that the file doesn't give. One time on every row is the session's start. */
export function markUnknownTimes(session: FileSession): void {
  const timed = session.climbs.filter((climb) => climb.timed);
  const hasOneTime = timed.every(({ at }) => at === timed[0]?.at);
  const isAllTimed = timed.length === session.climbs.length;
  if (hasOneTime) for (const climb of timed) climb.timeKnown = false;
  session.startKnown = isAllTimed || session.startedAt !== null;
  session.lengthKnown = session.startKnown && (!hasOneTime || session.endedAt !== null);
}
