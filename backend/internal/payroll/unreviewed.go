package payroll

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
)

// ErrUnreviewed refuses an export or a lock. Its Details is the []api.UnreviewedItem to review first.
var ErrUnreviewed = apperror.New(apperror.Conflict, "payroll_unreviewed")

// selectPendingRequestsSQL yields api.UnreviewedItem for organization $1, venues $2 and the dates $3 to $4.
// A request can move an entry to another date, so it concerns both its own date and the entry's.
const selectPendingRequestsSQL = `
	SELECT 'correctionRequest' AS kind, request.id, request.user_id, users.display_name AS user_name,
		venues.name AS venue_name, request.work_date, request.clock_in_at, request.clock_out_at, '{}'::text[] AS flags
	FROM correction_requests request
	JOIN users ON users.id = request.user_id
	JOIN venues ON venues.id = request.venue_id
	LEFT JOIN time_entries entry ON entry.id = request.entry_id
	WHERE request.org_id = $1 AND request.venue_id = ANY($2) AND request.status = 'pending'
		AND (request.work_date BETWEEN $3 AND $4 OR entry.work_date BETWEEN $3 AND $4)`

func loadUnreviewedItems(ctx context.Context, querier postgres.Querier, scope scope) ([]api.UnreviewedItem, error) {
	items, err := postgres.QueryRows[api.UnreviewedItem](ctx, querier, selectPendingRequestsSQL+`
		UNION ALL
		SELECT CASE WHEN entry.status = 'open' THEN 'openEntry' ELSE 'flaggedEntry' END, entry.id, entry.user_id,
			users.display_name, venues.name, entry.work_date, entry.clock_in_at, entry.clock_out_at, entry.flags
		FROM time_entries entry
		JOIN users ON users.id = entry.user_id
		JOIN venues ON venues.id = entry.venue_id
		WHERE entry.org_id = $1 AND entry.venue_id = ANY($2) AND entry.work_date BETWEEN $3 AND $4
			AND entry.status <> 'voided' AND (entry.status = 'open' OR entry.flags <> '{}')
		ORDER BY clock_in_at, kind, id`, scope.orgID, scope.venueIDs, scope.from, scope.to)
	if err != nil {
		return nil, fmt.Errorf("list unreviewed items: %w", err)
	}
	return items, nil
}

func loadPendingRequests(ctx context.Context, querier postgres.Querier, scope scope, userID uuid.UUID) ([]api.UnreviewedItem, error) {
	requests, err := postgres.QueryRows[api.UnreviewedItem](ctx, querier,
		selectPendingRequestsSQL+` AND request.user_id = $5 ORDER BY request.clock_in_at`,
		scope.orgID, scope.venueIDs, scope.from, scope.to, userID)
	if err != nil {
		return nil, fmt.Errorf("list pending correction requests: %w", err)
	}
	return requests, nil
}

func requireReviewed(ctx context.Context, querier postgres.Querier, scope scope) error {
	items, err := loadUnreviewedItems(ctx, querier, scope)
	if err != nil {
		return err
	}
	if len(items) > 0 {
		return newUnreviewedError(items)
	}
	return nil
}

func newUnreviewedError(items []api.UnreviewedItem) error {
	return ErrUnreviewed.WithParams(i18n.Params{"Count": len(items)}).WithDetails(items)
}
