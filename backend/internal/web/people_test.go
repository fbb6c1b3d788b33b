package web_test

import (
	"bytes"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/peopleimport"
	"tapshift/backend/internal/testkit"
)

func buildPersonValues(f *testkit.Fixture, email string) url.Values {
	return url.Values{
		"displayName": {"Gia Lombardi"}, "email": {email}, "role": {"staff"},
		"venueIds": {"", f.VenueID.String()}, "positionIds": {""}, "rateCents": {"12,50"},
	}
}

func TestCreatePerson_ValidForm_ShowsPersonWithRate(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Manager).post("/admin/people/new", buildPersonValues(f, "gia@example.com"))

	assert.Equal(t, "Gia Lombardi", page.getText("h1"))
	assert.Equal(t, "€12.50", page.getText(".figure"))
}

func TestCreatePerson_InvalidFields_KeepsInputAndShowsEachError(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	values := buildPersonValues(f, "gia.example.com")
	values.Set("rateCents", "12.505")

	page := newSignedInBrowser(f, f.Manager).post("/admin/people/new", values)

	assert.Equal(t, http.StatusUnprocessableEntity, page.Status)
	assert.Equal(t, "Enter a valid e-mail address.", page.getFieldError("email"))
	assert.Equal(t, "Use at most two decimals.", page.getFieldError("rateCents"))
	assert.Equal(t, "12.505", page.getFieldValue("rateCents"))
	assert.Equal(t, f.VenueID.String(), page.Find("[name=venueIds][checked]").AttrOr("value", ""))
}

func TestUpdatePerson_NoVenueChecked_KeepsVenuesUnchecked(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)

	page := b.submitEdit(b.get("/admin/people/"+f.Staff.ID.String()), url.Values{"venueIds": {""}})

	assert.Equal(t, "Choose at least one venue.", page.getFieldError("venueIds"))
	assert.Zero(t, page.Find("[name=venueIds][checked]").Length())
}

func TestPeoplePage_PersonAtOtherVenueToo_HidesThatVenuesName(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Manager).get("/admin/people?search=ana+staff")

	assert.Equal(t, "Harbor Bar, +1", page.getText("td[data-label=Venues]"))
}

func TestPeoplePage_OwnerWithoutRate_ShowsDash(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Owner).get("/admin/people?role=owner")

	assert.Equal(t, "–", page.getText("td[data-label='Hourly rate']"))
}

func TestAddPeoplePages_NoVenue_LinkToNewVenue(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.Exec(`DELETE FROM user_venues; DELETE FROM venues`)
	b := newSignedInBrowser(f, f.Owner)

	for _, path := range []string{"/admin/people/new", "/admin/people/import"} {
		assert.Equal(t, "/admin/venues/new", b.get(path).Find(".alert a").AttrOr("href", ""), path)
	}
}

func TestInvitationLink_InvitedPerson_OpensSetPasswordPage(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Manager)
	personPath := b.post("/admin/people/new", buildPersonValues(f, "gia@example.com")).Path

	link := b.post(personPath+"/invitation-link", nil).getFieldValue("invitationLink")

	assert.Equal(t, "Choose your password", newBrowser(f).get(strings.TrimPrefix(link, siteURL)).getText("h1"))
}

func TestDeactivationPage_OpenWork_ListsFutureShiftAndOpenEntry(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.InsertShift(f.Staff, f.VenueID, api.ShiftStatusPublished, "2026-10-13 18:00", "2026-10-14 02:00")
	f.InsertShift(f.Staff, f.VenueID, api.ShiftStatusPublished, "2026-10-16 18:00", "2026-10-17 02:00")
	f.InsertOpenEntry(f.Staff, f.OtherVenueID, "2026-10-14 09:00")

	page := newSignedInBrowser(f, f.Owner).get("/admin/people/" + f.Staff.ID.String() + "/deactivate")

	assert.Equal(t, "16 October 2026, 18:00–02:00 Harbor Bar", page.getText("main li"))
	assert.Contains(t, page.getText(".alert"), "Corner Café since 14 October 2026, 09:00")
}

func TestImport_ConfirmedPreview_ListsNewPerson(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Manager)
	preview := b.upload("/admin/people/import", []byte("Name;E-mail;Rate\nChloé Durand;chloe@example.com;12,50 €"))

	page := b.post("/admin/people/import/confirm", url.Values{"encodedFile": {preview.getFieldValue("encodedFile")}})

	assert.Contains(t, page.getText("tbody"), "Chloé Durand")
}

func TestImportPreview_InvalidCell_NamesRowAndColumnAndOffersNoImport(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Manager).upload("/admin/people/import", []byte("Team\n\nName,Mail,Rate\nGia,gia@example.com,12\nBen,ben,12"))

	assert.Equal(t, "5 B · Mail ben Enter a valid e-mail address.", page.getText("#problems tbody"))
	assert.Empty(t, page.getFieldValue("encodedFile"))
}

func TestImportPreview_OversizedFile_NamesLimit(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Manager).upload("/admin/people/import", bytes.Repeat([]byte("a"), 3*peopleimport.MaxFileBytes))

	assert.Equal(t, "This file is too large. The limit is 2 MB.", page.getFieldError("file"))
}
