package schedule_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func createLockedFixture(t *testing.T) *testkit.Fixture {
	t.Helper()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-11")
	return fixture
}

func TestRecordAbsence_StartsOnLockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)

	response := fixture.Manager.Post("/absences", testkit.Object{"userId": fixture.Staff.ID, "from": "2026-10-11", "to": "2026-10-12", "type": "sick"})

	response.RequireError(http.StatusConflict, "payroll_locked")
}

func TestUpdateDayOff_ApprovalOfLockedDays_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-10", "2026-10-11")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved).RequireError(http.StatusConflict, "payroll_locked")
}

func TestUpdateDayOff_ApprovalSpansLock_NamesFirstDateToRecord(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-11", "2026-10-20")

	body := setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved).RequireError(http.StatusUnprocessableEntity, "day_off_partly_locked")

	assert.Regexp(t, `record an absence from [^,]*12`, body.Message)
}

func TestUpdateDayOff_RevocationOfLockedDays_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-10", "2026-10-11")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusCancelled).RequireError(http.StatusConflict, "payroll_locked")
}

func TestUpdateDayOff_RevocationSpansLock_KeepsLockedDaysApproved(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-08", "2026-10-20")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusCancelled).RequireSuccess()

	var periods []string
	for _, dayOff := range testkit.Decode[api.DayOffList](fixture.Staff.Get("/me/day-offs")).Items {
		periods = append(periods, fmt.Sprintf("%s %s %s", dayOff.From, dayOff.To, dayOff.Status))
	}
	assert.ElementsMatch(t, []string{"2026-10-08 2026-10-11 approved", "2026-10-12 2026-10-20 cancelled"}, periods)
}

func TestUpdateDayOff_RevocationSpansLockAndIsRepeated_NotifiesRequesterOnce(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-08", "2026-10-20")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusCancelled).RequireSuccess()
	setDayOffStatus(fixture.Manager, id, api.DayOffStatusCancelled).RequireSuccess()

	assert.Equal(t, []string{"dayOffPartlyRevoked"}, fixture.Staff.ListNotificationKinds())
}

func TestUpdateDayOff_RejectionStartsOnLockedDate_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-11", "2026-10-12")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusRejected).RequireSuccess()
}
