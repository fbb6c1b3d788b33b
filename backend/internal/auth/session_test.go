package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/application"
	"tapshift/backend/internal/testkit"
)

func getProfile(fixture *testkit.Fixture, accessToken string) testkit.Response {
	return fixture.Send(testkit.Request{Method: http.MethodGet, Path: "/me", AccessToken: accessToken})
}

func postRefresh(fixture *testkit.Fixture, refreshToken string) testkit.Response {
	return fixture.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/refresh", Body: testkit.Object{"refreshToken": refreshToken}})
}

func postSignOut(fixture *testkit.Fixture, refreshToken string) testkit.Response {
	return fixture.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/logout", Body: testkit.Object{"refreshToken": refreshToken}})
}

func TestAuthenticate_AccessTokenAfter15Minutes_ReturnsUnauthenticated(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	tokens := fixture.Staff.SignIn()

	fixture.AdvanceClock(15 * time.Minute)

	getProfile(fixture, tokens.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAuthenticate_RefreshToken_ReturnsUnauthenticated(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	getProfile(fixture, fixture.Staff.SignIn().RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAuthenticate_TokenSignedWithOtherSecret_ReturnsError(t *testing.T) {
	t.Parallel()
	var options application.Options
	fixture := testkit.NewServer(t, func(configured *application.Options) { options = *configured }).CreateFixture()
	options.Auth.TokenSecret = "another secret"
	reconfigured, err := application.New(fixture.DB, options)
	require.NoError(t, err)

	_, err = reconfigured.Services.Auth.Authenticate(t.Context(), fixture.Staff.SignIn().AccessToken)

	assert.ErrorIs(t, err, apperror.ErrUnauthenticated)
}

func TestAuthenticate_RoleAndVenuesChanged_AppliesToExistingToken(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	tokens := fixture.Manager.SignIn()
	fixture.Exec(`UPDATE users SET role = 'staff' WHERE id = $1`, fixture.Manager.ID)
	fixture.Exec(`UPDATE user_venues SET venue_id = $2 WHERE user_id = $1`, fixture.Manager.ID, fixture.OtherVenueID)

	actor, err := fixture.Services.Auth.Authenticate(t.Context(), tokens.AccessToken)

	require.NoError(t, err)
	assert.Equal(t, api.RoleStaff, actor.Role)
	assert.Equal(t, []uuid.UUID{fixture.OtherVenueID}, actor.VenueIDs)
}

func TestSession_UserDeactivated_RequestGets401AndRefreshGets403(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	tokens := fixture.Staff.SignIn()

	fixture.Staff.Deactivate()

	getProfile(fixture, tokens.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
	postRefresh(fixture, tokens.RefreshToken).RequireError(http.StatusForbidden, "inactive")
}

func TestRefreshSession_AccessTokenExpired_ReturnsNewWorkingTokens(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	original := fixture.Staff.SignIn()
	fixture.AdvanceClock(time.Hour)

	rotated := testkit.Decode[api.Tokens](postRefresh(fixture, original.RefreshToken))

	assert.NotEqual(t, original.RefreshToken, rotated.RefreshToken)
	getProfile(fixture, rotated.AccessToken).RequireSuccess()
}

func TestRefreshSession_ResponseLost_CanBeRetried(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	original := fixture.Staff.SignIn()
	postRefresh(fixture, original.RefreshToken).RequireSuccess()

	retried := testkit.Decode[api.Tokens](postRefresh(fixture, original.RefreshToken))

	postRefresh(fixture, retried.RefreshToken).RequireSuccess()
}

func TestRefreshSession_TokenReusedAfterItsSuccessor_RevokesSession(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	first := fixture.Staff.SignIn()
	second := testkit.Decode[api.Tokens](postRefresh(fixture, first.RefreshToken))
	third := testkit.Decode[api.Tokens](postRefresh(fixture, second.RefreshToken))

	postRefresh(fixture, first.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")

	postRefresh(fixture, third.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")
}

func TestRefreshSession_AccessToken_ReturnsSessionExpired(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	postRefresh(fixture, fixture.Staff.SignIn().AccessToken).RequireError(http.StatusUnauthorized, "session_expired")
}

func TestRefreshSession_UnusedFor90Days_ReturnsSessionExpired(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	tokens := fixture.Staff.SignIn()

	fixture.AdvanceClock(90 * 24 * time.Hour)

	postRefresh(fixture, tokens.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")
}

func TestRefreshSession_UsedEvery60Days_ExtendsSession(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	tokens := fixture.Staff.SignIn()

	for range 2 {
		fixture.AdvanceClock(60 * 24 * time.Hour)
		tokens = testkit.Decode[api.Tokens](postRefresh(fixture, tokens.RefreshToken))
	}

	getProfile(fixture, tokens.AccessToken).RequireSuccess()
}

func TestSignOut_TwoSessions_RevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	ended, kept := fixture.Staff.SignIn(), fixture.Staff.SignIn()

	postSignOut(fixture, ended.RefreshToken).RequireSuccess()

	getProfile(fixture, ended.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
	postRefresh(fixture, ended.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")
	getProfile(fixture, kept.AccessToken).RequireSuccess()
}

func TestSignOut_InvalidToken_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	postSignOut(fixture, "not a token").RequireSuccess()
}
