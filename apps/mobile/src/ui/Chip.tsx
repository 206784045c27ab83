import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { InChipGrid } from './ChipRow';
import { Dot } from './Dot';
import { Text } from './Text';
import { useIconSize } from './textScale';
import { TARGET, radius, space, themedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** A colour shown before the label. */
  dot?: string;
  icon?: LucideIcon;
  /** A number shown after the label. */
  count?: number;
}

/** A pill to choose or to tap. It is drawn smaller than its touch target. */
export function Chip({ label, dot, icon: Icon, count, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const iconSize = useIconSize(16);
  const wraps = use(InChipGrid);
  const tone = props.selected ? 'onInk' : 'ink';
  return (
    <Touchable {...props} style={[styles.target, wraps ? styles.wrapping : styles.oneLine]}>
      <View style={[styles.pill, props.selected && styles.selected]}>
        {dot !== undefined && (
          <Dot color={dot} size={iconSize - 2} ground={props.selected ? colors.ink : undefined} />
        )}
        {Icon && <Icon aria-hidden size={iconSize} color={colors[tone]} />}
        <Text
          variant="label"
          tone={tone}
          numberOfLines={wraps ? undefined : 1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="tiny" style={styles.count}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const PILL_HEIGHT = 37;

const useStyles = themedStyles((colors) => ({
  target: {
    minWidth: TARGET,
    paddingVertical: (TARGET - PILL_HEIGHT) / 2,
    borderRadius: radius.lg,
  },
  oneLine: { maxWidth: 280 },
  wrapping: { maxWidth: '100%' },
  pill: {
    minHeight: PILL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - 2,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flexShrink: 1 },
  count: {
    minWidth: 21,
    marginRight: -6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    textAlign: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
