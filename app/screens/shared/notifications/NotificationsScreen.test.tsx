import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addNotificationRoutes } from '../../../../dev/fake-api/notifications';
import { buildNotification, createNotificationStandIns } from '../../../../dev/stand-ins/notifications';
import type { Schemas } from '../../../api/types';
import { navigationRef } from '../../../navigation/NavigationRoot';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';

async function openNotifications(items: Schemas['Notification'][]) {
  const fakeApi = await startFakeApi();
  const standIns = createNotificationStandIns();
  addNotificationRoutes(fakeApi, items);
  await renderApp(fakeApi, standIns);
  await navigateTo('Notifications');
  return { fakeApi, ...standIns };
}

test('says what will appear when there are no notifications', async () => {
  await openNotifications([]);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('shows one heading per day in the organization’s timezone', async () => {
  await openNotifications([
    buildNotification({ id: '1', createdAt: '2025-10-14T10:00:00Z' }),
    buildNotification({ id: '2', createdAt: '2025-10-13T22:30:00Z' }),
    buildNotification({ id: '3', createdAt: '2025-10-13T21:30:00Z' }),
  ]);

  expect(await screen.findAllByRole('heading', { name: /14 October/ })).toHaveLength(1);
  expect(screen.getAllByRole('heading', { name: /13 October/ })).toHaveLength(1);
});

test.each([
  ['scheduleWeek', '2026-10-19', 'MySchedule', 'week'],
  ['shift', 'id-1', 'ShiftDetail', 'shiftId'],
  ['dayOff', 'id-1', 'DayOffDetail', 'dayOffId'],
  ['timeEntry', 'id-1', 'TimeEntryDetail', 'entryId'],
  ['correctionRequest', 'id-1', 'CorrectionRequestDetail', 'requestId'],
  ['issueReport', 'id-1', 'ReportDetail', 'reportId'],
  ['shiftTransfer', 'id-1', 'ShiftTransferDetail', 'transferId'],
] as const)('opens the item of a %s notification', async (refType, refId, routeName, paramName) => {
  await openNotifications([buildNotification({ refType, refId })]);

  fireEvent.press(await screen.findByRole('button', { name: /Schedule published/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: routeName, params: { [paramName]: refId } });
});

test('marks an opened notification as read', async () => {
  const { fakeApi } = await openNotifications([buildNotification()]);

  fireEvent.press(await screen.findByRole('button', { name: /^Unread: Schedule published/ }));

  await waitFor(() => expect(fakeApi.listRequests('post', '/notifications/{id}/read')).toHaveLength(1));
});

test('marks all as read', async () => {
  await openNotifications([buildNotification()]);
  await screen.findByRole('button', { name: /^Unread/ });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByRole('button', { name: /^Schedule published/ })).toBeOnTheScreen();
});

test('shows a new notification after a live event', async () => {
  const { fakeApi, liveConnection } = await openNotifications([]);
  await screen.findByText('No notifications yet');
  addNotificationRoutes(fakeApi, [buildNotification()]);

  act(() => liveConnection.emitTopics('notifications'));

  expect(await screen.findByText('Schedule published')).toBeOnTheScreen();
});

test('does not offer to mark notifications as read that could not be loaded', async () => {
  const fakeApi = await startFakeApi();
  addNotificationRoutes(fakeApi, [buildNotification()]);
  fakeApi.fail('get', '/notifications', 403, { code: 'forbidden', message: 'Forbidden' });
  await renderApp(fakeApi);
  await screen.findByRole('button', { name: /1 unread/ });

  await navigateTo('Notifications');

  await screen.findByText('This couldn’t be loaded');
  expect(screen.queryByRole('button', { name: 'Mark all as read' })).not.toBeOnTheScreen();
});
