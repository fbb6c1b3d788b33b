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

// missedShiftRetention is how long a missed shift stays on the board after its end.
const missedShiftRetention = 48 * time.Hour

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
	earliestEnd := now.Add(-missedShiftRetention)
	from, to := calendar.DateOf(earliestEnd, actor.Location).AddDays(-1), calendar.DateOf(now, actor.Location)
	shifts, err := listUnworkedShifts(ctx, s.DB, actor.OrgID, venueIDs, from, to, now)
	if err != nil {
		return api.LiveBoard{}, err
	}
	shifts = slices.DeleteFunc(shifts, func(shift api.LiveBoardShift) bool {
		isCovered := slices.ContainsFunc(entries, func(entry api.LiveBoardEntry) bool {
			return entry.ShiftID != nil && *entry.ShiftID == shift.ShiftID
		})
		return isCovered || !shift.EndAt.After(earliestEnd)
	})

	board := api.LiveBoard{
		GeneratedAt: now, Working: entries, Missing: []api.LiveBoardShift{}, Upcoming: []api.LiveBoardShift{},
		Missed: selectMissedShifts(shifts, actor, now),
	}
	for _, shift := range shifts {
		switch {
		case shift.StartAt.After(now):
			board.Upcoming = append(board.Upcoming, shift)
		case shift.EndAt.After(now):
			shift.LateMinutes = max(1, int(now.Sub(shift.StartAt).Minutes()))
			board.Missing = append(board.Missing, shift)
		}
	}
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
