import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

const ACTION_TOAST_DURATION_MS = 10_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

function presentToast(message: string, options: ToastShowParams): void {
  // A sheet that is closing would take the toast with it; by the next frame it has unmounted.
  requestAnimationFrame(() => Toast.show({ ...options, text1: message }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast(message, { type: 'success' });
}

export function showErrorToast(message: string): void {
  presentToast(message, { type: 'error' });
}

export function showActionToast(message: string, action: ToastAction): void {
  presentToast(message, {
    type: 'success',
    visibilityTime: ACTION_TOAST_DURATION_MS,
    props: { action },
  });
}
