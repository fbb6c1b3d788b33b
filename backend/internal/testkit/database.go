package testkit

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/postgres"
	"tapshift/backend/migrations"
)

const defaultAdminURL = "postgres://localhost:5432/postgres?sslmode=disable"

// CreateDatabase returns the URL of a new migrated database, which is dropped when the test passes.
// TEST_DATABASE_URL selects the PostgreSQL server; its user must be a superuser.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, schemaMigrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	admin, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultAdminURL))
	require.NoError(t, err)
	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: admin.Host, Port: strconv.Itoa(int(admin.Port)),
		User: admin.User, Password: url.QueryEscape(admin.Password), Database: admin.Database,
		Options: "sslmode=disable", ForceTerminateConnections: true,
	}, migrator)
	// Packages run in parallel, and PostgreSQL allows 100 connections by default.
	return instance.URL() + "&pool_max_conns=4"
}

// schemaMigrator builds pgtestdb's template with the server's own migration function.
type schemaMigrator struct{}

func (schemaMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (schemaMigrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	db, err := postgres.Connect(ctx, config.URL())
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Migrate(ctx)
}
