import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

type ToastKind = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface ToastOptions {
  kind: ToastKind;
  message: string;
  /** A toast with an action stays until hideToast is called or another toast replaces it. */
  action?: ToastAction;
}

/** Errors are full sentences and take longer to read than confirmations. */
const DURATIONS_MS: Record<ToastKind, number> = {
  success: 2000,
  info: 4000,
  error: 6000,
};

/**
 * A toast with an action appears at the bottom, within reach of the thumb. Any
 * other appears at the top, where it covers neither the bars nor the controls.
 */
export function showToast({ kind, message, action }: ToastOptions): void {
  Toast.show({
    type: kind,
    text1: message,
    props: { action },
    position: action ? 'bottom' : 'top',
    autoHide: !action,
    visibilityTime: DURATIONS_MS[kind],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
