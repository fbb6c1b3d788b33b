package organization_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestGetProfile_Manager_ListsOnlyAssignedVenues(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	profile := testkit.Decode[api.Profile](fixture.Manager.Get("/me"))

	assert.Equal(t, []uuid.UUID{fixture.VenueID}, profile.VenueIds)
	require.Len(t, profile.Venues, 1)
	assert.Equal(t, "Harbor Bar", profile.Venues[0].Name)
}

func TestGetProfile_Owner_ListsAllOwnVenuesWithInactiveLast(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.CreateFixture()
	fixture.Exec(`UPDATE venues SET active = false WHERE id = $1`, fixture.VenueID)

	venues := testkit.Decode[api.Profile](fixture.Owner.Get("/me")).Venues

	require.Len(t, venues, 2)
	assert.Equal(t, []uuid.UUID{fixture.OtherVenueID, fixture.VenueID}, []uuid.UUID{venues[0].ID, venues[1].ID})
}

func TestGetProfile_NewOrganization_ListsTemplatesFromMorningToNight(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	var names []api.ShiftTemplateName
	for _, template := range testkit.Decode[api.Profile](fixture.Staff.Get("/me")).ShiftTemplates {
		names = append(names, template.Name)
	}

	assert.Equal(t, []api.ShiftTemplateName{"morning", "afternoon", "evening", "night"}, names)
}

func TestGetProfile_UserWithoutVenues_ReturnsEmptyList(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	assert.Empty(t, testkit.Decode[api.Profile](fixture.CreateUser("Ben", api.RoleStaff).Get("/me")).Venues)
}

func TestUpdateProfile_OnePreference_KeepsTheOthers(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Staff.Patch("/me", testkit.Object{"locale": "el"}).RequireSuccess()

	profile := testkit.Decode[api.Profile](fixture.Staff.Patch("/me", testkit.Object{"pushEnabled": false}))

	assert.Equal(t, new(api.LocaleEl), profile.Locale)
	assert.False(t, profile.PushEnabled)
	assert.True(t, profile.EmailEnabled)
}

func TestUpdateProfile_UnsupportedLocale_NamesTheField(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	response := fixture.Staff.Patch("/me", testkit.Object{"locale": "xx"})

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "malformed_request").Fields, "locale")
}

func TestUpdateProfile_RoleInBody_IsIgnored(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	assert.Equal(t, api.RoleStaff, testkit.Decode[api.Profile](fixture.Staff.Patch("/me", testkit.Object{"role": "owner"})).Role)
}
