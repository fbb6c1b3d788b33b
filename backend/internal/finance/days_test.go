package finance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func requestDays(fixture *testkit.Fixture, from, to string) testkit.Response {
	return fixture.Manager.Get("/finance?venueId=" + fixture.VenueID.String() + "&from=" + from + "&to=" + to)
}

func requestComparison(fixture *testkit.Fixture) api.FinanceComparison {
	return testkit.Decode[api.FinanceComparison](fixture.Owner.Get("/finance/comparison?from=2026-10-01&to=2026-10-31"))
}

func TestListDays_ZeroRevenue_DiffersFromNotEntered(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Manager.Put(getDayPath(fixture.VenueID, "2026-10-13"), buildDay(0, 0)).RequireSuccess()

	days := testkit.Decode[api.FinanceDayList](requestDays(fixture, "2026-10-12", "2026-10-13")).Items

	require.Len(t, days, 2)
	assert.True(t, days[0].IsEntered)
	assert.False(t, days[1].IsEntered)
}

func TestListDays_RangeIntoFuture_EndsToday(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	days := testkit.Decode[api.FinanceDayList](requestDays(fixture, "2026-10-01", "2026-10-31")).Items

	assert.Equal(t, "2026-10-14", days[0].Date.String())
}

func TestListDays_367Days_ReturnsPeriodTooLong(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	requestDays(fixture, "2025-10-13", "2026-10-14").RequireError(http.StatusUnprocessableEntity, "period_too_long")
}

func TestListDays_MissingDay_TotalsCoverEnteredDaysOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-12 18:00", "2026-10-13 02:00")
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 12:00", "2026-10-13 17:00")
	fixture.Manager.Put(getDayPath(fixture.VenueID, "2026-10-12"), buildDay(0, 120000, 45000)).RequireSuccess()

	totals := testkit.Decode[api.FinanceDayList](requestDays(fixture, "2026-10-12", "2026-10-14")).Totals

	assert.Equal(t, api.FinanceTotals{
		EnteredDayCount: 1, MissingDayCount: 1, RevenueCents: 120000, ExpensesCents: 45000, ProfitCents: 75000, LaborCostCents: 8000,
	}, totals)
}

func listMissingDates(fixture *testkit.Fixture, from, to string) []string {
	var dates []string
	for _, day := range testkit.Decode[api.FinanceDayList](requestDays(fixture, from, to)).Items {
		if day.IsMissing {
			dates = append(dates, day.Date.String())
		}
	}
	return dates
}

func TestListDays_NoEnteredDay_MarksNoDayMissing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	assert.Empty(t, listMissingDates(fixture, "2026-09-15", "2026-10-14"))
}

func TestListDays_FirstEnteredDayInRange_MarksLaterDaysBeforeTodayMissing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Manager.Put(getDayPath(fixture.VenueID, "2026-10-11"), buildDay(0, 100)).RequireSuccess()

	assert.Equal(t, []string{"2026-10-13", "2026-10-12"}, listMissingDates(fixture, "2026-09-15", "2026-10-14"))
}

func TestListDays_FirstEnteredDayBeforeRange_MarksDaysMissing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Manager.Put(getDayPath(fixture.VenueID, "2026-08-01"), buildDay(0, 100)).RequireSuccess()

	assert.Equal(t, []string{"2026-10-13"}, listMissingDates(fixture, "2026-10-13", "2026-10-13"))
}

func TestGetDay_ThresholdReachedAtAnotherVenue_LaborCostIncludesOvertime(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	for _, date := range []string{"2026-10-05", "2026-10-06", "2026-10-07", "2026-10-08"} {
		fixture.InsertClosedEntry(fixture.Staff, fixture.OtherVenueID, date+" 08:00", date+" 18:00")
	}
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-09 18:00", "2026-10-09 22:00")

	day := testkit.Decode[api.FinanceDay](fixture.Manager.Get(getDayPath(fixture.VenueID, "2026-10-09")))

	assert.EqualValues(t, 6000, day.LaborCostCents)
}

func TestCompareVenues_TwoVenues_SortsByProfitAndSums(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Owner.Put(getDayPath(fixture.VenueID, "2026-10-12"), buildDay(0, 50000, 60000)).RequireSuccess()
	fixture.Owner.Put(getDayPath(fixture.OtherVenueID, "2026-10-12"), buildDay(0, 30000)).RequireSuccess()

	comparison := requestComparison(fixture)

	assert.Equal(t, "Corner Café", comparison.Items[0].VenueName)
	assert.EqualValues(t, 20000, comparison.Totals.ProfitCents)
}

func TestCompareVenues_InactiveVenues_ListsOnlyThoseWithFigures(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Owner.Put(getDayPath(fixture.VenueID, "2026-10-12"), buildDay(0, 50000)).RequireSuccess()
	fixture.Exec(`UPDATE venues SET active = false`)

	items := requestComparison(fixture).Items

	require.Len(t, items, 1)
	assert.Equal(t, fixture.VenueID, items[0].VenueID)
}

func TestCompareVenues_VenueWithoutEnteredDay_AddsNoMissingDays(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Owner.Put(getDayPath(fixture.VenueID, "2026-10-12"), buildDay(0, 50000)).RequireSuccess()

	assert.Equal(t, 1, requestComparison(fixture).Totals.MissingDayCount)
}

func TestCompareVenues_InactiveVenue_CountsMissingDaysThroughLastEnteredDay(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Owner.Put(getDayPath(fixture.VenueID, "2026-10-02"), buildDay(0, 50000)).RequireSuccess()
	fixture.Owner.Put(getDayPath(fixture.VenueID, "2026-10-04"), buildDay(0, 50000)).RequireSuccess()
	fixture.Exec(`UPDATE venues SET active = false`)

	assert.Equal(t, 1, requestComparison(fixture).Totals.MissingDayCount)
}
