import { loadHistoryPage, type ListedSession } from '@logbook/client/history/historyPage';
import type { SessionEntry } from '@logbook/client/history/summaries';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { formatDay } from '@/ui/dates';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { sessionLength } from './sessionLength';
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

/** Neighbouring rows share the reading of a page, so only the pages in sight are ever read. */
export function SessionRow({ listed }: { listed: ListedSession }): ReactNode {
  const styles = useStyles();
  const page = useLogbookQuery(loadHistoryPage, listed.pageAfter);
  const entry = page?.entries.find(({ session }) => session.id === listed.id);
  return (
    <Touchable
      testID={entry && 'session-row'}
      onPress={() => router.navigate(`/session/${listed.id}`)}
      style={styles.row}
    >
      <View style={styles.top}>
        <Text variant="heading" style={styles.title}>
          {dotted(formatDay((entry ?? listed).startedAt), entry?.gymName)}
        </Text>
        <Text variant="caption" tone={listed.open ? 'ink' : 'muted'}>
          {entry && sessionLength(entry)}
        </Text>
      </View>
      <Text variant="caption" tone="muted" style={styles.counts}>
        {entry ? counts(entry) : BLANK}
      </Text>
      <View style={styles.timeline}>{entry && <Timeline small goes={entry.goes} />}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
  timeline: { minHeight: SMALL_TIMELINE_HEIGHT, justifyContent: 'flex-end' },
  counts: { marginBottom: space.sm },
}));
