package finance

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/money"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

// SaveDay replaces the day's revenue and expenses. A request that equals the stored day succeeds
// whatever its version, so a client can repeat a write whose response was lost.
func (s *Service) SaveDay(ctx context.Context, actor access.Actor, id string, request api.SaveFinanceDayRequest) (api.FinanceDay, error) {
	key, err := s.authorizeDay(actor, id)
	if err != nil {
		return api.FinanceDay{}, err
	}
	if err := validateDay(request); err != nil {
		return api.FinanceDay{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		// The day may have no row to lock yet, so concurrent writers wait on the venue's.
		if _, err := tx.Exec(ctx, `SELECT FROM venues WHERE id = $1 FOR NO KEY UPDATE`, key.venueID); err != nil {
			return fmt.Errorf("lock venue: %w", err)
		}
		current, err := loadDay(ctx, tx, actor.OrgID, key)
		if err != nil {
			return err
		}
		if current.IsEntered && current.RevenueCents == request.RevenueCents && slices.Equal(current.Expenses, request.Expenses) {
			return nil
		}
		if current.Version != request.Version {
			return apperror.ErrStaleVersion.WithDetails(current)
		}
		if err := s.replaceDay(ctx, tx, actor, key, request); err != nil {
			return err
		}
		s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicFinance, ManagerVenueIDs: []uuid.UUID{key.venueID}})
		return audit.WriteRecord(ctx, tx, s.buildAuditRecord(actor, current, request))
	})
	if err != nil {
		return api.FinanceDay{}, err
	}
	return loadDay(ctx, s.DB, actor.OrgID, key)
}

func validateDay(request api.SaveFinanceDayRequest) error {
	if err := validation.ValidateStruct(request); err != nil {
		return err
	}
	if err := validateAmount(request.RevenueCents, "revenueCents"); err != nil {
		return err
	}
	for index, expense := range request.Expenses {
		if err := validateAmount(expense.AmountCents, fmt.Sprintf("expenses[%d].amountCents", index)); err != nil {
			return err
		}
	}
	return nil
}

func validateAmount(cents int64, field string) error {
	if cents < 0 {
		return money.ErrNegative.WithField(field)
	}
	if cents > money.MaxCents {
		return money.ErrTooLarge.WithField(field)
	}
	return nil
}

func (s *Service) replaceDay(ctx context.Context, tx *postgres.Tx, actor access.Actor, key dayKey, request api.SaveFinanceDayRequest) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO daily_finances (org_id, venue_id, date, revenue_cents, updated_by, updated_at) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (venue_id, date) DO UPDATE SET revenue_cents = $4, updated_by = $5, updated_at = $6, version = daily_finances.version + 1`,
		actor.OrgID, key.venueID, key.date, request.RevenueCents, actor.UserID, s.Now())
	batch.Queue(`DELETE FROM expenses WHERE venue_id = $1 AND date = $2`, key.venueID, key.date)
	batch.Queue(`
		INSERT INTO expenses (venue_id, date, line_index, category, amount_cents, note)
		SELECT $1, $2, ordinal - 1, category, "amountCents", coalesce(note, '')
		FROM ROWS FROM (json_to_recordset($3) AS (category text, "amountCents" bigint, note text))
			WITH ORDINALITY AS expense (category, "amountCents", note, ordinal)`, key.venueID, key.date, request.Expenses)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("store finance day: %w", err)
	}
	return nil
}

func (s *Service) buildAuditRecord(actor access.Actor, current api.FinanceDay, request api.SaveFinanceDayRequest) audit.Record {
	record := audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "financeDay", EntityID: current.ID, Action: "create",
		After: map[string]any{"revenueCents": request.RevenueCents, "expenses": request.Expenses}, CreatedAt: s.Now(),
	}
	if current.IsEntered {
		record.Action = "update"
		record.Before = map[string]any{"revenueCents": current.RevenueCents, "expenses": current.Expenses}
	}
	return record
}
