package schedule

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/organization"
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
	commitmentsByUser, err := LoadCommitments(ctx, s.DB, actor.OrgID, listEmployeeIDs(employees), shift.Date, shift.Date)
	if err != nil {
		return nil, err
	}
	terms, err := organization.LoadPayTerms(ctx, s.DB, actor.OrgID, nil)
	if err != nil {
		return nil, err
	}
	overtimeRule := terms.GetOvertimeRule(shift.Date)

	candidates := []api.ShiftCandidate{}
	for _, employee := range employees {
		commitments := commitmentsByUser[employee.ID]
		if employee.ID == getAssigneeID(shift) || len(FindConflicts(shift, commitments)) > 0 {
			continue
		}
		candidates = append(candidates, api.ShiftCandidate{
			UserID:         employee.ID,
			DisplayName:    employee.DisplayName,
			HoldsPosition:  slices.Contains(employee.PositionIds, shift.PositionID),
			PlannedMinutes: commitments.countWeekMinutes(monday, shift.ID),
			Warnings:       FindWarnings(shift, commitments, CountAddedOvertime(shift, commitments, overtimeRule)),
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
