import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';

// Importing this file mocks the native modules behind createNativeServices. jest-expo provides an in-memory file system.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.tapshift' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => undefined) }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS' },
  startActivityAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const image = { width: 1200, height: 900, saveAsync: async () => ({ uri }), release() {} };
      return { renderAsync: async () => image, release() {} };
    },
  },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView' }));
jest.mock('@react-native-community/datetimepicker', () => () => null);

/** Never connects, so screens update only through their own requests. */
class IdleWebSocket {
  close() {}
}

/** Reads a `{ uri, name, type }` part from the file system, as React Native's networking does. */
class FileFormData extends FormData {
  override append(fieldName: string, value: string | Blob) {
    if (typeof value === 'string') return super.append(fieldName, value);
    const { uri, name, type } = value as unknown as Record<'uri' | 'name' | 'type', string>;
    super.append(fieldName, new Blob([new File(uri).textSync()], { type }), name);
  }
}

Object.assign(globalThis, { WebSocket: IdleWebSocket, FormData: FileFormData });

export function denyLocationPermission() {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: false } as Location.LocationPermissionResponse);
}

/** Grants the location permission and sets the position that the device reports. */
export function setDevicePosition(coords: { latitude: number; longitude: number; accuracy: number }) {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ granted: true } as Location.LocationPermissionResponse);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockImplementation(async () => ({ coords, timestamp: Date.now() }) as Location.LocationObject);
}

/** Makes the gallery return one file for each element of `contents`. */
export function setGallerySelection(contents: string[]) {
  const assets = contents.map((content, index) => {
    const file = new File(Paths.cache, `gallery-${index}.jpg`);
    file.write(content);
    return { uri: file.uri, width: 1200, height: 900 };
  });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}
