import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../dev/fake-api/account';
import { updatePreferences, usePreferences } from './store/preferences';
import { endSession } from './store/session';
import { startFakeApi } from '../dev/testing/fakeApi';
import { launchApp, renderApp } from '../dev/testing/renderApp';

const CACHE_KEY = 'query-cache:user-1';

function waitForCachedProfile() {
  return waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Ana Ruiz'));
}

test.each([
  ['staff', ['Home', 'Schedule', 'Requests', 'Report', 'Profile']],
  ['manager', ['Home', 'Schedule', 'Team', 'Inbox', 'More']],
])('shows the tabs of the role %s', async (role, expectedTabs) => {
  await renderApp(await startFakeApi({ role }));

  for (const label of expectedTabs) expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('renders Home from the cache before any request returns', async () => {
  const fakeApi = await startFakeApi();
  await renderApp(fakeApi);
  await waitForCachedProfile();
  screen.unmount();
  fakeApi.isResponding = false;

  await launchApp(fakeApi);

  expect(await screen.findByText(/^Good \w+, Ana$/)).toBeOnTheScreen();
});

test('keeps the chosen language when the cached profile predates it', async () => {
  const fakeApi = await startFakeApi({ locale: 'en' });
  await renderApp(fakeApi);
  await waitForCachedProfile();
  screen.unmount();
  await updatePreferences({ locale: 'de', isLocaleUnsaved: false });
  fakeApi.isResponding = false;

  await launchApp(fakeApi);

  expect(await screen.findByLabelText('Dienstplan')).toBeOnTheScreen();
  expect(usePreferences.getState().locale).toBe('de');
});

test('removes the cached data at sign-out', async () => {
  await renderApp(await startFakeApi());
  await waitForCachedProfile();

  await act(() => endSession('userRequest'));

  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
});

test('says why a deactivated user was signed out', async () => {
  await renderApp(await startFakeApi());

  await act(() => endSession('inactive'));

  expect(await screen.findByText('Your account is inactive, contact your manager')).toBeOnTheScreen();
});

test('retries a read that fails with a 5xx', async () => {
  const fakeApi = await startFakeApi();
  fakeApi.on('get', '/me', () => {
    if (fakeApi.listRequests('get', '/me').length === 1) throw new Error('first attempt');
    return buildProfile();
  });

  await renderApp(fakeApi);

  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
});

test('recovers from a rendering error through the error screen', async () => {
  const printError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fakeApi = await startFakeApi({ displayName: null });
  await launchApp(fakeApi);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a typed password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Something went wrong');
  fakeApi.on('get', '/me', () => buildProfile());

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/^Good \w+, Ana$/)).toBeOnTheScreen();
  printError.mockRestore();
});
