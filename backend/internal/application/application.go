// Package application assembles the server. Each entry point hands it a database and its adapters.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/httpapi"
	"tapshift/backend/internal/jobs"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/middleware"
	"tapshift/backend/internal/platform"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/services"
	"tapshift/backend/internal/web"
)

const shutdownTimeout = 15 * time.Second

// Options holds everything that differs between production, development and tests.
type Options struct {
	services.Options
	Now    calendar.Clock
	Logger *slog.Logger
	// AllowedOrigins lists the origins, besides the server's own, whose pages may open the live
	// WebSocket. Each is a host pattern for path.Match, such as "localhost:8082".
	AllowedOrigins []string
}

// Application is the assembled server.
type Application struct {
	Services *services.Services
	Handler  http.Handler
	hub      *live.Hub
}

// New assembles the server on a migrated database. It starts nothing.
func New(db *postgres.DB, options Options) (*Application, error) {
	queue, err := jobs.NewQueue(db, options.Logger)
	if err != nil {
		return nil, err
	}
	dependencies := platform.Dependencies{DB: db, Now: options.Now, Jobs: queue, Live: live.NewPublisher(db)}
	allServices, err := services.New(dependencies, options.Options)
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	if err := httpapi.RegisterRoutes(mux, allServices); err != nil {
		return nil, err
	}
	web.RegisterRoutes(mux, allServices, options.Auth.PublicURL)
	hub := live.NewHub(db, allServices.Auth, live.HubConfig{AllowedOrigins: options.AllowedOrigins})
	mux.Handle("GET /live", hub)
	handler := middleware.AddRequestContext(middleware.LogRequests(options.Logger, mux))
	return &Application{Services: allServices, Handler: handler, hub: hub}, nil
}

// RunWorkers runs the background work until ctx is cancelled.
func (a *Application) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Services.Jobs.Run(ctx) })
	group.Go(func() error { return a.Services.Live.Run(ctx) })
	group.Go(func() error { return a.hub.Run(ctx) })
	return group.Wait()
}

// Serve runs the HTTP server and the workers until ctx is cancelled, then lets running requests finish.
func (a *Application) Serve(ctx context.Context, listenAddress string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", listenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDR: %w", err)
	}
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute, // Photo uploads arrive over weak mobile connections.
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunWorkers(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}
