package payroll_test

import (
	"encoding/csv"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/testkit"
)

func requireUnreviewedItems(t *testing.T, response testkit.Response) []api.UnreviewedItem {
	t.Helper()
	response.RequireError(http.StatusConflict, "payroll_unreviewed")
	var body struct{ Details []api.UnreviewedItem }
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body.Details
}

func exportCSV(fixture *testkit.Fixture, layout api.CsvLayout, locale string) api.CsvFile {
	return testkit.Decode[api.CsvFile](fixture.Manager.Send(testkit.Request{
		Method: http.MethodGet, Path: "/payroll/csv?layout=" + string(layout) + "&" + lastWeek,
		Header: http.Header{"Accept-Language": {locale}},
	}))
}

// parseCSV returns each data record as a map from heading to value.
func parseCSV(t *testing.T, file api.CsvFile, separator rune) []map[string]string {
	t.Helper()
	reader := csv.NewReader(strings.NewReader(strings.TrimPrefix(file.Content, "\uFEFF")))
	reader.Comma = separator
	records, err := reader.ReadAll()
	require.NoError(t, err)
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, heading := range records[0] {
			row[heading] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func TestGetPayrollSheet_FinishedPeriod_MatchesHoursReport(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 5, "17:00")

	sheet := testkit.Decode[api.PayrollSheet](fixture.Manager.Get("/payroll/sheet?" + lastWeek))

	report := getReport(fixture.Manager, lastWeek)
	assert.Equal(t, report.Rows, sheet.Rows)
	assert.Equal(t, report.Totals, sheet.Totals)
	assert.False(t, sheet.IsPartial)
}

func TestGetPayrollSheet_PeriodNotEnded_EndsYesterdayAndIgnoresTodaysOpenEntry(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-13", 2, "09:00")
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-14 11:00")

	sheet := testkit.Decode[api.PayrollSheet](fixture.Manager.Get("/payroll/sheet?from=2026-10-12&to=2026-10-18"))

	assert.Equal(t, "2026-10-13", sheet.To.String())
	assert.True(t, sheet.IsPartial)
	assert.Equal(t, 60, sheet.Totals.RegularMinutes)
}

func TestGetPayrollSheet_PeriodStartsToday_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	fixture.Manager.Get("/payroll/sheet?from=2026-10-14&to=2026-10-18").RequireError(http.StatusUnprocessableEntity, "payroll_no_finished_day")
}

func TestGetPayrollSheet_UnreviewedItems_IsRefusedWithListInTimeOrder(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertFlaggedEntry(fixture, fixture.VenueID, "2026-10-05")
	insertPendingRequest(fixture, nil, "2026-10-06")
	fixture.InsertOpenEntry(fixture.Staff, fixture.VenueID, "2026-10-07 10:00")

	items := requireUnreviewedItems(t, fixture.Manager.Get("/payroll/sheet?"+lastWeek))

	require.Len(t, items, 3)
	assert.Equal(t, api.UnreviewedItemKindFlaggedEntry, items[0].Kind)
	assert.Equal(t, api.UnreviewedItemKindCorrectionRequest, items[1].Kind)
	assert.Equal(t, api.UnreviewedItemKindOpenEntry, items[2].Kind)
}

func TestGetPayrollSheet_RequestMovesEntryOutOfPeriod_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	entryID := fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-11 10:00", "2026-10-11 18:00")
	insertPendingRequest(fixture, &entryID, "2026-10-12")

	assert.Len(t, requireUnreviewedItems(t, fixture.Manager.Get("/payroll/sheet?"+lastWeek)), 1)
}

func TestGetPayrollSheet_FlagsOutsideScopeOrOnVoidedEntry_DoNotBlock(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertFlaggedEntry(fixture, fixture.VenueID, "2026-10-04")
	insertFlaggedEntry(fixture, fixture.OtherVenueID, "2026-10-05")
	fixture.Exec(`UPDATE time_entries SET status = 'voided' WHERE id = $1`, insertFlaggedEntry(fixture, fixture.VenueID, "2026-10-06"))

	fixture.Manager.Get("/payroll/sheet?" + lastWeek).RequireSuccess()
}

func TestExportCSV_UnreviewedItem_IsRefused(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertFlaggedEntry(fixture, fixture.VenueID, "2026-10-05")

	assert.Len(t, requireUnreviewedItems(t, fixture.Manager.Get("/payroll/csv?layout=summary&"+lastWeek)), 1)
}

func TestExportCSV_Summary_HasOneRecordPerEmployee(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.Exec(`UPDATE users SET employee_number = 'E-17' WHERE id = $1`, fixture.Staff.ID)
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 5, "17:03")
	fixture.InsertDayOff(fixture.Staff, "approved", "2026-10-10", "2026-10-11")

	file := exportCSV(fixture, api.CsvLayoutSummary, "en")

	assert.Equal(t, "payroll-summary_2026-10-05_2026-10-11.csv", file.FileName)
	assert.Equal(t, "\uFEFF"+
		"Employee number,Name,From,To,Hourly rate,Regular hours,Overtime hours,Worked minutes,Vacation days,Sick days,Personal days,Cost,Currency\r\n"+
		"E-17,Ana Staff,2026-10-05,2026-10-11,10.00,40.00,5.25,2715,2,0,0,478.75,EUR\r\n", file.Content)
}

func TestExportCSV_EveryOtherLocale_UsesSemicolonDecimalCommaAndOwnHeadings(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertRate(fixture, fixture.Staff, "2026-01-01", 3000)
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 5, "17:03")

	for _, locale := range i18n.Locales[1:] {
		file := exportCSV(fixture, api.CsvLayoutSummary, locale)

		assert.True(t, strings.HasPrefix(file.Content, "\uFEFF"), locale)
		assert.NotContains(t, file.Content, "Regular hours", locale)
		assert.Equal(t, "1436,25", parseCSV(t, file, ';')[0][i18n.NewLocalizer(locale).Translate("payroll.csv.cost", nil)], locale)
	}
}

func TestExportCSV_Entries_HasLocalTimesAndOnlyCountedEntriesInScope(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertClosedEntry(fixture.Staff, fixture.VenueID, "2026-10-11 20:00", "2026-10-12 04:10")
	fixture.InsertClosedEntry(fixture.Staff, fixture.OtherVenueID, "2026-10-05 10:00", "2026-10-05 12:00")
	fixture.Exec(`UPDATE time_entries SET status = 'voided' WHERE id = $1`, insertFlaggedEntry(fixture, fixture.VenueID, "2026-10-06"))

	rows := parseCSV(t, exportCSV(fixture, api.CsvLayoutEntries, "en"), ',')

	assert.Equal(t, []map[string]string{{
		"Employee number": "", "Name": "Ana Staff", "Venue": "Harbor Bar", "Position": "", "Date": "2026-10-11",
		"Clock-in": "2026-10-11 20:00:00", "Clock-out": "2026-10-12 04:10:00", "Hourly rate": "10.00", "Regular hours": "8.17",
		"Overtime hours": "0.00", "Worked minutes": "490", "Cost": "81.67", "Currency": "EUR", "Correction reason": "",
	}}, rows)
}

func TestExportCSV_EntriesWithFractionsOfCents_AddUpToSummary(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 3, "08:50")

	rows := parseCSV(t, exportCSV(fixture, api.CsvLayoutEntries, "en"), ',')

	assert.Equal(t, []string{"8.33", "8.34", "8.33"}, []string{rows[0]["Cost"], rows[1]["Cost"], rows[2]["Cost"]})
	assert.Equal(t, "25.00", parseCSV(t, exportCSV(fixture, api.CsvLayoutSummary, "en"), ',')[0]["Cost"])
}

func TestExportCSV_NameWithSpecialCharacters_StaysText(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 1, "16:00")
	for name, expected := range map[string]string{
		"=SUM(A1)": "'=SUM(A1)", "+1": "'+1", "-1": "'-1", "@Ana": "'@Ana", "\t=1+1": "'\t=1+1",
		"<b>": "<b>", "Anne-Marie": "Anne-Marie", `Smith, "Jo"`: `Smith, "Jo"`, "Δημήτρης": "Δημήτρης",
	} {
		fixture.Exec(`UPDATE users SET display_name = $2 WHERE id = $1`, fixture.Staff.ID, name)

		assert.Equal(t, expected, parseCSV(t, exportCSV(fixture, api.CsvLayoutSummary, "en"), ',')[0]["Name"])
	}
}

func TestExportCSV_FormulaInEveryTextColumnOfEntries_StaysText(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	shiftID := fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusPublished, "2026-10-05 08:00", "2026-10-05 16:00")
	insertDailyEntries(fixture, fixture.VenueID, "2026-10-05", 1, "16:00")
	fixture.Exec(`UPDATE time_entries SET shift_id = $1, correction_reason = '=A1'`, shiftID)
	fixture.Exec(`UPDATE users SET display_name = '=A1', employee_number = '=A1' WHERE id = $1`, fixture.Staff.ID)
	fixture.Exec(`UPDATE venues SET name = '=A1' WHERE id = $1`, fixture.VenueID)
	fixture.Exec(`UPDATE positions SET name = '=A1' WHERE id = $1`, fixture.PositionID)

	row := parseCSV(t, exportCSV(fixture, api.CsvLayoutEntries, "en"), ',')[0]

	for _, heading := range []string{"Employee number", "Name", "Venue", "Position", "Correction reason"} {
		assert.Equal(t, "'=A1", row[heading], heading)
	}
}
