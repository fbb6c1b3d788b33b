package schedule

import (
	"context"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

// userWorkloads holds what the conflict and overtime rules need to move shifts between some users.
type userWorkloads struct {
	commitmentsByUser map[uuid.UUID]Commitments
	terms             pay.Terms
}

// loadWorkloads covers the weeks of shifts, which must not be empty.
func loadWorkloads(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, userIDs []uuid.UUID, shifts ...api.Shift) (userWorkloads, error) {
	from, to := getDateRange(shifts)
	commitmentsByUser, err := LoadCommitments(ctx, querier, orgID, userIDs, from, to)
	if err != nil {
		return userWorkloads{}, err
	}
	terms, err := organization.LoadPayTerms(ctx, querier, orgID, nil)
	return userWorkloads{commitmentsByUser, terms}, err
}

func (w userWorkloads) hasConflict(userID uuid.UUID, shift api.Shift) bool {
	return len(FindConflicts(shift, w.commitmentsByUser[userID])) > 0
}

// countOvertime returns the overtime that the user has with shift and would not have without it.
func (w userWorkloads) countOvertime(userID uuid.UUID, shift api.Shift) int {
	return CountAddedOvertime(shift, w.commitmentsByUser[userID], w.terms.GetOvertimeRule(shift.Date))
}
