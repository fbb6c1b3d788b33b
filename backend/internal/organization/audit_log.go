package organization

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/postgres"
)

// AuditFilter selects audit records. A zero field selects all.
type AuditFilter struct {
	EntityType string
	ActorID    *uuid.UUID
	// From and To are inclusive dates in the organization's timezone.
	From, To *calendar.Date
	// BeforeID is the previous page's NextBeforeID.
	BeforeID int64
}

// AuditEntry is a stored audit record.
type AuditEntry struct {
	ID        int64
	CreatedAt time.Time
	// ActorName is empty for a background job or the command line.
	ActorName  string
	EntityType string
	EntityID   string
	// SubjectID identifies the person, venue or position that the record is about, if there is one.
	SubjectID     string
	Action        string
	Reason        string
	Before, After map[string]any
}

// AuditPage is one page of the audit log, newest first.
type AuditPage struct {
	Entries []AuditEntry
	// NextBeforeID is 0 on the last page.
	NextBeforeID int64
	// Names holds the organization's people, venues and positions by name, to show in place of their ids.
	Names []EntityName
}

// EntityName is the current name of a person, venue or position.
type EntityName struct {
	ID       string
	Name     string
	IsPerson bool
}

// ListAuditLog returns a page of the organization's audit log.
func (s *Service) ListAuditLog(ctx context.Context, actor access.Actor, filter AuditFilter) (AuditPage, error) {
	if err := actor.RequireOwner(); err != nil {
		return AuditPage{}, err
	}
	var startAt, endAt *time.Time
	if filter.From != nil {
		startAt = new(calendar.ToInstant(*filter.From, 0, actor.Location))
	}
	if filter.To != nil {
		endAt = new(calendar.ToInstant(filter.To.AddDays(1), 0, actor.Location))
	}
	entries, err := postgres.QueryRows[AuditEntry](ctx, s.DB, `
		SELECT audit_log.id, audit_log.created_at, coalesce(display_name, '') AS actor_name, entity_type, entity_id, action, reason, before, after,
			coalesce(after ->> 'userId', before ->> 'userId', split_part(entity_id, '_', 1)) AS subject_id
		FROM audit_log LEFT JOIN users ON users.id = actor_id
		WHERE audit_log.org_id = $1 AND $2 IN ('', entity_type) AND ($3::uuid IS NULL OR actor_id = $3)
			AND ($4::timestamptz IS NULL OR audit_log.created_at >= $4) AND ($5::timestamptz IS NULL OR audit_log.created_at < $5)
			AND ($6::bigint = 0 OR audit_log.id < $6)
		ORDER BY audit_log.id DESC LIMIT $7`,
		actor.OrgID, filter.EntityType, filter.ActorID, startAt, endAt, filter.BeforeID, paging.QueryLimit)
	if err != nil {
		return AuditPage{}, fmt.Errorf("list audit log: %w", err)
	}
	page := AuditPage{Entries: entries}
	if len(entries) > paging.PageSize {
		page.Entries, page.NextBeforeID = entries[:paging.PageSize], entries[paging.PageSize-1].ID
	}
	page.Names, err = postgres.QueryRows[EntityName](ctx, s.DB, `
		SELECT id::text, display_name AS name, true AS is_person FROM users WHERE org_id = $1
		UNION ALL SELECT id::text, name, false FROM venues WHERE org_id = $1
		UNION ALL SELECT id::text, name, false FROM positions WHERE org_id = $1
		ORDER BY name`, actor.OrgID)
	if err != nil {
		return AuditPage{}, fmt.Errorf("list entity names: %w", err)
	}
	return page, nil
}
