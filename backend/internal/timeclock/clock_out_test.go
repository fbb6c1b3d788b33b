package timeclock_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestClockOut_AtVenue_ClosesEntryWithoutFlags(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	entry := clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 11:00")

	assert.Equal(t, api.TimeEntryStatusClosed, entry.Status)
	assert.Equal(t, testkit.ParseInstant("2026-10-14 11:00"), *entry.ClockOutAt)
	assert.Equal(t, fixture.Now(), *entry.ClockOutSyncedAt)
	assert.Empty(t, entry.Flags)
}

func TestClockOut_OutsideGeofence_FlagsOffSite(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockOut(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")
	request.Fix = fix900MAway

	entry := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, request))

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagOffSite}, entry.Flags)
}

func TestClockOut_CoarseFixFarAway_FlagsOffSite(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockOut(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")
	request.Fix = fix900MAway
	request.Fix.AccuracyM = 3000

	entry := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, request))

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagOffSite}, entry.Flags)
}

func TestClockOut_CoarseFixAtVenue_IsNotFlagged(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockOut(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")
	request.Fix.AccuracyM = 300

	assert.Empty(t, testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, request)).Flags)
}

func TestClockOut_2HoursAfterShiftEnd_IsNotFlagged(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 04:00", "2026-10-14 09:00")

	assert.Empty(t, clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 04:00"), "2026-10-14 11:00").Flags)
}

func TestClockOut_Over2HoursAfterShiftEnd_FlagsLateClockOut(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 04:00", "2026-10-14 09:00")

	entry := clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 04:00"), "2026-10-14 11:01")

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagLateClockOut}, entry.Flags)
}

func TestClockOut_AtEndOfSecondConsecutiveShift_IsNotFlagged(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 02:00", "2026-10-14 07:00")
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 07:00", "2026-10-14 12:00")

	assert.Empty(t, clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 02:00"), "2026-10-14 12:00").Flags)
}

func TestClockOut_BeforeClockIn_ClosesAtZeroMinutesWithClockSkew(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	entry := clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 12:00"), "2026-10-14 11:00")

	assert.Equal(t, &entry.ClockInAt, entry.ClockOutAt)
	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagClockSkew}, entry.Flags)
}

func TestClockOut_FlaggedClockIn_KeepsEachFlagOnce(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	clockIn := buildClockIn(fixture, "2026-10-14 06:00")
	clockIn.Fix.Mocked = true
	clockOut := buildClockOut(fixture, testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockInPath, clockIn)), "2026-10-14 12:00")
	clockOut.Fix.Mocked = true

	entry := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, clockOut))

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagMockLocation}, entry.Flags)
}

func TestClockOut_Made16HoursAfterClockIn_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockOut(fixture, clockInStaff(fixture, "2026-10-13 20:00"), "2026-10-14 12:00")

	fixture.Staff.Post(clockOutPath, request).RequireError(http.StatusUnprocessableEntity, "clock_out_overdue")
}

func TestClockOut_DeviceTimeOver1HourAhead_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockOut(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 13:01")

	fixture.Staff.Post(clockOutPath, request).RequireError(http.StatusUnprocessableEntity, "device_time_ahead")
}

func TestClockOut_NamesClosedEntry_LeavesOpenEntryOpen(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	closed := clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 04:00"), "2026-10-14 08:00")
	open := clockInStaff(fixture, "2026-10-14 09:00")

	fixture.Staff.Post(clockOutPath, buildClockOut(fixture, closed, "2026-10-14 12:00")).RequireError(http.StatusConflict, "already_clocked_out")

	assert.Equal(t, open, reloadClockEntry(fixture, open))
}

func TestClockOut_UserLeftVenue_ClosesEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-14 06:00")
	fixture.Exec(`DELETE FROM user_venues WHERE user_id = $1`, fixture.Staff.ID)

	assert.Equal(t, api.TimeEntryStatusClosed, clockOutStaff(fixture, entry, "2026-10-14 12:00").Status)
}

func TestClockEvents_AuditLog_HoldsEachVersionWithoutCoordinates(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	entry := clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")

	versions := testkit.QueryValue[[]string](fixture.Server, `SELECT ARRAY(SELECT after::text FROM audit_log WHERE entity_id = $1)`, entry.ID.String())
	assert.Len(t, versions, 2)
	for _, version := range versions {
		assert.NotRegexp(t, `(?i)latitude|longitude`, version)
	}
}

func TestGetClockState_OpenEntry_ReturnsIt(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-14 06:00")

	assert.Equal(t, api.ClockState{OpenEntry: &entry}, testkit.Decode[api.ClockState](fixture.Staff.Get("/me/clock")))
}

func TestGetClockState_AfterClockOut_HasNoEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")

	assert.Nil(t, testkit.Decode[api.ClockState](fixture.Staff.Get("/me/clock")).OpenEntry)
}
