package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

const (
	failureLimitPerPair = 10
	failureLimitPerIP   = 200
)

// postSignIn always comes from the same client address.
func postSignIn(fixture *testkit.Fixture, email, password string) testkit.Response {
	return fixture.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/login", Body: testkit.Object{"email": email, "password": password}})
}

func exhaustSignInAttempts(fixture *testkit.Fixture, email string) {
	for range failureLimitPerPair {
		postSignIn(fixture, email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestSignIn_CorrectPassword_ReturnsTokensOfThatUser(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	tokens := testkit.Decode[api.Tokens](postSignIn(fixture, fixture.Staff.Email, testkit.Password))

	assert.Equal(t, fixture.Staff.ID, tokens.UserID)
	assert.Equal(t, fixture.Staff.ID, testkit.Decode[api.Profile](getProfile(fixture, tokens.AccessToken)).ID)
}

func TestSignIn_EmailWithSpacesAndUppercase_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	postSignIn(fixture, " "+strings.ToUpper(fixture.Staff.Email)+" ", testkit.Password).RequireSuccess()
}

func TestSignIn_WrongPasswordOrUnknownEmail_ReturnsSameError(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	wrongPassword := postSignIn(fixture, fixture.Staff.Email, "wrong password")
	unknownEmail := postSignIn(fixture, "nobody@example.com", testkit.Password)

	assert.Equal(t, "Incorrect e-mail or password", wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials").Message)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestSignIn_InvitationNotAccepted_ReturnsInvalidCredentials(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`UPDATE users SET password_hash = NULL WHERE id = $1`, fixture.Staff.ID)

	postSignIn(fixture, fixture.Staff.Email, "").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignIn_InactiveAccount_ReturnsInactiveOnlyAfterCorrectPassword(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Staff.Deactivate()

	postSignIn(fixture, fixture.Staff.Email, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")
	postSignIn(fixture, fixture.Staff.Email, testkit.Password).RequireError(http.StatusForbidden, "inactive")
}

func TestSignIn_SuffixAfter72BytePassword_ReturnsInvalidCredentials(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	password := strings.Repeat("a", 72)
	changePassword(fixture.Staff, testkit.Password, password).RequireSuccess()

	postSignIn(fixture, fixture.Staff.Email, password+"b").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignIn_FailureLimitReached_RefusesCorrectPassword(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	exhaustSignInAttempts(fixture, fixture.Staff.Email)

	postSignIn(fixture, strings.ToUpper(fixture.Staff.Email), testkit.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSignIn_FailureLimitReached_AcceptsOtherEmailAndOtherIP(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	exhaustSignInAttempts(fixture, fixture.Staff.Email)

	postSignIn(fixture, fixture.Manager.Email, testkit.Password).RequireSuccess()
	_, err := fixture.Services.Auth.SignIn(t.Context(), api.SignInRequest{Email: fixture.Staff.Email, Password: testkit.Password}, "198.51.100.7")
	assert.NoError(t, err)
}

func TestSignIn_30MinutesAfterFailureLimit_Succeeds(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	exhaustSignInAttempts(fixture, fixture.Staff.Email)

	fixture.AdvanceClock(30 * time.Minute)

	postSignIn(fixture, fixture.Staff.Email, testkit.Password).RequireSuccess()
}

func TestSignIn_RepeatedSuccess_IsNotRateLimited(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	for range failureLimitPerPair + 1 {
		postSignIn(fixture, fixture.Staff.Email, testkit.Password).RequireSuccess()
	}
}

func TestSignIn_FailuresForManyEmails_LimitsTheIP(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for index := range failureLimitPerIP {
		response := postSignIn(fixture, fmt.Sprintf("user%d@example.com", index), "wrong password")
		require.Equal(t, http.StatusUnauthorized, response.Status)
	}

	postSignIn(fixture, fixture.Staff.Email, testkit.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSignIn_ConcurrentFailures_StayWithinLimit(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	var checkedCount atomic.Int32

	var group sync.WaitGroup
	for range 3 * failureLimitPerPair {
		group.Go(func() {
			if postSignIn(fixture, fixture.Staff.Email, "wrong password").Status == http.StatusUnauthorized {
				checkedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, failureLimitPerPair, checkedCount.Load())
}

func TestSignIn_PasswordChangesDuringVerification_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	passwordChange, err := fixture.DB.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = passwordChange.Rollback(t.Context()) }()
	_, err = passwordChange.Exec(t.Context(), `UPDATE users SET password_hash = 'changed' WHERE id = $1`, fixture.Staff.ID)
	require.NoError(t, err)

	responses := make(chan testkit.Response, 1)
	go func() { responses <- postSignIn(fixture, fixture.Staff.Email, testkit.Password) }()
	require.Eventually(t, func() bool {
		return testkit.QueryValue[bool](fixture.Server,
			`SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')`)
	}, testkit.WaitTimeout, 10*time.Millisecond)
	require.NoError(t, passwordChange.Commit(t.Context()))

	(<-responses).RequireError(http.StatusUnauthorized, "invalid_credentials")
}
