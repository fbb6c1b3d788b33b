package peopleimport

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
	"golang.org/x/text/message"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/money"
)

// strictAmountLocale groups digits with neither a dot nor a comma, so money.ParseCents refuses both
// "1.200" and "1,200" in it. A file does not say in which language it was written.
const strictAmountLocale = "fr"

var (
	errAmbiguousRate   = apperror.New(apperror.Invalid, "import_ambiguous_rate")
	errInvalidRate     = apperror.New(apperror.Invalid, "import_invalid_rate")
	errRateIsDate      = apperror.New(apperror.Invalid, "import_rate_is_date")
	errUnknownRole     = apperror.New(apperror.Invalid, "import_unknown_role")
	errUnknownLanguage = apperror.New(apperror.Invalid, "import_unknown_language")
	errUnknownVenue    = apperror.New(apperror.Invalid, "import_unknown_venue")
	errUnknownPosition = apperror.New(apperror.Invalid, "import_unknown_position")

	listSeparatorPattern = regexp.MustCompile(`[,;|/\n]`)
	// storedFloatPattern matches a float as XLSX can store it, such as 12.300000000000001 or 1.23E1.
	storedFloatPattern = regexp.MustCompile(`^\d+(\.\d{10,}|(\.\d+)?[eE][-+]?\d+)$`)
	// dateSerialPattern matches the number as which XLSX stores a date from 1927 on.
	dateSerialPattern = regexp.MustCompile(`^\d{5}$`)
	// invisiblePattern matches control characters besides white space, and the zero-width ones that pasting leaves behind.
	invisiblePattern = regexp.MustCompile(`[\x00-\x08\x0e-\x1f\x7f\x{200b}\x{200e}\x{200f}\x{feff}]`)
)

var getRolesBySynonym = sync.OnceValue(func() map[string]string {
	return indexSynonyms("import.role.", []string{string(api.RoleStaff), string(api.RoleManager), string(api.RoleOwner)})
})

// getLocalesByName maps each locale's folded name in every supported language to its code.
var getLocalesByName = sync.OnceValue(func() map[string]string {
	localesByName := map[string]string{}
	for _, locale := range i18n.Locales {
		for _, readerLocale := range i18n.Locales {
			name := display.Languages(language.Make(readerLocale)).Name(language.Make(locale))
			localesByName[foldText(name)] = locale
		}
		localesByName[locale] = locale
	}
	return localesByName
})

func parseRole(text string) (api.Role, error) {
	if text == "" {
		return api.RoleStaff, nil
	}
	role, isKnown := getRolesBySynonym()[foldText(text)]
	if !isKnown {
		return api.RoleStaff, errUnknownRole
	}
	return api.Role(role), nil
}

// parseLocale accepts a language's name or code. It ignores a region, as in "pt-PT".
func parseLocale(text string) (string, error) {
	name, _, _ := strings.Cut(strings.ReplaceAll(text, "_", "-"), "-")
	locale, isKnown := getLocalesByName()[foldText(name)]
	if !isKnown && text != "" {
		return "", errUnknownLanguage
	}
	return locale, nil
}

// newCurrencyRemover removes the code and symbols of one currency from lower-case text. Another
// currency's symbol stays, and makes the amount invalid.
func newCurrencyRemover(currencyCode string) *strings.Replacer {
	replacements := []string{strings.ToLower(currencyCode), ""}
	if unit, err := currency.ParseISO(currencyCode); err == nil {
		printer := message.NewPrinter(language.English)
		for _, symbol := range []any{currency.Symbol(unit), currency.NarrowSymbol(unit)} {
			replacements = append(replacements, strings.ToLower(printer.Sprint(symbol)), "")
		}
	}
	return strings.NewReplacer(replacements...)
}

// parseRate reads a cell's stored text, and returns nil if it is empty. displayedText is the cell in its number format.
func parseRate(text, displayedText string, currencyRemover *strings.Replacer) (*int64, error) {
	if text == "" {
		return nil, nil
	}
	// A German spreadsheet turns a typed 12.5 into 12 May, and stores that as a number such as 46154.
	if dateSerialPattern.MatchString(text) && !strings.Contains(foldText(displayedText), text) {
		return nil, errRateIsDate
	}
	if storedFloatPattern.MatchString(text) {
		value, _ := strconv.ParseFloat(text, 64)
		text = strconv.FormatFloat(value, 'g', 15, 64) // A spreadsheet shows 15 significant digits.
	}
	cents, err := money.ParseCents(currencyRemover.Replace(strings.ToLower(text)), strictAmountLocale)
	switch {
	case errors.Is(err, money.ErrTooManyDecimals):
		return nil, errAmbiguousRate
	case errors.Is(err, money.ErrInvalid):
		return nil, errInvalidRate
	default:
		return &cents, err
	}
}

// nameIndex finds venues or positions by name.
type nameIndex struct {
	idsByName       map[string]uuid.UUID
	idsByFoldedName map[string][]uuid.UUID
	errUnknown      *apperror.Error
}

func newNameIndex(errUnknown *apperror.Error) nameIndex {
	return nameIndex{idsByName: map[string]uuid.UUID{}, idsByFoldedName: map[string][]uuid.UUID{}, errUnknown: errUnknown}
}

func (n nameIndex) addName(name string, id uuid.UUID) {
	n.idsByName[strings.ToLower(name)] = id
	n.idsByFoldedName[foldText(name)] = append(n.idsByFoldedName[foldText(name)], id)
}

// findID ignores accents and punctuation only if that leaves a single match.
func (n nameIndex) findID(name string) (id uuid.UUID, isFound bool) {
	if id, isFound := n.idsByName[strings.ToLower(name)]; isFound {
		return id, true
	}
	if ids := n.idsByFoldedName[foldText(name)]; len(ids) == 1 {
		return ids[0], true
	}
	return uuid.Nil, false
}

// parseList reads one name, which may itself contain a separator, or a list of names.
func (n nameIndex) parseList(text string) ([]uuid.UUID, error) {
	if id, isFound := n.findID(text); isFound {
		return []uuid.UUID{id}, nil
	}
	var ids []uuid.UUID
	for _, name := range listSeparatorPattern.Split(text, -1) {
		name = strings.TrimSpace(name)
		if id, isFound := n.findID(name); isFound {
			ids = append(ids, id)
		} else if name != "" {
			return nil, n.errUnknown.WithParams(i18n.Params{"Name": name})
		}
	}
	return ids, nil
}
