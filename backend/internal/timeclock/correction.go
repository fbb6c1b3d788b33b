package timeclock

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errOwnEntry         = apperror.New(apperror.Forbidden, "own_time_entry")
	errEntryVoided      = apperror.New(apperror.Conflict, "entry_voided")
	errEntryMustClose   = apperror.New(apperror.Conflict, "entry_must_be_closed")
	errClockOutRequired = apperror.New(apperror.Invalid, "clock_out_required")
)

// CreateManualEntry adds a closed entry for an employee. A repeated clientId returns the first entry.
func (s *Service) CreateManualEntry(ctx context.Context, actor access.Actor, request api.CreateManualEntryRequest) (api.TimeEntry, error) {
	if err := actor.RequireVenueManager(request.VenueID); err != nil {
		return api.TimeEntry{}, err
	}
	if !actor.CanDecideFor(request.UserID) {
		return api.TimeEntry{}, errOwnEntry
	}
	if err := validation.ValidateStruct(request); err != nil {
		return api.TimeEntry{}, err
	}
	change := correction{clockInAt: request.ClockInAt, clockOutAt: &request.ClockOutAt, reason: request.Reason}
	if err := change.validateTimes(s.Now()); err != nil {
		return api.TimeEntry{}, err
	}

	var entry api.TimeEntry
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if err := requireVenueEmployee(ctx, tx, actor.OrgID, request.VenueID, request.UserID); err != nil {
			return err
		}
		if err := organization.LockUsers(ctx, tx, actor.OrgID, request.UserID); err != nil {
			return err
		}
		entry, err = postgres.QueryRow[api.TimeEntry](ctx, tx,
			selectEntrySQL+` WHERE entry.org_id = $1 AND entry.venue_id = $2 AND entry.user_id = $3 AND entry.client_id = $4`,
			actor.OrgID, request.VenueID, request.UserID, request.ClientID)
		if !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		entry, err = s.addEntry(ctx, tx, actor, newEntry{request.UserID, request.VenueID, request.ClientID}, change)
		if err != nil {
			return err
		}
		return s.notifyEmployee(ctx, tx, actor, "timeEntryAdded", entry)
	})
	return entry, err
}

// CorrectEntry replaces an entry's times and clears its flags. An open entry is closed if the request
// has a clock-out and stays open otherwise.
func (s *Service) CorrectEntry(ctx context.Context, actor access.Actor, entryID uuid.UUID, request api.CorrectTimeEntryRequest) (api.TimeEntry, error) {
	return s.changeEntry(ctx, actor, entryID, request.Version, func(tx *postgres.Tx, entry api.TimeEntry) (api.TimeEntry, error) {
		if err := validation.ValidateStruct(request); err != nil {
			return api.TimeEntry{}, err
		}
		if request.ClockOutAt == nil && entry.Status != api.TimeEntryStatusOpen {
			return api.TimeEntry{}, errClockOutRequired.WithField("clockOutAt")
		}
		change := correction{clockInAt: request.ClockInAt, clockOutAt: request.ClockOutAt, reason: request.Reason}
		if err := change.validateTimes(s.Now()); err != nil {
			return api.TimeEntry{}, err
		}
		corrected, err := s.applyCorrection(ctx, tx, actor, entry, change)
		if err != nil {
			return api.TimeEntry{}, err
		}
		if change.closesEntry(entry) {
			return corrected, s.notifyEmployee(ctx, tx, actor, "timeEntryClosed", corrected)
		}
		return corrected, s.notifyEmployee(ctx, tx, actor, "timeEntryCorrected", corrected)
	})
}

// VoidEntry removes an entry from hours and cost. The row and its history remain.
func (s *Service) VoidEntry(ctx context.Context, actor access.Actor, entryID uuid.UUID, request api.VoidTimeEntryRequest) (api.TimeEntry, error) {
	return s.changeEntry(ctx, actor, entryID, request.Version, func(tx *postgres.Tx, entry api.TimeEntry) (api.TimeEntry, error) {
		if err := validation.ValidateStruct(request); err != nil {
			return api.TimeEntry{}, err
		}
		if err := organization.RequirePayrollOpen(ctx, tx, actor.OrgID, entry.WorkDate); err != nil {
			return api.TimeEntry{}, err
		}
		_, err := tx.Exec(ctx, `
			UPDATE time_entries SET status = 'voided', flags = '{}', corrected_by = $2, correction_reason = $3, version = version + 1
			WHERE id = $1`, entry.ID, actor.UserID, request.Reason)
		if err != nil {
			return api.TimeEntry{}, fmt.Errorf("void time entry: %w", err)
		}
		voided, err := s.recordEntryChange(ctx, tx, entryChange{
			orgID: actor.OrgID, actorID: &actor.UserID, entryID: entry.ID, action: api.TimeEntryActionVoid, reason: request.Reason, before: &entry,
		})
		if err != nil {
			return api.TimeEntry{}, err
		}
		return voided, s.notifyEmployee(ctx, tx, actor, "timeEntryVoided", voided)
	})
}

// AcceptEntry clears an entry's flags and keeps its times. It changes no hours, so it ignores the
// payroll lock and sends no notification.
func (s *Service) AcceptEntry(ctx context.Context, actor access.Actor, entryID uuid.UUID, request api.AcceptTimeEntryRequest) (api.TimeEntry, error) {
	return s.changeEntry(ctx, actor, entryID, request.Version, func(tx *postgres.Tx, entry api.TimeEntry) (api.TimeEntry, error) {
		if len(entry.Flags) == 0 {
			return entry, nil
		}
		if entry.Status == api.TimeEntryStatusOpen && slices.Contains(entry.Flags, api.ReviewFlagMissedClockOut) {
			return api.TimeEntry{}, errEntryMustClose
		}
		if _, err := tx.Exec(ctx, `UPDATE time_entries SET flags = '{}', version = version + 1 WHERE id = $1`, entry.ID); err != nil {
			return api.TimeEntry{}, fmt.Errorf("clear review flags: %w", err)
		}
		return s.recordEntryChange(ctx, tx, entryChange{
			orgID: actor.OrgID, actorID: &actor.UserID, entryID: entry.ID, action: api.TimeEntryActionAccept, before: &entry,
		})
	})
}

// changeEntry authorizes a manager's change, locks the employee, checks expectedVersion, and calls
// apply with the entry's settled state.
func (s *Service) changeEntry(ctx context.Context, actor access.Actor, entryID uuid.UUID, expectedVersion int,
	apply func(tx *postgres.Tx, entry api.TimeEntry) (api.TimeEntry, error),
) (api.TimeEntry, error) {
	if err := actor.RequireManager(); err != nil {
		return api.TimeEntry{}, err
	}
	entry, err := loadVisibleEntry(ctx, s.DB, actor, entryID)
	if err != nil {
		return api.TimeEntry{}, err
	}
	if !actor.CanDecideFor(entry.UserID) {
		return api.TimeEntry{}, errOwnEntry
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if err := organization.LockUsers(ctx, tx, actor.OrgID, entry.UserID); err != nil {
			return err
		}
		if entry, err = LoadEntry(ctx, tx, actor.OrgID, entryID); err != nil {
			return err
		}
		if entry.Version != expectedVersion {
			return apperror.ErrStaleVersion.WithDetails(entry)
		}
		if entry.Status == api.TimeEntryStatusVoided {
			return errEntryVoided
		}
		entry, err = apply(tx, entry)
		return err
	})
	return entry, err
}
