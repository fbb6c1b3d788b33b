package web_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestPayrollPage_ClosedEntry_ShowsCostInCurrentMonth(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.InsertClosedEntry(f.Staff, f.VenueID, "2026-10-12 12:00", "2026-10-12 18:30")

	page := newSignedInBrowser(f, f.Manager).get("/admin/payroll")

	assert.Equal(t, "Total 6:30 0:00 €65.00", page.getText("tfoot"))
}

func TestPayrollPage_ShiftWithoutEntry_NamesTheEmployee(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.InsertShift(f.Staff, f.VenueID, api.ShiftStatusPublished, "2026-10-05 12:00", "2026-10-05 18:00")

	page := newSignedInBrowser(f, f.Manager).get("/admin/payroll")

	assert.Contains(t, page.getText("#missed-shifts"), "Ana Staff")
}

func TestPayrollPage_ReversedPeriod_ShowsFieldError(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Manager).get("/admin/payroll?from=2026-10-10&to=2026-10-01")

	assert.Equal(t, "The end date can’t be before the start date.", page.getFieldError("to"))
}

func TestExportPayroll_DownloadLink_SendsFileThroughYesterday(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.InsertClosedEntry(f.Staff, f.VenueID, "2026-10-12 12:00", "2026-10-12 18:30")
	b := newSignedInBrowser(f, f.Manager)

	download := b.get(b.get("/admin/payroll").Find("a:contains('Payroll CSV')").AttrOr("href", ""))

	assert.Equal(t, "attachment; filename=payroll-summary_2026-10-01_2026-10-13.csv", download.Header.Get("Content-Disposition"))
	assert.Contains(t, download.Text(), "Ana Staff")
}

func TestLockPayroll_OpenEntryBeforePeriod_ListsIt(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.InsertOpenEntry(f.Staff, f.VenueID, "2026-09-20 18:00")

	page := newSignedInBrowser(f, f.Owner).post("/admin/payroll/lock", url.Values{"through": {"2026-10-11"}})

	assert.Contains(t, page.getText("#unreviewed"), "20 September 2026, 18:00")
}

func TestLockPayroll_ReviewedPeriod_ShowsLockDate(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	page := newSignedInBrowser(f, f.Owner).post("/admin/payroll/lock", url.Values{"through": {"2026-09-30"}})

	assert.Equal(t, "Locked through 30 September 2026", page.getText("h1 + p"))
}

func TestReopenPayroll_WithReason_KeepsEarlierDatesLocked(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.LockPayroll("2026-09-30")

	page := newSignedInBrowser(f, f.Owner).post("/admin/payroll/reopen", url.Values{"reopenFrom": {"2026-09-01"}, "reason": {"Missing shift"}})

	assert.Equal(t, "Locked through 31 August 2026", page.getText("h1 + p"))
}
