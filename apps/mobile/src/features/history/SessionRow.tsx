import {
  loadHistoryRows,
  summaryOfRow,
  type HistoryRow,
  type ListedSession,
} from '@logbook/client/history/historyList';
import { loadSummary, type SessionEntry } from '@logbook/client/history/summaries';
import { dotted, fullName } from '@logbook/core/problems/naming';
import { milestoneName } from '@logbook/core/sessions/headline';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLogbookQuery, usePrimeQuery } from '@/shared/logbook/useLogbookQuery';
import { formatDay } from '@/ui/dates';
import { Dot } from '@/ui/Dot';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { sessionLength } from './sessionWords';
import { SMALL_TIMELINE_HEIGHT, Timeline } from './Timeline';

/** Keeps a line's height until its words have been read. */
const BLANK = '\u00A0';

function counts({ tally, highlights }: SessionEntry): string {
  const flashes = highlights.filter(({ kind }) => kind === 'flash').length;
  return dotted(
    plural(tally.attempts, 'attempt'),
    plural(tally.sends, 'send'),
    flashes > 0 && plural(flashes, 'flash', 'flashes'),
  );
}

/** What a search found in a session: one of its problems, or else its note. */
function finding({ goes, session }: SessionEntry, problemId: string | null): string | null {
  const found = goes.find(({ attempt }) => attempt.problemId === problemId)?.history;
  return found ? fullName(found) : session.note;
}

/** Neighbouring rows share the reading of a page, so only the pages in sight are ever read. */
export function LaterSessionRow({ listed }: { listed: ListedSession }): ReactNode {
  const page = useLogbookQuery(loadHistoryRows, listed.page);
  return (
    <SessionRow listed={listed} entry={page?.find(({ session }) => session.id === listed.id)} />
  );
}

export function SessionRow({
  listed,
  entry,
}: {
  listed: ListedSession;
  entry?: HistoryRow;
}): ReactNode {
  const styles = useStyles();
  const remark = entry && finding(entry, listed.foundProblemId);
  const prime = usePrimeQuery();
  const open = (): void => {
    if (entry) prime(loadSummary, [listed.id], summaryOfRow(entry));
    router.navigate(`/session/${listed.id}`);
  };
  return (
    <Touchable testID={entry && 'session-row'} onPress={open} style={styles.row}>
      <View style={styles.line}>
        <Text variant="heading" style={styles.shrinking}>
          {dotted(formatDay((entry ?? listed).startedAt), entry?.gymName)}
        </Text>
        <Text variant="caption" tone={listed.open ? 'ink' : 'muted'}>
          {entry && sessionLength(entry)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone="muted" style={styles.shrinking}>
          {entry ? counts(entry) : BLANK}
        </Text>
        {entry?.milestone && (
          <View style={styles.milestone}>
            <Dot color={entry.milestone.colorHex} size={10} />
            <Text variant="caption" style={styles.milestoneName}>
              {milestoneName(entry.milestone)}
            </Text>
          </View>
        )}
      </View>
      {remark ? (
        <Text variant="caption" numberOfLines={2}>
          {remark}
        </Text>
      ) : null}
      <View style={styles.timeline}>{entry && <Timeline small goes={entry.goes} />}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1 },
  milestone: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  milestoneName: { flexShrink: 1, fontWeight: '600' },
  timeline: { minHeight: SMALL_TIMELINE_HEIGHT, marginTop: space.sm, justifyContent: 'flex-end' },
}));
