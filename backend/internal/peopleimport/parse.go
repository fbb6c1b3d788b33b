package peopleimport

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
)

var (
	errNoRows     = apperror.New(apperror.Invalid, "import_no_rows")
	errExtraCells = apperror.New(apperror.Invalid, "import_extra_cells")

	// splitAmountPattern matches the two cells that an unquoted 12,50 becomes, joined again.
	splitAmountPattern = regexp.MustCompile(`^\D*\d+,\d{1,2}\D*$`)
)

// rowParser converts the records of one table.
type rowParser struct {
	table
	indexesByField    map[string]int
	venues, positions nameIndex
	activeVenueIDs    []uuid.UUID
	currencyRemover   *strings.Replacer
}

func newRowParser(source table, indexesByField map[string]int, profile api.Profile) rowParser {
	parser := rowParser{
		table: source, indexesByField: indexesByField,
		venues: newNameIndex(errUnknownVenue), positions: newNameIndex(errUnknownPosition),
		currencyRemover: newCurrencyRemover(profile.Organization.Currency),
	}
	for _, venue := range profile.Venues {
		if venue.Active {
			parser.venues.addName(venue.Name, venue.ID)
			parser.activeVenueIDs = append(parser.activeVenueIDs, venue.ID)
		}
	}
	for _, position := range profile.Positions {
		parser.positions.addName(position.Name, position.ID)
	}
	return parser
}

// Parse reads a CSV or XLSX file without checking the people against the database. profile supplies
// the currency and the venues and positions that the file may name. An error concerns the whole file.
func Parse(content []byte, profile api.Profile) (Preview, error) {
	source, err := readTable(content)
	if err != nil {
		return Preview{}, err
	}
	indexesByField, ignoredHeadings, err := mapColumns(source.header)
	if err != nil {
		return Preview{}, err
	}
	if len(source.records) > MaxRowCount {
		return Preview{}, errTooManyRows
	}
	preview := Preview{IgnoredHeadings: ignoredHeadings, parser: newRowParser(source, indexesByField, profile)}
	for _, current := range source.records {
		if !slices.Equal(current.cells, source.header.cells) { // Pasted lists repeat the header.
			preview.Rows = append(preview.Rows, preview.parser.parseRow(current))
		}
	}
	if len(preview.Rows) == 0 {
		return Preview{}, errNoRows
	}
	return preview, nil
}

func (p rowParser) parseRow(source record) Row {
	person := organization.NewPerson{PersonDetails: organization.PersonDetails{
		DisplayName:    p.readName(source),
		Email:          p.readCell(source.cells, fieldEmail),
		EmployeeNumber: p.readCell(source.cells, fieldEmployeeNumber),
	}}
	errorsByField := map[string]error{}
	person.RateCents, errorsByField[fieldRate] = parseRate(p.readCell(source.rawCells, fieldRate), p.readCell(source.cells, fieldRate), p.currencyRemover)
	person.VenueIDs, errorsByField[fieldVenues] = p.venues.parseList(p.readCell(source.cells, fieldVenues))
	person.PositionIDs, errorsByField[fieldPositions] = p.positions.parseList(p.readCell(source.cells, fieldPositions))
	person.Role, errorsByField[fieldRole] = parseRole(p.readCell(source.cells, fieldRole))
	person.Locale, errorsByField[fieldLocale] = parseLocale(p.readCell(source.cells, fieldLocale))
	if person.VenueIDs == nil && len(p.activeVenueIDs) == 1 {
		person.VenueIDs = p.activeVenueIDs
	}

	row := Row{Number: source.number, Person: person, source: source}
	if p.hasExtraCells(source) {
		row.Problems = append(row.Problems, Problem{Message: errExtraCells.Message})
	}
	for _, field := range templateFields {
		if err := errorsByField[field]; err != nil {
			row.Problems = append(row.Problems, p.buildProblem(source, field, apperror.Classify(err).Message))
		}
	}
	return row
}

func (p rowParser) readCell(cells []string, field string) string {
	index, hasColumn := p.indexesByField[field]
	if !hasColumn || index >= len(cells) {
		return ""
	}
	return norm.NFC.String(strings.TrimSpace(invisiblePattern.ReplaceAllString(cells[index], "")))
}

// readName joins the name's columns. Beside a first-name or a last-name column, "Name" is the
// other part, as in "Vorname, Name" and "Nombre, Apellidos"; beside both it is redundant.
func (p rowParser) readName(source record) string {
	firstName, lastName := p.readCell(source.cells, fieldFirstName), p.readCell(source.cells, fieldLastName)
	name := p.readCell(source.cells, fieldName)
	if firstName != "" && lastName != "" {
		name = ""
	}
	if name != "" && (strings.HasPrefix(name, firstName+" ") || strings.HasSuffix(name, " "+lastName)) {
		return name
	}
	return strings.Join(strings.Fields(firstName+" "+name+" "+lastName), " ")
}

// hasExtraCells reports whether an unquoted comma has moved cells out of their columns. Empty extra
// cells are usually trailing delimiters, unless the rate looks split.
func (p rowParser) hasExtraCells(source record) bool {
	columnCount := len(p.header.cells)
	if !p.isCommaSeparated || len(source.cells) <= columnCount {
		return false
	}
	rateIndex, hasRate := p.indexesByField[fieldRate]
	isRateSplit := hasRate && splitAmountPattern.MatchString(source.cells[rateIndex]+","+source.cells[rateIndex+1])
	return isRateSplit || slices.ContainsFunc(source.cells[columnCount:], hasText)
}

func (p rowParser) buildProblem(source record, field string, message i18n.Message) Problem {
	problem := Problem{Field: field, Value: p.readCell(source.rawCells, field), Message: message}
	if index, hasColumn := p.indexesByField[field]; hasColumn {
		problem.ColumnName, _ = excelize.ColumnNumberToName(index + 1) // It fails only past column 16,384.
		problem.heading = strings.TrimSpace(p.header.cells[index])
	}
	return problem
}
