package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/dev/demo"
	"tapshift/backend/internal/testkit"
)

func newSeeder(t *testing.T) (*testkit.Server, demo.Seeder) {
	t.Helper()
	server := testkit.NewServer(t)
	logins, err := demo.LoadLogins("../../../dev/accounts.json")
	require.NoError(t, err)
	return server, demo.Seeder{Services: server.Services, Logins: logins}
}

func TestSeedEmptyDatabase_EachLogin_SignsIn(t *testing.T) {
	t.Parallel()
	server, seeder := newSeeder(t)

	require.NoError(t, seeder.SeedEmptyDatabase(t.Context()))

	for _, login := range seeder.Logins {
		_, err := server.Services.Auth.SignIn(t.Context(), api.SignInRequest{Email: login.Email, Password: login.Password}, "127.0.0.1")
		assert.NoError(t, err, login.Key)
	}
}

func TestSeedEmptyDatabase_SecondCall_AddsNothing(t *testing.T) {
	t.Parallel()
	server, seeder := newSeeder(t)
	require.NoError(t, seeder.SeedEmptyDatabase(t.Context()))

	require.NoError(t, seeder.SeedEmptyDatabase(t.Context()))

	assert.Equal(t, 1, testkit.QueryValue[int](server, `SELECT count(*) FROM organizations`))
}

func TestCreateIsolatedOrganization_WithoutActivity_HasNoShifts(t *testing.T) {
	t.Parallel()
	server, seeder := newSeeder(t)

	_, err := seeder.CreateIsolatedOrganization(t.Context(), false)

	require.NoError(t, err)
	assert.Zero(t, testkit.QueryValue[int](server, `SELECT count(*) FROM shifts`))
}

func TestCreateIsolatedOrganization_AnyTime_StaffCanClockInToRunningShift(t *testing.T) {
	t.Parallel()
	server, seeder := newSeeder(t)
	for _, now := range []string{
		"2026-10-12 00:00", "2026-10-13 07:03", "2026-10-14 12:00", "2026-10-16 18:10",
		"2026-10-17 01:59", "2026-10-18 23:59", "2026-10-25 02:30", "2026-03-29 03:00",
	} {
		server.SetNow(testkit.ParseInstant(now))

		created, err := seeder.CreateIsolatedOrganization(t.Context(), true)

		require.NoError(t, err, now)
		assert.True(t, testkit.QueryValue[bool](server, `
			SELECT EXISTS (SELECT FROM shifts WHERE user_id = $1 AND status = 'published' AND start_at <= $2 AND end_at > $2)
				AND NOT EXISTS (SELECT FROM time_entries WHERE user_id = $1 AND (status = 'open' OR clock_out_at > $2))`,
			created.Accounts["staff"].ID, server.Now()), now)
	}
}

func TestCreateIsolatedOrganization_JustAfterMidnight_EachVenueHasClosedEntryYesterday(t *testing.T) {
	t.Parallel()
	server, seeder := newSeeder(t)
	for dayIndex := range 7 {
		yesterday := testkit.ParseDate("2026-10-12").AddDays(dayIndex)
		server.SetNow(testkit.ParseInstant(yesterday.AddDays(1).String() + " 00:05"))

		created, err := seeder.CreateIsolatedOrganization(t.Context(), true)

		require.NoError(t, err)
		assert.Equal(t, 2, testkit.QueryValue[int](server, `
			SELECT count(DISTINCT venue_id) FROM time_entries
			WHERE org_id = (SELECT org_id FROM users WHERE id = $1) AND work_date = $2 AND status = 'closed'`,
			created.Accounts["staff"].ID, yesterday), yesterday)
	}
}
