package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
)

// commitmentMarginDays is how far apart the dates of two shifts can be while the rest between
// them is still below MinRest: a 16 h shift from 23:59 needs rest until 02:59 two days later.
const commitmentMarginDays = 2

// Commitments is the input of the conflict and warning rules for one user.
type Commitments struct {
	// Shifts holds draft and published shifts at every venue. Only ID, VenueID, Date, StartAt, EndAt and Status are set.
	Shifts       []api.Shift
	DayOffs      []api.ScheduleDayOff
	availability weeklyAvailability
}

// LoadCommitments returns, by user id, what the rules need to check shifts in the inclusive date range:
// the whole weeks that it touches, plus a margin. The caller authorizes userIDs.
func LoadCommitments(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, userIDs []uuid.UUID, from, to calendar.Date) (map[uuid.UUID]Commitments, error) {
	from, to = from.StartOfWeek(), to.EndOfWeek()
	shifts, err := postgres.QueryRows[api.Shift](ctx, querier, `
		SELECT id, user_id, venue_id, date, start_at, end_at, status FROM shifts
		WHERE org_id = $1 AND user_id = ANY($2) AND date BETWEEN $3 AND $4 AND status <> 'cancelled'
		ORDER BY start_at, id`, orgID, userIDs, from.AddDays(-commitmentMarginDays), to.AddDays(commitmentMarginDays))
	if err != nil {
		return nil, fmt.Errorf("list users' shifts: %w", err)
	}
	type userDayOff struct {
		UserID uuid.UUID
		api.ScheduleDayOff
	}
	dayOffs, err := postgres.QueryRows[userDayOff](ctx, querier, `
		SELECT user_id, from_date AS "from", to_date AS "to", status = 'approved' AS is_approved FROM day_off_requests
		WHERE org_id = $1 AND user_id = ANY($2) AND to_date >= $3 AND from_date <= $4 AND status IN ('pending', 'approved')
		ORDER BY from_date`, orgID, userIDs, from, to)
	if err != nil {
		return nil, fmt.Errorf("list users' days off: %w", err)
	}
	availabilityByUser, err := loadAvailabilities(ctx, querier, orgID, userIDs)
	if err != nil {
		return nil, err
	}

	commitmentsByUser := map[uuid.UUID]Commitments{}
	for userID, availability := range availabilityByUser {
		commitmentsByUser[userID] = Commitments{availability: availability}
	}
	for _, shift := range shifts {
		commitments := commitmentsByUser[*shift.UserID]
		commitments.Shifts = append(commitments.Shifts, shift)
		commitmentsByUser[*shift.UserID] = commitments
	}
	for _, dayOff := range dayOffs {
		commitments := commitmentsByUser[dayOff.UserID]
		commitments.DayOffs = append(commitments.DayOffs, dayOff.ScheduleDayOff)
		commitmentsByUser[dayOff.UserID] = commitments
	}
	return commitmentsByUser, nil
}
