package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

const newPassword = "a new password"

func changePassword(user *testkit.User, current, replacement string) testkit.Response {
	return user.Put("/me/password", testkit.Object{"currentPassword": current, "newPassword": replacement})
}

func TestChangePassword_CorrectCurrentPassword_ReplacesIt(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	changePassword(fixture.Staff, testkit.Password, newPassword).RequireSuccess()

	postSignIn(fixture, fixture.Staff.Email, newPassword).RequireSuccess()
	postSignIn(fixture, fixture.Staff.Email, testkit.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestChangePassword_TwoSessions_RevokesOnlyTheOther(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	current, other := fixture.Staff.SignIn(), fixture.Staff.SignIn()

	fixture.Send(testkit.Request{
		Method: http.MethodPut, Path: "/me/password", AccessToken: current.AccessToken,
		Body: testkit.Object{"currentPassword": testkit.Password, "newPassword": newPassword},
	}).RequireSuccess()

	getProfile(fixture, current.AccessToken).RequireSuccess()
	getProfile(fixture, other.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestChangePassword_WrongCurrentPassword_NamesTheField(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	response := changePassword(fixture.Staff, "wrong password", newPassword)

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "wrong_current_password").Fields, "currentPassword")
}

func TestChangePassword_RepeatedWrongCurrentPassword_IsRateLimited(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for range failureLimitPerPair {
		changePassword(fixture.Staff, "wrong password", newPassword)
	}

	changePassword(fixture.Staff, testkit.Password, newPassword).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestChangePassword_LengthOutOfRange_CountsCharactersForMinimumAndBytesForMaximum(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	const twoByteCharacter = "é"

	changePassword(fixture.Staff, testkit.Password, strings.Repeat(twoByteCharacter, 7)).RequireError(http.StatusUnprocessableEntity, "password_too_short")
	changePassword(fixture.Staff, testkit.Password, strings.Repeat(twoByteCharacter, 37)).RequireError(http.StatusUnprocessableEntity, "password_too_long")
	changePassword(fixture.Staff, testkit.Password, strings.Repeat(twoByteCharacter, 8)).RequireSuccess()
}
