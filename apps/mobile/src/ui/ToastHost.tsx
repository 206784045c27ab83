import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenReader } from '@/platform/screenReader';
import { ToastLayer } from '@/platform/ToastLayer';
import { IconButton } from './IconButton';
import { useShortWindow } from './shortWindow';
import { Text } from './Text';
import { BAR_TEXT_SCALE, TextScaleLimit, useTextScale } from './textScale';
import { TARGET, column, radius, shadow, space, themedStyles, useColors } from './theme';
import {
  dismissToast,
  forgetToasts,
  useShownToast,
  useToastsRaised,
  type ShownToast,
} from './toast';
import { Touchable } from './Touchable';
import { useAutoDismiss } from './useAutoDismiss';

function Message({ message, icon, error, action, otherAction, serial }: ShownToast): ReactNode {
  const styles = useStyles();
  const { onInk } = useColors();
  const dismiss = (): void => dismissToast(serial);
  const focusProps = useAutoDismiss(serial, dismiss);
  const staysOpen = useScreenReader();
  const Icon = error ? CircleAlert : icon;
  return (
    <View {...focusProps} role={error ? 'alert' : undefined} style={styles.toast}>
      {Icon && <Icon aria-hidden size={18} color={onInk} />}
      <Text variant="label" tone="onInk" style={styles.message}>
        {message}
      </Text>
      {[otherAction, action].map(
        (each) =>
          each && (
            <Touchable
              key={each.label}
              style={styles.action}
              onPress={() => {
                dismiss();
                each.onPress();
              }}
            >
              <Text variant="heading" tone="onInk">
                {each.label}
              </Text>
            </Touchable>
          ),
      )}
      {staysOpen && <IconButton icon={X} label="Dismiss" color={onInk} onPress={dismiss} />}
    </View>
  );
}

/** Below a tab's header and chips, so that it covers no button that is needed between goes. */
function useUsualTop(): number {
  const { top } = useSafeAreaInsets();
  const header = 62 + 18 * Math.min(BAR_TEXT_SCALE, useTextScale());
  const chips = useToastsRaised() ? 0 : TARGET;
  return top + (useShortWindow() ? space.md : header + chips);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const shown = useShownToast();
  const short = useShortWindow();
  const usualTop = useUsualTop();
  // A crash unmounts the host, and an Undo that was on show would hold back all later news.
  useEffect(() => forgetToasts, []);
  return (
    <ToastLayer visible={shown !== null}>
      <View
        role="status"
        style={[styles.slot, short && styles.leftHalf, { paddingTop: shown?.top ?? usualTop }]}
      >
        <TextScaleLimit value={BAR_TEXT_SCALE}>
          {shown && <Message key={shown.serial} {...shown} />}
        </TextScaleLimit>
      </View>
    </ToastLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { ...column, paddingHorizontal: space.xl, pointerEvents: 'box-none' },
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
