package organization

import (
	"context"
	"errors"
	"fmt"
	"time"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

const (
	maxThresholdMinutes  = 7 * 24 * 60
	minMultiplierPercent = 100
	maxMultiplierPercent = 500
)

var (
	errRuleNotMonday     = apperror.New(apperror.Invalid, "overtime_not_monday").WithField("effectiveFrom")
	errInvalidThreshold  = apperror.New(apperror.Invalid, "overtime_threshold").WithField("thresholdMinutes")
	errInvalidMultiplier = apperror.New(apperror.Invalid, "overtime_multiplier").WithField("multiplierPercent")
)

// OvertimeRuleInput is an overtime rule with its first Monday.
type OvertimeRuleInput struct {
	EffectiveFrom     calendar.Date `json:"effectiveFrom"`
	ThresholdMinutes  int           `json:"thresholdMinutes"`
	MultiplierPercent int           `json:"multiplierPercent"`
}

// ListOvertimeRules returns the stored rules, oldest first. pay.DefaultOvertimeRule applies before them.
func (s *Service) ListOvertimeRules(ctx context.Context, actor access.Actor) ([]pay.OvertimeRule, error) {
	if err := actor.RequireOwner(); err != nil {
		return nil, err
	}
	terms, err := LoadPayTerms(ctx, s.DB, actor.OrgID, nil)
	return terms.OvertimeRules, err
}

// SetOvertimeRule adds a rule, or replaces the one with the same date.
func (s *Service) SetOvertimeRule(ctx context.Context, actor access.Actor, input OvertimeRuleInput) error {
	if err := actor.RequireOwner(); err != nil {
		return err
	}
	if err := validateOvertimeRule(input); err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		made := change{entityType: "overtimeRule", entityID: actor.OrgID, action: "create", after: input}
		replaced, err := removeOvertimeRule(ctx, tx, actor, input.EffectiveFrom)
		if err == nil {
			made.action, made.before = "update", replaced
		} else if !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		_, err = tx.Exec(ctx, `INSERT INTO overtime_rules (org_id, effective_from, threshold_minutes, multiplier_percent) VALUES ($1, $2, $3, $4)`,
			actor.OrgID, input.EffectiveFrom, input.ThresholdMinutes, input.MultiplierPercent)
		if err != nil {
			return fmt.Errorf("insert overtime rule: %w", err)
		}
		return s.recordCostChange(ctx, tx, actor, made)
	})
}

// DeleteOvertimeRule removes the rule with the given date, so that the previous one continues.
func (s *Service) DeleteOvertimeRule(ctx context.Context, actor access.Actor, effectiveFrom calendar.Date) error {
	if err := actor.RequireOwner(); err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		removed, err := removeOvertimeRule(ctx, tx, actor, effectiveFrom)
		if err != nil {
			return err
		}
		return s.recordCostChange(ctx, tx, actor, change{entityType: "overtimeRule", entityID: actor.OrgID, action: "delete", before: removed})
	})
}

// removeOvertimeRule checks the payroll lock, then deletes and returns the rule at effectiveFrom.
// It returns apperror.ErrNotFound if there is none.
func removeOvertimeRule(ctx context.Context, tx *postgres.Tx, actor access.Actor, effectiveFrom calendar.Date) (OvertimeRuleInput, error) {
	if err := LockAllUsers(ctx, tx, actor.OrgID); err != nil {
		return OvertimeRuleInput{}, err
	}
	if err := RequirePayrollOpen(ctx, tx, actor.OrgID, effectiveFrom); err != nil {
		return OvertimeRuleInput{}, err
	}
	return postgres.QueryRow[OvertimeRuleInput](ctx, tx, `
		DELETE FROM overtime_rules WHERE org_id = $1 AND effective_from = $2
		RETURNING effective_from, threshold_minutes, multiplier_percent`, actor.OrgID, effectiveFrom)
}

func validateOvertimeRule(input OvertimeRuleInput) error {
	problems := fieldErrors{}
	if input.EffectiveFrom.Weekday() != time.Monday {
		problems.addError(errRuleNotMonday)
	}
	if input.ThresholdMinutes < 0 || input.ThresholdMinutes > maxThresholdMinutes {
		problems.addError(errInvalidThreshold)
	}
	if input.MultiplierPercent < minMultiplierPercent || input.MultiplierPercent > maxMultiplierPercent {
		problems.addError(errInvalidMultiplier)
	}
	return problems.toError()
}
