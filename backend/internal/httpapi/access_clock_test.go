package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func init() {
	fix := api.LocationFix{Latitude: testkit.VenueLatitude, Longitude: testkit.VenueLongitude, AccuracyM: 20}
	registerOperations(map[string]operationCase{
		"clockIn": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/time-entries", Body: api.ClockInRequest{
				ClientID: uuid.New(), VenueID: fixture.VenueID, DeviceTime: fixture.Now(), SentAt: fixture.Now(), Fix: fix,
			}}
		}},
		"clockOut": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			entryID := fixture.InsertOpenEntry(caller, fixture.VenueID, "2026-10-14 08:00")
			entryClientID := testkit.QueryValue[uuid.UUID](fixture.Server, `SELECT client_id FROM time_entries WHERE id = $1`, entryID)
			return testkit.Request{Method: http.MethodPost, Path: "/time-entries/clock-out", Body: api.ClockOutRequest{
				ClientID: uuid.New(), EntryClientID: entryClientID, DeviceTime: fixture.Now(), SentAt: fixture.Now(), Fix: fix,
			}}
		}},
		"getClockState": {audience: signedInUsers, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			fixture.InsertOpenEntry(caller, fixture.VenueID, "2026-10-14 08:00")
			return testkit.Request{Method: http.MethodGet, Path: "/me/clock"}
		}},
	})
}
