package schedule_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
)

func listDayOffIDs(user *testkit.User, path string) []uuid.UUID {
	var ids []uuid.UUID
	for _, dayOff := range testkit.Decode[api.DayOffList](user.Get(path)).Items {
		ids = append(ids, dayOff.ID)
	}
	return ids
}

func getDayOffImpact(user *testkit.User, id uuid.UUID) *api.DayOffImpact {
	return testkit.Decode[api.DayOff](user.Get("/day-offs/" + id.String())).Impact
}

func TestListOwnDayOffs_DateRange_ReturnsOwnOverlappingRequests(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	expectedID := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-09", "2026-10-12")
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-19", "2026-10-20")
	fixture.InsertDayOff(fixture.Manager, "approved", "2026-10-14", "2026-10-14")

	assert.Equal(t, []uuid.UUID{expectedID}, listDayOffIDs(fixture.Staff, "/me/day-offs?from=2026-10-12&to=2026-10-18"))
}

func TestListOwnDayOffs_MoreThanOnePage_ReturnsRestAfterCursor(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for range paging.PageSize + 1 {
		fixture.InsertDayOff(fixture.Staff, "cancelled", "2026-10-20", "2026-10-20")
	}
	firstPage := testkit.Decode[api.DayOffList](fixture.Staff.Get("/me/day-offs"))
	require.NotNil(t, firstPage.NextCursor)

	assert.Len(t, listDayOffIDs(fixture.Staff, "/me/day-offs?cursor="+url.QueryEscape(*firstPage.NextCursor)), 1)
}

func TestListDayOffs_StatusFilter_ReturnsThoseStatuses(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-20", "2026-10-20")
	approvedID := fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-21", "2026-10-21")
	rejectedID := fixture.InsertDayOff(fixture.Staff, "rejected", "2026-10-22", "2026-10-22")

	assert.ElementsMatch(t, []uuid.UUID{approvedID, rejectedID}, listDayOffIDs(fixture.Manager, "/day-offs?status=approved&status=rejected"))
}

func TestListDayOffs_EmployeeOfOtherVenue_IsHiddenFromManager(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.OtherVenueID), "pending", "2026-10-20", "2026-10-20")

	assert.Empty(t, listDayOffIDs(fixture.Manager, "/day-offs"))
}

func TestListDayOffs_RequesterWithoutVenue_IsListedForOwner(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	id := fixture.InsertDayOff(fixture.CreateUser("Ben Staff", api.RoleStaff), "pending", "2026-10-20", "2026-10-20")

	assert.Equal(t, []uuid.UUID{id}, listDayOffIDs(fixture.Owner, "/day-offs?venueId="+fixture.VenueID.String()))
}

func TestGetDayOff_OvernightShifts_AffectsOnlyShiftStartingOnDayOff(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-15 22:00", "2026-10-16 06:00")
	expectedID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-16 22:00", "2026-10-17 06:00")

	impact := getDayOffImpact(fixture.Manager, fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-16", "2026-10-16"))

	require.Len(t, impact.Shifts, 1)
	assert.Equal(t, expectedID, impact.Shifts[0].ID)
}

func TestGetDayOff_ShiftAtUnmanagedVenue_IsOnlyCounted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusPublished, "2026-10-16 08:00", "2026-10-16 14:00")

	impact := getDayOffImpact(fixture.Manager, fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-16", "2026-10-16"))

	assert.Empty(t, impact.Shifts)
	assert.Equal(t, 1, impact.OtherVenueShiftCount)
}

func TestGetDayOff_ColleaguesOff_ListsThoseAtManagedVenues(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertDayOff(fixture.CreateUser("Ben Staff", api.RoleStaff, fixture.VenueID), "approved", "2026-10-15", "2026-10-16")
	fixture.InsertDayOff(fixture.CreateUser("Eva Staff", api.RoleStaff, fixture.OtherVenueID), "approved", "2026-10-16", "2026-10-16")

	impact := getDayOffImpact(fixture.Manager, fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-16", "2026-10-18"))

	require.Len(t, impact.AbsentColleagues, 1)
	assert.Equal(t, "Ben Staff", impact.AbsentColleagues[0].UserName)
	assert.True(t, impact.AbsentColleagues[0].SharesPosition)
}

func TestGetDayOff_Staff_OmitsImpact(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	assert.Nil(t, getDayOffImpact(fixture.Staff, fixture.InsertDayOff(fixture.Staff, "pending", "2026-10-16", "2026-10-16")))
}
