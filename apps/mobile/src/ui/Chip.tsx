import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dot } from './Dot';
import { Text } from './Text';
import { TARGET, radius, space, themedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** A colour shown before the label. */
  dot?: string;
  icon?: LucideIcon;
}

/** A pill to choose or to tap. It is drawn smaller than its touch target. */
export function Chip({ label, dot, icon: Icon, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = props.selected ? 'onInk' : 'ink';
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, props.selected && styles.selected]}>
        {dot !== undefined && <Dot color={dot} />}
        {Icon && <Icon aria-hidden size={16} color={colors[tone]} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: 260, justifyContent: 'center' },
  pill: {
    minHeight: 37,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flexShrink: 1 },
}));
