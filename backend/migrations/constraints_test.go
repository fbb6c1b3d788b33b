package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

func TestSchema_OverlappingPublishedShifts_AreRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-16 12:00", "2026-10-16 18:00")
	fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusDraft, "2026-10-16 17:00", "2026-10-16 23:00")

	_, err := fixture.DB.Exec(t.Context(), `UPDATE shifts SET status = 'published'`)

	assert.True(t, postgres.IsConstraintViolation(err, "shifts_published_overlap"), err)
}

func TestSchema_OverlappingTimeEntries_AreRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-13 12:00", "2026-10-13 18:00")
	laterID := fixture.InsertClosedEntry(fixture.Staff, fixture.OtherVenueID, "2026-10-13 18:00", "2026-10-13 23:00")

	_, err := fixture.DB.Exec(t.Context(), `UPDATE time_entries SET clock_in_at = clock_in_at - interval '1 minute' WHERE id = $1`, laterID)

	assert.True(t, postgres.IsConstraintViolation(err, "time_entries_overlap"), err)
}
