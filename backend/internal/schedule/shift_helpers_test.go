package schedule_test

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// testWeek is the Monday of the week that holds the test server's current time.
const testWeek = "2026-10-12"

// buildShiftRequest returns a request for fixture.Staff on Monday 18:00-02:00. A nil override removes its field.
func buildShiftRequest(fixture *testkit.Fixture, overrides testkit.Object) testkit.Object {
	request := testkit.Object{
		"venueId": fixture.VenueID, "userId": fixture.Staff.ID, "positionId": fixture.PositionID,
		"date": testWeek, "startTime": "18:00", "endTime": "02:00",
	}
	maps.Copy(request, overrides)
	maps.DeleteFunc(request, func(_ string, value any) bool { return value == nil })
	return request
}

func createDraft(fixture *testkit.Fixture, overrides testkit.Object) api.Shift {
	fixture.T.Helper()
	return testkit.Decode[api.Shift](fixture.Manager.Post("/shifts", buildShiftRequest(fixture, overrides)))
}

// insertEveningShift adds a shift of fixture.Staff at fixture.VenueID on Friday 16 October, 18:00-02:00.
func insertEveningShift(fixture *testkit.Fixture, status api.ShiftStatus) uuid.UUID {
	fixture.T.Helper()
	return fixture.InsertShift(fixture.Staff, fixture.VenueID, status, "2026-10-16 18:00", "2026-10-17 02:00")
}

func getShiftPath(shiftID uuid.UUID) string { return "/shifts/" + shiftID.String() }

func getShift(fixture *testkit.Fixture, shiftID uuid.UUID) api.Shift {
	fixture.T.Helper()
	return testkit.Decode[api.Shift](fixture.Owner.Get(getShiftPath(shiftID)))
}

func getWeek(fixture *testkit.Fixture, monday string) api.ScheduleWeek {
	fixture.T.Helper()
	return testkit.Decode[api.ScheduleWeek](fixture.Manager.Get(fmt.Sprintf("/shifts?venueId=%s&week=%s", fixture.VenueID, monday)))
}

func getStaffRow(fixture *testkit.Fixture) api.ScheduleEmployee {
	fixture.T.Helper()
	employees := getWeek(fixture, testWeek).Employees
	index := slices.IndexFunc(employees, func(employee api.ScheduleEmployee) bool { return employee.ID == fixture.Staff.ID })
	require.GreaterOrEqual(fixture.T, index, 0, "the week does not list fixture.Staff")
	return employees[index]
}

func publishWeek(fixture *testkit.Fixture) testkit.Response {
	return fixture.Manager.Post("/shifts/publish", testkit.Object{"venueId": fixture.VenueID, "week": testWeek})
}

func copyPreviousWeek(fixture *testkit.Fixture, monday string) api.CopyWeekResult {
	fixture.T.Helper()
	return testkit.Decode[api.CopyWeekResult](fixture.Manager.Post("/shifts/copy", testkit.Object{"venueId": fixture.VenueID, "week": monday}))
}

func countShifts(fixture *testkit.Fixture, status api.ShiftStatus) int {
	fixture.T.Helper()
	return testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM shifts WHERE org_id = $1 AND status = $2`, fixture.OrgID, status)
}

func listConflictTypes(conflicts []api.ShiftConflict) (types []api.ShiftConflictType) {
	for _, conflict := range conflicts {
		types = append(types, conflict.Type)
	}
	return types
}
