package web_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

func TestAuditLog_EntityFilter_ShowsChangedFieldsOnly(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)
	b.post("/admin/people/"+f.Staff.ID.String()+"/rates", url.Values{"rateCents": {"12"}, "effectiveFrom": {"2024-01-01"}})

	page := b.get("/admin/audit-log?entityType=hourlyRate")

	assert.Equal(t, "Ana Staff, 1 January 2024", page.getText("tbody th .hint"))
	assert.Equal(t, "Hourly rate: €10.00 → €12.00", page.getText(".changes"))
}

func TestAuditLog_FinanceDay_ShowsVenueDateAndAmounts(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.Manager.Put("/finance/"+f.VenueID.String()+"_2026-10-13", testkit.Object{
		"revenueCents": 120000, "expenses": []testkit.Object{{"category": "other", "amountCents": 30000, "note": ""}}, "version": 0,
	}).RequireSuccess()

	page := newSignedInBrowser(f, f.Owner).get("/admin/audit-log?actorId=" + f.Manager.ID.String())

	assert.Equal(t, "Harbor Bar, 13 October 2026", page.getText("tbody th .hint"))
	assert.Equal(t, "Expenses: €300.00 Revenue: €1,200.00", page.getText(".changes"))
}

func TestAuditLog_ManualEntry_ShowsLocalTimesAndReason(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.Manager.Post("/time-entries/manual", testkit.Object{
		"userId": f.Staff.ID, "venueId": f.VenueID, "reason": "Dead phone",
		"clockInAt": testkit.ParseInstant("2026-10-12 18:00"), "clockOutAt": testkit.ParseInstant("2026-10-13 02:00"),
	}).RequireSuccess()

	page := newSignedInBrowser(f, f.Owner).get("/admin/audit-log?entityType=timeEntry")

	assert.Equal(t, "Ana Staff, 12 October 2026", page.getText("tbody th .hint"))
	assert.Contains(t, page.getText(".changes"), "Clock-out: 13 October 2026, 02:00")
	assert.Contains(t, page.getText(".changes"), "Reason: Dead phone")
}

func TestAuditLog_DeletedPosition_HidesItsID(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b, cookID := newSignedInBrowser(f, f.Owner), f.GetPositionID("Cook").String()
	b.submitEdit(b.get("/admin/people/"+f.Staff.ID.String()), url.Values{"positionIds": {cookID}})
	f.Exec(`DELETE FROM user_positions WHERE position_id = $1`, cookID)
	b.post("/admin/positions/"+cookID+"/delete", nil)

	page := b.get("/admin/audit-log?entityType=user")

	assert.Equal(t, "Positions: Bartender → (removed)", page.getText(".changes"))
}
