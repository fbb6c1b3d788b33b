package schedule_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func listCandidateNames(fixture *testkit.Fixture, shiftID uuid.UUID) (names []string) {
	fixture.T.Helper()
	for _, candidate := range testkit.Decode[api.ShiftCandidateList](fixture.Manager.Get(getShiftPath(shiftID) + "/candidates")).Items {
		names = append(names, candidate.DisplayName)
	}
	return names
}

func TestListCandidates_UnavailableEmployees_AreOmitted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	busy := fixture.CreateUser("Ben Busy", api.RoleStaff, fixture.VenueID, fixture.OtherVenueID)
	fixture.InsertShift(busy, fixture.OtherVenueID, api.ShiftStatusPublished, "2026-10-16 12:00", "2026-10-16 20:00")
	fixture.InsertDayOff(fixture.CreateUser("Vera Vacation", api.RoleStaff, fixture.VenueID), "approved", "2026-10-16", "2026-10-16")
	fixture.CreateUser("Ivo Inactive", api.RoleStaff, fixture.VenueID).Deactivate()
	fixture.CreateUser("Otto Outsider", api.RoleStaff, fixture.OtherVenueID)

	assert.Equal(t, []string{"Marta Manager"}, listCandidateNames(fixture, insertEveningShift(fixture, api.ShiftStatusPublished)))
}

func TestListCandidates_FreeEmployees_OrdersByPositionThenWarningsThenHours(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`DELETE FROM user_positions WHERE user_id = $1`, fixture.Manager.ID)
	shortRest := fixture.CreateUser("A Short Rest", api.RoleStaff, fixture.VenueID)
	fixture.InsertShift(shortRest, fixture.VenueID, api.ShiftStatusDraft, "2026-10-17 07:00", "2026-10-17 09:00")
	eightHours := fixture.CreateUser("B Eight Hours", api.RoleStaff, fixture.VenueID)
	fixture.InsertShift(eightHours, fixture.VenueID, api.ShiftStatusDraft, "2026-10-12 08:00", "2026-10-12 16:00")
	fixture.CreateUser("C No Hours", api.RoleStaff, fixture.VenueID)

	names := listCandidateNames(fixture, insertEveningShift(fixture, api.ShiftStatusPublished))

	assert.Equal(t, []string{"C No Hours", "B Eight Hours", "A Short Rest", "Marta Manager"}, names)
}
