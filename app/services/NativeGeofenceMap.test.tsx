import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle } from 'react-native-maps';

import { harborBar } from '../../dev/fake-api/account';
import { NativeGeofenceMap } from './NativeGeofenceMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

function renderMap(hasGoogleMapsApiKey: boolean) {
  Object.assign(Constants.expoConfig ?? {}, { extra: { hasGoogleMapsApiKey } });
  render(<NativeGeofenceMap venue={harborBar} />);
}

test('draws the geofence around the venue', () => {
  renderMap(true);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: 52.52, longitude: 13.405 },
    radius: 150,
  });
});

test('mounts a map without a Google Maps key only on iOS', () => {
  renderMap(false);

  expect(screen.UNSAFE_queryByType(MapView) !== null).toBe(Platform.OS === 'ios');
});
