package pay

import "github.com/google/uuid"

// Totals is the hours and rounded cost of one employee row, or of several rows.
type Totals struct {
	RegularMinutes  int
	OvertimeMinutes int
	CostCents       int64
}

// Summary holds one row per employee and the sum of those rows.
type Summary struct {
	RowsByUser map[uuid.UUID]Totals
	Totals     Totals
}

// SummarizeEntries adds up entries per employee. Each row's cost is rounded once, and the
// total is the sum of the rounded rows, so the figures on a sheet always add up.
func SummarizeEntries(entries []PricedEntry) Summary {
	summary := Summary{RowsByUser: map[uuid.UUID]Totals{}}
	exactCosts := map[uuid.UUID]ExactCost{}
	for _, entry := range entries {
		row := summary.RowsByUser[entry.UserID]
		row.RegularMinutes += entry.RegularMinutes
		row.OvertimeMinutes += entry.OvertimeMinutes
		summary.RowsByUser[entry.UserID] = row
		exactCosts[entry.UserID] += entry.Cost
	}
	for userID, row := range summary.RowsByUser {
		row.CostCents = exactCosts[userID].RoundToCents()
		summary.RowsByUser[userID] = row
		summary.Totals.RegularMinutes += row.RegularMinutes
		summary.Totals.OvertimeMinutes += row.OvertimeMinutes
		summary.Totals.CostCents += row.CostCents
	}
	return summary
}

// AllocateCents returns a cost in cents per entry id. Rounding each entry alone would not add up to
// the employee's row, so each entry gets the step in the employee's rounded running total.
func AllocateCents(entries []PricedEntry) map[uuid.UUID]int64 {
	centsByEntry := make(map[uuid.UUID]int64, len(entries))
	runningCosts := map[uuid.UUID]ExactCost{}
	for _, entry := range entries {
		previousCost := runningCosts[entry.UserID]
		runningCosts[entry.UserID] += entry.Cost
		centsByEntry[entry.ID] = runningCosts[entry.UserID].RoundToCents() - previousCost.RoundToCents()
	}
	return centsByEntry
}
