package web_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestCreateVenue_PastedCoordinates_AreStored(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)

	for _, text := range []string{"38.71, -9.14", "38.71,-9.14", "(38.71°, −9.14°)", "38,71; -9,14", "38,71, -9,14", " 38.71 -9.14 "} {
		page := b.post("/admin/venues/new", url.Values{"name": {text}, "coordinates": {text}, "geofenceRadiusM": {"150"}})

		assert.Equal(t, "38.710000, -9.140000", page.getText("tr:last-child td[data-label=Coordinates]"), text)
	}
}

func TestCreateVenue_InvalidCoordinates_ShowsFieldError(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)

	for _, text := range []string{"52,52", "Berlin", "91.0, 13.4", "38.71 N, 9.14 W"} {
		page := b.post("/admin/venues/new", url.Values{"name": {"Rooftop"}, "coordinates": {text}, "geofenceRadiusM": {"150"}})

		assert.Contains(t, page.getFieldError("coordinates"), "Enter latitude and longitude", text)
	}
}

func TestDeletePosition_Unused_LeavesList(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Owner).post("/admin/positions/"+f.GetPositionID("Cook").String()+"/delete", nil)

	assert.Equal(t, "Barista Bartender Head waiter Waiter", page.getText("main ul"))
}

func TestUpdateShiftTemplate_OvernightTimes_ShowsLength(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)
	path := "/admin/shift-templates/" + f.GetTemplateID(api.ShiftTemplateNameNight).String()

	page := b.submitEdit(b.get(path), url.Values{"start": {"23:00"}, "end": {"04:30"}})

	assert.Equal(t, "Night 23:00–04:30 5:30 h", page.getText("main li:last-child"))
}

func TestUpdateSettings_UnknownTimezone_KeepsInput(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)

	page := b.submitEdit(b.get("/admin/organization"), url.Values{"name": {"Harbor"}, "currency": {"eur"}, "timezone": {"Berlin"}})

	assert.NotEmpty(t, page.getFieldError("timezone"))
	assert.Equal(t, "Berlin", page.getFieldValue("timezone"))
}

func TestSetOvertimeRule_DecimalHours_ListsRule(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Owner).post("/admin/organization/overtime-rules",
		url.Values{"thresholdMinutes": {"38,5"}, "multiplierPercent": {"1.25"}, "effectiveFrom": {"2026-10-12"}})

	assert.Equal(t, "1.25 × pay above 38:30 h From 12 October 2026 In effect", page.getText("main li:first-child"))
}

func TestCreatePosition_InvalidUTF8_ReturnsBadRequest(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Owner).post("/admin/positions", url.Values{"name": {"\xff"}})

	assert.Equal(t, http.StatusBadRequest, page.Status)
}
