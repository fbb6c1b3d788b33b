import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createNotificationStandIns, FakeReminderScheduler } from '../../dev/stand-ins/notifications';
import type { Schemas } from '../api/types';
import { navigationRef } from '../navigation/NavigationRoot';
import type { ReminderPermission } from '../services/notificationTypes';
import { getClockQueue } from '../store/clockQueue/queue';
import { endSession } from '../store/session';
import { buildClockIn, clockOwner } from '../../dev/testing/clockEvents';
import { startFakeApi } from '../../dev/testing/fakeApi';
import { navigateTo, renderApp, setConnected } from '../../dev/testing/renderApp';

const futureShift: Schemas['ShiftSummary'] = {
  id: 'shift-1',
  venueId: 'venue-1',
  venueName: 'Harbor Bar',
  positionId: 'position-1',
  positionName: 'Bartender',
  date: '2099-01-05',
  startAt: '2099-01-05T17:00:00Z',
  endAt: '2099-01-06T01:00:00Z',
  status: 'published',
  note: '',
};

async function renderWithShift(permission: ReminderPermission = 'granted') {
  const fakeApi = await startFakeApi();
  const standIns = {
    ...createNotificationStandIns(),
    reminderScheduler: new FakeReminderScheduler(permission),
  };
  const waitForReminderCount = (count: number) =>
    waitFor(() => expect(standIns.reminderScheduler.reminders).toHaveLength(count));
  fakeApi.on('get', '/me/shifts', () => ({ items: [futureShift] }));
  await renderApp(fakeApi, standIns);
  if (permission === 'granted') await waitForReminderCount(1);
  return { fakeApi, waitForReminderCount, ...standIns };
}

test('schedules reminders once the user allows them', async () => {
  const { waitForReminderCount } = await renderWithShift('requestable');
  await navigateTo('Profile');

  fireEvent.press(await screen.findByRole('button', { name: 'Allow reminders' }));

  await waitForReminderCount(1);
});

test('offers the system settings when the permission is blocked', async () => {
  await renderWithShift('blocked');

  await navigateTo('Profile');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('removes the reminder of a cancelled shift', async () => {
  const { fakeApi, liveConnection, waitForReminderCount } = await renderWithShift();
  fakeApi.on('get', '/me/shifts', () => ({ items: [] }));

  act(() => liveConnection.emitTopics('schedule'));

  await waitForReminderCount(0);
});

test('removes shift reminders when their toggle is turned off', async () => {
  const { waitForReminderCount } = await renderWithShift();
  await navigateTo('Profile');

  fireEvent(screen.getByRole('switch', { name: 'Shift reminder' }), 'valueChange', false);

  await waitForReminderCount(0);
});

test('adds a clock-out reminder for a clock-in made offline', async () => {
  const { fakeApi, reminderScheduler, waitForReminderCount } = await renderWithShift();
  await setConnected(fakeApi, false);
  const clockIn = buildClockIn('entry-1');
  clockIn.entry.clockInAt = new Date().toISOString();

  await act(() => getClockQueue('user-1').appendEvent(clockIn, clockOwner));

  await waitForReminderCount(2);
  expect(reminderScheduler.reminders[0]?.body).toMatch(/still clocked in at Harbor Bar/);
});

test('clears reminders at sign-out', async () => {
  const { waitForReminderCount } = await renderWithShift();

  await act(() => endSession('userRequest'));

  await waitForReminderCount(0);
});

test('keeps reminders when the app closes', async () => {
  const { reminderScheduler } = await renderWithShift();

  screen.unmount();

  expect(reminderScheduler.reminders).toHaveLength(1);
});

test('opens Home when a reminder is pressed', async () => {
  const { reminderScheduler } = await renderWithShift();
  await navigateTo('Profile');

  act(() => reminderScheduler.pressReminder());

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});
