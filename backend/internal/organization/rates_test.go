package organization_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/testkit"
)

func setRate(f *testkit.Fixture, actor, user *testkit.User, effectiveFrom string, rateCents int64) error {
	return f.Services.Organization.SetRate(f.T.Context(), actor.LoadActor(), user.ID,
		organization.RateInput{EffectiveFrom: testkit.ParseDate(effectiveFrom), RateCents: rateCents})
}

func setOvertimeRule(f *testkit.Fixture, effectiveFrom string, thresholdMinutes int) error {
	return f.Services.Organization.SetOvertimeRule(f.T.Context(), f.Owner.LoadActor(), organization.OvertimeRuleInput{
		EffectiveFrom: testkit.ParseDate(effectiveFrom), ThresholdMinutes: thresholdMinutes, MultiplierPercent: 125,
	})
}

func TestSetRate_FutureDate_AppliesFromThatDate(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	user := f.CreateUser("Ben Keller", api.RoleStaff, f.VenueID)

	require.NoError(t, setRate(f, f.Manager, user, "2026-10-15", 1200))

	assert.EqualValues(t, 1000, getPerson(f, user.ID).RateCents)
	f.SetNow(testkit.ParseInstant("2026-10-15 00:00"))
	assert.EqualValues(t, 1200, getPerson(f, user.ID).RateCents)
}

func TestSetRate_ManagerOfOneOfTwoVenues_IsForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	assert.ErrorIs(t, setRate(f, f.Manager, f.Staff, "2026-10-15", 1200), apperror.ErrForbidden)
}

func TestSetRate_LockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.LockPayroll("2026-09-30")

	assert.ErrorIs(t, setRate(f, f.Owner, f.Staff, "2026-09-30", 1200), organization.ErrPayrollLocked)
}

func TestSetRate_FirstRatePricesLockedWork_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.Exec(`UPDATE hourly_rates SET effective_from = '2026-10-05' WHERE user_id = $1`, f.Staff.ID)
	f.InsertClosedEntry(f.Staff, f.VenueID, "2026-09-29 12:00", "2026-09-29 18:00")
	f.LockPayroll("2026-09-30")

	assert.ErrorIs(t, setRate(f, f.Owner, f.Staff, "2026-10-05", 1200), organization.ErrPayrollLocked)
}

func TestSetRate_OwnerFirstRate_KeepsEarlierWorkAtZero(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.InsertClosedEntry(f.Owner, f.VenueID, "2026-09-29 12:00", "2026-09-29 18:00")
	f.LockPayroll("2026-09-30")

	require.NoError(t, setRate(f, f.Owner, f.Owner, "2026-10-01", 2000))

	rates, err := f.Services.Organization.ListRates(t.Context(), f.Owner.LoadActor(), f.Owner.ID)
	require.NoError(t, err)
	assert.Equal(t, pay.Rate{EffectiveFrom: testkit.ParseDate("2026-09-29")}, rates[0])
}

func TestSetRate_FirstRateOfOwnerWithoutEntries_PricesEarlierDatesAtZero(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	require.NoError(t, setRate(f, f.Owner, f.Owner, "2026-10-01", 2000))

	terms, err := organization.LoadPayTerms(t.Context(), f.DB, f.OrgID, []uuid.UUID{f.Owner.ID})
	require.NoError(t, err)
	assert.Zero(t, terms.GetRateCents(f.Owner.ID, testkit.ParseDate("2026-09-20")))
}

func TestDeleteRate_OnlyRate_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	err := f.Services.Organization.DeleteRate(t.Context(), f.Owner.LoadActor(), f.Staff.ID, testkit.ParseDate("2024-01-01"))

	assert.EqualError(t, err, "last_rate")
}

func TestDeleteRate_LockedDate_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	require.NoError(t, setRate(f, f.Owner, f.Staff, "2026-09-01", 1200))
	f.LockPayroll("2026-09-30")

	err := f.Services.Organization.DeleteRate(t.Context(), f.Owner.LoadActor(), f.Staff.ID, testkit.ParseDate("2026-09-01"))

	assert.ErrorIs(t, err, organization.ErrPayrollLocked)
}

func TestSetOvertimeRule_Tuesday_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	assertFieldError(t, setOvertimeRule(f, "2026-10-20", 2100), "effectiveFrom", "error.overtime_not_monday")
}

func TestSetOvertimeRule_LockedMonday_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.LockPayroll("2026-09-30")

	assert.ErrorIs(t, setOvertimeRule(f, "2026-09-28", 2100), organization.ErrPayrollLocked)
}

func TestSetOvertimeRule_SameDate_ReplacesRule(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	require.NoError(t, setOvertimeRule(f, "2026-10-19", 2100))

	require.NoError(t, setOvertimeRule(f, "2026-10-19", 2310))

	rules, err := f.Services.Organization.ListOvertimeRules(t.Context(), f.Owner.LoadActor())
	require.NoError(t, err)
	assert.Equal(t, []pay.OvertimeRule{{EffectiveFrom: testkit.ParseDate("2026-10-19"), ThresholdMinutes: 2310, MultiplierPercent: 125}}, rules)
}

func TestDeleteOvertimeRule_UnlockedMonday_RemovesRule(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	require.NoError(t, setOvertimeRule(f, "2026-10-19", 2100))

	require.NoError(t, f.Services.Organization.DeleteOvertimeRule(t.Context(), f.Owner.LoadActor(), testkit.ParseDate("2026-10-19")))

	rules, err := f.Services.Organization.ListOvertimeRules(t.Context(), f.Owner.LoadActor())
	require.NoError(t, err)
	assert.Empty(t, rules)
}

func TestDeleteOvertimeRule_LockedMonday_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	require.NoError(t, setOvertimeRule(f, "2026-09-28", 2100))
	f.LockPayroll("2026-09-30")

	err := f.Services.Organization.DeleteOvertimeRule(t.Context(), f.Owner.LoadActor(), testkit.ParseDate("2026-09-28"))

	assert.ErrorIs(t, err, organization.ErrPayrollLocked)
}
