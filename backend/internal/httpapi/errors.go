package httpapi

import (
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
)

var errMalformedRequest = apperror.New(apperror.Malformed, "malformed_request")

// WriteError is the one mapping from errors to API responses. It logs and hides unexpected errors.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	appError := apperror.Classify(err)
	if appError.Kind == apperror.Internal && r.Context().Err() == nil {
		slog.ErrorContext(r.Context(), "request failed", "method", r.Method, "path", r.URL.Path, "error", err)
	}
	localizer := i18n.FromContext(r.Context())
	body := api.ErrorBody{
		Code: appError.Code, Message: localizer.Render(appError.Message), Details: appError.Details, Fields: map[string]string{},
	}
	for field, message := range appError.Fields {
		body.Fields[field] = localizer.Render(message)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(int(appError.Kind))
	_ = json.NewEncoder(w).Encode(body) // A write fails only when the client has disconnected.
}

// writeRequestError responds to a request that could not be decoded, naming the field if it is known.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		WriteError(w, r, err)
		return
	}
	if field := findInvalidField(err); field != "" {
		WriteError(w, r, errMalformedRequest.WithField(field))
		return
	}
	WriteError(w, r, errMalformedRequest)
}

func findInvalidField(err error) string {
	if requestError, matches := errors.AsType[*openapi3filter.RequestError](err); matches && requestError.Parameter != nil {
		return requestError.Parameter.Name
	}
	if schemaError, matches := errors.AsType[*openapi3.SchemaError](err); matches {
		return strings.Join(schemaError.JSONPointer(), ".")
	}
	if formatError, matches := errors.AsType[*api.InvalidParamFormatError](err); matches {
		return formatError.ParamName
	}
	return ""
}
