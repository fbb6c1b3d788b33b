// Package web serves the web platform under /admin: html/template pages over the same services as
// the API. Handlers convert form text to typed values; the services authorize and validate.
package web

import (
	"errors"
	"net/http"
	"strings"
	"unicode/utf8"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/services"
)

const (
	homePath   = "/admin/"
	signInPath = "/admin/sign-in"

	maxFormBytes = 256 << 10

	contentSecurityPolicy = "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

var errMalformedRequest = apperror.New(apperror.Malformed, "malformed_request")

// handlerFunc responds to a request. An error that it returns is shown as an error page.
type handlerFunc func(c *requestContext) error

type site struct {
	*services.Services
	// usesHTTPS marks cookies as Secure.
	usesHTTPS bool
}

// RegisterRoutes adds the web platform to mux. publicURL is the address at which browsers reach the server.
func RegisterRoutes(mux *http.ServeMux, allServices *services.Services, publicURL string) {
	s := &site{Services: allServices, usesHTTPS: strings.HasPrefix(publicURL, "https://")}
	csrfProtection := http.NewCrossOriginProtection()
	csrfProtection.SetDenyHandler(s.serve(maxFormBytes, func(*requestContext) error { return apperror.ErrForbidden }))
	mux.Handle("GET /{$}", http.RedirectHandler(homePath, http.StatusFound))
	mux.Handle(homePath, addSecurityHeaders(csrfProtection.Handler(s.buildRouter())))
}

func addSecurityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
		w.Header().Set("Referrer-Policy", "same-origin") // A set-password URL holds a token.
		w.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r)
	})
}

// serve adapts handle to net/http. It parses the form and shows errors.
func (s *site) serve(maxBodyBytes int64, handle handlerFunc) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		c := &requestContext{Request: r, writer: w, localizer: i18n.FromContext(r.Context()), usesHTTPS: s.usesHTTPS}
		err := parseForm(r)
		if err == nil {
			err = handle(c)
		}
		if errors.Is(err, apperror.ErrUnauthenticated) {
			err = c.redirect(signInPath, "")
		}
		if err != nil {
			c.renderError(err)
		}
	})
}

// parseForm keeps a size error, whose message names the limit, and reports any other as malformed.
// It also refuses invalid UTF-8, which encoding/json would replace on its way to the database.
func parseForm(r *http.Request) error {
	if err := r.ParseForm(); err != nil {
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return err
		}
		return errMalformedRequest
	}
	for _, values := range r.PostForm {
		if !utf8.ValidString(strings.Join(values, " ")) {
			return errMalformedRequest
		}
	}
	return nil
}
