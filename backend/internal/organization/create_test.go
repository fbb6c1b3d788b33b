package organization_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/testkit"
)

func buildOrganizationRequest() organization.CreateRequest {
	return organization.CreateRequest{
		Name: "Harbor Group", Currency: "EUR", Timezone: "Europe/Berlin", Locale: "en", OwnerName: "Olivia", OwnerEmail: "olivia@example.com",
	}
}

func TestCreateOrganization_ValidRequest_LinkLetsOwnerSignIn(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	request := buildOrganizationRequest()
	request.OwnerEmail = " Olivia@Example.com "

	created, err := server.Services.Organization.CreateOrganization(t.Context(), request)

	require.NoError(t, err)
	_, token, _ := strings.Cut(created.SetPasswordLink, "token=")
	require.NoError(t, server.Services.Auth.SetPassword(t.Context(), token, testkit.Password))
	tokens, err := server.Services.Auth.SignIn(t.Context(), api.SignInRequest{Email: "olivia@example.com", Password: testkit.Password}, "192.0.2.1")
	require.NoError(t, err)
	assert.Equal(t, created.OwnerID, tokens.UserID)
}

func TestCreateOrganization_InvalidValues_NamesEachField(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	request := organization.CreateRequest{Name: " ", Currency: "EURO", Timezone: "Local", Locale: "xx", OwnerEmail: "olivia"}

	_, err := server.Services.Organization.CreateOrganization(t.Context(), request)

	assert.ElementsMatch(t, []string{"name", "currency", "timezone", "locale", "owner-name", "owner-email"},
		slices.Collect(maps.Keys(apperror.Classify(err).Fields)))
}

func TestCreateOrganization_EmailInUse_CreatesNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := buildOrganizationRequest()
	request.OwnerEmail = fixture.Staff.Email

	_, err := fixture.Services.Organization.CreateOrganization(t.Context(), request)

	require.ErrorContains(t, err, "already exists")
	assert.Equal(t, 1, testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM organizations`))
}
