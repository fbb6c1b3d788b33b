package timeclock_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestApproveRequest_MissingEntry_AddsEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	approved := testkit.Decode[api.CorrectionRequest](approveRequest(fixture.Manager, request))

	entry := getEntryDetail(fixture.Staff, *approved.EntryID).Entry
	assert.Equal(t, request.ClockInAt, entry.ClockInAt)
	assert.Equal(t, &request.ClockOutAt, entry.ClockOutAt)
}

func TestApproveRequest_Pending_NotifiesRequesterOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	approveRequest(fixture.Manager, request).RequireSuccess()

	assert.Equal(t, []string{"correctionApproved"}, fixture.Staff.ListNotificationKinds())
}

func TestApproveRequest_EntryMeanwhileClosedAtZeroMinutes_RestoresHours(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-13 09:00")
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, &entryID))
	fixture.Exec(`UPDATE time_entries SET status = 'closed', clock_out_at = clock_in_at, flags = '{missedClockOut}', version = 2`)
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 11:00")

	approveRequest(fixture.Manager, request).RequireSuccess()

	entry := getEntryDetail(fixture.Staff, entryID).Entry
	assert.Equal(t, &request.ClockOutAt, entry.ClockOutAt)
	assert.Empty(t, entry.Flags)
}

func TestApproveRequest_EntryMeanwhileVoided_AddsNewEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, &entryID))
	fixture.Exec(`UPDATE time_entries SET status = 'voided'`)

	approved := testkit.Decode[api.CorrectionRequest](approveRequest(fixture.Manager, request))

	assert.NotEqual(t, &entryID, approved.EntryID)
}

func TestApproveRequest_TimeAlreadyRecorded_IsRefusedAndStaysPending(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))
	insertYesterdayEntry(fixture, fixture.Staff)

	approveRequest(fixture.Manager, request).RequireError(http.StatusConflict, "correction_overlap")

	assert.Len(t, listPendingRequests(fixture.Manager), 1)
}

func TestApproveRequest_ConcurrentDecisions_FirstWins(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))
	statuses := make(chan int)

	for _, decider := range []*testkit.User{fixture.Manager, fixture.Owner} {
		go func() { statuses <- approveRequest(decider, request).Status }()
	}

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{<-statuses, <-statuses})
}

func TestApproveRequest_ManagersOwnRequest_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Manager, buildCorrectionRequest(fixture, nil))

	approveRequest(fixture.Manager, request).RequireError(http.StatusForbidden, "own_time_entry")
}

func TestApproveRequest_LockedDateByManager_NeedsOwner(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-13")
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	approveRequest(fixture.Manager, request).RequireError(http.StatusForbidden, "correction_needs_owner")
}

func TestApproveRequest_LockedDateByOwner_NeedsReopenedPayroll(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-13")
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	approveRequest(fixture.Owner, request).RequireError(http.StatusConflict, "payroll_locked")
}

func TestRejectRequest_Pending_KeepsEntryTimes(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, &entryID))

	fixture.Manager.Patch(formatRequestPath(request), testkit.Object{"status": "rejected"}).RequireSuccess()

	assert.Equal(t, testkit.ParseInstant("2026-10-13 10:00"), getEntryDetail(fixture.Staff, entryID).Entry.ClockInAt)
}

func TestRejectRequest_WithComment_RequesterSeesComment(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))

	fixture.Manager.Patch(formatRequestPath(request), testkit.Object{"status": "rejected", "comment": "We were closed"}).RequireSuccess()

	rejected := testkit.Decode[api.CorrectionRequestDetail](fixture.Staff.Get(formatRequestPath(request))).Request
	assert.Equal(t, api.CorrectionRequestStatusRejected, rejected.Status)
	assert.Equal(t, "We were closed", rejected.Comment)
}

func TestDecideCorrectionRequest_RepeatedBySameManager_SucceedsWithoutEffect(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := sendCorrectionRequest(fixture.Staff, buildCorrectionRequest(fixture, nil))
	approveRequest(fixture.Manager, request).RequireSuccess()

	approveRequest(fixture.Manager, request).RequireSuccess()

	assert.Equal(t, []string{"correctionApproved"}, fixture.Staff.ListNotificationKinds())
}
