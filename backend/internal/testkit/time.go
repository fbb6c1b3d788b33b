package testkit

import (
	"strings"
	"time"

	"tapshift/backend/internal/calendar"
)

// Timezone is the timezone of every fixture organization.
const Timezone = "Europe/Berlin"

// ParseDate parses YYYY-MM-DD and panics on a mistake in the test.
func ParseDate(text string) calendar.Date {
	return must(calendar.ParseDate(text))
}

// ParseInstant parses "YYYY-MM-DD HH:mm" in Timezone to a UTC instant and panics on a mistake in the test.
func ParseInstant(text string) time.Time {
	dateText, timeText, _ := strings.Cut(text, " ")
	return calendar.ToInstant(ParseDate(dateText), must(calendar.ParseTimeOfDay(timeText)), must(calendar.LoadLocation(Timezone)))
}

func must[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}
