package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
)

// ErrPayrollLocked refuses a change to hours or cost in a locked period.
var ErrPayrollLocked = apperror.New(apperror.Conflict, "payroll_locked")

// LockUsers locks the users' rows until tx ends. Every write to shifts, days off, time entries or
// rates calls it first, so its checks see settled data. The id order prevents deadlocks.
func LockUsers(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, userIDs ...uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT FROM users WHERE org_id = $1 AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE`, orgID, userIDs)
	if err != nil {
		return fmt.Errorf("lock users: %w", err)
	}
	return nil
}

// LockAllUsers is LockUsers for the whole organization. A change to the payroll lock or the overtime
// rules calls it, and so waits for every write that has already passed RequirePayrollOpen.
func LockAllUsers(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE org_id = $1 ORDER BY id FOR NO KEY UPDATE`, orgID); err != nil {
		return fmt.Errorf("lock all users: %w", err)
	}
	return nil
}

// RequirePayrollOpen returns ErrPayrollLocked if date is in the locked period. Call it after LockUsers.
func RequirePayrollOpen(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, date calendar.Date) error {
	organization, err := LoadOrganization(ctx, tx, orgID)
	if err != nil {
		return err
	}
	if lockDate := organization.PayrollLockedThrough; lockDate != nil && !date.After(*lockDate) {
		return ErrPayrollLocked.WithParams(i18n.Params{"Date": *lockDate})
	}
	return nil
}
