// Package pay is the pure calculation of worked minutes, overtime and cost.
// Hours and cost, planned cost, labor cost and every export use it.
package pay

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/calendar"
)

// Entry is an interval of work: a closed time entry or a planned shift.
type Entry struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	VenueID  uuid.UUID
	WorkDate calendar.Date
	StartAt  time.Time
	EndAt    time.Time
}

// PricedEntry is an Entry with its overtime split and its unrounded cost.
type PricedEntry struct {
	Entry
	RegularMinutes  int
	OvertimeMinutes int
	RateCents       int64
	Cost            ExactCost
}

// ExactCost is an unrounded cost in 1/6000 of a cent, the unit in which
// cents per hour × minutes × multiplier percent is an integer.
type ExactCost int64

const exactUnitsPerCent = 60 * 100

// RoundToCents rounds half up.
func (c ExactCost) RoundToCents() int64 {
	return (int64(c) + exactUnitsPerCent/2) / exactUnitsPerCent
}

// CountMinutes returns the interval's length to the nearest minute; 30 seconds round up.
func CountMinutes(startAt, endAt time.Time) int {
	return int(endAt.Sub(startAt).Round(time.Minute) / time.Minute)
}

// PriceEntries splits each entry into regular and overtime minutes and prices it, in time order.
//
// Overtime is per user and Monday week across venues, so entries must hold each user's work at
// every venue from the Monday of the first week of interest. Filter the result, not the input.
func PriceEntries(entries []Entry, terms Terms) []PricedEntry {
	type userWeek struct {
		userID uuid.UUID
		monday calendar.Date
	}
	priced := make([]PricedEntry, len(entries))
	for index, entry := range entries {
		priced[index].Entry = entry
	}
	slices.SortFunc(priced, func(a, b PricedEntry) int {
		return cmp.Or(a.StartAt.Compare(b.StartAt), a.EndAt.Compare(b.EndAt))
	})

	workedMinutes := map[userWeek]int{}
	for index := range priced {
		entry := &priced[index]
		week := userWeek{entry.UserID, entry.WorkDate.StartOfWeek()}
		rule := terms.GetOvertimeRule(entry.WorkDate)
		minutes := CountMinutes(entry.StartAt, entry.EndAt)

		entry.RegularMinutes = min(minutes, max(0, rule.ThresholdMinutes-workedMinutes[week]))
		entry.OvertimeMinutes = minutes - entry.RegularMinutes
		entry.RateCents = terms.GetRateCents(entry.UserID, entry.WorkDate)
		weightedMinutes := entry.RegularMinutes*100 + entry.OvertimeMinutes*rule.MultiplierPercent
		entry.Cost = ExactCost(entry.RateCents * int64(weightedMinutes))
		workedMinutes[week] += minutes
	}
	return priced
}

// FilterEntries returns the entries at venueIDs whose work date is in the inclusive range.
func FilterEntries(entries []PricedEntry, venueIDs []uuid.UUID, from, to calendar.Date) []PricedEntry {
	return slices.DeleteFunc(slices.Clone(entries), func(entry PricedEntry) bool {
		return !entry.WorkDate.IsBetween(from, to) || !slices.Contains(venueIDs, entry.VenueID)
	})
}
