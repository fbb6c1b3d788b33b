package timeclock

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

// shiftLeadTime is how long before its start a shift is linked to a clock-in.
const shiftLeadTime = time.Hour

var (
	errTooFar           = apperror.New(apperror.Invalid, "too_far")
	errAccuracyTooLow   = apperror.New(apperror.Invalid, "accuracy_too_low")
	errVenueClosed      = apperror.New(apperror.Invalid, "venue_closed")
	errAlreadyClockedIn = apperror.New(apperror.Conflict, "already_clocked_in")
)

// ClockIn opens an entry for the actor at request.DeviceTime. It is idempotent on request.ClientID.
func (s *Service) ClockIn(ctx context.Context, actor access.Actor, request api.ClockInRequest) (api.TimeEntry, error) {
	if err := validation.ValidateStruct(request); err != nil {
		return api.TimeEntry{}, err
	}
	var entry api.TimeEntry
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := organization.LockUsers(ctx, tx, actor.OrgID, actor.UserID); err != nil {
			return err
		}
		// The replay check precedes every rule: a stored event must be acknowledged even if it would be refused by now.
		stored, err := findUserEntry(ctx, tx, actor.OrgID, actor.UserID, `entry.client_id = $3`, request.ClientID)
		if err != nil {
			return err
		}
		if stored != nil {
			entry = *stored
			return nil
		}
		entry, err = s.recordClockIn(ctx, tx, actor, request)
		return err
	})
	return entry, err
}

func (s *Service) recordClockIn(ctx context.Context, tx *postgres.Tx, actor access.Actor, request api.ClockInRequest) (api.TimeEntry, error) {
	if err := actor.RequireVenueMember(request.VenueID); err != nil {
		return api.TimeEntry{}, err
	}
	now := s.Now()
	if err := validateDeviceTime(request.DeviceTime, now); err != nil {
		return api.TimeEntry{}, err
	}
	venue, err := loadGeofence(ctx, tx, actor.OrgID, request.VenueID)
	if err != nil {
		return api.TimeEntry{}, err
	}
	measurement := MeasureFix(venue, request.Fix)
	if err := requireClockInLocation(venue, measurement); err != nil {
		return api.TimeEntry{}, err
	}
	workDate := calendar.DateOf(request.DeviceTime, actor.Location)
	if err := organization.RequirePayrollOpen(ctx, tx, actor.OrgID, workDate); err != nil {
		return api.TimeEntry{}, err
	}
	hasLaterEntry, err := s.resolveClockInOverlap(ctx, tx, actor, request.DeviceTime)
	if err != nil {
		return api.TimeEntry{}, err
	}

	status, flags := api.TimeEntryStatusOpen, detectDeviceFlags(request.Fix, request.SentAt, now)
	var clockOutAt *time.Time
	if hasLaterEntry {
		// An open entry would overlap the later one. Store what that later clock-in would have left
		// behind; the clock-out that follows in the device's queue then closes the entry normally.
		status, clockOutAt, flags = api.TimeEntryStatusClosed, &request.DeviceTime, mergeFlags(flags, api.ReviewFlagMissedClockOut)
	}
	shiftID, err := findClockInShift(ctx, tx, actor, request)
	if err != nil {
		return api.TimeEntry{}, err
	}
	entryID := uuid.New()
	_, err = tx.Exec(ctx, `
		INSERT INTO time_entries (id, org_id, venue_id, user_id, shift_id, work_date, client_id, status, flags, clock_out_at,
			clock_in_at, clock_in_latitude, clock_in_longitude, clock_in_accuracy_m, clock_in_distance_m, clock_in_synced_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
		entryID, actor.OrgID, venue.ID, actor.UserID, shiftID, workDate, request.ClientID, status, flags, clockOutAt,
		request.DeviceTime, request.Fix.Latitude, request.Fix.Longitude, measurement.AccuracyM, measurement.DistanceM, now)
	if err != nil {
		return api.TimeEntry{}, fmt.Errorf("insert clock-in: %w", err)
	}
	return s.recordEntryChange(ctx, tx, entryChange{orgID: actor.OrgID, actorID: &actor.UserID, entryID: entryID, action: api.TimeEntryActionClockIn})
}

func requireClockInLocation(venue api.Venue, measurement api.FixMeasurement) error {
	params := i18n.Params{
		"Venue":     venue.Name,
		"RadiusM":   venue.GeofenceRadiusM,
		"DistanceM": int(math.Round(measurement.DistanceM)),
		"AccuracyM": int(math.Ceil(measurement.AccuracyM)),
		"LimitM":    maxAccuracyM,
	}
	switch result := EvaluateGeofence(measurement); {
	case !venue.Active:
		return errVenueClosed.WithParams(params)
	case result == GeofenceAccuracyTooLow:
		return errAccuracyTooLow.WithParams(params).WithDetails(measurement)
	case result == GeofenceTooFar:
		return errTooFar.WithParams(params).WithDetails(measurement)
	default:
		return nil
	}
}

// resolveClockInOverlap examines the actor's first entry that ends after clockInAt. It closes an overdue
// one, refuses one that records the same work, and reports one that starts over shiftLeadTime later.
func (s *Service) resolveClockInOverlap(ctx context.Context, tx *postgres.Tx, actor access.Actor, clockInAt time.Time) (hasLaterEntry bool, err error) {
	other, err := findUserEntry(ctx, tx, actor.OrgID, actor.UserID, `
		entry.status <> 'voided' AND tstzrange(entry.clock_in_at, entry.clock_out_at) && tstzrange($3, NULL)
		ORDER BY entry.clock_in_at LIMIT 1`, clockInAt)
	switch {
	case err != nil || other == nil:
		return false, err
	case other.ClockInAt.Sub(clockInAt) > shiftLeadTime:
		return true, nil
	case other.Status != api.TimeEntryStatusOpen:
		return false, errTimeAlreadyRecorded
	case isClockOutMissed(other.ClockInAt, clockInAt):
		return false, s.closeOverdueEntry(ctx, tx, actor, *other)
	default:
		return false, errAlreadyClockedIn
	}
}

// closeOverdueEntry closes entry at zero minutes and leaves it flagged for a manager to correct.
func (s *Service) closeOverdueEntry(ctx context.Context, tx *postgres.Tx, actor access.Actor, entry api.TimeEntry) error {
	_, err := tx.Exec(ctx, `
		UPDATE time_entries SET status = 'closed', clock_out_at = clock_in_at, flags = $2, version = version + 1 WHERE id = $1`,
		entry.ID, mergeFlags(entry.Flags, api.ReviewFlagMissedClockOut))
	if err != nil {
		return fmt.Errorf("close overdue entry: %w", err)
	}
	_, err = s.recordEntryChange(ctx, tx, entryChange{orgID: actor.OrgID, entryID: entry.ID, action: api.TimeEntryActionCloseOverdue, before: &entry})
	return err
}

// findClockInShift returns the published shift at the venue that is running or starts within
// shiftLeadTime, or nil. Of two such shifts it returns the one whose start is nearer.
func findClockInShift(ctx context.Context, tx *postgres.Tx, actor access.Actor, request api.ClockInRequest) (*uuid.UUID, error) {
	var shiftID *uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT (
			SELECT id FROM shifts
			WHERE org_id = $1 AND user_id = $2 AND venue_id = $3 AND status = 'published'
				AND tstzrange(start_at, end_at) && tstzrange($4, $5, '[]')
			ORDER BY abs(extract(epoch FROM start_at - $4)) LIMIT 1
		)`,
		actor.OrgID, actor.UserID, request.VenueID, request.DeviceTime, request.DeviceTime.Add(shiftLeadTime)).Scan(&shiftID)
	if err != nil {
		return nil, fmt.Errorf("find shift for clock-in: %w", err)
	}
	return shiftID, nil
}
