import type { ProblemStats } from '@logbook/core/problems/history';
import { sendStatus } from '@logbook/core/problems/status';
import { statusNames } from '@logbook/core/views/conditions';
import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rating } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { useIconSize, useLargeText } from '@/ui/textScale';
import { space, useColors } from '@/ui/theme';

const icons = { unsent: null, sent: Check, flashed: Zap };

/** "✓ Sent ★ 3", at the end of a row. Stars beside "Unsent" alone would seem to rate the problem. */
export function SendStatus({ stats }: { stats: ProblemStats }): ReactNode {
  const { muted } = useColors();
  const iconSize = useIconSize(15);
  const large = useLargeText();
  const status = sendStatus(stats);
  const Icon = icons[status];
  return (
    <View style={[styles.both, !large && styles.narrow]}>
      <View style={styles.status}>
        {Icon && <Icon aria-hidden size={iconSize} color={muted} />}
        <Text variant="caption" tone="muted">
          {statusNames[status]}
        </Text>
      </View>
      {stats.bestQuality !== null && (
        <View style={styles.status}>
          {!stats.sent && (
            <Text variant="caption" tone="muted">
              Best go
            </Text>
          )}
          <Rating stars={stats.bestQuality} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  both: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  narrow: { maxWidth: '33%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
