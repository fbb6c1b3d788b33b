package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/schedule"
)

func TestFindWarnings_FridayEveningShift_ReturnsExpectedWarnings(t *testing.T) {
	shift := buildDraft("2026-10-16 18:00", "2026-10-17 02:00")
	testCases := []struct {
		name        string
		commitments schedule.Commitments
		expected    []api.ShiftWarning
	}{
		{"11 h of rest", buildShiftCommitments(buildDraft("2026-10-17 13:00", "2026-10-17 18:00")), nil},
		{"split shift on the same date", buildShiftCommitments(buildDraft("2026-10-16 10:00", "2026-10-16 14:00")), nil},
		{
			"5 h of rest after it",
			buildShiftCommitments(buildDraft("2026-10-17 07:00", "2026-10-17 15:00")),
			[]api.ShiftWarning{{Type: api.ShiftWarningTypeShortRest, DurationMinutes: new(300)}},
		},
		{
			"10 h of rest before it",
			buildShiftCommitments(buildDraft("2026-10-15 23:00", "2026-10-16 08:00")),
			[]api.ShiftWarning{{Type: api.ShiftWarningTypeShortRest, DurationMinutes: new(600)}},
		},
		{
			"overlapping draft at another venue",
			buildShiftCommitments(buildShift(ruleOtherVenueID, api.ShiftStatusDraft, "2026-10-16 12:00", "2026-10-16 20:00")),
			[]api.ShiftWarning{{Type: api.ShiftWarningTypeOtherVenueDraft}},
		},
		{"pending day off", buildDayOffCommitments("2026-10-16", false), []api.ShiftWarning{{Type: api.ShiftWarningTypePendingDayOff}}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.ElementsMatch(t, testCase.expected, schedule.FindWarnings(shift, testCase.commitments, 0))
		})
	}
}

func TestCountAddedOvertime_ShiftBeforeTheOthersCrossesThreshold_ReturnsExcess(t *testing.T) {
	commitments := buildShiftCommitments(
		buildDraft("2026-10-11 08:00", "2026-10-11 20:00"), // The previous week does not count.
		buildDraft("2026-10-14 08:00", "2026-10-14 20:00"),
		buildDraft("2026-10-15 08:00", "2026-10-15 20:00"),
		buildDraft("2026-10-16 08:00", "2026-10-16 20:00"),
	)

	addedMinutes := schedule.CountAddedOvertime(buildDraft("2026-10-12 08:00", "2026-10-12 14:00"), commitments, pay.DefaultOvertimeRule)

	assert.Equal(t, 120, addedMinutes)
}
