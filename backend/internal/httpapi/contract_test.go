package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

// These tests spell out the JSON of the core calls. They use no generated type, so renaming a field
// or making one required in the OpenAPI file fails them, as it would fail an installed app.

func TestContract_ShiftWithOnlyRequiredFields_IsListedWithConflicts(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Post("/shifts", testkit.Object{
		"venueId": fixture.VenueID, "userId": fixture.Staff.ID, "positionId": fixture.PositionID,
		"date": "2026-10-16", "startTime": "18:00", "endTime": "02:00",
	}).RequireSuccess()

	week := testkit.Decode[struct{ Items []testkit.Object }](fixture.Manager.Get("/shifts?week=2026-10-12&venueId=" + fixture.VenueID.String()))
	if assert.Len(t, week.Items, 1) {
		assert.Contains(t, week.Items[0], "conflicts")
	}
}

func TestContract_ClockInWithOnlyRequiredFields_ReturnsOpenEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	entry := testkit.Decode[testkit.Object](fixture.Staff.Post("/time-entries", testkit.Object{
		"clientId": uuid.New(), "venueId": fixture.VenueID, "deviceTime": fixture.Now(), "sentAt": fixture.Now(),
		"fix": testkit.Object{"latitude": testkit.VenueLatitude, "longitude": testkit.VenueLongitude, "accuracyM": 20},
	}))

	assert.Equal(t, "open", entry["status"])
}

func TestContract_ManualEntryWithOnlyRequiredFields_IsCountedInHours(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Post("/time-entries/manual", testkit.Object{
		"userId": fixture.Staff.ID, "venueId": fixture.VenueID, "reason": "Paper timesheet",
		"clockInAt": "2026-10-13T10:00:00+02:00", "clockOutAt": "2026-10-13T16:00:00Z",
	}).RequireSuccess()

	report := testkit.Decode[testkit.Object](fixture.Manager.Get("/hours?from=2026-10-13&to=2026-10-13"))
	assert.Equal(t, map[string]any{"regularMinutes": 480.0, "overtimeMinutes": 0.0, "costCents": 8000.0}, report["totals"])
}

func TestContract_FinanceDayAtVersionZero_ReturnsProfit(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	day := testkit.Decode[testkit.Object](fixture.Manager.Put("/finance/"+fixture.VenueID.String()+"_2026-10-13", testkit.Object{
		"revenueCents": 120000, "version": 0, "expenses": []testkit.Object{{"category": "Drinks", "amountCents": 45000, "note": ""}},
	}))

	assert.EqualValues(t, 75000, day["profitCents"])
}
