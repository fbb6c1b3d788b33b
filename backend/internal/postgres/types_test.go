package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

func TestUUIDCodec_ArrayArgument_MatchesTextForm(t *testing.T) {
	t.Parallel()
	id := uuid.New()

	assert.Equal(t, id.String(), testkit.QueryValue[string](testkit.NewServer(t), `SELECT ($1::uuid[])[1]::text`, []uuid.UUID{id}))
}

func TestUUIDCodec_NullableResults_ScansValueAndNil(t *testing.T) {
	t.Parallel()
	id := uuid.New()

	actual := testkit.QueryValue[[]*uuid.UUID](testkit.NewServer(t), `SELECT ARRAY[$1::text::uuid, NULL]`, id.String())

	assert.Equal(t, []*uuid.UUID{&id, nil}, actual)
}
