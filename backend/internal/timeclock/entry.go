package timeclock

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/postgres"
)

// selectEntrySQL yields the columns of api.TimeEntry; the time_entries table has the alias "entry".
const selectEntrySQL = `
	SELECT entry.id, entry.client_id, entry.user_id, users.display_name AS user_name,
		entry.venue_id, venues.name AS venue_name, entry.shift_id,
		shifts.start_at AS shift_start_at, shifts.end_at AS shift_end_at, positions.name AS position_name,
		entry.work_date, entry.clock_in_at, entry.clock_in_distance_m, entry.clock_in_accuracy_m, entry.clock_in_synced_at,
		entry.clock_out_at, entry.clock_out_distance_m, entry.clock_out_accuracy_m, entry.clock_out_synced_at,
		entry.status, entry.flags, entry.corrected_by, entry.correction_reason, entry.version
	FROM time_entries entry
	JOIN users ON users.id = entry.user_id
	JOIN venues ON venues.id = entry.venue_id
	LEFT JOIN shifts ON shifts.id = entry.shift_id
	LEFT JOIN positions ON positions.id = shifts.position_id`

// LoadEntry returns one entry of the organization. The caller authorizes access to it.
func LoadEntry(ctx context.Context, querier postgres.Querier, orgID, entryID uuid.UUID) (api.TimeEntry, error) {
	entry, err := postgres.QueryRow[api.TimeEntry](ctx, querier,
		selectEntrySQL+` WHERE entry.org_id = $1 AND entry.id = $2`, orgID, entryID)
	if err != nil {
		return api.TimeEntry{}, fmt.Errorf("read time entry: %w", err)
	}
	return entry, nil
}
