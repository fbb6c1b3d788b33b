package web

import (
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"tapshift/backend/api"
	"tapshift/backend/internal/i18n"
)

// option is an entry of a select, or a checkbox or radio button.
type option struct{ Value, Label string }

// getLanguageName returns the name of a language in that language.
func getLanguageName(locale string) string {
	tag := language.Make(locale)
	return cases.Title(tag).String(display.Self.Name(tag))
}

func listLanguageOptions() (options []option) {
	for _, locale := range i18n.Locales {
		options = append(options, option{locale, getLanguageName(locale)})
	}
	return options
}

// listTranslatedOptions labels each value with the message keyPrefix + value.
func listTranslatedOptions[T ~string](c *requestContext, keyPrefix string, values ...T) (options []option) {
	for _, value := range values {
		options = append(options, option{string(value), c.translate(keyPrefix + string(value))})
	}
	return options
}

// listVenueOptions returns the active venues, and the inactive ones among includedIDs.
func listVenueOptions(venues []api.Venue, includedIDs []uuid.UUID) (options []option) {
	for _, venue := range venues {
		if venue.Active || slices.Contains(includedIDs, venue.ID) {
			options = append(options, option{venue.ID.String(), venue.Name})
		}
	}
	return options
}

func listPositionOptions(positions []api.Position) (options []option) {
	for _, position := range positions {
		options = append(options, option{position.ID.String(), position.Name})
	}
	return options
}
