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

// selectDaysOffSQL yields the approved days off from $3 to $4 on which their user was active at one of
// the venues $2 of the organization $1. A request has a row for each period of the user's venue history.
// An open end of a period is NULL, which least and greatest ignore.
const selectDaysOffSQL = `
	SELECT * FROM (
		SELECT request.user_id, request.type,
			least(request.to_date, period.through_date, $4) - greatest(request.from_date, period.from_date, $3) + 1 AS day_count
		FROM day_off_requests AS request, LATERAL (
			SELECT venue_ids, lag(through_date) OVER (ORDER BY through_date) + 1 AS from_date, through_date FROM (
				SELECT venue_ids, through_date FROM user_venue_history WHERE user_id = request.user_id
				UNION ALL
				SELECT ARRAY(SELECT venue_id FROM user_venues WHERE user_id = users.id), NULL FROM users WHERE id = request.user_id AND active
			) AS history
		) AS period
		WHERE request.org_id = $1 AND request.status = 'approved' AND request.from_date <= $4 AND request.to_date >= $3
			AND period.venue_ids && $2
	) AS days_off WHERE day_count > 0`

// loadRows returns a row for each of userIDs, by name, with the figures of entries.
func loadRows(ctx context.Context, querier postgres.Querier, scope scope, userIDs []uuid.UUID, entries []pay.PricedEntry) ([]api.HoursRow, error) {
	rows, err := postgres.QueryRows[api.HoursRow](ctx, querier, `
		SELECT employee.id AS user_id, display_name AS user_name, employee_number, active,
			(SELECT coalesce(jsonb_object_agg(type, day_count), '{}') FROM (
				SELECT type, sum(day_count) AS day_count FROM (`+selectDaysOffSQL+`) AS own WHERE user_id = employee.id GROUP BY type
			) counts) AS days_off
		FROM users AS employee WHERE org_id = $1 AND id = ANY($5) ORDER BY id`, scope.orgID, scope.venueIDs, scope.from, scope.to, userIDs)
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

// loadReportRows returns a row for everyone with entries, unreviewed items or approved days off at the venues.
func loadReportRows(ctx context.Context, querier postgres.Querier, scope scope, entries []pay.PricedEntry, items []api.UnreviewedItem) ([]api.HoursRow, error) {
	userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, querier, `SELECT DISTINCT user_id FROM (`+selectDaysOffSQL+`) AS counted`,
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
