import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureRoot } from './GestureRoot';

interface LayerProps {
  label: string;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** It is a direct child of another layer, and covers that. */
  nested?: boolean;
  children: ReactNode;
}

/** iOS can't present a modal while it is still dismissing the last one. */
const HANDOVER_MS = 100;
let freeAt = 0;

function useTurnToPresent(): boolean {
  const [mayPresent, setMayPresent] = useState(() => Platform.OS !== 'ios' || Date.now() >= freeAt);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    freeAt = Infinity;
    const timer = setTimeout(() => setMayPresent(true), HANDOVER_MS);
    return () => {
      clearTimeout(timer);
      freeAt = Date.now() + HANDOVER_MS;
    };
  }, []);
  return mayPresent;
}

/** Android shows a modal's window before it gives that the focus, and sends no event when it does. */
const WINDOW_FOCUS_MS = 150;

/** False while a field's request for the keyboard would be ignored. */
export const KeyboardReady = createContext(true);

/** Tells a window whether another lies over it. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

function Window({ label, onClose, children }: LayerProps): ReactNode {
  const [covered, setCovered] = useState(false);
  const [keyboardReady, setKeyboardReady] = useState(Platform.OS !== 'android');
  const coverParent = use(CoverContext);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);
  if (!useTurnToPresent()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // In a browser a covered modal loses its role, but would still be read out.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
      onShow={() => void setTimeout(() => setKeyboardReady(true), WINDOW_FOCUS_MS)}
    >
      {/* On Android a modal is a window of its own, out of reach of the app's gesture root. */}
      <GestureRoot onAccessibilityEscape={onClose} style={styles.fill}>
        <CoverContext value={setCovered}>
          <KeyboardReady value={keyboardReady}>{children}</KeyboardReady>
        </CoverContext>
      </GestureRoot>
    </Modal>
  );
}

/** Covers the whole app, and takes all of its input. Render it only while it is open. */
export function Layer(props: LayerProps): ReactNode {
  useEffect(() => {
    // A keyboard that is up already sends no event, so nothing in the layer would make way for it.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  // When two stacked modals close together, iOS keeps the lower one, empty, over a frozen app.
  if (props.nested && Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={props.onClose} style={StyleSheet.absoluteFill}>
        {props.children}
      </View>
    );
  }
  return <Window {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
