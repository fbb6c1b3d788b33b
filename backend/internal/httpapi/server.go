// Package httpapi serves the JSON API. Handlers decode, call a service and respond; each feature has one file.
package httpapi

import (
	"context"
	"net/http"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/services"
)

type server struct {
	*services.Services
}

// RegisterRoutes adds every operation of the OpenAPI document to mux.
func RegisterRoutes(mux *http.ServeMux, allServices *services.Services) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	// gzhttp leaves photos and responses under 1 KiB, which include every token, uncompressed.
	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return err
	}
	handler := api.NewStrictHandlerWithOptions(server{allServices}, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: WriteError,
	})
	api.HandlerWithOptions(handler, api.StdHTTPServerOptions{
		BaseRouter:       operationRouter{ServeMux: mux, spec: spec, auth: allServices.Auth, compress: compress},
		ErrorHandlerFunc: writeRequestError,
	})
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) { WriteError(w, r, apperror.ErrNotFound) })
	return nil
}

func (server) CheckHealth(context.Context, api.CheckHealthRequestObject) (api.CheckHealthResponseObject, error) {
	return api.CheckHealth200Response{}, nil
}

func (s server) CheckReadiness(ctx context.Context, _ api.CheckReadinessRequestObject) (api.CheckReadinessResponseObject, error) {
	if isReady := s.DB.Ping(ctx) == nil; !isReady {
		return api.CheckReadiness503Response{}, nil
	}
	return api.CheckReadiness200Response{}, nil
}
