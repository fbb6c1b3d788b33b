package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

// The functions in this file serve other services, which authorize their arguments.

// LoadOrganization returns the organization's settings.
func LoadOrganization(ctx context.Context, querier postgres.Querier, orgID uuid.UUID) (api.Organization, error) {
	organization, err := postgres.QueryRow[api.Organization](ctx, querier,
		`SELECT id, name, currency, timezone, payroll_locked_through FROM organizations WHERE id = $1`, orgID)
	if err != nil {
		return api.Organization{}, fmt.Errorf("read organization: %w", err)
	}
	return organization, nil
}

// LoadVenues returns the given venues, active ones first and then in order of creation.
func LoadVenues(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, venueIDs []uuid.UUID) ([]api.Venue, error) {
	venues, err := postgres.QueryRows[api.Venue](ctx, querier, `
		SELECT id, name, latitude, longitude, geofence_radius_m, active FROM venues
		WHERE org_id = $1 AND id = ANY($2) ORDER BY active DESC, created_at`, orgID, venueIDs)
	if err != nil {
		return nil, fmt.Errorf("list venues: %w", err)
	}
	return venues, nil
}

// LoadPositions returns the organization's positions by name.
func LoadPositions(ctx context.Context, querier postgres.Querier, orgID uuid.UUID) ([]api.Position, error) {
	positions, err := postgres.QueryRows[api.Position](ctx, querier,
		`SELECT id, name FROM positions WHERE org_id = $1 ORDER BY lower(name)`, orgID)
	if err != nil {
		return nil, fmt.Errorf("list positions: %w", err)
	}
	return positions, nil
}

// LoadShiftTemplates returns the organization's templates from morning to night.
func LoadShiftTemplates(ctx context.Context, querier postgres.Querier, orgID uuid.UUID) ([]api.ShiftTemplate, error) {
	templates, err := postgres.QueryRows[api.ShiftTemplate](ctx, querier, `
		SELECT id, name, start_time AS start, end_time AS "end" FROM shift_templates WHERE org_id = $1
		ORDER BY array_position(ARRAY['morning', 'afternoon', 'evening', 'night'], name)`, orgID)
	if err != nil {
		return nil, fmt.Errorf("list shift templates: %w", err)
	}
	return templates, nil
}

// LoadPayTerms returns the organization's overtime rules and the rates of userIDs.
func LoadPayTerms(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, userIDs []uuid.UUID) (pay.Terms, error) {
	rules, err := postgres.QueryRows[pay.OvertimeRule](ctx, querier, `
		SELECT effective_from, threshold_minutes, multiplier_percent FROM overtime_rules
		WHERE org_id = $1 ORDER BY effective_from`, orgID)
	if err != nil {
		return pay.Terms{}, fmt.Errorf("list overtime rules: %w", err)
	}
	type userRate struct {
		UserID uuid.UUID
		pay.Rate
	}
	rates, err := postgres.QueryRows[userRate](ctx, querier, `
		SELECT user_id, effective_from, rate_cents FROM hourly_rates JOIN users ON users.id = user_id
		WHERE org_id = $1 AND user_id = ANY($2) ORDER BY effective_from`, orgID, userIDs)
	if err != nil {
		return pay.Terms{}, fmt.Errorf("list hourly rates: %w", err)
	}
	terms := pay.Terms{OvertimeRules: rules, RatesByUser: map[uuid.UUID][]pay.Rate{}}
	for _, rate := range rates {
		terms.RatesByUser[rate.UserID] = append(terms.RatesByUser[rate.UserID], rate.Rate)
	}
	return terms, nil
}
