package schedule

import (
	"context"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

// attachTransferImpacts sets Impact on each pending element of transfers, with a fixed number of queries.
func attachTransferImpacts(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, transfers []api.ShiftTransfer) error {
	var shifts []api.Shift
	var userIDs []uuid.UUID
	for _, transfer := range transfers {
		if transfer.Status == api.ShiftTransferStatusPending {
			shifts = append(shifts, toRuleInput(transfer.Shift))
			userIDs = append(userIDs, listPartyIDs(transfer)...)
		}
	}
	if len(shifts) == 0 {
		return nil
	}
	workloads, err := loadWorkloads(ctx, querier, orgID, userIDs, shifts...)
	if err != nil {
		return err
	}
	for index, transfer := range transfers {
		if transfer.Status == api.ShiftTransferStatusPending {
			transfers[index].Impact = new(workloads.calculateImpact(transfer))
		}
	}
	return nil
}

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

func (w userWorkloads) calculateImpact(transfer api.ShiftTransfer) api.ShiftTransferImpact {
	shift, claimantID := toRuleInput(transfer.Shift), *transfer.ToUserID
	commitments := w.commitmentsByUser[claimantID]
	impact := api.ShiftTransferImpact{
		PlannedMinutes:       commitments.countWeekMinutes(shift.Date.StartOfWeek(), shift.ID) + pay.CountMinutes(shift.StartAt, shift.EndAt),
		AddedOvertimeMinutes: w.countOvertime(claimantID, shift),
		HasConflict:          w.hasConflict(claimantID, shift),
	}
	_, impact.HasShortRest = FindShortRest(shift, commitments)
	if transfer.FromUserID != nil {
		impact.RemovedOvertimeMinutes = w.countOvertime(*transfer.FromUserID, shift)
	}
	return impact
}

// toRuleInput returns the fields of summary that the conflict and warning rules read.
func toRuleInput(summary api.ShiftSummary) api.Shift {
	return api.Shift{ID: summary.ID, VenueID: summary.VenueID, Date: summary.Date, StartAt: summary.StartAt, EndAt: summary.EndAt}
}
