package organization

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var errLastRate = apperror.New(apperror.Conflict, "last_rate")

// RateInput is an hourly rate with its first date. It converts to and from pay.Rate.
type RateInput struct {
	EffectiveFrom calendar.Date `json:"effectiveFrom"`
	RateCents     int64         `json:"rateCents" validate:"min=0,max=9999999999"`
}

// ListRates returns the person's hourly rates, oldest first.
func (s *Service) ListRates(ctx context.Context, actor access.Actor, userID uuid.UUID) ([]pay.Rate, error) {
	if _, err := loadPerson(ctx, s.DB, actor, userID); err != nil {
		return nil, err
	}
	return loadRates(ctx, s.DB, actor.OrgID, userID)
}

// SetRate adds a rate, or replaces the one with the same date.
func (s *Service) SetRate(ctx context.Context, actor access.Actor, userID uuid.UUID, input RateInput) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if _, err := lockEmployment(ctx, tx, actor, userID); err != nil {
			return err
		}
		if err := validation.ValidateStruct(input); err != nil {
			return err
		}
		if err := pinUnpaidWork(ctx, tx, userID, input.EffectiveFrom); err != nil {
			return err
		}
		rates, err := loadRates(ctx, tx, actor.OrgID, userID)
		if err != nil {
			return err
		}
		if err := requireRateOpen(ctx, tx, actor.OrgID, userID, rates, input.EffectiveFrom); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO hourly_rates (user_id, effective_from, rate_cents) VALUES ($1, $2, $3)
			ON CONFLICT (user_id, effective_from) DO UPDATE SET rate_cents = $3`, userID, input.EffectiveFrom, input.RateCents)
		if err != nil {
			return fmt.Errorf("store hourly rate: %w", err)
		}
		made := change{entityType: "hourlyRate", entityID: userID, action: "create", after: input}
		if index := findRateIndex(rates, input.EffectiveFrom); index >= 0 {
			made.action, made.before = "update", RateInput(rates[index])
		}
		return s.recordCostChange(ctx, tx, actor, made)
	})
}

// DeleteRate removes the rate with the given date. A person's only rate cannot be removed.
func (s *Service) DeleteRate(ctx context.Context, actor access.Actor, userID uuid.UUID, effectiveFrom calendar.Date) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if _, err := lockEmployment(ctx, tx, actor, userID); err != nil {
			return err
		}
		rates, err := loadRates(ctx, tx, actor.OrgID, userID)
		if err != nil {
			return err
		}
		index := findRateIndex(rates, effectiveFrom)
		if index < 0 {
			return apperror.ErrNotFound
		}
		if len(rates) == 1 {
			return errLastRate
		}
		if err := requireRateOpen(ctx, tx, actor.OrgID, userID, rates, effectiveFrom); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM hourly_rates WHERE user_id = $1 AND effective_from = $2`, userID, effectiveFrom); err != nil {
			return fmt.Errorf("delete hourly rate: %w", err)
		}
		return s.recordCostChange(ctx, tx, actor, change{entityType: "hourlyRate", entityID: userID, action: "delete", before: RateInput(rates[index])})
	})
}

// recordCostChange audits made and tells the managers' apps to refetch everything that shows a cost.
func (s *Service) recordCostChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, made change) error {
	for _, topic := range []api.LiveTopic{api.LiveTopicTimeEntries, api.LiveTopicSchedule, api.LiveTopicFinance} {
		s.Live.PublishAfterCommit(tx, live.Event{Topic: topic, ManagerVenueIDs: actor.VenueIDs})
	}
	return s.auditChange(ctx, tx, actor, made)
}

// pinUnpaidWork stores the implicit rate 0 of an owner who has no rate yet. Without it, their first
// rate would also price work before effectiveFrom, including entries that are added later.
func pinUnpaidWork(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, effectiveFrom calendar.Date) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO hourly_rates (user_id, effective_from, rate_cents)
		SELECT $1, least(min(work_date), $2), 0 FROM time_entries WHERE user_id = $1 AND status <> 'voided'
		HAVING NOT EXISTS (SELECT FROM hourly_rates WHERE user_id = $1)`, userID, effectiveFrom.AddDays(-1))
	if err != nil {
		return fmt.Errorf("store implicit rate: %w", err)
	}
	return nil
}

// requireRateOpen checks the payroll lock for a change to the rate at effectiveFrom. The first rate
// also prices all earlier work, so a change to it reaches back to the person's first entry.
func requireRateOpen(ctx context.Context, tx *postgres.Tx, orgID, userID uuid.UUID, rates []pay.Rate, effectiveFrom calendar.Date) error {
	firstAffectedDate := effectiveFrom
	if len(rates) == 0 || !effectiveFrom.After(rates[0].EffectiveFrom) {
		err := tx.QueryRow(ctx, `SELECT least(min(work_date), $2) FROM time_entries WHERE user_id = $1 AND status <> 'voided'`,
			userID, effectiveFrom).Scan(&firstAffectedDate)
		if err != nil {
			return fmt.Errorf("find first work date: %w", err)
		}
	}
	return RequirePayrollOpen(ctx, tx, orgID, firstAffectedDate)
}

func loadRates(ctx context.Context, querier postgres.Querier, orgID, userID uuid.UUID) ([]pay.Rate, error) {
	terms, err := LoadPayTerms(ctx, querier, orgID, []uuid.UUID{userID})
	return terms.RatesByUser[userID], err
}

func findRateIndex(rates []pay.Rate, effectiveFrom calendar.Date) int {
	return slices.IndexFunc(rates, func(rate pay.Rate) bool { return rate.EffectiveFrom == effectiveFrom })
}
