package schedule_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/schedule"
	"tapshift/backend/internal/testkit"
)

var ruleVenueID, ruleOtherVenueID = uuid.New(), uuid.New()

// buildShift returns a shift that is not stored. start and end are "YYYY-MM-DD HH:mm".
func buildShift(venueID uuid.UUID, status api.ShiftStatus, start, end string) api.Shift {
	return api.Shift{
		ID: uuid.New(), VenueID: venueID, Status: status,
		Date: testkit.ParseDate(start[:len("YYYY-MM-DD")]), StartAt: testkit.ParseInstant(start), EndAt: testkit.ParseInstant(end),
	}
}

func buildDraft(start, end string) api.Shift {
	return buildShift(ruleVenueID, api.ShiftStatusDraft, start, end)
}

func buildShiftCommitments(shifts ...api.Shift) schedule.Commitments {
	return schedule.Commitments{Shifts: shifts}
}

func buildDayOffCommitments(date string, isApproved bool) schedule.Commitments {
	return schedule.Commitments{DayOffs: []api.ScheduleDayOff{{From: testkit.ParseDate(date), To: testkit.ParseDate(date), IsApproved: isApproved}}}
}

func TestFindConflicts_FridayNightShift_ReturnsExpectedTypes(t *testing.T) {
	shift := buildDraft("2026-10-16 22:00", "2026-10-17 06:00")
	testCases := []struct {
		name        string
		commitments schedule.Commitments
		expected    []api.ShiftConflictType
	}{
		{"the shift itself", buildShiftCommitments(shift), nil},
		{"shift that ends at its start", buildShiftCommitments(buildDraft("2026-10-16 14:00", "2026-10-16 22:00")), nil},
		{"shift that starts at its end", buildShiftCommitments(buildDraft("2026-10-17 06:00", "2026-10-17 12:00")), nil},
		{
			"draft on the next date at the same venue",
			buildShiftCommitments(buildDraft("2026-10-17 05:59", "2026-10-17 12:00")),
			[]api.ShiftConflictType{api.ShiftConflictTypeOverlap},
		},
		{
			"published shift at another venue",
			buildShiftCommitments(buildShift(ruleOtherVenueID, api.ShiftStatusPublished, "2026-10-16 18:00", "2026-10-17 02:00")),
			[]api.ShiftConflictType{api.ShiftConflictTypeBusy},
		},
		{"draft at another venue", buildShiftCommitments(buildShift(ruleOtherVenueID, api.ShiftStatusDraft, "2026-10-16 18:00", "2026-10-17 02:00")), nil},
		{"approved day off on Friday", buildDayOffCommitments("2026-10-16", true), []api.ShiftConflictType{api.ShiftConflictTypeDayOff}},
		{"approved day off on Saturday", buildDayOffCommitments("2026-10-17", true), nil},
		{"pending day off on Friday", buildDayOffCommitments("2026-10-16", false), nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listConflictTypes(schedule.FindConflicts(shift, testCase.commitments)))
		})
	}
}

func TestFindConflicts_AfternoonThenEvening_ReturnsNone(t *testing.T) {
	afternoon := buildDraft("2026-10-16 12:00", "2026-10-16 18:00")

	assert.Empty(t, schedule.FindConflicts(buildDraft("2026-10-16 18:00", "2026-10-17 02:00"), buildShiftCommitments(afternoon)))
}
