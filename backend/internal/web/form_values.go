package web

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/money"
)

var errInvalidDate = apperror.New(apperror.Invalid, "date_invalid")

// The methods in this file convert a field's text. On failure they add a field error and return the zero value.

func (f *form) isBlank(field string) bool { return strings.TrimSpace(f.Get(field)) == "" }

func parseField[T any](f *form, field, errorKey string, parse func(string) (T, error)) T {
	value, err := parse(strings.TrimSpace(f.Get(field)))
	if err != nil {
		if f.isBlank(field) {
			errorKey = "validation.required"
		}
		f.addError(apperror.NewFieldErrors(map[string]i18n.Message{field: {Key: errorKey}}))
	}
	return value
}

// parseOptional returns nil for a blank field.
func parseOptional[T any](f *form, field string, parse func(field string) T) *T {
	if f.isBlank(field) {
		return nil
	}
	return new(parse(field))
}

func (f *form) parseDate(field string) calendar.Date {
	return parseField(f, field, errInvalidDate.Message.Key, calendar.ParseDate)
}

func (f *form) parseTimeOfDay(field string) calendar.TimeOfDay {
	return parseField(f, field, "validation.invalid", calendar.ParseTimeOfDay)
}

func (f *form) parseInteger(field string) int {
	return parseField(f, field, "web.invalid.integer", strconv.Atoi)
}

func (f *form) parseID(field string) uuid.UUID {
	return parseField(f, field, "validation.invalid", uuid.Parse)
}

func (f *form) parseIDs(field string) (ids []uuid.UUID) {
	for _, text := range f.Values[field] {
		if text != "" {
			ids = append(ids, parseField(f, field, "validation.invalid", func(string) (uuid.UUID, error) { return uuid.Parse(text) }))
		}
	}
	return ids
}

func (f *form) parseCents(field string) int64 {
	cents, err := money.ParseCents(f.Get(field), f.localizer.Locale)
	if err != nil {
		f.addError(apperror.Classify(err).WithField(field))
	}
	return cents
}

// parseHundredths reads a number with up to two decimals: "1,25" is 125.
func (f *form) parseHundredths(field string) int {
	return int(parseField(f, field, "web.invalid.decimal", func(text string) (int64, error) {
		return money.ParseCents(text, f.localizer.Locale)
	}))
}
