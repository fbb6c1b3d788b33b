package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

func TestQueryRows_ReferenceFields_AreNotSharedBetweenRows(t *testing.T) {
	t.Parallel()
	type row struct {
		Number *int
		Labels []string
		Counts map[string]int
	}

	rows, err := postgres.QueryRows[row](t.Context(), testkit.NewServer(t).DB, `
		SELECT * FROM (VALUES (1, ARRAY['a'], '{"a": 1}'::json), (2, ARRAY['b'], '{"b": 2}'), (NULL, NULL, NULL)) AS sample (number, labels, counts)`)

	require.NoError(t, err)
	assert.Equal(t, []row{{new(1), []string{"a"}, map[string]int{"a": 1}}, {new(2), []string{"b"}, map[string]int{"b": 2}}, {}}, rows)
}
