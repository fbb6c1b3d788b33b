// Package live tells connected clients what to refetch. Events carry no data and may be lost:
// clients also refetch when they reconnect.
package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/postgres"
)

const (
	notifyChannel = "tapshift_live"
	flushInterval = 100 * time.Millisecond
	// signalsPerNotify keeps a payload below PostgreSQL's limit of 7,999 bytes.
	signalsPerNotify = 80
)

// Event says that data under Topic has changed, and who may know.
type Event struct {
	Topic api.LiveTopic
	// ManagerVenueIDs addresses the managers and owners of these venues.
	ManagerVenueIDs []uuid.UUID
	// UserIDs addresses these users, whatever their role.
	UserIDs []uuid.UUID
}

// signal is an Event for one audience, identified by a venue id or a user id.
type signal struct {
	Topic      api.LiveTopic `json:"topic"`
	AudienceID uuid.UUID     `json:"audienceId"`
}

// Publisher batches events into NOTIFYs. A NOTIFY inside each transaction would serialize all commits.
type Publisher struct {
	db      *postgres.DB
	mutex   sync.Mutex
	pending map[signal]struct{}
}

// NewPublisher returns a Publisher that sends nothing until Run is called.
func NewPublisher(db *postgres.DB) *Publisher {
	return &Publisher{db: db, pending: map[signal]struct{}{}}
}

// PublishAfterCommit queues event once tx has committed.
func (p *Publisher) PublishAfterCommit(tx *postgres.Tx, event Event) {
	tx.AfterCommit(func() {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		for _, audienceID := range slices.Concat(event.ManagerVenueIDs, event.UserIDs) {
			p.pending[signal{event.Topic, audienceID}] = struct{}{}
		}
	})
}

// Run sends the queued events every flushInterval until ctx is cancelled.
func (p *Publisher) Run(ctx context.Context) error {
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			if err := p.flushSignals(ctx); err != nil && ctx.Err() == nil {
				slog.WarnContext(ctx, "live events were dropped", "error", err)
			}
		}
	}
}

func (p *Publisher) flushSignals(ctx context.Context) error {
	p.mutex.Lock()
	signals := slices.Collect(maps.Keys(p.pending))
	clear(p.pending)
	p.mutex.Unlock()

	for batch := range slices.Chunk(signals, signalsPerNotify) {
		payload, err := json.Marshal(batch)
		if err != nil {
			return err
		}
		if _, err := p.db.Exec(ctx, `SELECT pg_notify($1, $2)`, notifyChannel, string(payload)); err != nil {
			return err
		}
	}
	return nil
}
