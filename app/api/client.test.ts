import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { useConnectivity } from '../store/connectivity';
import { restoreSession, saveTokens, useSession } from '../store/session';
import { startFakeApi } from '../../dev/testing/fakeApi';
import { api } from './client';
import { setApiUrl } from './transport';

const expiredTokens = { accessToken: 'expired', refreshToken: 'refresh-0', userId: 'user-1' };

async function startWithExpiredToken() {
  const fakeApi = await startFakeApi();
  setApiUrl(fakeApi.url);
  await restoreSession(AsyncStorage);
  await saveTokens(expiredTokens);
  return fakeApi;
}

test('concurrent requests with an expired token share one refresh', async () => {
  const fakeApi = await startWithExpiredToken();

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(fakeApi.listRequests('post', '/auth/refresh')).toHaveLength(1);
});

test('rotated tokens survive a restart', async () => {
  const fakeApi = await startWithExpiredToken();
  await api.get('/me');

  await restoreSession(AsyncStorage);

  expect(useSession.getState().tokens?.accessToken).toBe(fakeApi.accessToken);
});

test.each([
  [403, 'inactive', 'inactive'],
  [401, 'session_expired', 'sessionExpired'],
])('a refresh refused with %i %s ends the session', async (status, code, expectedReason) => {
  const fakeApi = await startWithExpiredToken();
  fakeApi.fail('post', '/auth/refresh', status, { code, message: 'Refused' });

  await expect(api.get('/me')).rejects.toThrow();

  expect(useSession.getState()).toEqual({
    tokens: null,
    endedSession: { userId: 'user-1', reason: expectedReason },
  });
});

test("a refused refresh is not reported as a refusal of the caller's request", async () => {
  const fakeApi = await startWithExpiredToken();
  fakeApi.fail('post', '/auth/refresh', 403, { code: 'inactive', message: 'Refused' });

  const error = await api.get('/me').catch((failure) => failure);

  expect(error.isRefusal).toBe(false);
});

test('a refresh that fails with a 5xx keeps the session', async () => {
  const fakeApi = await startWithExpiredToken();
  fakeApi.fail('post', '/auth/refresh', 500, { code: 'internal', message: 'Failed' });

  await expect(api.get('/me')).rejects.toThrow('Failed');

  expect(useSession.getState().tokens).toEqual(expiredTokens);
});

test('a dropped connection marks the app offline', async () => {
  const fakeApi = await startWithExpiredToken();
  fakeApi.isReachable = false;

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network' });

  expect(useConnectivity.getState().isOnline).toBe(false);
});

test('a request for another user is not sent', async () => {
  const fakeApi = await startWithExpiredToken();

  await expect(api.get('/me', { asUserId: 'user-2' })).rejects.toMatchObject({ status: 401 });

  expect(fakeApi.listRequests('get', '/me')).toHaveLength(0);
});

test.each([200, 403])("a captive portal's page with status %i counts as a network error", async (status) => {
  await startWithExpiredToken();
  const portal = createServer((_request, response) => {
    response
      .writeHead(status, { 'Content-Type': 'text/html', Connection: 'close' })
      .end('<h1>Guest Wi-Fi</h1>');
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  setApiUrl(`http://127.0.0.1:${portal.address().port}`);

  const error = await api.get('/me').catch((failure) => failure);
  portal.close();

  expect(error.code).toBe('network');
});
