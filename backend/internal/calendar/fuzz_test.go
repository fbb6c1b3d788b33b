package calendar_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/calendar"
)

func FuzzParseDate_AcceptedText_FormatsBackUnchanged(f *testing.F) {
	f.Add("2026-10-16")
	f.Fuzz(func(t *testing.T, text string) {
		if date, err := calendar.ParseDate(text); err == nil {
			require.Equal(t, text, date.String())
		}
	})
}

func FuzzParseTimeOfDay_AcceptedText_IsWithinOneDay(f *testing.F) {
	f.Add("23:59")
	f.Fuzz(func(t *testing.T, text string) {
		if timeOfDay, err := calendar.ParseTimeOfDay(text); err == nil {
			require.True(t, timeOfDay >= 0 && timeOfDay < calendar.NewTimeOfDay(24, 0), timeOfDay)
		}
	})
}
