package timeclock_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func getLiveBoard(user *testkit.User) api.LiveBoard {
	return testkit.Decode[api.LiveBoard](user.Get("/live-board"))
}

func insertStaffShift(fixture *testkit.Fixture, start, end string) uuid.UUID {
	return fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, start, end)
}

func TestGetLiveBoard_RunningShiftWithoutEntry_IsMissingWithMinutesLate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-14 11:46", "2026-10-14 18:00")

	board := getLiveBoard(fixture.Manager)

	require.Len(t, board.Missing, 1)
	assert.Equal(t, 14, board.Missing[0].LateMinutes)
}

func TestGetLiveBoard_EntryWithoutShiftID_CoversOverlappingShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertStaffShift(fixture, "2026-10-14 11:00", "2026-10-14 18:00")
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 08:00")

	board := getLiveBoard(fixture.Manager)

	require.Len(t, board.Working, 1)
	assert.Equal(t, &shiftID, board.Working[0].ShiftID)
	assert.Empty(t, board.Missing)
}

func TestGetLiveBoard_EntryAtAnotherVenue_DoesNotCoverShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-14 11:00", "2026-10-14 18:00")
	fixture.InsertOpenEntry(fixture.Staff, fixture.OtherVenueID, "2026-10-14 11:00")

	assert.Len(t, getLiveBoard(fixture.Owner).Missing, 1)
}

func TestGetLiveBoard_OverdueEntry_DoesNotCoverTodaysShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-14 11:00", "2026-10-14 18:00")
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-13 11:00")

	board := getLiveBoard(fixture.Manager)

	assert.Len(t, board.Missing, 1)
	assert.True(t, board.Working[0].IsOverdue)
}

func TestGetLiveBoard_ClockedOutEarly_IsNotMissing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-14 08:00", "2026-10-14 16:00")
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-14 08:00", "2026-10-14 11:00")

	assert.Empty(t, getLiveBoard(fixture.Manager).Missing)
}

func TestGetLiveBoard_EntryOfPrecedingShiftRanOver_NextShiftIsMissing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	precedingShiftID := insertStaffShift(fixture, "2026-10-14 06:00", "2026-10-14 11:00")
	insertStaffShift(fixture, "2026-10-14 11:00", "2026-10-14 18:00")
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-14 06:00", "2026-10-14 11:05")
	fixture.Exec(`UPDATE time_entries SET shift_id = $1`, precedingShiftID)

	assert.Len(t, getLiveBoard(fixture.Manager).Missing, 1)
}

func TestGetLiveBoard_ClockedInBeforeShift_IsNotUpcoming(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-14 12:15", "2026-10-14 18:00")
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 11:55")

	assert.Empty(t, getLiveBoard(fixture.Manager).Upcoming)
}

func TestGetLiveBoard_LaterShifts_ListsOnlyTodaysPublished(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := insertStaffShift(fixture, "2026-10-14 22:00", "2026-10-15 06:00")
	insertStaffShift(fixture, "2026-10-15 18:00", "2026-10-15 23:00")
	fixture.InsertShift(fixture.Manager, fixture.VenueID, api.ShiftStatusDraft, "2026-10-14 18:00", "2026-10-14 23:00")

	board := getLiveBoard(fixture.Manager)

	require.Len(t, board.Upcoming, 1)
	assert.Equal(t, shiftID, board.Upcoming[0].ShiftID)
}

func TestGetLiveBoard_AfterMidnight_KeepsRunningShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-14 22:00", "2026-10-15 06:00")
	fixture.SetNow(testkit.ParseInstant("2026-10-15 02:00"))

	assert.Len(t, getLiveBoard(fixture.Manager).Missing, 1)
}

func TestGetLiveBoard_ApprovedAbsence_MarksMissingShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-14 11:00", "2026-10-14 18:00")
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-14", "2026-10-14")

	assert.True(t, getLiveBoard(fixture.Manager).Missing[0].HasDayOff)
}

func TestGetLiveBoard_NoVenueFilter_CoversOnlyCallersVenues(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertOpenEntry(fixture.Staff, fixture.OtherVenueID, "2026-10-14 11:00")

	assert.Len(t, getLiveBoard(fixture.Owner).Working, 1)
	assert.Empty(t, getLiveBoard(fixture.Manager).Working)
}

func TestGetLiveBoard_EndedShiftsWithoutEntry_AreMissedNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	earlierShiftID := insertStaffShift(fixture, "2026-10-13 10:00", "2026-10-13 18:00")
	laterShiftID := insertStaffShift(fixture, "2026-10-14 06:00", "2026-10-14 12:00")

	board := getLiveBoard(fixture.Manager)

	require.Len(t, board.Missed, 2)
	assert.Equal(t, []uuid.UUID{laterShiftID, earlierShiftID}, []uuid.UUID{board.Missed[0].ShiftID, board.Missed[1].ShiftID})
	assert.Empty(t, board.Missing)
}

func TestGetLiveBoard_MissedShift_IsListedFor48Hours(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-11 22:00", "2026-10-12 12:01")
	require.Len(t, getLiveBoard(fixture.Manager).Missed, 1)

	fixture.SetNow(testkit.ParseInstant("2026-10-14 12:01"))

	assert.Empty(t, getLiveBoard(fixture.Manager).Missed)
}

func TestGetLiveBoard_ManagersOwnMissedShift_IsListedForOwnerOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Manager, fixture.VenueID, api.ShiftStatusPublished, "2026-10-13 10:00", "2026-10-13 18:00")

	assert.Len(t, getLiveBoard(fixture.Owner).Missed, 1)
	assert.Empty(t, getLiveBoard(fixture.Manager).Missed)
}

func TestGetLiveBoard_VoidedEntry_ShiftIsMissed(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-13 10:00", "2026-10-13 18:00")
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 10:00", "2026-10-13 18:00")
	fixture.Exec(`UPDATE time_entries SET status = 'voided'`)

	assert.Len(t, getLiveBoard(fixture.Manager).Missed, 1)
}

func TestGetLiveBoard_OpenEntryOfLaterShift_EarlierShiftIsMissed(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertStaffShift(fixture, "2026-10-13 10:00", "2026-10-13 18:00")
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 10:00")

	assert.Len(t, getLiveBoard(fixture.Manager).Missed, 1)
}

func TestGetLiveBoard_ResolvedEndedShift_IsNotMissed(t *testing.T) {
	t.Parallel()
	const start, end = "2026-10-13 10:00", "2026-10-13 18:00"
	for name, resolveShift := range map[string]func(fixture *testkit.Fixture){
		"closed entry": func(fixture *testkit.Fixture) { fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, start, end) },
		"open entry":   func(fixture *testkit.Fixture) { fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, start) },
		"entry closed at zero minutes": func(fixture *testkit.Fixture) {
			fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 09:55", "2026-10-13 09:55")
		},
		"entry of a double shift": func(fixture *testkit.Fixture) {
			precedingShiftID := insertStaffShift(fixture, "2026-10-13 06:00", start)
			fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 06:00", end)
			fixture.Exec(`UPDATE time_entries SET shift_id = $1`, precedingShiftID)
		},
		"pending correction request": func(fixture *testkit.Fixture) {
			fixture.Staff.Post("/correction-requests", api.CreateCorrectionRequest{
				VenueID: fixture.VenueID, Reason: "Phone was dead",
				ClockInAt: testkit.ParseInstant(start), ClockOutAt: testkit.ParseInstant(end),
			}).RequireSuccess()
		},
		"approved absence": func(fixture *testkit.Fixture) {
			fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-13", "2026-10-13")
		},
		"locked payroll": func(fixture *testkit.Fixture) { fixture.LockPayroll("2026-10-13") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := testkit.NewServer(t).CreateFixture()
			insertStaffShift(fixture, start, end)

			resolveShift(fixture)

			assert.Empty(t, getLiveBoard(fixture.Manager).Missed)
		})
	}
}
