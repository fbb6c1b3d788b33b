import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationPermission, LocationService } from './types';

const FIX_TIMEOUT_MS = 15_000;
/** How long before the request a position may have been measured. */
const MAX_FIX_AGE_MS = 5000;
const MAX_FIX_ATTEMPT_COUNT = 3;
/** The largest accuracy that the API accepts. It also replaces an unknown one. */
const WORST_ACCURACY_M = 100_000;

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

async function requestFreshPosition() {
  const requestedAt = Date.now();
  for (let attempt = 0; attempt < MAX_FIX_ATTEMPT_COUNT; attempt++) {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // On Android this is the maximum age of a cached position.
      timeInterval: 0,
      // The dialog offers network positioning, and declining it would fail a request that GPS can answer offline.
      mayShowUserSettingsDialog: false,
    });
    // iOS has no such option. Android's timestamp can be satellite time, which a skewed phone clock would reject.
    if (Platform.OS === 'android' || position.timestamp >= requestedAt - MAX_FIX_AGE_MS) return position;
  }
  return null;
}

async function getFreshFix() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // expo-location has no timeout option.
  const timeout = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS)));
  const position = await Promise.race([requestFreshPosition().catch(() => null), timeout]);
  clearTimeout(timer);
  if (!position) return null;

  const { latitude, longitude, accuracy } = position.coords;
  // iOS reports an invalid position with a negative accuracy.
  const accuracyM =
    accuracy === null || accuracy < 0 ? WORST_ACCURACY_M : Math.min(accuracy, WORST_ACCURACY_M);
  return { latitude, longitude, accuracyM, mocked: position.mocked ?? false };
}

async function openAppSettings() {
  if (Platform.OS === 'ios') return openSettings();
  // Expo Go runs the app under its own package name.
  const packageName = isRunningInExpoGo() ? 'host.exp.exponent' : Constants.expoConfig?.android?.package;
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${packageName}` });
}

async function openLocationSettings() {
  // iOS has no public link to Location Services.
  if (Platform.OS === 'ios') return openSettings();
  await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
}

export const nativeLocation: LocationService = {
  isEnabled: () => Location.hasServicesEnabledAsync(),
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getFreshFix,
  openAppSettings,
  openLocationSettings,
};
