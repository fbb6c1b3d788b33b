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

const (
	// missedShiftRetention is how long a missed shift stays on the board after its end.
	missedShiftRetention = 48 * time.Hour
	// minDoubleShiftOverlap is how far an entry recorded for one shift must run into the next to cover both.
	minDoubleShiftOverlap = 30 * time.Minute
)

// GetLiveBoard returns the open entries, the running and recently ended shifts without an entry, and
// today's later shifts, at one venue or, for a nil venueID, at all the actor's venues.
func (s *Service) GetLiveBoard(ctx context.Context, actor access.Actor, venueID *uuid.UUID) (api.LiveBoard, error) {
	venueIDs, err := actor.ResolveManagedVenues(venueID)
	if err != nil {
		return api.LiveBoard{}, err
	}
	now := s.Now()
	entries, err := listBoardEntries(ctx, s.DB, actor, venueIDs, now)
	if err != nil {
		return api.LiveBoard{}, err
	}
	shifts, err := listUnworkedShifts(ctx, s.DB, actor, venueIDs, now)
	if err != nil {
		return api.LiveBoard{}, err
	}

	board := api.LiveBoard{GeneratedAt: now, Working: entries, Missing: []api.LiveBoardShift{}, Upcoming: []api.LiveBoardShift{}}
	for _, shift := range shifts {
		isCovered := slices.ContainsFunc(entries, func(entry api.LiveBoardEntry) bool {
			return entry.ShiftID != nil && *entry.ShiftID == shift.ShiftID
		})
		if isCovered {
			continue
		}
		switch {
		case shift.StartAt.After(now):
			board.Upcoming = append(board.Upcoming, shift)
		case shift.EndAt.After(now):
			shift.LateMinutes = max(1, int(now.Sub(shift.StartAt).Minutes()))
			board.Missing = append(board.Missing, shift)
		case !shift.HasDayOff && actor.CanDecideFor(shift.UserID):
			board.Missed = append(board.Missed, shift)
		}
	}
	slices.SortStableFunc(board.Missed, func(a, b api.LiveBoardShift) int { return b.StartAt.Compare(a.StartAt) })
	return board, nil
}

// listBoardEntries returns the open entries. Each covers the employee's running or imminent shift at that
// venue, and otherwise keeps the shift it was recorded for. An overdue entry covers no later shift:
// its employee has most likely gone home.
func listBoardEntries(ctx context.Context, querier postgres.Querier, actor access.Actor, venueIDs []uuid.UUID, now time.Time) ([]api.LiveBoardEntry, error) {
	entries, err := postgres.QueryRows[api.LiveBoardEntry](ctx, querier, `
		SELECT entry.id AS entry_id, entry.user_id, users.display_name AS user_name, entry.venue_id, venues.name AS venue_name,
			entry.clock_in_at, entry.flags, entry.clock_in_at <= $5 AS is_overdue, shifts.id AS shift_id, positions.name AS position_name
		FROM time_entries entry
		JOIN users ON users.id = entry.user_id
		JOIN venues ON venues.id = entry.venue_id
		LEFT JOIN LATERAL (
			SELECT id FROM shifts
			WHERE user_id = entry.user_id AND venue_id = entry.venue_id AND status = 'published'
				AND date BETWEEN entry.work_date - 1 AND entry.work_date + 1
				AND start_at <= $4 AND end_at > $3 AND entry.clock_in_at > $5
			ORDER BY start_at LIMIT 1
		) current_shift ON true
		LEFT JOIN shifts ON shifts.id = coalesce(current_shift.id, entry.shift_id)
		LEFT JOIN positions ON positions.id = shifts.position_id
		WHERE entry.org_id = $1 AND entry.venue_id = ANY($2) AND entry.status = 'open'
		ORDER BY lower(users.display_name), entry.id`,
		actor.OrgID, venueIDs, now, now.Add(shiftLeadTime), now.Add(-maxOpenDuration))
	if err != nil {
		return nil, fmt.Errorf("list open entries: %w", err)
	}
	return entries, nil
}

// listUnworkedShifts returns the published shifts, from missedShiftRetention ago through today, that no finished
// entry covers. An ended shift is also left out if Time review already holds its hours, as a correction request or
// as an entry without a real clock-out, or if its date is locked.
func listUnworkedShifts(ctx context.Context, querier postgres.Querier, actor access.Actor, venueIDs []uuid.UUID, now time.Time) ([]api.LiveBoardShift, error) {
	earliestEnd := now.Add(-missedShiftRetention)
	shifts, err := postgres.QueryRows[api.LiveBoardShift](ctx, querier, `
		SELECT shifts.id AS shift_id, shifts.user_id, users.display_name AS user_name, shifts.venue_id, venues.name AS venue_name,
			positions.name AS position_name, shifts.start_at, shifts.end_at,
			EXISTS (
				SELECT FROM day_off_requests
				WHERE user_id = shifts.user_id AND status = 'approved' AND shifts.date BETWEEN from_date AND to_date
			) AS has_day_off
		FROM shifts
		JOIN users ON users.id = shifts.user_id
		JOIN venues ON venues.id = shifts.venue_id
		JOIN positions ON positions.id = shifts.position_id
		WHERE shifts.org_id = $1 AND shifts.venue_id = ANY($2) AND shifts.status = 'published'
			AND shifts.date BETWEEN $6::date - 1 AND $4 AND shifts.end_at > $5
			AND NOT EXISTS (
				SELECT FROM time_entries entry
				WHERE entry.user_id = shifts.user_id AND entry.venue_id = shifts.venue_id AND entry.status IN ('closed', 'corrected')
					AND entry.work_date >= shifts.date - 1
					AND (coalesce(entry.shift_id, shifts.id) = shifts.id OR entry.clock_out_at >= shifts.start_at + $7::interval)
					AND tstzrange(entry.clock_in_at, entry.clock_out_at) && tstzrange(shifts.start_at, shifts.end_at))
			AND (shifts.end_at > $3 OR (
				shifts.date > (SELECT coalesce(payroll_locked_through, '-infinity') FROM organizations WHERE id = $1)
				AND NOT EXISTS (
					SELECT FROM time_entries entry
					WHERE entry.user_id = shifts.user_id AND entry.venue_id = shifts.venue_id AND entry.status <> 'voided'
						AND entry.work_date >= shifts.date - 1 AND (entry.status = 'open' OR entry.clock_out_at = entry.clock_in_at)
						AND tstzrange(entry.clock_in_at, entry.clock_in_at + $8::interval) && tstzrange(shifts.start_at, shifts.end_at))
				AND NOT EXISTS (
					SELECT FROM correction_requests request
					WHERE request.user_id = shifts.user_id AND request.venue_id = shifts.venue_id AND request.status = 'pending'
						AND tstzrange(request.clock_in_at, request.clock_out_at) && tstzrange(shifts.start_at, shifts.end_at))))
		ORDER BY shifts.start_at, lower(users.display_name)`,
		actor.OrgID, venueIDs, now, calendar.DateOf(now, actor.Location),
		earliestEnd, calendar.DateOf(earliestEnd, actor.Location), minDoubleShiftOverlap, maxOpenDuration)
	if err != nil {
		return nil, fmt.Errorf("list shifts without an entry: %w", err)
	}
	return shifts, nil
}
