package payroll

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
)

var errUnreviewedAtOtherVenue = apperror.New(apperror.Conflict, "payroll_unreviewed_other_venue")

// precedingItem is an unreviewed entry or correction request, at any venue, that comes before an
// exported entry of the same user and week. Its review can change that entry's overtime.
type precedingItem struct {
	ID       uuid.UUID
	UserName string
}

// requirePrecedingItemsReviewed returns ErrUnreviewed with the preceding items at the actor's venues.
// For those at other venues, its error names only the employees.
func requirePrecedingItemsReviewed(ctx context.Context, querier postgres.Querier, actor access.Actor, exported scope) error {
	precedingItems, err := loadPrecedingItems(ctx, querier, exported)
	if err != nil || len(precedingItems) == 0 {
		return err
	}
	visibleItems, err := loadUnreviewedItems(ctx, querier, scope{
		orgID: exported.orgID, venueIDs: actor.VenueIDs, from: exported.from.StartOfWeek(), to: exported.to,
	})
	if err != nil {
		return err
	}
	visibleItems = slices.DeleteFunc(visibleItems, func(item api.UnreviewedItem) bool {
		return !slices.ContainsFunc(precedingItems, func(preceding precedingItem) bool { return preceding.ID == item.ID })
	})
	if len(visibleItems) > 0 {
		return newUnreviewedError(visibleItems)
	}
	userNames := make([]string, len(precedingItems))
	for index, item := range precedingItems {
		userNames[index] = item.UserName
	}
	return errUnreviewedAtOtherVenue.WithParams(i18n.Params{"Names": strings.Join(slices.Compact(userNames), ", ")})
}

// loadPrecedingItems orders by UserName. A request counts at its requested time and at its entry's current time.
// It selects by venue, because neither table has an index on org_id.
func loadPrecedingItems(ctx context.Context, querier postgres.Querier, exported scope) ([]precedingItem, error) {
	items, err := postgres.QueryRows[precedingItem](ctx, querier, `
		WITH own_venues AS (
			SELECT id FROM venues WHERE org_id = $1
		), unreviewed AS (
			SELECT id, user_id, work_date, clock_in_at FROM time_entries
			WHERE venue_id = ANY(ARRAY(TABLE own_venues)) AND status <> 'voided' AND (status = 'open' OR flags <> '{}')
			UNION ALL
			SELECT id, user_id, work_date, clock_in_at FROM correction_requests
			WHERE venue_id = ANY(ARRAY(TABLE own_venues)) AND status = 'pending'
			UNION ALL
			SELECT request.id, entry.user_id, entry.work_date, entry.clock_in_at
			FROM correction_requests request JOIN time_entries entry ON entry.id = request.entry_id
			WHERE request.venue_id = ANY(ARRAY(TABLE own_venues)) AND request.status = 'pending'
		)
		SELECT unreviewed.id, users.display_name AS user_name FROM unreviewed JOIN users ON users.id = user_id
		WHERE EXISTS (
			SELECT FROM time_entries entry
			WHERE entry.user_id = unreviewed.user_id AND entry.venue_id = ANY($2) AND entry.work_date BETWEEN $3 AND $4
				AND entry.status IN ('closed', 'corrected') AND entry.clock_in_at > unreviewed.clock_in_at
				AND date_trunc('week', entry.work_date::timestamp) = date_trunc('week', unreviewed.work_date::timestamp))
		ORDER BY user_name`, exported.orgID, exported.venueIDs, exported.from, exported.to)
	if err != nil {
		return nil, fmt.Errorf("list preceding unreviewed items: %w", err)
	}
	return items, nil
}
