package timeclock

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
)

const (
	overdueCheckInterval    = 5 * time.Minute
	coordinateCheckInterval = time.Hour
	coordinateRetention     = 90 * 24 * time.Hour
	// coordinateBatchSize bounds how many rows one statement locks.
	coordinateBatchSize = 1000
)

type flagOverdueEntriesArgs struct{}

func (flagOverdueEntriesArgs) Kind() string { return "flagOverdueEntries" }

type eraseExpiredCoordinatesArgs struct{}

func (eraseExpiredCoordinatesArgs) Kind() string { return "eraseExpiredCoordinates" }

type overdueEntry struct{ ID, OrgID, UserID uuid.UUID }

// FlagOverdueEntries sets missedClockOut on the entries of all organizations that have been open for
// maxOpenDuration. Each entry has its own transaction, so that a clock event never waits for the whole job.
func (s *Service) FlagOverdueEntries(ctx context.Context) error {
	overdueEntries, err := postgres.QueryRows[overdueEntry](ctx, s.DB, `
		SELECT id, org_id, user_id FROM time_entries
		WHERE status = 'open' AND clock_in_at <= $1 AND 'missedClockOut' <> ALL (flags)`, s.Now().Add(-maxOpenDuration))
	if err != nil {
		return fmt.Errorf("list overdue entries: %w", err)
	}
	for _, overdue := range overdueEntries {
		err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error { return s.flagOverdueEntry(ctx, tx, overdue) })
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) flagOverdueEntry(ctx context.Context, tx *postgres.Tx, overdue overdueEntry) error {
	if err := organization.LockUsers(ctx, tx, overdue.OrgID, overdue.UserID); err != nil {
		return err
	}
	entry, err := LoadEntry(ctx, tx, overdue.OrgID, overdue.ID)
	if err != nil {
		return err
	}
	// The entry may have changed between the listing and the lock.
	if entry.Status != api.TimeEntryStatusOpen || !isClockOutMissed(entry.ClockInAt, s.Now()) ||
		slices.Contains(entry.Flags, api.ReviewFlagMissedClockOut) {
		return nil
	}
	_, err = tx.Exec(ctx, `UPDATE time_entries SET flags = $2, version = version + 1 WHERE id = $1`,
		entry.ID, mergeFlags(entry.Flags, api.ReviewFlagMissedClockOut))
	if err != nil {
		return fmt.Errorf("flag overdue entry: %w", err)
	}
	_, err = s.recordEntryChange(ctx, tx, entryChange{orgID: overdue.OrgID, entryID: entry.ID, action: api.TimeEntryActionFlagOverdue, before: &entry})
	return err
}

// EraseExpiredCoordinates erases the coordinates of entries older than coordinateRetention. Distances,
// accuracies and flags stay.
func (s *Service) EraseExpiredCoordinates(ctx context.Context) error {
	for {
		result, err := s.DB.Exec(ctx, `
			UPDATE time_entries
			SET clock_in_latitude = NULL, clock_in_longitude = NULL, clock_out_latitude = NULL, clock_out_longitude = NULL
			WHERE id IN (
				SELECT id FROM time_entries
				WHERE clock_in_at <= $1 AND (clock_in_latitude IS NOT NULL OR clock_out_latitude IS NOT NULL)
				LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
			)`, s.Now().Add(-coordinateRetention), coordinateBatchSize)
		if err != nil {
			return fmt.Errorf("erase expired coordinates: %w", err)
		}
		if result.RowsAffected() < coordinateBatchSize {
			return nil
		}
	}
}
