package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

func getMetrics(handler http.Handler) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder
}

func TestMetrics_RequestWithID_IsCountedUnderItsRoutePattern(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Staff.Get("/shifts/" + uuid.NewString())

	assert.Contains(t, getMetrics(fixture.MetricsHandler).Body.String(),
		`tapshift_http_request_duration_seconds_count{route="GET /shifts/{id}",status="404"} 1`)
}

func TestMetrics_PublicListener_DoesNotServeThem(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusNotFound, getMetrics(testkit.NewServer(t).Handler).Code)
}
