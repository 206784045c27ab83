import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';
import { announce } from '@/platform/screenReader';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  icon?: LucideIcon;
  error?: boolean;
  action?: ToastAction;
  /** Shown before `action`, which keeps its place. */
  otherAction?: ToastAction;
  /** Distance from the top of the window, where the default would cover something. */
  top?: number;
}

export interface ShownToast extends ToastContent {
  serial: number;
}

export const useShownToast = create<ShownToast | null>(() => null);

/** The screen in front has no chips under its header, so toasts take their place. */
export const useToastsRaised = create(() => false);

let waiting: ToastContent | null = null;
let serials = 0;

function urgency({ action }: ToastContent): number {
  if (!action) return 0;
  return action.label === 'Undo' ? 2 : 1;
}

/** Shows a message for five seconds. Returns a function that takes it down early. */
export function toast(content: ToastContent): () => void {
  // Lesser news must not take away the chance to undo, and so waits its turn.
  const shown = useShownToast.getState();
  if (shown && !content.error && urgency(content) < urgency(shown)) {
    waiting = content;
    return () => {
      if (waiting === content) waiting = null;
    };
  }
  const next = { ...content, serial: ++serials };
  useShownToast.setState(next, true);
  announce(content.message);
  return () => dismissToast(next.serial);
}

export function dismissToast(serial: number): void {
  if (useShownToast.getState()?.serial !== serial) return;
  const next = waiting;
  forgetToasts();
  if (next) toast(next);
}

export function forgetToasts(): void {
  waiting = null;
  useShownToast.setState(null, true);
}

/** The message of the failure on show. A sheet covers the toast, and so repeats it. */
export function useShownFailure(): string | null {
  return useShownToast((shown) => (shown?.error ? shown.message : null));
}
