package schedule

import (
	"context"
	"fmt"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

const maxOwnShiftsDayCount = 62

// selectShiftSummarySQL yields the columns of api.ShiftSummary.
const selectShiftSummarySQL = `
	SELECT shifts.id, shifts.venue_id, venues.name AS venue_name, shifts.position_id, positions.name AS position_name,
		shift_templates.name AS template_name, shifts.date, shifts.start_at, shifts.end_at, shifts.status, shifts.note
	FROM shifts
	JOIN venues ON venues.id = shifts.venue_id
	JOIN positions ON positions.id = shifts.position_id
	LEFT JOIN shift_templates ON shift_templates.id = shifts.template_id`

// ListOwnShifts returns the actor's published shifts that start in the inclusive date range.
func (s *Service) ListOwnShifts(ctx context.Context, actor access.Actor, from, to calendar.Date) ([]api.ShiftSummary, error) {
	if err := validation.ValidatePeriod(from, to, maxOwnShiftsDayCount); err != nil {
		return nil, err
	}
	shifts, err := postgres.QueryRows[api.ShiftSummary](ctx, s.DB, selectShiftSummarySQL+`
		WHERE shifts.org_id = $1 AND shifts.user_id = $2 AND shifts.date BETWEEN $3 AND $4 AND shifts.status = 'published'
		ORDER BY shifts.start_at`, actor.OrgID, actor.UserID, from, to)
	if err != nil {
		return nil, fmt.Errorf("list own shifts: %w", err)
	}
	return shifts, nil
}
