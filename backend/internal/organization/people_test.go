package organization_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/testkit"
)

func buildNewStaff(f *testkit.Fixture, email string) organization.NewPerson {
	return organization.NewPerson{
		PersonDetails: organization.PersonDetails{DisplayName: "Gia Lombardi", Email: email, Role: api.RoleStaff, VenueIDs: []uuid.UUID{f.VenueID}},
		RateCents:     new(int64(1250)),
	}
}

func createInvitedStaff(f *testkit.Fixture) uuid.UUID {
	userID, err := f.Services.Organization.CreatePerson(f.T.Context(), f.Manager.LoadActor(), buildNewStaff(f, "gia@example.com"))
	require.NoError(f.T, err)
	return userID
}

func getPerson(f *testkit.Fixture, userID uuid.UUID) organization.Person {
	person, err := f.Services.Organization.GetPerson(f.T.Context(), f.Owner.LoadActor(), userID)
	require.NoError(f.T, err)
	return person
}

func listNames(f *testkit.Fixture, user *testkit.User, filter organization.PeopleFilter) (names []string) {
	page, err := f.Services.Organization.ListPeople(f.T.Context(), user.LoadActor(), filter)
	require.NoError(f.T, err)
	for _, person := range page.People {
		names = append(names, person.DisplayName)
	}
	return names
}

func assertFieldError(t *testing.T, err error, field, expectedKey string) {
	t.Helper()
	require.Error(t, err)
	assert.Equal(t, expectedKey, apperror.Classify(err).Fields[field].Key, "error: %v", err)
}

func TestListPeople_Manager_OmitsOtherVenues(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.CreateUser("Tiago Silva", api.RoleStaff, f.OtherVenueID)

	assert.Equal(t, []string{"Ana Staff", "Marta Manager"}, listNames(f, f.Manager, organization.PeopleFilter{}))
}

func TestListPeople_Staff_IsForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	_, err := f.Services.Organization.ListPeople(t.Context(), f.Staff.LoadActor(), organization.PeopleFilter{})

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestListPeople_Filter_SelectsMatchingPeople(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.CreateUser("Chloé Durand", api.RoleStaff, f.VenueID).Deactivate()

	for expectedName, filter := range map[string]organization.PeopleFilter{
		"Chloé Durand":  {Search: " CHLOE dur"},
		"Marta Manager": {Role: api.RoleManager},
		"Ana Staff":     {VenueID: &f.OtherVenueID, Status: organization.StatusActive},
	} {
		assert.Equal(t, []string{expectedName}, listNames(f, f.Owner, filter))
	}
}

func TestListPeople_SecondPage_ReturnsRemainder(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	for index := range paging.PageSize - 2 {
		f.CreateUser(fmt.Sprint("Ben ", index), api.RoleStaff, f.VenueID)
	}

	assert.Equal(t, []string{"Olivia Owner"}, listNames(f, f.Owner, organization.PeopleFilter{PageIndex: 1}))
}

func TestGetPerson_OtherOrganization_IsNotFound(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	_, err := f.Services.Organization.GetPerson(t.Context(), f.CreateFixture().Owner.LoadActor(), f.Staff.ID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestCreatePerson_ValidStaff_IsInvitedWithRate(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	person := getPerson(f, createInvitedStaff(f))

	assert.Equal(t, organization.StatusInvited, person.Status)
	assert.EqualValues(t, 1250, person.RateCents)
}

func TestCreatePerson_ValidStaff_SendsInvitation(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.StartWorkers()

	createInvitedStaff(f)

	assert.Equal(t, "gia@example.com", f.WaitForMail().To)
}

func TestCreatePerson_InvalidInput_ReturnsFieldError(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	other := f.CreateFixture()

	for _, testCase := range []struct {
		field, expectedKey string
		modify             func(*organization.NewPerson)
	}{
		{"role", "error.role_needs_owner", func(p *organization.NewPerson) { p.Role = api.RoleManager }},
		{"venueIds", "validation.invalid", func(p *organization.NewPerson) { p.VenueIDs = []uuid.UUID{f.OtherVenueID} }},
		{"venueIds", "error.person_venue_required", func(p *organization.NewPerson) { p.VenueIDs = nil }},
		{"positionIds", "validation.invalid", func(p *organization.NewPerson) { p.PositionIDs = []uuid.UUID{other.PositionID} }},
		{"rateCents", "error.rate_required", func(p *organization.NewPerson) { p.RateCents = nil }},
		{"email", "error.email_taken", func(p *organization.NewPerson) { p.Email = " " + f.Staff.Email }},
		{"email", "error.email_taken", func(p *organization.NewPerson) { p.Email = other.Staff.Email }},
	} {
		person := buildNewStaff(f, "gia@example.com")
		testCase.modify(&person)

		_, err := f.Services.Organization.CreatePerson(t.Context(), f.Manager.LoadActor(), person)

		assertFieldError(t, err, testCase.field, testCase.expectedKey)
	}
}

func TestCreatePeople_OneInvalidPerson_CreatesNone(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	people := []organization.NewPerson{buildNewStaff(f, "gia@example.com"), buildNewStaff(f, "not an address")}

	_, err := f.Services.Organization.CreatePeople(t.Context(), f.Owner.LoadActor(), people)

	require.Error(t, err)
	assert.Empty(t, listNames(f, f.Owner, organization.PeopleFilter{Search: "Gia Lombardi"}))
}
