package pay_test

import (
	"flag"
	"math/big"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/pay"
)

// TestMain fixes rapid's seed, so every run checks the same cases. Pass -rapid.seed=N for others.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "2026", "rapid.checks": "300", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

type dstChange struct {
	timezone string
	date     calendar.Date
}

// dstChanges covers both directions, both sides of UTC, a change at midnight and a half-hour change.
var dstChanges = []dstChange{
	{"Europe/Berlin", calendar.NewDate(2026, time.March, 29)},
	{"Europe/Berlin", calendar.NewDate(2026, time.October, 25)},
	{"America/New_York", calendar.NewDate(2026, time.March, 8)},
	{"America/New_York", calendar.NewDate(2026, time.November, 1)},
	{"America/Santiago", calendar.NewDate(2026, time.September, 6)},
	{"Australia/Lord_Howe", calendar.NewDate(2026, time.April, 5)},
	{"Australia/Lord_Howe", calendar.NewDate(2026, time.October, 4)},
}

// timesheet is up to three users' non-overlapping work in the six weeks around a DST change.
type timesheet struct {
	entries  []pay.Entry
	terms    pay.Terms
	from, to calendar.Date
}

func drawTimesheet(t *rapid.T) timesheet {
	change := rapid.SampledFrom(dstChanges).Draw(t, "dstChange")
	location, err := calendar.LoadLocation(change.timezone)
	require.NoError(t, err)
	sheet := timesheet{from: change.date.AddDays(-21), to: change.date.AddDays(21)}
	sheet.terms = pay.Terms{RatesByUser: map[uuid.UUID][]pay.Rate{}, OvertimeRules: []pay.OvertimeRule{{
		EffectiveFrom:     change.date.StartOfWeek(),
		ThresholdMinutes:  rapid.IntRange(0, 60*60).Draw(t, "thresholdMinutes"),
		MultiplierPercent: rapid.IntRange(100, 500).Draw(t, "multiplierPercent"),
	}}}
	drawDuration := func(minimum, maximum time.Duration, label string) time.Duration {
		return time.Duration(rapid.Int64Range(int64(minimum.Seconds()), int64(maximum.Seconds())).Draw(t, label)) * time.Second
	}
	for range rapid.IntRange(1, 3).Draw(t, "userCount") {
		userID := uuid.New()
		sheet.terms.RatesByUser[userID] = []pay.Rate{
			{RateCents: rapid.Int64Range(0, 5000).Draw(t, "firstRateCents")},
			{EffectiveFrom: change.date, RateCents: rapid.Int64Range(0, 5000).Draw(t, "secondRateCents")},
		}
		startAt := calendar.ToInstant(sheet.from, calendar.NewTimeOfDay(12, 0), location)
		for !calendar.DateOf(startAt, location).After(sheet.to) {
			// rapid favors small values; subtracting makes long entries, and so overtime, common.
			endAt := startAt.Add(16*time.Hour - drawDuration(0, 16*time.Hour, "shortfall"))
			sheet.entries = append(sheet.entries, pay.Entry{
				ID: uuid.New(), UserID: userID, VenueID: rapid.SampledFrom([]uuid.UUID{venueA, venueB}).Draw(t, "venueID"),
				WorkDate: calendar.DateOf(startAt, location), StartAt: startAt, EndAt: endAt,
			})
			startAt = endAt.Add(drawDuration(8*time.Hour, 72*time.Hour, "rest"))
		}
	}
	return sheet
}

// countWorkedMinutes rounds with integers, independently of pay.CountMinutes.
func countWorkedMinutes(entry pay.Entry) int {
	return int(entry.EndAt.Unix()-entry.StartAt.Unix()+30) / 60
}

// priceRange prices a range as payroll does: from the entries since its first Monday only.
func (s timesheet) priceRange(venueIDs []uuid.UUID, from, to calendar.Date) []pay.PricedEntry {
	loaded := slices.DeleteFunc(slices.Clone(s.entries), func(entry pay.Entry) bool {
		return !entry.WorkDate.IsBetween(from.StartOfWeek(), to)
	})
	return pay.FilterEntries(pay.PriceEntries(loaded, s.terms), venueIDs, from, to)
}

type unroundedTotals struct {
	regularMinutes, overtimeMinutes int
	cost                            pay.ExactCost
}

func sumEntries(entries []pay.PricedEntry) (totals unroundedTotals) {
	for _, entry := range entries {
		totals.regularMinutes += entry.RegularMinutes
		totals.overtimeMinutes += entry.OvertimeMinutes
		totals.cost += entry.Cost
	}
	return totals
}

func TestPriceEntries_AnyTimesheet_RegularPlusOvertimeEqualsWorkedMinutes(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		sheet := drawTimesheet(t)

		for _, entry := range pay.PriceEntries(sheet.entries, sheet.terms) {
			require.Equal(t, countWorkedMinutes(entry.Entry), entry.RegularMinutes+entry.OvertimeMinutes)
			require.GreaterOrEqual(t, min(entry.RegularMinutes, entry.OvertimeMinutes), 0)
		}
	})
}

func TestPriceEntries_AnyTimesheet_WeeklyOvertimeIsMinutesPastThreshold(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		sheet := drawTimesheet(t)

		for weekStart := sheet.from.StartOfWeek(); !weekStart.After(sheet.to); weekStart = weekStart.AddDays(7) {
			thresholdMinutes := sheet.terms.GetOvertimeRule(weekStart).ThresholdMinutes
			week := sheet.priceRange([]uuid.UUID{venueA, venueB}, weekStart, weekStart.EndOfWeek())
			for _, row := range pay.SummarizeEntries(week).RowsByUser {
				require.Equal(t, max(0, row.RegularMinutes+row.OvertimeMinutes-thresholdMinutes), row.OvertimeMinutes)
			}
		}
	})
}

func TestPriceEntries_AnyTimesheet_AddsUpTheSameByVenueWeekAndMonth(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		sheet := drawTimesheet(t)
		venueIDs := []uuid.UUID{venueA, venueB}

		var byVenue, byWeek, byMonth []pay.PricedEntry
		for _, venueID := range venueIDs {
			byVenue = append(byVenue, sheet.priceRange([]uuid.UUID{venueID}, sheet.from, sheet.to)...)
		}
		for weekStart := sheet.from.StartOfWeek(); !weekStart.After(sheet.to); weekStart = weekStart.AddDays(7) {
			byWeek = append(byWeek, sheet.priceRange(venueIDs, weekStart, weekStart.EndOfWeek())...)
		}
		year, firstMonth, _ := sheet.from.Parts()
		for month := firstMonth; month <= firstMonth+2; month++ {
			byMonth = append(byMonth, sheet.priceRange(venueIDs, calendar.NewDate(year, month, 1), calendar.NewDate(year, month+1, 0))...)
		}

		expected := sumEntries(pay.PriceEntries(sheet.entries, sheet.terms))
		require.Equal(t, expected, sumEntries(byVenue), "by venue")
		require.Equal(t, expected, sumEntries(byWeek), "by week")
		require.Equal(t, expected, sumEntries(byMonth), "by month")
	})
}

func TestPriceEntries_AnyInputOrder_ReturnsSameSummary(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		sheet := drawTimesheet(t)
		shuffled := rapid.Permutation(sheet.entries).Draw(t, "shuffled")

		require.Equal(t,
			pay.SummarizeEntries(pay.PriceEntries(sheet.entries, sheet.terms)),
			pay.SummarizeEntries(pay.PriceEntries(shuffled, sheet.terms)))
	})
}

func TestSummarizeEntries_AnyTimesheet_MatchesFormulaInRationalArithmetic(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		sheet := drawTimesheet(t)
		priced := pay.PriceEntries(sheet.entries, sheet.terms)

		for userID, row := range pay.SummarizeEntries(priced).RowsByUser {
			expectedCents := new(big.Rat)
			for _, entry := range priced {
				if entry.UserID == userID {
					multiplier := big.NewRat(int64(sheet.terms.GetOvertimeRule(entry.WorkDate).MultiplierPercent), 100)
					hours := multiplier.Mul(multiplier, big.NewRat(int64(entry.OvertimeMinutes), 60))
					hours.Add(hours, big.NewRat(int64(entry.RegularMinutes), 60))
					expectedCents.Add(expectedCents, hours.Mul(hours, big.NewRat(entry.RateCents, 1)))
				}
			}
			// FloatString rounds halves away from zero.
			require.Equal(t, expectedCents.FloatString(0), big.NewInt(row.CostCents).String())
		}
	})
}

func TestAllocateCents_AnyTimesheet_AddsUpToTotalWithinOneCentPerEntry(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		sheet := drawTimesheet(t)
		priced := pay.PriceEntries(sheet.entries, sheet.terms)

		centsByEntry := pay.AllocateCents(priced)

		var totalCents int64
		for _, cents := range centsByEntry {
			totalCents += cents
		}
		require.Equal(t, pay.SummarizeEntries(priced).Totals.CostCents, totalCents)
		for _, entry := range priced {
			require.InDelta(t, entry.Cost.RoundToCents(), centsByEntry[entry.ID], 1)
		}
	})
}
