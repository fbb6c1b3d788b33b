package httpapi_test

import (
	"fmt"
	"net/http"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// arrangeShiftRequest returns an arrange function for a request about a stored shift of the caller.
// pathFormat receives the shift's id.
func arrangeShiftRequest(status api.ShiftStatus, method, pathFormat string, body any) func(*testkit.Fixture, *testkit.User) testkit.Request {
	return func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
		shiftID := fixture.InsertShift(caller, fixture.VenueID, status, "2026-10-14 18:00", "2026-10-15 02:00")
		return testkit.Request{Method: method, Path: fmt.Sprintf(pathFormat, shiftID), Body: body}
	}
}

func arrangeWeekRequest(path string) func(*testkit.Fixture, *testkit.User) testkit.Request {
	return func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
		return testkit.Request{Method: http.MethodPost, Path: path, Body: testkit.Object{"venueId": fixture.VenueID, "week": "2026-10-12"}}
	}
}

func buildShiftBody(fixture *testkit.Fixture) testkit.Object {
	return testkit.Object{
		"venueId": fixture.VenueID, "userId": fixture.Staff.ID, "positionId": fixture.PositionID,
		"date": "2026-10-14", "startTime": "18:00", "endTime": "02:00", "note": "Terrace",
	}
}

func init() {
	registerOperations(map[string]operationCase{
		"getScheduleWeek": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodGet, Path: "/shifts?week=2026-10-12&venueId=" + fixture.VenueID.String()}
		}},
		"createShift": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/shifts", Body: buildShiftBody(fixture)}
		}},
		"createShifts": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/shifts/batch", Body: testkit.Object{"items": []any{buildShiftBody(fixture)}}}
		}},
		"copyPreviousWeek": {audience: managers, hasScopedID: true, arrange: arrangeWeekRequest("/shifts/copy")},
		"clearDrafts":      {audience: managers, hasScopedID: true, arrange: arrangeWeekRequest("/shifts/clear")},
		"publishWeek":      {audience: managers, hasScopedID: true, arrange: arrangeWeekRequest("/shifts/publish")},
		"getShift": {audience: signedInUsers, hasScopedID: true,
			arrange: arrangeShiftRequest(api.ShiftStatusPublished, http.MethodGet, "/shifts/%s", nil)},
		"updateShift": {audience: managers, hasScopedID: true,
			arrange: arrangeShiftRequest(api.ShiftStatusPublished, http.MethodPatch, "/shifts/%s", testkit.Object{"version": 1, "note": "Terrace"})},
		"deleteDraft": {audience: managers, hasScopedID: true,
			arrange: arrangeShiftRequest(api.ShiftStatusDraft, http.MethodDelete, "/shifts/%s?version=1", nil)},
		"cancelShift": {audience: managers, hasScopedID: true,
			arrange: arrangeShiftRequest(api.ShiftStatusPublished, http.MethodPost, "/shifts/%s/cancel", testkit.Object{"version": 1})},
		"listShiftCandidates": {audience: managers, hasScopedID: true,
			arrange: arrangeShiftRequest(api.ShiftStatusPublished, http.MethodGet, "/shifts/%s/candidates", nil)},
	})
}
