package timeclock

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var errOwnerDecides = apperror.New(apperror.Forbidden, "correction_needs_owner")

// DecideCorrectionRequest approves or rejects a pending request and notifies the requester.
// The first decision wins, and repeating one's own succeeds without effect.
func (s *Service) DecideCorrectionRequest(ctx context.Context, actor access.Actor, requestID uuid.UUID, decision api.DecideCorrectionRequest) (api.CorrectionRequest, error) {
	if err := actor.RequireManager(); err != nil {
		return api.CorrectionRequest{}, err
	}
	if err := validation.ValidateStruct(decision); err != nil {
		return api.CorrectionRequest{}, err
	}

	var request api.CorrectionRequest
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if request, err = lockRequest(ctx, tx, actor, requestID); err != nil {
			return err
		}
		if isRepeated, err := isRepeatedDecision(ctx, tx, actor, requestID, decision.Status); err != nil || isRepeated {
			return err
		}
		if err := authorizeDecision(actor, request); err != nil {
			return err
		}
		entryID, action, notificationKind := request.EntryID, "reject", "correctionRejected"
		if decision.Status == api.CorrectionDecisionApproved {
			entry, err := s.applyRequest(ctx, tx, actor, request)
			if err != nil {
				return err
			}
			entryID, action, notificationKind = &entry.ID, "approve", "correctionApproved"
		}
		_, err = tx.Exec(ctx, `
			UPDATE correction_requests SET status = $2, entry_id = $3, decided_by = $4, decided_at = $5, comment = $6 WHERE id = $1`,
			requestID, decision.Status, entryID, actor.UserID, s.Now(), decision.Comment)
		if err != nil {
			return fmt.Errorf("store correction decision: %w", err)
		}
		if request, err = s.recordRequestChange(ctx, tx, actor, requestID, action); err != nil {
			return err
		}
		message := buildRequestMessage(notificationKind, actor, request)
		message.EmailIfUnread = true
		return s.notifications.NotifyUsers(ctx, tx, actor, []uuid.UUID{request.UserID}, message)
	})
	return request, err
}

func isRepeatedDecision(ctx context.Context, tx *postgres.Tx, actor access.Actor, requestID uuid.UUID, status api.CorrectionDecision) (isRepeated bool, err error) {
	err = tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM correction_requests WHERE id = $1 AND status = $2 AND decided_by = $3)`,
		requestID, status, actor.UserID).Scan(&isRepeated)
	if err != nil {
		return false, fmt.Errorf("read correction decision: %w", err)
	}
	return isRepeated, nil
}

// authorizeDecision returns why the actor, who may read request, cannot decide it, or nil.
func authorizeDecision(actor access.Actor, request api.CorrectionRequest) error {
	switch {
	case !actor.CanDecideFor(request.UserID):
		return errOwnEntry
	case request.Status != api.CorrectionRequestStatusPending:
		return errRequestNotPending
	case request.IsPayrollLocked && !actor.IsOwner():
		return errOwnerDecides
	default:
		return nil
	}
}

// applyRequest writes the requested times to the entry, whatever its times are by now. It adds an
// entry if the request names none or the named one has been voided.
func (s *Service) applyRequest(ctx context.Context, tx *postgres.Tx, actor access.Actor, request api.CorrectionRequest) (api.TimeEntry, error) {
	change := correction{clockInAt: request.ClockInAt, clockOutAt: &request.ClockOutAt, reason: request.Reason}
	if request.EntryID != nil {
		entry, err := LoadEntry(ctx, tx, actor.OrgID, *request.EntryID)
		if err != nil {
			return api.TimeEntry{}, err
		}
		if entry.Status != api.TimeEntryStatusVoided {
			return s.applyCorrection(ctx, tx, actor, entry, change)
		}
	}
	return s.addEntry(ctx, tx, actor, newEntry{userID: request.UserID, venueID: request.VenueID}, change)
}
