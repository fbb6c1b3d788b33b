package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// autoFillFixture has one unassigned bartender draft on Monday 2026-10-19 from 18:00 to 02:00.
// Staff is the venue's only bartender.
type autoFillFixture struct {
	*testkit.Fixture
	shiftID uuid.UUID
}

func createAutoFillFixture(t *testing.T) autoFillFixture {
	t.Helper()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`DELETE FROM user_positions WHERE user_id = $1`, fixture.Manager.ID)
	shift := testkit.Decode[api.Shift](fixture.Manager.Post("/shifts", testkit.Object{
		"venueId": fixture.VenueID, "positionId": fixture.PositionID, "date": "2026-10-19", "startTime": "18:00", "endTime": "02:00",
	}))
	return autoFillFixture{Fixture: fixture, shiftID: shift.ID}
}

func (f autoFillFixture) postWeek(path string) testkit.Response {
	return f.Manager.Post(path, testkit.Object{"venueId": f.VenueID, "week": "2026-10-19"})
}

func (f autoFillFixture) runAutoFill() api.AutoFillResult {
	return testkit.Decode[api.AutoFillResult](f.postWeek("/shifts/auto-fill"))
}

func (f autoFillFixture) undoAutoFill(assigned []api.ShiftVersion) (unassignedCount int) {
	body := testkit.Object{"venueId": f.VenueID, "week": "2026-10-19", "assigned": assigned}
	return testkit.Decode[api.UndoAutoFillResult](f.Manager.Post("/shifts/auto-fill/undo", body)).UnassignedCount
}

func (f autoFillFixture) getShift() api.Shift {
	return testkit.Decode[api.Shift](f.Manager.Get("/shifts/" + f.shiftID.String()))
}

func TestAutoFillWeek_FreeEmployee_AssignsTheShiftAsADraft(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)

	result := fixture.runAutoFill()

	shift := fixture.getShift()
	assert.Equal(t, []api.ShiftVersion{{ID: shift.ID, Version: shift.Version}}, result.Assigned)
	assert.Equal(t, &fixture.Staff.ID, shift.UserID)
	assert.Equal(t, api.ShiftStatusDraft, shift.Status)
}

func TestAutoFillWeek_ExcludedEmployee_ReportsTheConstraint(t *testing.T) {
	t.Parallel()
	arrangements := map[api.AutoFillConstraint]func(autoFillFixture){
		api.AutoFillConstraintDayOff: func(f autoFillFixture) { f.InsertDayOff(f.Staff, "approved", "2026-10-17", "2026-10-19") },
		api.AutoFillConstraintUnavailable: func(f autoFillFixture) {
			putUnavailablePeriods(f.Staff, testkit.Object{"weekday": 1}).RequireSuccess()
		},
		api.AutoFillConstraintOverlap: func(f autoFillFixture) {
			f.InsertShift(f.Staff, f.OtherVenueID, api.ShiftStatusDraft, "2026-10-19 16:00", "2026-10-19 19:00")
		},
		api.AutoFillConstraintRest: func(f autoFillFixture) {
			f.InsertShift(f.Staff, f.OtherVenueID, api.ShiftStatusPublished, "2026-10-18 23:00", "2026-10-19 08:00")
		},
	}
	for constraint, arrange := range arrangements {
		t.Run(string(constraint), func(t *testing.T) {
			t.Parallel()
			fixture := createAutoFillFixture(t)
			arrange(fixture)

			unfilled := fixture.runAutoFill().Unfilled

			require.Len(t, unfilled, 1)
			assert.Equal(t, []api.UnfilledReason{{Constraint: constraint, EmployeeCount: 1}}, unfilled[0].Reasons)
		})
	}
}

func TestAutoFillWeek_OnlyHolderOfThePositionIsInactive_ReportsNoReasons(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)
	fixture.Staff.Deactivate()

	unfilled := fixture.runAutoFill().Unfilled

	require.Len(t, unfilled, 1)
	assert.Empty(t, unfilled[0].Reasons)
}

func TestAutoFillWeek_PreferredHours_SelectTheEmployee(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)
	colleague := fixture.CreateUser("Zoe Staff", api.RoleStaff, fixture.VenueID)
	colleague.Put("/me/availability", api.Availability{UnavailablePeriods: []api.UnavailablePeriod{}, PreferredWeeklyMinutes: new(1200)}).RequireSuccess()

	fixture.runAutoFill()

	assert.Equal(t, &colleague.ID, fixture.getShift().UserID)
}

func TestAutoFillWeek_PublishedUnassignedShift_IsLeftUnassigned(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)
	fixture.postWeek("/shifts/publish").RequireSuccess()

	fixture.runAutoFill()

	assert.Nil(t, fixture.getShift().UserID)
}

func TestAutoFillWeek_ShiftsPastLimit_NamesTheLimit(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)
	fixture.Exec(`
		INSERT INTO shifts (org_id, venue_id, position_id, date, start_at, end_at, created_by)
		SELECT org_id, venue_id, position_id, date, start_at, end_at, created_by FROM shifts, generate_series(1, 2500)`)

	body := fixture.postWeek("/shifts/auto-fill").RequireError(http.StatusUnprocessableEntity, "auto_fill_too_many_shifts")

	assert.Contains(t, body.Message, "2500")
}

func TestUndoAutoFill_UnchangedShift_IsUnassigned(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)

	assert.Equal(t, 1, fixture.undoAutoFill(fixture.runAutoFill().Assigned))
	assert.Nil(t, fixture.getShift().UserID)
}

func TestUndoAutoFill_ShiftEditedSince_KeepsItsEmployee(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)
	assigned := fixture.runAutoFill().Assigned
	fixture.Manager.Patch("/shifts/"+fixture.shiftID.String(), testkit.Object{"version": assigned[0].Version, "note": "Quiz night"}).RequireSuccess()

	assert.Zero(t, fixture.undoAutoFill(assigned))
}

func TestUndoAutoFill_PublishedShift_KeepsItsEmployee(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)
	shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-21 18:00", "2026-10-22 02:00")

	assert.Zero(t, fixture.undoAutoFill([]api.ShiftVersion{{ID: shiftID, Version: 1}}))
}

func TestUndoAutoFill_DraftOfAnotherVenue_KeepsItsEmployee(t *testing.T) {
	t.Parallel()
	fixture := createAutoFillFixture(t)
	shiftID := fixture.InsertShift(fixture.Staff, fixture.OtherVenueID, api.ShiftStatusDraft, "2026-10-21 18:00", "2026-10-22 02:00")

	assert.Zero(t, fixture.undoAutoFill([]api.ShiftVersion{{ID: shiftID, Version: 1}}))
}
