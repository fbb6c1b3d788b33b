import type { Schemas } from '../api/types';

type Geofence = Pick<Schemas['Venue'], 'latitude' | 'longitude' | 'geofenceRadiusM'>;

export type GeofenceResult = 'accepted' | 'accuracyTooLow' | 'tooFar';

export const MAX_ACCURACY_M = 100;
const EARTH_RADIUS_M = 6_371_000;

/** Returns the haversine distance from `fix` to `venue`, with the values that it is compared to. */
export function measureFix(venue: Geofence, fix: Schemas['LocationFix']): Schemas['FixMeasurement'] {
  const latitudeSine = Math.sin(toRadians(fix.latitude - venue.latitude) / 2);
  const longitudeSine = Math.sin(toRadians(fix.longitude - venue.longitude) / 2);
  const haversine =
    latitudeSine ** 2 +
    Math.cos(toRadians(venue.latitude)) * Math.cos(toRadians(fix.latitude)) * longitudeSine ** 2;
  // Rounding can take haversine above 1 near the antipode, where asin returns NaN.
  const distanceM = 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
  return { distanceM, accuracyM: fix.accuracyM, geofenceRadiusM: venue.geofenceRadiusM };
}

/** Repeats the server's clock-in acceptance rule, so that it also applies offline. */
export function evaluateGeofence(measurement: Schemas['FixMeasurement']): GeofenceResult {
  if (measurement.accuracyM > MAX_ACCURACY_M) return 'accuracyTooLow';
  return isOutsideGeofence(measurement) ? 'tooFar' : 'accepted';
}

/** Caps the accuracy at MAX_ACCURACY_M, as the server does when it flags a clock-out as off-site. */
export function isOutsideGeofence({
  distanceM,
  accuracyM,
  geofenceRadiusM,
}: Schemas['FixMeasurement']): boolean {
  return distanceM > geofenceRadiusM + Math.min(accuracyM, MAX_ACCURACY_M);
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
