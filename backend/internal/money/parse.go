// Package money reads and writes amounts as text. Amounts are integer cents everywhere else.
package money

import (
	"regexp"
	"strconv"
	"strings"

	"tapshift/backend/internal/apperror"
)

// MaxCents is the largest accepted amount, 99,999,999.99.
const MaxCents = 9_999_999_999

// The errors of ParseCents. Use WithField to show one beside a form field.
var (
	ErrInvalid         = apperror.New(apperror.Invalid, "amount_invalid")
	ErrNegative        = apperror.New(apperror.Invalid, "amount_negative")
	ErrTooManyDecimals = apperror.New(apperror.Invalid, "amount_too_many_decimals")
	ErrTooLarge        = apperror.New(apperror.Invalid, "amount_too_large")
)

var (
	spaceNormalizer = strings.NewReplacer("\u00a0", " ", "\u202f", " ", "'", " ", "’", " ")
	// wholePartPattern matches plain digits, or groups of three with one kind of separator.
	wholePartPattern = regexp.MustCompile(`^(\d*|[1-9]\d{0,2}(( \d{3})+|(\.\d{3})+|(,\d{3})+))$`)
	fractionPattern  = regexp.MustCompile(`^\d*$`)
	nonDigitPattern  = regexp.MustCompile(`\D`)
)

// ParseCents reads a non-negative amount with either decimal mark and optional grouping.
// locale decides only the ambiguous "1.200" and "1,200": they are 1200 if the locale groups with
// that separator, and have too many decimals otherwise. The app's parser passes the same cases.
func ParseCents(text, locale string) (int64, error) {
	text = strings.TrimSpace(spaceNormalizer.Replace(text))
	if strings.HasPrefix(text, "-") || strings.HasPrefix(text, "−") {
		return 0, ErrNegative
	}
	wholePart, fraction := splitDecimal(text, getNotation(locale).groupSeparator)
	if wholePart+fraction == "" || !wholePartPattern.MatchString(wholePart) || !fractionPattern.MatchString(fraction) {
		return 0, ErrInvalid
	}
	if len(fraction) > 2 {
		return 0, ErrTooManyDecimals
	}
	cents, err := strconv.ParseInt(nonDigitPattern.ReplaceAllString(wholePart, "")+(fraction + "00")[:2], 10, 64)
	if err != nil || cents > MaxCents {
		return 0, ErrTooLarge
	}
	return cents, nil
}

// splitDecimal splits text at its last dot or comma, unless that is a group separator.
func splitDecimal(text, groupSeparator string) (wholePart, fraction string) {
	index := strings.LastIndexAny(text, ".,")
	if index < 0 {
		return text, ""
	}
	mark := text[index : index+1]
	if strings.Count(text, mark) > 1 || (mark == groupSeparator && wholePartPattern.MatchString(text)) {
		return text, ""
	}
	return text[:index], text[index+1:]
}
