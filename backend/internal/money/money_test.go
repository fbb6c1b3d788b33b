package money_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/money"
)

func TestParseCents_CasesSharedWithApp_MatchExpectedResult(t *testing.T) {
	content, err := os.ReadFile("testdata/amount_cases.json")
	require.NoError(t, err)
	var cases []struct {
		Text, Locale, ExpectedError string
		ExpectedCents               int64
	}
	require.NoError(t, json.Unmarshal(content, &cases))

	for _, testCase := range cases {
		t.Run(testCase.Locale+" "+testCase.Text, func(t *testing.T) {
			cents, err := money.ParseCents(testCase.Text, testCase.Locale)

			if testCase.ExpectedError != "" {
				require.EqualError(t, err, testCase.ExpectedError)
				return
			}
			require.NoError(t, err)
			assert.Equal(t, testCase.ExpectedCents, cents)
		})
	}
}

func TestFormatCents_LocaleAndCurrency_UsesLocalNotation(t *testing.T) {
	for _, testCase := range []struct {
		cents                      int64
		currency, locale, expected string
	}{
		{120050, "EUR", "en", "€1,200.50"},
		{-5, "EUR", "en", "-€0.05"},
		{120050, "CHF", "en", "CHF 1,200.50"},
		{123456789, "EUR", "de", "1.234.567,89 €"},
		{1200050, "PLN", "pl", "12 000,50 zł"},
	} {
		text := money.FormatCents(testCase.cents, testCase.currency, testCase.locale)

		assert.Equal(t, testCase.expected, strings.ReplaceAll(text, "\u00a0", " "))
	}
}

func TestFormatDecimal_EachLocale_ParsesBackToSameAmount(t *testing.T) {
	for _, locale := range i18n.Locales {
		cents, err := money.ParseCents(money.FormatDecimal(120005, locale), locale)

		require.NoError(t, err)
		assert.EqualValues(t, 120005, cents, locale)
	}
}
