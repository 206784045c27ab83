import { isSend } from '../attempts/sends';
import { groupBy } from '../collections';
import type { Go } from './summary';

export interface TimelineBar {
  id: string;
  colorHex: string;
  sent: boolean;
  /** From 0 for an unranked level to 1 for the hardest tried that session. */
  height: number;
}

/** One bar per attempt. Each grading system has its own scale, since ranks don't carry over. */
export function timeline(goes: Go[]): TimelineBar[] {
  const ranked = goes.map(({ history }) => history.level).filter(({ unranked }) => !unranked);
  const topRanks = new Map<string, number>();
  for (const [systemId, levels] of groupBy(ranked, (level) => level.systemId)) {
    topRanks.set(
      systemId,
      levels.reduce((top, { rank }) => Math.max(top, rank), 1),
    );
  }
  return goes.map(({ attempt, history: { level } }) => ({
    id: attempt.id,
    colorHex: level.colorHex,
    sent: isSend(attempt),
    height: level.unranked ? 0 : level.rank / (topRanks.get(level.systemId) ?? 1),
  }));
}
