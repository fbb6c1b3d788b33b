import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeReminderScheduler } from './reminderScheduler';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const reminder = { id: 'shift-1', triggerAt: 1_800_000_000_000, title: 'Your shift', body: 'Harbor Bar' };

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  notifications.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

beforeEach(() => jest.clearAllMocks());

test('schedules a reminder for its instant', async () => {
  await createNativeReminderScheduler().replaceReminders([reminder]);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'shift-1',
    content: { title: 'Your shift', body: 'Harbor Bar', sound: true },
    trigger: { type: 'date', date: reminder.triggerAt, channelId: 'reminders' },
  });
});

test('clears reminders only after an earlier replacement has finished', async () => {
  const scheduler = createNativeReminderScheduler();

  await Promise.all([scheduler.replaceReminders([reminder]), scheduler.clearReminders()]);

  const [scheduleOrder = 0] = notifications.scheduleNotificationAsync.mock.invocationCallOrder;
  expect(notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    scheduleOrder,
  );
});

test('runs an operation after an earlier one has failed', async () => {
  const scheduler = createNativeReminderScheduler();
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(scheduler.replaceReminders([reminder])).rejects.toThrow();

  await scheduler.clearReminders();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission %j as %s', async (permission, expected) => {
  setPermission(permission);

  expect(await createNativeReminderScheduler().getPermission()).toBe(expected);
});

test('prompts for the permission, on Android with a channel', async () => {
  setPermission({ granted: false, canAskAgain: true });

  await createNativeReminderScheduler().requestPermission();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalled();
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('opens the system settings when the permission is blocked', async () => {
  setPermission({ granted: false, canAskAgain: false });

  await createNativeReminderScheduler().requestPermission();

  expect(openSettings).toHaveBeenCalled();
});
