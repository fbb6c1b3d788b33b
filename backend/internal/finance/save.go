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
		current, err := s.lockDay(ctx, tx, actor, key)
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
		action := "create"
		if current.IsEntered {
			action = "update"
		}
		return s.recordChange(ctx, tx, actor, action, current, &auditedDay{RevenueCents: request.RevenueCents, Expenses: request.Expenses})
	})
	if err != nil {
		return api.FinanceDay{}, err
	}
	return s.loadDay(ctx, s.DB, actor, key)
}

// ClearDay removes the day's revenue and expenses. It succeeds for a day that is not entered,
// whatever version is, so a client can repeat a request whose response was lost.
func (s *Service) ClearDay(ctx context.Context, actor access.Actor, id string, version int) (api.FinanceDay, error) {
	key, err := s.authorizeDay(actor, id)
	if err != nil {
		return api.FinanceDay{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		current, err := s.lockDay(ctx, tx, actor, key)
		if err != nil {
			return err
		}
		if !current.IsEntered {
			return nil
		}
		if current.Version != version {
			return apperror.ErrStaleVersion.WithDetails(current)
		}
		if err := deleteDay(ctx, tx, key); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, actor, "delete", current, nil)
	})
	if err != nil {
		return api.FinanceDay{}, err
	}
	return s.loadDay(ctx, s.DB, actor, key)
}

// lockDay returns the stored day. It may have no row to lock, so concurrent writers wait on the venue's.
func (s *Service) lockDay(ctx context.Context, tx *postgres.Tx, actor access.Actor, key dayKey) (api.FinanceDay, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM venues WHERE id = $1 FOR NO KEY UPDATE`, key.venueID); err != nil {
		return api.FinanceDay{}, fmt.Errorf("lock venue: %w", err)
	}
	return s.loadDay(ctx, tx, actor, key)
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

// replaceDay continues the versions of a cleared day from its audit record. If they restarted at 1,
// a write based on the cleared figures could pass the version check.
func (s *Service) replaceDay(ctx context.Context, tx *postgres.Tx, actor access.Actor, key dayKey, request api.SaveFinanceDayRequest) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO daily_finances (org_id, venue_id, date, revenue_cents, updated_by, updated_at, version)
		VALUES ($1, $2, $3, $4, $5, $6, (
			SELECT coalesce(max((before->>'version')::integer), 0) + 1 FROM audit_log
			WHERE org_id = $1 AND entity_type = 'financeDay' AND entity_id = $7))
		ON CONFLICT (venue_id, date) DO UPDATE SET revenue_cents = $4, updated_by = $5, updated_at = $6, version = daily_finances.version + 1`,
		actor.OrgID, key.venueID, key.date, request.RevenueCents, actor.UserID, s.Now(), key.String())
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

func deleteDay(ctx context.Context, tx *postgres.Tx, key dayKey) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM expenses WHERE venue_id = $1 AND date = $2`, key.venueID, key.date)
	batch.Queue(`DELETE FROM daily_finances WHERE venue_id = $1 AND date = $2`, key.venueID, key.date)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete finance day: %w", err)
	}
	return nil
}

// auditedDay is a day in the audit log. Version is set only for the state before a change.
type auditedDay struct {
	RevenueCents int64         `json:"revenueCents"`
	Expenses     []api.Expense `json:"expenses"`
	Version      int           `json:"version,omitempty"`
}

// recordChange writes the audit record and publishes the live event. after is nil for a cleared day.
func (s *Service) recordChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, action string, before api.FinanceDay, after *auditedDay) error {
	record := audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "financeDay", EntityID: before.ID, Action: action,
		After: after, CreatedAt: s.Now(),
	}
	if before.IsEntered {
		record.Before = auditedDay{RevenueCents: before.RevenueCents, Expenses: before.Expenses, Version: before.Version}
	}
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicFinance, ManagerVenueIDs: []uuid.UUID{before.VenueID}})
	return audit.WriteRecord(ctx, tx, record)
}
