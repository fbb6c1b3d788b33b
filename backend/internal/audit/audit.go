// Package audit writes the append-only audit log.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tapshift/backend/internal/postgres"
)

// Record describes one change. Before and After are stored as JSON and must not hold
// coordinates of a person or secrets.
type Record struct {
	OrgID uuid.UUID
	// ActorID is nil for a background job or the command line.
	ActorID    *uuid.UUID
	EntityType string
	EntityID   string
	Action     string
	Reason     string
	Before     any
	After      any
	CreatedAt  time.Time
}

// WriteRecord appends record in the transaction that makes the change.
func WriteRecord(ctx context.Context, tx *postgres.Tx, record Record) error {
	return WriteRecords(ctx, tx, []Record{record})
}

// WriteRecords is WriteRecord for several records, in one round trip.
func WriteRecords(ctx context.Context, tx *postgres.Tx, records []Record) error {
	var batch pgx.Batch
	for _, record := range records {
		batch.Queue(`
			INSERT INTO audit_log (org_id, actor_id, entity_type, entity_id, action, reason, before, after, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
			record.OrgID, record.ActorID, record.EntityType, record.EntityID, record.Action, record.Reason,
			record.Before, record.After, record.CreatedAt)
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("write audit records: %w", err)
	}
	return nil
}
