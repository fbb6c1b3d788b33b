import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { addNotificationRoutes } from '../../dev/fake-api/notifications';
import { buildNotification, FakeLiveConnection } from '../../dev/stand-ins/notifications';
import { api } from '../api/client';
import { setApiUrl } from '../api/transport';
import { restoreSession, saveTokens } from '../store/session';
import { startFakeApi } from '../../dev/testing/fakeApi';
import { createLivePushGateway } from './pushGateway';

async function createSignedInGateway() {
  const fakeApi = await startFakeApi();
  setApiUrl(fakeApi.url);
  await restoreSession(AsyncStorage);
  await saveTokens(await api.post('/auth/login', { body: { email: '', password: '' } }));
  const liveConnection = new FakeLiveConnection();
  return { fakeApi, liveConnection, gateway: createLivePushGateway(liveConnection) };
}

test('registers the device with the server', async () => {
  const { fakeApi, gateway } = await createSignedInGateway();

  await gateway.register('user-1', 'installation-1', 'ios');

  expect(fakeApi.listRequests('put', '/me/device')[0]?.body).toEqual({
    pushDeviceToken: 'installation-1',
    platform: 'ios',
  });
});

test('delivers only unread notifications that arrived after the subscription', async () => {
  const { fakeApi, liveConnection, gateway } = await createSignedInGateway();
  const earlier = buildNotification({ id: 'earlier' });
  const handler = jest.fn();
  addNotificationRoutes(fakeApi, [earlier]);
  gateway.onMessage(handler);
  liveConnection.emitTopics('notifications');
  await waitFor(() => expect(fakeApi.listRequests('get', '/notifications')).toHaveLength(1));
  const unread = buildNotification({ id: 'unread' });

  addNotificationRoutes(fakeApi, [unread, buildNotification({ id: 'read', read: true }), earlier]);
  liveConnection.emitTopics('notifications');

  await waitFor(() => expect(handler.mock.calls).toEqual([[unread]]));
});
