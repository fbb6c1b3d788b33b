// Package middleware holds the HTTP middleware that the API and the web platform share.
package middleware

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/felixge/httpsnoop"

	"tapshift/backend/internal/i18n"
)

type clientIPKey struct{}

// AddRequestContext stores the client's IP address and language preference in the request's context.
func AddRequestContext(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx := context.WithValue(r.Context(), clientIPKey{}, resolveClientIP(r, trustedProxies))
		ctx = i18n.WithPreference(ctx, r.Header.Get("Accept-Language"))
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// GetClientIP returns the address that AddRequestContext stored.
func GetClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey{}).(string)
	return clientIP
}

// LogRequests logs one line per request. It omits the query, headers and body, which can hold
// tokens and coordinates.
func LogRequests(logger *slog.Logger, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		metrics := httpsnoop.CaptureMetrics(next, w, r)
		logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("method", r.Method), slog.String("path", r.URL.Path),
			slog.Int("status", metrics.Code), slog.Duration("duration", metrics.Duration))
	})
}
