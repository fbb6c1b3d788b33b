package timeclock

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
)

const (
	maxCorrectionHours = 24
	// correctionFutureTolerance allows for a phone whose clock is slightly ahead.
	correctionFutureTolerance = 5 * time.Minute
)

var (
	errCorrectionOrder    = apperror.New(apperror.Invalid, "correction_order")
	errCorrectionTooLong  = apperror.New(apperror.Invalid, "correction_too_long")
	errCorrectionInFuture = apperror.New(apperror.Invalid, "correction_in_future")
	errCorrectionTooOld   = apperror.New(apperror.Invalid, "correction_too_old")
	errCorrectionOverlap  = apperror.New(apperror.Conflict, "correction_overlap")
)

// correction holds the times that a manager gives an entry, directly or by approving a request.
type correction struct {
	clockInAt time.Time
	// clockOutAt is nil if an open entry stays open.
	clockOutAt *time.Time
	reason     string
}

func (c correction) validateTimes(now time.Time) error {
	latestInstant := now.Add(correctionFutureTolerance)
	switch {
	case c.clockInAt.Year() <= calendar.MinYear:
		return errCorrectionTooOld.WithField("clockInAt")
	case c.clockInAt.After(latestInstant):
		return errCorrectionInFuture.WithField("clockInAt")
	case c.clockOutAt == nil:
		return nil
	case c.clockOutAt.Sub(c.clockInAt) < time.Second:
		return errCorrectionOrder.WithField("clockOutAt")
	case c.clockOutAt.After(latestInstant):
		return errCorrectionInFuture.WithField("clockOutAt")
	case c.clockOutAt.Sub(c.clockInAt) > maxCorrectionHours*time.Hour:
		return errCorrectionTooLong.WithParams(i18n.Params{"Limit": maxCorrectionHours}).WithField("clockOutAt")
	default:
		return nil
	}
}

func (c correction) closesEntry(entry api.TimeEntry) bool {
	return entry.Status == api.TimeEntryStatusOpen && c.clockOutAt != nil
}

// newEntry identifies the entry that addEntry creates. clientID may be nil.
type newEntry struct {
	userID   uuid.UUID
	venueID  uuid.UUID
	clientID *uuid.UUID
}

// addEntry stores a closed entry with its first history record. The caller has locked the user.
func (s *Service) addEntry(ctx context.Context, tx *postgres.Tx, actor access.Actor, entry newEntry, change correction) (api.TimeEntry, error) {
	workDate := calendar.DateOf(change.clockInAt, actor.Location)
	if err := organization.RequirePayrollOpen(ctx, tx, actor.OrgID, workDate); err != nil {
		return api.TimeEntry{}, err
	}
	shiftID, err := findOverlappingShiftID(ctx, tx, entry.userID, entry.venueID, change)
	if err != nil {
		return api.TimeEntry{}, err
	}
	entryID := uuid.New()
	_, err = tx.Exec(ctx, `
		INSERT INTO time_entries (id, org_id, venue_id, user_id, shift_id, work_date, client_id, clock_in_at, clock_out_at,
			status, corrected_by, correction_reason)
		VALUES ($1, $2, $3, $4, $5, $6, coalesce($7, gen_random_uuid()), $8, $9, 'corrected', $10, $11)`,
		entryID, actor.OrgID, entry.venueID, entry.userID, shiftID, workDate, entry.clientID, change.clockInAt, change.clockOutAt,
		actor.UserID, change.reason)
	if err != nil {
		return api.TimeEntry{}, classifyCorrectionError(err)
	}
	return s.recordEntryChange(ctx, tx, entryChange{
		orgID: actor.OrgID, actorID: &actor.UserID, entryID: entryID, action: api.TimeEntryActionAdd, reason: change.reason,
	})
}

// applyCorrection gives entry new times, clears its flags and records the change. The caller has locked the user.
func (s *Service) applyCorrection(ctx context.Context, tx *postgres.Tx, actor access.Actor, entry api.TimeEntry, change correction) (api.TimeEntry, error) {
	workDate := resolveWorkDate(entry, change.clockInAt, actor.Location)
	for _, affectedDate := range []calendar.Date{entry.WorkDate, workDate} {
		if err := organization.RequirePayrollOpen(ctx, tx, actor.OrgID, affectedDate); err != nil {
			return api.TimeEntry{}, err
		}
	}
	shiftID, status := entry.ShiftID, api.TimeEntryStatusOpen
	if change.clockOutAt != nil {
		var err error
		if shiftID, err = findOverlappingShiftID(ctx, tx, entry.UserID, entry.VenueID, change); err != nil {
			return api.TimeEntry{}, err
		}
		status = api.TimeEntryStatusCorrected
	}
	_, err := tx.Exec(ctx, `
		UPDATE time_entries SET shift_id = $2, work_date = $3, clock_in_at = $4, clock_out_at = $5, status = $6, flags = '{}',
			corrected_by = $7, correction_reason = $8, version = version + 1
		WHERE id = $1`,
		entry.ID, shiftID, workDate, change.clockInAt, change.clockOutAt, status, actor.UserID, change.reason)
	if err != nil {
		return api.TimeEntry{}, classifyCorrectionError(err)
	}
	action := api.TimeEntryActionCorrect
	if change.closesEntry(entry) {
		action = api.TimeEntryActionClose
	}
	return s.recordEntryChange(ctx, tx, entryChange{
		orgID: actor.OrgID, actorID: &actor.UserID, entryID: entry.ID, action: action, reason: change.reason, before: &entry,
	})
}

// resolveWorkDate keeps the stored work date while the clock-in is unchanged, because the
// organization's timezone may have changed since the entry was recorded.
func resolveWorkDate(entry api.TimeEntry, clockInAt time.Time, location *time.Location) calendar.Date {
	if clockInAt.Equal(entry.ClockInAt) {
		return entry.WorkDate
	}
	return calendar.DateOf(clockInAt, location)
}

// findOverlappingShiftID returns the published shift that overlaps the correction longest, or nil.
func findOverlappingShiftID(ctx context.Context, tx *postgres.Tx, userID, venueID uuid.UUID, change correction) (*uuid.UUID, error) {
	var shiftID *uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT (
			SELECT id FROM shifts
			WHERE user_id = $1 AND venue_id = $2 AND status = 'published' AND tstzrange(start_at, end_at) && tstzrange($3, $4)
			ORDER BY least(end_at, $4) - greatest(start_at, $3) DESC LIMIT 1
		)`, userID, venueID, change.clockInAt, change.clockOutAt).Scan(&shiftID)
	if err != nil {
		return nil, fmt.Errorf("find overlapping shift: %w", err)
	}
	return shiftID, nil
}

func classifyCorrectionError(err error) error {
	if postgres.IsConstraintViolation(err, "time_entries_overlap") || postgres.IsConstraintViolation(err, "time_entries_client_id_key") {
		return errCorrectionOverlap
	}
	return fmt.Errorf("write corrected time entry: %w", err)
}
