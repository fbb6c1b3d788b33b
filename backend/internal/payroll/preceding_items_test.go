package payroll_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

// createThursdayFixture has one entry to export: Staff at VenueID on Thursday 8 October.
func createThursdayFixture(t *testing.T) *testkit.Fixture {
	t.Helper()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-08", 1, "16:00")
	return fixture
}

func TestGetPayrollSheet_EarlierFlagAtUnmanagedVenue_IsRefusedNamingOnlyEmployee(t *testing.T) {
	t.Parallel()
	fixture := createThursdayFixture(t)
	insertFlaggedEntry(fixture, fixture.OtherVenueID, "2026-10-06")

	body := fixture.Manager.Get("/payroll/sheet?"+lastWeek).RequireError(http.StatusConflict, "payroll_unreviewed_other_venue")

	assert.Contains(t, body.Message, "Ana Staff")
	assert.NotContains(t, body.Message, "Corner Café")
	assert.Nil(t, body.Details)
}

func TestGetPayrollSheet_EarlierFlagAtManagedVenueOutsideFilter_IsRefusedWithList(t *testing.T) {
	t.Parallel()
	fixture := createThursdayFixture(t)
	earlierID := insertFlaggedEntry(fixture, fixture.OtherVenueID, "2026-10-06")
	insertFlaggedEntry(fixture, fixture.OtherVenueID, "2026-10-09")

	items := requireUnreviewedItems(t, fixture.Owner.Get("/payroll/sheet?"+lastWeek+"&venueId="+fixture.VenueID.String()))

	require.Len(t, items, 1)
	assert.Equal(t, earlierID, items[0].ID)
}

func TestGetPayrollSheet_RequestBeforePeriodInSameWeek_IsRefusedWithList(t *testing.T) {
	t.Parallel()
	fixture := createThursdayFixture(t)
	requestID := insertPendingRequest(fixture, nil, "2026-10-05")

	items := requireUnreviewedItems(t, fixture.Manager.Get("/payroll/sheet?from=2026-10-07&to=2026-10-11"))

	require.Len(t, items, 1)
	assert.Equal(t, requestID, items[0].ID)
}

func TestGetPayrollSheet_RequestMovesEarlierEntryOutOfWeek_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := createThursdayFixture(t)
	entryID := fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-05 10:00", "2026-10-05 18:00")
	insertPendingRequest(fixture, &entryID, "2026-10-04")

	assert.Len(t, requireUnreviewedItems(t, fixture.Manager.Get("/payroll/sheet?from=2026-10-07&to=2026-10-11")), 1)
}

func TestGetPayrollSheet_OtherVenueFlagsThatCannotChangeOvertime_DoNotBlock(t *testing.T) {
	t.Parallel()
	fixture := createThursdayFixture(t)
	insertFlaggedEntry(fixture, fixture.OtherVenueID, "2026-10-04")
	insertFlaggedEntry(fixture, fixture.OtherVenueID, "2026-10-09")

	fixture.Manager.Get("/payroll/sheet?" + lastWeek).RequireSuccess()
}
