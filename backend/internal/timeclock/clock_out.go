package timeclock

import (
	"context"
	"fmt"
	"slices"
	"time"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

// maxUnflaggedOverrun is how long after the shift's end a clock-out may be without the lateClockOut flag.
const maxUnflaggedOverrun = 2 * time.Hour

var (
	errAlreadyClockedOut = apperror.New(apperror.Conflict, "already_clocked_out")
	errClockOutOverdue   = apperror.New(apperror.Invalid, "clock_out_overdue")
)

// ClockOut closes the actor's entry named by request.EntryClientID. It is idempotent on request.ClientID.
func (s *Service) ClockOut(ctx context.Context, actor access.Actor, request api.ClockOutRequest) (api.TimeEntry, error) {
	if err := validation.ValidateStruct(request); err != nil {
		return api.TimeEntry{}, err
	}
	var entry api.TimeEntry
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := organization.LockUsers(ctx, tx, actor.OrgID, actor.UserID); err != nil {
			return err
		}
		stored, err := findUserEntry(ctx, tx, actor.OrgID, actor.UserID, `entry.client_id = $3`, request.EntryClientID)
		if err != nil {
			return err
		}
		if stored == nil {
			return apperror.ErrNotFound
		}
		var isReplay bool
		err = tx.QueryRow(ctx, `SELECT clock_out_client_id IS NOT DISTINCT FROM $2 FROM time_entries WHERE id = $1`,
			stored.ID, request.ClientID).Scan(&isReplay)
		if err != nil {
			return fmt.Errorf("read clock-out clientId: %w", err)
		}
		if isReplay {
			entry = *stored
			return nil
		}
		entry, err = s.recordClockOut(ctx, tx, actor, *stored, request)
		return err
	})
	return entry, err
}

func (s *Service) recordClockOut(ctx context.Context, tx *postgres.Tx, actor access.Actor, entry api.TimeEntry, request api.ClockOutRequest) (api.TimeEntry, error) {
	now := s.Now()
	if err := validateClockOut(entry, request.DeviceTime, now); err != nil {
		return api.TimeEntry{}, err
	}
	if err := organization.RequirePayrollOpen(ctx, tx, actor.OrgID, entry.WorkDate); err != nil {
		return api.TimeEntry{}, err
	}
	venue, err := loadGeofence(ctx, tx, actor.OrgID, entry.VenueID)
	if err != nil {
		return api.TimeEntry{}, err
	}
	measurement := MeasureFix(venue, request.Fix)

	// The clock-out was made in time, so missedClockOut only meant that it had not been synced yet.
	flags := slices.DeleteFunc(slices.Clone(entry.Flags), func(flag api.ReviewFlag) bool { return flag == api.ReviewFlagMissedClockOut })
	flags = mergeFlags(flags, detectDeviceFlags(request.Fix, request.SentAt, now)...)
	if isOutsideGeofence(measurement) {
		flags = mergeFlags(flags, api.ReviewFlagOffSite)
	}
	clockOutAt := request.DeviceTime
	if clockOutAt.Before(entry.ClockInAt) {
		clockOutAt, flags = entry.ClockInAt, mergeFlags(flags, api.ReviewFlagClockSkew)
	}
	shiftEndAt, err := findLastShiftEnd(ctx, tx, entry, clockOutAt)
	if err != nil {
		return api.TimeEntry{}, err
	}
	if shiftEndAt != nil && clockOutAt.Sub(*shiftEndAt) > maxUnflaggedOverrun {
		flags = mergeFlags(flags, api.ReviewFlagLateClockOut)
	}

	_, err = tx.Exec(ctx, `
		UPDATE time_entries SET status = 'closed', flags = $2, version = version + 1, clock_out_client_id = $3, clock_out_at = $4,
			clock_out_latitude = $5, clock_out_longitude = $6, clock_out_accuracy_m = $7, clock_out_distance_m = $8, clock_out_synced_at = $9
		WHERE id = $1`,
		entry.ID, flags, request.ClientID, clockOutAt,
		request.Fix.Latitude, request.Fix.Longitude, measurement.AccuracyM, measurement.DistanceM, now)
	if postgres.IsConstraintViolation(err, "time_entries_overlap") {
		return api.TimeEntry{}, errTimeAlreadyRecorded
	}
	if err != nil {
		return api.TimeEntry{}, fmt.Errorf("store clock-out: %w", err)
	}
	return s.recordEntryChange(ctx, tx, entryChange{orgID: actor.OrgID, actorID: &actor.UserID, entryID: entry.ID, action: api.TimeEntryActionClockOut, before: &entry})
}

func validateClockOut(entry api.TimeEntry, deviceTime, now time.Time) error {
	if !isAwaitingClockOut(entry) {
		return errAlreadyClockedOut
	}
	if err := validateDeviceTime(deviceTime, now); err != nil {
		return err
	}
	if isClockOutMissed(entry.ClockInAt, deviceTime) {
		return errClockOutOverdue
	}
	return nil
}

// isAwaitingClockOut reports whether entry is open, or was closed at zero minutes as overdue and no
// manager has reviewed it since. A review clears the missedClockOut flag.
func isAwaitingClockOut(entry api.TimeEntry) bool {
	isClosedAsOverdue := entry.Status == api.TimeEntryStatusClosed && entry.ClockOutAt.Equal(entry.ClockInAt) &&
		slices.Contains(entry.Flags, api.ReviewFlagMissedClockOut)
	return entry.Status == api.TimeEntryStatusOpen || isClosedAsOverdue
}

// findLastShiftEnd returns the latest end of the published shifts that entry covers at its venue, or nil.
// One entry can cover two consecutive shifts.
func findLastShiftEnd(ctx context.Context, tx *postgres.Tx, entry api.TimeEntry, clockOutAt time.Time) (*time.Time, error) {
	var endAt *time.Time
	err := tx.QueryRow(ctx, `
		SELECT max(end_at) FROM shifts
		WHERE user_id = $1 AND venue_id = $2 AND status = 'published' AND tstzrange(start_at, end_at) && tstzrange($3, $4)`,
		entry.UserID, entry.VenueID, entry.ClockInAt, clockOutAt).Scan(&endAt)
	if err != nil {
		return nil, fmt.Errorf("find shift for clock-out: %w", err)
	}
	return endAt, nil
}
