// Package web serves the web platform under /admin: html/template pages over the same services as
// the API. Handlers convert form text to typed values; the services authorize and validate.
package web

import (
	"errors"
	"net/http"
	"strings"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/services"
)

const (
	homePath   = "/admin/"
	signInPath = "/admin/sign-in"

	maxFormBytes = 256 << 10

	contentSecurityPolicy = "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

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
	csrfProtection.SetDenyHandler(s.servePublic(func(*requestContext) error { return apperror.ErrForbidden }))
	mux.Handle(homePath, addSecurityHeaders(csrfProtection.Handler(s.buildRouter())))
}

func (s *site) buildRouter() *http.ServeMux {
	router := http.NewServeMux()
	router.HandleFunc("GET /admin/static/{version}/{file...}", serveStaticFile)
	router.Handle(homePath, s.servePublic(func(*requestContext) error { return apperror.ErrNotFound }))

	router.Handle("GET "+signInPath, s.servePublic(s.showSignIn))
	router.Handle("POST "+signInPath, s.servePublic(s.signIn))
	router.Handle("GET /admin/forgot-password", s.servePublic(s.showForgotPassword))
	router.Handle("POST /admin/forgot-password", s.servePublic(s.requestPasswordReset))
	router.Handle("GET "+auth.SetPasswordPath, s.servePublic(s.showSetPassword))
	router.Handle("POST "+auth.SetPasswordPath, s.servePublic(s.setPassword))
	return router
}

func addSecurityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
		w.Header().Set("Referrer-Policy", "same-origin") // A set-password URL holds a token.
		w.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r)
	})
}

// servePublic adapts a handler that needs no session.
func (s *site) servePublic(handle handlerFunc) http.Handler {
	return s.serve(maxFormBytes, handle)
}

func (s *site) serve(maxBodyBytes int64, handle handlerFunc) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
		c := &requestContext{Request: r, writer: w, localizer: i18n.FromContext(r.Context()), usesHTTPS: s.usesHTTPS}
		err := r.ParseForm()
		if err != nil {
			err = classifyBodyError(err)
		} else {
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

// classifyBodyError keeps a size error, whose message names the limit, and reports any other as malformed.
func classifyBodyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	return apperror.New(apperror.Malformed, "malformed_request")
}
