import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Text } from '../Text';
import { useLabelMetrics, type Spot } from './geometry';

interface AxisLabelProps extends Spot {
  width: number;
  align?: TextStyle['textAlign'];
  strong?: boolean;
  children: string;
}

/** Ordinary text over a plot, so that it follows the text size. `y` is its middle, `x` its left. */
export function AxisLabel({
  x,
  y,
  width,
  align = 'left',
  strong,
  children,
}: AxisLabelProps): ReactNode {
  const { lineHeight } = useLabelMetrics();
  return (
    <Text
      variant="tiny"
      tone={strong ? 'ink' : 'muted'}
      numberOfLines={1}
      style={{
        position: 'absolute',
        left: x,
        top: y - lineHeight / 2,
        width,
        textAlign: align,
        fontWeight: strong ? '700' : '400',
      }}
    >
      {children}
    </Text>
  );
}
