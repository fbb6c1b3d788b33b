package httpapi

import (
	"context"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/auth"
)

const maxJSONBodyBytes = 256 << 10

type actorKey struct{}

// getActor returns the authenticated user of an operation that requires authentication.
func getActor(ctx context.Context) access.Actor {
	actor, _ := ctx.Value(actorKey{}).(access.Actor)
	return actor
}

// operationRouter receives the generated routes, and puts authentication and a check of the request's
// shape before each. The generated server does neither. Authorization is left to the services.
type operationRouter struct {
	*http.ServeMux
	spec     *openapi3.T
	auth     *auth.Service
	compress func(http.Handler) http.HandlerFunc
}

// HandleFunc implements api.ServeMux.
func (o operationRouter) HandleFunc(pattern string, handle func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := o.spec.Paths.Value(path)
	route := &routers.Route{Spec: o.spec, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}
	isPublic := route.Operation.Security != nil && len(*route.Operation.Security) == 0
	handleCompressed := o.compress(http.HandlerFunc(handle))

	o.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		if !isPublic {
			actor, err := o.auth.Authenticate(r.Context(), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
			if err != nil {
				WriteError(w, r, err)
				return
			}
			r = r.WithContext(context.WithValue(r.Context(), actorKey{}, actor))
		}
		if err := validateShape(w, r, route); err != nil {
			writeRequestError(w, r, err)
			return
		}
		appendMultipartEpilogue(r)
		handleCompressed(w, r)
	})
}

// validateShape checks required fields, types and enumerations. A multipart body is left to its
// handler, which streams it under its own limits.
func validateShape(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	requestBody := route.Operation.RequestBody
	hasJSONBody := requestBody != nil && requestBody.Value.Content.Get("application/json") != nil
	if hasJSONBody {
		r.Body = http.MaxBytesReader(w, r.Body, maxJSONBodyBytes)
	}
	input := &openapi3filter.RequestValidationInput{
		Request: r, Route: route, PathParams: map[string]string{},
		Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, parameter := range route.Operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInPath {
			input.PathParams[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return err
		}
	}
	if !hasJSONBody {
		return nil
	}
	return openapi3filter.ValidateRequestBody(r.Context(), input, requestBody.Value)
}

// appendMultipartEpilogue makes a truncated multipart body an error. multipart.Reader returns io.EOF
// both after the closing delimiter and for a body that ends within a part's headers. An empty line is
// ignored in the first case; in the second it ends the headers, and reading the part then fails.
func appendMultipartEpilogue(r *http.Request) {
	if strings.HasPrefix(strings.ToLower(r.Header.Get("Content-Type")), "multipart/") {
		r.Body = io.NopCloser(io.MultiReader(r.Body, strings.NewReader("\r\n\r\n"))) // The server closes the original body.
	}
}
