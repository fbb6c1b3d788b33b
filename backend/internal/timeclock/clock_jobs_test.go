package timeclock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestFlagOverdueEntries_Open16Hours_FlagsAndLeavesOpen(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 20:00")

	require.NoError(t, fixture.Services.TimeClock.FlagOverdueEntries(t.Context()))

	entry = reloadClockEntry(fixture, entry)
	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagMissedClockOut}, entry.Flags)
	assert.Equal(t, api.TimeEntryStatusOpen, entry.Status)
}

func TestFlagOverdueEntries_OpenUnder16Hours_ChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 20:01")

	require.NoError(t, fixture.Services.TimeClock.FlagOverdueEntries(t.Context()))

	assert.Equal(t, entry, reloadClockEntry(fixture, entry))
}

func TestFlagOverdueEntries_SecondRun_ChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 20:00")
	require.NoError(t, fixture.Services.TimeClock.FlagOverdueEntries(t.Context()))
	flagged := reloadClockEntry(fixture, entry)

	require.NoError(t, fixture.Services.TimeClock.FlagOverdueEntries(t.Context()))

	assert.Equal(t, flagged, reloadClockEntry(fixture, entry))
}

func TestFlagOverdueEntries_WorkersStart_Runs(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 20:00")

	fixture.StartWorkers()

	assert.Eventually(t, func() bool { return len(reloadClockEntry(fixture, entry).Flags) == 1 }, testkit.WaitTimeout, 50*time.Millisecond)
}

func TestEraseExpiredCoordinates_After90Days_ErasesOnlyCoordinates(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockOut(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")
	request.Fix = fix900MAway
	entry := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, request))
	fixture.AdvanceClock(90 * 24 * time.Hour)

	require.NoError(t, fixture.Services.TimeClock.EraseExpiredCoordinates(t.Context()))

	assert.Zero(t, countStoredCoordinates(fixture))
	assert.Equal(t, entry, reloadClockEntry(fixture, entry))
}

func TestEraseExpiredCoordinates_After89Days_KeepsCoordinates(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	clockOutStaff(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")
	fixture.AdvanceClock(89 * 24 * time.Hour)

	require.NoError(t, fixture.Services.TimeClock.EraseExpiredCoordinates(t.Context()))

	assert.Equal(t, 4, countStoredCoordinates(fixture))
}

func countStoredCoordinates(fixture *testkit.Fixture) int {
	fixture.T.Helper()
	return testkit.QueryValue[int](fixture.Server,
		`SELECT sum(num_nonnulls(clock_in_latitude, clock_in_longitude, clock_out_latitude, clock_out_longitude)) FROM time_entries`)
}
