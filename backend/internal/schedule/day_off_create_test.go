package schedule_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func buildDayOffBody(from, to string) testkit.Object {
	return testkit.Object{"from": from, "to": to, "type": "vacation"}
}

func buildAbsenceBody(user *testkit.User, date string) testkit.Object {
	return testkit.Object{"userId": user.ID, "from": date, "to": date, "type": "sick"}
}

func TestCreateDayOff_OneDay_StoresPendingRequestOnThatDate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	dayOff := testkit.Decode[api.DayOff](fixture.Staff.Post("/day-offs", buildDayOffBody("2026-10-16", "2026-10-16")))

	assert.Equal(t, api.DayOffStatusPending, dayOff.Status)
	assert.Equal(t, "2026-10-16", dayOff.From.String())
	assert.Equal(t, "2026-10-16", dayOff.To.String())
}

func TestCreateDayOff_ThirtyDaysInclusive_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Staff.Post("/day-offs", buildDayOffBody("2026-11-01", "2026-11-30")).RequireSuccess()
}

func TestCreateDayOff_ThirtyOneDays_ReturnsPeriodTooLong(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Staff.Post("/day-offs", buildDayOffBody("2026-11-01", "2026-12-01")).RequireError(http.StatusUnprocessableEntity, "period_too_long")
}

func TestCreateDayOff_ToBeforeFrom_ReturnsPeriodReversed(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Staff.Post("/day-offs", buildDayOffBody("2026-11-02", "2026-11-01")).RequireError(http.StatusUnprocessableEntity, "period_reversed")
}

func TestCreateDayOff_ReasonOverLimit_ReturnsFieldError(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	body := buildDayOffBody("2026-11-01", "2026-11-01")
	body["reason"] = strings.Repeat("a", 2001)

	refusal := fixture.Staff.Post("/day-offs", body).RequireError(http.StatusUnprocessableEntity, "validation_failed")

	assert.Contains(t, refusal.Fields, "reason")
}

func TestCreateDayOff_OverlapsPendingOrApprovedRequest_ReturnsConflict(t *testing.T) {
	t.Parallel()
	for _, status := range []string{"pending", "approved"} {
		t.Run(status, func(t *testing.T) {
			fixture := testkit.NewServer(t).CreateFixture()
			fixture.InsertDayOff(fixture.Staff, status, "2026-10-20", "2026-10-22")

			refusal := fixture.Staff.Post("/day-offs", buildDayOffBody("2026-10-22", "2026-10-24")).RequireError(http.StatusConflict, "day_off_overlap")

			assert.Contains(t, refusal.Message, "20 October 2026")
		})
	}
}

func TestCreateDayOff_OverlapsRejectedAndCancelledRequests_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.Staff, "rejected", "2026-10-20", "2026-10-22")
	fixture.InsertDayOff(fixture.Staff, "cancelled", "2026-10-20", "2026-10-22")

	fixture.Staff.Post("/day-offs", buildDayOffBody("2026-10-20", "2026-10-22")).RequireSuccess()
}

func TestCreateDayOff_RepeatedClientID_ReturnsFirstRequest(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	body := buildDayOffBody("2026-10-20", "2026-10-22")
	body["clientId"] = uuid.New()
	first := testkit.Decode[api.DayOff](fixture.Staff.Post("/day-offs", body))

	second := testkit.Decode[api.DayOff](fixture.Staff.Post("/day-offs", body))

	assert.Equal(t, first.ID, second.ID)
	assert.Len(t, fixture.Manager.ListNotificationKinds(), 1)
}

func TestCreateDayOff_RequesterAtTwoVenues_NotifiesManagersOfBoth(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	otherManager := fixture.CreateUser("Omar Manager", api.RoleManager, fixture.OtherVenueID)

	fixture.Staff.Post("/day-offs", buildDayOffBody("2026-10-20", "2026-10-22")).RequireSuccess()

	assert.Equal(t, []string{"dayOffRequested"}, fixture.Manager.ListNotificationKinds())
	assert.Equal(t, []string{"dayOffRequested"}, otherManager.ListNotificationKinds())
	assert.Empty(t, fixture.Owner.ListNotificationKinds())
}

func TestCreateDayOff_OnlyManagerOfVenue_NotifiesOwner(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Post("/day-offs", buildDayOffBody("2026-10-20", "2026-10-22")).RequireSuccess()

	assert.Equal(t, []string{"dayOffRequested"}, fixture.Owner.ListNotificationKinds())
}

func TestRecordAbsence_EmployeeWithShift_ApprovesAndReturnsShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 18:00", "2026-10-15 02:00")

	dayOff := testkit.Decode[api.DayOff](fixture.Manager.Post("/absences", buildAbsenceBody(fixture.Staff, "2026-10-14")))

	assert.Equal(t, api.DayOffStatusApproved, dayOff.Status)
	require.Len(t, dayOff.Impact.Shifts, 1)
	assert.Equal(t, shiftID, dayOff.Impact.Shifts[0].ID)
}

func TestRecordAbsence_Employee_NotifiesEmployee(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Post("/absences", buildAbsenceBody(fixture.Staff, "2026-10-14")).RequireSuccess()

	assert.Equal(t, []string{"dayOffRecorded"}, fixture.Staff.ListNotificationKinds())
}

func TestRecordAbsence_ManagerForThemselves_ReturnsForbidden(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Post("/absences", buildAbsenceBody(fixture.Manager, "2026-10-14")).RequireError(http.StatusForbidden, "day_off_own_decision")
}

func TestRecordAbsence_DeactivatedEmployee_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Staff.Deactivate()

	fixture.Manager.Post("/absences", buildAbsenceBody(fixture.Staff, "2026-10-14")).RequireError(http.StatusNotFound, "not_found")
}

func TestRecordAbsence_Employee_IsMarkedAsRecorded(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	dayOff := testkit.Decode[api.DayOff](fixture.Manager.Post("/absences", buildAbsenceBody(fixture.Staff, "2026-10-14")))

	assert.True(t, dayOff.IsRecorded)
}
