package timeclock_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestClockIn_ReplayedClientID_ReturnsFirstResult(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 12:00")
	first := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockInPath, request))
	fixture.SetNow(testkit.ParseInstant("2026-12-01 12:00"))
	fixture.Exec(`DELETE FROM user_venues WHERE user_id = $1`, fixture.Staff.ID)

	assert.Equal(t, first, testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockInPath, request)))
}

func TestClockOut_ReplayedClientID_ReturnsFirstResult(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockOut(fixture, clockInStaff(fixture, "2026-10-14 06:00"), "2026-10-14 12:00")
	first := testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, request))
	fixture.SetNow(testkit.ParseInstant("2026-12-01 12:00"))

	assert.Equal(t, first, testkit.Decode[api.TimeEntry](fixture.Staff.Post(clockOutPath, request)))
}

func TestClockIn_50ConcurrentEvents_CreateOneEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	statusCounts := sendConcurrentClockIns(fixture, func() api.ClockInRequest { return buildClockIn(fixture, "2026-10-14 12:00") })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 49}, statusCounts)
	assert.Equal(t, 1, countStoredEntries(fixture))
}

func TestClockIn_50ConcurrentReplays_AreAllAcknowledged(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildClockIn(fixture, "2026-10-14 12:00")

	statusCounts := sendConcurrentClockIns(fixture, func() api.ClockInRequest { return request })

	assert.Equal(t, map[int]int{http.StatusOK: 50}, statusCounts)
	assert.Equal(t, 1, countStoredEntries(fixture))
}

func TestClockIn_LateInsideAddedTime_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 18:00", "2026-10-14 02:00")

	fixture.Staff.Post(clockInPath, buildClockIn(fixture, "2026-10-13 18:04")).RequireError(http.StatusConflict, "time_already_recorded")
}

func TestClockIn_LateJustBeforeAddedTime_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 18:00", "2026-10-14 02:00")

	fixture.Staff.Post(clockInPath, buildClockIn(fixture, "2026-10-13 17:56")).RequireError(http.StatusConflict, "time_already_recorded")
}

func TestClockEvents_LateForDayBeforeAddedTime_AreRecordedNormally(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 18:00", "2026-10-14 02:00")

	entry := clockOutStaff(fixture, clockInStaff(fixture, "2026-10-12 18:00"), "2026-10-13 02:00")

	assert.Equal(t, testkit.ParseInstant("2026-10-13 02:00"), *entry.ClockOutAt)
	assert.Empty(t, entry.Flags)
}

func TestClockEvents_LateForFirstHalfOfSplitShift_AreRecordedNormally(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 18:00", "2026-10-13 23:00")

	entry := clockOutStaff(fixture, clockInStaff(fixture, "2026-10-13 08:00"), "2026-10-13 12:00")

	assert.Equal(t, testkit.ParseInstant("2026-10-13 12:00"), *entry.ClockOutAt)
	assert.Empty(t, entry.Flags)
}

func TestClockOut_LateAndReachingIntoAddedTime_CountsNothingTwice(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 18:00", "2026-10-13 23:00")
	entry := clockInStaff(fixture, "2026-10-13 16:00")

	fixture.Staff.Post(clockOutPath, buildClockOut(fixture, entry, "2026-10-13 23:00")).RequireError(http.StatusConflict, "time_already_recorded")

	assert.Equal(t, entry.ClockInAt, *reloadClockEntry(fixture, entry).ClockOutAt)
}

func TestClockOut_LateAfterManagerClosedEntry_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 18:00")
	fixture.Exec(`UPDATE time_entries SET status = 'corrected', clock_out_at = $1`, testkit.ParseInstant("2026-10-14 01:00"))

	fixture.Staff.Post(clockOutPath, buildClockOut(fixture, entry, "2026-10-14 02:00")).RequireError(http.StatusConflict, "already_clocked_out")
}

func TestClockOut_InTimeAndSyncedAfterFlagging_ClosesNormally(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 18:00")
	require.NoError(t, fixture.Services.TimeClock.FlagOverdueEntries(t.Context()))

	entry = clockOutStaff(fixture, entry, "2026-10-14 02:00")

	assert.Equal(t, testkit.ParseInstant("2026-10-14 02:00"), *entry.ClockOutAt)
	assert.Empty(t, entry.Flags)
}

func TestClockOut_InTimeAndSyncedAfterNextClockIn_ClosesNormally(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 18:00")
	clockInStaff(fixture, "2026-10-14 12:00")

	entry = clockOutStaff(fixture, entry, "2026-10-14 02:00")

	assert.Equal(t, testkit.ParseInstant("2026-10-14 02:00"), *entry.ClockOutAt)
	assert.Empty(t, entry.Flags)
}

func TestClockOut_LateOverAddedTime_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entry := clockInStaff(fixture, "2026-10-13 18:00")
	clockInStaff(fixture, "2026-10-14 12:00")
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 19:00", "2026-10-14 02:00")

	fixture.Staff.Post(clockOutPath, buildClockOut(fixture, entry, "2026-10-14 02:00")).RequireError(http.StatusConflict, "time_already_recorded")
}

// sendConcurrentClockIns sends 50 clock-ins of fixture.Staff at once and counts the responses by status.
func sendConcurrentClockIns(fixture *testkit.Fixture, buildRequest func() api.ClockInRequest) map[int]int {
	accessToken := fixture.Staff.SignIn().AccessToken
	statuses := make([]int, 50)
	var group sync.WaitGroup
	for index := range statuses {
		request := testkit.Request{Method: http.MethodPost, Path: clockInPath, Body: buildRequest(), AccessToken: accessToken}
		group.Go(func() { statuses[index] = fixture.Send(request).Status })
	}
	group.Wait()
	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}
