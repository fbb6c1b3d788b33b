import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { nativeLocation } from './location';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.tapshift' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  startActivityAsync: jest.fn(),
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'appDetails', LOCATION_SOURCE_SETTINGS: 'locationSource' },
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
}));

const getPosition = Location.getCurrentPositionAsync as jest.Mock;
const getPermissions = Location.getForegroundPermissionsAsync as jest.Mock;
const coords = { latitude: 52.52, longitude: 13.405, accuracy: 20 };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports %s for the permission %j', async (expected, response) => {
  getPermissions.mockResolvedValue(response);

  expect(await nativeLocation.getPermission()).toBe(expected);
});

test('requests one uncached high-accuracy position', async () => {
  getPosition.mockResolvedValue({ coords, timestamp: Date.now(), mocked: true });

  expect(await nativeLocation.getFreshFix()).toEqual({
    latitude: 52.52,
    longitude: 13.405,
    accuracyM: 20,
    mocked: true,
  });
  expect(getPosition.mock.calls).toEqual([
    [expect.objectContaining({ accuracy: Location.Accuracy.High, timeInterval: 0 })],
  ]);
});

test.each([null, -1])('treats the accuracy %s as the worst', async (accuracy) => {
  getPosition.mockResolvedValue({ coords: { ...coords, accuracy }, timestamp: Date.now() });

  expect((await nativeLocation.getFreshFix())?.accuracyM).toBe(100_000);
});

test('returns no fix after 15 seconds', async () => {
  getPosition.mockReturnValue(new Promise(() => undefined));

  const fix = nativeLocation.getFreshFix();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await fix).toBeNull();
});

test('returns no fix if the platform fails', async () => {
  getPosition.mockRejectedValue(new Error('location unavailable'));

  expect(await nativeLocation.getFreshFix()).toBeNull();
});

if (Platform.OS === 'ios') {
  test('requests again after a cached position', async () => {
    getPosition
      .mockResolvedValueOnce({ coords: { ...coords, latitude: 48 }, timestamp: Date.now() - 60_000 })
      .mockResolvedValueOnce({ coords, timestamp: Date.now() });

    expect((await nativeLocation.getFreshFix())?.latitude).toBe(52.52);
  });

  test.each(['openAppSettings', 'openLocationSettings'] as const)('%s opens Settings', async (method) => {
    await nativeLocation[method]();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
} else {
  test("accepts a position whose timestamp differs from the phone's clock", async () => {
    getPosition.mockResolvedValue({ coords, timestamp: Date.now() - 600_000 });

    expect(await nativeLocation.getFreshFix()).not.toBeNull();
  });

  test("opens the app's page in Settings", async () => {
    await nativeLocation.openAppSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
      data: 'package:app.tapshift',
    });
  });

  test('opens the location page in Settings', async () => {
    await nativeLocation.openLocationSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(ActivityAction.LOCATION_SOURCE_SETTINGS);
  });
}
