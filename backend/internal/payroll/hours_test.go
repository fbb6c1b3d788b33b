package payroll_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestGetHoursReport_45HoursAt10_Returns40Regular5OvertimeAnd475(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 5, "17:00")

	report := getReport(fixture.Manager, lastWeek)

	assert.Equal(t, []api.HoursRow{{
		UserID: fixture.Staff.ID, UserName: "Ana Staff", Active: true,
		RegularMinutes: 40 * 60, OvertimeMinutes: 5 * 60, CostCents: 47500, HourlyRatesCents: []int64{1000},
	}}, report.Rows)
	assert.Equal(t, api.HoursTotals{RegularMinutes: 40 * 60, OvertimeMinutes: 5 * 60, CostCents: 47500}, report.Totals)
}

func TestGetHoursReport_NightEntry_CountsElapsedMinutesOnClockInDate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	testCases := []struct {
		name, start, end, week string
		expectedMinutes        int
	}{
		{"DST ends", "2026-10-24 20:00", "2026-10-25 04:00", "from=2026-10-19&to=2026-10-25", 540},
		{"DST starts", "2026-03-28 20:00", "2026-03-29 04:00", "from=2026-03-23&to=2026-03-29", 420},
		{"Sunday to Monday", "2026-10-11 20:00", "2026-10-12 04:00", lastWeek, 480},
	}
	for _, testCase := range testCases {
		fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, testCase.start, testCase.end)

		assert.Equal(t, testCase.expectedMinutes, getReport(fixture.Manager, testCase.week).Totals.RegularMinutes, testCase.name)
	}
	assert.Empty(t, getReport(fixture.Manager, "from=2026-10-12&to=2026-10-18").Rows)
}

func TestGetHoursReport_EarlierWorkAtVenueOutsideScope_CountsTowardOvertimeOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.OtherVenueID, "2026-10-05", 3, "18:00")
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-08", 2, "18:00")

	assert.Equal(t, api.HoursTotals{RegularMinutes: 600, OvertimeMinutes: 600, CostCents: 25000}, getReport(fixture.Manager, lastWeek).Totals)
}

func TestGetHoursReport_NoVenueFilter_CoversAllVenuesOfOwner(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.OtherVenueID, "2026-10-05", 3, "18:00")
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-08", 2, "18:00")

	assert.EqualValues(t, 55000, getReport(fixture.Owner, lastWeek).Totals.CostCents)
	assert.EqualValues(t, 30000, getReport(fixture.Owner, lastWeek+"&venueId="+fixture.OtherVenueID.String()).Totals.CostCents)
}

func TestGetHoursReport_WeekSpansTwoMonths_AssignsOvertimeToLaterMonth(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-09-28", 5, "17:00")

	september := getReport(fixture.Manager, "from=2026-09-01&to=2026-09-30")
	october := getReport(fixture.Manager, "from=2026-10-01&to=2026-10-31")

	assert.Equal(t, api.HoursTotals{RegularMinutes: 27 * 60, CostCents: 27000}, september.Totals)
	assert.Equal(t, api.HoursTotals{RegularMinutes: 13 * 60, OvertimeMinutes: 5 * 60, CostCents: 20500}, october.Totals)
}

func TestGetHoursReport_RateChangesInPeriod_UsesAndListsBothRates(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertRate(fixture, fixture.Staff, "2026-10-15", 1200)
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-14", 1, "16:00")
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-16", 1, "16:00")

	row := getReport(fixture.Manager, "from=2026-10-12&to=2026-10-18").Rows[0]

	assert.EqualValues(t, 17600, row.CostCents)
	assert.Equal(t, []int64{1000, 1200}, row.HourlyRatesCents)
}

func TestGetHoursReport_EntriesInEveryStatus_CountsClosedAndCorrected(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 3, "09:00")
	fixture.Exec(`UPDATE time_entries SET status = 'corrected' WHERE work_date = '2026-10-06'`)
	fixture.Exec(`UPDATE time_entries SET status = 'voided' WHERE work_date = '2026-10-07'`)
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-08 08:00")

	assert.Equal(t, 120, getReport(fixture.Manager, lastWeek).Totals.RegularMinutes)
}

func TestGetHoursReport_DeactivatedUserAndVenue_KeepsTheirHours(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 1, "16:00")
	fixture.Staff.Deactivate()
	fixture.Exec(`UPDATE venues SET active = false`)

	assert.EqualValues(t, 8000, getReport(fixture.Owner, lastWeek).Totals.CostCents)
}

func TestGetHoursReport_TimezoneChanges_MovesNoEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-05 01:00", "2026-10-05 03:00")
	fixture.Exec(`UPDATE organizations SET timezone = 'America/New_York'`)

	assert.Equal(t, 120, getReport(fixture.Owner, lastWeek).Totals.RegularMinutes)
}

func TestGetHoursReport_DaysOffWithoutEntries_CountsApprovedDaysInPeriod(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-01", "2026-10-06")
	fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-08", "2026-10-08")
	sickID := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-11", "2026-10-13")
	fixture.Exec(`UPDATE day_off_requests SET type = 'sick' WHERE id = $1`, sickID)

	rows := getReport(fixture.Manager, lastWeek).Rows

	require.Len(t, rows, 1)
	assert.Equal(t, api.DayOffCounts{Vacation: 2, Sick: 1}, rows[0].DaysOff)
}

func TestGetHoursReport_OnlyOpenEntry_ReturnsRowAndUnreviewedItem(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-08 08:00")

	report := getReport(fixture.Manager, lastWeek)

	assert.Len(t, report.Rows, 1)
	require.Len(t, report.UnreviewedItems, 1)
	assert.Equal(t, entryID, report.UnreviewedItems[0].ID)
}

func TestGetHoursReport_AccentedAndLowercaseNames_SortsAlphabetically(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for _, name := range []string{"Zoe", "Émile", "ben"} {
		fixture.InsertClosedEntry(fixture.CreateUser(name, api.RoleStaff, fixture.VenueID), fixture.VenueID, "2026-10-05 10:00", "2026-10-05 12:00")
	}

	rows := getReport(fixture.Manager, lastWeek).Rows

	assert.Equal(t, []string{"ben", "Émile", "Zoe"}, []string{rows[0].UserName, rows[1].UserName, rows[2].UserName})
}

func TestGetHoursReport_367Days_NamesTheLimit(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	response := fixture.Manager.Get("/hours?from=2025-01-01&to=2026-01-02")

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "period_too_long").Message, "366")
}

func TestGetEmployeeHours_WorkAtTwoVenues_ListsOnlyEntriesInScopeWithTheirSplit(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.OtherVenueID, "2026-10-05", 4, "17:00")
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-09", 1, "17:00")

	hours := testkit.Decode[api.EmployeeHours](fixture.Manager.Get("/hours/" + fixture.Staff.ID.String() + "?" + lastWeek))

	require.Len(t, hours.Entries, 1)
	assert.Equal(t, 4*60, hours.Entries[0].RegularMinutes)
	assert.Equal(t, 5*60, hours.Entries[0].OvertimeMinutes)
	assert.Equal(t, getReport(fixture.Manager, lastWeek).Rows[0], hours.Row)
}

func TestGetEmployeeHours_EmployeeLeftVenue_StaysVisibleToItsManager(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 1, "16:00")
	fixture.Exec(`DELETE FROM user_venues WHERE user_id = $1`, fixture.Staff.ID)

	fixture.Manager.Get("/hours/" + fixture.Staff.ID.String() + "?" + lastWeek).RequireSuccess()
}

func TestGetEmployeeHours_PeriodAfterEmployeeLeftVenue_HidesDaysOff(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-09-01", 1, "16:00")
	fixture.Exec(`DELETE FROM user_venues WHERE user_id = $1 AND venue_id = $2`, fixture.Staff.ID, fixture.VenueID)
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-05", "2026-10-06")

	hours := testkit.Decode[api.EmployeeHours](fixture.Manager.Get("/hours/" + fixture.Staff.ID.String() + "?" + lastWeek))

	assert.Zero(t, hours.Row.DaysOff)
}

func TestGetOwnHours_OtherUsersHaveEntries_ReturnsOnlyOwn(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 5, "17:00")
	fixture.InsertClosedEntry(fixture.Manager, fixture.VenueID, "2026-10-05 10:00", "2026-10-05 18:00")

	hours := testkit.Decode[api.OwnHours](fixture.Staff.Get("/me/hours?" + lastWeek))

	assert.Len(t, hours.Entries, 5)
	assert.Equal(t, 40*60, hours.RegularMinutes)
	assert.Equal(t, 5*60, hours.OvertimeMinutes)
}

func TestGetOwnHours_UserLeftVenue_KeepsItsHours(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.OtherVenueID, "2026-10-05", 1, "16:00")
	fixture.Exec(`DELETE FROM user_venues WHERE venue_id = $1`, fixture.OtherVenueID)

	assert.Equal(t, 480, testkit.Decode[api.OwnHours](fixture.Staff.Get("/me/hours?"+lastWeek)).RegularMinutes)
}

func TestGetOwnHours_PendingRequest_IsListedForRequesterOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertPendingRequest(fixture, nil, "2026-10-06")

	assert.Len(t, testkit.Decode[api.OwnHours](fixture.Staff.Get("/me/hours?"+lastWeek)).PendingRequests, 1)
	assert.Empty(t, testkit.Decode[api.OwnHours](fixture.Manager.Get("/me/hours?"+lastWeek)).PendingRequests)
}
