package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

func TestRouter_MissingRequiredField_NamesTheField(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/login", Body: testkit.Object{"email": "a@example.com"}})

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "malformed_request").Fields, "password")
}

func TestRouter_DateOutOfRange_NamesTheParameter(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	response := fixture.Staff.Get("/me/shifts?from=2026-10-12&to=9999-01-01")

	assert.Contains(t, response.RequireError(http.StatusBadRequest, "malformed_request").Fields, "to")
}

func TestRouter_BodyPastLimit_NamesTheLimit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	body := testkit.Object{"email": strings.Repeat("a", 300<<10), "password": "irrelevant"}

	response := server.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/login", Body: body})

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large").Message, "256 KiB")
}

func TestRouter_NULInText_ReturnsInvalidText(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.Send(testkit.Request{Method: http.MethodPost, Path: "/auth/login", Body: testkit.Object{"email": "a\x00b", "password": "irrelevant"}})

	response.RequireError(http.StatusUnprocessableEntity, "invalid_text")
}

func TestReadiness_DatabaseClosed_ReturnsUnavailable(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.DB.Close()

	assert.Equal(t, http.StatusServiceUnavailable, server.Send(testkit.Request{Method: http.MethodGet, Path: "/readyz"}).Status)
}

func TestRouter_LargeResponseAndGzipAccepted_CompressesBody(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/me", nil)
	request.Header = http.Header{"Authorization": {"Bearer " + fixture.Owner.SignIn().AccessToken}, "Accept-Encoding": {"gzip"}}
	recorder := httptest.NewRecorder()

	fixture.Handler.ServeHTTP(recorder, request)

	assert.Equal(t, "gzip", recorder.Header().Get("Content-Encoding"))
}
