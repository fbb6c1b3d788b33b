package organization

import (
	"context"
	"strings"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errCurrencyLocked     = apperror.New(apperror.Conflict, "currency_locked").WithField("currency")
	errTimezoneLocksToday = apperror.New(apperror.Conflict, "timezone_locks_today").WithField("timezone")
)

// Settings holds the editable fields of an organization.
type Settings struct {
	Name     string `json:"name" validate:"notblank,max=120"`
	Currency string `json:"currency" validate:"iso4217"`
	Timezone string `json:"timezone" validate:"timezone"`
}

// GetSettings returns the editable fields of organization.
func GetSettings(organization api.Organization) Settings {
	return Settings{Name: organization.Name, Currency: organization.Currency, Timezone: organization.Timezone}
}

// UpdateSettings replaces the organization's settings if they still equal original. A new currency
// relabels every amount without converting it, so it is refused while any payroll is locked.
func (s *Service) UpdateSettings(ctx context.Context, actor access.Actor, original, settings Settings) error {
	settings = Settings{
		Name:     normalizeName(settings.Name),
		Currency: strings.ToUpper(strings.TrimSpace(settings.Currency)),
		Timezone: strings.TrimSpace(settings.Timezone),
	}
	return s.changeReferenceData(ctx, actor, func(tx *postgres.Tx) (change, error) {
		if err := validation.ValidateStruct(settings); err != nil {
			return change{}, err
		}
		if err := lockOrganization(ctx, tx, actor.OrgID); err != nil {
			return change{}, err
		}
		current, err := LoadOrganization(ctx, tx, actor.OrgID)
		if err != nil {
			return change{}, err
		}
		before := GetSettings(current)
		if err := requireUnchanged(before, original, settings); err != nil {
			return change{}, err
		}
		if settings.Currency != current.Currency && current.PayrollLockedThrough != nil {
			return change{}, errCurrencyLocked
		}
		if err := s.requireTodayUnlocked(settings.Timezone, current); err != nil {
			return change{}, err
		}
		_, err = tx.Exec(ctx, `UPDATE organizations SET name = $2, currency = $3, timezone = $4 WHERE id = $1`,
			actor.OrgID, settings.Name, settings.Currency, settings.Timezone)
		return change{entityType: "organization", entityID: actor.OrgID, action: "update", before: before, after: settings}, err
	})
}

// requireTodayUnlocked refuses a timezone in which the current date is still locked, because nobody could clock in.
func (s *Service) requireTodayUnlocked(timezone string, current api.Organization) error {
	location, err := calendar.LoadLocation(timezone)
	if err != nil {
		return err
	}
	if lockDate := current.PayrollLockedThrough; lockDate != nil && !calendar.DateOf(s.Now(), location).After(*lockDate) {
		return errTimezoneLocksToday
	}
	return nil
}
