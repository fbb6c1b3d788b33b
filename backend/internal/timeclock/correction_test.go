package timeclock_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestCorrectEntry_FlaggedEntry_ChangesTimesAndClearsFlags(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	setReviewFlags(fixture, entryID, api.ReviewFlagOffSite)

	entry := testkit.Decode[api.TimeEntry](fixture.Manager.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-13 10:00", "2026-10-13 17:00")))

	assert.Equal(t, new(testkit.ParseInstant("2026-10-13 17:00")), entry.ClockOutAt)
	assert.Empty(t, entry.Flags)
}

func TestCorrectEntry_ClosedEntry_EmployeeSeesBothVersions(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)

	fixture.Manager.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-13 09:00", "2026-10-13 18:00")).RequireSuccess()

	history := getEntryDetail(fixture.Staff, entryID).History
	require.Len(t, history, 1)
	assert.Equal(t, new("Marta Manager"), history[0].ActorName)
	assert.Equal(t, correctionReason, history[0].Reason)
	assert.Equal(t, testkit.ParseInstant("2026-10-13 10:00"), history[0].Before.ClockInAt)
	assert.Equal(t, testkit.ParseInstant("2026-10-13 09:00"), history[0].After.ClockInAt)
}

func TestCorrectEntry_ClosedEntry_NotifiesEmployee(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)

	fixture.Manager.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-13 09:00", "2026-10-13 18:00")).RequireSuccess()

	assert.Equal(t, []string{"timeEntryCorrected"}, fixture.Staff.ListNotificationKinds())
}

func TestCorrectEntry_OpenEntryWithClockOut_RecordsClose(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-13 10:00")

	fixture.Manager.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-13 10:00", "2026-10-13 18:00")).RequireSuccess()

	detail := getEntryDetail(fixture.Staff, entryID)
	assert.Equal(t, api.TimeEntryStatusCorrected, detail.Entry.Status)
	assert.Equal(t, api.TimeEntryActionClose, detail.History[0].Action)
}

func TestCorrectEntry_OpenEntryWithoutClockOut_StaysOpen(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 10:30")
	request := api.CorrectTimeEntryRequest{ClockInAt: testkit.ParseInstant("2026-10-14 10:00"), Reason: correctionReason, Version: 1}

	entry := testkit.Decode[api.TimeEntry](fixture.Manager.Patch(formatEntryPath(entryID), request))

	assert.Equal(t, api.TimeEntryStatusOpen, entry.Status)
}

func TestCorrectEntry_ClosedEntryWithoutClockOut_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	request := api.CorrectTimeEntryRequest{ClockInAt: testkit.ParseInstant("2026-10-13 10:00"), Reason: correctionReason, Version: 1}

	fixture.Manager.Patch(formatEntryPath(entryID), request).RequireError(http.StatusUnprocessableEntity, "clock_out_required")
}

func TestCorrectEntry_ClockInMovedBeforeMidnight_MovesWorkDate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 00:10", "2026-10-13 06:00")

	entry := testkit.Decode[api.TimeEntry](fixture.Manager.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-12 23:50", "2026-10-13 06:00")))

	assert.Equal(t, testkit.ParseDate("2026-10-12"), entry.WorkDate)
}

func TestCorrectEntry_SameClockInAfterTimezoneChange_KeepsWorkDate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 00:10", "2026-10-13 06:00")
	fixture.Exec(`UPDATE organizations SET timezone = 'America/New_York'`)

	entry := testkit.Decode[api.TimeEntry](fixture.Manager.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-13 00:10", "2026-10-13 05:00")))

	assert.Equal(t, testkit.ParseDate("2026-10-13"), entry.WorkDate)
}

func TestCorrectEntry_MovedOutOfLockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	fixture.LockPayroll("2026-10-13")

	response := fixture.Owner.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-14 06:00", "2026-10-14 10:00"))

	response.RequireError(http.StatusConflict, "payroll_locked")
}

func TestCorrectEntry_MovedIntoLockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	fixture.LockPayroll("2026-10-12")

	response := fixture.Owner.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-12 10:00", "2026-10-12 18:00"))

	response.RequireError(http.StatusConflict, "payroll_locked")
}

func TestCorrectEntry_StaleVersion_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := formatEntryPath(insertYesterdayEntry(fixture, fixture.Staff))
	fixture.Owner.Patch(path, buildEntryCorrection("2026-10-13 09:00", "2026-10-13 18:00")).RequireSuccess()

	fixture.Manager.Patch(path, buildEntryCorrection("2026-10-13 10:00", "2026-10-13 17:00")).RequireError(http.StatusConflict, "stale_version")
}

func TestCorrectEntry_ManagersOwnEntry_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := formatEntryPath(insertYesterdayEntry(fixture, fixture.Manager))

	fixture.Manager.Patch(path, buildEntryCorrection("2026-10-13 09:00", "2026-10-13 18:00")).RequireError(http.StatusForbidden, "own_time_entry")
}

func TestCorrectEntry_AnotherManagersEntry_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := formatEntryPath(insertYesterdayEntry(fixture, fixture.CreateUser("Max", api.RoleManager, fixture.VenueID)))

	fixture.Manager.Patch(path, buildEntryCorrection("2026-10-13 09:00", "2026-10-13 18:00")).RequireSuccess()
}

func TestCorrectEntry_VoidedEntry_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	fixture.Exec(`UPDATE time_entries SET status = 'voided'`)

	response := fixture.Manager.Patch(formatEntryPath(entryID), buildEntryCorrection("2026-10-13 09:00", "2026-10-13 18:00"))

	response.RequireError(http.StatusConflict, "entry_voided")
}

func TestVoidEntry_OpenEntry_FreesItsTime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-13 10:00")

	fixture.Manager.Post(formatEntryPath(entryID)+"/void", api.VoidTimeEntryRequest{Reason: "Mistake", Version: 1}).RequireSuccess()

	fixture.Manager.Post("/time-entries/manual", buildManualEntry(fixture, fixture.Staff, "2026-10-13 10:00", "2026-10-13 18:00")).RequireSuccess()
}

func TestVoidEntry_ClosedEntry_NotifiesEmployee(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)

	fixture.Manager.Post(formatEntryPath(entryID)+"/void", api.VoidTimeEntryRequest{Reason: "Mistake", Version: 1}).RequireSuccess()

	assert.Equal(t, []string{"timeEntryVoided"}, fixture.Staff.ListNotificationKinds())
}

func TestVoidEntry_LockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	fixture.LockPayroll("2026-10-13")

	response := fixture.Owner.Post(formatEntryPath(entryID)+"/void", api.VoidTimeEntryRequest{Reason: "Mistake", Version: 1})

	response.RequireError(http.StatusConflict, "payroll_locked")
}

func TestAcceptEntry_FlaggedEntry_MovesFlagsToHistory(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.Staff)
	setReviewFlags(fixture, entryID, api.ReviewFlagOffSite)

	fixture.Manager.Post(formatEntryPath(entryID)+"/accept", api.AcceptTimeEntryRequest{Version: 1}).RequireSuccess()

	detail := getEntryDetail(fixture.Manager, entryID)
	assert.Empty(t, detail.Entry.Flags)
	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagOffSite}, detail.History[0].Before.Flags)
}

func TestAcceptEntry_OpenWithMissedClockOut_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-13 10:00")
	setReviewFlags(fixture, entryID, api.ReviewFlagMissedClockOut)

	response := fixture.Manager.Post(formatEntryPath(entryID)+"/accept", api.AcceptTimeEntryRequest{Version: 1})

	response.RequireError(http.StatusConflict, "entry_must_be_closed")
}

func TestGetEntryDetail_ColleaguesEntry_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := insertYesterdayEntry(fixture, fixture.CreateUser("Ben", api.RoleStaff, fixture.VenueID))

	fixture.Staff.Get(formatEntryPath(entryID)).RequireError(http.StatusNotFound, "not_found")
}

func TestListFlaggedEntries_Manager_OmitsOwnAndUnflaggedEntries(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	flaggedID := insertYesterdayEntry(fixture, fixture.Staff)
	setReviewFlags(fixture, flaggedID, api.ReviewFlagOffSite)
	setReviewFlags(fixture, insertYesterdayEntry(fixture, fixture.Manager), api.ReviewFlagOffSite)
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 10:00")

	entries := testkit.Decode[api.FlaggedEntryList](fixture.Manager.Get("/time-entries/flagged")).Items

	require.Len(t, entries, 1)
	assert.Equal(t, flaggedID, entries[0].ID)
}
