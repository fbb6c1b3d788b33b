import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../i18n/errorMessage';
import { useTranslation } from '../i18n/useTranslation';

function showToast(type: 'success' | 'error', message: string) {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  // Not every device can vibrate.
  Haptics.notificationAsync(type === 'error' ? Failure : Success).catch(() => undefined);
}

/** Reports the outcome of an action with a toast and a haptic. */
export function useToast() {
  const t = useTranslation();
  return useMemo(
    () => ({
      showSuccess: (message: string) => showToast('success', message),
      showError: (error: unknown) => showToast('error', getErrorMessage(error, t)),
    }),
    [t],
  );
}
