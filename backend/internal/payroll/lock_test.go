package payroll_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

func lockPayroll(fixture *testkit.Fixture, through string) testkit.Response {
	return fixture.Owner.Post("/payroll/lock", testkit.Object{"through": through})
}

func checkPayrollOpen(fixture *testkit.Fixture, date string) error {
	return fixture.DB.RunInTransaction(fixture.T.Context(), func(tx *postgres.Tx) error {
		return organization.RequirePayrollOpen(fixture.T.Context(), tx, fixture.OrgID, testkit.ParseDate(date))
	})
}

func listAuditRecords(fixture *testkit.Fixture) []string {
	return testkit.QueryValue[[]string](fixture.Server, `
		SELECT ARRAY(SELECT concat_ws('|', action, before->>'lockedThrough', after->>'lockedThrough', nullif(reason, ''))
		FROM audit_log WHERE entity_type = 'payroll' AND actor_id = $1 ORDER BY id)`, fixture.Owner.ID)
}

func TestLockPayroll_PastDate_LocksThatDateAndNoLaterOne(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	lockPayroll(fixture, "2026-10-11").RequireSuccess()

	require.ErrorIs(t, checkPayrollOpen(fixture, "2026-10-11"), organization.ErrPayrollLocked)
	assert.NoError(t, checkPayrollOpen(fixture, "2026-10-12"))
}

func TestLockPayroll_TodayInOrganizationTimezone_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.SetNow(testkit.ParseInstant("2026-10-14 00:30")) // Still 13 October in UTC.

	lockPayroll(fixture, "2026-10-14").RequireError(http.StatusUnprocessableEntity, "payroll_lock_date_not_past")
	lockPayroll(fixture, "2026-10-13").RequireSuccess()
}

func TestLockPayroll_OldUnreviewedItemAtAnyVenue_IsRefusedWithList(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertFlaggedEntry(fixture, fixture.OtherVenueID, "2024-03-01")

	items := requireUnreviewedItems(t, lockPayroll(fixture, "2026-10-11"))

	require.Len(t, items, 1)
	assert.Equal(t, entryID, items[0].ID)
}

func TestLockPayroll_UnreviewedItemAfterLockDate_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertFlaggedEntry(fixture, fixture.VenueID, "2026-10-12")

	lockPayroll(fixture, "2026-10-11").RequireSuccess()
}

func TestLockPayroll_DateBeforeCurrentLock_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-11")

	lockPayroll(fixture, "2026-10-04").RequireError(http.StatusConflict, "payroll_locked")
}

func TestLockPayroll_Repeated_IsAuditedOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	lockPayroll(fixture, "2026-10-11").RequireSuccess()
	lockPayroll(fixture, "2026-10-11").RequireSuccess()

	assert.Equal(t, []string{"lock|2026-10-11"}, listAuditRecords(fixture))
}

func TestReopenPayroll_FromDate_KeepsEarlierDatesLocked(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-11")

	fixture.Owner.Post("/payroll/reopen", testkit.Object{"from": "2026-10-05", "reason": "Missed shift"}).RequireSuccess()

	require.ErrorIs(t, checkPayrollOpen(fixture, "2026-10-04"), organization.ErrPayrollLocked)
	assert.NoError(t, checkPayrollOpen(fixture, "2026-10-05"))
}

func TestReopenPayroll_WithoutDate_RemovesLock(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-11")

	reopened := testkit.Decode[api.Organization](fixture.Owner.Post("/payroll/reopen", testkit.Object{"reason": "Missed shift"}))

	assert.Nil(t, reopened.PayrollLockedThrough)
}

func TestReopenPayroll_WithReason_IsAudited(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-11")

	fixture.Owner.Post("/payroll/reopen", testkit.Object{"from": "2026-10-05", "reason": " Missed shift "}).RequireSuccess()

	assert.Equal(t, []string{"reopen|2026-10-11|2026-10-04|Missed shift"}, listAuditRecords(fixture))
}

func TestReopenPayroll_BlankReason_NamesTheField(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-11")

	response := fixture.Owner.Post("/payroll/reopen", testkit.Object{"reason": " "})

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "validation_failed").Fields, "reason")
}

func TestReopenPayroll_DateAfterLock_DoesNotExtendLock(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-09-30")

	response := fixture.Owner.Post("/payroll/reopen", testkit.Object{"from": "2026-10-10", "reason": "Missed shift"})

	response.RequireError(http.StatusConflict, "payroll_not_locked")
}
