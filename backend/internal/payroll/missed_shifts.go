package payroll

import (
	"context"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/timeclock"
)

// ListMissedShifts counts the period's published shifts that ended without hours, and returns the newest.
// They block neither an export nor a lock, because a no-show rightly has no hours.
func (s *Service) ListMissedShifts(ctx context.Context, actor access.Actor, filter Filter) (api.MissedShiftList, error) {
	scope, err := resolveScope(actor, filter)
	if err != nil {
		return api.MissedShiftList{}, err
	}
	shifts, err := timeclock.LoadMissedShifts(ctx, s.DB, actor, scope.venueIDs, scope.from, scope.to, s.Now())
	if err != nil {
		return api.MissedShiftList{}, err
	}
	return api.MissedShiftList{Count: len(shifts), Items: shifts[:min(len(shifts), paging.PageSize)]}, nil
}
