package audit_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

func buildRecord(fixture *testkit.Fixture) audit.Record {
	return audit.Record{
		OrgID: fixture.OrgID, ActorID: &fixture.Owner.ID, EntityType: "example", EntityID: "1", Action: "update",
		Before: map[string]int{"minutes": 1}, After: map[string]int{"minutes": 2}, CreatedAt: fixture.Now(),
	}
}

func TestWriteRecord_TransactionCommits_StoresBothVersionsAsJSON(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	require.NoError(t, fixture.DB.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		return audit.WriteRecord(t.Context(), tx, buildRecord(fixture))
	}))

	assert.Equal(t, []string{"1", "2"}, testkit.QueryValue[[]string](fixture.Server,
		`SELECT ARRAY[before->>'minutes', after->>'minutes'] FROM audit_log WHERE entity_type = 'example'`))
}

func TestWriteRecord_TransactionRollsBack_StoresNothing(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	require.Error(t, fixture.DB.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, audit.WriteRecord(t.Context(), tx, buildRecord(fixture)))
		return errors.New("a later statement failed")
	}))

	assert.Zero(t, testkit.QueryValue[int](fixture.Server, `SELECT count(*) FROM audit_log WHERE entity_type = 'example'`))
}

func TestAuditLog_UpdateDeleteOrTruncate_IsRejected(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	for _, statement := range []string{`UPDATE audit_log SET reason = 'edited'`, `DELETE FROM audit_log`, `TRUNCATE audit_log`} {
		_, err := fixture.DB.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "append-only", statement)
	}
}
