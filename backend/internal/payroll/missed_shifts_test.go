package payroll_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
)

func listSeptemberMissedShifts(user *testkit.User) api.MissedShiftList {
	return testkit.Decode[api.MissedShiftList](user.Get("/missed-shifts?from=2026-09-01&to=2026-09-30"))
}

func insertDayShift(fixture *testkit.Fixture, user *testkit.User, date string) {
	fixture.InsertShift(user, fixture.VenueID, api.ShiftStatusPublished, date+" 10:00", date+" 18:00")
}

func TestListMissedShifts_ShiftsWithoutEntry_ListsThoseOfThePeriod(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for _, date := range []string{"2026-08-31", "2026-09-30", "2026-10-01"} {
		insertDayShift(fixture, fixture.Staff, date)
	}

	missed := listSeptemberMissedShifts(fixture.Manager)

	require.Len(t, missed.Items, 1)
	assert.Equal(t, testkit.ParseInstant("2026-09-30 10:00"), missed.Items[0].StartAt)
}

func TestListMissedShifts_WorkedShift_IsNotListed(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDayShift(fixture, fixture.Staff, "2026-09-10")
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-09-10 10:05", "2026-09-10 17:00")

	assert.Empty(t, listSeptemberMissedShifts(fixture.Manager).Items)
}

func TestListMissedShifts_NightShiftEnteredAfterMidnight_IsNotListed(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-09-30 23:30", "2026-10-01 06:00")
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-01 00:10", "2026-10-01 06:00")

	assert.Empty(t, listSeptemberMissedShifts(fixture.Manager).Items)
}

func TestListMissedShifts_UnassignedShift_IsNotListed(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertUnassignedShift(api.ShiftStatusPublished, "2026-09-10 10:00", "2026-09-10 18:00")

	assert.Empty(t, listSeptemberMissedShifts(fixture.Manager).Items)
}

func TestListMissedShifts_MoreThanOnePage_CountsAll(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for day := 1; day <= 30; day++ {
		insertDayShift(fixture, fixture.Staff, fmt.Sprintf("2026-09-%02d", day))
		insertDayShift(fixture, fixture.Manager, fmt.Sprintf("2026-09-%02d", day))
	}

	missed := listSeptemberMissedShifts(fixture.Owner)

	assert.Equal(t, 60, missed.Count)
	assert.Len(t, missed.Items, paging.PageSize)
}
