package payroll

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errLockDateNotPast = apperror.New(apperror.Invalid, "payroll_lock_date_not_past")
	errNotLocked       = apperror.New(apperror.Conflict, "payroll_not_locked")
)

// lockState is the audited form of the lock.
type lockState struct {
	LockedThrough *calendar.Date `json:"lockedThrough"`
}

// LockPayroll locks every date up to request.Through for the whole organization. It returns
// ErrUnreviewed while any of those dates has unreviewed items. Repeating the current lock changes nothing.
func (s *Service) LockPayroll(ctx context.Context, actor access.Actor, request api.LockPayrollRequest) (api.Organization, error) {
	if err := actor.RequireOwner(); err != nil {
		return api.Organization{}, err
	}
	if !request.Through.Before(calendar.DateOf(s.Now(), actor.Location)) {
		return api.Organization{}, errLockDateNotPast.WithField("through")
	}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		current, err := readLockForUpdate(ctx, tx, actor.OrgID)
		if err != nil {
			return err
		}
		if current != nil && *current == request.Through {
			return nil
		}
		// An earlier date would reopen payroll without a reason.
		if current != nil && current.After(request.Through) {
			return organization.ErrPayrollLocked.WithParams(i18n.Params{"Date": *current}).WithField("through")
		}
		allHistory := scope{orgID: actor.OrgID, venueIDs: actor.VenueIDs, to: request.Through}
		if err := requireReviewed(ctx, tx, allHistory); err != nil {
			return err
		}
		return s.writeLock(ctx, tx, actor, "lock", "", current, &request.Through)
	})
	if err != nil {
		return api.Organization{}, err
	}
	return organization.LoadOrganization(ctx, s.DB, actor.OrgID)
}

// ReopenPayroll reopens request.From and every later date, or all dates if From is nil.
func (s *Service) ReopenPayroll(ctx context.Context, actor access.Actor, request api.ReopenPayrollRequest) (api.Organization, error) {
	if err := actor.RequireOwner(); err != nil {
		return api.Organization{}, err
	}
	if err := validation.ValidateStruct(request); err != nil {
		return api.Organization{}, err
	}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		current, err := readLockForUpdate(ctx, tx, actor.OrgID)
		if err != nil {
			return err
		}
		if current == nil || (request.From != nil && request.From.After(*current)) {
			return errNotLocked
		}
		var remaining *calendar.Date
		if request.From != nil {
			remaining = new(request.From.AddDays(-1))
		}
		return s.writeLock(ctx, tx, actor, "reopen", strings.TrimSpace(request.Reason), current, remaining)
	})
	if err != nil {
		return api.Organization{}, err
	}
	return organization.LoadOrganization(ctx, s.DB, actor.OrgID)
}

// readLockForUpdate waits for every running write to hours or cost, and blocks new ones until tx ends.
func readLockForUpdate(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID) (*calendar.Date, error) {
	if err := organization.LockAllUsers(ctx, tx, orgID); err != nil {
		return nil, err
	}
	current, err := organization.LoadOrganization(ctx, tx, orgID)
	return current.PayrollLockedThrough, err
}

func (s *Service) writeLock(ctx context.Context, tx *postgres.Tx, actor access.Actor, action, reason string, before, after *calendar.Date) error {
	if _, err := tx.Exec(ctx, `UPDATE organizations SET payroll_locked_through = $2 WHERE id = $1`, actor.OrgID, after); err != nil {
		return fmt.Errorf("update payroll lock: %w", err)
	}
	userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `SELECT id FROM users WHERE org_id = $1 AND active`, actor.OrgID)
	if err != nil {
		return fmt.Errorf("list active users: %w", err)
	}
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicProfile, UserIDs: userIDs})
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicTimeEntries, ManagerVenueIDs: actor.VenueIDs})
	return audit.WriteRecord(ctx, tx, audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "payroll", EntityID: actor.OrgID.String(), Action: action,
		Reason: reason, Before: lockState{before}, After: lockState{after}, CreatedAt: s.Now(),
	})
}
