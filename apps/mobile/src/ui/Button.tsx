import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Text } from './Text';
import { MAX_TEXT_SCALE, useIconSize } from './textScale';
import { TARGET, radius, space, themedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const tones = { primary: 'onInk', secondary: 'ink', quiet: 'muted', danger: 'danger' } as const;

/** A large button stays on screen while the content scrolls, and must leave it room. */
const LARGE_GROWTH = 1.5;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof tones;
  /** A screen's main action. Other buttons are pills. */
  large?: boolean;
  icon?: LucideIcon;
  iconAfter?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'secondary',
  large,
  icon: Icon,
  iconAfter,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = tones[kind];
  const color = useColors()[tone];
  const iconSize = useIconSize(large ? 22 : 18);
  const icon = Icon && <Icon aria-hidden size={iconSize} color={color} />;
  return (
    <Touchable
      aria-label={label}
      {...props}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], large && styles.large, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : !iconAfter && icon}
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={large ? LARGE_GROWTH : MAX_TEXT_SCALE}
        style={[styles.label, large && styles.largeLabel]}
      >
        {label}
      </Text>
      {iconAfter && icon}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  large: { minHeight: 56, borderRadius: radius.md },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  primary: { backgroundColor: colors.ink, borderColor: colors.ink },
  secondary: { backgroundColor: colors.surface, borderColor: colors.line },
  danger: { backgroundColor: colors.surface, borderColor: colors.line },
  quiet: { borderColor: 'transparent', paddingHorizontal: space.xs, minWidth: TARGET },
}));
