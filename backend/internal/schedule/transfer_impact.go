package schedule

import (
	"context"

	"github.com/google/uuid"

	"tapshift/backend/api"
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
