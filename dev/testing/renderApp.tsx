import { act, render, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';

import type { FakeApi } from '../fake-api/FakeApi';
import { createStandIns } from '../stand-ins';
import { api } from '../../app/api/client';
import { setApiUrl } from '../../app/api/transport';
import { App } from '../../app/App';
import { navigationRef } from '../../app/navigation/NavigationRoot';
import type { MainParamList } from '../../app/navigation/types';
import type { Services } from '../../app/services/types';
import { restoreSession, saveTokens } from '../../app/store/session';

/** Starts the app on whatever the phone has stored. Call it again after `screen.unmount()` to simulate a restart. */
export async function launchApp(fakeApi: FakeApi, overrides: Partial<Services> = {}) {
  const services = { ...createStandIns(fakeApi.url), ...overrides };
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return services;
}

/** Starts the app signed in as the fake API's user, and waits for the tabs. */
export async function renderApp(fakeApi: FakeApi, overrides: Partial<Services> = {}) {
  setApiUrl(fakeApi.url);
  await restoreSession(overrides.secureStorage ?? createStandIns(fakeApi.url).secureStorage);
  await saveTokens(await api.post('/auth/login', { body: { email: '', password: '' } }));
  const services = await launchApp(fakeApi, overrides);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

export function navigateTo<Name extends keyof MainParamList>(name: Name, params?: MainParamList[Name]) {
  return act(async () => navigationRef.navigate(name as never, params as never));
}

/** Cuts or restores the connection, and tells the app as the operating system would. */
export function setConnected(fakeApi: FakeApi, isConnected: boolean) {
  fakeApi.isReachable = isConnected;
  const listener = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  return act(async () => listener?.({ isConnected }));
}
