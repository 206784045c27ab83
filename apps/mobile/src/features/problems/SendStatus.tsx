import type { ProblemStats } from '@logbook/core/problems/history';
import { sendStatus } from '@logbook/core/problems/status';
import { statusNames } from '@logbook/core/views/conditions';
import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rating } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

const icons = { unsent: null, sent: Check, flashed: Zap };

/** "✓ Sent ★ 3", at the end of a row. */
export function SendStatus({ stats }: { stats: ProblemStats }): ReactNode {
  const { muted } = useColors();
  const status = sendStatus(stats);
  const Icon = icons[status];
  return (
    <View style={styles.both}>
      <View style={styles.status}>
        {Icon && <Icon aria-hidden size={15} color={muted} />}
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
          {statusNames[status]}
        </Text>
      </View>
      {stats.bestQuality !== null && <Rating stars={stats.bestQuality} />}
    </View>
  );
}

const styles = StyleSheet.create({
  both: {
    maxWidth: '33%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
