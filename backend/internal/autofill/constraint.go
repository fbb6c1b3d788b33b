package autofill

import (
	"slices"
	"time"
)

const (
	minRest = 11 * time.Hour
	// maxDaySpan bounds a split shift from its first start to its last end, which leaves minRest in 24 hours.
	maxDaySpan = 24*time.Hour - minRest
)

// Constraint is a hard constraint that excludes a qualified employee from a shift.
type Constraint string

// The constraints, in the order in which they are reported.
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

func (i Interval) countMinutes() int { return int(i.EndAt.Unix()-i.StartAt.Unix()) / 60 }

func isQualified(employee *Employee, shift *Shift) bool {
	return slices.Contains(employee.VenueIDs, shift.VenueID) && slices.Contains(employee.PositionIDs, shift.PositionID)
}

// findViolation returns the first constraint that excludes employee from shift, considering only employee.Shifts.
func findViolation(employee *Employee, shift *Shift) (violated Constraint, isViolated bool) {
	switch {
	case slices.Contains(employee.DaysOff, shift.Date):
		return ConstraintDayOff, true
	case slices.ContainsFunc(employee.Unavailable, shift.Overlaps):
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
	if later.StartAt.Before(earlier.StartAt) {
		earlier, later = later, earlier
	}
	if earlier.Date == later.Date {
		return later.StartAt.Before(earlier.EndAt) || later.EndAt.Sub(earlier.StartAt) > maxDaySpan
	}
	return later.StartAt.Sub(earlier.EndAt) < minRest
}
