package peopleimport

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
)

const (
	// maxRecordCount is MaxRowCount plus room for the header and the titles above it.
	maxRecordCount   = MaxRowCount + maxTitleRowCount + 1
	maxColumnCount   = 200
	maxUnzippedBytes = 64 << 20
)

var (
	errUnreadable     = apperror.New(apperror.Invalid, "import_unreadable")
	errNoHeader       = apperror.New(apperror.Invalid, "import_no_header")
	errUnclosedQuote  = apperror.New(apperror.Invalid, "import_quote")
	errSeveralSheets  = apperror.New(apperror.Invalid, "import_several_sheets")
	errTooManyRows    = apperror.New(apperror.Invalid, "import_too_many_rows").WithParams(i18n.Params{"Limit": MaxRowCount})
	zipSignature      = []byte("PK\x03\x04")
	newlineNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// record is a row that has at least one non-blank cell.
type record struct {
	// number is the row or line number that a spreadsheet or an editor shows.
	number int
	cells  []string
	// rawCells holds an XLSX row's values without their number formats, which can round. For CSV it equals cells.
	rawCells []string
}

// table is a header with the records below it.
type table struct {
	header  record
	records []record
	// isCommaSeparated means that an unquoted decimal comma splits a cell.
	isCommaSeparated bool
}

func readTable(content []byte) (table, error) {
	if bytes.HasPrefix(content, zipSignature) {
		return readWorkbook(content)
	}
	return readCSV(content)
}

// readCSV uses the delimiter with which a header appears.
func readCSV(content []byte) (table, error) {
	text, _, err := transform.String(unicode.BOMOverride(encoding.UTF8Validator), string(content))
	if err != nil {
		return table{}, errUnreadable
	}
	text = newlineNormalizer.Replace(text)
	for _, delimiter := range ";,\t|" {
		records, brokenLines := splitRecords(text, delimiter)
		found, hasHeader := findTable(records)
		if !hasHeader {
			continue
		}
		for _, line := range brokenLines {
			if line > found.header.number {
				return table{}, errUnclosedQuote.WithParams(i18n.Params{"Row": line})
			}
		}
		found.isCommaSeparated = delimiter == ','
		return found, nil
	}
	return table{}, errNoHeader
}

// splitRecords also returns the numbers of the lines on which a record with invalid quoting starts.
func splitRecords(text string, delimiter rune) (records []record, brokenLines []int) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = delimiter, -1
	reader.TrimLeadingSpace = delimiter != '\t' // Trimming would also remove the tabs around an empty cell.
	for len(records) <= maxRecordCount {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			brokenLines = append(brokenLines, parseError.StartLine)
		} else if slices.ContainsFunc(cells, hasText) {
			line, _ := reader.FieldPos(0)
			records = append(records, record{number: line, cells: cells, rawCells: cells})
		}
	}
	return records, brokenLines
}

// readWorkbook reads the one visible sheet that has a header.
func readWorkbook(content []byte) (table, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return table{}, errUnreadable
	}
	defer workbook.Close()
	var result table
	var sheetNames []string
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(sheetName); !isVisible {
			continue
		}
		records, err := readSheet(workbook, sheetName)
		if err != nil {
			return table{}, errUnreadable
		}
		if found, hasHeader := findTable(records); hasHeader {
			result, sheetNames = found, append(sheetNames, sheetName)
		}
	}
	switch len(sheetNames) {
	case 0:
		return table{}, errNoHeader
	case 1:
		return result, nil
	default:
		return table{}, errSeveralSheets.WithParams(i18n.Params{"Names": strings.Join(sheetNames, ", ")})
	}
}

func readSheet(workbook *excelize.File, sheetName string) ([]record, error) {
	// An iterator yields a row in one form only, so two run side by side.
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	rawRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer rawRows.Close()

	var records []record
	for number := 1; len(records) <= maxRecordCount && rows.Next() && rawRows.Next(); number++ {
		cells, err := rows.Columns(excelize.Options{})
		rawCells, rawErr := rawRows.Columns(excelize.Options{RawCellValue: true})
		if err := errors.Join(err, rawErr); err != nil {
			return nil, err
		}
		if slices.ContainsFunc(cells, hasText) {
			records = append(records, record{number: number, cells: limitColumns(cells), rawCells: limitColumns(rawCells)})
		}
	}
	return records, rows.Error()
}

// limitColumns bounds memory: one cell in a sheet's last column makes its row 16,384 cells long.
func limitColumns(cells []string) []string {
	return slices.Clone(cells[:min(len(cells), maxColumnCount)])
}

func hasText(cell string) bool { return strings.TrimSpace(cell) != "" }
