import { loadWholeHistory } from '@logbook/client/history/historyList';
import type { Reader } from '@logbook/client/store/Reader';
import type { Highlight } from '@logbook/core/sessions/highlights';
import { tally, type Tally } from '@logbook/core/sessions/tally';
import type { LogNames } from './replayLog';

type Lists = Record<'flashes' | 'firstSends' | 'improvedSends', string[]>;

export interface Report {
  totals: Record<string, number>;
  sessions: ({ session: string; gym: string; startedAt: string } & Tally & Lists)[];
}

function lists(highlights: Highlight[], names: LogNames): Lists {
  const named = (wanted: Highlight['kind']): string[] =>
    highlights
      .filter(({ kind }) => kind === wanted)
      .map(({ history: { problem } }) => names.get(problem.id) ?? problem.id);
  return {
    flashes: named('flash'),
    firstSends: named('firstSend'),
    improvedSends: named('improvedSend'),
  };
}

/** Every summary that History shows, oldest first, in the log's own names, with totals. */
export async function loadReport(db: Reader, names: LogNames): Promise<Report> {
  const entries = (await loadWholeHistory(db)).reverse();
  const goes = entries.flatMap((entry) => entry.goes);
  const { attempts, sends } = tally(goes.map(({ attempt }) => attempt));
  const sent = goes.filter(({ history }) => history.stats.sent);
  const all = lists(
    entries.flatMap(({ highlights }) => highlights),
    names,
  );
  return {
    totals: {
      gyms: await db.count('gyms'),
      problems: await db.count('problems'),
      sessions: entries.length,
      attempts,
      sends,
      problemsSent: new Set(sent.map(({ history }) => history.problem.id)).size,
      flashes: all.flashes.length,
      firstSends: all.firstSends.length,
      improvedSends: all.improvedSends.length,
    },
    sessions: entries.map((entry) => ({
      session: names.get(entry.session.id) ?? entry.session.id,
      gym: entry.gymName,
      startedAt: new Date(entry.startedAt).toISOString().replace('.000Z', 'Z'),
      ...entry.tally,
      ...lists(entry.highlights, names),
    })),
  };
}
