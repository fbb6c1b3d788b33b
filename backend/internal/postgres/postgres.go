// Package postgres provides the connection pool, transactions and query helpers.
package postgres

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"tapshift/backend/internal/apperror"
)

// These apply unless the database URL sets pool_max_conns or connect_timeout.
const (
	// defaultPoolSize exceeds pgx's default of one per core, because a commit waits for the disk.
	defaultPoolSize       = 16
	defaultConnectTimeout = 10 * time.Second
)

// Querier runs SQL. *DB and *Tx implement it.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// DB is the connection pool.
type DB struct {
	*pgxpool.Pool
}

// Tx is a transaction that can defer work until it has committed.
type Tx struct {
	pgx.Tx
	commitCallbacks []func()
}

// Connect opens a pool on databaseURL and verifies that the database answers.
// Each configure function may change the pool's configuration.
func Connect(ctx context.Context, databaseURL string, configure ...func(*pgxpool.Config)) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultPoolSize
	}
	config.ConnConfig.ConnectTimeout = cmp.Or(config.ConnConfig.ConnectTimeout, defaultConnectTimeout)
	config.AfterConnect = registerTypes
	for _, apply := range configure {
		apply(config)
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &DB{pool}, nil
}

// RunInTransaction commits if run returns nil and rolls back otherwise.
// run must query through tx only: taking a second connection can exhaust the pool.
func (db *DB) RunInTransaction(ctx context.Context, run func(tx *Tx) error) error {
	tx := &Tx{}
	err := pgx.BeginFunc(ctx, db.Pool, func(pgxTx pgx.Tx) error {
		tx.Tx = pgxTx
		return run(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// AfterCommit registers callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// QueryRows scans each row into a T by column name; user_id matches the field UserID.
// Fields without a column keep their zero value. The result is never nil.
func QueryRows[T any](ctx context.Context, querier Querier, sql string, args ...any) ([]T, error) {
	rows, _ := querier.Query(ctx, sql, args...) // CollectRows returns the query's error.
	// pgx matches columns to fields for each row. Match them for the first, and reuse its scan targets.
	var buffer *T
	var targets []any
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (value T, err error) {
		if buffer == nil {
			buffer, err = pgx.RowToAddrOfStructByNameLax[T](scanTargetRecorder{row, &targets})
		} else {
			err = row.Scan(targets...)
		}
		value, *buffer = *buffer, value // Zero the buffer, so that rows share no slice or map.
		return value, err
	})
}

// scanTargetRecorder is a row that stores the arguments of Scan in targets.
type scanTargetRecorder struct {
	pgx.CollectableRow
	targets *[]any
}

func (r scanTargetRecorder) Scan(targets ...any) error {
	*r.targets = targets
	return r.CollectableRow.Scan(targets...)
}

// QueryRow is QueryRows for one row. It returns apperror.ErrNotFound if there is none.
func QueryRow[T any](ctx context.Context, querier Querier, sql string, args ...any) (T, error) {
	rows, _ := querier.Query(ctx, sql, args...)
	row, err := pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[T])
	if errors.Is(err, pgx.ErrNoRows) {
		return row, apperror.ErrNotFound
	}
	return row, err
}

// QueryColumn scans the only column of each row into a T. The result is never nil.
func QueryColumn[T any](ctx context.Context, querier Querier, sql string, args ...any) ([]T, error) {
	rows, _ := querier.Query(ctx, sql, args...)
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

// IsConstraintViolation reports whether err is a violation of the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.ConstraintName == constraintName
}
