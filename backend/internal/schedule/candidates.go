package schedule

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
)

// ListCandidates returns the venue's other active employees who can take the shift without a conflict, best fit first.
func (s *Service) ListCandidates(ctx context.Context, actor access.Actor, shiftID uuid.UUID) ([]api.ShiftCandidate, error) {
	if err := actor.RequireManager(); err != nil {
		return nil, err
	}
	shift, err := loadManagedShift(ctx, s.DB, actor, shiftID)
	if err != nil {
		return nil, err
	}
	monday := shift.Date.StartOfWeek()
	employees, err := loadScheduleEmployees(ctx, s.DB, actor.OrgID, shift.VenueID, monday, nil)
	if err != nil {
		return nil, err
	}
	workloads, err := loadWorkloads(ctx, s.DB, actor.OrgID, listEmployeeIDs(employees), shift)
	if err != nil {
		return nil, err
	}

	candidates := []api.ShiftCandidate{}
	for _, employee := range employees {
		commitments := workloads.commitmentsByUser[employee.ID]
		if employee.ID == getAssigneeID(shift) || workloads.hasConflict(employee.ID, shift) {
			continue
		}
		candidates = append(candidates, api.ShiftCandidate{
			UserID:         employee.ID,
			DisplayName:    employee.DisplayName,
			HoldsPosition:  slices.Contains(employee.PositionIds, shift.PositionID),
			PlannedMinutes: commitments.countWeekMinutes(monday, shift.ID),
			Warnings:       FindWarnings(shift, commitments, workloads.countOvertime(employee.ID, shift)),
		})
	}
	slices.SortStableFunc(candidates, compareCandidates)
	return candidates, nil
}

func compareCandidates(a, b api.ShiftCandidate) int {
	if a.HoldsPosition != b.HoldsPosition {
		if a.HoldsPosition {
			return -1
		}
		return 1
	}
	return cmp.Or(cmp.Compare(len(a.Warnings), len(b.Warnings)), cmp.Compare(a.PlannedMinutes, b.PlannedMinutes))
}
