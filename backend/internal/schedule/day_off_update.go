package schedule

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errOwnDayOffDecision   = apperror.New(apperror.Forbidden, "day_off_own_decision")
	errDayOffNotPending    = apperror.New(apperror.Conflict, "day_off_not_pending")
	errDayOffNotApproved   = apperror.New(apperror.Conflict, "day_off_not_approved")
	errInvalidDayOffStatus = apperror.New(apperror.Invalid, "day_off_invalid_status")
)

// UpdateDayOff approves, rejects, cancels or revokes a request. The first decision wins; repeating
// one's own last change succeeds without effect, so a request whose response was lost can be retried.
func (s *Service) UpdateDayOff(ctx context.Context, actor access.Actor, id uuid.UUID, request api.UpdateDayOffRequest) (api.DayOff, error) {
	if request.Status != api.DayOffStatusCancelled {
		if err := actor.RequireManager(); err != nil {
			return api.DayOff{}, err
		}
	}
	if err := validation.ValidateStruct(request); err != nil {
		return api.DayOff{}, err
	}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		dayOff, err := lockDayOff(ctx, tx, actor, id)
		if err != nil {
			return err
		}
		if dayOff.Status == request.Status && isSameUser(dayOff.DecidedBy, actor.UserID) {
			return nil
		}
		action, err := resolveDayOffAction(actor, dayOff, request.Status)
		if err != nil {
			return err
		}
		if action, err = applyPayrollLock(ctx, tx, actor.OrgID, dayOff, action); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE day_off_requests SET status = $2, comment = $3, decided_by = $4, decided_at = $5 WHERE id = $1`,
			id, request.Status, strings.TrimSpace(request.Comment), actor.UserID, s.Now())
		if err != nil {
			return fmt.Errorf("update day off: %w", err)
		}
		return s.recordDayOffChange(ctx, tx, actor, id, action)
	})
	if err != nil {
		return api.DayOff{}, err
	}
	return s.GetDayOff(ctx, actor, id)
}

// lockDayOff locks the requester and returns the request as it is under that lock.
func lockDayOff(ctx context.Context, tx *postgres.Tx, actor access.Actor, id uuid.UUID) (api.DayOff, error) {
	unlocked, err := loadVisibleDayOff(ctx, tx, actor, id)
	if err != nil {
		return api.DayOff{}, err
	}
	if err := organization.LockUsers(ctx, tx, actor.OrgID, unlocked.UserID); err != nil {
		return api.DayOff{}, err
	}
	return loadVisibleDayOff(ctx, tx, actor, id)
}

// resolveDayOffAction returns the action that moves dayOff to targetStatus, or the reason why actor may not.
func resolveDayOffAction(actor access.Actor, dayOff api.DayOff, targetStatus api.DayOffStatus) (dayOffAction, error) {
	isPending := dayOff.Status == api.DayOffStatusPending
	canDecide := actor.CanDecideFor(dayOff.UserID)
	switch targetStatus {
	case api.DayOffStatusApproved, api.DayOffStatusRejected:
		switch {
		case !canDecide:
			return "", errOwnDayOffDecision
		case !isPending:
			return "", errDayOffNotPending.WithDetails(dayOff)
		case targetStatus == api.DayOffStatusApproved:
			return dayOffApproved, nil
		default:
			return dayOffRejected, nil
		}
	case api.DayOffStatusCancelled:
		isRequester := dayOff.UserID == actor.UserID
		switch {
		case isRequester && isPending:
			return dayOffCancelled, nil
		case canDecide && dayOff.Status == api.DayOffStatusApproved:
			return dayOffRevoked, nil
		case isRequester:
			return "", errDayOffNotPending.WithDetails(dayOff)
		default:
			return "", errDayOffNotApproved.WithDetails(dayOff)
		}
	default:
		return "", errInvalidDayOffStatus.WithField("status")
	}
}
