package organization

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

var (
	errEmailNeedsOwner = apperror.New(apperror.Forbidden, "email_needs_owner").WithField("email")
	errLastOwner       = apperror.New(apperror.Conflict, "last_owner")
	errRoleNeedsRate   = apperror.New(apperror.Invalid, "role_needs_rate").WithField("role")
)

// UpdatePerson replaces a person's details if GetEditableDetails still returns original.
// details.VenueIDs covers the actor's venues only: the person stays at any others.
func (s *Service) UpdatePerson(ctx context.Context, actor access.Actor, userID uuid.UUID, original, details PersonDetails) error {
	original, details = normalizeDetails(original), normalizeDetails(details)
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		person, err := lockPerson(ctx, tx, actor, userID)
		if err != nil {
			return err
		}
		before := normalizeDetails(person.PersonDetails)
		after, err := resolveUpdate(ctx, tx, actor, person, original, details)
		if err != nil || reflect.DeepEqual(before, after) {
			return err
		}
		if !slices.Equal(before.VenueIDs, after.VenueIDs) {
			if err := s.recordVenueHistory(ctx, tx, actor, userID); err != nil {
				return err
			}
		}
		if err := storeDetails(ctx, tx, userID, after); err != nil {
			return err
		}
		if err := s.replacePasswordLinks(ctx, tx, person, after); err != nil {
			return err
		}
		s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicProfile, UserIDs: []uuid.UUID{userID}})
		s.announceRosterChange(tx, slices.Concat(before.VenueIDs, after.VenueIDs))
		return s.auditChange(ctx, tx, actor, change{entityType: "user", entityID: userID, action: "update", before: before, after: after})
	})
	return mapUserConstraintError(err)
}

// resolveUpdate authorizes and validates details, and returns them with the venues outside the actor's scope added.
func resolveUpdate(ctx context.Context, tx *postgres.Tx, actor access.Actor, person Person, original, details PersonDetails) (PersonDetails, error) {
	permissions := GetPersonPermissions(actor, person)
	if !permissions.CanEdit {
		return details, apperror.ErrForbidden
	}
	if err := requireUnchanged(GetEditableDetails(actor, person), original, details); err != nil {
		return details, err
	}
	if details.Email != person.Email && !permissions.CanChangeEmail {
		return details, errEmailNeedsOwner
	}
	positions, err := LoadPositions(ctx, tx, actor.OrgID)
	if err != nil {
		return details, err
	}
	keptVenueIDs := slices.DeleteFunc(slices.Clone(person.VenueIDs), actor.ManagesVenue)
	if err := validateDetails(actor, details, positions, keptVenueIDs).toError(); err != nil {
		return details, err
	}
	details.VenueIDs = normalizeIDs(slices.Concat(details.VenueIDs, keptVenueIDs))
	if person.Role == api.RoleOwner && details.Role != api.RoleOwner {
		return details, checkDemotion(ctx, tx, actor.OrgID, person.ID)
	}
	return details, nil
}

func checkDemotion(ctx context.Context, tx *postgres.Tx, orgID, ownerID uuid.UUID) error {
	if err := requireOtherOwner(ctx, tx, orgID, ownerID); err != nil {
		return err
	}
	rates, err := loadRates(ctx, tx, orgID, ownerID)
	if err == nil && len(rates) == 0 {
		return errRoleNeedsRate
	}
	return err
}

// requireOtherOwner returns errLastOwner unless an active owner besides ownerID exists. Its lock
// keeps two owners from removing each other at the same time.
func requireOtherOwner(ctx context.Context, tx *postgres.Tx, orgID, ownerID uuid.UUID) error {
	if err := lockOrganization(ctx, tx, orgID); err != nil {
		return err
	}
	var hasOtherOwner bool
	err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE org_id = $1 AND id <> $2 AND role = 'owner' AND active)`,
		orgID, ownerID).Scan(&hasOtherOwner)
	if err != nil {
		return fmt.Errorf("find other owner: %w", err)
	}
	if !hasOtherOwner {
		return errLastOwner
	}
	return nil
}

func storeDetails(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, details PersonDetails) error {
	_, err := tx.Exec(ctx, `
		WITH removed_memberships AS (
			DELETE FROM user_venues WHERE user_id = $1 AND venue_id NOT IN (SELECT unnest($7::uuid[]))
		), added_memberships AS (
			INSERT INTO user_venues SELECT $1, unnest($7::uuid[]) ON CONFLICT DO NOTHING
		), removed_positions AS (
			DELETE FROM user_positions WHERE user_id = $1 AND position_id NOT IN (SELECT unnest($8::uuid[]))
		), added_positions AS (
			INSERT INTO user_positions SELECT $1, unnest($8::uuid[]) ON CONFLICT DO NOTHING
		)
		UPDATE users SET display_name = $2, email = $3, role = $4, employee_number = nullif($5, ''), locale = nullif($6, '')
		WHERE id = $1`,
		userID, details.DisplayName, details.Email, details.Role, details.EmployeeNumber, details.Locale,
		details.VenueIDs, details.PositionIDs)
	if err != nil {
		return fmt.Errorf("update person: %w", err)
	}
	return nil
}

// replacePasswordLinks revokes the person's links if their role, venues or e-mail address change, so
// that whoever holds a link gains no new access. An invited person then gets a new invitation.
func (s *Service) replacePasswordLinks(ctx context.Context, tx *postgres.Tx, person Person, after PersonDetails) error {
	if after.Email == person.Email && after.Role == person.Role && slices.Equal(after.VenueIDs, person.VenueIDs) {
		return nil
	}
	if err := auth.RevokePasswordLinks(ctx, tx, person.ID); err != nil {
		return err
	}
	if person.Status != StatusInvited {
		return nil
	}
	return s.auth.EnqueueInvitations(ctx, tx, after.Email)
}
