package testkit

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
)

var loadRouter = sync.OnceValue(func() routers.Router { return must(gorillamux.NewRouter(must(api.LoadSpec()))) })

// Object is a JSON object in a request body.
type Object = map[string]any

// Request describes an API call.
type Request struct {
	Method string
	Path   string
	// Body is sent as it is if it is a []byte, and as JSON otherwise.
	Body        any
	Header      http.Header
	AccessToken string
}

func (r Request) encodeBody() io.Reader {
	body, isRaw := r.Body.([]byte)
	if !isRaw && r.Body != nil {
		body = must(json.Marshal(r.Body))
	}
	return bytes.NewReader(body)
}

func (r Request) buildHeader() http.Header {
	header := http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + r.AccessToken}}
	maps.Copy(header, r.Header)
	return header
}

// Response is the result of an API call.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Send performs request and fails the test if the response does not match the OpenAPI document.
func (s *Server) Send(request Request) Response {
	s.T.Helper()
	httpRequest := httptest.NewRequestWithContext(s.T.Context(), request.Method, request.Path, request.encodeBody())
	httpRequest.Header = request.buildHeader()
	recorder := httptest.NewRecorder()
	s.Handler.ServeHTTP(recorder, httpRequest)

	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: s.T}
	assert.NoError(s.T, validateResponse(httpRequest, response), "%s %s", request.Method, request.Path)
	return response
}

func validateResponse(request *http.Request, response Response) error {
	route, _, err := loadRouter().FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	})
}

// Send performs request as the user, in a new session so that moving the clock never expires it.
func (u *User) Send(request Request) Response {
	u.server.T.Helper()
	request.AccessToken = u.SignIn().AccessToken
	return u.server.Send(request)
}

// Get performs a GET as the user.
func (u *User) Get(path string) Response {
	return u.Send(Request{Method: http.MethodGet, Path: path})
}

// Post performs a POST as the user.
func (u *User) Post(path string, body any) Response {
	return u.Send(Request{Method: http.MethodPost, Path: path, Body: body})
}

// Put performs a PUT as the user.
func (u *User) Put(path string, body any) Response {
	return u.Send(Request{Method: http.MethodPut, Path: path, Body: body})
}

// Patch performs a PATCH as the user.
func (u *User) Patch(path string, body any) Response {
	return u.Send(Request{Method: http.MethodPatch, Path: path, Body: body})
}

// Delete performs a DELETE as the user.
func (u *User) Delete(path string) Response {
	return u.Send(Request{Method: http.MethodDelete, Path: path})
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d, response body: %s", r.Status, r.Body)
}

// RequireError fails the test unless the response has the expected status and error code.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code)
	require.NotContains(r.t, body.Message, "error.", "the message has no catalog entry")
	require.NotContains(r.t, body.Message, "<no value>", "the message lacks a parameter")
	return body
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
