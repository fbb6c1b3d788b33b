package httpapi_test

import (
	"net/http"

	"tapshift/backend/internal/testkit"
)

func init() {
	registerOperations(map[string]operationCase{
		"listOwnDayOffs": {audience: signedInUsers, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			fixture.InsertDayOff(caller, "pending", "2026-10-20", "2026-10-22")
			return testkit.Request{Method: http.MethodGet, Path: "/me/day-offs"}
		}},
		"listDayOffs": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")
			return testkit.Request{Method: http.MethodGet, Path: "/day-offs?venueId=" + fixture.VenueID.String()}
		}},
		"createDayOff": {audience: signedInUsers, arrange: func(*testkit.Fixture, *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/day-offs", Body: testkit.Object{"from": "2026-10-20", "to": "2026-10-22", "type": "vacation"}}
		}},
		"getDayOff": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			id := fixture.InsertDayOff(caller, "pending", "2026-10-20", "2026-10-22")
			return testkit.Request{Method: http.MethodGet, Path: "/day-offs/" + id.String()}
		}},
		"updateDayOff": {audience: signedInUsers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			id := fixture.InsertDayOff(caller, "pending", "2026-10-20", "2026-10-22")
			return testkit.Request{Method: http.MethodPatch, Path: "/day-offs/" + id.String(), Body: testkit.Object{"status": "cancelled"}}
		}},
		"recordAbsence": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			body := testkit.Object{"userId": fixture.Staff.ID, "from": "2026-10-14", "to": "2026-10-14", "type": "sick"}
			return testkit.Request{Method: http.MethodPost, Path: "/absences", Body: body}
		}},
	})
}
