package live

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
)

// StatusUnauthenticated is the close code for an invalid token, an ended session or an inactive user.
const StatusUnauthenticated websocket.StatusCode = 4401

const maxClientMessageBytes = 2 << 10

// connection serves one WebSocket client.
type connection struct {
	hub        *Hub
	socket     *websocket.Conn
	subscriber *subscriber
	sessionID  uuid.UUID
}

// serveClient returns once the socket is closed. Errors are not logged: phones drop off the
// network all the time, and the client's response to each error is to reconnect.
func (c *connection) serveClient(ctx context.Context) {
	err := c.authenticateClient(ctx)
	if err == nil {
		err = c.forwardEvents(ctx)
	}
	c.hub.registry.setAudiences(c.subscriber, nil)
	if errors.Is(err, apperror.ErrUnauthenticated) {
		_ = c.socket.Close(StatusUnauthenticated, "unauthenticated")
		return
	}
	_ = c.socket.CloseNow()
}

// authenticateClient reads the token from the first message. In the URL it would reach proxy logs.
func (c *connection) authenticateClient(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, c.hub.config.ClientTimeout)
	defer cancel()
	c.socket.SetReadLimit(maxClientMessageBytes)
	var message api.LiveAuthentication
	if err := wsjson.Read(ctx, c.socket, &message); err != nil {
		return err
	}
	actor, err := c.hub.authenticator.Authenticate(ctx, message.AccessToken)
	if err != nil {
		return err
	}
	c.sessionID = actor.SessionID
	// Subscribing before the actor is read again leaves no interval in which a profile event is missed.
	c.hub.registry.setAudiences(c.subscriber, []uuid.UUID{actor.UserID})
	return c.updateAudiences(ctx)
}

// updateAudiences subscribes to what the session's user may currently see.
func (c *connection) updateAudiences(ctx context.Context) error {
	actor, err := c.hub.authenticator.LoadActor(ctx, c.sessionID)
	if err != nil {
		return err
	}
	audienceIDs := []uuid.UUID{actor.UserID}
	if actor.IsManagerOrOwner() {
		audienceIDs = append(audienceIDs, actor.VenueIDs...)
	}
	c.hub.registry.setAudiences(c.subscriber, audienceIDs)
	return nil
}

func (c *connection) forwardEvents(ctx context.Context) error {
	ctx = c.socket.CloseRead(ctx)
	heartbeatTicker := time.NewTicker(c.hub.config.HeartbeatInterval)
	defer heartbeatTicker.Stop()

	err := c.writeMessage(ctx, api.LiveMessage{Type: api.LiveMessageTypeReady})
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-c.subscriber.hasTopics:
			err = c.sendPendingTopics(ctx)
		case <-heartbeatTicker.C:
			err = c.sendHeartbeat(ctx)
		}
	}
	return err
}

func (c *connection) sendPendingTopics(ctx context.Context) error {
	topics := c.hub.registry.takeTopics(c.subscriber)
	if len(topics) == 0 {
		return nil
	}
	if slices.Contains(topics, api.LiveTopicProfile) {
		if err := c.updateAudiences(ctx); err != nil {
			return err
		}
	}
	return c.writeMessage(ctx, api.LiveMessage{Type: api.LiveMessageTypeChange, Topics: topics})
}

// sendHeartbeat checks the connection for both ends. The ping detects an unresponsive client;
// the message is for the app, whose WebSocket API does not expose pings.
func (c *connection) sendHeartbeat(ctx context.Context) error {
	pingContext, cancel := context.WithTimeout(ctx, c.hub.config.ClientTimeout)
	defer cancel()
	if err := c.socket.Ping(pingContext); err != nil {
		return err
	}
	return c.writeMessage(ctx, api.LiveMessage{Type: api.LiveMessageTypeHeartbeat})
}

func (c *connection) writeMessage(ctx context.Context, message api.LiveMessage) error {
	ctx, cancel := context.WithTimeout(ctx, c.hub.config.ClientTimeout)
	defer cancel()
	return wsjson.Write(ctx, c.socket, message)
}
