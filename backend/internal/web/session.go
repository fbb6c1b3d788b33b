package web

import (
	"tapshift/backend/api"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/middleware"
)

func (s *site) showSignIn(c *requestContext) error { return renderSignIn(c, nil) }

func (s *site) signIn(c *requestContext) error {
	f := c.newForm(c.PostForm)
	request := api.SignInRequest{Email: f.Get("email"), Password: f.Get("password")}
	token, err := s.Auth.StartWebSession(c.Context(), request, middleware.GetClientIP(c.Context()))
	if err != nil {
		f.addError(err)
		return renderSignIn(c, f)
	}
	c.setCookie(sessionCookieName, token, int(auth.WebSessionLifetime.Seconds()))
	return c.redirect(homePath, "")
}

func renderSignIn(c *requestContext, f *form) error {
	return c.render(page{Template: "sign_in", Title: c.translate("web.signIn.title"), Form: f})
}
