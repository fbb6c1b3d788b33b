package schedule_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestCreateShift_EveningTemplate_EndsOnNextDay(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	shift := createDraft(fixture, testkit.Object{"templateId": fixture.GetTemplateID("evening"), "startTime": nil, "endTime": nil})

	assert.Equal(t, api.ShiftStatusDraft, shift.Status)
	assert.Equal(t, testkit.ParseInstant("2026-10-12 18:00"), shift.StartAt)
	assert.Equal(t, testkit.ParseInstant("2026-10-13 02:00"), shift.EndAt)
}

func TestCreateShift_ValidTimes_LastsElapsedTime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	testCases := []struct {
		date, startTime, endTime string
		expected                 time.Duration
	}{
		{"2026-10-12", "09:00", "10:00", time.Hour},
		{"2026-10-12", "08:00", "00:00", 16 * time.Hour},
		{"2026-10-24", "20:00", "04:00", 540 * time.Minute},
		{"2026-03-28", "20:00", "04:00", 420 * time.Minute},
	}
	for _, testCase := range testCases {
		shift := createDraft(fixture, testkit.Object{"date": testCase.date, "startTime": testCase.startTime, "endTime": testCase.endTime})

		assert.Equal(t, testCase.expected, shift.EndAt.Sub(shift.StartAt), "%+v", testCase)
	}
}

func TestCreateShift_StartInDSTGapWestOfUTC_MovesForward(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`UPDATE organizations SET timezone = 'America/New_York'`)

	shift := createDraft(fixture, testkit.Object{"date": "2026-03-08", "startTime": "02:30", "endTime": "08:00"})

	assert.Equal(t, "2026-03-08T07:30:00Z", shift.StartAt.Format(time.RFC3339))
}

func TestCreateShift_InvalidRequest_ReturnsErrorAndStoresNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	foreign := fixture.CreateFixture()
	inactive := fixture.CreateUser("Ivo Inactive", api.RoleStaff, fixture.VenueID)
	inactive.Deactivate()
	outsider := fixture.CreateUser("Otto Outsider", api.RoleStaff, fixture.OtherVenueID)
	testCases := []struct {
		overrides      testkit.Object
		expectedStatus int
		expectedCode   string
	}{
		{testkit.Object{"endTime": "18:59"}, http.StatusUnprocessableEntity, "shift_length"},
		{testkit.Object{"endTime": "10:01"}, http.StatusUnprocessableEntity, "shift_length"},
		{testkit.Object{"endTime": "18:00"}, http.StatusUnprocessableEntity, "shift_length"},
		{testkit.Object{"date": "2026-10-24", "endTime": "10:00"}, http.StatusUnprocessableEntity, "shift_length"}, // 17 h elapse.
		{testkit.Object{"endTime": nil}, http.StatusUnprocessableEntity, "shift_times_required"},
		{testkit.Object{"templateId": fixture.GetTemplateID("night")}, http.StatusUnprocessableEntity, "shift_times_required"},
		{testkit.Object{"note": strings.Repeat("x", 2001)}, http.StatusUnprocessableEntity, "validation_failed"},
		{testkit.Object{"note": "a\x00b"}, http.StatusUnprocessableEntity, "invalid_text"},
		{testkit.Object{"userId": inactive.ID}, http.StatusUnprocessableEntity, "shift_employee_inactive"},
		{testkit.Object{"userId": outsider.ID}, http.StatusNotFound, "not_found"},
		{testkit.Object{"userId": foreign.Staff.ID}, http.StatusNotFound, "not_found"},
		{testkit.Object{"positionId": foreign.PositionID}, http.StatusNotFound, "not_found"},
		{testkit.Object{"templateId": foreign.GetTemplateID("night"), "startTime": nil, "endTime": nil}, http.StatusNotFound, "not_found"},
	}
	for _, testCase := range testCases {
		fixture.Manager.Post("/shifts", buildShiftRequest(fixture, testCase.overrides)).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Zero(t, countShifts(fixture, api.ShiftStatusDraft))
}

func TestCreateShift_InactiveVenue_ReturnsError(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`UPDATE venues SET active = false WHERE id = $1`, fixture.VenueID)

	fixture.Manager.Post("/shifts", buildShiftRequest(fixture, nil)).RequireError(http.StatusUnprocessableEntity, "shift_venue_inactive")
}

func TestCreateShift_RepeatedClientID_ReturnsSameShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	overrides := testkit.Object{"clientId": uuid.New()}

	first, second := createDraft(fixture, overrides), createDraft(fixture, overrides)

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, 1, countShifts(fixture, api.ShiftStatusDraft))
}

func TestCreateShift_OverlapsDraft_StoresItWithConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, nil)

	shift := createDraft(fixture, testkit.Object{"startTime": "22:00", "endTime": "06:00"})

	assert.Equal(t, []api.ShiftConflictType{api.ShiftConflictTypeOverlap}, listConflictTypes(shift.Conflicts))
}

func TestCreateShifts_IdenticalUnassignedShifts_StoresAllWithoutConflicts(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	item := buildShiftRequest(fixture, testkit.Object{"userId": nil})

	shifts := testkit.Decode[api.ShiftList](fixture.Manager.Post("/shifts/batch", testkit.Object{"items": []any{item, item, item}})).Items

	require.Len(t, shifts, 3)
	assert.Nil(t, shifts[0].UserID)
	assert.Empty(t, shifts[0].Conflicts)
}

func TestCreateShifts_OneInvalidItem_StoresNone(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	testCases := map[string]testkit.Object{
		"shift_length":       {"endTime": "18:30"},
		"shift_venues_mixed": {"venueId": fixture.OtherVenueID},
		"period_too_long":    {"date": "2026-11-12"},
	}
	for expectedCode, overrides := range testCases {
		items := []any{buildShiftRequest(fixture, nil), buildShiftRequest(fixture, overrides)}

		fixture.Owner.Post("/shifts/batch", testkit.Object{"items": items}).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}

	assert.Zero(t, countShifts(fixture, api.ShiftStatusDraft))
}

func TestDeleteDraft_Draft_RemovesIt(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Delete(getShiftPath(insertEveningShift(fixture, api.ShiftStatusDraft)) + "?version=1").RequireSuccess()

	assert.Zero(t, countShifts(fixture, api.ShiftStatusDraft))
}

func TestDeleteDraft_PublishedShift_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertEveningShift(fixture, api.ShiftStatusPublished)

	fixture.Manager.Delete(getShiftPath(shiftID)+"?version=1").RequireError(http.StatusConflict, "shift_not_draft")
}

func TestClearDrafts_NoIDs_DeletesOnlyDraftsOfThatVenueAndWeek(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertEveningShift(fixture, api.ShiftStatusDraft)
	insertEveningShift(fixture, api.ShiftStatusPublished)
	createDraft(fixture, testkit.Object{"date": "2026-10-19"})
	fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusDraft, "2026-10-13 08:00", "2026-10-13 12:00")

	result := testkit.Decode[api.ClearDraftsResult](fixture.Manager.Post("/shifts/clear", testkit.Object{"venueId": fixture.VenueID, "week": testWeek}))

	assert.Equal(t, 1, result.DeletedCount)
}

func TestClearDrafts_WithIDs_KeepsOtherDrafts(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	deletedID, keptID := createDraft(fixture, nil).ID, insertEveningShift(fixture, api.ShiftStatusDraft)

	fixture.Manager.Post("/shifts/clear", testkit.Object{"venueId": fixture.VenueID, "week": testWeek, "shiftIds": []any{deletedID}}).RequireSuccess()

	shifts := getWeek(fixture, testWeek).Items
	require.Len(t, shifts, 1)
	assert.Equal(t, keptID, shifts[0].ID)
}

func TestClearDrafts_EmptyIDs_DeletesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	createDraft(fixture, nil)

	fixture.Manager.Post("/shifts/clear", testkit.Object{"venueId": fixture.VenueID, "week": testWeek, "shiftIds": []any{}}).RequireSuccess()

	assert.Equal(t, 1, countShifts(fixture, api.ShiftStatusDraft))
}
