package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// transferFixture adds a colleague and a published Friday shift of Staff.
type transferFixture struct {
	*testkit.Fixture
	colleague *testkit.User
	shiftID   uuid.UUID
}

func createTransferFixture(t *testing.T) transferFixture {
	t.Helper()
	fixture := testkit.NewServer(t).CreateFixture()
	return transferFixture{
		Fixture:   fixture,
		colleague: fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID),
		shiftID:   fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, fridayShiftStart, fridayShiftEnd),
	}
}

func offerShift(user *testkit.User, shiftID uuid.UUID) testkit.Response {
	return user.Post("/shift-transfers", testkit.Object{"shiftId": shiftID})
}

func decideTransfer(manager *testkit.User, id uuid.UUID, claimant *testkit.User, isApproved bool) testkit.Response {
	return manager.Post("/shift-transfers/"+id.String()+"/decision", testkit.Object{"isApproved": isApproved, "toUserId": claimant.ID})
}

func withdrawTransfer(user *testkit.User, id uuid.UUID) testkit.Response {
	return user.Post("/shift-transfers/"+id.String()+"/withdraw", nil)
}

func getTransfer(user *testkit.User, id uuid.UUID) api.ShiftTransfer {
	return testkit.Decode[api.ShiftTransfer](user.Get("/shift-transfers/" + id.String()))
}

func TestOfferShift_Colleagues_NotifiesOnlyThoseWithoutConflict(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	fixture.InsertDayOff(fixture.Manager, "approved", "2026-10-16", "2026-10-16")

	offerShift(fixture.Staff, fixture.shiftID).RequireSuccess()

	assert.Equal(t, []string{"shiftOffered"}, fixture.colleague.ListNotificationKinds())
	assert.Empty(t, fixture.Manager.ListNotificationKinds())
}

func TestOfferShift_NoEligibleColleague_NotifiesManagers(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	fixture.Exec(`DELETE FROM user_positions WHERE user_id <> $1`, fixture.Staff.ID)

	offerShift(fixture.Staff, fixture.shiftID).RequireSuccess()

	assert.Equal(t, []string{"shiftOfferWithoutCandidates"}, fixture.Manager.ListNotificationKinds())
}

func TestOfferShift_AlreadyOffered_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	fixture.InsertShiftTransfer(fixture.shiftID, nil)

	offerShift(fixture.Staff, fixture.shiftID).RequireError(http.StatusConflict, "shift_already_offered")
}

func TestOfferShift_RepeatedClientID_ReturnsFirstOffer(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	body := testkit.Object{"shiftId": fixture.shiftID, "clientId": uuid.New()}
	first := testkit.Decode[api.ShiftTransfer](fixture.Staff.Post("/shift-transfers", body))

	assert.Equal(t, first.ID, testkit.Decode[api.ShiftTransfer](fixture.Staff.Post("/shift-transfers", body)).ID)
}

func TestOfferShift_StartedShift_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	fixture.SetNow(testkit.ParseInstant(fridayShiftStart))

	offerShift(fixture.Staff, fixture.shiftID).RequireError(http.StatusConflict, "shift_not_offerable")
}

func TestOfferShift_ColleaguesShift_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)

	offerShift(fixture.colleague, fixture.shiftID).RequireError(http.StatusNotFound, "not_found")
}

func TestClaimShift_OfferedShift_KeepsAssigneeAndNotifiesOffererAndManager(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	fixture.InsertShiftTransfer(fixture.shiftID, nil)

	claimShift(fixture.colleague, fixture.shiftID).RequireSuccess()

	assert.Equal(t, &fixture.Staff.ID, queryAssigneeID(fixture.Fixture, fixture.shiftID))
	assert.Equal(t, []string{"shiftTransferAccepted"}, fixture.Staff.ListNotificationKinds())
	assert.Equal(t, []string{"shiftTransferPending"}, fixture.Manager.ListNotificationKinds())
}

func TestGetShiftTransfer_ClaimantNearThreshold_ShowsManagerAddedOvertime(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	insertThirtySixHours(fixture.Fixture, fixture.colleague)

	transfer := getTransfer(fixture.Manager, fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague))

	assert.Equal(t, &api.ShiftTransferImpact{PlannedMinutes: 44 * 60, AddedOvertimeMinutes: 4 * 60}, transfer.Impact)
}

func TestGetShiftTransfer_PendingAndNotAParty_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.Manager)

	fixture.colleague.Get("/shift-transfers/"+id.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestDecideShiftTransfer_Approved_ReassignsShiftAndNotifiesBothParties(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)

	decideTransfer(fixture.Manager, id, fixture.colleague, true).RequireSuccess()

	assert.Equal(t, &fixture.colleague.ID, queryAssigneeID(fixture.Fixture, fixture.shiftID))
	assert.Equal(t, []string{"shiftTransferApproved"}, fixture.Staff.ListNotificationKinds())
	assert.Equal(t, []string{"shiftTransferApproved"}, fixture.colleague.ListNotificationKinds())
}

func TestDecideShiftTransfer_Rejected_KeepsAssignee(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)

	decideTransfer(fixture.Manager, id, fixture.colleague, false).RequireSuccess()

	assert.Equal(t, &fixture.Staff.ID, queryAssigneeID(fixture.Fixture, fixture.shiftID))
}

func TestDecideShiftTransfer_ClaimantHasNewConflict_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)
	fixture.InsertDayOff(fixture.colleague, "approved", "2026-10-16", "2026-10-16")

	decideTransfer(fixture.Manager, id, fixture.colleague, true).RequireError(http.StatusConflict, "shift_on_day_off")
}

func TestDecideShiftTransfer_ClaimantDeactivated_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)
	fixture.colleague.Deactivate()

	decideTransfer(fixture.Manager, id, fixture.colleague, true).RequireError(http.StatusConflict, "claimant_unqualified")
}

func TestDecideShiftTransfer_ClaimantChanged_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.Manager)

	decideTransfer(fixture.Owner, id, fixture.colleague, true).RequireError(http.StatusConflict, "transfer_not_active")
}

func TestDecideShiftTransfer_ManagerIsClaimant_ReturnsForbidden(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.Manager)

	decideTransfer(fixture.Manager, id, fixture.Manager, true).RequireError(http.StatusForbidden, "transfer_own_decision")
}

func TestDecideShiftTransfer_ShiftChangedOrStarted_TransferHasExpired(t *testing.T) {
	t.Parallel()
	changes := map[string]func(transferFixture){
		"edited": func(fixture transferFixture) {
			fixture.Manager.Patch("/shifts/"+fixture.shiftID.String(), testkit.Object{"version": 1, "date": "2026-10-17"}).RequireSuccess()
		},
		"reassigned": func(fixture transferFixture) {
			fixture.Manager.Patch("/shifts/"+fixture.shiftID.String(), testkit.Object{"version": 1, "userId": fixture.Manager.ID}).RequireSuccess()
		},
		"cancelled": func(fixture transferFixture) {
			fixture.Manager.Post("/shifts/"+fixture.shiftID.String()+"/cancel", testkit.Object{"version": 1}).RequireSuccess()
		},
		"started": func(fixture transferFixture) { fixture.SetNow(testkit.ParseInstant(fridayShiftStart)) },
	}
	for name, changeShift := range changes {
		t.Run(name, func(t *testing.T) {
			fixture := createTransferFixture(t)
			id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)

			changeShift(fixture)

			assert.Equal(t, api.ShiftTransferStatusExpired, getTransfer(fixture.colleague, id).Status)
			decideTransfer(fixture.Manager, id, fixture.colleague, true).RequireError(http.StatusConflict, "transfer_not_active")
		})
	}
}

func TestUpdateShift_PendingTransfer_NotifiesClaimantOfExpiry(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)

	fixture.Manager.Patch("/shifts/"+fixture.shiftID.String(), testkit.Object{"version": 1, "date": "2026-10-17"}).RequireSuccess()

	assert.Equal(t, []string{"shiftTransferExpired"}, fixture.colleague.ListNotificationKinds())
}

func TestWithdrawShiftTransfer_Offerer_CancelsAndNotifiesClaimant(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)

	withdrawTransfer(fixture.Staff, id).RequireSuccess()

	assert.Equal(t, api.ShiftTransferStatusCancelled, getTransfer(fixture.Staff, id).Status)
	assert.Equal(t, []string{"shiftTransferCancelled"}, fixture.colleague.ListNotificationKinds())
}

func TestWithdrawShiftTransfer_Claimant_ReopensOffer(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)

	withdrawTransfer(fixture.colleague, id).RequireSuccess()

	assert.Equal(t, api.ShiftTransferStatusOffered, getTransfer(fixture.Staff, id).Status)
}

func TestWithdrawShiftTransfer_AlreadyApproved_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	id := fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)
	decideTransfer(fixture.Manager, id, fixture.colleague, true).RequireSuccess()

	withdrawTransfer(fixture.colleague, id).RequireError(http.StatusConflict, "transfer_not_active")
}

func TestListShiftTransfers_PendingFilter_OmitsExpiredTransfer(t *testing.T) {
	t.Parallel()
	fixture := createTransferFixture(t)
	fixture.InsertShiftTransfer(fixture.shiftID, fixture.colleague)
	fixture.SetNow(testkit.ParseInstant(fridayShiftStart))

	assert.Empty(t, testkit.Decode[api.ShiftTransferList](fixture.Manager.Get("/shift-transfers?status=pending")).Items)
}
