package schedule_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func setDayOffStatus(user *testkit.User, id uuid.UUID, status api.DayOffStatus) testkit.Response {
	return user.Patch("/day-offs/"+id.String(), testkit.Object{"status": status})
}

func TestUpdateDayOff_RejectedWithComment_RequesterSeesCommentAndIsNotified(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := "/day-offs/" + fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22").String()

	fixture.Manager.Patch(path, testkit.Object{"status": "rejected", "comment": "We are short that week."}).RequireSuccess()

	dayOff := testkit.Decode[api.DayOff](fixture.Staff.Get(path))
	assert.Equal(t, api.DayOffStatusRejected, dayOff.Status)
	assert.Equal(t, "We are short that week.", dayOff.Comment)
	assert.Equal(t, []string{"dayOffRejected"}, fixture.Staff.ListNotificationKinds())
}

func TestUpdateDayOff_ConcurrentDecisions_AcceptsExactlyOne(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")

	var approval, rejection testkit.Response
	var requests sync.WaitGroup
	requests.Go(func() { approval = setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved) })
	requests.Go(func() { rejection = setDayOffStatus(fixture.Owner, id, api.DayOffStatusRejected) })
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{approval.Status, rejection.Status})
	assert.Len(t, fixture.Staff.ListNotificationKinds(), 1)
}

func TestUpdateDayOff_RepeatedDecision_NotifiesOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")
	setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved).RequireSuccess()

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved).RequireSuccess()

	assert.Equal(t, []string{"dayOffApproved"}, fixture.Staff.ListNotificationKinds())
}

func TestUpdateDayOff_StaffApprovesOwnRequest_ReturnsForbidden(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Staff, id, api.DayOffStatusApproved).RequireError(http.StatusForbidden, "forbidden")
}

func TestUpdateDayOff_ManagerApprovesOwnRequest_ReturnsForbidden(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Manager, "pending", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved).RequireError(http.StatusForbidden, "day_off_own_decision")
}

func TestUpdateDayOff_OwnerApprovesOwnRequest_WritesAuditRecord(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Owner, "pending", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Owner, id, api.DayOffStatusApproved).RequireSuccess()

	assert.Equal(t, "approve", testkit.QueryValue[string](fixture.Server,
		`SELECT action FROM audit_log WHERE entity_id = $1 AND actor_id = $2`, id.String(), fixture.Owner.ID))
}

func TestUpdateDayOff_RequesterCancelsPending_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")

	dayOff := testkit.Decode[api.DayOff](setDayOffStatus(fixture.Staff, id, api.DayOffStatusCancelled))

	assert.Equal(t, api.DayOffStatusCancelled, dayOff.Status)
}

func TestUpdateDayOff_RequesterCancelsApproved_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Staff, id, api.DayOffStatusCancelled).RequireError(http.StatusConflict, "day_off_not_pending")
}

func TestUpdateDayOff_ColleagueCancels_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	colleague := fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID)
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")

	setDayOffStatus(colleague, id, api.DayOffStatusCancelled).RequireError(http.StatusNotFound, "not_found")
}

func TestUpdateDayOff_ManagerCancelsPending_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusCancelled).RequireError(http.StatusConflict, "day_off_not_approved")
}

func TestUpdateDayOff_ManagerRevokesApproved_NotifiesRequester(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusCancelled).RequireSuccess()

	assert.Equal(t, []string{"dayOffRevoked"}, fixture.Staff.ListNotificationKinds())
}

func TestUpdateDayOff_StatusPending_ReturnsInvalid(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.Staff, "rejected", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusPending).RequireError(http.StatusUnprocessableEntity, "day_off_invalid_status")
}

func TestUpdateDayOff_ApprovedWithShiftAtOtherVenue_NotifiesThatVenuesManager(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	otherManager := fixture.CreateUser("Omar Manager", api.RoleManager, fixture.OtherVenueID)
	fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusPublished, "2026-10-21 08:00", "2026-10-21 14:00")
	id := fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-22")

	setDayOffStatus(fixture.Manager, id, api.DayOffStatusApproved).RequireSuccess()

	assert.Equal(t, []string{"dayOffAffectsShifts"}, otherManager.ListNotificationKinds())
}
