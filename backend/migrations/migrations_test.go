package migrations_test

import (
	"fmt"
	"os"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
	"tapshift/backend/migrations"
)

// schemaVersionsByRelease holds the last migration of each release. Each has a file testdata/rows_<release>.sql.
var schemaVersionsByRelease = map[string]uint{"0.1.0": 11, "0.2.0": 13}

type table struct {
	Name string
	// ColumnList is quoted and comma-separated.
	ColumnList string
}

func connect(t *testing.T, databaseURL string) *postgres.DB {
	t.Helper()
	db, err := postgres.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

// createReleasedDatabase returns a database with the schema and the sample rows of release.
func createReleasedDatabase(t *testing.T, release string) *postgres.DB {
	t.Helper()
	db := connect(t, testkit.CreateEmptyDatabase(t))
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*db.Config().ConnConfig), &migratepgx.Config{})
	require.NoError(t, err)
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	require.NoError(t, err)
	require.NoError(t, migrator.Migrate(schemaVersionsByRelease[release]))
	insertStatements, err := os.ReadFile("testdata/rows_" + release + ".sql")
	require.NoError(t, err)
	_, err = db.Exec(t.Context(), string(insertStatements))
	require.NoError(t, err)
	return db
}

func listTables(t *testing.T, db *postgres.DB) []table {
	t.Helper()
	tables, err := postgres.QueryRows[table](t.Context(), db, `
		SELECT table_name::text AS name, string_agg(quote_ident(column_name), ', ') AS column_list FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name <> 'schema_migrations' GROUP BY table_name`)
	require.NoError(t, err)
	require.NotEmpty(t, tables)
	return tables
}

// readRows returns the rows of each table as JSON. It reads only the listed columns, so a migration may add others.
func readRows(t *testing.T, db *postgres.DB, tables []table) map[string][]string {
	t.Helper()
	rowsByTable := map[string][]string{}
	for _, current := range tables {
		rows, err := postgres.QueryColumn[string](t.Context(), db,
			fmt.Sprintf(`SELECT to_jsonb(selected)::text FROM (SELECT %s FROM %s) AS selected ORDER BY 1`, current.ColumnList, current.Name))
		require.NoError(t, err)
		require.NotEmpty(t, rows, "table %s has no rows", current.Name)
		rowsByTable[current.Name] = rows
	}
	return rowsByTable
}

func TestMigrate_ReleasedDatabase_KeepsEveryValue(t *testing.T) {
	for release := range schemaVersionsByRelease {
		t.Run(release, func(t *testing.T) {
			t.Parallel()
			db := createReleasedDatabase(t, release)
			tables := listTables(t, db)
			expected := readRows(t, db, tables)

			require.NoError(t, db.Migrate(t.Context()))

			assert.Equal(t, expected, readRows(t, db, tables))
		})
	}
}

func TestMigrate_ExistingSessions_MarksOnlyAppUsers(t *testing.T) {
	t.Parallel()
	db := createReleasedDatabase(t, "0.1.0")

	require.NoError(t, db.Migrate(t.Context()))

	emails, err := postgres.QueryColumn[string](t.Context(), db, `SELECT email FROM users WHERE has_used_app`)
	require.NoError(t, err)
	assert.Equal(t, []string{"lucja@example.com"}, emails)
}

func TestMigrate_AuditedMoveAndDeactivation_RestoresVenueHistory(t *testing.T) {
	t.Parallel()
	db := createReleasedDatabase(t, "0.1.0")
	_, err := db.Exec(t.Context(), `
		WITH changes (action, before, after, created_at) AS (VALUES
			('update', jsonb_build_object('venueIds', ARRAY(SELECT id FROM venues WHERE name = 'Corner Café')),
				jsonb_build_object('venueIds', ARRAY(SELECT id FROM venues WHERE name = 'Harbor Bar')), '2026-10-02 09:00Z'),
			('deactivate', NULL, NULL, '2026-10-05 09:00Z'),
			('reactivate', NULL, NULL, '2026-10-09 09:00Z'))
		INSERT INTO audit_log (org_id, entity_type, entity_id, action, before, after, created_at)
		SELECT org_id, 'user', id, action, before, after, changes.created_at::timestamptz FROM users, changes
		WHERE email = 'lucja@example.com' ORDER BY changes.created_at`)
	require.NoError(t, err)

	require.NoError(t, db.Migrate(t.Context()))

	history, err := postgres.QueryColumn[string](t.Context(), db, `
		SELECT concat_ws(' ', through_date, (SELECT name FROM venues WHERE id = ANY(venue_ids))) FROM user_venue_history ORDER BY through_date`)
	require.NoError(t, err)
	assert.Equal(t, []string{"2026-10-02 Corner Café", "2026-10-05 Harbor Bar", "2026-10-09"}, history)
}

func TestMigrate_AuditedAbsence_IsMarkedAsRecorded(t *testing.T) {
	t.Parallel()
	db := createReleasedDatabase(t, "0.1.0")
	_, err := db.Exec(t.Context(), `
		INSERT INTO audit_log (org_id, entity_type, entity_id, action, created_at)
		SELECT org_id, 'dayOff', id, 'record', created_at FROM day_off_requests`)
	require.NoError(t, err)

	require.NoError(t, db.Migrate(t.Context()))

	flags, err := postgres.QueryColumn[bool](t.Context(), db, `SELECT is_recorded FROM day_off_requests`)
	require.NoError(t, err)
	assert.Equal(t, []bool{true}, flags)
}

func TestSchema_ForeignKeyToDeletableRow_HasIndex(t *testing.T) {
	t.Parallel()
	// The referenced tables from which the server deletes rows.
	parentTables := []string{"positions", "sessions", "shifts"}

	unindexedKeys, err := postgres.QueryColumn[string](t.Context(), connect(t, testkit.CreateDatabase(t)), `
		SELECT conname::text FROM pg_constraint
		WHERE contype = 'f' AND confrelid::regclass::text = ANY($1)
			AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL)`, parentTables)

	require.NoError(t, err)
	assert.Empty(t, unindexedKeys)
}
