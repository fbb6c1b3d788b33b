package web_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/testkit"
)

func issueResetPath(f *testkit.Fixture, user *testkit.User) string {
	link, err := f.Services.Auth.IssueResetLink(f.T.Context(), user.Email)
	require.NoError(f.T, err)
	return strings.TrimPrefix(link, siteURL)
}

func submitNewPassword(b *browser, linkPath, password string) webPage {
	token := b.get(linkPath).getFieldValue("token")
	return b.post(auth.SetPasswordPath, url.Values{"token": {token}, "newPassword": {password}})
}

func TestSetPassword_StaffLink_AllowsAppSignIn(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := submitNewPassword(newBrowser(f), issueResetPath(f, f.Staff), "a new password")

	assert.Equal(t, "Password saved", page.getText("h1"))
	_, err := f.Services.Auth.SignIn(t.Context(), api.SignInRequest{Email: f.Staff.Email, Password: "a new password"}, "")
	assert.NoError(t, err)
}

func TestSetPassword_StoreURLSet_LinksToStore(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t, setPlayStoreURL).CreateFixture()

	page := submitNewPassword(newBrowser(f), issueResetPath(f, f.Staff), "a new password")

	assert.Equal(t, playStoreURL, page.Find(".store-links a").AttrOr("href", ""))
}

func TestSetPassword_NoStoreURL_TellsStaffWhomToAsk(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := submitNewPassword(newBrowser(f), issueResetPath(f, f.Staff), "a new password")

	assert.Contains(t, page.getText("main"), "Ask whoever invited you")
}

func TestSetPassword_ShortPassword_ShowsFieldErrorAndKeepsToken(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := submitNewPassword(newBrowser(f), issueResetPath(f, f.Staff), "short")

	assert.Equal(t, "Use at least 8 characters.", page.getFieldError("newPassword"))
	assert.NotEmpty(t, page.getFieldValue("token"))
}

func TestSetPasswordPage_UsedLink_OffersNewLink(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	linkPath := issueResetPath(f, f.Staff)
	submitNewPassword(newBrowser(f), linkPath, "a new password")

	page := newBrowser(f).get(linkPath)

	assert.Equal(t, http.StatusGone, page.Status)
	assert.Equal(t, "Get a new link", page.getText("h1"))
}

func TestSetPasswordPage_ExpiredLink_ReturnsGone(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	linkPath := issueResetPath(f, f.Staff)
	f.AdvanceClock(time.Hour)

	assert.Equal(t, http.StatusGone, newBrowser(f).get(linkPath).Status)
}

func TestForgotPassword_KnownEmail_SendsLink(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.StartWorkers()

	newBrowser(f).post("/admin/forgot-password", url.Values{"email": {f.Manager.Email}})

	assert.Contains(t, f.WaitForMail().Body, siteURL+auth.SetPasswordPath)
}

func TestForgotPassword_UnknownEmail_ShowsSameConfirmation(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newBrowser(f).post("/admin/forgot-password", url.Values{"email": {"nobody@example.com"}})

	assert.Equal(t, "Check your inbox", page.getText("h1"))
}

func TestAccountPage_PasswordLinkRequested_SendsItToOwnAddress(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.StartWorkers()

	page := newSignedInBrowser(f, f.Manager).post("/admin/account/password-link", nil)

	assert.Contains(t, page.getText("[role=status]"), "The link is on its way.")
	assert.Equal(t, f.Manager.Email, f.WaitForMail().To)
}
