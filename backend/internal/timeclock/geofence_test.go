package timeclock_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/timeclock"
)

func TestEvaluateGeofence_SharedCases_MatchExpectedResults(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("testdata/geofence_cases.json")
	require.NoError(t, err)
	var cases []struct {
		Name              string
		Venue             api.Venue
		Fix               api.LocationFix
		ExpectedDistanceM float64
		ExpectedResult    timeclock.GeofenceResult
	}
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			measurement := timeclock.MeasureFix(testCase.Venue, testCase.Fix)

			assert.InDelta(t, testCase.ExpectedDistanceM, measurement.DistanceM, 0.5)
			assert.Equal(t, testCase.ExpectedResult, timeclock.EvaluateGeofence(measurement))
		})
	}
}
