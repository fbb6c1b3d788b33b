package timeclock_test

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
	"tapshift/backend/internal/timeclock"
)

const (
	clockInPath  = "/time-entries"
	clockOutPath = "/time-entries/clock-out"
)

var (
	fix80MAway  = api.LocationFix{Latitude: 52.52072, Longitude: testkit.VenueLongitude, AccuracyM: 20}
	fix900MAway = api.LocationFix{Latitude: 52.528094, Longitude: testkit.VenueLongitude, AccuracyM: 20}
)

// buildClockIn returns a valid clock-in at fixture.VenueID, made at deviceTime and sent now.
func buildClockIn(fixture *testkit.Fixture, deviceTime string) api.ClockInRequest {
	return api.ClockInRequest{
		ClientID: uuid.New(), VenueID: fixture.VenueID, DeviceTime: testkit.ParseInstant(deviceTime), SentAt: fixture.Now(), Fix: fix80MAway,
	}
}

// buildClockOut returns a valid clock-out of entry, made at deviceTime and sent now.
func buildClockOut(fixture *testkit.Fixture, entry api.TimeEntry, deviceTime string) api.ClockOutRequest {
	return api.ClockOutRequest{
		ClientID: uuid.New(), EntryClientID: entry.ClientID, DeviceTime: testkit.ParseInstant(deviceTime), SentAt: fixture.Now(), Fix: fix80MAway,
	}
}

func clockInStaff(fixture *testkit.Fixture, deviceTime string) api.TimeEntry {
	fixture.T.Helper()
	return testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockInPath, buildClockIn(fixture, deviceTime)))
}

func clockOutStaff(fixture *testkit.Fixture, entry api.TimeEntry, deviceTime string) api.TimeEntry {
	fixture.T.Helper()
	return testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, buildClockOut(fixture, entry, deviceTime)))
}

func reloadClockEntry(fixture *testkit.Fixture, entry api.TimeEntry) api.TimeEntry {
	fixture.T.Helper()
	stored, err := timeclock.LoadEntry(fixture.T.Context(), fixture.DB, fixture.OrgID, entry.ID)
	require.NoError(fixture.T, err)
	return stored
}

func countStoredEntries(fixture *testkit.Fixture) int {
	fixture.T.Helper()
	return testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM time_entries`)
}
