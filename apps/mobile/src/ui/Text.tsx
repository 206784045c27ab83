import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFamily } from '@/platform/font';
import { typeScale, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: 'ink' | 'muted' | 'onInk' | 'danger';
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[typeScale[variant], { color: colors[tone], fontFamily }, style]}
    />
  );
}
