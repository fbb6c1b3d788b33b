package payroll

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

// LoadPricedEntries returns the closed and corrected entries at venueIDs in the inclusive date range.
// It reads the same users' work at every venue from the preceding Monday, because overtime spans both.
// The caller authorizes venueIDs.
func LoadPricedEntries(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, venueIDs []uuid.UUID, from, to calendar.Date) ([]pay.PricedEntry, error) {
	userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, querier, `
		SELECT DISTINCT user_id FROM time_entries
		WHERE org_id = $1 AND venue_id = ANY($2) AND work_date BETWEEN $3 AND $4`, orgID, venueIDs, from, to)
	if err != nil {
		return nil, fmt.Errorf("list users with entries: %w", err)
	}
	entries, err := priceUserEntries(ctx, querier, orgID, userIDs, from, to)
	return pay.FilterEntries(entries, venueIDs, from, to), err
}

// priceUserEntries prices the users' work at every venue from the Monday on or before from.
func priceUserEntries(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, userIDs []uuid.UUID, from, to calendar.Date) ([]pay.PricedEntry, error) {
	entries, err := postgres.QueryRows[pay.Entry](ctx, querier, `
		SELECT id, user_id, venue_id, work_date, clock_in_at AS start_at, clock_out_at AS end_at FROM time_entries
		WHERE org_id = $1 AND user_id = ANY($2) AND work_date BETWEEN $3 AND $4 AND status IN ('closed', 'corrected')`,
		orgID, userIDs, from.StartOfWeek(), to)
	if err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	terms, err := organization.LoadPayTerms(ctx, querier, orgID, userIDs)
	if err != nil {
		return nil, err
	}
	return pay.PriceEntries(entries, terms), nil
}
