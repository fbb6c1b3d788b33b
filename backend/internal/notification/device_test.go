package notification_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func registerDevice(fixture *testkit.Fixture, session api.Tokens, pushDeviceToken string) testkit.Response {
	return fixture.Send(testkit.Request{
		Method: http.MethodPut, Path: "/me/device", AccessToken: session.AccessToken,
		Body: api.DeviceRegistration{PushDeviceToken: pushDeviceToken, Platform: "android"},
	})
}

func listRegisteredUserIDs(fixture *testkit.Fixture) []uuid.UUID {
	return testkit.QueryValue[[]uuid.UUID](fixture.Server, `SELECT ARRAY(SELECT user_id FROM device_registrations)`)
}

func TestRegisterDevice_Repeated_KeepsOneRegistration(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	session := fixture.Staff.SignIn()

	registerDevice(fixture, session, "installation-1").RequireSuccess()
	registerDevice(fixture, session, "installation-1").RequireSuccess()

	assert.Equal(t, []uuid.UUID{fixture.Staff.ID}, listRegisteredUserIDs(fixture))
}

func TestRegisterDevice_AnotherUserOnTheSameDevice_ReplacesTheRegistration(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	registerDevice(fixture, fixture.Staff.SignIn(), "installation-1").RequireSuccess()

	registerDevice(fixture, fixture.Manager.SignIn(), "installation-1").RequireSuccess()

	assert.Equal(t, []uuid.UUID{fixture.Manager.ID}, listRegisteredUserIDs(fixture))
}

func TestRegisterDevice_SignOut_RemovesTheRegistration(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	session := fixture.Staff.SignIn()
	registerDevice(fixture, session, "installation-1").RequireSuccess()

	fixture.Staff.Post("/auth/logout", testkit.Object{"refreshToken": session.RefreshToken}).RequireSuccess()

	assert.Empty(t, listRegisteredUserIDs(fixture))
}

func TestRegisterDevice_TokenPastLimit_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	response := registerDevice(fixture, fixture.Staff.SignIn(), strings.Repeat("a", 256))

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "validation_failed").Fields, "pushDeviceToken")
}
