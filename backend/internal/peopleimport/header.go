package peopleimport

import (
	"slices"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
)

const maxTitleRowCount = 30

// The fields that a column can hold. All but the parts of the name match organization.NewPerson's JSON names.
const (
	fieldName           = "displayName"
	fieldFirstName      = "firstName"
	fieldLastName       = "lastName"
	fieldEmail          = "email"
	fieldRole           = "role"
	fieldVenues         = "venueIds"
	fieldPositions      = "positionIds"
	fieldRate           = "rateCents"
	fieldEmployeeNumber = "employeeNumber"
	fieldLocale         = "locale"
)

var (
	nameFields = []string{fieldName, fieldFirstName, fieldLastName}
	// templateFields lists the columns of the template file.
	templateFields = []string{fieldName, fieldEmail, fieldRate, fieldVenues, fieldPositions, fieldRole, fieldEmployeeNumber, fieldLocale}

	errRepeatedColumn = apperror.New(apperror.Invalid, "import_repeated_column")
)

// getFieldsByHeading maps the folded headings of every language to their fields.
var getFieldsByHeading = sync.OnceValue(func() map[string]string {
	return indexSynonyms("import.heading.", slices.Concat(templateFields, nameFields))
})

// indexSynonyms maps each folded synonym to its name. The catalogs list synonyms under
// keyPrefix + name, separated by commas and with the preferred one first.
func indexSynonyms(keyPrefix string, names []string) map[string]string {
	namesBySynonym := map[string]string{}
	for _, locale := range i18n.Locales {
		for _, name := range names {
			for synonym := range strings.SplitSeq(i18n.NewLocalizer(locale).Translate(keyPrefix+name, nil), ",") {
				namesBySynonym[foldText(synonym)] = name
			}
		}
	}
	return namesBySynonym
}

func getPreferredHeading(localizer i18n.Localizer, field string) string {
	heading, _, _ := strings.Cut(localizer.Translate("import.heading."+field, nil), ",")
	return heading
}

// ListTemplateHeadings returns the header of a file that Parse accepts, in the localizer's language.
func ListTemplateHeadings(localizer i18n.Localizer) []string {
	headings := make([]string, len(templateFields))
	for index, field := range templateFields {
		headings[index] = getPreferredHeading(localizer, field)
	}
	return headings
}

// foldText keeps only letters and digits, without case or accents.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == 'ł': // It has no decomposition.
			return 'l'
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return character
		default:
			return -1
		}
	}, norm.NFKD.String(cases.Fold().String(text)))
}

// findField returns the field of a heading, or "". It ignores a remark in brackets, as in "Rate (EUR)".
func findField(heading string) string {
	if index := strings.IndexAny(heading, "(["); index > 0 {
		heading = heading[:index]
	}
	return getFieldsByHeading()[foldText(heading)]
}

// findTable takes the first record with an e-mail column and a name column as the header.
func findTable(records []record) (found table, hasHeader bool) {
	for index, candidate := range records[:min(len(records), maxTitleRowCount+1)] {
		var hasEmail, hasName bool
		for _, heading := range candidate.cells {
			field := findField(heading)
			hasEmail = hasEmail || field == fieldEmail
			hasName = hasName || slices.Contains(nameFields, field)
		}
		if hasEmail && hasName {
			return table{header: candidate, records: records[index+1:]}, true
		}
	}
	return table{}, false
}

// mapColumns returns each field's column index, and the headings that name no field.
func mapColumns(header record) (indexesByField map[string]int, ignoredHeadings []string, err error) {
	indexesByField = map[string]int{}
	for index, heading := range header.cells {
		field := findField(heading)
		if firstIndex, isRepeated := indexesByField[field]; isRepeated {
			return nil, nil, errRepeatedColumn.WithParams(i18n.Params{"First": header.cells[firstIndex], "Second": heading})
		}
		if field != "" {
			indexesByField[field] = index
		} else if hasText(heading) {
			ignoredHeadings = append(ignoredHeadings, strings.TrimSpace(heading))
		}
	}
	return indexesByField, ignoredHeadings, nil
}
