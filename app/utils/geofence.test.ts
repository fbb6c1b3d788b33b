import geofenceCases from '../../backend/internal/timeclock/testdata/geofence_cases.json';
import { evaluateGeofence, measureFix } from './geofence';

describe('evaluateGeofence', () => {
  it.each(geofenceCases)(
    'agrees with the server: $name',
    ({ venue, fix, expectedDistanceM, expectedResult }) => {
      const measurement = measureFix(venue, fix);

      expect(Math.round(measurement.distanceM)).toBe(expectedDistanceM);
      expect(evaluateGeofence(measurement)).toBe(expectedResult);
    },
  );
});
