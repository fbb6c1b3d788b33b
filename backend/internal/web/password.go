package web

import (
	"errors"
	"net/http"

	"tapshift/backend/api"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/middleware"
)

type passwordSavedData struct {
	auth.LinkAccount
	StoreLinks []auth.StoreLink
}

func (s *site) showForgotPassword(c *requestContext) error { return renderForgotPassword(c, nil) }

func (s *site) requestPasswordReset(c *requestContext) error {
	f := c.newForm(c.PostForm)
	request := api.ForgotPasswordRequest{Email: f.Get("email")}
	f.addError(s.Auth.RequestPasswordReset(c.Context(), request, middleware.GetClientIP(c.Context())))
	if f.HasErrors() {
		return renderForgotPassword(c, f)
	}
	return c.render(page{Template: "reset_requested", Title: c.translate("web.forgot.sentTitle"), Form: f})
}

func renderForgotPassword(c *requestContext, f *form) error {
	return c.render(page{Template: "forgot_password", Title: c.translate("web.forgot.title"), Form: f})
}

// requirePasswordLink finds the account of the request's token before handle, and switches to its
// language. It offers a new link in place of an unusable one.
func (s *site) requirePasswordLink(handle func(*requestContext, auth.LinkAccount) error) handlerFunc {
	return func(c *requestContext) error {
		account, err := s.Auth.FindLinkAccount(c.Context(), c.FormValue("token"))
		if errors.Is(err, auth.ErrInvalidPasswordToken) {
			f := c.newForm(nil)
			f.addError(err)
			return c.render(page{Template: "forgot_password", Title: c.translate("web.forgot.newLinkTitle"), Form: f, Status: http.StatusGone})
		}
		if err != nil {
			return err
		}
		c.setLocale(account.Locale)
		return handle(c, account)
	}
}

func (s *site) showSetPassword(c *requestContext, account auth.LinkAccount) error {
	return renderSetPassword(c, account, c.newForm(c.Form))
}

func (s *site) setPassword(c *requestContext, account auth.LinkAccount) error {
	f := c.newForm(c.PostForm)
	f.addError(s.Auth.SetPassword(c.Context(), f.Get("token"), f.Get("newPassword")))
	if f.HasErrors() {
		return renderSetPassword(c, account, f)
	}
	data := passwordSavedData{LinkAccount: account, StoreLinks: s.Auth.ListStoreLinks()}
	return c.render(page{Template: "password_saved", Title: c.translate("web.password.savedTitle"), Data: data})
}

func renderSetPassword(c *requestContext, account auth.LinkAccount, f *form) error {
	return c.render(page{Template: "set_password", Title: c.translate("web.password.title"), Form: f, Data: account})
}
