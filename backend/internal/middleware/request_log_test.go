package middleware_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/middleware"
)

func captureRequestLog(request *http.Request) string {
	var output bytes.Buffer
	handler := middleware.LogRequests(slog.New(slog.NewTextHandler(&output, nil)), http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		http.Error(w, "secret-response", http.StatusConflict)
	}))
	handler.ServeHTTP(httptest.NewRecorder(), request)
	return output.String()
}

func TestLogRequests_AnyRequest_LogsMethodPathAndStatus(t *testing.T) {
	logged := captureRequestLog(httptest.NewRequest(http.MethodPost, "/time-entries", nil))

	assert.Contains(t, logged, "method=POST path=/time-entries status=409")
}

func TestLogRequests_SecretsInQueryHeadersAndBodies_LogsNone(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/admin/set-password?token=secret-query", strings.NewReader("secret-body"))
	request.Header.Set("Authorization", "Bearer secret-header")
	request.Header.Set("Cookie", "session=secret-cookie")

	assert.NotContains(t, captureRequestLog(request), "secret")
}
