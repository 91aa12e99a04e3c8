import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;

function presentToast(type, message, options) {
  Toast.show({ type, text1: message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  presentToast('success', message);
}

export function showInfoToast(message) {
  presentToast('info', message);
}

export function showErrorToast(message) {
  presentToast('error', message, { visibilityTime: ERROR_VISIBILITY_MS });
}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch((error) => console.warn('Haptics.selectionAsync failed', error));
}
