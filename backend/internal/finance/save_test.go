package finance_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/money"
	"tapshift/backend/internal/testkit"
)

func getDayPath(venueID uuid.UUID, date string) string {
	return "/finance/" + venueID.String() + "_" + date
}

func buildDay(version int, revenueCents int64, expensesCents ...int64) api.SaveFinanceDayRequest {
	request := api.SaveFinanceDayRequest{Version: version, RevenueCents: revenueCents, Expenses: []api.Expense{}}
	for _, amountCents := range expensesCents {
		request.Expenses = append(request.Expenses, api.Expense{Category: "drinks", AmountCents: amountCents})
	}
	return request
}

func TestSaveDay_Revenue1200AndExpenses300And150_Profit750(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getDayPath(fixture.VenueID, "2026-10-13")

	fixture.Manager.Put(path, buildDay(0, 120000, 30000, 15000)).RequireSuccess()

	assert.EqualValues(t, 75000, testkit.Decode[api.FinanceDay](fixture.Manager.Get(path)).ProfitCents)
}

func TestSaveDay_CurrentVersion_ReplacesExpenses(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getDayPath(fixture.VenueID, "2026-10-13")
	fixture.Manager.Put(path, buildDay(0, 1000, 100, 200, 300)).RequireSuccess()
	request := buildDay(1, 1000, 900, 400)

	day := testkit.Decode[api.FinanceDay](fixture.Manager.Put(path, request))

	assert.Equal(t, request.Expenses, day.Expenses)
	assert.Equal(t, 2, day.Version)
}

func TestSaveDay_StaleVersion_ReturnsConflictWithCurrentDay(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getDayPath(fixture.VenueID, "2026-10-13")
	fixture.Owner.Put(path, buildDay(0, 90000)).RequireSuccess()

	body := fixture.Manager.Put(path, buildDay(0, 120000)).RequireError(http.StatusConflict, "stale_version")

	assert.Subset(t, body.Details, testkit.Object{"revenueCents": 90000.0, "version": 1.0, "updatedByName": "Olivia Owner"})
}

func TestSaveDay_RepeatedRequest_KeepsVersion(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getDayPath(fixture.VenueID, "2026-10-13")
	fixture.Manager.Put(path, buildDay(0, 120000, 30000)).RequireSuccess()

	day := testkit.Decode[api.FinanceDay](fixture.Manager.Put(path, buildDay(0, 120000, 30000)))

	assert.Equal(t, 1, day.Version)
}

func TestSaveDay_ConcurrentCreates_AcceptsOne(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	statuses := make([]int, 3)
	var group sync.WaitGroup

	for index := range statuses {
		group.Go(func() {
			statuses[index] = fixture.Manager.Put(getDayPath(fixture.VenueID, "2026-10-13"), buildDay(0, int64(index))).Status
		})
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestSaveDay_Change_IsAudited(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := getDayPath(fixture.VenueID, "2026-10-13")
	fixture.Manager.Put(path, buildDay(0, 100)).RequireSuccess()

	fixture.Manager.Put(path, buildDay(1, 200)).RequireSuccess()

	assert.Equal(t, []string{"100", "200"}, testkit.QueryValue[[]string](fixture.Server, `
		SELECT ARRAY[before->>'revenueCents', after->>'revenueCents'] FROM audit_log
		WHERE entity_type = 'financeDay' AND action = 'update'`))
}

func TestSaveDay_AfterLocalMidnight_AcceptsNewDate(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.SetNow(testkit.ParseInstant("2026-10-15 00:30"))

	fixture.Manager.Put(getDayPath(fixture.VenueID, "2026-10-15"), buildDay(0, 100)).RequireSuccess()
}

func TestSaveDay_InvalidRequest_NamesReason(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	blankCategory := api.SaveFinanceDayRequest{Expenses: []api.Expense{{Category: " "}}}
	for _, testCase := range []struct {
		date                          string
		request                       api.SaveFinanceDayRequest
		expectedCode, expectedMessage string
	}{
		{"2026-10-15", buildDay(0, 100), "finance_future_date", "future date"},
		{"2026-10-14", buildDay(0, -1), "amount_negative", "negative"},
		{"2026-10-14", buildDay(0, 100, 5, -1), "amount_negative", "negative"},
		{"2026-10-14", buildDay(0, money.MaxCents+1), "amount_too_large", "99,999,999.99"},
		{"2026-10-14", buildDay(0, 100, slices.Repeat([]int64{1}, 101)...), "validation_failed", "100"},
		{"2026-10-14", blankCategory, "validation_failed", "required"},
	} {
		response := fixture.Manager.Put(getDayPath(fixture.VenueID, testCase.date), testCase.request)

		assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, testCase.expectedCode).Message, testCase.expectedMessage)
	}
}

func TestSaveDay_MalformedID_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Put(getDayPath(fixture.VenueID, "2026-02-30"), buildDay(0, 100)).RequireError(http.StatusNotFound, "not_found")
}

// enterDay saves version 1 of a day and returns its path.
func enterDay(fixture *testkit.Fixture) string {
	path := getDayPath(fixture.VenueID, "2026-10-13")
	fixture.Manager.Put(path, buildDay(0, 120000, 30000)).RequireSuccess()
	return path
}

func TestClearDay_CurrentVersion_RestoresNotEnteredDay(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	expected := testkit.Decode[api.FinanceDay](fixture.Manager.Get(getDayPath(fixture.VenueID, "2026-10-13")))
	path := enterDay(fixture)

	assert.Equal(t, expected, testkit.Decode[api.FinanceDay](fixture.Manager.Delete(path+"?version=1")))
}

func TestClearDay_StaleVersion_ReturnsConflictWithCurrentDay(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := enterDay(fixture)
	fixture.Owner.Put(path, buildDay(1, 90000)).RequireSuccess()

	body := fixture.Manager.Delete(path+"?version=1").RequireError(http.StatusConflict, "stale_version")

	assert.Subset(t, body.Details, testkit.Object{"revenueCents": 90000.0, "version": 2.0})
}

func TestClearDay_RepeatedRequest_WritesOneAuditRecord(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := enterDay(fixture)
	fixture.Manager.Delete(path + "?version=1").RequireSuccess()

	fixture.Manager.Delete(path + "?version=1").RequireSuccess()

	assert.Equal(t, []string{"120000"}, testkit.QueryValue[[]string](fixture.Server, `
		SELECT array_agg(before->>'revenueCents') FROM audit_log
		WHERE entity_type = 'financeDay' AND action = 'delete' AND after IS NULL`))
}

func TestSaveDay_VersionReadBeforeClearAndReentry_ReturnsConflict(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	path := enterDay(fixture)
	fixture.Owner.Delete(path + "?version=1").RequireSuccess()
	fixture.Owner.Put(path, buildDay(0, 90000)).RequireSuccess()

	fixture.Manager.Put(path, buildDay(1, 130000)).RequireError(http.StatusConflict, "stale_version")
}
