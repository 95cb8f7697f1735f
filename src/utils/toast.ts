import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function presentToast(type: 'success' | 'error', message: string): void {
  // A sheet that is closing would take the toast with it; by the next frame it has unmounted.
  requestAnimationFrame(() => Toast.show({ type, text1: message }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  presentToast('success', message);
}

export function showErrorToast(message: string): void {
  presentToast('error', message);
}
