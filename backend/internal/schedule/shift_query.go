package schedule

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
)

// selectShiftSQL yields the stored columns of api.Shift.
const selectShiftSQL = `
	SELECT shifts.id, shifts.client_id, shifts.venue_id, venues.name AS venue_name,
		shifts.user_id, users.display_name AS user_name, shifts.position_id, positions.name AS position_name,
		shifts.template_id, shift_templates.name AS template_name,
		shifts.date, shifts.start_at, shifts.end_at, shifts.skipped_start_time, shifts.skipped_end_time,
		shifts.status, shifts.note, shifts.version
	FROM shifts
	JOIN venues ON venues.id = shifts.venue_id
	JOIN positions ON positions.id = shifts.position_id
	LEFT JOIN users ON users.id = shifts.user_id
	LEFT JOIN shift_templates ON shift_templates.id = shifts.template_id`

func loadShift(ctx context.Context, querier postgres.Querier, orgID, shiftID uuid.UUID) (api.Shift, error) {
	shift, err := postgres.QueryRow[api.Shift](ctx, querier, selectShiftSQL+` WHERE shifts.org_id = $1 AND shifts.id = $2`, orgID, shiftID)
	if err != nil {
		return api.Shift{}, fmt.Errorf("read shift: %w", err)
	}
	shift.Conflicts, shift.Warnings = []api.ShiftConflict{}, []api.ShiftWarning{}
	return shift, nil
}

// loadWeekShifts returns the venue's shifts in the week of monday that have one of statuses, in time order.
func loadWeekShifts(ctx context.Context, querier postgres.Querier, orgID, venueID uuid.UUID, monday calendar.Date, statuses ...api.ShiftStatus) ([]api.Shift, error) {
	shifts, err := postgres.QueryRows[api.Shift](ctx, querier, selectShiftSQL+`
		WHERE shifts.org_id = $1 AND shifts.venue_id = $2 AND shifts.date BETWEEN $3 AND $4 AND shifts.status = ANY($5)
		ORDER BY shifts.start_at, shifts.id`, orgID, venueID, monday, monday.EndOfWeek(), statuses)
	if err != nil {
		return nil, fmt.Errorf("list shifts of week %s: %w", monday, err)
	}
	return shifts, nil
}

// venueRoster maps the id of each member of a venue to whether the member is active.
type venueRoster map[uuid.UUID]bool

func loadVenueRoster(ctx context.Context, querier postgres.Querier, orgID, venueID uuid.UUID) (venueRoster, error) {
	type member struct {
		ID     uuid.UUID
		Active bool
	}
	members, err := postgres.QueryRows[member](ctx, querier, `
		SELECT id, active FROM users JOIN user_venues ON user_id = id WHERE org_id = $1 AND venue_id = $2`, orgID, venueID)
	if err != nil {
		return nil, fmt.Errorf("list venue members: %w", err)
	}
	roster := venueRoster{}
	for _, member := range members {
		roster[member.ID] = member.Active
	}
	return roster, nil
}

// lockVenueWeek locks everyone who has, or can be given, a shift at the venue in the week of monday.
func lockVenueWeek(ctx context.Context, tx *postgres.Tx, orgID, venueID uuid.UUID, monday calendar.Date) error {
	userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `
		SELECT user_id FROM user_venues WHERE venue_id = $2
		UNION
		SELECT user_id FROM shifts WHERE org_id = $1 AND venue_id = $2 AND date BETWEEN $3 AND $4 AND user_id IS NOT NULL`,
		orgID, venueID, monday, monday.EndOfWeek())
	if err != nil {
		return fmt.Errorf("list users of week %s: %w", monday, err)
	}
	return organization.LockUsers(ctx, tx, orgID, userIDs...)
}

// listAssigneeIDs returns the distinct employees of shifts.
func listAssigneeIDs(shifts ...api.Shift) []uuid.UUID {
	userIDs := []uuid.UUID{}
	isListed := map[uuid.UUID]bool{}
	for _, shift := range shifts {
		if shift.UserID != nil && !isListed[*shift.UserID] {
			isListed[*shift.UserID] = true
			userIDs = append(userIDs, *shift.UserID)
		}
	}
	return userIDs
}

// getAssigneeID returns uuid.Nil for an unassigned shift.
func getAssigneeID(shift api.Shift) uuid.UUID {
	if shift.UserID == nil {
		return uuid.Nil
	}
	return *shift.UserID
}

// getDateRange returns the earliest and latest date of shifts, which must not be empty.
func getDateRange(shifts []api.Shift) (from, to calendar.Date) {
	compareDates := func(a, b api.Shift) int { return a.Date.Compare(b.Date) }
	return slices.MinFunc(shifts, compareDates).Date, slices.MaxFunc(shifts, compareDates).Date
}
