package organization

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

// OpenWork is what a deactivation leaves for a manager to reassign or close.
type OpenWork struct {
	FutureShifts []FutureShift
	// OpenEntry is nil unless the person is clocked in.
	OpenEntry *OpenEntry
}

// FutureShift is a draft or published shift that has not ended.
type FutureShift struct {
	VenueName      string
	StartAt, EndAt time.Time
	IsDraft        bool
}

// OpenEntry is a time entry without a clock-out.
type OpenEntry struct {
	VenueName string
	ClockInAt time.Time
}

// GetOpenWork returns the person's future shifts and open entry at the actor's venues.
func (s *Service) GetOpenWork(ctx context.Context, actor access.Actor, userID uuid.UUID) (OpenWork, error) {
	if _, err := loadPerson(ctx, s.DB, actor, userID); err != nil {
		return OpenWork{}, err
	}
	shifts, err := postgres.QueryRows[FutureShift](ctx, s.DB, `
		SELECT venues.name AS venue_name, start_at, end_at, status = 'draft' AS is_draft
		FROM shifts JOIN venues ON venues.id = venue_id
		WHERE user_id = $1 AND venue_id = ANY($2) AND end_at > $3 AND status <> 'cancelled'
			AND date >= $3::date - 2 -- Implied by end_at in any timezone; it bounds the index scan.
		ORDER BY start_at`,
		userID, actor.VenueIDs, s.Now())
	if err != nil {
		return OpenWork{}, fmt.Errorf("list future shifts: %w", err)
	}
	entries, err := postgres.QueryRows[OpenEntry](ctx, s.DB, `
		SELECT venues.name AS venue_name, clock_in_at FROM time_entries JOIN venues ON venues.id = venue_id
		WHERE user_id = $1 AND venue_id = ANY($2) AND status = 'open'`, userID, actor.VenueIDs)
	if err != nil {
		return OpenWork{}, fmt.Errorf("find open entry: %w", err)
	}
	work := OpenWork{FutureShifts: shifts}
	if len(entries) > 0 {
		work.OpenEntry = &entries[0]
	}
	return work, nil
}

// DeactivatePerson ends the person's sessions and password links. Their shifts and entries stay.
func (s *Service) DeactivatePerson(ctx context.Context, actor access.Actor, userID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		person, err := lockEmployment(ctx, tx, actor, userID)
		if err != nil || person.Status == StatusInactive {
			return err
		}
		if person.Role == api.RoleOwner {
			if err := requireOtherOwner(ctx, tx, actor.OrgID, userID); err != nil {
				return err
			}
		}
		if err := auth.RevokeAccess(ctx, tx, userID); err != nil {
			return err
		}
		return s.storeActiveFlag(ctx, tx, actor, person, false)
	})
}

// ReactivatePerson lets the person sign in again. One who never set a password is invited again.
func (s *Service) ReactivatePerson(ctx context.Context, actor access.Actor, userID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		person, err := lockEmployment(ctx, tx, actor, userID)
		if err != nil || person.Status != StatusInactive {
			return err
		}
		if !person.IsActivated {
			if err := s.auth.EnqueueInvitations(ctx, tx, person.Email); err != nil {
				return err
			}
		}
		return s.storeActiveFlag(ctx, tx, actor, person, true)
	})
}

func (s *Service) storeActiveFlag(ctx context.Context, tx *postgres.Tx, actor access.Actor, person Person, isActive bool) error {
	if err := s.recordVenueHistory(ctx, tx, actor, person.ID); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE users SET active = $2 WHERE id = $1`, person.ID, isActive); err != nil {
		return fmt.Errorf("set active flag: %w", err)
	}
	action := "deactivate"
	if isActive {
		action = "reactivate"
	}
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicProfile, UserIDs: []uuid.UUID{person.ID}})
	s.announceRosterChange(tx, person.VenueIDs)
	return s.auditChange(ctx, tx, actor, change{entityType: "user", entityID: person.ID, action: action})
}

// lockEmployment is lockPerson for a change that needs PersonPermissions.CanChangeEmployment.
func lockEmployment(ctx context.Context, tx *postgres.Tx, actor access.Actor, userID uuid.UUID) (Person, error) {
	person, err := lockPerson(ctx, tx, actor, userID)
	if err == nil && !GetPersonPermissions(actor, person).CanChangeEmployment {
		return Person{}, apperror.ErrForbidden
	}
	return person, err
}
