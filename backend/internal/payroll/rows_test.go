package payroll_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/testkit"
)

// createVacationFixture puts Staff at VenueID only, with a vacation of five days through the current date,
// 14 October, and six after it.
func createVacationFixture(t *testing.T) *testkit.Fixture {
	t.Helper()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`DELETE FROM user_venues WHERE user_id = $1 AND venue_id = $2`, fixture.Staff.ID, fixture.OtherVenueID)
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-10", "2026-10-20")
	return fixture
}

func setStaffVenues(fixture *testkit.Fixture, venueIDs ...uuid.UUID) {
	ctx, owner := fixture.T.Context(), fixture.Owner.LoadActor()
	person, err := fixture.Services.Organization.GetPerson(ctx, owner, fixture.Staff.ID)
	require.NoError(fixture.T, err)
	original := organization.GetEditableDetails(owner, person)
	details := original
	details.VenueIDs = venueIDs
	require.NoError(fixture.T, fixture.Services.Organization.UpdatePerson(ctx, owner, fixture.Staff.ID, original, details))
}

func countOctoberVacationDays(fixture *testkit.Fixture, venueID uuid.UUID) (dayCount int) {
	for _, row := range getReport(fixture.Owner, "from=2026-10-01&to=2026-10-31&venueId="+venueID.String()).Rows {
		dayCount += row.DaysOff.Vacation
	}
	return dayCount
}

func TestGetHoursReport_EmployeeMovedVenue_SplitsDaysOffAtDateOfMove(t *testing.T) {
	t.Parallel()
	fixture := createVacationFixture(t)

	setStaffVenues(fixture, fixture.OtherVenueID)

	assert.Equal(t, 5, countOctoberVacationDays(fixture, fixture.VenueID))
	assert.Equal(t, 6, countOctoberVacationDays(fixture, fixture.OtherVenueID))
}

func TestGetEmployeeHours_MovedEmployeeWithOnlyDaysOff_OpensForFormerManager(t *testing.T) {
	t.Parallel()
	fixture := createVacationFixture(t)
	setStaffVenues(fixture, fixture.OtherVenueID)

	hours := testkit.Decode[api.EmployeeHours](fixture.Manager.Get("/hours/" + fixture.Staff.ID.String() + "?from=2026-10-01&to=2026-10-31"))

	assert.Equal(t, 5, hours.Row.DaysOff.Vacation)
}

func TestGetHoursReport_EmployeeMovedTwiceInOneDay_KeepsPastDaysOffAtFirstVenue(t *testing.T) {
	t.Parallel()
	fixture := createVacationFixture(t)

	setStaffVenues(fixture, fixture.OtherVenueID)
	setStaffVenues(fixture, fixture.CreateVenue("Rooftop"))

	assert.Equal(t, 5, countOctoberVacationDays(fixture, fixture.VenueID))
	assert.Zero(t, countOctoberVacationDays(fixture, fixture.OtherVenueID))
}

func TestGetHoursReport_EmployeeAtTwoSelectedVenues_CountsDaysOffOnce(t *testing.T) {
	t.Parallel()
	fixture := createVacationFixture(t)
	setStaffVenues(fixture, fixture.VenueID, fixture.OtherVenueID)

	rows := getReport(fixture.Owner, "from=2026-10-01&to=2026-10-31").Rows

	require.Len(t, rows, 1)
	assert.Equal(t, 11, rows[0].DaysOff.Vacation)
}

func TestGetHoursReport_PeriodAfterDeactivation_HasNoRow(t *testing.T) {
	t.Parallel()
	fixture := createVacationFixture(t)

	require.NoError(t, fixture.Services.Organization.DeactivatePerson(t.Context(), fixture.Owner.LoadActor(), fixture.Staff.ID))

	assert.Empty(t, getReport(fixture.Owner, "from=2026-10-15&to=2026-10-31").Rows)
}

func TestGetHoursReport_EmployeeReactivated_OmitsDaysOffWhileInactive(t *testing.T) {
	t.Parallel()
	fixture := createVacationFixture(t)
	require.NoError(t, fixture.Services.Organization.DeactivatePerson(t.Context(), fixture.Owner.LoadActor(), fixture.Staff.ID))
	fixture.SetNow(testkit.ParseInstant("2026-10-18 12:00"))

	require.NoError(t, fixture.Services.Organization.ReactivatePerson(t.Context(), fixture.Owner.LoadActor(), fixture.Staff.ID))

	assert.Equal(t, 5+2, countOctoberVacationDays(fixture, fixture.VenueID))
}
