package payroll

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"tapshift/backend/api"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

// loadRows returns a row for each of userIDs, by name, with the figures of entries. It omits the days
// off of someone who has left the venues and has no entry there in the period.
func loadRows(ctx context.Context, querier postgres.Querier, scope scope, userIDs []uuid.UUID, entries []pay.PricedEntry) ([]api.HoursRow, error) {
	rows, err := postgres.QueryRows[api.HoursRow](ctx, querier, `
		SELECT users.id AS user_id, display_name AS user_name, employee_number, active,
			(SELECT coalesce(jsonb_object_agg(type, day_count), '{}') FROM (
				SELECT type, sum(least(to_date, $4) - greatest(from_date, $3) + 1) AS day_count FROM day_off_requests
				WHERE user_id = users.id AND status = 'approved' AND from_date <= $4 AND to_date >= $3
					AND (EXISTS (SELECT FROM user_venues WHERE user_id = users.id AND venue_id = ANY($5))
						OR EXISTS (SELECT FROM time_entries WHERE user_id = users.id AND venue_id = ANY($5) AND work_date BETWEEN $3 AND $4))
				GROUP BY type
			) counts) AS days_off
		FROM users WHERE org_id = $1 AND id = ANY($2) ORDER BY id`, scope.orgID, userIDs, scope.from, scope.to, scope.venueIDs)
	if err != nil {
		return nil, fmt.Errorf("list employees: %w", err)
	}
	summary := pay.SummarizeEntries(entries)
	ratesByUser := map[uuid.UUID][]int64{}
	for _, entry := range entries {
		ratesByUser[entry.UserID] = append(ratesByUser[entry.UserID], entry.RateCents)
	}
	for index := range rows {
		row := &rows[index]
		totals := summary.RowsByUser[row.UserID]
		row.RegularMinutes, row.OvertimeMinutes, row.CostCents = totals.RegularMinutes, totals.OvertimeMinutes, totals.CostCents
		row.HourlyRatesCents = append([]int64{}, slices.Compact(ratesByUser[row.UserID])...)
	}
	// The database's collation depends on how it was created, and may sort "Émile" after "Zoe".
	collator := collate.New(language.Und)
	sortKeysByUser := make(map[uuid.UUID][]byte, len(rows))
	var keyBuffer collate.Buffer
	for _, row := range rows {
		sortKeysByUser[row.UserID] = collator.KeyFromString(&keyBuffer, row.UserName)
	}
	slices.SortStableFunc(rows, func(a, b api.HoursRow) int { return bytes.Compare(sortKeysByUser[a.UserID], sortKeysByUser[b.UserID]) })
	return rows, nil
}

// loadReportRows returns a row for everyone with entries or unreviewed items, and for members of
// the venues with approved days off, who may have been absent for the whole period.
func loadReportRows(ctx context.Context, querier postgres.Querier, scope scope, entries []pay.PricedEntry, items []api.UnreviewedItem) ([]api.HoursRow, error) {
	userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, querier, `
		SELECT DISTINCT user_id FROM day_off_requests JOIN user_venues USING (user_id)
		WHERE org_id = $1 AND venue_id = ANY($2) AND status = 'approved' AND from_date <= $4 AND to_date >= $3`,
		scope.orgID, scope.venueIDs, scope.from, scope.to)
	if err != nil {
		return nil, fmt.Errorf("list users with days off: %w", err)
	}
	for userID := range pay.SummarizeEntries(entries).RowsByUser {
		userIDs = append(userIDs, userID)
	}
	for _, item := range items {
		userIDs = append(userIDs, item.UserID)
	}
	return loadRows(ctx, querier, scope, userIDs, entries)
}

func sumRows(rows []api.HoursRow) api.HoursTotals {
	var totals api.HoursTotals
	for _, row := range rows {
		totals.RegularMinutes += row.RegularMinutes
		totals.OvertimeMinutes += row.OvertimeMinutes
		totals.CostCents += row.CostCents
	}
	return totals
}
