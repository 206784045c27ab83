import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { TARGET, radius, space, useColors } from '../theme';
import { Touchable } from '../Touchable';
import type { PointView } from './PointDetail';

/** What a line chart shows until it has a second point. */
export function SinglePoint({ point }: { point: PointView }): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={point.action?.onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="title">{point.value}</Text>
        <Text variant="caption" tone="muted">
          {point.detail} · {point.name}
        </Text>
      </View>
      <ChevronRight aria-hidden size={18} color={colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
});
