package web

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"

	"tapshift/backend/api"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/money"
	"tapshift/backend/internal/organization"
)

var twelveHourLanguageTags = []string{"en-US", "en-CA", "en-AU", "en-NZ", "en-IN", "en-PH"}

var avatarTones = []string{"info", "evening", "afternoon", "warning", "success"}

// formatter writes values in the user's language and the organization's currency and timezone.
// It is for signed-in pages only.
type formatter struct {
	localizer       i18n.Localizer
	location        *time.Location
	profile         *api.Profile
	uses12HourClock bool
}

func (c *requestContext) newFormatter() formatter {
	return formatter{localizer: c.localizer, location: c.actor.Location, profile: c.profile, uses12HourClock: c.uses12HourClock()}
}

// uses12HourClock reports whether the page is in English and the browser's first language is one of twelveHourLanguageTags.
func (c *requestContext) uses12HourClock() bool {
	tags, _, err := language.ParseAcceptLanguage(c.Header.Get("Accept-Language"))
	return err == nil && len(tags) > 0 && c.localizer.Locale == "en" && slices.Contains(twelveHourLanguageTags, tags[0].String())
}

func (f formatter) FormatMoney(cents int64) string {
	return money.FormatCents(cents, f.profile.Organization.Currency, f.localizer.Locale)
}

// FormatRate returns today's hourly rate, or a dash for an unpaid owner.
func (f formatter) FormatRate(person organization.Person) string {
	if person.Role == api.RoleOwner && person.RateCents == 0 {
		return "–"
	}
	return f.FormatMoney(person.RateCents)
}

func (f formatter) FormatDate(date calendar.Date) string { return f.localizer.FormatDate(date) }

// FormatTimeOfDay returns "18:00" or, with a no-break space, "6:00 PM".
func (f formatter) FormatTimeOfDay(timeOfDay calendar.TimeOfDay) string {
	if f.uses12HourClock {
		return time.Time{}.Add(time.Duration(timeOfDay) * time.Minute).Format("3:04\u00a0PM")
	}
	return timeOfDay.String()
}

func (f formatter) FormatTime(instant time.Time) string {
	return f.FormatTimeOfDay(calendar.TimeOfDayOf(instant, f.location))
}

func (f formatter) FormatInstant(instant time.Time) string {
	return f.FormatDate(calendar.DateOf(instant, f.location)) + ", " + f.FormatTime(instant)
}

// FormatMinutes returns a duration such as "32:15".
func (formatter) FormatMinutes(minutes int) string {
	return fmt.Sprintf("%d:%02d", minutes/60, minutes%60)
}

// FormatHundredths returns 150 as "1.5" and 4000 as "40".
func (f formatter) FormatHundredths(hundredths int) string {
	withoutZeros := strings.TrimRight(money.FormatDecimal(int64(hundredths), f.localizer.Locale), "0")
	return strings.TrimRight(withoutZeros, ".,")
}

// FormatVenues lists the names of the user's venues among venueIDs, and only counts the others.
func (f formatter) FormatVenues(venueIDs []uuid.UUID) string {
	var names []string
	for _, venue := range f.profile.Venues {
		if slices.Contains(venueIDs, venue.ID) {
			names = append(names, venue.Name)
		}
	}
	if otherCount := len(venueIDs) - len(names); otherCount > 0 {
		names = append(names, fmt.Sprintf("+%d", otherCount))
	}
	return strings.Join(names, ", ")
}

func (f formatter) FormatPositions(positionIDs []uuid.UUID) string {
	var names []string
	for _, position := range f.profile.Positions {
		if slices.Contains(positionIDs, position.ID) {
			names = append(names, position.Name)
		}
	}
	return strings.Join(names, ", ")
}

// FormatInitials returns the first letters of a name's first and last word.
func (formatter) FormatInitials(name string) string {
	words := strings.Fields(name)
	var initials []rune
	for index, word := range words {
		if index == 0 || index == len(words)-1 {
			initials = append(initials, []rune(word)[0])
		}
	}
	return strings.ToUpper(string(initials))
}

// GetAvatarTone returns a CSS class that stays the same for a user.
func (formatter) GetAvatarTone(userID uuid.UUID) string {
	return avatarTones[int(userID[0])%len(avatarTones)]
}
