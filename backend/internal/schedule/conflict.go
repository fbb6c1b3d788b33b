package schedule

import (
	"slices"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
)

// FindConflicts returns what prevents the user with these commitments from working shift.
// shift need not be stored or assigned to that user; a commitment with its id is ignored.
func FindConflicts(shift api.Shift, commitments Commitments) []api.ShiftConflict {
	conflicts := []api.ShiftConflict{}
	for _, other := range commitments.Shifts {
		if other.ID == shift.ID || !shiftsOverlap(shift, other) {
			continue
		}
		conflict := api.ShiftConflict{StartAt: new(other.StartAt), EndAt: new(other.EndAt)}
		switch {
		case other.VenueID == shift.VenueID:
			conflict.Type = api.ShiftConflictTypeOverlap
		case other.Status == api.ShiftStatusPublished:
			conflict.Type = api.ShiftConflictTypeBusy
		default:
			continue // Another venue's draft is only a warning.
		}
		conflicts = append(conflicts, conflict)
	}
	if dayOff, exists := commitments.findDayOff(shift.Date); exists && dayOff.IsApproved {
		conflicts = append(conflicts, api.ShiftConflict{Type: api.ShiftConflictTypeDayOff})
	}
	return conflicts
}

// shiftsOverlap treats intervals as half-open, so back-to-back shifts do not overlap.
func shiftsOverlap(a, b api.Shift) bool {
	return a.StartAt.Before(b.EndAt) && b.StartAt.Before(a.EndAt)
}

// findDayOff returns the request that covers date. A user's pending and approved requests never overlap.
func (c Commitments) findDayOff(date calendar.Date) (dayOff api.ScheduleDayOff, exists bool) {
	index := slices.IndexFunc(c.DayOffs, func(dayOff api.ScheduleDayOff) bool { return date.IsBetween(dayOff.From, dayOff.To) })
	if index < 0 {
		return api.ScheduleDayOff{}, false
	}
	return c.DayOffs[index], true
}
