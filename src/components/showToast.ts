import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

/** Shows `message` in the mounted `ToastHost` and announces it to screen readers. */
export function showToast(message: string, type: ToastType = 'info'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
