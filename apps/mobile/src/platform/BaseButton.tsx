import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type AccessibilityProp = Extract<keyof PressableProps, `aria-${string}` | `accessibility${string}`>;
type OtherProp = 'role' | 'testID' | 'disabled' | 'onPress' | 'onAccessibilityAction';

export interface BaseButtonProps extends Pick<PressableProps, AccessibilityProp | OtherProp> {
  style?: StyleProp<ViewStyle>;
  selected?: boolean;
  /** In a browser, a finger presses it on lifting. For a button that is in nothing that scrolls. */
  immediate?: boolean;
  onLongPress?: () => void;
  children?: ReactNode;
}

export function BaseButton({ style, selected, ...props }: BaseButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      {...props}
      style={({ pressed }) => [style, { opacity: props.disabled ? 0.4 : pressed ? 0.6 : 1 }]}
    />
  );
}
