package web_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

const eveningTimes = "li:has(.evening) .hint"

func TestTimes_BrowserLanguage_SelectsClock(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)

	for acceptLanguage, expected := range map[string]string{
		"en-US,en;q=0.9":    "6:00 PM–2:00 AM",
		"en-GB,en-US;q=0.9": "18:00–02:00",
		"de-DE,en-US;q=0.9": "18:00–02:00",
		"":                  "18:00–02:00",
	} {
		b.header.Set("Accept-Language", acceptLanguage)

		assert.Equal(t, expected, b.get("/admin/shift-templates").getText(eveningTimes), acceptLanguage)
	}
}

func TestTimes_GermanPageInAmericanBrowser_Use24HourClock(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	b := newSignedInBrowser(f, f.Owner)
	b.header.Set("Accept-Language", "en-US")
	b.post("/admin/account", url.Values{"locale": {"de"}})

	assert.Equal(t, "18:00–02:00", b.get("/admin/shift-templates").getText(eveningTimes))
}
