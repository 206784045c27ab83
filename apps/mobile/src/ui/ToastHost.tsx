import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useScreenReader } from '@/platform/screenReader';
import { IconButton } from './IconButton';
import { useShortWindow } from './shortWindow';
import { Text } from './Text';
import { BAR_TEXT_SCALE, TextScaleLimit, useTextScale } from './textScale';
import { TARGET, column, radius, shadow, space, themedStyles, useColors } from './theme';
import { dismissToast, forgetToasts, type ShownToast } from './toast';
import { Touchable } from './Touchable';
import { useAutoDismiss } from './useAutoDismiss';

function Message({ message, icon, error, action, serial }: ShownToast): ReactNode {
  const styles = useStyles();
  const { onInk } = useColors();
  const dismiss = (): void => dismissToast(serial);
  const { focusProps } = useAutoDismiss(dismiss);
  const staysOpen = useScreenReader();
  const Icon = error ? CircleAlert : icon;
  return (
    <View {...focusProps} role={error ? 'alert' : undefined} style={styles.toast}>
      {Icon && <Icon aria-hidden size={18} color={onInk} />}
      <Text variant="label" tone="onInk" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        >
          <Text variant="heading" tone="onInk">
            {action.label}
          </Text>
        </Touchable>
      )}
      {staysOpen && <IconButton icon={X} label="Dismiss" color={onInk} onPress={dismiss} />}
    </View>
  );
}

function Slot({ isVisible, props }: ToastConfigParams<ShownToast>): ReactNode {
  const styles = useStyles();
  const short = useShortWindow();
  return (
    <View role="status" pointerEvents="box-none" style={[styles.slot, short && styles.leftHalf]}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {isVisible && <Message key={props.serial} {...props} />}
      </TextScaleLimit>
    </View>
  );
}

const config: ToastConfig = {
  message: (params: ToastConfigParams<ShownToast>) => <Slot {...params} />,
};

// No slide: it would sweep a live Undo button across the header and the views.
const atOnce = { type: 'timing', duration: 0 } as const;

/** Below a tab's header and chips, so that it covers no button that is needed between goes. */
const belowHeader = (textScale: number): number => 106 + 22 * textScale;

export function ToastHost(): ReactNode {
  // A crash unmounts the host, and an Undo that was on show would hold back all later news.
  useEffect(() => forgetToasts, []);
  const insets = useSafeAreaInsets();
  const textScale = useTextScale();
  // On a small phone, a toast that moved down with a taller header would cover the stars.
  const small = useWindowDimensions().height < 700;
  const top = useShortWindow() ? space.md : belowHeader(small ? 1 : textScale);
  return (
    <Toast
      config={config}
      type="message"
      topOffset={insets.top + top}
      autoHide={false}
      swipeable={false}
      animationConfig={atOnce}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { ...column, paddingHorizontal: space.xl },
  // Climb then has its card on the left, and its buttons on the right.
  leftHalf: { maxWidth: column.maxWidth / 2, marginRight: column.maxWidth / 2 },
  toast: {
    ...shadow,
    minHeight: TARGET,
    paddingLeft: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.md - 2,
    backgroundColor: colors.ink,
  },
  message: { flex: 1, paddingVertical: space.sm, paddingRight: space.xs },
  action: {
    alignSelf: 'stretch',
    minHeight: TARGET,
    paddingHorizontal: space.md,
    justifyContent: 'center',
  },
}));
