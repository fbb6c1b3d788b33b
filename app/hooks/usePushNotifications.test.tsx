import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNotificationStandIns } from '../../dev/stand-ins/notifications';
import { navigationRef } from '../navigation/NavigationRoot';
import { startFakeApi } from '../../dev/testing/fakeApi';
import { launchApp, renderApp } from '../../dev/testing/renderApp';

test('registers the same device token after a restart', async () => {
  const fakeApi = await startFakeApi();
  const { pushGateway } = createNotificationStandIns();
  await renderApp(fakeApi, { pushGateway });
  await waitFor(() => expect(pushGateway.registrations).toHaveLength(1));

  screen.unmount();
  await launchApp(fakeApi, { pushGateway });

  const expected = { userId: 'user-1', token: pushGateway.registrations[0]?.token, platform: Platform.OS };
  await waitFor(() => expect(pushGateway.registrations).toEqual([expected, expected]));
});

test('shows a pushed notification as a toast that opens its item', async () => {
  const { pushGateway } = createNotificationStandIns();
  await renderApp(await startFakeApi(), { pushGateway });

  act(() => pushGateway.emitNotification());
  fireEvent.press(await screen.findByRole('button', { name: /Schedule published/ }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('MySchedule');
});

test('shows no toast when alerts are disabled', async () => {
  const { pushGateway } = createNotificationStandIns();
  await renderApp(await startFakeApi({ pushEnabled: false }), { pushGateway });

  act(() => pushGateway.emitNotification());

  expect(screen.queryByText('Schedule published')).not.toBeOnTheScreen();
});
