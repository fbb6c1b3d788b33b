package schedule_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

const (
	fridayShiftStart = "2026-10-16 18:00"
	fridayShiftEnd   = "2026-10-17 02:00"
)

func claimShift(user *testkit.User, shiftID uuid.UUID) testkit.Response {
	return user.Post("/shifts/"+shiftID.String()+"/claim", testkit.Object{"version": 1})
}

func listClaimableShifts(user *testkit.User) []api.ClaimableShift {
	return testkit.Decode[api.ClaimableShiftList](user.Get("/me/claimable-shifts")).Items
}

func queryAssigneeID(fixture *testkit.Fixture, shiftID uuid.UUID) *uuid.UUID {
	return testkit.QueryValue[*uuid.UUID](fixture.Server, `SELECT user_id FROM shifts WHERE id = $1`, shiftID)
}

// insertThirtySixHours plans 12 h a day from Monday 12 to Wednesday 14 October.
func insertThirtySixHours(fixture *testkit.Fixture, user *testkit.User) {
	for _, date := range []string{"2026-10-12", "2026-10-13", "2026-10-14"} {
		fixture.InsertShift(user, fixture.VenueID, api.ShiftStatusPublished, date+" 08:00", date+" 20:00")
	}
}

func TestListClaimableShifts_MixedShifts_ReturnsOnlyUpcomingPublishedUnassigned(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	expectedID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	fixture.InsertUnassignedShift(api.ShiftStatusDraft, fridayShiftStart, fridayShiftEnd)
	fixture.InsertUnassignedShift(api.ShiftStatusPublished, "2026-10-14 11:00", "2026-10-14 18:00")
	fixture.InsertShift(fixture.Manager, fixture.VenueID, api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)

	shifts := listClaimableShifts(fixture.Staff)

	require.Len(t, shifts, 1)
	assert.Equal(t, expectedID, shifts[0].Shift.ID)
}

func TestListClaimableShifts_ApprovedDayOff_OmitsShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-16", "2026-10-16")

	assert.Empty(t, listClaimableShifts(fixture.Staff))
}

func TestClaimShift_NoOvertime_AssignsShiftAndNotifiesManager(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)

	transfer := testkit.Decode[api.ShiftTransfer](claimShift(fixture.Staff, shiftID))

	assert.Equal(t, api.ShiftTransferStatusApproved, transfer.Status)
	assert.Equal(t, &fixture.Staff.ID, queryAssigneeID(fixture, shiftID))
	assert.Equal(t, []string{"shiftClaimed"}, fixture.Manager.ListNotificationKinds())
}

func TestClaimShift_ConcurrentClaims_AcceptsExactlyOne(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	claimants := make([]*testkit.User, 4)
	for index := range claimants {
		claimants[index] = fixture.CreateUser(fmt.Sprint("Claimant ", index), api.RoleStaff, fixture.VenueID)
	}

	statuses := make([]int, len(claimants))
	var requests sync.WaitGroup
	for index, claimant := range claimants {
		requests.Go(func() { statuses[index] = claimShift(claimant, shiftID).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestClaimShift_RepeatedClaim_ReturnsSameTransfer(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	first := testkit.Decode[api.ShiftTransfer](claimShift(fixture.Staff, shiftID))

	assert.Equal(t, first.ID, testkit.Decode[api.ShiftTransfer](claimShift(fixture.Staff, shiftID)).ID)
}

func TestClaimShift_CausesOvertime_WaitsForApproval(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertThirtySixHours(fixture, fixture.Staff)
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)

	transfer := testkit.Decode[api.ShiftTransfer](claimShift(fixture.Staff, shiftID))

	assert.Equal(t, api.ShiftTransferStatusPending, transfer.Status)
	assert.Nil(t, queryAssigneeID(fixture, shiftID))
	assert.Equal(t, []string{"shiftTransferPending"}, fixture.Manager.ListNotificationKinds())
}

func TestClaimShift_EarlierClaimPending_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	fixture.InsertShiftTransfer(shiftID, fixture.Staff)

	claimShift(fixture.Manager, shiftID).RequireError(http.StatusConflict, "shift_not_claimable")
}

func TestClaimShift_EarlierClaimRejected_IsClaimableByOthersOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	decideTransfer(fixture.Manager, fixture.InsertShiftTransfer(shiftID, fixture.Staff), fixture.Staff, false).RequireSuccess()

	claimShift(fixture.Staff, shiftID).RequireError(http.StatusConflict, "shift_not_claimable")
	claimShift(fixture.Manager, shiftID).RequireSuccess()
}

func TestClaimShift_OverlapsShiftAtOtherVenue_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusPublished, "2026-10-16 12:00", "2026-10-16 19:00")
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)

	claimShift(fixture.Staff, shiftID).RequireError(http.StatusConflict, "claim_conflict")
}

func TestClaimShift_OtherPosition_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	fixture.Exec(`UPDATE shifts SET position_id = $2 WHERE id = $1`, shiftID, fixture.GetPositionID("Cook"))

	claimShift(fixture.Staff, shiftID).RequireError(http.StatusNotFound, "not_found")
}

func TestClaimShift_ColleaguesShiftWithoutOffer_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertShift(fixture.Manager, fixture.VenueID, api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)

	claimShift(fixture.Staff, shiftID).RequireError(http.StatusConflict, "shift_not_claimable")
}

func TestClaimShift_EditedSinceListed_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertUnassignedShift(api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	fixture.Manager.Patch("/shifts/"+shiftID.String(), testkit.Object{"version": 1, "date": "2026-10-17"}).RequireSuccess()

	claimShift(fixture.Staff, shiftID).RequireError(http.StatusConflict, "shift_not_claimable")
}

func TestPublishWeek_UnassignedShift_NotifiesEachEligibleEmployeeOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	colleague := fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID)
	fixture.InsertShift(colleague, fixture.VenueID, api.ShiftStatusDraft, "2026-10-15 08:00", "2026-10-15 14:00")
	fixture.InsertUnassignedShift(api.ShiftStatusDraft, fridayShiftStart, fridayShiftEnd)

	fixture.Manager.Post("/shifts/publish", testkit.Object{"venueId": fixture.VenueID, "week": "2026-10-12"}).RequireSuccess()

	assert.Equal(t, []string{"unassignedShiftsPublished"}, fixture.Staff.ListNotificationKinds())
	assert.Equal(t, []string{"schedulePublished"}, colleague.ListNotificationKinds())
}

func TestUpdateShift_PublishedShiftUnassigned_NotifiesEligibleColleague(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	colleague := fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID)
	shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)

	fixture.Manager.Patch("/shifts/"+shiftID.String(), testkit.Object{"version": 1, "unassign": true}).RequireSuccess()

	assert.Equal(t, []string{"unassignedShiftsPublished"}, colleague.ListNotificationKinds())
}

func TestClaimShift_OfferOfOnlyManager_AsksOwnerForApproval(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertShift(fixture.Manager, fixture.VenueID, api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd)
	fixture.InsertShiftTransfer(shiftID, nil)

	fixture.Staff.Post("/shifts/"+shiftID.String()+"/claim", testkit.Object{"version": 1}).RequireSuccess()

	assert.Equal(t, []string{"shiftTransferPending"}, fixture.Owner.ListNotificationKinds())
	assert.Equal(t, []string{"shiftTransferAccepted"}, fixture.Manager.ListNotificationKinds())
}
