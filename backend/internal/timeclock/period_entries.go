package timeclock

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
)

// LoadPeriodEntries returns the entries of userIDs, in any status and in time order, whose work date
// is in the inclusive range. The caller authorizes access to them.
func LoadPeriodEntries(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, userIDs []uuid.UUID, from, to calendar.Date) ([]api.TimeEntry, error) {
	entries, err := postgres.QueryRows[api.TimeEntry](ctx, querier, selectEntrySQL+`
		WHERE entry.org_id = $1 AND entry.user_id = ANY($2) AND entry.work_date BETWEEN $3 AND $4
		ORDER BY entry.clock_in_at, entry.clock_out_at`, orgID, userIDs, from, to)
	if err != nil {
		return nil, fmt.Errorf("list time entries of a period: %w", err)
	}
	return entries, nil
}
