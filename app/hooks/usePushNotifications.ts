import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Schemas } from '../api/types';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { navigationRef } from '../navigation/NavigationRoot';
import { useConnectivity } from '../store/connectivity';
import { getInstallationId } from '../store/installationId';
import { useOpenNotification } from './useNotifications';

const TOAST_DURATION_MS = 5000;

/** Registers the device, and shows each new notification as a toast that opens its item. */
export function usePushNotifications() {
  const { pushGateway } = useServices();
  const { pushEnabled } = useProfile();
  const openNotification = useOpenNotification();
  useDeviceRegistration();

  const showNotification = useEffectEvent((notification: Schemas['Notification']) => {
    if (navigationRef.getCurrentRoute()?.name === 'Notifications') return;
    const { title, body } = notification;
    const onPress = () => openNotification(notification);
    Toast.show({
      type: 'notification',
      text1: title,
      text2: body,
      visibilityTime: TOAST_DURATION_MS,
      onPress,
    });
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  });

  useEffect(() => {
    if (pushEnabled) return pushGateway.onMessage((notification) => showNotification(notification));
  }, [pushEnabled, pushGateway]);
}

/** Registers once per app start and sign-in. A failed attempt is repeated when the connection returns. */
function useDeviceRegistration() {
  const { pushGateway } = useServices();
  const userId = useProfile().id;
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const isRegistered = useRef(false);

  useEffect(() => {
    if (!isOnline || isRegistered.current) return;
    getInstallationId()
      .then((token) => pushGateway.register(userId, token, Platform.OS))
      .then(() => (isRegistered.current = true))
      .catch(() => undefined);
  }, [isOnline, pushGateway, userId]);
}
