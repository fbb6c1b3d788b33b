// Package audit writes the append-only audit log.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/postgres"
)

// Record describes one change. Before and After are stored as JSON and must not hold
// coordinates of a person or secrets. The JSON names are the columns of audit_log.
type Record struct {
	OrgID uuid.UUID `json:"org_id"`
	// ActorID is nil for a background job or the command line.
	ActorID    *uuid.UUID `json:"actor_id"`
	EntityType string     `json:"entity_type"`
	EntityID   string     `json:"entity_id"`
	Action     string     `json:"action"`
	Reason     string     `json:"reason"`
	Before     any        `json:"before"`
	After      any        `json:"after"`
	CreatedAt  time.Time  `json:"created_at"`
}

// WriteRecord appends record in the transaction that makes the change.
func WriteRecord(ctx context.Context, tx *postgres.Tx, record Record) error {
	return WriteRecords(ctx, tx, []Record{record})
}

// WriteRecords is WriteRecord for several records, in one statement.
func WriteRecords(ctx context.Context, tx *postgres.Tx, records []Record) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO audit_log (org_id, actor_id, entity_type, entity_id, action, reason, before, after, created_at)
		SELECT org_id, actor_id, entity_type, entity_id, action, reason, before, after, created_at
		FROM jsonb_populate_recordset(NULL::audit_log, $1)`, records)
	if err != nil {
		return fmt.Errorf("write audit records: %w", err)
	}
	return nil
}
