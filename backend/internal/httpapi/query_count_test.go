package httpapi_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// createStaffedFixture returns a venue with employeeCount employees. Each has worked on Monday 5 October,
// and has up to five drafts in the week of 19 October, beside one unassigned draft per employee.
func createStaffedFixture(server *testkit.Server, employeeCount int) *testkit.Fixture {
	fixture := server.CreateFixture()
	for index := range employeeCount {
		user := fixture.CreateUser(fmt.Sprintf("Employee %d", index), api.RoleStaff, fixture.VenueID)
		fixture.InsertClosedEntry(user, fixture.VenueID, "2026-10-05 10:00", "2026-10-05 16:00")
		for day := 19; day <= 19+index%5; day++ {
			fixture.InsertShift(user, fixture.VenueID, api.ShiftStatusDraft, fmt.Sprintf("2026-10-%d 10:00", day), fmt.Sprintf("2026-10-%d 16:00", day))
		}
	}
	createUnassignedDrafts(fixture, employeeCount).RequireSuccess()
	return fixture
}

func createUnassignedDrafts(fixture *testkit.Fixture, draftCount int) testkit.Response {
	draft := testkit.Object{"venueId": fixture.VenueID, "positionId": fixture.PositionID, "date": "2026-10-25", "startTime": "10:00", "endTime": "16:00"}
	return fixture.Manager.Post("/shifts/batch", testkit.Object{"items": slices.Repeat([]any{draft}, draftCount)})
}

func TestOperations_TwentyTimesTheRows_RunAsManyQueries(t *testing.T) {
	t.Parallel()
	type sendFunc func(fixture *testkit.Fixture, rowCount int) testkit.Response
	sendGet := func(path string) sendFunc {
		return func(fixture *testkit.Fixture, _ int) testkit.Response { return fixture.Owner.Get(path) }
	}
	sendWeek := func(path, monday string) sendFunc {
		return func(fixture *testkit.Fixture, _ int) testkit.Response {
			return fixture.Manager.Post(path, testkit.Object{"venueId": fixture.VenueID, "week": monday})
		}
	}
	operations := map[string]sendFunc{
		"createShifts":     createUnassignedDrafts,
		"copyPreviousWeek": sendWeek("/shifts/copy", "2026-10-26"),
		"autoFillWeek":     sendWeek("/shifts/auto-fill", "2026-10-19"),
		"publishWeek":      sendWeek("/shifts/publish", "2026-10-19"),
		"clearDrafts":      sendWeek("/shifts/clear", "2026-10-19"),
		"getHoursReport":   sendGet("/hours?from=2026-10-05&to=2026-10-11"),
		"exportPayrollCsv": sendGet("/payroll/csv?layout=entries&from=2026-10-05&to=2026-10-11"),
		"getScheduleWeek": func(fixture *testkit.Fixture, _ int) testkit.Response {
			return fixture.Manager.Get(fmt.Sprintf("/shifts?venueId=%s&week=2026-10-19", fixture.VenueID))
		},
		"lockPayroll": func(fixture *testkit.Fixture, _ int) testkit.Response {
			return fixture.Owner.Post("/payroll/lock", testkit.Object{"through": "2026-10-11"})
		},
		"saveFinanceDay": func(fixture *testkit.Fixture, rowCount int) testkit.Response {
			expenses := slices.Repeat([]api.Expense{{Category: "drinks", AmountCents: 100}}, rowCount)
			return fixture.Manager.Put(fmt.Sprintf("/finance/%s_2026-10-05", fixture.VenueID), testkit.Object{"version": 0, "revenueCents": 100, "expenses": expenses})
		},
	}
	for name, send := range operations {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testkit.NewServer(t)
			countQueries := func(rowCount int) int {
				fixture := createStaffedFixture(server, rowCount)
				return server.CountQueries(func() { send(fixture, rowCount).RequireSuccess() })
			}

			assert.Equal(t, countQueries(1), countQueries(20))
		})
	}
}
