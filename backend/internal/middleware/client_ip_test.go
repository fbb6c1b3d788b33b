package middleware_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/middleware"
)

func TestGetClientIP_ForwardedHeader_IsBelievedOnlyFromTrustedProxies(t *testing.T) {
	testCases := []struct{ name, peer, forwardedFor, expected string }{
		{"untrusted peer", "203.0.113.9:4000", "198.51.100.1", "203.0.113.9"},
		{"trusted proxy", "10.0.0.1:4000", "198.51.100.1", "198.51.100.1"},
		{"two trusted proxies", "10.0.0.1:4000", "198.51.100.1, 10.0.0.2", "198.51.100.1"},
		{"value prepended by the client", "10.0.0.1:4000", "192.0.2.7, 198.51.100.1", "198.51.100.1"},
		{"malformed header", "10.0.0.1:4000", "unknown", "10.0.0.1"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodGet, "/", nil)
			request.RemoteAddr = testCase.peer
			request.Header.Set("X-Forwarded-For", testCase.forwardedFor)
			var clientIP string
			handler := middleware.AddRequestContext([]netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")},
				http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { clientIP = middleware.GetClientIP(r.Context()) }))

			handler.ServeHTTP(httptest.NewRecorder(), request)

			assert.Equal(t, testCase.expected, clientIP)
		})
	}
}
