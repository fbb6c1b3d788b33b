// Package paging implements keyset pagination for lists ordered by (timestamp, id) descending.
package paging

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
)

// PageSize is the number of items in a full page.
const PageSize = 50

// QueryLimit is the LIMIT for a page's query. The extra row shows whether a next page exists.
const QueryLimit = PageSize + 1

var errInvalidCursor = apperror.New(apperror.Malformed, "invalid_cursor")

// Cursor is the sort key of the previous page's last item. Query with `(created_at, id) < ($1, $2)`.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// ParseCursor decodes a nextCursor value. For nil it returns a Cursor that precedes every item.
func ParseCursor(encoded *string) (Cursor, error) {
	if encoded == nil {
		return Cursor{Time: time.Date(calendar.MaxYear+1, time.December, 31, 0, 0, 0, 0, time.UTC)}, nil
	}
	timeText, idText, _ := strings.Cut(*encoded, "_")
	instant, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return Cursor{}, errInvalidCursor
	}
	return Cursor{Time: instant, ID: id}, nil
}

// SplitPage cuts rows, queried with QueryLimit, to one page. nextCursor is nil on the last page.
func SplitPage[T any](rows []T, getCursor func(T) Cursor) (items []T, nextCursor *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	cursor := getCursor(rows[PageSize-1])
	return rows[:PageSize], new(cursor.Time.UTC().Format(time.RFC3339Nano) + "_" + cursor.ID.String())
}
