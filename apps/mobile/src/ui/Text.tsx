import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fontFamily } from '@/platform/font';
import { MAX_TEXT_SCALE, TextScaleLimit } from './textScale';
import { typeScale, useColors } from './theme';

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
  const colors = useColors();
  const ownLimit = maxFontSizeMultiplier ?? growthLimits[variant] ?? MAX_TEXT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(ownLimit, use(TextScaleLimit))}
      {...props}
      style={[styles.text, typeScale[variant], { color: colors[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily,
    // A name in a right-to-left script lines up with its neighbours.
    textAlign: 'left',
    // A phone's defaults. In a browser, one long word would push the rest of its row out of sight.
    flexShrink: 0,
    minWidth: 0,
  },
});
