import Constants from 'expo-constants';

import { createNativeServices } from '../app/services/nativeServices';
import type { Services } from '../app/services/types';
import { LocationStandIn, parseLocationScenario } from './stand-ins/location';

/**
 * The native services, pointed at the server on the computer that serves the bundle. The demo venues are in
 * Berlin, so EXPO_PUBLIC_LOCATION can name a location scenario that replaces the phone's own position.
 */
export function createPhoneServices(): Services {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8080`);
  const scenario = process.env.EXPO_PUBLIC_LOCATION;
  return scenario
    ? { ...services, location: new LocationStandIn(parseLocationScenario(scenario)) }
    : services;
}
