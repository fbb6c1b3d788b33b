package schedule_test

import (
	"net/http"
	"testing"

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

func TestUpdateDayOff_ApprovalStartsOnLockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-11", "2026-10-12")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved).RequireError(http.StatusConflict, "payroll_locked")
}

func TestUpdateDayOff_RevocationStartsOnLockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-11", "2026-10-12")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusCancelled).RequireError(http.StatusConflict, "payroll_locked")
}

func TestUpdateDayOff_RejectionStartsOnLockedDate_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := createLockedFixture(t)
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-11", "2026-10-12")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusRejected).RequireSuccess()
}
