package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/calendar"
)

func TestToInstant_AroundDSTChanges_ResolvesGapForwardAndAmbiguityToFirst(t *testing.T) {
	testCases := []struct{ name, zone, date, timeOfDay, expected string }{
		{"Berlin gap", "Europe/Berlin", "2026-03-29", "02:30", "2026-03-29T03:30:00+02:00"},
		{"Berlin after gap", "Europe/Berlin", "2026-03-29", "04:00", "2026-03-29T04:00:00+02:00"},
		{"Berlin ambiguous", "Europe/Berlin", "2026-10-25", "02:30", "2026-10-25T02:30:00+02:00"},
		{"Berlin after ambiguity", "Europe/Berlin", "2026-10-25", "03:00", "2026-10-25T03:00:00+01:00"},
		{"New York gap", "America/New_York", "2026-03-08", "02:30", "2026-03-08T03:30:00-04:00"},
		{"New York ambiguous", "America/New_York", "2026-11-01", "01:30", "2026-11-01T01:30:00-04:00"},
		{"Lord Howe half-hour gap", "Australia/Lord_Howe", "2026-10-04", "02:15", "2026-10-04T02:45:00+11:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			location, err := calendar.LoadLocation(testCase.zone)
			require.NoError(t, err)
			date, err := calendar.ParseDate(testCase.date)
			require.NoError(t, err)
			timeOfDay, err := calendar.ParseTimeOfDay(testCase.timeOfDay)
			require.NoError(t, err)

			instant := calendar.ToInstant(date, timeOfDay, location)

			assert.Equal(t, testCase.expected, instant.In(location).Format(time.RFC3339))
		})
	}
}

func TestStartOfWeek_Sunday_ReturnsPrecedingMonday(t *testing.T) {
	assert.Equal(t, "2026-10-05", calendar.NewDate(2026, time.October, 11).StartOfWeek().String())
}

func TestEndOfWeek_LastWeekOfYear_EndsInNextYear(t *testing.T) {
	assert.Equal(t, "2027-01-03", calendar.NewDate(2026, time.December, 21).AddDays(7).EndOfWeek().String())
}

func TestParseDate_InvalidOrOutOfRange_ReturnsError(t *testing.T) {
	for _, text := range []string{"", "2026-02-30", "16.10.2026", "9999-01-01", "1999-12-31"} {
		_, err := calendar.ParseDate(text)
		assert.Error(t, err, text)
	}
}
