package organization_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/testkit"
)

// updatePerson saves the person's details at f.VenueID, after modify has changed them.
func updatePerson(f *testkit.Fixture, actor *testkit.User, userID uuid.UUID, modify func(*organization.PersonDetails)) error {
	original := organization.GetEditableDetails(actor.LoadActor(), getPerson(f, userID))
	details := original
	details.VenueIDs = []uuid.UUID{f.VenueID}
	modify(&details)
	return f.Services.Organization.UpdatePerson(f.T.Context(), actor.LoadActor(), userID, original, details)
}

func issueInvitationToken(f *testkit.Fixture, userID uuid.UUID) string {
	link, err := f.Services.Organization.IssueInvitationLink(f.T.Context(), f.Manager.LoadActor(), userID)
	require.NoError(f.T, err)
	parsed, err := url.Parse(link)
	require.NoError(f.T, err)
	return parsed.Query().Get("token")
}

func TestUpdatePerson_ManagerPromotesStaff_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	err := updatePerson(f, f.Manager, f.Staff.ID, func(d *organization.PersonDetails) { d.Role = api.RoleManager })

	assertFieldError(t, err, "role", "error.role_needs_owner")
}

func TestUpdatePerson_ManagerOfOneVenue_KeepsOtherVenue(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	require.NoError(t, updatePerson(f, f.Manager, f.Staff.ID, func(d *organization.PersonDetails) { d.VenueIDs = nil }))

	assert.Equal(t, []uuid.UUID{f.OtherVenueID}, getPerson(f, f.Staff.ID).VenueIDs)
}

func TestUpdatePerson_NoPositions_RemovesAll(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	require.NoError(t, updatePerson(f, f.Owner, f.Staff.ID, func(d *organization.PersonDetails) { d.PositionIDs = nil }))

	assert.Empty(t, getPerson(f, f.Staff.ID).PositionIDs)
}

func TestUpdatePerson_ManagerChangesActivatedEmail_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	err := updatePerson(f, f.Manager, f.Staff.ID, func(d *organization.PersonDetails) { d.Email = "new@example.com" })

	assertFieldError(t, err, "email", "error.email_needs_owner")
}

func TestUpdatePerson_AccessChanges_RevokesInvitationLink(t *testing.T) {
	t.Parallel()
	for name, modify := range map[string]func(*testkit.Fixture, *organization.PersonDetails){
		"role":   func(_ *testkit.Fixture, d *organization.PersonDetails) { d.Role = api.RoleManager },
		"email":  func(_ *testkit.Fixture, d *organization.PersonDetails) { d.Email = "new@example.com" },
		"venues": func(f *testkit.Fixture, d *organization.PersonDetails) { d.VenueIDs = []uuid.UUID{f.OtherVenueID} },
	} {
		t.Run(name, func(t *testing.T) {
			f := testkit.NewServer(t).CreateFixture()
			userID := createInvitedStaff(f)
			token := issueInvitationToken(f, userID)

			require.NoError(t, updatePerson(f, f.Owner, userID, func(d *organization.PersonDetails) { modify(f, d) }))

			assert.ErrorIs(t, f.Services.Auth.SetPassword(t.Context(), token, testkit.Password), auth.ErrInvalidPasswordToken)
		})
	}
}

func TestUpdatePerson_NameChanges_KeepsInvitationLink(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	userID := createInvitedStaff(f)
	token := issueInvitationToken(f, userID)

	require.NoError(t, updatePerson(f, f.Manager, userID, func(d *organization.PersonDetails) { d.DisplayName = "Gia Rossi" }))

	assert.NoError(t, f.Services.Auth.SetPassword(t.Context(), token, testkit.Password))
}

func TestUpdatePerson_LastOwnerDemoted_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	err := updatePerson(f, f.Owner, f.Owner.ID, func(d *organization.PersonDetails) { d.Role = api.RoleManager })

	assert.EqualError(t, err, "last_owner")
}

func TestUpdatePerson_OwnerWithoutRateDemoted_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	secondOwner := f.CreateUser("Otto Owner", api.RoleOwner)

	err := updatePerson(f, secondOwner, f.Owner.ID, func(d *organization.PersonDetails) { d.Role = api.RoleManager })

	assertFieldError(t, err, "role", "error.role_needs_rate")
}

func TestIssueInvitationLink_ActivatedAccount_IsForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	_, err := f.Services.Organization.IssueInvitationLink(t.Context(), f.Owner.LoadActor(), f.Staff.ID)

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestDeactivatePerson_ManagerOfOneOfTwoVenues_IsForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	err := f.Services.Organization.DeactivatePerson(t.Context(), f.Manager.LoadActor(), f.Staff.ID)

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestDeactivatePerson_SignedInUser_RefreshReturnsInactive(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	tokens := f.Staff.SignIn()

	require.NoError(t, f.Services.Organization.DeactivatePerson(t.Context(), f.Owner.LoadActor(), f.Staff.ID))

	_, err := f.Services.Auth.RefreshSession(t.Context(), tokens.RefreshToken)
	assert.EqualError(t, err, "inactive")
}

func TestDeactivatePerson_TwoOwnersConcurrently_KeepsOne(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	first, second := f.Owner.LoadActor(), f.CreateUser("Otto Owner", api.RoleOwner).LoadActor()

	var group errgroup.Group
	group.Go(func() error { return f.Services.Organization.DeactivatePerson(t.Context(), first, second.UserID) })
	group.Go(func() error { return f.Services.Organization.DeactivatePerson(t.Context(), second, first.UserID) })

	assert.EqualError(t, group.Wait(), "last_owner")
}

func TestReactivatePerson_InactiveUser_BecomesActive(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.Staff.Deactivate()

	require.NoError(t, f.Services.Organization.ReactivatePerson(t.Context(), f.Owner.LoadActor(), f.Staff.ID))

	assert.Equal(t, organization.StatusActive, getPerson(f, f.Staff.ID).Status)
}
