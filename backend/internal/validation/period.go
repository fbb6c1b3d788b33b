package validation

import (
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
)

var (
	errPeriodReversed = apperror.New(apperror.Invalid, "period_reversed")
	errPeriodTooLong  = apperror.New(apperror.Invalid, "period_too_long")
)

// ValidatePeriod checks that the inclusive range is in order and spans at most maxDayCount days.
func ValidatePeriod(from, to calendar.Date, maxDayCount int) error {
	if to.Before(from) {
		return errPeriodReversed.WithField("to")
	}
	if to.DaysSince(from) >= maxDayCount {
		return errPeriodTooLong.WithParams(i18n.Params{"Limit": maxDayCount}).WithField("to")
	}
	return nil
}
