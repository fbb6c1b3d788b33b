package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

// emailDelay is how long a notification may stay unread before it is e-mailed.
const emailDelay = 10 * time.Minute

// Message is a notification before it is rendered. Its catalog keys are
// "notification.<Kind>.title" and "notification.<Kind>.body".
type Message struct {
	Kind    string
	RefType api.NotificationRefType
	RefID   string
	Params  Params
	// CountsByUser sets Params.Count for each recipient separately. It may be nil.
	CountsByUser map[uuid.UUID]int
	// EmailIfUnread is set for schedule changes and decisions.
	EmailIfUnread bool
}

// Params holds the placeholder values of a Message, typed so that they survive storage as JSON.
type Params struct {
	Texts map[string]string        `json:"texts,omitempty"`
	Dates map[string]calendar.Date `json:"dates,omitempty"`
	// Count selects the plural form and fills {{.Count}}.
	Count *int `json:"count,omitempty"`
}

// NotifyUsers stores message for each active user in userIDs except the actor. The actor has
// handled the item that message refers to, so their own notifications about it are marked as read.
func (s *Service) NotifyUsers(ctx context.Context, tx *postgres.Tx, actor access.Actor, userIDs []uuid.UUID, message Message) error {
	// A week is not a single item: its RefID is the same at every venue.
	if message.RefType != api.NotificationRefTypeScheduleWeek {
		if err := s.markItemRead(ctx, tx, actor, message.RefType, message.RefID); err != nil {
			return err
		}
	}
	now := s.Now()
	var emailAt *time.Time
	if message.EmailIfUnread {
		emailAt = new(now.Add(emailDelay))
	}
	recipientIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		INSERT INTO notifications (org_id, user_id, kind, params, ref_type, ref_id, email_at, created_at)
		SELECT org_id, id, $4, $5::jsonb || jsonb_strip_nulls(jsonb_build_object('count', $10::jsonb -> id::text)), $6, $7, $8, $9
		FROM users
		WHERE org_id = $1 AND id = ANY($2) AND id <> $3 AND active
		RETURNING user_id`,
		actor.OrgID, userIDs, actor.UserID, message.Kind, message.Params, message.RefType, message.RefID, emailAt, now, message.CountsByUser)
	if err != nil {
		return fmt.Errorf("store %s notification: %w", message.Kind, err)
	}
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicNotifications, UserIDs: recipientIDs})
	return nil
}

// NotifyManagers notifies the managers of venueIDs. If a venue has no manager besides the actor
// and excludedUserIDs, the owners are notified.
func (s *Service) NotifyManagers(ctx context.Context, tx *postgres.Tx, actor access.Actor, venueIDs []uuid.UUID, message Message, excludedUserIDs ...uuid.UUID) error {
	type assignment struct{ UserID, VenueID uuid.UUID }
	assignments, err := postgres.QueryRows[assignment](ctx, tx, `
		SELECT user_id, venue_id FROM user_venues JOIN users ON users.id = user_id
		WHERE org_id = $1 AND venue_id = ANY($2) AND role = 'manager' AND active AND user_id <> ALL($3)`,
		actor.OrgID, venueIDs, append([]uuid.UUID{actor.UserID}, excludedUserIDs...))
	if err != nil {
		return fmt.Errorf("list managers: %w", err)
	}
	var recipientIDs, managedVenueIDs []uuid.UUID
	for _, assignment := range assignments {
		recipientIDs = append(recipientIDs, assignment.UserID)
		managedVenueIDs = append(managedVenueIDs, assignment.VenueID)
	}
	isUnmanaged := func(venueID uuid.UUID) bool { return !slices.Contains(managedVenueIDs, venueID) }
	if len(venueIDs) == 0 || slices.ContainsFunc(venueIDs, isUnmanaged) {
		if err := s.NotifyOwners(ctx, tx, actor, message); err != nil {
			return err
		}
	}
	return s.NotifyUsers(ctx, tx, actor, recipientIDs, message)
}

// NotifyOwners notifies the organization's owners.
func (s *Service) NotifyOwners(ctx context.Context, tx *postgres.Tx, actor access.Actor, message Message) error {
	ownerIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx,
		`SELECT id FROM users WHERE org_id = $1 AND role = 'owner'`, actor.OrgID)
	if err != nil {
		return fmt.Errorf("list owners: %w", err)
	}
	return s.NotifyUsers(ctx, tx, actor, ownerIDs, message)
}
