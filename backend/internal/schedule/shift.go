package schedule

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errShiftCancelled    = apperror.New(apperror.Conflict, "shift_cancelled")
	errShiftNotPublished = apperror.New(apperror.Conflict, "shift_not_published")
	errShiftOverlap      = apperror.New(apperror.Conflict, "shift_overlap")
	errShiftOnDayOff     = apperror.New(apperror.Conflict, "shift_on_day_off")
)

// GetShift returns a shift to its venue's managers. Its employee gets it unless it is a draft, and
// without conflicts and warnings, which would reveal drafts.
func (s *Service) GetShift(ctx context.Context, actor access.Actor, shiftID uuid.UUID) (api.Shift, error) {
	shift, err := loadShift(ctx, s.DB, actor.OrgID, shiftID)
	switch {
	case err != nil:
		return api.Shift{}, err
	case actor.ManagesVenue(shift.VenueID):
		return s.annotateShift(ctx, s.DB, actor.OrgID, shift)
	case getAssigneeID(shift) == actor.UserID && shift.Status != api.ShiftStatusDraft:
		return shift, nil
	default:
		return api.Shift{}, apperror.ErrNotFound
	}
}

// UpdateShift edits, moves or reassigns a shift. A draft may end up in conflict; a published shift may not.
func (s *Service) UpdateShift(ctx context.Context, actor access.Actor, shiftID uuid.UUID, request api.UpdateShiftRequest) (updated api.Shift, err error) {
	if err := actor.RequireManager(); err != nil {
		return api.Shift{}, err
	}
	if err := validation.ValidateStruct(request); err != nil {
		return api.Shift{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		before, err := s.lockShift(ctx, tx, actor, shiftID, request.Version, request.UserID)
		if err != nil {
			return err
		}
		if before.Status == api.ShiftStatusCancelled {
			return errShiftCancelled
		}
		validator, err := loadShiftValidator(ctx, tx, actor, before.VenueID)
		if err != nil {
			return err
		}
		after, err := validator.applyUpdate(before, request)
		if err != nil {
			return err
		}
		// A shift that is already in conflict, after a day off was approved, can still get a new note or position.
		if after.Status == api.ShiftStatusPublished && !haveSameAssignment(before, after) {
			if err := requireNoConflicts(ctx, tx, actor.OrgID, after); err != nil {
				return err
			}
		}
		updated, err = s.saveShift(ctx, tx, actor, before, after)
		return err
	})
	return updated, err
}

// CancelShift cancels a published shift.
func (s *Service) CancelShift(ctx context.Context, actor access.Actor, shiftID uuid.UUID, version int) (cancelled api.Shift, err error) {
	if err := actor.RequireManager(); err != nil {
		return api.Shift{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		before, err := s.lockShift(ctx, tx, actor, shiftID, version, nil)
		if err != nil {
			return err
		}
		if before.Status != api.ShiftStatusPublished {
			return errShiftNotPublished
		}
		after := before
		after.Status = api.ShiftStatusCancelled
		cancelled, err = s.saveShift(ctx, tx, actor, before, after)
		return err
	})
	return cancelled, err
}

// loadManagedShift returns apperror.ErrNotFound unless the shift is at one of the actor's venues.
func loadManagedShift(ctx context.Context, querier postgres.Querier, actor access.Actor, shiftID uuid.UUID) (api.Shift, error) {
	shift, err := loadShift(ctx, querier, actor.OrgID, shiftID)
	if err != nil {
		return api.Shift{}, err
	}
	return shift, actor.RequireVenueManager(shift.VenueID)
}

// lockShift locks the shift's employee, newUserID if it is not nil, and then the shift.
// It returns apperror.ErrStaleVersion with the current shift unless that has expectedVersion.
func (s *Service) lockShift(ctx context.Context, tx *postgres.Tx, actor access.Actor, shiftID uuid.UUID, expectedVersion int, newUserID *uuid.UUID) (api.Shift, error) {
	unlocked, err := loadManagedShift(ctx, tx, actor, shiftID)
	if err != nil {
		return api.Shift{}, err
	}
	userIDs := listAssigneeIDs(unlocked)
	if newUserID != nil {
		userIDs = append(userIDs, *newUserID)
	}
	if err := lockUsersAndShift(ctx, tx, actor.OrgID, shiftID, userIDs...); err != nil {
		return api.Shift{}, err
	}
	shift, err := loadShift(ctx, tx, actor.OrgID, shiftID)
	if err != nil {
		return api.Shift{}, err
	}
	// Equal versions in both reads also prove that the locked employee is still the shift's.
	if unlocked.Version == expectedVersion && shift.Version == expectedVersion {
		return shift, nil
	}
	if shift, err = s.annotateShift(ctx, tx, actor.OrgID, shift); err != nil {
		return api.Shift{}, err
	}
	return api.Shift{}, apperror.ErrStaleVersion.WithDetails(shift)
}

// lockUsersAndShift locks the users first, as every write does. The shift's lock also guards its transfers.
func lockUsersAndShift(ctx context.Context, tx *postgres.Tx, orgID, shiftID uuid.UUID, userIDs ...uuid.UUID) error {
	if err := organization.LockUsers(ctx, tx, orgID, userIDs...); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `SELECT FROM shifts WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE`, orgID, shiftID); err != nil {
		return fmt.Errorf("lock shift: %w", err)
	}
	return nil
}

// applyUpdate returns shift with the validated fields of request. Its name fields are not updated.
func (v shiftValidator) applyUpdate(shift api.Shift, request api.UpdateShiftRequest) (api.Shift, error) {
	if request.Unassign || (request.UserID != nil && *request.UserID != getAssigneeID(shift)) {
		if err := v.validateAssignee(request.UserID); err != nil {
			return api.Shift{}, err
		}
		shift.UserID = request.UserID
	}
	if request.PositionID != nil {
		if err := v.validatePosition(*request.PositionID); err != nil {
			return api.Shift{}, err
		}
		shift.PositionID = *request.PositionID
	}
	if request.Note != nil {
		shift.Note = strings.TrimSpace(*request.Note)
	}
	date := shift.Date
	if request.Date != nil {
		date = *request.Date
	}
	if timing := (shiftTiming{request.TemplateID, request.StartTime, request.EndTime}); timing != (shiftTiming{}) {
		return v.applyTiming(shift, date, timing)
	}
	if date != shift.Date {
		return moveShift(shift, date, v.location)
	}
	return shift, nil
}

// haveSameAssignment reports whether a and b have the same employee and interval.
func haveSameAssignment(a, b api.Shift) bool {
	return getAssigneeID(a) == getAssigneeID(b) && a.StartAt.Equal(b.StartAt) && a.EndAt.Equal(b.EndAt)
}

// requireNoConflicts returns the first conflict of shift as an error. The caller has locked its employee.
func requireNoConflicts(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, shift api.Shift) error {
	commitmentsByUser, err := LoadCommitments(ctx, tx, orgID, listAssigneeIDs(shift), shift.Date, shift.Date)
	if err != nil {
		return err
	}
	conflicts := FindConflicts(shift, commitmentsByUser[getAssigneeID(shift)])
	switch {
	case len(conflicts) == 0:
		return nil
	case conflicts[0].Type == api.ShiftConflictTypeDayOff:
		return errShiftOnDayOff.WithParams(i18n.Params{"Date": shift.Date}).WithDetails(conflicts)
	default:
		return errShiftOverlap.WithDetails(conflicts)
	}
}

// saveShift stores a manager's change and returns after annotated. If before was published, it notifies those affected.
func (s *Service) saveShift(ctx context.Context, tx *postgres.Tx, actor access.Actor, before, after api.Shift) (api.Shift, error) {
	wasPublished := before.Status == api.ShiftStatusPublished
	if wasPublished {
		if err := s.notifyClaimableChange(ctx, tx, actor, before, after); err != nil {
			return api.Shift{}, err
		}
	}
	after, err := s.storeShift(ctx, tx, actor, before, after)
	if err != nil {
		return api.Shift{}, err
	}
	if wasPublished {
		if err := s.notifyShiftChange(ctx, tx, actor, before, after); err != nil {
			return api.Shift{}, err
		}
	}
	return s.annotateShift(ctx, tx, actor.OrgID, after)
}

// storeShift writes after under a new version and returns it as stored. If before was published, it audits the change.
func (s *Service) storeShift(ctx context.Context, tx *postgres.Tx, actor access.Actor, before, after api.Shift) (api.Shift, error) {
	_, err := tx.Exec(ctx, `
		UPDATE shifts SET user_id = $3, position_id = $4, template_id = $5, date = $6, start_at = $7, end_at = $8,
			skipped_start_time = $9, skipped_end_time = $10, note = $11, status = $12, version = version + 1
		WHERE org_id = $1 AND id = $2`, actor.OrgID, after.ID, after.UserID, after.PositionID, after.TemplateID,
		after.Date, after.StartAt, after.EndAt, after.SkippedStartTime, after.SkippedEndTime, after.Note, after.Status)
	if err != nil {
		return api.Shift{}, fmt.Errorf("update shift: %w", err)
	}
	if after, err = loadShift(ctx, tx, actor.OrgID, after.ID); err != nil {
		return api.Shift{}, err
	}
	if before.Status == api.ShiftStatusPublished {
		if err := s.auditShiftChange(ctx, tx, actor, before, after); err != nil {
			return api.Shift{}, err
		}
	}
	return after, s.announceScheduleChange(ctx, tx, after.VenueID, before, after)
}

func (s *Service) auditShiftChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, before, after api.Shift) error {
	action := "update"
	if after.Status == api.ShiftStatusCancelled {
		action = "cancel"
	}
	return audit.WriteRecord(ctx, tx, audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "shift", EntityID: after.ID.String(),
		Action: action, Before: before, After: after, CreatedAt: s.Now(),
	})
}
