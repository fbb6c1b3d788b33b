package schedule_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestGetShift_StaffOnOwnDraftOrColleaguesShift_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	draftID := insertEveningShift(fixture, api.ShiftStatusDraft)
	colleagueShiftID := fixture.InsertShift(fixture.Manager, fixture.VenueID, api.ShiftStatusPublished, "2026-10-16 08:00", "2026-10-16 16:00")

	fixture.Staff.Get(getShiftPath(draftID)).RequireError(http.StatusNotFound, "not_found")
	fixture.Staff.Get(getShiftPath(colleagueShiftID)).RequireError(http.StatusNotFound, "not_found")
}

func TestGetShift_StaffOnOwnShiftOverlappingDraft_HidesConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)
	insertEveningShift(fixture, api.ShiftStatusDraft)

	assert.Empty(t, testkit.Decode[api.Shift](fixture.Staff.Get(getShiftPath(shiftID))).Conflicts)
}

func TestUpdateShift_NewDateOnly_KeepsLocalTimes(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusDraft)

	shift := testkit.Decode[api.Shift](fixture.Manager.Patch(getShiftPath(shiftID), testkit.Object{"version": 1, "date": "2026-10-30"}))

	assert.Equal(t, testkit.ParseInstant("2026-10-30 18:00"), shift.StartAt)
	assert.Equal(t, testkit.ParseInstant("2026-10-31 02:00"), shift.EndAt)
}

func TestUpdateShift_CustomTimes_DropsTemplate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	draft := createDraft(fixture, testkit.Object{"templateId": fixture.GetTemplateID("evening"), "startTime": nil, "endTime": nil})

	shift := testkit.Decode[api.Shift](fixture.Manager.Patch(getShiftPath(draft.ID), testkit.Object{"version": 1, "startTime": "17:00", "endTime": "23:00"}))

	assert.Nil(t, shift.TemplateID)
}

func TestUpdateShift_Draft_NotifiesNobody(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Patch(getShiftPath(insertEveningShift(fixture, api.ShiftStatusDraft)), testkit.Object{"version": 1, "note": "Terrace"}).RequireSuccess()

	assert.Empty(t, fixture.Staff.ListNotificationKinds())
}

func TestUpdateShift_PublishedTimesChange_NotifiesEmployee(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)

	fixture.Manager.Patch(getShiftPath(shiftID), testkit.Object{"version": 1, "startTime": "17:00", "endTime": "23:00"}).RequireSuccess()

	assert.Equal(t, []string{"shiftChanged"}, fixture.Staff.ListNotificationKinds())
}

func TestUpdateShift_PublishedReassigned_NotifiesBothEmployees(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	colleague := fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID)
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)

	fixture.Manager.Patch(getShiftPath(shiftID), testkit.Object{"version": 1, "userId": colleague.ID}).RequireSuccess()

	assert.Equal(t, []string{"shiftRemoved"}, fixture.Staff.ListNotificationKinds())
	assert.Equal(t, []string{"shiftAssigned"}, colleague.ListNotificationKinds())
}

func TestUpdateShift_PublishedUnassigned_RefersPreviousEmployeeToWeek(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)

	fixture.Manager.Patch(getShiftPath(shiftID), testkit.Object{"version": 1, "unassign": true}).RequireSuccess()

	reference := testkit.QueryValue[string](fixture.Server, `SELECT ref_type || ' ' || ref_id FROM notifications WHERE user_id = $1`, fixture.Staff.ID)
	assert.Equal(t, "scheduleWeek "+testWeek, reference)
}

func TestUpdateShift_InvalidChangeToPublishedShift_ReturnsErrorAndChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)
	fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusPublished, "2026-10-17 20:00", "2026-10-17 23:00")
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-18", "2026-10-18")
	expected := getShift(fixture, shiftID)
	testCases := []struct {
		body           testkit.Object
		expectedStatus int
		expectedCode   string
	}{
		{testkit.Object{"version": 1, "date": "2026-10-17"}, http.StatusConflict, "shift_overlap"},
		{testkit.Object{"version": 1, "date": "2026-10-18"}, http.StatusConflict, "shift_on_day_off"},
		{testkit.Object{"version": 1, "startTime": "18:00", "endTime": "18:30"}, http.StatusUnprocessableEntity, "shift_length"},
		{testkit.Object{"version": 1, "userId": fixture.CreateFixture().Staff.ID}, http.StatusNotFound, "not_found"},
		{testkit.Object{"version": 1, "userId": fixture.Manager.ID, "unassign": true}, http.StatusUnprocessableEntity, "validation_failed"},
	}
	for _, testCase := range testCases {
		fixture.Manager.Patch(getShiftPath(shiftID), testCase.body).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Equal(t, expected, getShift(fixture, shiftID))
}

func TestUpdateShift_NoteOnPublishedShiftInConflict_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-16", "2026-10-16")

	fixture.Manager.Patch(getShiftPath(shiftID), testkit.Object{"version": 1, "note": "Needs cover"}).RequireSuccess()
}

func TestUpdateShift_StaleVersion_ReturnsCurrentState(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getShiftPath(insertEveningShift(fixture, api.ShiftStatusDraft))
	fixture.Owner.Patch(path, testkit.Object{"version": 1, "note": "First"}).RequireSuccess()

	body := fixture.Manager.Patch(path, testkit.Object{"version": 1, "note": "Second"}).RequireError(http.StatusConflict, "stale_version")

	assert.Subset(t, body.Details, testkit.Object{"note": "First", "version": 2.0})
}

func TestUpdateShift_UnassignedShiftAssignedConcurrently_AcceptsOne(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getShiftPath(createDraft(fixture, testkit.Object{"userId": nil}).ID)

	statuses := make([]int, 2)
	var requests sync.WaitGroup
	for index, user := range []*testkit.User{fixture.Staff, fixture.Manager} {
		requests.Go(func() {
			statuses[index] = fixture.Owner.Patch(path, testkit.Object{"version": 1, "userId": user.ID}).Status
		})
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestUpdateShift_CancelledShift_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusCancelled)

	fixture.Manager.Patch(getShiftPath(shiftID), testkit.Object{"version": 1, "note": "Late"}).RequireError(http.StatusConflict, "shift_cancelled")
}

func TestCancelShift_Published_NotifiesEmployeeWhoCanStillReadIt(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getShiftPath(insertEveningShift(fixture, api.ShiftStatusPublished))

	fixture.Manager.Post(path+"/cancel", testkit.Object{"version": 1}).RequireSuccess()

	assert.Equal(t, []string{"shiftCancelled"}, fixture.Staff.ListNotificationKinds())
	assert.Equal(t, api.ShiftStatusCancelled, testkit.Decode[api.Shift](fixture.Staff.Get(path)).Status)
}

func TestCancelShift_Published_WritesAuditRecord(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)

	fixture.Manager.Post(getShiftPath(shiftID)+"/cancel", testkit.Object{"version": 1}).RequireSuccess()

	assert.Equal(t, "cancel", testkit.QueryValue[string](fixture.Server, `SELECT action FROM audit_log WHERE entity_id = $1`, shiftID.String()))
}

func TestCancelShift_Draft_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusDraft)

	fixture.Manager.Post(getShiftPath(shiftID)+"/cancel", testkit.Object{"version": 1}).RequireError(http.StatusConflict, "shift_not_published")
}
