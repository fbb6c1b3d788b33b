package httpapi_test

import (
	"net/http"

	"tapshift/backend/internal/testkit"
)

func init() {
	const period = "from=2026-10-01&to=2026-10-14"
	getDayPath := func(fixture *testkit.Fixture) string { return "/finance/" + fixture.VenueID.String() + "_2026-10-13" }

	registerOperations(map[string]operationCase{
		"listFinanceDays": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodGet, Path: "/finance?" + period + "&venueId=" + fixture.VenueID.String()}
		}},
		"compareVenueFinances": {audience: owners, arrange: arrangeGet("/finance/comparison?" + period)},
		"getFinanceDay": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodGet, Path: getDayPath(fixture)}
		}},
		"saveFinanceDay": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			body := testkit.Object{"revenueCents": 120000, "expenses": []testkit.Object{}, "version": 0}
			return testkit.Request{Method: http.MethodPut, Path: getDayPath(fixture), Body: body}
		}},
		"clearFinanceDay": {audience: managers, hasScopedID: true, arrange: func(fixture *testkit.Fixture, _ *testkit.User) testkit.Request {
			return testkit.Request{Method: http.MethodDelete, Path: getDayPath(fixture) + "?version=1"}
		}},
	})
}
