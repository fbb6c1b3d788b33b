package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"tapshift/backend/internal/postgres"
)

const maintenanceDatabase = "postgres"

// openDatabase connects to databaseURL and migrates it. It creates the database if it is missing.
func openDatabase(ctx context.Context, databaseURL string, shouldReset bool) (*postgres.DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config := poolConfig.ConnConfig
	quotedName := pgx.Identifier{config.Database}.Sanitize()
	if shouldReset {
		if err := execMaintenance(ctx, config, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return nil, err
		}
	}
	db, err := postgres.Connect(ctx, databaseURL)
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == pgerrcode.InvalidCatalogName {
		if err := execMaintenance(ctx, config, "CREATE DATABASE "+quotedName); err != nil {
			return nil, err
		}
		db, err = postgres.Connect(ctx, databaseURL)
	}
	if err != nil {
		return nil, describeConnectError(config, err)
	}
	if err := db.Migrate(ctx); err != nil {
		db.Close()
		return nil, err
	}
	return db, nil
}

// execMaintenance runs a statement that cannot run inside the database it names.
func execMaintenance(ctx context.Context, config *pgx.ConnConfig, statement string) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = maintenanceDatabase
	conn, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return describeConnectError(config, err)
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

func describeConnectError(config *pgx.ConnConfig, err error) error {
	const example = "postgres://user:password@localhost:5432/tapshift_dev"
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError {
		return fmt.Errorf("PostgreSQL at %s:%d refused the connection: %s\nSet DATABASE_URL, for example %s",
			config.Host, config.Port, pgError.Message, example)
	}
	return fmt.Errorf("PostgreSQL is not reachable at %s:%d\nStart it, or set DATABASE_URL, for example %s\nCause: %w",
		config.Host, config.Port, example, err)
}
