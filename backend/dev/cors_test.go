package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAllowPreviewOrigins_Preflight_AllowsOnlyLocalOrigins(t *testing.T) {
	for origin, expected := range map[string]string{
		"http://localhost:8082":         "http://localhost:8082",
		"http://127.0.0.1:9000":         "http://127.0.0.1:9000",
		"https://localhost.example.com": "",
	} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodOptions, "/me", nil)
		request.Header.Set("Origin", origin)
		recorder := httptest.NewRecorder()

		allowPreviewOrigins(http.NotFoundHandler()).ServeHTTP(recorder, request)

		assert.Equal(t, expected, recorder.Header().Get("Access-Control-Allow-Origin"), origin)
	}
}
