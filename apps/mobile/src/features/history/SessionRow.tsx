import type { SessionEntry } from '@logbook/client/history/summaries';
import { dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/ui/dates';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { sessionLength } from './sessionLength';
import { Timeline } from './Timeline';

export function SessionRow({ entry }: { entry: SessionEntry }): ReactNode {
  const styles = useStyles();
  const { session, tally, highlights } = entry;
  const flashes = highlights.filter(({ kind }) => kind === 'flash').length;
  return (
    <Touchable
      testID="session-row"
      onPress={() => router.push(`/session/${session.id}`)}
      style={styles.row}
    >
      <View style={styles.top}>
        <Text variant="heading" style={styles.title}>
          {dotted(formatDay(entry.startedAt), entry.gymName)}
        </Text>
        <Text variant="caption" tone={entry.open ? 'ink' : 'muted'}>
          {sessionLength(entry)}
        </Text>
      </View>
      <Text variant="caption" tone="muted" style={styles.counts}>
        {dotted(
          plural(tally.attempts, 'attempt'),
          plural(tally.sends, 'send'),
          flashes > 0 && plural(flashes, 'flash', 'flashes'),
        )}
      </Text>
      <Timeline small goes={entry.goes} />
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
  counts: { marginBottom: space.sm },
}));
