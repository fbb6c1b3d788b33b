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
)

const shutdownTimeout = 15 * time.Second

// Serve runs the HTTP server and the workers until ctx is cancelled, then lets running requests finish.
// An empty metricsAddress disables the metrics listener.
func (a *Application) Serve(ctx context.Context, listenAddress, metricsAddress string) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunWorkers(ctx) })
	group.Go(func() error { return serveHTTP(ctx, "api", listenAddress, a.Handler) })
	if metricsAddress != "" {
		group.Go(func() error { return serveHTTP(ctx, "metrics", metricsAddress, a.MetricsHandler) })
	}
	return group.Wait()
}

func serveHTTP(ctx context.Context, listenerName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("open the %s listener: %w", listenerName, err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute, // Photo uploads arrive over weak mobile connections.
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
	slog.InfoContext(ctx, "listening", "listener", listenerName, "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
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
