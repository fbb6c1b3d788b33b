package web

import (
	"net/url"

	"tapshift/backend/api"
)

func (s *site) showAccount(c *requestContext) error {
	f := c.newForm(url.Values{"locale": {c.localizer.Locale}})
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
	return c.redirect("/admin/account", "saved")
}
