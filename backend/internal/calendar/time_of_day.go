package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// TimeOfDay is a wall-clock time in minutes after midnight. Its text form is HH:mm.
type TimeOfDay int

// NewTimeOfDay returns hour:minute.
func NewTimeOfDay(hour, minute int) TimeOfDay { return TimeOfDay(hour*60 + minute) }

// TimeOfDayOf returns the wall-clock time of instant in location.
func TimeOfDayOf(instant time.Time, location *time.Location) TimeOfDay {
	local := instant.In(location)
	return NewTimeOfDay(local.Hour(), local.Minute())
}

// ParseTimeOfDay parses HH:mm.
func ParseTimeOfDay(text string) (TimeOfDay, error) {
	parsed, err := time.Parse("15:04", text)
	if err != nil {
		return 0, fmt.Errorf("time %q must be HH:mm", text)
	}
	return NewTimeOfDay(parsed.Hour(), parsed.Minute()), nil
}

func (t TimeOfDay) String() string { return fmt.Sprintf("%02d:%02d", int(t)/60, int(t)%60) }

// MarshalText implements encoding.TextMarshaler.
func (t TimeOfDay) MarshalText() ([]byte, error) { return []byte(t.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *TimeOfDay) UnmarshalText(text []byte) (err error) {
	*t, err = ParseTimeOfDay(string(text))
	return err
}

// ScanTime implements pgtype.TimeScanner.
func (t *TimeOfDay) ScanTime(value pgtype.Time) error {
	if !value.Valid {
		return fmt.Errorf("cannot scan NULL into %T", t)
	}
	*t = TimeOfDay(value.Microseconds / time.Minute.Microseconds())
	return nil
}

// TimeValue implements pgtype.TimeValuer.
func (t TimeOfDay) TimeValue() (pgtype.Time, error) {
	return pgtype.Time{Microseconds: int64(t) * time.Minute.Microseconds(), Valid: true}, nil
}
