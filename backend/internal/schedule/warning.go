package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/autofill"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/pay"
)

// MinRest is the rest between shifts on different dates below which FindWarnings reports shortRest.
const MinRest = autofill.MinRestMinutes * time.Minute

// FindWarnings returns the non-blocking problems of shift for the user with these commitments.
// overtimeMinutes is the overtime that the caller attributes to shift: the part worked in it for
// an assigned shift, or CountAddedOvertime for a proposed assignment.
func FindWarnings(shift api.Shift, commitments Commitments, overtimeMinutes int) []api.ShiftWarning {
	warnings := []api.ShiftWarning{}
	if overtimeMinutes > 0 {
		warnings = append(warnings, api.ShiftWarning{Type: api.ShiftWarningTypeOvertime, DurationMinutes: &overtimeMinutes})
	}
	if rest, isShort := FindShortRest(shift, commitments); isShort {
		warnings = append(warnings, api.ShiftWarning{Type: api.ShiftWarningTypeShortRest, DurationMinutes: new(int(rest / time.Minute))})
	}
	isOverlappingDraftElsewhere := func(other api.Shift) bool {
		return other.VenueID != shift.VenueID && other.Status == api.ShiftStatusDraft && shiftsOverlap(shift, other)
	}
	if slices.ContainsFunc(commitments.Shifts, isOverlappingDraftElsewhere) {
		warnings = append(warnings, api.ShiftWarning{Type: api.ShiftWarningTypeOtherVenueDraft})
	}
	if dayOff, exists := commitments.findDayOff(shift.Date); exists && !dayOff.IsApproved {
		warnings = append(warnings, api.ShiftWarning{Type: api.ShiftWarningTypePendingDayOff})
	}
	if commitments.availability.excludesShift(shift) {
		warnings = append(warnings, api.ShiftWarning{Type: api.ShiftWarningTypeUnavailable})
	}
	return warnings
}

// FindShortRest returns the shortest rest before or after shift, if it is below MinRest.
// Shifts on the same date are a split shift and need no rest between them.
func FindShortRest(shift api.Shift, commitments Commitments) (rest time.Duration, isShort bool) {
	rest = MinRest
	for _, other := range commitments.Shifts {
		if other.ID != shift.ID && other.Date != shift.Date && !shiftsOverlap(shift, other) {
			rest = min(rest, max(other.StartAt.Sub(shift.EndAt), shift.StartAt.Sub(other.EndAt)))
		}
	}
	return rest, rest < MinRest
}

// CountAddedOvertime returns the minutes by which taking shift raises the user's overtime in its week.
func CountAddedOvertime(shift api.Shift, commitments Commitments, rule pay.OvertimeRule) int {
	plannedMinutes := commitments.countWeekMinutes(shift.Date.StartOfWeek(), shift.ID)
	shiftMinutes := pay.CountMinutes(shift.StartAt, shift.EndAt)
	return min(shiftMinutes, max(0, plannedMinutes+shiftMinutes-rule.ThresholdMinutes))
}

func (c Commitments) countWeekMinutes(monday calendar.Date, excludedShiftID uuid.UUID) int {
	minutes := 0
	for _, shift := range c.Shifts {
		if shift.ID != excludedShiftID && shift.Date.StartOfWeek() == monday {
			minutes += pay.CountMinutes(shift.StartAt, shift.EndAt)
		}
	}
	return minutes
}
