package demo

import (
	"slices"
	"time"

	"tapshift/backend/internal/calendar"
)

type expense struct {
	category    string
	note        string
	amountCents int
}

// typicalRevenueCents starts on Monday.
var typicalRevenueCents = map[*venue][daysPerWeek]int{
	harborBar:  {98000, 112000, 131000, 164000, 238000, 271000, 142000},
	cornerCafe: {91000, 96000, 88000, 104000, 118000, 152000, 126000},
}

// missingDayOffsets lists the days, counted back from today, that nobody has entered.
var missingDayOffsets = []int{0, 6, 17}

func (d *dataset) addFinanceDays() {
	for _, site := range bothVenues {
		for date := d.getWeekStart(-pastWeekCount); !date.After(d.today); date = date.AddDays(1) {
			if !slices.Contains(missingDayOffsets, d.today.DaysSince(date)) {
				d.addFinanceDay(site, date)
			}
		}
	}
}

func (d *dataset) addFinanceDay(site *venue, date calendar.Date) {
	revenueCents := typicalRevenueCents[site][date.DaysSince(date.StartOfWeek())] + d.pickInt(-300, 300)*50
	d.batch.Queue(`
		INSERT INTO daily_finances (org_id, venue_id, date, revenue_cents, updated_by, updated_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		d.orgID, d.venueIDs[site], date, revenueCents, d.userIDs[getManager(site)],
		calendar.ToInstant(date, calendar.NewTimeOfDay(23, 45), d.location))
	for index, line := range d.buildExpenses(site, date) {
		d.batch.Queue(`
			INSERT INTO expenses (venue_id, date, line_index, category, amount_cents, note) VALUES ($1, $2, $3, $4, $5, $6)`,
			d.venueIDs[site], date, index, line.category, line.amountCents, line.note)
	}
}

func (d *dataset) buildExpenses(site *venue, date calendar.Date) []expense {
	drinksNote := "Keg delivery"
	if site == cornerCafe {
		drinksNote = "Coffee beans and milk"
	}
	expenses := []expense{
		{"drinks", drinksNote, d.pickInt(18000, 34000)},
		{"food", "Market order", d.pickInt(9000, 19000)},
	}
	if date.Weekday() == time.Thursday {
		expenses = append(expenses, expense{"supplies", "Napkins and cleaning", d.pickInt(4000, 9000)})
	}
	// A repair on every other Monday makes that day a loss.
	if date.Weekday() == time.Monday && d.today.DaysSince(date)/daysPerWeek%2 == 0 {
		expenses = append(expenses, expense{"repairs", "Dishwasher service", d.pickInt(80, 95) * 1000})
	}
	return expenses
}
