import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTranslate } from '../i18n/translate';
import { getLocale } from '../i18n/useTranslation';
import type { Reminder, ReminderPermission, ReminderScheduler } from './notificationTypes';

const CHANNEL_ID = 'reminders';

/** Android shows no permission prompt until a channel exists. Setting it again updates its name's language. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: createTranslate(getLocale())('notifications.reminder.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function requestPermission() {
  if ((await getPermission()) === 'blocked') return openSettings();
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

async function replaceReminders(reminders: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await ensureChannel();
  for (const { id, triggerAt, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function clearReminders() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function createNativeReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastOperation = Promise.resolve();
  /** Interleaved operations would leave reminders of the earlier one scheduled. */
  function enqueueOperation(operation: () => Promise<void>) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    getPermission,
    requestPermission,
    replaceReminders: (reminders) => enqueueOperation(() => replaceReminders(reminders)),
    clearReminders: () => enqueueOperation(clearReminders),
    onPress(handler) {
      const subscription = Notifications.addNotificationResponseReceivedListener(handler);
      return () => subscription.remove();
    },
  };
}
