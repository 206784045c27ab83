import { use, type ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { BaseText } from '@/platform/BaseText';
import { fontFamily } from '@/platform/font';
import { MAX_TEXT_SCALE, TextScaleLimit } from './textScale';
import { themedStyles, typeScale } from './theme';

type Variant = keyof typeof typeScale;

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: 'ink' | 'muted' | 'onInk' | 'danger';
}

// As in both phones' own type scales, what is large already grows less.
const growthLimits: Partial<Record<Variant, number>> = { display: 1.4, title: 1.5 };

export function Text({
  variant = 'body',
  tone = 'ink',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const ownLimit = maxFontSizeMultiplier ?? growthLimits[variant] ?? MAX_TEXT_SCALE;
  return (
    <BaseText
      maxFontSizeMultiplier={Math.min(ownLimit, use(TextScaleLimit))}
      {...props}
      style={[styles.text, styles[variant], styles[tone], style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ...typeScale,
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  onInk: { color: colors.onInk },
  danger: { color: colors.danger },
  text: {
    fontFamily,
    // A name in a right-to-left script lines up with its neighbours.
    textAlign: 'left',
    // A phone's defaults. In a browser, one long word would push the rest of its row out of sight.
    flexShrink: 0,
    minWidth: 0,
  },
}));
