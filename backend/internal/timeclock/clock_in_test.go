package timeclock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestClockIn_80MFromVenue_OpensEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	entry := clockInStaff(fixture, "2026-10-14 12:00")

	assert.Equal(t, api.TimeEntryStatusOpen, entry.Status)
	assert.InDelta(t, 80, *entry.ClockInDistanceM, 0.5)
	assert.Empty(t, entry.Flags)
}

func TestClockIn_900MFromVenue_IsRefusedWithDistance(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 12:00")
	request.Fix = fix900MAway

	body := fixture.Staff.Post(clockInPath, request).RequireError(http.StatusUnprocessableEntity, "too_far")

	assert.Contains(t, body.Message, "900 m")
	assert.Zero(t, countStoredEntries(fixture))
}

func TestClockIn_AccuracyAbove100M_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 12:00")
	request.Fix.AccuracyM = 101

	fixture.Staff.Post(clockInPath, request).RequireError(http.StatusUnprocessableEntity, "accuracy_too_low")
}

func TestClockIn_NegativeAccuracy_FailsValidation(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 12:00")
	request.Fix.AccuracyM = -1

	fixture.Staff.Post(clockInPath, request).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestClockIn_InactiveVenue_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`UPDATE venues SET active = false`)

	fixture.Staff.Post(clockInPath, buildClockIn(fixture, "2026-10-14 12:00")).RequireError(http.StatusUnprocessableEntity, "venue_closed")
}

func TestClockIn_SyncedLate_KeepsDeviceTimeAndRecordsSyncTime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	entry := clockInStaff(fixture, "2026-10-14 00:30")

	assert.Equal(t, testkit.ParseInstant("2026-10-14 00:30"), entry.ClockInAt)
	assert.Equal(t, fixture.Now(), *entry.ClockInSyncedAt)
	assert.Empty(t, entry.Flags)
}

func TestClockIn_AfterLocalMidnight_HasLocalWorkDate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	assert.Equal(t, "2026-10-14", clockInStaff(fixture, "2026-10-14 00:30").WorkDate.String())
}

func TestClockIn_ShiftStartsIn60Minutes_LinksShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 13:00", "2026-10-14 18:00")

	assert.Equal(t, &shiftID, clockInStaff(fixture, "2026-10-14 12:00").ShiftID)
}

func TestClockIn_ShiftStartsIn61Minutes_LinksNoShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 13:01", "2026-10-14 18:00")

	assert.Nil(t, clockInStaff(fixture, "2026-10-14 12:00").ShiftID)
}

func TestClockIn_DraftShift_LinksNoShift(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-14 12:00", "2026-10-14 18:00")

	assert.Nil(t, clockInStaff(fixture, "2026-10-14 12:00").ShiftID)
}

func TestClockIn_BetweenConsecutiveShifts_LinksNearerStart(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 06:00", "2026-10-14 12:00")
	nextID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 12:00", "2026-10-14 18:00")

	assert.Equal(t, &nextID, clockInStaff(fixture, "2026-10-14 11:55").ShiftID)
}

func TestClockIn_SentAt5MinutesOff_IsNotFlagged(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 12:00")
	request.SentAt = fixture.Now().Add(5 * time.Minute)

	assert.Empty(t, testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockInPath, request)).Flags)
}

func TestClockIn_SentAtOver5MinutesOff_FlagsClockSkew(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 11:54")
	request.SentAt = request.DeviceTime

	entry := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockInPath, request))

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagClockSkew}, entry.Flags)
}

func TestClockIn_MockedFix_FlagsMockLocation(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 12:00")
	request.Fix.Mocked = true

	entry := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockInPath, request))

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagMockLocation}, entry.Flags)
}

func TestClockIn_DeviceTimeOver1HourAhead_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Staff.Post(clockInPath, buildClockIn(fixture, "2026-10-14 13:01")).RequireError(http.StatusUnprocessableEntity, "device_time_ahead")
}

func TestClockIn_DeviceTimeOver30DaysBehind_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Staff.Post(clockInPath, buildClockIn(fixture, "2026-09-14 11:59")).RequireError(http.StatusUnprocessableEntity, "device_time_expired")
}

func TestClockIn_LockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.LockPayroll("2026-10-13")

	fixture.Staff.Post(clockInPath, buildClockIn(fixture, "2026-10-13 23:00")).RequireError(http.StatusConflict, "payroll_locked")
}

func TestClockIn_EntryOpenUnder16Hours_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	clockInStaff(fixture, "2026-10-13 20:01")

	fixture.Staff.Post(clockInPath, buildClockIn(fixture, "2026-10-14 12:00")).RequireError(http.StatusConflict, "already_clocked_in")
}

func TestClockIn_EntryOpen16Hours_ClosesItAtZeroMinutesFlagged(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	overdue := clockInStaff(fixture, "2026-10-13 20:00")

	clockInStaff(fixture, "2026-10-14 12:00")

	overdue = reloadClockEntry(fixture, overdue)
	assert.Equal(t, &overdue.ClockInAt, overdue.ClockOutAt)
	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagMissedClockOut}, overdue.Flags)
}

func TestClockIn_AtEndOfPreviousEntry_IsAccepted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-14 06:00", "2026-10-14 12:00")

	assert.Equal(t, api.TimeEntryStatusOpen, clockInStaff(fixture, "2026-10-14 12:00").Status)
}

func TestClockIn_OverVoidedEntry_IsAccepted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 06:00")
	fixture.Exec(`UPDATE time_entries SET status = 'voided'`)

	assert.Equal(t, api.TimeEntryStatusOpen, clockInStaff(fixture, "2026-10-14 12:00").Status)
}
