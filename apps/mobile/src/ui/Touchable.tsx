import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { selectedState } from '@/platform/selectedState';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  selected?: boolean;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a button that dims while it is pressed. */
export function Touchable({ style, selected, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...selectedState(selected)}
      {...props}
      style={({ pressed }) => [style, { opacity: props.disabled ? 0.4 : pressed ? 0.6 : 1 }]}
    />
  );
}
