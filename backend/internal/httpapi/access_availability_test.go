package httpapi_test

import (
	"net/http"

	"tapshift/backend/internal/testkit"
)

func init() {
	registerOperations(map[string]operationCase{
		"getOwnAvailability": {audience: signedInUsers, arrange: arrangeGet("/me/availability")},
		"replaceOwnAvailability": {audience: signedInUsers, arrange: func(*testkit.Fixture, *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPut, Path: "/me/availability", Body: testkit.Object{
				"unavailablePeriods":     []testkit.Object{{"weekday": 2, "startTime": "08:00", "endTime": "14:00"}},
				"preferredWeeklyMinutes": 1200,
			}}
		}},
		"autoFillWeek": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/shifts/auto-fill", Body: testkit.Object{"venueId": fixture.VenueID, "week": "2026-10-19"}}
		}},
		"undoAutoFill": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, "draft", "2026-10-19 18:00", "2026-10-20 02:00")
			return testkit.Request{Method: http.MethodPost, Path: "/shifts/auto-fill/undo", Body: testkit.Object{
				"venueId": fixture.VenueID, "week": "2026-10-19", "assigned": []testkit.Object{{"id": shiftID, "version": 1}},
			}}
		}},
	})
}
