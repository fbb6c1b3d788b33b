package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestListOwnShifts_DraftsAndOthersShifts_ReturnsOnlyOwnPublished(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	publishedID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 18:00", "2026-10-15 02:00")
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-16 18:00", "2026-10-17 02:00")
	fixture.InsertShift(fixture.Manager, fixture.VenueID, api.ShiftStatusPublished, "2026-10-14 18:00", "2026-10-15 02:00")

	shifts := testkit.Decode[api.ShiftSummaryList](fixture.Staff.Get("/me/shifts?from=2026-10-12&to=2026-10-18")).Items

	require.Len(t, shifts, 1)
	assert.Equal(t, publishedID, shifts[0].ID)
}
