package paging_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/paging"
)

func buildRows(rowCount int) []paging.Cursor {
	rows := make([]paging.Cursor, rowCount)
	for index := range rows {
		rows[index] = paging.Cursor{Time: time.Date(2026, time.October, 14, 12, 0, -index, 123456000, time.UTC), ID: uuid.New()}
	}
	return rows
}

func getCursor(row paging.Cursor) paging.Cursor { return row }

func TestSplitPage_ExactlyOnePage_HasNoNextCursor(t *testing.T) {
	items, nextCursor := paging.SplitPage(buildRows(paging.PageSize), getCursor)

	assert.Len(t, items, paging.PageSize)
	assert.Nil(t, nextCursor)
}

func TestSplitPage_MoreThanOnePage_NextCursorParsesToLastItem(t *testing.T) {
	items, nextCursor := paging.SplitPage(buildRows(paging.QueryLimit), getCursor)

	cursor, err := paging.ParseCursor(nextCursor)
	require.NoError(t, err)
	require.Len(t, items, paging.PageSize)
	assert.Equal(t, items[paging.PageSize-1], cursor)
}

func TestParseCursor_Nil_IsLaterThanEveryAcceptedInstant(t *testing.T) {
	cursor, err := paging.ParseCursor(nil)

	require.NoError(t, err)
	assert.Greater(t, cursor.Time.Year(), calendar.MaxYear)
}

func TestParseCursor_MalformedText_ReturnsInvalidCursor(t *testing.T) {
	for _, encoded := range []string{"", "2026-10-14T12:00:00Z", "2026-10-14T12:00:00Z_1", "today_" + uuid.NewString()} {
		_, err := paging.ParseCursor(&encoded)

		assert.EqualError(t, err, "invalid_cursor", encoded)
	}
}
