import Constants from 'expo-constants';

import { createNativeServices } from '../app/services/nativeServices';
import type { Services } from '../app/services/types';

/** The native services, pointed at the server on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8080`);
}
