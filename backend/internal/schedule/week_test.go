package schedule_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestGetWeek_DateIsNotMonday_ReturnsError(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Get("/shifts?week=2026-10-13&venueId="+fixture.VenueID.String()).RequireError(http.StatusUnprocessableEntity, "week_not_monday")
}

func TestGetWeek_SundayNightShift_BelongsToWeekOfItsStart(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"date": "2026-10-11", "startTime": "20:00", "endTime": "04:00"})

	assert.Equal(t, 480, getWeek(fixture, "2026-10-05").Totals.PlannedMinutes)
	assert.Zero(t, getWeek(fixture, testWeek).Totals.PlannedMinutes)
}

func TestGetWeek_ShiftOfPreviousSundayOverlapsMonday_ReportsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, testkit.Object{"date": "2026-10-11", "startTime": "22:00", "endTime": "08:00"})
	createDraft(fixture, testkit.Object{"startTime": "07:00", "endTime": "15:00"})

	assert.Len(t, getWeek(fixture, testWeek).Items[0].Conflicts, 1)
}

func TestGetWeek_FortyFiveHours_PricesOvertime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for day := 12; day <= 16; day++ {
		createDraft(fixture, testkit.Object{"date": fmt.Sprintf("2026-10-%d", day), "startTime": "09:00", "endTime": "18:00"})
	}

	week := getWeek(fixture, testWeek)

	assert.Equal(t, api.ScheduleTotals{PlannedMinutes: 45 * 60, OvertimeMinutes: 5 * 60, CostCents: 47500}, week.Totals)
	assert.Equal(t, []api.ShiftWarning{{Type: api.ShiftWarningTypeOvertime, DurationMinutes: new(5 * 60)}}, week.Items[4].Warnings)
}

func TestGetWeek_ThirtyHoursAtAnotherVenueFirst_ChargesOvertimeToThisVenue(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for day := 12; day <= 14; day++ {
		date := fmt.Sprintf("2026-10-%d", day)
		fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusPublished, date+" 08:00", date+" 18:00")
	}
	createDraft(fixture, testkit.Object{"date": "2026-10-15", "startTime": "08:00", "endTime": "18:00"})
	createDraft(fixture, testkit.Object{"date": "2026-10-16", "startTime": "08:00", "endTime": "18:00"})

	assert.Equal(t, api.ScheduleTotals{PlannedMinutes: 20 * 60, OvertimeMinutes: 10 * 60, CostCents: 25000}, getWeek(fixture, testWeek).Totals)
	assert.Equal(t, 50*60, getStaffRow(fixture).PlannedMinutes)
}

func TestGetWeek_ShiftAtAnotherVenue_ShowsOnlyItsTimes(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusPublished, "2026-10-16 12:00", "2026-10-16 20:00")
	insertEveningShift(fixture, api.ShiftStatusDraft)

	body := string(fixture.Manager.Get(fmt.Sprintf("/shifts?venueId=%s&week=%s", fixture.VenueID, testWeek)).Body)

	assert.NotRegexp(t, fmt.Sprintf("%s|%s|Corner", shiftID, fixture.OtherVenueID), body)
	assert.Equal(t, []api.BusyPeriod{{
		Date: testkit.ParseDate("2026-10-16"), StartAt: testkit.ParseInstant("2026-10-16 12:00"), EndAt: testkit.ParseInstant("2026-10-16 20:00"),
	}}, getStaffRow(fixture).BusyPeriods)
}

func TestGetWeek_DayOffRequests_ListsApprovedAndPending(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-10", "2026-10-12")
	fixture.InsertDayOff(fixture.Staff, "rejected", "2026-10-14", "2026-10-14")
	fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-16", "2026-10-16")

	assert.Equal(t, []api.ScheduleDayOff{
		{From: testkit.ParseDate("2026-10-10"), To: testkit.ParseDate("2026-10-12"), IsApproved: true},
		{From: testkit.ParseDate("2026-10-16"), To: testkit.ParseDate("2026-10-16")},
	}, getStaffRow(fixture).DayOffs)
}

func TestGetWeek_EmployeeWithTwoPositions_ListsMostWorkedFirst(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	waiterID := fixture.GetPositionID("Waiter")
	fixture.Exec(`INSERT INTO user_positions VALUES ($1, $2)`, fixture.Staff.ID, waiterID)
	createDraft(fixture, testkit.Object{"date": "2026-10-06", "positionId": waiterID})

	assert.Equal(t, []uuid.UUID{waiterID, fixture.PositionID}, getStaffRow(fixture).PositionIds)
}

func TestGetWeek_DeactivatedEmployee_FlagsOnlyFutureShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-12 08:00", "2026-10-12 16:00")
	insertEveningShift(fixture, api.ShiftStatusPublished)
	fixture.Staff.Deactivate()

	shifts := getWeek(fixture, testWeek).Items

	assert.Empty(t, shifts[0].Conflicts)
	assert.Equal(t, []api.ShiftConflictType{api.ShiftConflictTypeEmployeeLeft}, listConflictTypes(shifts[1].Conflicts))
}
