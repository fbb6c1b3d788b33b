package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
)

var errDayOffPartlyLocked = apperror.New(apperror.Invalid, "day_off_partly_locked")

// applyPayrollLock keeps an approval or a revocation from changing locked days, which the payroll
// sheet counts. It returns the action to perform. The caller has locked the requester.
func applyPayrollLock(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, dayOff api.DayOff, action dayOffAction) (dayOffAction, error) {
	if action != dayOffApproved && action != dayOffRevoked {
		return action, nil
	}
	current, err := organization.LoadOrganization(ctx, tx, orgID)
	if err != nil {
		return "", err
	}
	lockDate := current.PayrollLockedThrough
	switch {
	case lockDate == nil || dayOff.From.After(*lockDate):
		return action, nil
	case !dayOff.To.After(*lockDate):
		return "", organization.ErrPayrollLocked.WithParams(i18n.Params{"Date": *lockDate})
	case action == dayOffApproved:
		return "", errDayOffPartlyLocked.WithParams(i18n.Params{"Date": *lockDate, "From": lockDate.AddDays(1)})
	default:
		return dayOffPartlyRevoked, splitOffLockedDays(ctx, tx, dayOff, *lockDate)
	}
}

// splitOffLockedDays moves the days through lockDate to a copy of dayOff. dayOff keeps the later
// days, so that a repeated revocation finds it cancelled.
func splitOffLockedDays(ctx context.Context, tx *postgres.Tx, dayOff api.DayOff, lockDate calendar.Date) error {
	if _, err := tx.Exec(ctx, `UPDATE day_off_requests SET from_date = $2 WHERE id = $1`, dayOff.ID, lockDate.AddDays(1)); err != nil {
		return fmt.Errorf("remove locked days from day off: %w", err)
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO day_off_requests
			(from_date, to_date, org_id, user_id, type, reason, status, is_recorded, decided_by, decided_at, comment, created_at)
		SELECT $2, $3, org_id, user_id, type, reason, status, is_recorded, decided_by, decided_at, comment, created_at
		FROM day_off_requests WHERE id = $1`, dayOff.ID, dayOff.From, lockDate)
	if err != nil {
		return fmt.Errorf("insert locked days of day off: %w", err)
	}
	return nil
}
