import { ranges, type Range } from '@logbook/core/progress/range';
import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface RangePickerProps {
  range: Range;
  onChange: (range: Range) => void;
}

/** The narrowest window that holds the ranges at the usual text size. */
const WIDTH_NEEDED = 300;

/** Unlike a row of chips, these share the width and don't scroll, so all four are always in sight. */
export function RangePicker({ range, onChange }: RangePickerProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {ranges.map((name) => (
        <Touchable
          key={name}
          selected={name === range}
          onPress={() => onChange(name)}
          style={styles.target}
        >
          <View style={[styles.pill, name === range && styles.selected]}>
            <Text
              variant="label"
              tone={name === range ? 'onInk' : 'ink'}
              numberOfLines={1}
              maxFontSizeMultiplier={Math.min(BAR_TEXT_SCALE, width / WIDTH_NEEDED)}
            >
              {name}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    maxWidth: 440,
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    gap: space.xs + 2,
  },
  target: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingVertical: 3.5,
    borderRadius: radius.lg,
  },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
