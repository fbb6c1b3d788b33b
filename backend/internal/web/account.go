package web

import (
	"net/url"

	"tapshift/backend/api"
	"tapshift/backend/internal/middleware"
)

const accountPath = "/admin/account"

func (s *site) showAccount(c *requestContext) error { return renderAccount(c, c.newForm(nil)) }

func renderAccount(c *requestContext, f *form) error {
	f.setDefaults(url.Values{"locale": {c.localizer.Locale}})
	return c.render(page{Template: "account", Title: c.actor.DisplayName, Form: f})
}

func (s *site) updateLanguage(c *requestContext) error {
	locale := api.Locale(c.PostForm.Get("locale"))
	if !locale.Valid() {
		return errMalformedRequest
	}
	if _, err := s.Organization.UpdateProfile(c.Context(), c.actor, api.UpdateProfileRequest{Locale: &locale}); err != nil {
		return err
	}
	return c.redirect(accountPath, "saved")
}

func (s *site) sendOwnPasswordLink(c *requestContext) error {
	f := c.newForm(nil)
	request := api.ForgotPasswordRequest{Email: c.profile.Email}
	f.addError(s.Auth.RequestPasswordReset(c.Context(), request, middleware.GetClientIP(c.Context())))
	if f.HasErrors() {
		return renderAccount(c, f)
	}
	return c.redirect(accountPath, "linkSent")
}
