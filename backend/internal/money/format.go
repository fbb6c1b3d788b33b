package money

import (
	"fmt"
	"strconv"
	"strings"
	"sync"

	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const noBreakSpace = "\u00a0"

// notation is how a language writes an amount, after CLDR.
type notation struct {
	decimalMark    string
	groupSeparator string
	isSymbolFirst  bool
}

func getNotation(locale string) notation {
	switch locale {
	case "de", "el", "es", "it":
		return notation{decimalMark: ",", groupSeparator: "."}
	case "fr", "pl", "pt":
		return notation{decimalMark: ",", groupSeparator: noBreakSpace}
	default:
		return notation{decimalMark: ".", groupSeparator: ",", isSymbolFirst: true}
	}
}

// FormatDecimal returns the amount without grouping or currency, for a form field or a CSV cell: "1200,50".
func FormatDecimal(cents int64, locale string) string {
	sign, wholePart, fraction := splitCents(cents)
	return sign + wholePart + getNotation(locale).decimalMark + fraction
}

// FormatCents returns the amount for display: "€1,200.50" in English, "1.200,50 €" in German.
// currencyCode is an ISO 4217 code.
func FormatCents(cents int64, currencyCode, locale string) string {
	format := getNotation(locale)
	sign, wholePart, fraction := splitCents(cents)
	for index := len(wholePart) - 3; index > 0; index -= 3 {
		wholePart = wholePart[:index] + format.groupSeparator + wholePart[index:]
	}
	number := wholePart + format.decimalMark + fraction
	symbol := getSymbol(currencyCode, locale)
	switch {
	case !format.isSymbolFirst:
		return sign + number + noBreakSpace + symbol
	case strings.EqualFold(symbol, currencyCode):
		return sign + symbol + noBreakSpace + number
	default:
		return sign + symbol + number
	}
}

func splitCents(cents int64) (sign, wholePart, fraction string) {
	if cents < 0 {
		sign, cents = "-", -cents
	}
	return sign, strconv.FormatInt(cents/100, 10), fmt.Sprintf("%02d", cents%100)
}

type symbolKey struct{ currencyCode, locale string }

var symbolCache sync.Map

// getSymbol caches lookUpSymbol, which builds a printer and would run for each amount of a table.
func getSymbol(currencyCode, locale string) string {
	key := symbolKey{currencyCode, locale}
	cached, _ := symbolCache.Load(key)
	symbol, isCached := cached.(string)
	if !isCached {
		symbol = lookUpSymbol(currencyCode, locale)
		symbolCache.Store(key, symbol)
	}
	return symbol
}

func lookUpSymbol(currencyCode, locale string) string {
	unit, err := currency.ParseISO(currencyCode)
	if err != nil {
		return currencyCode
	}
	return message.NewPrinter(language.Make(locale)).Sprint(currency.Symbol(unit))
}
