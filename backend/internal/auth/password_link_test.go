package auth_test

import (
	"net/http"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/testkit"
)

var linkPattern = regexp.MustCompile(`https://tapshift\.example/admin/set-password\?token=(\w+)`)

func extractToken(t testing.TB, text string) string {
	t.Helper()
	match := linkPattern.FindStringSubmatch(text)
	require.NotNil(t, match, "no set-password link in %q", text)
	return match[1]
}

func issueToken(fixture *testkit.Fixture, purpose auth.LinkPurpose) string {
	link, err := fixture.Services.Auth.IssuePasswordLink(fixture.T.Context(), fixture.DB, fixture.Staff.ID, purpose)
	require.NoError(fixture.T, err)
	return extractToken(fixture.T, link)
}

func setPassword(fixture *testkit.Fixture, token, password string) error {
	return fixture.Services.Auth.SetPassword(fixture.T.Context(), token, password)
}

func postForgot(fixture *testkit.Fixture, email string) testkit.Response {
	return fixture.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/forgot", Body: testkit.Object{"email": email}})
}

func TestRequestPasswordReset_KnownEmail_SendsLinkThatSetsPassword(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	postForgot(fixture, fixture.Staff.Email).RequireSuccess()
	fixture.StartWorkers()

	message := fixture.WaitForMail()

	assert.Equal(t, fixture.Staff.Email, message.To)
	require.NoError(t, setPassword(fixture, extractToken(t, message.Body), newPassword))
	postSignIn(fixture, fixture.Staff.Email, newPassword).RequireSuccess()
}

func TestRequestPasswordReset_UnknownEmail_AnswersLikeKnownEmail(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	known, unknown := postForgot(fixture, fixture.Staff.Email), postForgot(fixture, "nobody@example.com")

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestRequestPasswordReset_UnknownOrInactiveAccount_IssuesNoLink(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`DELETE FROM password_tokens`)
	fixture.Staff.Deactivate()
	postForgot(fixture, fixture.Staff.Email).RequireSuccess()
	postForgot(fixture, "nobody@example.com").RequireSuccess()

	fixture.StartWorkers()

	require.Eventually(t, func() bool {
		return testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM river_job WHERE kind = 'send_password_mail' AND state = 'completed'`) == 2
	}, testkit.WaitTimeout, 20*time.Millisecond)
	assert.Zero(t, testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM password_tokens`))
}

func TestRequestPasswordReset_FourthRequest_IsRateLimitedForThatEmailOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for range 3 {
		postForgot(fixture, fixture.Staff.Email).RequireSuccess()
	}

	postForgot(fixture, fixture.Staff.Email).RequireError(http.StatusTooManyRequests, "rate_limited")
	postForgot(fixture, fixture.Manager.Email).RequireSuccess()
}

func TestIssuePasswordLink_Token_IsStoredAsHash(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	token := issueToken(fixture, auth.PurposeReset)

	assert.True(t, testkit.QueryValue[bool](fixture.Server,
		`SELECT token_hash = sha256($2) FROM password_tokens WHERE user_id = $1`, fixture.Staff.ID, []byte(token)))
}

func TestSetPassword_TokenUsedTwice_RefusesSecondUse(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	token := issueToken(fixture, auth.PurposeReset)
	require.NoError(t, setPassword(fixture, token, newPassword))

	assert.ErrorIs(t, setPassword(fixture, token, newPassword), auth.ErrInvalidPasswordToken)
}

func TestSetPassword_TokenAge_IsAcceptedUntilItsLifetimeEnds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for purpose, lifetime := range map[auth.LinkPurpose]time.Duration{auth.PurposeReset: time.Hour, auth.PurposeInvitation: 7 * 24 * time.Hour} {
		expiredToken := issueToken(fixture, purpose)
		fixture.AdvanceClock(time.Second)
		validToken := issueToken(fixture, purpose)

		fixture.AdvanceClock(lifetime - time.Second)

		require.ErrorIs(t, setPassword(fixture, expiredToken, newPassword), auth.ErrInvalidPasswordToken, purpose)
		assert.NoError(t, setPassword(fixture, validToken, newPassword), purpose)
	}
}

func TestSetPassword_PasswordTooShort_LeavesTokenUsable(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	token := issueToken(fixture, auth.PurposeReset)

	require.Error(t, setPassword(fixture, token, "short"))

	assert.NoError(t, setPassword(fixture, token, newPassword))
}

func TestSetPassword_Success_RevokesSessionsAndOtherLinks(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	session, otherToken := fixture.Staff.SignIn(), issueToken(fixture, auth.PurposeReset)

	require.NoError(t, setPassword(fixture, issueToken(fixture, auth.PurposeReset), newPassword))

	postRefresh(fixture, session.RefreshToken).RequireError(http.StatusUnauthorized, "session_expired")
	assert.ErrorIs(t, setPassword(fixture, otherToken, newPassword), auth.ErrInvalidPasswordToken)
}

func TestSetPassword_UserDeactivated_RefusesToken(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	token := issueToken(fixture, auth.PurposeReset)
	fixture.Staff.Deactivate()

	assert.ErrorIs(t, setPassword(fixture, token, newPassword), auth.ErrInvalidPasswordToken)
}

func TestSetPassword_TwoLinksOfOneUserAtOnce_AcceptsOneAndRefusesOtherAsRevoked(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	tokens := []string{issueToken(fixture, auth.PurposeInvitation), issueToken(fixture, auth.PurposeReset)}

	results := make([]error, len(tokens))
	var requests sync.WaitGroup
	for index, token := range tokens {
		requests.Go(func() { results[index] = setPassword(fixture, token, newPassword) })
	}
	requests.Wait()

	assert.ElementsMatch(t, []error{nil, auth.ErrInvalidPasswordToken}, results)
}
