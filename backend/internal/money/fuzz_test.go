package money_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/money"
)

func FuzzParseCents_AcceptedText_SurvivesFormattingInEachLocale(f *testing.F) {
	for _, text := range []string{"1200.5", "1.200,50", "1 200,50", "1.200"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, locale := range i18n.Locales {
			if cents, err := money.ParseCents(text, locale); err == nil {
				reparsedCents, err := money.ParseCents(money.FormatDecimal(cents, locale), locale)
				require.NoError(t, err)
				require.Equal(t, cents, reparsedCents)
			}
		}
	})
}
