package live_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/testkit"
)

func TestHub_InvalidToken_ClosesAsUnauthenticated(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	anonymous, _ := dialWhenListening(t, fixture.url, nil)

	anonymous.sendToken("not a token")

	assert.Equal(t, live.StatusUnauthenticated, anonymous.waitForClose())
}

func TestHub_TokenOnlyInURL_ClosesAfterTimeout(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{ClientTimeout: 50 * time.Millisecond})

	anonymous, _ := dialWhenListening(t, fixture.url+"?accessToken="+fixture.Staff.SignIn().AccessToken, nil)

	anonymous.waitForClose()
}

func TestHub_UserDeactivated_ClosesAsUnauthenticated(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)

	fixture.Staff.Deactivate()
	fixture.publishEvent(buildUserEvent(api.LiveTopicProfile, fixture.Staff))

	assert.Equal(t, live.StatusUnauthenticated, staff.waitForClose())
}

func TestHub_SignOut_ClosesOnlyThatSession(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	tokens := fixture.Staff.SignIn()
	phone, tablet := connectClient(t, fixture.url, tokens.AccessToken), fixture.connectUser(fixture.Staff)

	fixture.Staff.Post("/auth/logout", testkit.Object{"refreshToken": tokens.RefreshToken}).RequireSuccess()

	assert.Equal(t, live.StatusUnauthenticated, phone.waitForClose())
	assert.Equal(t, api.LiveMessageTypeChange, tablet.readMessage().Type)
}

func TestHub_IdleClient_ReceivesHeartbeat(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{HeartbeatInterval: 10 * time.Millisecond})

	staff := fixture.connectUser(fixture.Staff)

	assert.Equal(t, api.LiveMessageTypeHeartbeat, staff.readMessage().Type)
}

func TestHub_ClientIgnoresPings_IsDropped(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{HeartbeatInterval: 10 * time.Millisecond, ClientTimeout: 2 * time.Second})
	accessToken := fixture.Staff.SignIn().AccessToken
	suppressPong := func(context.Context, []byte) bool { return false }
	staff, _ := dialWhenListening(t, fixture.url, &websocket.DialOptions{OnPingReceived: suppressPong})

	staff.sendToken(accessToken)
	require.Equal(t, api.LiveMessageTypeReady, staff.readMessage().Type)

	staff.waitForClose()
}

func TestHub_ListenConnectionLost_DisconnectsClientsAndRecovers(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)

	fixture.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)

	staff.waitForClose()
	assertNoEarlierEvent(fixture, fixture.Staff, fixture.connectUser(fixture.Staff))
}

func TestHub_Origin_IsCheckedAgainstAllowedOrigins(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{AllowedOrigins: []string{"preview.example:8082"}})
	expectedStatuses := map[string]int{
		fixture.url:                   http.StatusSwitchingProtocols,
		"http://preview.example:8082": http.StatusSwitchingProtocols,
		"http://other.example":        http.StatusForbidden,
	}

	for origin, expectedStatus := range expectedStatuses {
		_, status := dialWhenListening(t, fixture.url, &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {origin}}})

		assert.Equal(t, expectedStatus, status, origin)
	}
}
