package timeclock

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/postgres"
)

const (
	// maxOpenDuration is how long an entry may stay open before its clock-out counts as missed.
	maxOpenDuration   = 16 * time.Hour
	maxDeviceTimeLead = time.Hour
	maxDeviceTimeAge  = 30 * 24 * time.Hour
	maxUnflaggedSkew  = 5 * time.Minute
)

var (
	errDeviceTimeAhead     = apperror.New(apperror.Invalid, "device_time_ahead")
	errDeviceTimeExpired   = apperror.New(apperror.Invalid, "device_time_expired")
	errTimeAlreadyRecorded = apperror.New(apperror.Conflict, "time_already_recorded")
)

func validateDeviceTime(deviceTime, now time.Time) error {
	switch {
	case deviceTime.After(now.Add(maxDeviceTimeLead)):
		return errDeviceTimeAhead
	case deviceTime.Before(now.Add(-maxDeviceTimeAge)):
		return errDeviceTimeExpired
	default:
		return nil
	}
}

// detectDeviceFlags returns the flags that apply to a clock-in and a clock-out alike. It never returns nil.
func detectDeviceFlags(fix api.LocationFix, sentAt, now time.Time) []api.ReviewFlag {
	flags := []api.ReviewFlag{}
	if now.Sub(sentAt).Abs() > maxUnflaggedSkew {
		flags = append(flags, api.ReviewFlagClockSkew)
	}
	if fix.Mocked {
		flags = append(flags, api.ReviewFlagMockLocation)
	}
	return flags
}

// mergeFlags returns the sorted union of flags and added.
func mergeFlags(flags []api.ReviewFlag, added ...api.ReviewFlag) []api.ReviewFlag {
	merged := append(slices.Clone(flags), added...)
	slices.Sort(merged)
	return slices.Compact(merged)
}

// isClockOutMissed reports whether an entry that began at clockInAt has reached maxOpenDuration at instant.
func isClockOutMissed(clockInAt, instant time.Time) bool {
	return instant.Sub(clockInAt) >= maxOpenDuration
}

// findUserEntry returns the user's entry that matches condition, or nil. In condition, args start at $3.
func findUserEntry(ctx context.Context, querier postgres.Querier, orgID, userID uuid.UUID, condition string, args ...any) (*api.TimeEntry, error) {
	entry, err := postgres.QueryRow[api.TimeEntry](ctx, querier,
		selectEntrySQL+` WHERE entry.org_id = $1 AND entry.user_id = $2 AND `+condition, append([]any{orgID, userID}, args...)...)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find time entry: %w", err)
	}
	return &entry, nil
}

func loadGeofence(ctx context.Context, querier postgres.Querier, orgID, venueID uuid.UUID) (api.Venue, error) {
	venue, err := postgres.QueryRow[api.Venue](ctx, querier,
		`SELECT id, name, latitude, longitude, geofence_radius_m, active FROM venues WHERE org_id = $1 AND id = $2`, orgID, venueID)
	if err != nil {
		return api.Venue{}, fmt.Errorf("read venue: %w", err)
	}
	return venue, nil
}
