package autofill

import (
	"slices"
	"time"
)

const (
	// MinRestMinutes is the shortest rest between an employee's shifts on different dates.
	MinRestMinutes = 11 * 60
	// maxDaySpanMinutes bounds a split shift from its first start to its last end, which leaves the rest in 24 hours.
	maxDaySpanMinutes = 24*60 - MinRestMinutes
)

// Constraint is a hard constraint that excludes a qualified employee from a shift.
type Constraint string

// The constraints. An employee whom several exclude is counted under the first.
const (
	ConstraintDayOff      Constraint = "dayOff"
	ConstraintUnavailable Constraint = "unavailable"
	ConstraintOverlap     Constraint = "overlap"
	ConstraintRest        Constraint = "rest"
)

// Overlaps reports whether the intervals share an instant.
func (i Interval) Overlaps(other Interval) bool {
	return i.StartAt.Before(other.EndAt) && other.StartAt.Before(i.EndAt)
}

// countMinutes avoids Time.Sub, whose overflow checks would dominate the search's running time.
func countMinutes(from, to time.Time) int { return int(to.Unix()-from.Unix()) / 60 }

func isQualified(employee *Employee, shift *Shift) bool {
	return slices.Contains(employee.VenueIDs, shift.VenueID) && slices.Contains(employee.PositionIDs, shift.PositionID)
}

// findViolation returns the first constraint that excludes employee from shift, considering only employee.Shifts.
func findViolation(employee *Employee, shift *Shift) (violated Constraint, isViolated bool) {
	switch {
	case slices.Contains(employee.DaysOff, shift.Date):
		return ConstraintDayOff, true
	case slices.Contains(employee.UnavailableDates, shift.Date), slices.ContainsFunc(employee.UnavailableIntervals, shift.Overlaps):
		return ConstraintUnavailable, true
	case slices.ContainsFunc(employee.Shifts, func(other Shift) bool { return shift.Overlaps(other.Interval) }):
		return ConstraintOverlap, true
	case slices.ContainsFunc(employee.Shifts, func(other Shift) bool { return areIncompatible(shift, &other) }):
		return ConstraintRest, true
	default:
		return "", false
	}
}

// areIncompatible reports whether one person working both shifts would have an overlap or too little rest.
func areIncompatible(earlier, later *Shift) bool {
	if later.StartAt.Unix() < earlier.StartAt.Unix() {
		earlier, later = later, earlier
	}
	gapMinutes := countMinutes(earlier.EndAt, later.StartAt)
	if earlier.Date == later.Date {
		return gapMinutes < 0 || countMinutes(earlier.StartAt, later.EndAt) > maxDaySpanMinutes
	}
	return gapMinutes < MinRestMinutes
}
