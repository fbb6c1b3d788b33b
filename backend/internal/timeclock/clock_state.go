package timeclock

import (
	"context"
	"fmt"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
)

// GetClockState returns the actor's open entry, if there is one.
func (s *Service) GetClockState(ctx context.Context, actor access.Actor) (api.ClockState, error) {
	openEntry, err := findUserEntry(ctx, s.DB, actor.OrgID, actor.UserID, `entry.status = 'open'`)
	if err != nil || openEntry == nil {
		return api.ClockState{}, err
	}
	state := api.ClockState{OpenEntry: openEntry}
	err = s.DB.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM correction_requests WHERE user_id = $1 AND entry_id = $2 AND status = 'pending')`,
		actor.UserID, openEntry.ID).Scan(&state.HasPendingCorrection)
	if err != nil {
		return api.ClockState{}, fmt.Errorf("find pending correction request: %w", err)
	}
	return state, nil
}
