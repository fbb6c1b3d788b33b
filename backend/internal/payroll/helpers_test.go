package payroll_test

import (
	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// lastWeek is the finished week before the test server's date.
const lastWeek = "from=2026-10-05&to=2026-10-11"

// insertDailyEntries adds an entry for fixture.Staff from 08:00 to endTime on dayCount consecutive dates.
func insertDailyEntries(fixture *testkit.Fixture, venueID uuid.UUID, firstDate string, dayCount int, endTime string) {
	for index := range dayCount {
		date := testkit.ParseDate(firstDate).AddDays(index).String()
		fixture.InsertClosedEntry(fixture.Staff, venueID, date+" 08:00", date+" "+endTime)
	}
}

// insertPendingRequest adds a correction request of fixture.Staff. entryID is nil for a missing entry.
func insertPendingRequest(fixture *testkit.Fixture, entryID *uuid.UUID, date string) uuid.UUID {
	return testkit.QueryValue[uuid.UUID](fixture.Server, `
		INSERT INTO correction_requests (org_id, venue_id, user_id, entry_id, work_date, clock_in_at, clock_out_at, reason)
		VALUES ($1, $2, $3, $4, $5, $6, $7, 'Phone battery was empty') RETURNING id`,
		fixture.OrgID, fixture.VenueID, fixture.Staff.ID, entryID, testkit.ParseDate(date),
		testkit.ParseInstant(date+" 10:00"), testkit.ParseInstant(date+" 18:00"))
}

func insertFlaggedEntry(fixture *testkit.Fixture, venueID uuid.UUID, date string) uuid.UUID {
	entryID := fixture.InsertClosedEntry(fixture.Staff, venueID, date+" 10:00", date+" 18:00")
	fixture.Exec(`UPDATE time_entries SET flags = '{offSite}' WHERE id = $1`, entryID)
	return entryID
}

func insertRate(fixture *testkit.Fixture, user *testkit.User, effectiveFrom string, rateCents int64) {
	fixture.Exec(`INSERT INTO hourly_rates VALUES ($1, $2, $3)`, user.ID, testkit.ParseDate(effectiveFrom), rateCents)
}

func getReport(caller *testkit.User, query string) api.HoursReport {
	return testkit.Decode[api.HoursReport](caller.Get("/hours?" + query))
}
