package overview_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func getPendingActions(user *testkit.User) api.PendingActions {
	return testkit.Decode[api.PendingActions](user.Get("/pending-actions"))
}

func requestCorrection(fixture *testkit.Fixture) {
	fixture.Staff.Post("/correction-requests", api.CreateCorrectionRequest{
		VenueID: fixture.VenueID, Reason: "Phone was dead",
		ClockInAt: testkit.ParseInstant("2026-10-13 10:00"), ClockOutAt: testkit.ParseInstant("2026-10-13 18:00"),
	}).RequireSuccess()
}

func TestGetPendingActions_DayOffRequests_CountsThoseTheManagerDecides(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-20")
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-21", "2026-10-21")
	fixture.InsertDayOff(fixture.Manager, "pending", "2026-10-20", "2026-10-20")
	fixture.InsertDayOff(fixture.CreateUser("Ben", api.RoleStaff, fixture.OtherVenueID), "pending", "2026-10-20", "2026-10-20")

	assert.Equal(t, api.PendingDayOffs{Count: 1, OldestCreatedAt: new(fixture.Now())}, getPendingActions(fixture.Manager).DayOffs)
}

func TestGetPendingActions_Reports_CountsOpenOnes(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`
		INSERT INTO issue_reports (org_id, venue_id, user_id, type, title, status)
		VALUES ($1, $2, $3, 'lowStock', 'Tonic water', 'open'), ($1, $2, $3, 'damage', 'Ice machine', 'resolved')`,
		fixture.OrgID, fixture.VenueID, fixture.Staff.ID)

	assert.Equal(t, api.PendingReports{Count: 1, Titles: []string{"Tonic water"}}, getPendingActions(fixture.Manager).Reports)
}

func TestGetPendingActions_EntryWithTwoFlags_CountsOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 10:00", "2026-10-13 18:00")
	fixture.Exec(`UPDATE time_entries SET flags = '{offSite,clockSkew}'`)

	assert.Equal(t, 1, getPendingActions(fixture.Manager).FlaggedEntries.Count)
}

func TestGetPendingActions_CorrectionRequest_NamesRequester(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	requestCorrection(fixture)

	assert.Equal(t, api.PendingCorrections{Count: 1, UserNames: []string{"Ana Staff"}}, getPendingActions(fixture.Manager).Corrections)
}

func TestGetPendingActions_CorrectionRequestOnLockedDate_CountsForOwnersOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-13")
	requestCorrection(fixture)

	assert.Equal(t, 1, getPendingActions(fixture.Owner).Corrections.Count)
	assert.Zero(t, getPendingActions(fixture.Manager).Corrections.Count)
}

func TestGetPendingActions_DraftsNextWeek_ListsWeekWithDraftCount(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-19 10:00", "2026-10-19 18:00")
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-25 22:00", "2026-10-26 06:00")

	expected := api.UnpublishedWeek{VenueID: fixture.VenueID, VenueName: "Harbor Bar", Week: testkit.ParseDate("2026-10-19"), DraftCount: 1}
	assert.Equal(t, []api.UnpublishedWeek{expected}, getPendingActions(fixture.Manager).UnpublishedWeeks)
}

func TestGetPendingActions_DraftsThisWeek_CountsThoseThatHaveNotEnded(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-12 10:00", "2026-10-12 18:00")
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-16 10:00", "2026-10-16 18:00")
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-17 10:00", "2026-10-17 18:00")

	expected := api.UnpublishedWeek{VenueID: fixture.VenueID, VenueName: "Harbor Bar", Week: testkit.ParseDate("2026-10-12"), DraftCount: 1}
	assert.Equal(t, []api.UnpublishedWeek{expected}, getPendingActions(fixture.Manager).CurrentWeekDrafts)
}

func TestGetPendingActions_NoShiftsNextWeek_ListsWeek(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	assert.Len(t, getPendingActions(fixture.Manager).UnpublishedWeeks, 1)
}

func TestGetPendingActions_NextWeekPublished_ListsNoWeek(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-19 10:00", "2026-10-19 18:00")

	assert.Empty(t, getPendingActions(fixture.Manager).UnpublishedWeeks)
}

func TestGetPendingActions_ShiftTransfers_CountsThoseTheManagerDecides(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertClaim := func(claimant *testkit.User, date string) {
		fixture.InsertShiftTransfer(fixture.InsertUnassignedShift(api.ShiftStatusPublished, date+" 10:00", date+" 18:00"), claimant)
	}
	insertClaim(fixture.Staff, "2026-10-16")
	insertClaim(fixture.Staff, "2026-10-13")
	insertClaim(fixture.Manager, "2026-10-16")

	assert.Equal(t, 1, getPendingActions(fixture.Manager).ShiftTransferCount)
}
