package live

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/postgres"
)

const (
	defaultHeartbeatInterval = 25 * time.Second
	defaultClientTimeout     = 10 * time.Second
	listenRetryDelay         = time.Second
)

// Authenticator resolves tokens and sessions. Both methods return apperror.ErrUnauthenticated
// for an ended session or an inactive user. *auth.Service implements it.
type Authenticator interface {
	Authenticate(ctx context.Context, accessToken string) (access.Actor, error)
	LoadActor(ctx context.Context, sessionID uuid.UUID) (access.Actor, error)
}

// HubConfig holds the settings of a Hub. A zero duration selects its default.
type HubConfig struct {
	// AllowedOrigins holds host patterns for cross-origin connections.
	AllowedOrigins    []string
	HeartbeatInterval time.Duration
	// ClientTimeout bounds the wait for a client's token, for each write and for each pong.
	ClientTimeout time.Duration
}

// Hub forwards the events of every replica to this replica's WebSocket clients.
// It has clients only while it is listening, so a connected client misses no NOTIFY.
type Hub struct {
	db            *postgres.DB
	authenticator Authenticator
	config        HubConfig
	registry      *registry

	mutex sync.Mutex
	// listenContext is cancelled when the current LISTEN ends, and nil while there is none.
	listenContext context.Context
	connections   sync.WaitGroup
}

// NewHub returns a Hub that refuses clients until Run is called.
func NewHub(db *postgres.DB, authenticator Authenticator, config HubConfig) *Hub {
	config.HeartbeatInterval = cmp.Or(config.HeartbeatInterval, defaultHeartbeatInterval)
	config.ClientTimeout = cmp.Or(config.ClientTimeout, defaultClientTimeout)
	return &Hub{db: db, authenticator: authenticator, config: config, registry: newRegistry()}
}

// Run listens for events until ctx is cancelled, and reconnects when the database connection fails.
func (h *Hub) Run(ctx context.Context) error {
	defer h.connections.Wait()
	for {
		err := h.listenForSignals(ctx)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(listenRetryDelay):
			slog.WarnContext(ctx, "live listener is reconnecting", "error", err)
		}
	}
}

// listenForSignals disconnects all clients when it returns. They reconnect and refetch.
func (h *Hub) listenForSignals(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	conn, err := pgx.ConnectConfig(ctx, h.db.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for LISTEN: %w", err)
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", notifyChannel, err)
	}
	h.mutex.Lock()
	h.listenContext = ctx
	h.mutex.Unlock()
	defer h.stopAccepting()

	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for NOTIFY: %w", err)
		}
		var signals []signal
		if err := json.Unmarshal([]byte(notification.Payload), &signals); err != nil {
			return fmt.Errorf("decode NOTIFY payload: %w", err)
		}
		h.registry.dispatchSignals(signals)
	}
}

func (h *Hub) stopAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.listenContext = nil
}

// reserveConnection counts a new connection and returns its context, or false if the Hub is not listening.
func (h *Hub) reserveConnection() (ctx context.Context, isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.listenContext == nil {
		return nil, false
	}
	h.connections.Add(1)
	return h.listenContext, true
}

// ServeHTTP upgrades the request to a WebSocket. It returns right after the upgrade, so that an
// idle socket retains neither the request nor the HTTP server's goroutine.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	ctx, isListening := h.reserveConnection()
	if !isListening {
		http.Error(w, "live updates are unavailable", http.StatusServiceUnavailable)
		return
	}
	socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: h.config.AllowedOrigins})
	if err != nil { // Accept has written the response.
		h.connections.Done()
		return
	}
	go func() {
		defer h.connections.Done()
		client := connection{hub: h, socket: socket, subscriber: newSubscriber()}
		client.serveClient(ctx)
	}()
}
