package web

import (
	"tapshift/backend/api"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/middleware"
)

// requireSession authenticates the request before handle and switches to the user's language.
func (s *site) requireSession(handle handlerFunc) handlerFunc {
	return func(c *requestContext) error {
		actor, err := s.Auth.AuthenticateWebSession(c.Context(), c.readCookie(sessionCookieName))
		if err != nil {
			return err
		}
		profile, err := s.Organization.GetProfile(c.Context(), actor)
		if err != nil {
			return err
		}
		c.actor, c.profile = actor, &profile
		if profile.Locale != nil {
			c.setLocale(string(*profile.Locale))
		}
		return handle(c)
	}
}

// requireOwner hides a page whose actions the services would refuse to a manager.
func requireOwner(handle handlerFunc) handlerFunc {
	return func(c *requestContext) error {
		if err := c.actor.RequireOwner(); err != nil {
			return err
		}
		return handle(c)
	}
}

func (s *site) signOut(c *requestContext) error {
	if err := s.Auth.EndWebSession(c.Context(), c.actor); err != nil {
		return err
	}
	c.deleteCookie(sessionCookieName)
	return c.redirect(signInPath, "")
}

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
