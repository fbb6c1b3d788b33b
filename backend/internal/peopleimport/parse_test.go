package peopleimport_test

import (
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tapshift/backend/api"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/peopleimport"
)

var (
	barID, cafeID, bartenderID = uuid.UUID{1}, uuid.UUID{2}, uuid.UUID{3}

	profile = api.Profile{
		Organization: api.Organization{Currency: "EUR"},
		Venues:       []api.Venue{{ID: barID, Name: "Harbor Bar", Active: true}, {ID: cafeID, Name: "Corner Café", Active: true}},
		Positions:    []api.Position{{ID: bartenderID, Name: "Bartender"}},
	}
)

func readSample(t *testing.T) []byte {
	content, err := os.ReadFile("testdata/people.csv")
	require.NoError(t, err)
	return content
}

func parseFirstRow(t *testing.T, content string) peopleimport.Row {
	t.Helper()
	preview, err := peopleimport.Parse([]byte(content), profile)
	require.NoError(t, err)
	return preview.Rows[0]
}

// buildWorkbook returns a workbook whose third row is a person. The rate is in C3 and the employee number in D3.
func buildWorkbook(t *testing.T, rate any) *excelize.File {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{"Name", "E-mail", "Hourly rate", "Employee number"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]any{"Chloé Durand", "chloe@example.com", rate, 7}))
	return workbook
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) string {
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.String()
}

func setNumberFormat(t *testing.T, workbook *excelize.File, cell, format string) {
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Sheet1", cell, cell, styleID))
}

func TestParse_AllColumns_ReturnsEveryField(t *testing.T) {
	expected := organization.NewPerson{RateCents: new(int64(1250)), PersonDetails: organization.PersonDetails{
		DisplayName: "Chloé Durand", Email: "chloe@example.com", Role: api.RoleStaff, EmployeeNumber: "007", Locale: "fr",
		VenueIDs: []uuid.UUID{barID}, PositionIDs: []uuid.UUID{bartenderID},
	}}

	assert.Equal(t, expected, parseFirstRow(t, string(readSample(t))).Person)
}

func TestParse_WaysOfSaving_ReturnSamePerson(t *testing.T) {
	expected := organization.NewPerson{RateCents: new(int64(1250)), PersonDetails: organization.PersonDetails{
		DisplayName: "Chloé Durand", Email: "c@example.com", Role: api.RoleStaff, VenueIDs: []uuid.UUID{cafeID},
	}}
	for name, content := range map[string]string{
		"semicolons and decimal comma": "Name;E-mail;Rate;Venue\nChloé Durand;c@example.com;12,50;Corner Café",
		"tabs and empty cell":          "Name\tRole\tE-mail\tRate\tVenue\nChloé Durand\t\tc@example.com\t12.5\tCorner Café",
		"currency sign":                "Name;E-mail;Rate (€);Venue\nChloé Durand;c@example.com;12,50\u00a0€;Corner Café",
		"currency code":                "Name,E-mail,Rate,Venue\nChloé Durand,c@example.com,EUR 12.50,Corner Café",
		"header case and order":        "VENUE,hourly_rate, Email ,NAME\nCorner Café,12.50,c@example.com,Chloé Durand",
		"title and empty rows":         "Our \"A\" team, 2026\n,,,\nName,E-mail,Rate,Venue\n\n,,,\nChloé Durand,c@example.com,12.50,Corner Café",
		"byte order mark and CRLF":     "\ufeffName,E-mail,Rate,Venue\r\nChloé Durand,c@example.com,12.50,Corner Café\r\n",
		"decomposed or absent accents": "Name,E-mail,Rate,Venue\nChloe\u0301 Durand,c@example.com,12.50,corner cafe",
		"split name":                   "Surname,First name,E-mail,Rate,Venue\nDurand,Chloé,c@example.com,12.50,Corner Café",
		"first name beside name":       "Name,First name,E-mail,Rate,Venue\nDurand,Chloé,c@example.com,12.50,Corner Café",
		"exponent":                     "Name,E-mail,Rate,Venue\nChloé Durand,c@example.com,1.25E+01,Corner Café",
		"invisible characters":         "Name,E-mail,Rate,Venue\nChloé Durand\x00,c@example.com\u200b,12.50,Corner Café",
		"German headings":              "Vorname;Name;E-Mail-Adresse;Stundenlohn;Betrieb;Rolle\nChloé;Durand;c@example.com;12,5;Corner Café;Mitarbeiterin",
		"Greek capitals":               "ΟΝΟΜΑ;ΕΠΩΝΥΜΟ;EMAIL;ΩΡΟΜΙΣΘΙΟ;ΚΑΤΑΣΤΗΜΑ\nChloé;Durand;c@example.com;12,5;Corner Café",
		"trailing delimiter":           "Name,E-mail,Rate,Venue\nChloé Durand,c@example.com,12.50,Corner Café,",
	} {
		t.Run(name, func(t *testing.T) {
			row := parseFirstRow(t, content)

			assert.Empty(t, row.Problems)
			assert.Equal(t, expected, row.Person)
		})
	}
}

func TestParse_UnclearCell_ReportsColumnAndValue(t *testing.T) {
	for _, testCase := range []struct{ heading, value, expectedKey string }{
		{"Rate", "1.200", "error.import_ambiguous_rate"},
		{"Rate", "12,500", "error.import_ambiguous_rate"},
		{"Rate", "$12.50", "error.import_invalid_rate"},
		{"Rate", "-1", "error.amount_negative"},
		{"Venue", "Harbor Bar, Rooftop", "error.import_unknown_venue"},
		{"Position", "Juggler", "error.import_unknown_position"},
		{"Role", "Bartender", "error.import_unknown_role"},
		{"Language", "Klingon", "error.import_unknown_language"},
	} {
		row := parseFirstRow(t, "Name;E-mail;"+testCase.heading+"\nAna;a@example.com;"+testCase.value)

		require.Len(t, row.Problems, 1, testCase.value)
		problem := row.Problems[0]
		assert.Equal(t, []string{"C", testCase.value, testCase.expectedKey}, []string{problem.ColumnName, problem.Value, problem.Message.Key})
	}
}

func TestParse_UnquotedDecimalComma_ReportsExtraCells(t *testing.T) {
	row := parseFirstRow(t, "Name,E-mail,Rate,Employee number\nAna,a@example.com,12,50,")

	require.Len(t, row.Problems, 1)
	assert.Equal(t, "error.import_extra_cells", row.Problems[0].Message.Key)
}

func TestParse_UnusableFile_ReturnsCause(t *testing.T) {
	for expectedCode, content := range map[string]string{
		"import_no_header":       "Ana,a@example.com",
		"import_no_rows":         "Name,E-mail\n,\n",
		"import_unreadable":      "Name,E-mail\nChlo\xe9,c@example.com",
		"import_quote":           "Name,E-mail\n\"Ana,a@example.com\nBen,b@example.com",
		"import_repeated_column": "Name,E-mail,Rate,Hourly wage\nAna,a@example.com,10,12",
		"import_too_many_rows":   "Name,E-mail\n" + strings.Repeat("Ana,a@example.com\n", peopleimport.MaxRowCount+1),
	} {
		_, err := peopleimport.Parse([]byte(content), profile)

		assert.EqualError(t, err, expectedCode)
	}
}

func TestParse_TemplateInEachLanguage_RecognizesEveryColumn(t *testing.T) {
	for _, locale := range i18n.Locales {
		header := strings.Join(peopleimport.ListTemplateHeadings(i18n.NewLocalizer(locale)), ",")
		_, body, _ := strings.Cut(string(readSample(t)), "\n")

		assert.Equal(t, parseFirstRow(t, string(readSample(t))).Person, parseFirstRow(t, header+"\n"+body).Person, locale)
	}
}

func TestParse_WorkbookWithEmptyFirstRow_KeepsRowNumber(t *testing.T) {
	assert.Equal(t, 3, parseFirstRow(t, encodeWorkbook(t, buildWorkbook(t, 12.5))).Number)
}

func TestParse_WorkbookRoundsRateForDisplay_UsesStoredValue(t *testing.T) {
	workbook := buildWorkbook(t, 12.300000000000002)
	setNumberFormat(t, workbook, "C3", "0")

	assert.Equal(t, new(int64(1230)), parseFirstRow(t, encodeWorkbook(t, workbook)).Person.RateCents)
}

func TestParse_WorkbookTurnedRateIntoDate_ReportsProblem(t *testing.T) {
	for _, dateFormat := range []string{"dd\\. mmm", "d-mmm", "mmm-yy", "dd.mm.yyyy"} {
		workbook := buildWorkbook(t, 46154)
		setNumberFormat(t, workbook, "C3", dateFormat)

		problems := parseFirstRow(t, encodeWorkbook(t, workbook)).Problems

		require.Len(t, problems, 1, dateFormat)
		assert.Equal(t, "error.import_rate_is_date", problems[0].Message.Key, dateFormat)
	}
}

func TestParse_WorkbookWithFiveDigitRate_UsesStoredValue(t *testing.T) {
	workbook := buildWorkbook(t, 46154)
	setNumberFormat(t, workbook, "C3", `#,##0.00 "Rp"`)

	assert.Equal(t, new(int64(4615400)), parseFirstRow(t, encodeWorkbook(t, workbook)).Person.RateCents)
}

func TestParse_WorkbookPadsEmployeeNumber_UsesDisplayedValue(t *testing.T) {
	workbook := buildWorkbook(t, 12.5)
	setNumberFormat(t, workbook, "D3", "000")

	assert.Equal(t, "007", parseFirstRow(t, encodeWorkbook(t, workbook)).Person.EmployeeNumber)
}

func TestParse_TwoSheetsWithPeople_IsRefused(t *testing.T) {
	workbook := buildWorkbook(t, 12.5)
	sheetIndex, err := workbook.NewSheet("Former staff")
	require.NoError(t, err)
	require.NoError(t, workbook.CopySheet(0, sheetIndex))

	_, err = peopleimport.Parse([]byte(encodeWorkbook(t, workbook)), profile)

	assert.EqualError(t, err, "import_several_sheets")
}
