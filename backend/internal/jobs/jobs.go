// Package jobs runs background work on River, whose queue lives in PostgreSQL.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"tapshift/backend/internal/postgres"
)

const (
	workerCount     = 4
	startRetryDelay = time.Second
	stopTimeout     = 10 * time.Second
	// rescueDelay is how long a job of a killed process waits to run again. It exceeds River's one-minute job timeout.
	rescueDelay = 2 * time.Minute
)

// Queue inserts and runs jobs. Register every handler before calling Run.
type Queue struct {
	db      *postgres.DB
	client  *river.Client[pgx.Tx]
	workers *river.Workers
}

// NewQueue returns a Queue that is not yet running.
func NewQueue(db *postgres.DB, logger *slog.Logger) (*Queue, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(db.Pool), &river.Config{
		Logger:               logger,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
		RescueStuckJobsAfter: rescueDelay,
		Workers:              workers,
	})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	return &Queue{db: db, client: client, workers: workers}, nil
}

// RegisterHandler runs handle for each job with arguments of type T. A job is retried with backoff
// until handle returns nil, and may run more than once.
func RegisterHandler[T river.JobArgs](queue *Queue, handle func(context.Context, T) error) {
	river.AddWorker(queue.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[T]) error {
		return handle(ctx, job.Args)
	}))
}

// RegisterPeriodic runs handle at start and then every interval, on one replica. The schedule
// restarts with the process, so handle must be idempotent.
func RegisterPeriodic[T river.JobArgs](queue *Queue, args T, interval time.Duration, handle func(context.Context) error) {
	RegisterHandler(queue, func(ctx context.Context, _ T) error { return handle(ctx) })
	queue.client.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// Enqueue inserts a job that runs only if tx commits.
func (q *Queue) Enqueue(ctx context.Context, tx *postgres.Tx, args river.JobArgs) error {
	if _, err := q.client.InsertTx(ctx, tx.Tx, args, nil); err != nil {
		return fmt.Errorf("enqueue %s: %w", args.Kind(), err)
	}
	return nil
}

// EnqueueMany is Enqueue for several jobs, in one statement.
func (q *Queue) EnqueueMany(ctx context.Context, tx *postgres.Tx, argsList []river.JobArgs) error {
	if len(argsList) == 0 {
		return nil
	}
	params := make([]river.InsertManyParams, len(argsList))
	for index, args := range argsList {
		params[index].Args = args
	}
	if _, err := q.client.InsertManyTx(ctx, tx.Tx, params); err != nil {
		return fmt.Errorf("enqueue %d jobs: %w", len(params), err)
	}
	return nil
}

// Run works jobs until ctx is cancelled, then waits up to stopTimeout for running jobs.
func (q *Queue) Run(ctx context.Context) error {
	for {
		err := q.startClient(ctx)
		if err == nil {
			break
		}
		// River survives a database outage once it runs, but not one during its start.
		slog.WarnContext(ctx, "job queue could not start and is retrying", "error", err)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(startRetryDelay):
		}
	}
	<-ctx.Done()
	return q.stopClient(ctx)
}

// startClient fails if the database was lost at any time during the start. River can take a closed
// connection for a shutdown, and then reports success but never fetches a job.
func (q *Queue) startClient(ctx context.Context) error {
	probeConn, err := pgx.ConnectConfig(ctx, q.db.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer probeConn.Close(ctx)
	if err := q.client.Start(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	if err := probeConn.Ping(ctx); err != nil {
		return errors.Join(err, q.stopClient(ctx))
	}
	return nil
}

func (q *Queue) stopClient(ctx context.Context) error {
	stopContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), stopTimeout)
	defer cancel()
	return q.client.Stop(stopContext)
}
