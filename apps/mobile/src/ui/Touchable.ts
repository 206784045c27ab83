/** The base of everything that can be tapped: a button that dims while it is pressed. */
export {
  BaseButton as Touchable,
  type BaseButtonProps as TouchableProps,
} from '@/platform/BaseButton';
