package timeclock

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
)

// minDoubleShiftOverlap is how far an entry recorded for one shift must run into the next to cover both.
const minDoubleShiftOverlap = 30 * time.Minute

// LoadMissedShifts returns the missed shifts on the inclusive dates, newest first.
func LoadMissedShifts(ctx context.Context, querier postgres.Querier, actor access.Actor, venueIDs []uuid.UUID, from, to calendar.Date, now time.Time) ([]api.LiveBoardShift, error) {
	shifts, err := listUnworkedShifts(ctx, querier, actor.OrgID, venueIDs, from, to, now)
	return selectMissedShifts(shifts, actor, now), err
}

// selectMissedShifts returns, newest first, those of unworked that have ended without an approved absence
// and that the actor can resolve.
func selectMissedShifts(unworked []api.LiveBoardShift, actor access.Actor, now time.Time) []api.LiveBoardShift {
	missed := slices.DeleteFunc(slices.Clone(unworked), func(shift api.LiveBoardShift) bool {
		return shift.EndAt.After(now) || shift.HasDayOff || !actor.CanDecideFor(shift.UserID)
	})
	slices.SortStableFunc(missed, func(a, b api.LiveBoardShift) int { return b.StartAt.Compare(a.StartAt) })
	return missed
}

// listUnworkedShifts returns the published shifts on the inclusive dates that no finished
// entry covers. An ended shift is also left out if Time review already holds its hours, as a correction request or
// as an entry without a real clock-out, or if its date is locked.
func listUnworkedShifts(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, venueIDs []uuid.UUID, from, to calendar.Date, now time.Time) ([]api.LiveBoardShift, error) {
	shifts, err := postgres.QueryRows[api.LiveBoardShift](ctx, querier, `
		WITH unworked AS MATERIALIZED ( -- Few shifts remain, so the later checks run after this one.
			SELECT id, user_id, venue_id, position_id, date, start_at, end_at FROM shifts
			WHERE org_id = $1 AND venue_id = ANY($2) AND status = 'published' AND user_id IS NOT NULL AND date BETWEEN $4 AND $5
				AND NOT EXISTS (
					SELECT FROM time_entries entry
					WHERE entry.venue_id = ANY($2) AND entry.work_date BETWEEN $4::date - 1 AND $5::date + 1 -- Allows a hash join.
						AND entry.user_id = shifts.user_id AND entry.venue_id = shifts.venue_id AND entry.status IN ('closed', 'corrected')
						AND entry.work_date BETWEEN shifts.date - 1 AND shifts.date + 1
						AND (coalesce(entry.shift_id, shifts.id) = shifts.id OR entry.clock_out_at >= shifts.start_at + $6::interval)
						AND greatest(entry.clock_in_at, shifts.start_at) < least(entry.clock_out_at, shifts.end_at)))
		SELECT id AS shift_id, user_id, venue_id, start_at, end_at,
			(SELECT display_name FROM users WHERE id = shifts.user_id) AS user_name,
			(SELECT name FROM venues WHERE id = shifts.venue_id) AS venue_name,
			(SELECT name FROM positions WHERE id = shifts.position_id) AS position_name,
			EXISTS (
				SELECT FROM day_off_requests
				WHERE user_id = shifts.user_id AND status = 'approved' AND shifts.date BETWEEN from_date AND to_date
			) AS has_day_off
		FROM unworked AS shifts
		WHERE shifts.end_at > $3 OR (
			shifts.date > (SELECT coalesce(payroll_locked_through, '-infinity') FROM organizations WHERE id = $1)
			AND NOT EXISTS (
				SELECT FROM time_entries entry
				WHERE entry.user_id = shifts.user_id AND entry.venue_id = shifts.venue_id AND entry.status <> 'voided'
					AND entry.work_date BETWEEN shifts.date - 1 AND shifts.date + 1
					AND (entry.status = 'open' OR entry.clock_out_at = entry.clock_in_at)
					AND tstzrange(entry.clock_in_at, entry.clock_in_at + $7::interval) && tstzrange(shifts.start_at, shifts.end_at))
			AND NOT EXISTS (
				SELECT FROM correction_requests request
				WHERE request.user_id = shifts.user_id AND request.venue_id = shifts.venue_id AND request.status = 'pending'
					AND tstzrange(request.clock_in_at, request.clock_out_at) && tstzrange(shifts.start_at, shifts.end_at)))
		ORDER BY shifts.start_at, (SELECT lower(display_name) FROM users WHERE id = shifts.user_id)`,
		orgID, venueIDs, now, from, to, minDoubleShiftOverlap, maxOpenDuration)
	if err != nil {
		return nil, fmt.Errorf("list shifts without an entry: %w", err)
	}
	return shifts, nil
}
