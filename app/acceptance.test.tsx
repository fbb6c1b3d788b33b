// First, because it mocks the modules that the other imports load.
import { denyLocationPermission, setDevicePosition, setGallerySelection } from '../dev/testing/nativeModules';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { harborBar } from '../dev/fake-api/account';
import type { FakeApi } from '../dev/fake-api/FakeApi';
import { addReportRoutes, readFormValues } from '../dev/fake-api/reports';
import { findButton, pressButton, startClockApi } from '../dev/testing/clockScreen';
import { launchApp, navigateTo, renderApp, setConnected } from '../dev/testing/renderApp';
import { createNativeServices } from './services/nativeServices';

// The acceptance checks that depend on the device, run through the native services. All twelve run against
// the real server in e2e/acceptance.spec.ts.

async function renderNativeApp() {
  const fakeApi = await startClockApi();
  addReportRoutes(fakeApi);
  await renderApp(fakeApi, createNativeServices(fakeApi.url));
  await findButton('Clock in');
  return fakeApi;
}

describe('clock-in with the location permission denied', () => {
  beforeEach(async () => {
    denyLocationPermission();
    await renderNativeApp();
    await pressButton('Clock in');
  });

  test('shows an explanation', async () => {
    expect(await screen.findByRole('heading', { name: 'Location access is off' })).toBeOnTheScreen();
  });

  test("opens the app's page in Settings", async () => {
    await pressButton('Open Settings');

    if (Platform.OS === 'ios') {
      expect(openSettings).toHaveBeenCalled();
    } else {
      expect(startActivityAsync).toHaveBeenCalledWith(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: 'package:app.tapshift',
      });
    }
  });
});

describe('clock-in at the venue in airplane mode', () => {
  const { latitude, longitude } = harborBar;
  let fakeApi: FakeApi;

  beforeEach(async () => {
    setDevicePosition({ latitude, longitude, accuracy: 20 });
    fakeApi = await renderNativeApp();
    await setConnected(fakeApi, false);
    await pressButton('Clock in');
    await findButton('Clock out');
  });

  test('shows the entry before the server has it', () => {
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(fakeApi.listRequests('post', '/time-entries')).toEqual([]);
  });

  test('sends the entry with its fix after reconnecting', async () => {
    await setConnected(fakeApi, true);

    await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
    expect(fakeApi.listRequests('post', '/time-entries')).toMatchObject([
      { body: { venueId: harborBar.id, fix: { latitude, longitude, accuracyM: 20 } } },
    ]);
  });
});

describe('a damage report with two photos', () => {
  test('is uploaded with both files and listed as open', async () => {
    const fakeApi = await renderNativeApp();
    await navigateTo('Tabs', { screen: 'Report' });
    setGallerySelection(['first photo', 'second photo']);
    fireEvent.press(screen.getByRole('radio', { name: 'Damage' }));
    fireEvent.changeText(screen.getByLabelText('Title'), 'Broken glass rack');
    await pressButton('Gallery');
    await screen.findByText('Photos · 2 of 4');

    await pressButton('Send to managers');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
    const body = fakeApi.listRequests('post', '/reports')[0]?.body;
    expect(readFormValues(body, 'type')).toEqual(['damage']);
    expect(readFormValues(body, 'photos')).toEqual(['first photo', 'second photo']);
  });
});

describe('switching the language', () => {
  let fakeApi: FakeApi;

  beforeEach(async () => {
    fakeApi = await renderNativeApp();
    await navigateTo('Tabs', { screen: 'ProfileTab' });
    await pressButton(/Language/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
  });

  test('changes the text immediately', () => {
    expect(screen.getByRole('button', { name: 'Abmelden' })).toBeOnTheScreen();
  });

  test('persists after a restart without a connection', async () => {
    await waitFor(() => expect(fakeApi.listRequests('patch', '/me')).toHaveLength(1));
    screen.unmount();
    fakeApi.isReachable = false;

    await launchApp(fakeApi, createNativeServices(fakeApi.url));

    expect(await findButton('Einstempeln')).toBeOnTheScreen();
  });
});
