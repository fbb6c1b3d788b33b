// Package calendar provides dates and times of day, and their conversion to instants.
package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// MinYear and MaxYear bound every date and instant accepted from outside.
const (
	MinYear = 2000
	MaxYear = 2100
)

const (
	secondsPerDay = 24 * 60 * 60
	// unixEpochDay is the number of days from 0001-01-01 to 1970-01-01.
	unixEpochDay = 719162
)

// Date is a calendar date without a timezone. It is comparable, so it can be a map key.
type Date struct {
	dayNumber int64 // days since 0001-01-01
}

// NewDate returns the date, normalizing out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix()/secondsPerDay + unixEpochDay}
}

// DateOf returns the date of instant in location.
func DateOf(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate parses YYYY-MM-DD with a year from MinYear to MaxYear.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil || parsed.Year() < MinYear || parsed.Year() > MaxYear {
		return Date{}, fmt.Errorf("date %q must be YYYY-MM-DD with a year from %d to %d", text, MinYear, MaxYear)
	}
	return NewDate(parsed.Date()), nil
}

func (d Date) toUTC() time.Time {
	return time.Unix((d.dayNumber-unixEpochDay)*secondsPerDay, 0).UTC()
}

// Parts returns the year, month and day.
func (d Date) Parts() (year int, month time.Month, day int) { return d.toUTC().Date() }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.toUTC().Weekday() }

// AddDays returns the date dayCount days later, or earlier if dayCount is negative.
func (d Date) AddDays(dayCount int) Date { return Date{d.dayNumber + int64(dayCount)} }

// DaysSince returns the number of days from other to d.
func (d Date) DaysSince(other Date) int { return int(d.dayNumber - other.dayNumber) }

// StartOfWeek returns the Monday on or before d.
func (d Date) StartOfWeek() Date { return Date{d.dayNumber - d.dayNumber%7} } // 0001-01-01 is a Monday

// EndOfWeek returns the Sunday on or after d.
func (d Date) EndOfWeek() Date { return d.StartOfWeek().AddDays(6) }

// Compare returns a negative number, zero or a positive number if d is before, equal to or after other.
func (d Date) Compare(other Date) int { return d.DaysSince(other) }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.dayNumber < other.dayNumber }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.dayNumber > other.dayNumber }

// IsBetween reports whether d is in the inclusive range.
func (d Date) IsBetween(from, to Date) bool { return !d.Before(from) && !d.After(to) }

// IsZero reports whether d is the zero value.
func (d Date) IsZero() bool { return d == Date{} }

func (d Date) String() string { return d.toUTC().Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind implements the Binder interface through which the generated server reads URL parameters.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid {
		return fmt.Errorf("cannot scan NULL into %T", d)
	}
	*d = NewDate(value.Time.Date())
	return nil
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) { return pgtype.Date{Time: d.toUTC(), Valid: true}, nil }
