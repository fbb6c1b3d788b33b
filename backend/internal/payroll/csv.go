package payroll

import (
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/money"
	"tapshift/backend/internal/pay"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
	formulaPrefixes = "=+-@＝＋－＠"
	// csvTimeLayout is read as a date and time by Excel in every locale.
	csvTimeLayout = "2006-01-02 15:04:05"
)

// The column keys of each layout. A column's heading has the catalog key "payroll.csv.<key>".
var (
	summaryColumns = []string{
		"employeeNumber", "name", "from", "to", "hourlyRate", "regularHours", "overtimeHours", "workedMinutes",
		"vacationDays", "sickDays", "personalDays", "cost", "currency",
	}
	entryColumns = []string{
		"employeeNumber", "name", "venue", "position", "workDate", "clockIn", "clockOut", "hourlyRate",
		"regularHours", "overtimeHours", "workedMinutes", "cost", "currency", "correctionReason",
	}
)

// csvFormatter writes CSV as Excel expects it in the localizer's language.
type csvFormatter struct {
	localizer i18n.Localizer
	location  *time.Location
}

func (f csvFormatter) buildSummaryRecords(sheet api.PayrollSheet) [][]string {
	records := [][]string{f.buildHeader(summaryColumns)}
	for _, row := range sheet.Rows {
		rates := make([]string, len(row.HourlyRatesCents))
		for index, rateCents := range row.HourlyRatesCents {
			rates[index] = f.formatHundredths(rateCents)
		}
		records = append(records, []string{
			escapeOptionalText(row.EmployeeNumber), escapeText(row.UserName), sheet.From.String(), sheet.To.String(),
			strings.Join(rates, " | "), f.formatHours(row.RegularMinutes), f.formatHours(row.OvertimeMinutes),
			strconv.Itoa(row.RegularMinutes + row.OvertimeMinutes),
			strconv.Itoa(row.DaysOff.Vacation), strconv.Itoa(row.DaysOff.Sick), strconv.Itoa(row.DaysOff.Personal),
			f.formatHundredths(row.CostCents), sheet.Organization.Currency,
		})
	}
	return records
}

// buildEntryRecords returns a record for each priced entry, in the order of the sheet's rows.
// timeEntries supplies the names and may hold further entries.
func (f csvFormatter) buildEntryRecords(sheet api.PayrollSheet, timeEntries []api.TimeEntry, pricedEntries []pay.PricedEntry) [][]string {
	timeEntriesByID := make(map[uuid.UUID]api.TimeEntry, len(timeEntries))
	for _, entry := range timeEntries {
		timeEntriesByID[entry.ID] = entry
	}
	pricedByUser := map[uuid.UUID][]pay.PricedEntry{}
	for _, priced := range pricedEntries {
		pricedByUser[priced.UserID] = append(pricedByUser[priced.UserID], priced)
	}
	centsByEntry := pay.AllocateCents(pricedEntries)

	records := [][]string{f.buildHeader(entryColumns)}
	for _, row := range sheet.Rows {
		for _, priced := range pricedByUser[row.UserID] {
			entry := timeEntriesByID[priced.ID]
			records = append(records, []string{
				escapeOptionalText(row.EmployeeNumber), escapeText(row.UserName), escapeText(entry.VenueName),
				escapeOptionalText(entry.PositionName), priced.WorkDate.String(),
				priced.StartAt.In(f.location).Format(csvTimeLayout), priced.EndAt.In(f.location).Format(csvTimeLayout),
				f.formatHundredths(priced.RateCents), f.formatHours(priced.RegularMinutes), f.formatHours(priced.OvertimeMinutes),
				strconv.Itoa(priced.RegularMinutes + priced.OvertimeMinutes),
				f.formatHundredths(centsByEntry[priced.ID]), sheet.Organization.Currency, escapeText(entry.CorrectionReason),
			})
		}
	}
	return records
}

func (f csvFormatter) buildHeader(columns []string) []string {
	header := make([]string, len(columns))
	for index, column := range columns {
		header[index] = f.localizer.Translate("payroll.csv."+column, nil)
	}
	return header
}

func (f csvFormatter) encodeRecords(records [][]string) (string, error) {
	var content strings.Builder
	content.WriteString(byteOrderMark)
	writer := csv.NewWriter(&content)
	writer.Comma = f.getFieldSeparator()
	writer.UseCRLF = true
	if err := writer.WriteAll(records); err != nil {
		return "", fmt.Errorf("encode CSV: %w", err)
	}
	return content.String(), nil
}

// getFieldSeparator returns Excel's default: a semicolon wherever the comma is the decimal mark.
func (f csvFormatter) getFieldSeparator() rune {
	if strings.Contains(f.formatHundredths(0), ",") {
		return ';'
	}
	return ','
}

// formatHours returns decimal hours, rounded half up to two digits.
func (f csvFormatter) formatHours(minutes int) string {
	return f.formatHundredths((int64(minutes)*100 + 30) / 60)
}

func (f csvFormatter) formatHundredths(hundredths int64) string {
	return money.FormatDecimal(hundredths, f.localizer.Locale)
}

// escapeText puts an apostrophe before text that a spreadsheet would evaluate as a formula.
func escapeText(text string) string {
	if strings.IndexAny(strings.TrimSpace(text), formulaPrefixes) == 0 {
		return "'" + text
	}
	return text
}

func escapeOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return escapeText(*text)
}
