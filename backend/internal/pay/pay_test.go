package pay_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/pay"
)

var (
	employeeID     = uuid.New()
	venueA, venueB = uuid.New(), uuid.New()
	// monday is 2026-10-12.
	monday = calendar.NewDate(2026, time.October, 12)
)

// buildDailyEntries returns one entry of the given length on each of dayCount consecutive dates.
func buildDailyEntries(venueID uuid.UUID, firstDate calendar.Date, dayCount int, duration time.Duration) []pay.Entry {
	entries := make([]pay.Entry, dayCount)
	for index := range entries {
		date := firstDate.AddDays(index)
		startAt := calendar.ToInstant(date, calendar.NewTimeOfDay(8, 0), time.UTC)
		entries[index] = pay.Entry{
			ID: uuid.New(), UserID: employeeID, VenueID: venueID, WorkDate: date, StartAt: startAt, EndAt: startAt.Add(duration),
		}
	}
	return entries
}

func buildTerms(rateCents int64) pay.Terms {
	return pay.Terms{RatesByUser: map[uuid.UUID][]pay.Rate{employeeID: {{RateCents: rateCents}}}}
}

func calculateTotals(entries []pay.Entry, terms pay.Terms) pay.Totals {
	return pay.SummarizeEntries(pay.PriceEntries(entries, terms)).Totals
}

func TestCountMinutes_PartialMinute_RoundsHalfUp(t *testing.T) {
	startAt := time.Date(2026, time.October, 12, 8, 0, 45, 0, time.UTC)
	for duration, expected := range map[time.Duration]int{
		0: 0, 30*time.Second - time.Millisecond: 0, 30 * time.Second: 1, 89 * time.Second: 1, 90 * time.Second: 2,
	} {
		assert.Equal(t, expected, pay.CountMinutes(startAt, startAt.Add(duration)), duration)
	}
}

func TestPriceEntries_PartialMinutes_RoundsEachEntryBeforeSumming(t *testing.T) {
	entries := buildDailyEntries(venueA, monday, 3, time.Hour+29*time.Second)

	assert.Equal(t, 180, calculateTotals(entries, buildTerms(1000)).RegularMinutes)
}

func TestPriceEntries_ExactlyAtThreshold_HasNoOvertime(t *testing.T) {
	totals := calculateTotals(buildDailyEntries(venueA, monday, 5, 8*time.Hour), buildTerms(1000))

	assert.Equal(t, pay.Totals{RegularMinutes: 40 * 60, CostCents: 40000}, totals)
}

func TestPriceEntries_45HoursAt10_Costs475(t *testing.T) {
	totals := calculateTotals(buildDailyEntries(venueA, monday, 5, 9*time.Hour), buildTerms(1000))

	assert.Equal(t, pay.Totals{RegularMinutes: 40 * 60, OvertimeMinutes: 5 * 60, CostCents: 47500}, totals)
}

// The US Department of Labor's example of time and a half.
func TestPriceEntries_46HoursAt12_Costs588(t *testing.T) {
	totals := calculateTotals(buildDailyEntries(venueA, monday, 4, 11*time.Hour+30*time.Minute), buildTerms(1200))

	assert.Equal(t, pay.Totals{RegularMinutes: 40 * 60, OvertimeMinutes: 6 * 60, CostCents: 58800}, totals)
}

// The US Department of Labor's example that hours are not averaged over two weeks.
func TestPriceEntries_30HourWeekThen50HourWeek_Has10HoursOfOvertime(t *testing.T) {
	entries := append(
		buildDailyEntries(venueA, monday, 5, 6*time.Hour),
		buildDailyEntries(venueA, monday.AddDays(7), 5, 10*time.Hour)...)

	assert.Equal(t, 10*60, calculateTotals(entries, buildTerms(1000)).OvertimeMinutes)
}

func TestPriceEntries_TwoVenuesInOneWeek_AssignsOvertimeToLaterVenue(t *testing.T) {
	entries := append(
		buildDailyEntries(venueB, monday.AddDays(3), 2, 10*time.Hour),
		buildDailyEntries(venueA, monday, 3, 10*time.Hour)...)

	priced := pay.PriceEntries(entries, buildTerms(1000))

	calculateVenueTotals := func(venueID uuid.UUID) pay.Totals {
		return pay.SummarizeEntries(pay.FilterEntries(priced, []uuid.UUID{venueID}, monday, monday.EndOfWeek())).Totals
	}
	assert.Equal(t, pay.Totals{RegularMinutes: 30 * 60, CostCents: 30000}, calculateVenueTotals(venueA))
	assert.Equal(t, pay.Totals{RegularMinutes: 10 * 60, OvertimeMinutes: 10 * 60, CostCents: 25000}, calculateVenueTotals(venueB))
}

func TestPriceEntries_RateChangesMidweek_PricesEachEntryByWorkDate(t *testing.T) {
	terms := buildTerms(1000)
	terms.RatesByUser[employeeID] = append(terms.RatesByUser[employeeID], pay.Rate{EffectiveFrom: monday.AddDays(3), RateCents: 1200})
	entries := append(
		buildDailyEntries(venueA, monday.AddDays(2), 1, 8*time.Hour),
		buildDailyEntries(venueA, monday.AddDays(4), 1, 8*time.Hour)...)

	assert.EqualValues(t, 17600, calculateTotals(entries, terms).CostCents)
}

func TestPriceEntries_OvertimeRuleChanges_AppliesFromItsMonday(t *testing.T) {
	terms := buildTerms(1000)
	terms.OvertimeRules = []pay.OvertimeRule{{EffectiveFrom: monday, ThresholdMinutes: 35 * 60, MultiplierPercent: 200}}

	previousWeek := calculateTotals(buildDailyEntries(venueA, monday.AddDays(-7), 5, 8*time.Hour), terms)
	firstWeek := calculateTotals(buildDailyEntries(venueA, monday, 5, 8*time.Hour), terms)

	assert.Equal(t, pay.Totals{RegularMinutes: 40 * 60, CostCents: 40000}, previousWeek)
	assert.Equal(t, pay.Totals{RegularMinutes: 35 * 60, OvertimeMinutes: 5 * 60, CostCents: 45000}, firstWeek)
}

func TestPriceEntries_MaximumRateAndMultiplierFor366Days_DoesNotOverflow(t *testing.T) {
	const maxRateCents = 9_999_999_999
	terms := buildTerms(maxRateCents)
	terms.OvertimeRules = []pay.OvertimeRule{{ThresholdMinutes: 0, MultiplierPercent: 500}}

	totals := calculateTotals(buildDailyEntries(venueA, monday, 366, 24*time.Hour), terms)

	assert.EqualValues(t, maxRateCents*366*24*5, totals.CostCents)
}

func TestGetRateCents_UserWithoutRate_ReturnsZero(t *testing.T) {
	assert.Zero(t, pay.Terms{}.GetRateCents(employeeID, monday))
}

func TestGetRateCents_DateBeforeFirstRate_ReturnsFirstRate(t *testing.T) {
	terms := pay.Terms{RatesByUser: map[uuid.UUID][]pay.Rate{employeeID: {
		{EffectiveFrom: monday, RateCents: 1000}, {EffectiveFrom: monday.AddDays(7), RateCents: 1200},
	}}}

	assert.EqualValues(t, 1000, terms.GetRateCents(employeeID, monday.AddDays(-1)))
}

func TestSummarizeEntries_FractionOfCent_RoundsHalfUp(t *testing.T) {
	assert.EqualValues(t, 917, calculateTotals(buildDailyEntries(venueA, monday, 1, 44*time.Minute), buildTerms(1250)).CostCents)
	assert.EqualValues(t, 613, calculateTotals(buildDailyEntries(venueA, monday, 1, 30*time.Minute), buildTerms(1225)).CostCents)
}

func TestSummarizeEntries_SeveralEntriesOfOneUser_RoundsOnce(t *testing.T) {
	assert.EqualValues(t, 2500, calculateTotals(buildDailyEntries(venueA, monday, 3, 50*time.Minute), buildTerms(1000)).CostCents)
}

func TestSummarizeEntries_ThreeUsers_TotalIsSumOfRoundedRows(t *testing.T) {
	entries := buildDailyEntries(venueA, monday, 3, 50*time.Minute)
	terms := pay.Terms{RatesByUser: map[uuid.UUID][]pay.Rate{}}
	for index := range entries {
		entries[index].UserID = uuid.New()
		terms.RatesByUser[entries[index].UserID] = []pay.Rate{{RateCents: 1000}}
	}

	summary := pay.SummarizeEntries(pay.PriceEntries(entries, terms))

	assert.EqualValues(t, 833, summary.RowsByUser[entries[0].UserID].CostCents)
	assert.EqualValues(t, 2499, summary.Totals.CostCents)
}
