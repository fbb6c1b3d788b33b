package timeclock

import (
	"math"

	"tapshift/backend/api"
)

const (
	earthRadiusM = 6_371_000
	maxAccuracyM = 100
)

// GeofenceResult is the outcome of the clock-in acceptance rule.
type GeofenceResult string

// The values of GeofenceResult.
const (
	GeofenceAccepted       GeofenceResult = "accepted"
	GeofenceAccuracyTooLow GeofenceResult = "accuracyTooLow"
	GeofenceTooFar         GeofenceResult = "tooFar"
)

// MeasureFix returns the haversine distance from fix to venue, with the values that it is compared to.
func MeasureFix(venue api.Venue, fix api.LocationFix) api.FixMeasurement {
	latitudeSine := math.Sin(toRadians(fix.Latitude-venue.Latitude) / 2)
	longitudeSine := math.Sin(toRadians(fix.Longitude-venue.Longitude) / 2)
	haversine := latitudeSine*latitudeSine +
		math.Cos(toRadians(venue.Latitude))*math.Cos(toRadians(fix.Latitude))*longitudeSine*longitudeSine
	// Rounding can take haversine above 1 near the antipode, where Asin returns NaN.
	distanceM := 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
	return api.FixMeasurement{DistanceM: distanceM, AccuracyM: fix.AccuracyM, GeofenceRadiusM: venue.GeofenceRadiusM}
}

// EvaluateGeofence applies the clock-in acceptance rule. The app repeats it in app/utils/geofence.ts,
// and testdata/geofence_cases.json tests both.
func EvaluateGeofence(measurement api.FixMeasurement) GeofenceResult {
	switch {
	case measurement.AccuracyM > maxAccuracyM:
		return GeofenceAccuracyTooLow
	case isOutsideGeofence(measurement):
		return GeofenceTooFar
	default:
		return GeofenceAccepted
	}
}

// isOutsideGeofence caps the accuracy at maxAccuracyM, so that a coarse fix cannot hide an off-site clock-out.
func isOutsideGeofence(measurement api.FixMeasurement) bool {
	return measurement.DistanceM > float64(measurement.GeofenceRadiusM)+min(measurement.AccuracyM, maxAccuracyM)
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }
