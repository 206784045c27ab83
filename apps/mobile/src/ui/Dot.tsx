import type { ReactNode } from 'react';
import { View } from 'react-native';
import { edgeOf } from './contrast';
import { useColors } from './theme';

/** A round patch of a user's colour. Print or announce the colour's name beside it. */
export function Dot({ color, size = 14 }: { color: string; size?: number }): ReactNode {
  const borderColor = edgeOf(color, useColors());
  const shape = { width: size, height: size, borderRadius: size / 2, borderWidth: 1 };
  return <View style={[shape, { backgroundColor: color, borderColor }]} />;
}
