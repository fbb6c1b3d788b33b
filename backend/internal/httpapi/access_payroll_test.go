package httpapi_test

import (
	"net/http"

	"tapshift/backend/internal/testkit"
)

func init() {
	const period = "from=2026-10-05&to=2026-10-11"
	arrangeVenueReport := func(pathAndQuery string) func(*testkit.Fixture, *testkit.User) testkit.Request {
		return func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-05 10:00", "2026-10-05 18:00")
			return testkit.Request{Method: http.MethodGet, Path: pathAndQuery + "&venueId=" + fixture.VenueID.String()}
		}
	}
	registerOperations(map[string]operationCase{
		"getHoursReport":   {audience: managers, hasScopedID: true, arrange: arrangeVenueReport("/hours?" + period)},
		"listMissedShifts": {audience: managers, hasScopedID: true, arrange: arrangeVenueReport("/missed-shifts?" + period)},
		"getPayrollSheet":  {audience: managers, hasScopedID: true, arrange: arrangeVenueReport("/payroll/sheet?" + period)},
		"exportPayrollCsv": {audience: managers, hasScopedID: true, arrange: arrangeVenueReport("/payroll/csv?layout=entries&" + period)},
		"getEmployeeHours": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodGet, Path: "/hours/" + fixture.Staff.ID.String() + "?" + period}
		}},
		"getOwnHours": {audience: signedInUsers, arrange: func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request {
			fixture.InsertClosedEntry(caller, fixture.VenueID, "2026-10-05 10:00", "2026-10-05 18:00")
			return testkit.Request{Method: http.MethodGet, Path: "/me/hours?" + period}
		}},
		"lockPayroll": {audience: owners, arrange: func(*testkit.Fixture, *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodPost, Path: "/payroll/lock", Body: testkit.Object{"through": "2026-09-30"}}
		}},
		"reopenPayroll": {audience: owners, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			fixture.LockPayroll("2026-09-30")
			return testkit.Request{Method: http.MethodPost, Path: "/payroll/reopen", Body: testkit.Object{"reason": "Missed shift"}}
		}},
	})
}
