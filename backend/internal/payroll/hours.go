package payroll

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/timeclock"
	"tapshift/backend/internal/validation"
)

// GetHoursReport returns hours and cost per employee, with the items that still need a review.
func (s *Service) GetHoursReport(ctx context.Context, actor access.Actor, filter Filter) (api.HoursReport, error) {
	scope, err := resolveScope(actor, filter)
	if err != nil {
		return api.HoursReport{}, err
	}
	return readSnapshot(ctx, s.DB, func(querier postgres.Querier) (api.HoursReport, error) {
		entries, err := LoadPricedEntries(ctx, querier, scope.orgID, scope.venueIDs, scope.from, scope.to)
		if err != nil {
			return api.HoursReport{}, err
		}
		items, err := loadUnreviewedItems(ctx, querier, scope)
		if err != nil {
			return api.HoursReport{}, err
		}
		rows, err := loadReportRows(ctx, querier, scope, entries, items)
		return api.HoursReport{Rows: rows, Totals: sumRows(rows), UnreviewedItems: items}, err
	})
}

// GetEmployeeHours returns one employee's row of the report, with the entries behind it.
func (s *Service) GetEmployeeHours(ctx context.Context, actor access.Actor, userID uuid.UUID, filter Filter) (api.EmployeeHours, error) {
	scope, err := resolveScope(actor, filter)
	if err != nil {
		return api.EmployeeHours{}, err
	}
	if err := requireEmployeeInScope(ctx, s.DB, actor, userID); err != nil {
		return api.EmployeeHours{}, err
	}
	return readSnapshot(ctx, s.DB, func(querier postgres.Querier) (api.EmployeeHours, error) {
		return loadEmployeeHours(ctx, querier, scope, userID)
	})
}

// GetOwnHours returns the actor's hours at every venue, including venues that the actor has left.
func (s *Service) GetOwnHours(ctx context.Context, actor access.Actor, from, to calendar.Date) (api.OwnHours, error) {
	if err := validation.ValidatePeriod(from, to, MaxPeriodDayCount); err != nil {
		return api.OwnHours{}, err
	}
	return readSnapshot(ctx, s.DB, func(querier postgres.Querier) (api.OwnHours, error) {
		venueIDs, err := postgres.QueryColumn[uuid.UUID](ctx, querier, `SELECT id FROM venues WHERE org_id = $1`, actor.OrgID)
		if err != nil {
			return api.OwnHours{}, fmt.Errorf("list venues: %w", err)
		}
		hours, err := loadEmployeeHours(ctx, querier, scope{orgID: actor.OrgID, venueIDs: venueIDs, from: from, to: to}, actor.UserID)
		return api.OwnHours{
			RegularMinutes: hours.Row.RegularMinutes, OvertimeMinutes: hours.Row.OvertimeMinutes,
			Entries: hours.Entries, PendingRequests: hours.PendingRequests,
		}, err
	})
}

// requireEmployeeInScope accepts, for a manager, anyone who works or has worked at one of their venues.
func requireEmployeeInScope(ctx context.Context, querier postgres.Querier, actor access.Actor, userID uuid.UUID) error {
	var isInScope bool
	err := querier.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM users WHERE org_id = $1 AND id = $2) AND ($4
			OR EXISTS (SELECT FROM user_venues WHERE user_id = $2 AND venue_id = ANY($3))
			OR EXISTS (SELECT FROM user_venue_history WHERE user_id = $2 AND venue_ids && $3)
			OR EXISTS (SELECT FROM time_entries WHERE user_id = $2 AND venue_id = ANY($3))
			OR EXISTS (SELECT FROM correction_requests WHERE user_id = $2 AND venue_id = ANY($3)))`,
		actor.OrgID, userID, actor.VenueIDs, actor.IsOwner()).Scan(&isInScope)
	if err != nil {
		return fmt.Errorf("check employee scope: %w", err)
	}
	if !isInScope {
		return apperror.ErrNotFound
	}
	return nil
}

// loadEmployeeHours requires userID to be a user of the scope's organization.
func loadEmployeeHours(ctx context.Context, querier postgres.Querier, scope scope, userID uuid.UUID) (api.EmployeeHours, error) {
	userIDs := []uuid.UUID{userID}
	pricedEntries, err := priceUserEntries(ctx, querier, scope.orgID, userIDs, scope.from, scope.to)
	if err != nil {
		return api.EmployeeHours{}, err
	}
	pricedEntries = pay.FilterEntries(pricedEntries, scope.venueIDs, scope.from, scope.to)
	rows, err := loadRows(ctx, querier, scope, userIDs, pricedEntries)
	if err != nil {
		return api.EmployeeHours{}, err
	}
	timeEntries, err := timeclock.LoadPeriodEntries(ctx, querier, scope.orgID, userIDs, scope.from, scope.to)
	if err != nil {
		return api.EmployeeHours{}, err
	}
	hours := api.EmployeeHours{Row: rows[0], Entries: []api.HoursEntry{}}
	pricedByID := indexPricedEntries(pricedEntries)
	for _, entry := range timeEntries {
		if slices.Contains(scope.venueIDs, entry.VenueID) {
			priced := pricedByID[entry.ID]
			hours.Entries = append(hours.Entries, api.HoursEntry{
				Entry: entry, RegularMinutes: priced.RegularMinutes, OvertimeMinutes: priced.OvertimeMinutes,
			})
		}
	}
	hours.PendingRequests, err = loadPendingRequests(ctx, querier, scope, userID)
	return hours, err
}

func indexPricedEntries(entries []pay.PricedEntry) map[uuid.UUID]pay.PricedEntry {
	entriesByID := make(map[uuid.UUID]pay.PricedEntry, len(entries))
	for _, entry := range entries {
		entriesByID[entry.ID] = entry
	}
	return entriesByID
}
