package payroll

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

// MaxPeriodDayCount limits the period of a report on hours or labor cost.
const MaxPeriodDayCount = 366

// Filter selects an inclusive date range at one venue, or at all the actor's venues if VenueID is nil.
type Filter struct {
	From    calendar.Date
	To      calendar.Date
	VenueID *uuid.UUID
}

// scope is a Filter that has been authorized and validated.
type scope struct {
	orgID    uuid.UUID
	venueIDs []uuid.UUID
	from     calendar.Date
	to       calendar.Date
}

func resolveScope(actor access.Actor, filter Filter) (scope, error) {
	venueIDs, err := actor.ResolveManagedVenues(filter.VenueID)
	if err != nil {
		return scope{}, err
	}
	if err := validation.ValidatePeriod(filter.From, filter.To, MaxPeriodDayCount); err != nil {
		return scope{}, err
	}
	return scope{orgID: actor.OrgID, venueIDs: venueIDs, from: filter.From, to: filter.To}, nil
}

// readSnapshot runs read on one snapshot of the database, so that a correction made between two
// of its queries cannot make rows, entries and unreviewed items disagree.
func readSnapshot[T any](ctx context.Context, db *postgres.DB, read func(postgres.Querier) (T, error)) (result T, err error) {
	err = db.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if _, err := tx.Exec(ctx, `SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY`); err != nil {
			return fmt.Errorf("start snapshot: %w", err)
		}
		result, err = read(tx)
		return err
	})
	return result, err
}
