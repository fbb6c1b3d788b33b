package schedule

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errShiftNotOfferable   = apperror.New(apperror.Conflict, "shift_not_offerable")
	errShiftAlreadyOffered = apperror.New(apperror.Conflict, "shift_already_offered")
	errTransferNotActive   = apperror.New(apperror.Conflict, "transfer_not_active")
	errClaimantUnqualified = apperror.New(apperror.Conflict, "claimant_unqualified")
	errOwnTransferDecision = apperror.New(apperror.Forbidden, "transfer_own_decision")
)

// OfferShift offers one of the actor's upcoming published shifts to their colleagues. The shift
// stays the actor's until a manager approves a claim. It is idempotent on request.ClientID.
func (s *Service) OfferShift(ctx context.Context, actor access.Actor, request api.OfferShiftRequest) (transfer api.ShiftTransfer, err error) {
	if err := validation.ValidateStruct(request); err != nil {
		return api.ShiftTransfer{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := lockUsersAndShift(ctx, tx, actor.OrgID, request.ShiftID, actor.UserID); err != nil {
			return err
		}
		repeated, err := s.findTransfer(ctx, tx, actor.OrgID,
			`WHERE id = (SELECT id FROM shift_transfers WHERE from_user_id = $3 AND client_id = $4)`, actor.UserID, request.ClientID)
		if err != nil {
			return err
		}
		if repeated != nil {
			transfer = *repeated
			return nil
		}
		transfer, err = s.offerLockedShift(ctx, tx, actor, request)
		return err
	})
	return transfer, err
}

func (s *Service) offerLockedShift(ctx context.Context, tx *postgres.Tx, actor access.Actor, request api.OfferShiftRequest) (api.ShiftTransfer, error) {
	shift, err := loadShift(ctx, tx, actor.OrgID, request.ShiftID)
	switch {
	case err != nil:
		return api.ShiftTransfer{}, err
	case getAssigneeID(shift) != actor.UserID || isDraftShift(shift):
		return api.ShiftTransfer{}, apperror.ErrNotFound
	case shift.Status == api.ShiftStatusCancelled || !shift.StartAt.After(s.Now()):
		return api.ShiftTransfer{}, errShiftNotOfferable
	}
	id := uuid.New()
	_, err = tx.Exec(ctx, `
		INSERT INTO shift_transfers (id, org_id, shift_id, shift_version, from_user_id, status, note, client_id, created_at)
		VALUES ($1, $2, $3, $4, $5, 'offered', $6, $7, $8)`,
		id, actor.OrgID, shift.ID, shift.Version, actor.UserID, strings.TrimSpace(request.Note), request.ClientID, s.Now())
	if postgres.IsConstraintViolation(err, "shift_transfers_active_key") {
		return api.ShiftTransfer{}, errShiftAlreadyOffered
	}
	if err != nil {
		return api.ShiftTransfer{}, fmt.Errorf("insert offer: %w", err)
	}
	return s.recordTransferChange(ctx, tx, actor, id, transferOffered)
}

// DecideShiftTransfer approves or rejects a pending transfer. The first decision wins, and repeating
// one's own succeeds without effect. After a rejection the shift stays as it is.
func (s *Service) DecideShiftTransfer(ctx context.Context, actor access.Actor, id uuid.UUID, request api.DecideShiftTransferRequest) (transfer api.ShiftTransfer, err error) {
	if err := actor.RequireManager(); err != nil {
		return api.ShiftTransfer{}, err
	}
	if err := validation.ValidateStruct(request); err != nil {
		return api.ShiftTransfer{}, err
	}
	status, action := api.ShiftTransferStatusRejected, transferRejected
	if request.IsApproved {
		status, action = api.ShiftTransferStatusApproved, transferApproved
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if transfer, err = s.lockTransfer(ctx, tx, actor.OrgID, id, request.ToUserID); err != nil {
			return err
		}
		switch {
		case !actor.ManagesVenue(transfer.Shift.VenueID):
			return apperror.ErrNotFound
		case slices.Contains(listPartyIDs(transfer), actor.UserID) && !actor.CanDecideFor(actor.UserID):
			return errOwnTransferDecision
		case transfer.Status == status && isSameUser(transfer.DecidedBy, actor.UserID):
			return nil
		case transfer.Status != api.ShiftTransferStatusPending || !isSameUser(transfer.ToUserID, request.ToUserID):
			return errTransferNotActive.WithDetails(transfer)
		}
		if request.IsApproved {
			if err := s.assignToClaimant(ctx, tx, actor, transfer); err != nil {
				return err
			}
		}
		_, err := tx.Exec(ctx, `UPDATE shift_transfers SET status = $2, decided_by = $3, comment = $4 WHERE id = $1`,
			id, status, actor.UserID, strings.TrimSpace(request.Comment))
		if err != nil {
			return fmt.Errorf("decide shift transfer: %w", err)
		}
		transfer, err = s.recordTransferChange(ctx, tx, actor, id, action)
		return err
	})
	return transfer, err
}

// assignToClaimant checks the claimant again, because they may have left or changed position since the claim.
func (s *Service) assignToClaimant(ctx context.Context, tx *postgres.Tx, actor access.Actor, transfer api.ShiftTransfer) error {
	err := requireQualified(ctx, tx, *transfer.ToUserID, transfer.Shift.ID)
	if errors.Is(err, apperror.ErrNotFound) {
		return errClaimantUnqualified
	}
	if err != nil {
		return err
	}
	return s.assignShift(ctx, tx, actor, transfer.Shift.ID, *transfer.ToUserID)
}

// WithdrawShiftTransfer cancels the actor's offer or claim. If the claim was for a colleague's
// offer, that offer is open again.
func (s *Service) WithdrawShiftTransfer(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		transfer, err := s.lockTransfer(ctx, tx, actor.OrgID, id, actor.UserID)
		switch {
		case err != nil:
			return err
		case !slices.Contains(listPartyIDs(transfer), actor.UserID):
			return apperror.ErrNotFound
		case transfer.Status == api.ShiftTransferStatusCancelled:
			return nil
		case transfer.Status != api.ShiftTransferStatusOffered && transfer.Status != api.ShiftTransferStatusPending:
			return errTransferNotActive
		}
		status, claimantID, action := api.ShiftTransferStatusCancelled, transfer.ToUserID, transferCancelled
		if transfer.FromUserID != nil && isSameUser(transfer.ToUserID, actor.UserID) {
			status, claimantID, action = api.ShiftTransferStatusOffered, nil, transferReopened
		}
		if _, err := tx.Exec(ctx, `UPDATE shift_transfers SET status = $2, to_user_id = $3 WHERE id = $1`, id, status, claimantID); err != nil {
			return fmt.Errorf("withdraw shift transfer: %w", err)
		}
		_, err = s.recordTransferChange(ctx, tx, actor, id, action)
		return err
	})
}

// lockTransfer locks the transfer's parties, userID and the shift, and returns the transfer as it is under those locks.
func (s *Service) lockTransfer(ctx context.Context, tx *postgres.Tx, orgID, id, userID uuid.UUID) (api.ShiftTransfer, error) {
	unlocked, err := s.loadTransfer(ctx, tx, orgID, id)
	if err != nil {
		return api.ShiftTransfer{}, err
	}
	if err := lockUsersAndShift(ctx, tx, orgID, unlocked.Shift.ID, append(listPartyIDs(unlocked), userID)...); err != nil {
		return api.ShiftTransfer{}, err
	}
	return s.loadTransfer(ctx, tx, orgID, id)
}
