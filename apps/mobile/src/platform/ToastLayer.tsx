import { useLayoutEffect, type ReactNode } from 'react';
import Toast from 'react-native-toast-message';

export interface ToastLayerProps {
  visible: boolean;
  children: ReactNode;
}

// No slide: it would sweep a live Undo button across the header and the views.
const atOnce = { type: 'timing', duration: 0 } as const;

/** Lies across the top of the app, and lets touches through around what it holds. */
export function ToastLayer({ visible, children }: ToastLayerProps): ReactNode {
  useLayoutEffect(() => (visible ? Toast.show({}) : Toast.hide()), [visible]);
  return (
    <Toast
      config={{ message: () => children }}
      type="message"
      topOffset={0}
      autoHide={false}
      swipeable={false}
      animationConfig={atOnce}
    />
  );
}
