package organization

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

// change is the part of an audit record that differs between operations.
type change struct {
	entityType    string
	entityID      uuid.UUID
	action        string
	before, after any
}

func (s *Service) buildAuditRecord(actor access.Actor, made change) audit.Record {
	return audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: made.entityType, EntityID: made.entityID.String(),
		Action: made.action, Before: made.before, After: made.after, CreatedAt: s.Now(),
	}
}

func (s *Service) auditChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, made change) error {
	return audit.WriteRecord(ctx, tx, s.buildAuditRecord(actor, made))
}

// requireUnchanged returns apperror.ErrStaleVersion, with current as its details, if the record no longer
// equals the original that its editor loaded. Read current under a row lock. A repeated save, whose
// input is already stored, passes.
func requireUnchanged[T any](current, original, input T) error {
	if reflect.DeepEqual(current, original) || reflect.DeepEqual(current, input) {
		return nil
	}
	return apperror.ErrStaleVersion.WithDetails(current)
}

// announceRosterChange tells the venues' managers to refetch their schedules, which list the employees.
func (s *Service) announceRosterChange(tx *postgres.Tx, venueIDs []uuid.UUID) {
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicSchedule, ManagerVenueIDs: venueIDs})
}

// changeReferenceData runs an owner's change to data that is part of every user's profile. It audits
// the change that apply returns and tells the organization's apps to refetch.
func (s *Service) changeReferenceData(ctx context.Context, actor access.Actor, apply func(tx *postgres.Tx) (change, error)) error {
	if err := actor.RequireOwner(); err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		made, err := apply(tx)
		if err != nil {
			return err
		}
		userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT id FROM users WHERE org_id = $1 AND active`, actor.OrgID)
		if err != nil {
			return fmt.Errorf("list active users: %w", err)
		}
		s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicProfile, UserIDs: userIDs})
		return s.auditChange(ctx, tx, actor, made)
	})
}

// lockOrganization serializes checks that span several users until tx ends. To keep one lock
// order, never call LockUsers after it.
func lockOrganization(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE`, orgID); err != nil {
		return fmt.Errorf("lock organization: %w", err)
	}
	return nil
}
