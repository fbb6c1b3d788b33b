package schedule

import (
	"slices"
	"time"

	"tapshift/backend/api"
	"tapshift/backend/internal/autofill"
	"tapshift/backend/internal/calendar"
)

// weeklyAvailability is an Availability with the timezone of its times. The zero value excludes nothing.
type weeklyAvailability struct {
	api.Availability
	location *time.Location
}

// excludesShift reports whether shift starts on an unavailable day or overlaps an unavailable interval.
func (a weeklyAvailability) excludesShift(shift api.Shift) bool {
	dates, intervals := a.expandPeriods(shift.Date, shift.Date)
	shiftInterval := autofill.Interval{StartAt: shift.StartAt, EndAt: shift.EndAt}
	return slices.Contains(dates, shift.Date) || slices.ContainsFunc(intervals, shiftInterval.Overlaps)
}

// expandPeriods returns the occurrences that can affect a shift starting in the inclusive date range.
// That includes one day on each side, because both shifts and periods may cross midnight.
func (a weeklyAvailability) expandPeriods(from, to calendar.Date) (dates []calendar.Date, intervals []autofill.Interval) {
	for date := from.AddDays(-1); !date.After(to.AddDays(1)); date = date.AddDays(1) {
		isoWeekday := date.DaysSince(date.StartOfWeek()) + 1
		for _, period := range a.UnavailablePeriods {
			if period.Weekday != isoWeekday {
				continue
			}
			if period.StartTime == nil {
				dates = append(dates, date)
			} else {
				intervals = append(intervals, a.resolveInterval(date, *period.StartTime, *period.EndTime))
			}
		}
	}
	return dates, intervals
}

func (a weeklyAvailability) resolveInterval(date calendar.Date, startTime, endTime calendar.TimeOfDay) autofill.Interval {
	endDate := date
	if endTime < startTime {
		endDate = date.AddDays(1)
	}
	return autofill.Interval{StartAt: calendar.ToInstant(date, startTime, a.location), EndAt: calendar.ToInstant(endDate, endTime, a.location)}
}
