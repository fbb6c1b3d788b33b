package web

import (
	"bytes"
	"cmp"
	"fmt"
	"io"
	"log/slog"
	"mime"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
)

const (
	sessionCookieName = "tapshift_session"
	noticeCookieName  = "tapshift_notice"
)

// requestContext is a request with its response writer and, after authentication, its user.
type requestContext struct {
	*http.Request
	writer    http.ResponseWriter
	localizer i18n.Localizer
	usesHTTPS bool
	actor     access.Actor
	// profile is nil on public pages.
	profile *api.Profile
}

// page is what a handler renders.
type page struct {
	// Template names a file in templates/pages.
	Template string
	Title    string
	Form     *form
	Data     any
	// BackPath is the target of the link above the title, if there is one.
	BackPath string
	// Status defaults to that of the form's error, or 200.
	Status int
}

// view is the data of every template.
type view struct {
	page
	formatter
	Locale  string
	Notice  string
	Actor   access.Actor
	Profile *api.Profile
	// Section is the first path segment below /admin, which selects the current navigation item.
	Section string
}

// setLocale overrides the browser's language. An empty locale keeps it.
func (c *requestContext) setLocale(locale string) {
	if locale != "" {
		c.Request = c.WithContext(i18n.WithPreference(c.Context(), locale))
		c.localizer = i18n.NewLocalizer(locale)
	}
}

func (c *requestContext) translate(key string) string { return c.localizer.Translate(key, nil) }

// getPathID returns the {id} of the route, or uuid.Nil, which matches no record, if it is malformed.
func (c *requestContext) getPathID() uuid.UUID {
	id, err := uuid.Parse(c.PathValue("id"))
	if err != nil {
		return uuid.Nil
	}
	return id
}

// buildPageURL returns the current URL with one query parameter replaced.
func (c *requestContext) buildPageURL(name string, value any) string {
	query := c.URL.Query()
	query.Set(name, fmt.Sprint(value))
	return c.URL.Path + "?" + query.Encode()
}

// render writes the page. If the form failed with an error that no input can fix, it returns that error instead.
func (c *requestContext) render(p page) error {
	if p.Form == nil {
		p.Form = c.newForm(nil)
	}
	if p.Form.fatalError != nil {
		return p.Form.fatalError
	}
	section, _, _ := strings.Cut(strings.TrimPrefix(c.URL.Path, homePath), "/")
	data := view{
		page: p, formatter: c.newFormatter(), Locale: c.localizer.Locale, Notice: c.consumeNotice(),
		Actor: c.actor, Profile: c.profile, Section: section,
	}
	var body bytes.Buffer
	if err := getTemplate(p.Template, c.localizer.Locale).Execute(&body, data); err != nil {
		return fmt.Errorf("render %s: %w", p.Template, err)
	}
	c.writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	c.writer.WriteHeader(cmp.Or(p.Status, p.Form.status, http.StatusOK))
	_, _ = body.WriteTo(c.writer) // A write fails only when the client has disconnected.
	return nil
}

// renderError shows err as a page. It logs and hides unexpected errors.
func (c *requestContext) renderError(err error) {
	appError := apperror.Classify(err)
	if appError.Kind == apperror.Internal && c.Context().Err() == nil {
		slog.ErrorContext(c.Context(), "request failed", "method", c.Method, "path", c.URL.Path, "error", err)
	}
	message := c.localizer.Render(appError.Message)
	if c.render(page{Template: "error", Title: c.translate("web.error.title"), Data: message, Status: int(appError.Kind)}) != nil {
		http.Error(c.writer, message, int(appError.Kind))
	}
}

// sendCSV responds with a file to download.
func (c *requestContext) sendCSV(fileName, content string) error {
	c.writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	c.writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	_, _ = io.WriteString(c.writer, content) // A write fails only when the client has disconnected.
	return nil
}

// redirect sends the browser to path, which then shows the message "web.notice.<notice>" once. notice may be empty.
func (c *requestContext) redirect(path, notice string) error {
	if notice != "" {
		c.setCookie(noticeCookieName, notice, 60)
	}
	http.Redirect(c.writer, c.Request, path, http.StatusSeeOther)
	return nil
}

func (c *requestContext) consumeNotice() string {
	notice := c.readCookie(noticeCookieName)
	if notice == "" {
		return ""
	}
	c.deleteCookie(noticeCookieName)
	return translateOr(c.localizer, "web.notice."+notice, "")
}

func (c *requestContext) readCookie(name string) string {
	cookie, err := c.Cookie(name)
	if err != nil {
		return ""
	}
	return cookie.Value
}

func (c *requestContext) setCookie(name, value string, maxAgeSeconds int) {
	http.SetCookie(c.writer, &http.Cookie{ //nolint:gosec // Secure follows the scheme of PUBLIC_URL.
		Name: name, Value: value, Path: "/admin", MaxAge: maxAgeSeconds,
		HttpOnly: true, Secure: c.usesHTTPS, SameSite: http.SameSiteLaxMode,
	})
}

func (c *requestContext) deleteCookie(name string) { c.setCookie(name, "", -1) }
