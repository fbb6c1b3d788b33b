package timeclock_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
)

func TestCreateCorrectionRequest_MissingEntry_NotifiesManagerOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	assert.Equal(t, []string{"correctionRequested"}, fixture.Manager.ListNotificationKinds())
	assert.Empty(t, fixture.Owner.ListNotificationKinds())
}

func TestCreateCorrectionRequest_RepeatedClientID_ReturnsFirstRequest(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	input := buildCorrectionRequest(fixture, nil)

	assert.Equal(t, sendCorrectionRequest(fixture.Staff, input), sendCorrectionRequest(fixture.Staff, input))
}

func TestCreateCorrectionRequest_EntryClientID_NamesThatEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	input := buildCorrectionRequest(fixture, nil)
	input.EntryClientID = new(getEntryDetail(fixture.Staff, entryID).Entry.ClientID)

	assert.Equal(t, &entryID, sendCorrectionRequest(fixture.Staff, input).EntryID)
}

func TestCreateCorrectionRequest_ClientIDOfRefusedClockIn_IsForMissingEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	input := buildCorrectionRequest(fixture, nil)
	input.EntryClientID = new(uuid.New())

	assert.Nil(t, sendCorrectionRequest(fixture.Staff, input).EntryID)
}

func TestCreateCorrectionRequest_RunningEntry_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-14 09:00")

	fixture.Staff.Post("/correction-requests", buildCorrectionRequest(fixture, &entry.ID)).RequireError(http.StatusConflict, "entry_running")
}

func TestCreateCorrectionRequest_EntryOpenFor16Hours_NamesThatEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 09:00")

	assert.Equal(t, &entry.ID, sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, &entry.ID)).EntryID)
}

func TestCreateCorrectionRequest_RefusedClockOutOfRunningEntry_NamesThatEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-14 09:00")
	input := buildCorrectionRequest(fixture, nil)
	input.EntryClientID = &entry.ClientID

	assert.Equal(t, &entry.ID, sendCorrectionRequest(fixture.Staff, input).EntryID)
}

func TestCreateCorrectionRequest_AnotherUsersEntry_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	input := buildCorrectionRequest(fixture, new(insertYesterdayEntry(fixture, fixture.Manager)))

	fixture.Staff.Post("/correction-requests", input).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateCorrectionRequest_SecondForSameEntry_ReplacesFirst(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, &entryID))

	second := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, &entryID))

	assert.Equal(t, []api.CorrectionRequest{second}, listPendingRequests(fixture.Manager))
}

func TestCreateCorrectionRequest_LockedDate_NotifiesOwnersOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-13")

	sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	assert.Equal(t, []string{"lockedCorrectionRequested"}, fixture.Owner.ListNotificationKinds())
	assert.Empty(t, fixture.Manager.ListNotificationKinds())
}

func TestListPendingCorrectionRequests_EntryOnLockedDate_IsListedForOwnersOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-12 10:00", "2026-10-12 18:00")
	fixture.LockPayroll("2026-10-12")

	sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, &entryID))

	assert.Len(t, listPendingRequests(fixture.Owner), 1)
	assert.Empty(t, listPendingRequests(fixture.Manager))
}

func TestListOwnCorrectionRequests_MoreThanOnePage_ReturnsRestOnNextPage(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for range paging.PageSize + 1 {
		sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))
	}
	firstPage := testkit.Decode[api.CorrectionRequestList](fixture.Staff.Get("/me/correction-requests"))

	secondPage := testkit.Decode[api.CorrectionRequestList](fixture.Staff.Get("/me/correction-requests?cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestGetCorrectionRequestDetail_OverlapAtUnmanagedVenue_HidesEntryID(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.OtherVenueID, "2026-10-13 16:00", "2026-10-13 22:00")
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	detail := testkit.Decode[api.CorrectionRequestDetail](fixture.Manager.Get(formatRequestPath(request)))

	assert.True(t, detail.HasOverlap)
	assert.Nil(t, detail.OverlappingEntryID)
}

func TestCancelCorrectionRequest_Pending_LeavesManagersList(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	fixture.Staff.Post(formatRequestPath(request)+"/cancel", nil).RequireSuccess()

	assert.Empty(t, listPendingRequests(fixture.Manager))
}

func TestCancelCorrectionRequest_ByManager_ReturnsForbidden(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	fixture.Manager.Post(formatRequestPath(request)+"/cancel", nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestCancelCorrectionRequest_Approved_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))
	approveRequest(fixture.Manager, request).RequireSuccess()

	fixture.Staff.Post(formatRequestPath(request)+"/cancel", nil).RequireError(http.StatusConflict, "correction_not_pending")
}

func TestCancelCorrectionRequest_Repeated_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := formatRequestPath(sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))) + "/cancel"
	fixture.Staff.Post(path, nil).RequireSuccess()

	fixture.Staff.Post(path, nil).RequireSuccess()
}
