package timeclock

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/postgres"
)

// historyEntityType is the audit log's entity_type for time entries.
const historyEntityType = "timeEntry"

// entryChange describes a write to a time entry.
type entryChange struct {
	orgID uuid.UUID
	// actorID is nil for a job.
	actorID *uuid.UUID
	entryID uuid.UUID
	action  api.TimeEntryAction
	reason  string
	// before is nil for a new entry.
	before *api.TimeEntry
}

// recordEntryChange audits and publishes a change that tx has already written, and returns the changed entry.
func (s *Service) recordEntryChange(ctx context.Context, tx *postgres.Tx, change entryChange) (api.TimeEntry, error) {
	entry, err := LoadEntry(ctx, tx, change.orgID, change.entryID)
	if err != nil {
		return api.TimeEntry{}, err
	}
	s.publishTimeChange(tx, entry.VenueID, entry.UserID)
	return entry, audit.WriteRecord(ctx, tx, audit.Record{
		OrgID: change.orgID, ActorID: change.actorID, EntityType: historyEntityType, EntityID: entry.ID.String(),
		Action: string(change.action), Reason: change.reason, Before: change.before, After: entry, CreatedAt: s.Now(),
	})
}

func (s *Service) publishTimeChange(tx *postgres.Tx, venueID, userID uuid.UUID) {
	s.Live.PublishAfterCommit(tx, live.Event{
		Topic: api.LiveTopicTimeEntries, ManagerVenueIDs: []uuid.UUID{venueID}, UserIDs: []uuid.UUID{userID},
	})
}

func (s *Service) notifyEmployee(ctx context.Context, tx *postgres.Tx, actor access.Actor, kind string, entry api.TimeEntry) error {
	return s.notifications.NotifyUsers(ctx, tx, actor, []uuid.UUID{entry.UserID}, notification.Message{
		Kind: kind, RefType: api.NotificationRefTypeTimeEntry, RefID: entry.ID.String(), EmailIfUnread: true,
		Params: notification.Params{
			Texts: map[string]string{"Name": actor.DisplayName, "Reason": entry.CorrectionReason},
			Dates: map[string]calendar.Date{"Date": entry.WorkDate},
		},
	})
}

// loadHistory reads the entry's audit records. Each holds at least the fields of api.TimeEntrySnapshot.
func loadHistory(ctx context.Context, querier postgres.Querier, orgID, entryID uuid.UUID) ([]api.TimeEntryChange, error) {
	history, err := postgres.QueryRows[api.TimeEntryChange](ctx, querier, `
		SELECT action, users.display_name AS actor_name, reason, before, after, audit_log.created_at
		FROM audit_log LEFT JOIN users ON users.id = actor_id
		WHERE audit_log.org_id = $1 AND entity_type = $2 AND entity_id = $3
		ORDER BY audit_log.id`, orgID, historyEntityType, entryID.String())
	if err != nil {
		return nil, fmt.Errorf("list time entry history: %w", err)
	}
	return history, nil
}
