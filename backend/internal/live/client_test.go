package live_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

// hubFixture is an organization with a running Publisher, and a running Hub at url.
type hubFixture struct {
	*testkit.Fixture
	url string
}

func startHub(t *testing.T, config live.HubConfig) hubFixture {
	t.Helper()
	fixture := testkit.NewServer(t).CreateFixture()
	hub := live.NewHub(fixture.DB, fixture.Services.Auth, config)
	for _, run := range []func(context.Context) error{hub.Run, fixture.Services.Live.Run} {
		stopped := make(chan error)
		go func() { stopped <- run(t.Context()) }()
		t.Cleanup(func() { assert.NoError(t, <-stopped) })
	}
	httpServer := httptest.NewServer(hub)
	t.Cleanup(httpServer.Close)
	return hubFixture{Fixture: fixture, url: httpServer.URL}
}

func (f hubFixture) publishEvent(event live.Event) {
	f.T.Helper()
	require.NoError(f.T, f.DB.RunInTransaction(f.T.Context(), func(tx *postgres.Tx) error {
		f.Services.Live.PublishAfterCommit(tx, event)
		return nil
	}))
}

func (f hubFixture) connectUser(user *testkit.User) client {
	f.T.Helper()
	return connectClient(f.T, f.url, user.SignIn().AccessToken)
}

type client struct {
	t      testing.TB
	socket *websocket.Conn
}

// dialWhenListening retries the handshake while the Hub answers 503, and returns the final status.
func dialWhenListening(t testing.TB, url string, options *websocket.DialOptions) (dialed client, status int) {
	t.Helper()
	dialed.t = t
	require.Eventually(t, func() bool {
		socket, response, _ := websocket.Dial(t.Context(), url, options) //nolint:bodyclose // Dial closes it.
		if response == nil {
			return false
		}
		dialed.socket, status = socket, response.StatusCode
		return status != http.StatusServiceUnavailable
	}, testkit.WaitTimeout, 10*time.Millisecond)
	if dialed.socket != nil {
		t.Cleanup(func() { _ = dialed.socket.CloseNow() })
	}
	return dialed, status
}

// connectClient returns a client that has received the ready message.
func connectClient(t testing.TB, url, accessToken string) client {
	t.Helper()
	connected, _ := dialWhenListening(t, url, nil)
	connected.sendToken(accessToken)
	require.Equal(t, api.LiveMessageTypeReady, connected.readMessage().Type)
	return connected
}

func (c client) sendToken(accessToken string) {
	c.t.Helper()
	require.NoError(c.t, wsjson.Write(c.t.Context(), c.socket, api.LiveAuthentication{AccessToken: accessToken}))
}

func (c client) readMessage() api.LiveMessage {
	c.t.Helper()
	ctx, cancel := context.WithTimeout(c.t.Context(), testkit.WaitTimeout)
	defer cancel()
	var message api.LiveMessage
	require.NoError(c.t, wsjson.Read(ctx, c.socket, &message))
	return message
}

// waitForClose fails the test unless the server closes the socket before sending another message.
// It returns the close code, or -1 if there was no close frame.
func (c client) waitForClose() websocket.StatusCode {
	c.t.Helper()
	ctx, cancel := context.WithTimeout(c.t.Context(), testkit.WaitTimeout)
	defer cancel()
	_, message, err := c.socket.Read(ctx)
	require.Error(c.t, err, "received %s", message)
	require.NoError(c.t, ctx.Err(), "the server did not close the socket")
	return websocket.CloseStatus(err)
}
