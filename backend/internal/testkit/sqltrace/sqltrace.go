// Package sqltrace records the SQL statements that a connection pool runs, for tests and the benchmark.
package sqltrace

import (
	"context"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tapshift/backend/internal/postgres"
)

// Statement is one executed statement. Each element of a pgx.Batch is a Statement.
type Statement struct {
	SQL  string
	Args []any
}

// Tracer implements pgx.QueryTracer and pgx.BatchTracer.
type Tracer struct {
	mutex       sync.Mutex
	isRecording bool
	statements  []Statement
}

// Connect is postgres.Connect with t as the pool's tracer.
func (t *Tracer) Connect(ctx context.Context, databaseURL string) (*postgres.DB, error) {
	return postgres.Connect(ctx, databaseURL, func(config *pgxpool.Config) { config.ConnConfig.Tracer = t })
}

// RecordStatements returns the statements that the pool ran during run.
func (t *Tracer) RecordStatements(run func()) []Statement {
	t.resetRecording(true)
	run()
	return t.resetRecording(false)
}

func (t *Tracer) resetRecording(isRecording bool) (recorded []Statement) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	recorded, t.statements, t.isRecording = t.statements, nil, isRecording
	return recorded
}

func (t *Tracer) addStatement(sql string, args []any) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.isRecording {
		t.statements = append(t.statements, Statement{SQL: sql, Args: args})
	}
}

// TraceQueryStart records a statement.
func (t *Tracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceQueryStartData) context.Context {
	t.addStatement(data.SQL, data.Args)
	return ctx
}

// TraceBatchQuery records a statement of a batch.
func (t *Tracer) TraceBatchQuery(_ context.Context, _ *pgx.Conn, data pgx.TraceBatchQueryData) {
	t.addStatement(data.SQL, data.Args)
}

// TraceQueryEnd does nothing.
func (*Tracer) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// TraceBatchStart does nothing.
func (*Tracer) TraceBatchStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceBatchStartData) context.Context {
	return ctx
}

// TraceBatchEnd does nothing.
func (*Tracer) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData) {}
