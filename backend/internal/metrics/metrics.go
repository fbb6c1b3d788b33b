// Package metrics exposes Prometheus metrics.
package metrics

import (
	"net/http"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"tapshift/backend/internal/postgres"
)

// Metrics holds the metrics of one server.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New registers the request, connection pool, Go runtime and process metrics.
func New(db *postgres.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tapshift_db_connections_in_use", Help: "Pool connections that are acquired."},
		func() float64 { return float64(db.Stat().AcquiredConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "tapshift_db_wait_seconds_total", Help: "Time spent waiting for a pool connection."},
		func() float64 { return db.Stat().EmptyAcquireWaitTime().Seconds() })
	requestDuration := factory.NewHistogramVec(
		prometheus.HistogramOpts{Name: "tapshift_http_request_duration_seconds", Help: "Duration of HTTP requests."},
		[]string{"route", "status"})
	return &Metrics{registry: registry, requestDuration: requestDuration}
}

// MeasureRequests records each request under its route pattern, so that ids never become labels.
func (m *Metrics) MeasureRequests(mux *http.ServeMux) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		result := httpsnoop.CaptureMetrics(mux, w, r)
		m.requestDuration.WithLabelValues(r.Pattern, strconv.Itoa(result.Code)).Observe(result.Duration.Seconds())
	})
}

// NewHandler returns the handler of GET /metrics. It has no authentication: serve it on a private listener.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
