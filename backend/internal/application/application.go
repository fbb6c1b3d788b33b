// Package application assembles the server. Each entry point hands it a database and its adapters.
package application

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"

	"golang.org/x/sync/errgroup"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/httpapi"
	"tapshift/backend/internal/jobs"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/metrics"
	"tapshift/backend/internal/middleware"
	"tapshift/backend/internal/platform"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/services"
	"tapshift/backend/internal/web"
)

// Options holds everything that differs between production, development and tests.
type Options struct {
	services.Options
	Now    calendar.Clock
	Logger *slog.Logger
	// AllowedOrigins lists the origins, besides the server's own, whose pages may open the live
	// WebSocket. Each is a host pattern for path.Match, such as "localhost:8082".
	AllowedOrigins []string
	// TrustedProxies lists the peers whose X-Forwarded-For header names the client for rate limits.
	TrustedProxies []netip.Prefix
}

// Application is the assembled server.
type Application struct {
	Services       *services.Services
	Handler        http.Handler
	MetricsHandler http.Handler
	hub            *live.Hub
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
	serverMetrics := metrics.New(db)
	handler := middleware.AddRequestContext(options.TrustedProxies, middleware.LogRequests(options.Logger, serverMetrics.MeasureRequests(mux)))
	return &Application{Services: allServices, Handler: handler, MetricsHandler: serverMetrics.NewHandler(), hub: hub}, nil
}

// RunWorkers runs the background work until ctx is cancelled.
func (a *Application) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Services.Jobs.Run(ctx) })
	group.Go(func() error { return a.Services.Live.Run(ctx) })
	group.Go(func() error { return a.hub.Run(ctx) })
	return group.Wait()
}
