package web_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/testkit"
)

func listManagerPaths(f *testkit.Fixture) []string {
	return []string{
		"/admin/people", "/admin/people/new", "/admin/people/import", "/admin/people/" + f.Staff.ID.String(),
		"/admin/people/" + f.Manager.ID.String(), "/admin/payroll", "/admin/account",
	}
}

func listOwnerPaths(f *testkit.Fixture) []string {
	return []string{
		"/admin/start", "/admin/venues", "/admin/venues/new", "/admin/venues/" + f.VenueID.String(),
		"/admin/positions", "/admin/positions/" + f.PositionID.String(), "/admin/shift-templates",
		"/admin/shift-templates/" + f.GetTemplateID(api.ShiftTemplateNameNight).String(),
		"/admin/organization", "/admin/audit-log", "/admin/people/" + f.Staff.ID.String() + "/deactivate",
	}
}

func TestPages_OwnerInEachLanguage_Render(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.InsertClosedEntry(f.Staff, f.VenueID, "2026-10-12 12:00", "2026-10-12 18:00")
	b := newSignedInBrowser(f, f.Owner)

	for _, locale := range i18n.Locales {
		b.post("/admin/account", url.Values{"locale": {locale}})
		for _, path := range append(listManagerPaths(f), listOwnerPaths(f)...) {
			page := b.get(path)

			assert.Equal(t, http.StatusOK, page.Status, path)
			assert.Equal(t, locale, page.Find("html").AttrOr("lang", ""), path)
		}
	}
}

func TestManagerPages_Manager_Render(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Manager)

	for _, path := range listManagerPaths(f) {
		assert.Equal(t, http.StatusOK, b.get(path).Status, path)
	}
}

func TestOwnerPages_Manager_AreForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Manager)

	for _, path := range listOwnerPaths(f) {
		assert.Equal(t, http.StatusForbidden, b.get(path).Status, path)
	}
}

func TestPages_NoSession_RedirectToSignIn(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	for _, path := range append(listManagerPaths(f), listOwnerPaths(f)...) {
		assert.Equal(t, "/admin/sign-in", newBrowser(f).get(path).Path, path)
	}
}

func TestRootPath_NoSession_LeadsToSignIn(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	assert.Equal(t, "/admin/sign-in", newBrowser(f).get("/").Path)
}

func TestSignIn_Staff_IsRefused(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newBrowser(f)

	page := b.signIn(f.Staff.Email, testkit.Password)

	assert.Contains(t, page.getText("[role=alert]"), "This site is for owners and managers.")
	assert.Equal(t, "/admin/sign-in", b.get("/admin/people").Path)
}

func TestSignIn_WrongPassword_KeepsEmail(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newBrowser(f).signIn(f.Owner.Email, "wrong password")

	assert.Equal(t, "Incorrect e-mail or password", page.getText("[role=alert]"))
	assert.Equal(t, f.Owner.Email, page.getFieldValue("email"))
}

func TestSignIn_Success_SetsProtectedCookie(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newBrowser(f)
	b.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }

	page := b.signIn(f.Owner.Email, testkit.Password)

	assert.Contains(t, page.Header.Get("Set-Cookie"), "HttpOnly; Secure; SameSite=Lax")
}

func TestSession_PastLifetime_RedirectsToSignIn(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)

	f.AdvanceClock(auth.WebSessionLifetime)

	assert.Equal(t, "/admin/sign-in", b.get("/admin/people").Path)
}

func TestSession_ManagerBecomesStaff_RedirectsToSignIn(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Manager)

	f.Exec(`UPDATE users SET role = 'staff' WHERE id = $1`, f.Manager.ID)

	assert.Equal(t, "/admin/sign-in", b.get("/admin/account").Path)
}

func TestSignOut_SignedIn_RevokesSession(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	newSignedInBrowser(f, f.Owner).post("/admin/sign-out", nil)

	assert.Zero(t, testkit.QueryValue[int](f.Server, `SELECT count(*) FROM sessions`))
}

func TestPost_CrossSite_IsForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)
	b.header.Set("Sec-Fetch-Site", "cross-site")

	assert.Equal(t, http.StatusForbidden, b.post("/admin/positions", url.Values{"name": {"Host"}}).Status)
}

func TestPage_Any_AllowsOnlyOwnOrigin(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	assert.Contains(t, newBrowser(f).get("/admin/sign-in").Header.Get("Content-Security-Policy"), "default-src 'self';")
}

func TestUpdatePerson_ManagerRaisesOwnRole_IsForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	values := buildPersonValues(f, f.Manager.Email)
	values.Set("role", "owner")
	values.Set("original", "{}")

	page := newSignedInBrowser(f, f.Manager).post("/admin/people/"+f.Manager.ID.String(), values)

	assert.Equal(t, http.StatusForbidden, page.Status)
	assert.Equal(t, api.RoleManager, f.Manager.LoadActor().Role)
}

func TestSetRate_ManagerRaisesOwnRate_IsForbidden(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Manager).post("/admin/people/"+f.Manager.ID.String()+"/rates",
		url.Values{"rateCents": {"99"}, "effectiveFrom": {"2026-10-14"}})

	assert.Equal(t, http.StatusForbidden, page.Status)
}

func TestPersonRoutes_OtherVenuesPerson_AreNotFound(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	other := f.CreateUser("Tiago Silva", api.RoleStaff, f.OtherVenueID)
	b, path, values := newSignedInBrowser(f, f.Manager), "/admin/people/"+other.ID.String(), buildPersonValues(f, other.Email)
	values.Set("effectiveFrom", "2024-01-01")
	values.Set("original", "{}")

	require.Equal(t, http.StatusNotFound, b.get(path).Status)
	for _, suffix := range []string{"", "/rates", "/rates/delete", "/invitation", "/invitation-link", "/deactivate", "/reactivate"} {
		assert.Equal(t, http.StatusNotFound, b.post(path+suffix, values).Status, suffix)
	}
}
