package timeclock_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestCreateManualEntry_ValidTimes_AddsEntryOnDateOfClockIn(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildManualEntry(fixture, fixture.Staff, "2026-10-11 20:00", "2026-10-12 04:00")

	entry := testkit.Decode[api.TimeEntry](fixture.Manager.Post("/time-entries/manual", request))

	assert.Equal(t, api.TimeEntryStatusCorrected, entry.Status)
	assert.Equal(t, testkit.ParseDate("2026-10-11"), entry.WorkDate)
}

func TestCreateManualEntry_ValidTimes_NotifiesEmployee(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Manager.Post("/time-entries/manual", buildManualEntry(fixture, fixture.Staff, "2026-10-13 10:00", "2026-10-13 18:00")).RequireSuccess()

	assert.Equal(t, []string{"timeEntryAdded"}, fixture.Staff.ListNotificationKinds())
}

func TestCreateManualEntry_RepeatedClientID_ReturnsFirstEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildManualEntry(fixture, fixture.Staff, "2026-10-13 10:00", "2026-10-13 18:00")
	request.ClientID = new(uuid.New())
	first := testkit.Decode[api.TimeEntry](fixture.Manager.Post("/time-entries/manual", request))

	second := testkit.Decode[api.TimeEntry](fixture.Manager.Post("/time-entries/manual", request))

	assert.Equal(t, first, second)
}

func TestCreateManualEntry_TwoOverlappedShifts_LinksLongerOverlap(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-13 07:00", "2026-10-13 11:00")
	shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-13 11:00", "2026-10-13 18:00")
	request := buildManualEntry(fixture, fixture.Staff, "2026-10-13 10:00", "2026-10-13 18:00")

	entry := testkit.Decode[api.TimeEntry](fixture.Manager.Post("/time-entries/manual", request))

	assert.Equal(t, &shiftID, entry.ShiftID)
}

func TestCreateManualEntry_EmployeeHasLeft_AddsEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertYesterdayEntry(fixture, fixture.Staff)
	fixture.Staff.Deactivate()
	fixture.Exec(`DELETE FROM user_venues WHERE user_id = $1`, fixture.Staff.ID)

	fixture.Manager.Post("/time-entries/manual", buildManualEntry(fixture, fixture.Staff, "2026-10-12 10:00", "2026-10-12 18:00")).RequireSuccess()
}

func TestCreateManualEntry_FormerMemberWithoutHours_AddsEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	moved := fixture.CreateUser("Ben", api.RoleStaff, fixture.OtherVenueID)
	fixture.Exec(`INSERT INTO user_venue_history VALUES ($1, '2026-10-13', ARRAY[$2::uuid])`, moved.ID, fixture.VenueID)

	fixture.Manager.Post("/time-entries/manual", buildManualEntry(fixture, moved, "2026-10-13 10:00", "2026-10-13 18:00")).RequireSuccess()
}

func TestCreateManualEntry_EmployeeOfAnotherVenue_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildManualEntry(fixture, fixture.CreateUser("Ben", api.RoleStaff, fixture.OtherVenueID), "2026-10-13 10:00", "2026-10-13 18:00")

	fixture.Manager.Post("/time-entries/manual", request).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateManualEntry_ManagerForSelf_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildManualEntry(fixture, fixture.Manager, "2026-10-13 10:00", "2026-10-13 18:00")

	fixture.Manager.Post("/time-entries/manual", request).RequireError(http.StatusForbidden, "own_time_entry")
}

func TestCreateManualEntry_OwnerForSelf_AddsEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Owner.Post("/time-entries/manual", buildManualEntry(fixture, fixture.Owner, "2026-10-13 10:00", "2026-10-13 18:00")).RequireSuccess()
}

func TestCreateManualEntry_OverlapsEntryAtAnotherVenue_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.OtherVenueID, "2026-10-13 17:00", "2026-10-13 22:00")
	request := buildManualEntry(fixture, fixture.Staff, "2026-10-13 10:00", "2026-10-13 18:00")

	fixture.Manager.Post("/time-entries/manual", request).RequireError(http.StatusConflict, "correction_overlap")
}

func TestCreateManualEntry_LockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-13")
	request := buildManualEntry(fixture, fixture.Staff, "2026-10-13 22:00", "2026-10-14 04:00")

	fixture.Owner.Post("/time-entries/manual", request).RequireError(http.StatusConflict, "payroll_locked")
}

func TestCreateManualEntry_BlankReason_FailsValidation(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildManualEntry(fixture, fixture.Staff, "2026-10-13 10:00", "2026-10-13 18:00")
	request.Reason = " "

	body := fixture.Manager.Post("/time-entries/manual", request).RequireError(http.StatusUnprocessableEntity, "validation_failed")

	assert.Contains(t, body.Fields, "reason")
}

func TestCreateManualEntry_InvalidTimes_NamesRuleAndField(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	testCases := []struct{ start, end, expectedCode, expectedField string }{
		{"2026-10-13 10:00", "2026-10-13 10:00", "correction_order", "clockOutAt"},
		{"2026-10-12 10:00", "2026-10-13 10:01", "correction_too_long", "clockOutAt"},
		{"2026-10-14 10:00", "2026-10-14 12:06", "correction_in_future", "clockOutAt"},
		{"2026-10-14 13:00", "2026-10-14 14:00", "correction_in_future", "clockInAt"},
		{"2000-01-01 10:00", "2000-01-01 18:00", "correction_too_old", "clockInAt"},
	}

	for _, testCase := range testCases {
		response := fixture.Manager.Post("/time-entries/manual", buildManualEntry(fixture, fixture.Staff, testCase.start, testCase.end))

		assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, testCase.expectedCode).Fields, testCase.expectedField)
	}
}

func TestListEntryEmployees_Manager_ListsFormerEmployeesLastAndOmitsSelf(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.CreateUser("Aaron Former", api.RoleStaff, fixture.VenueID).Deactivate()
	fixture.CreateUser("Ben Elsewhere", api.RoleStaff, fixture.OtherVenueID)

	employees := testkit.Decode[api.EntryEmployeeList](fixture.Manager.Get("/time-entries/employees?venueId=" + fixture.VenueID.String())).Items

	var names []string
	for _, employee := range employees {
		names = append(names, employee.DisplayName)
	}
	assert.Equal(t, []string{"Ana Staff", "Olivia Owner", "Aaron Former"}, names)
}
