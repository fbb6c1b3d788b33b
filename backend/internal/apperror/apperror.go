// Package apperror defines the errors that users see. Any other error is logged and hidden.
package apperror

import (
	"errors"
	"maps"
	"net/http"
	"slices"

	"tapshift/backend/internal/i18n"
)

// Kind classifies an Error. Its value is the HTTP status.
type Kind int

// The kinds of Error.
const (
	Malformed       Kind = http.StatusBadRequest
	Unauthenticated Kind = http.StatusUnauthorized
	Forbidden       Kind = http.StatusForbidden
	NotFound        Kind = http.StatusNotFound
	Conflict        Kind = http.StatusConflict
	TooLarge        Kind = http.StatusRequestEntityTooLarge
	Invalid         Kind = http.StatusUnprocessableEntity
	RateLimited     Kind = http.StatusTooManyRequests
	Internal        Kind = http.StatusInternalServerError
	Unavailable     Kind = http.StatusServiceUnavailable
)

// Errors shared by every feature.
var (
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated")
	ErrForbidden       = New(Forbidden, "forbidden")
	ErrNotFound        = New(NotFound, "not_found")
	ErrStaleVersion    = New(Conflict, "stale_version")
	ErrInternal        = New(Internal, "internal")
)

// Error is a coded refusal. The With methods return copies, so package-level values stay unchanged.
type Error struct {
	Kind    Kind
	Code    string
	Message i18n.Message
	// Fields maps a request field's JSON path to its error.
	Fields map[string]i18n.Message
	// Details is sent to the client as JSON, for example the current state after a stale write.
	Details any
}

// New returns an Error whose message has the key "error.<code>".
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code, Message: i18n.Message{Key: "error." + code}}
}

// NewFieldErrors returns a validation error whose message is that of the first field by name.
// fields must not be empty.
func NewFieldErrors(fields map[string]i18n.Message) *Error {
	firstField := slices.Min(slices.Collect(maps.Keys(fields)))
	return &Error{Kind: Invalid, Code: "validation_failed", Message: fields[firstField], Fields: fields}
}

func (e *Error) Error() string { return e.Code }

// Is matches errors by code, so errors.Is sees through the With methods.
func (e *Error) Is(target error) bool {
	var other *Error
	return errors.As(target, &other) && other.Code == e.Code
}

// WithParams sets the values of the message's placeholders.
func (e *Error) WithParams(params i18n.Params) *Error {
	clone := *e
	clone.Message.Params = params
	return &clone
}

// WithField also reports the message beside the named request field. Call it after WithParams.
func (e *Error) WithField(field string) *Error {
	clone := *e
	clone.Fields = map[string]i18n.Message{field: e.Message}
	return &clone
}

// WithDetails attaches data for the client.
func (e *Error) WithDetails(details any) *Error {
	clone := *e
	clone.Details = details
	return &clone
}
