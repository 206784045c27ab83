import type { ReactNode } from 'react';
import { View } from 'react-native';
import { edgeOf } from './contrast';
import { useColors } from './theme';

interface DotProps {
  color: string;
  size?: number;
  /** The colour behind it, if that isn't the page or a surface. */
  ground?: string;
}

/** A round patch of a user's colour. Print or announce the colour's name beside it. */
export function Dot({ color, size = 14, ground }: DotProps): ReactNode {
  const borderColor = edgeOf(color, useColors(), ground);
  const shape = { width: size, height: size, borderRadius: size / 2, borderWidth: 1 };
  return <View style={[shape, { backgroundColor: color, borderColor }]} />;
}
