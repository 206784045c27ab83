import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useIconSize } from './textScale';
import { TARGET, useColors } from './theme';
import { Touchable } from './Touchable';

const starsName = (count: number): string => (count === 1 ? '1 star' : `${count} stars`);

interface StarPickerProps {
  value: number | null;
  onPick: (stars: number) => void;
  size?: number;
}

/** Five stars across the full width, named "1 star" to "5 stars". */
export function StarPicker({ value, onPick, size = 36 }: StarPickerProps): ReactNode {
  const { ink } = useColors();
  return (
    <View style={styles.picker}>
      {[1, 2, 3, 4, 5].map((stars) => (
        <Touchable
          key={stars}
          aria-label={starsName(stars)}
          selected={value === null ? undefined : stars === value}
          onPress={() => onPick(stars)}
          style={styles.star}
        >
          <Star
            aria-hidden
            size={size}
            strokeWidth={1.4}
            color={ink}
            fill={stars <= (value ?? 0) ? ink : 'none'}
          />
        </Touchable>
      ))}
    </View>
  );
}

/** A rating in a row: ★ 4. */
export function Rating({ stars }: { stars: number }): ReactNode {
  const { muted } = useColors();
  const size = useIconSize(14);
  return (
    <View accessible role="img" aria-label={`rated ${stars} of 5`} style={styles.rating}>
      <Star aria-hidden size={size} color={muted} fill={muted} />
      <Text variant="caption" tone="muted">
        {stars}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row' },
  star: { flex: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
