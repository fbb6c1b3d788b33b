// Package testkit runs the whole server on a real PostgreSQL database for tests.
package testkit

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tapshift/backend/internal/application"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/mail"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/services"
	"tapshift/backend/internal/storage"
	"tapshift/backend/internal/testkit/sqltrace"
)

// WaitTimeout bounds how long a test waits for background work.
const WaitTimeout = 90 * time.Second

// Server is an application with its own database and a clock that only the test moves.
type Server struct {
	*application.Application
	T           testing.TB
	DB          *postgres.DB
	DatabaseURL string
	now         atomic.Pointer[time.Time]
	mailbox     mailbox
	tracer      sqltrace.Tracer
}

// NewServer returns a Server whose clock reads Wednesday 2026-10-14 12:00 in Europe/Berlin.
// Each configure function may replace options before the application is assembled.
func NewServer(t testing.TB, configure ...func(*application.Options)) *Server {
	t.Helper()
	server := &Server{T: t, DatabaseURL: CreateDatabase(t), mailbox: make(mailbox, 100)}
	server.SetNow(ParseInstant("2026-10-14 12:00"))

	var err error
	server.DB, err = server.tracer.Connect(t.Context(), server.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(server.DB.Close)

	photoStore, err := storage.NewDiskStore(t.TempDir())
	require.NoError(t, err)

	options := application.Options{
		Options: services.Options{
			Auth:       auth.Config{TokenSecret: t.Name(), PublicURL: "https://tapshift.example", PasswordHashCost: bcrypt.MinCost},
			MailSender: server.mailbox,
			PhotoStore: photoStore,
		},
		Now:    server.Now,
		Logger: slog.New(slog.DiscardHandler),
	}
	for _, apply := range configure {
		apply(&options)
	}
	server.Application, err = application.New(server.DB, options)
	require.NoError(t, err)
	return server
}

// Now returns the server's current time.
func (s *Server) Now() time.Time { return *s.now.Load() }

// SetNow moves the server's clock.
func (s *Server) SetNow(now time.Time) { s.now.Store(&now) }

// AdvanceClock moves the server's clock forward.
func (s *Server) AdvanceClock(duration time.Duration) { s.SetNow(s.Now().Add(duration)) }

// StartWorkers runs jobs and live updates until the test ends.
func (s *Server) StartWorkers() {
	stopped := make(chan error)
	go func() { stopped <- s.RunWorkers(s.T.Context()) }()
	s.T.Cleanup(func() { assert.NoError(s.T, <-stopped) })
}

// Exec runs SQL that arranges a test.
func (s *Server) Exec(sql string, args ...any) {
	s.T.Helper()
	_, err := s.DB.Exec(s.T.Context(), sql, args...)
	require.NoError(s.T, err)
}

// QueryValue returns the single value that sql selects.
func QueryValue[T any](s *Server, sql string, args ...any) T {
	s.T.Helper()
	var value T
	require.NoError(s.T, s.DB.QueryRow(s.T.Context(), sql, args...).Scan(&value))
	return value
}

// CountQueries returns the number of statements that the server runs during run.
func (s *Server) CountQueries(run func()) int { return len(s.tracer.RecordStatements(run)) }

// WaitForMail returns the next e-mail that the server sends.
func (s *Server) WaitForMail() mail.Message {
	s.T.Helper()
	select {
	case message := <-s.mailbox:
		return message
	case <-time.After(WaitTimeout):
		s.T.Fatal("no e-mail was sent; a job needs StartWorkers")
		return mail.Message{}
	}
}

type mailbox chan mail.Message

func (m mailbox) Send(_ context.Context, message mail.Message) error {
	m <- message
	return nil
}
