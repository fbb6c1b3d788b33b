package web_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// submitStaleEdit loads the form at path, saves earlierEdits from another tab, and then submits laterEdits.
func submitStaleEdit(b *browser, path string, earlierEdits, laterEdits url.Values) webPage {
	stalePage := b.get(path)
	b.submitEdit(b.get(path), earlierEdits)
	return b.submitEdit(stalePage, laterEdits)
}

func TestEditForm_StaleSave_IsRefusedAndListsChange(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)

	for _, testCase := range []struct{ path, field, earlierValue, laterValue, expectedChange string }{
		{"/admin/people/" + f.Staff.ID.String(), "displayName", "Ana Ruiz", "Ana Silva", "Name: Ana Staff → Ana Ruiz"},
		{"/admin/venues/" + f.VenueID.String(), "geofenceRadiusM", "80", "300", "Clock-in radius (m): 150 → 80"},
		{"/admin/positions/" + f.PositionID.String(), "name", "Barkeeper", "Mixologist", "Name: Bartender → Barkeeper"},
		{"/admin/shift-templates/" + f.GetTemplateID(api.ShiftTemplateNameEvening).String(), "start", "17:00", "19:00", "Start: 18:00 → 17:00"},
		{"/admin/organization", "currency", "PLN", "CHF", "Currency: EUR → PLN"},
	} {
		page := submitStaleEdit(b, testCase.path, url.Values{testCase.field: {testCase.earlierValue}}, url.Values{testCase.field: {testCase.laterValue}})

		assert.Equal(t, http.StatusConflict, page.Status, testCase.path)
		assert.Equal(t, testCase.expectedChange, page.getText("[role=alert] .changes"))
		assert.Equal(t, testCase.laterValue, page.getFieldValue(testCase.field), "the form keeps the input")
		assert.Equal(t, testCase.earlierValue, b.get(testCase.path).getFieldValue(testCase.field), "the earlier save stays")
	}
}

func TestEditForm_SavedAgainAfterRefusal_KeepsBothEdits(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)
	refusal := submitStaleEdit(b, "/admin/people/"+f.Manager.ID.String(), url.Values{"role": {"staff"}}, url.Values{"displayName": {"Marta Nowak"}})

	b.submitEdit(refusal, nil)

	actor := f.Manager.LoadActor()
	assert.Equal(t, api.RoleStaff, actor.Role)
	assert.Equal(t, "Marta Nowak", actor.DisplayName)
}

func TestEditForm_VenueRevokedWhileAnotherIsAdded_StaysRevoked(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b, addedVenueID := newSignedInBrowser(f, f.Owner), f.CreateVenue("Rooftop")
	refusal := submitStaleEdit(b, "/admin/people/"+f.Staff.ID.String(),
		url.Values{"venueIds": {f.VenueID.String()}},
		url.Values{"venueIds": uuid.UUIDs{f.VenueID, f.OtherVenueID, addedVenueID}.Strings()})

	b.submitEdit(refusal, nil)

	assert.ElementsMatch(t, []uuid.UUID{f.VenueID, addedVenueID}, f.Staff.LoadActor().VenueIDs)
}

func TestEditForm_StaleSaveWithInvalidField_IsStillRefusedOnceCorrected(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)
	invalid := submitStaleEdit(b, "/admin/venues/"+f.VenueID.String(), url.Values{"status": {"inactive"}}, url.Values{"geofenceRadiusM": {"far"}})

	page := b.submitEdit(invalid, url.Values{"geofenceRadiusM": {"300"}})

	assert.Equal(t, "Active: Yes → No", page.getText("[role=alert] .changes"))
}

func TestEditForm_SameSaveTwice_Succeeds(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	edits := url.Values{"name": {"Barkeeper"}}

	page := submitStaleEdit(newSignedInBrowser(f, f.Owner), "/admin/positions/"+f.PositionID.String(), edits, edits)

	assert.Equal(t, "Saved.", page.getText("[role=status]"))
}

func TestEditForm_ChangeAtVenueOutsideScope_DoesNotRefuseManager(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Manager)
	personPage := b.get("/admin/people/" + f.Staff.ID.String())
	f.Exec(`DELETE FROM user_venues WHERE venue_id = $1`, f.OtherVenueID)

	page := b.submitEdit(personPage, url.Values{"displayName": {"Ana Ruiz"}})

	assert.Equal(t, "Saved.", page.getText("[role=status]"))
}

func TestEditForm_NoOriginal_ReturnsBadRequest(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Owner).post("/admin/positions/"+f.PositionID.String(), url.Values{"name": {"Barkeeper"}})

	assert.Equal(t, http.StatusBadRequest, page.Status)
}
