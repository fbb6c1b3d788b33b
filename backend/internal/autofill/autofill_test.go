package autofill_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/autofill"
	"tapshift/backend/internal/calendar"
)

func listAssigneeIDs(result autofill.Result) (employeeIDs []uuid.UUID) {
	for _, assignment := range result.Assignments {
		employeeIDs = append(employeeIDs, assignment.EmployeeID)
	}
	return employeeIDs
}

func TestAssignShifts_ExcludedEmployee_ReportsTheConstraint(t *testing.T) {
	tuesdayEvening := buildShift(1, 18, 8)
	cases := map[string]struct {
		days        []calendar.Date
		unavailable []autofill.Interval
		shifts      []autofill.Shift
		expected    autofill.Constraint
	}{
		"day off":                     {days: []calendar.Date{monday.AddDays(1)}, expected: autofill.ConstraintDayOff},
		"unavailable after midnight":  {unavailable: []autofill.Interval{buildInterval(2, 1, 8)}, expected: autofill.ConstraintUnavailable},
		"overlapping shift":           {shifts: []autofill.Shift{buildShift(1, 12, 7)}, expected: autofill.ConstraintOverlap},
		"10 h before the next shift":  {shifts: []autofill.Shift{buildShift(2, 12, 6)}, expected: autofill.ConstraintRest},
		"split shift that spans 14 h": {shifts: []autofill.Shift{buildShift(1, 12, 3)}, expected: autofill.ConstraintRest},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			employee := buildEmployee()
			employee.DaysOff, employee.UnavailableIntervals, employee.Shifts = testCase.days, testCase.unavailable, testCase.shifts

			result := autofill.AssignShifts(buildInput([]autofill.Shift{tuesdayEvening}, employee))

			expected := autofill.UnfilledShift{ShiftID: tuesdayEvening.ID, EmployeeCounts: map[autofill.Constraint]int{testCase.expected: 1}}
			assert.Equal(t, []autofill.UnfilledShift{expected}, result.Unfilled)
		})
	}
}

func TestAssignShifts_ConstraintsAtTheirBoundary_AssignsTheShift(t *testing.T) {
	employee := buildEmployee()
	employee.DaysOff = []calendar.Date{monday.AddDays(2)}
	employee.UnavailableIntervals = []autofill.Interval{buildInterval(2, 2, 4)}
	employee.Shifts = []autofill.Shift{buildShift(1, 13, 5), buildShift(2, 13, 4)}

	result := autofill.AssignShifts(buildInput([]autofill.Shift{buildShift(1, 18, 8)}, employee))

	assert.Empty(t, result.Unfilled)
}

func TestAssignShifts_NoEmployeeOfVenueAndPosition_ReportsNoCounts(t *testing.T) {
	otherVenue, otherPosition := buildEmployee(), buildEmployee()
	otherVenue.VenueIDs = []uuid.UUID{otherVenueID}
	otherPosition.PositionIDs = positionIDs[1:]

	result := autofill.AssignShifts(buildInput([]autofill.Shift{buildShift(0, 18, 8)}, otherVenue, otherPosition))

	assert.Empty(t, result.Unfilled[0].EmployeeCounts)
}

func TestAssignShifts_OnlyCandidateWouldWorkOvertime_StillFillsTheShift(t *testing.T) {
	input := buildInput([]autofill.Shift{buildShift(0, 18, 8)}, buildEmployee())
	input.OvertimeThresholdMinutes = 60

	assert.Empty(t, autofill.AssignShifts(input).Unfilled)
}

func TestAssignShifts_PreferenceWouldCauseOvertime_AvoidsTheOvertime(t *testing.T) {
	fullTime, partTime := buildEmployee(), buildEmployee()
	fullTime.PreferredMinutes, partTime.PreferredMinutes = new(50*60), new(0)
	for dayIndex := range 4 {
		fullTime.Shifts = append(fullTime.Shifts, buildShift(dayIndex, 8, 10))
	}

	result := autofill.AssignShifts(buildInput([]autofill.Shift{buildShift(5, 18, 8)}, fullTime, partTime))

	assert.Equal(t, []uuid.UUID{partTime.ID}, listAssigneeIDs(result))
}

func TestAssignShifts_NoOvertime_MatchesPreferredHours(t *testing.T) {
	fourHours, eightHours := buildEmployee(), buildEmployee()
	fourHours.PreferredMinutes, eightHours.PreferredMinutes = new(4*60), new(8*60)

	result := autofill.AssignShifts(buildInput([]autofill.Shift{buildShift(0, 18, 4), buildShift(0, 18, 8)}, eightHours, fourHours))

	assert.Equal(t, []uuid.UUID{fourHours.ID, eightHours.ID}, listAssigneeIDs(result))
}

func TestAssignShifts_NoPreferences_DistributesEvenly(t *testing.T) {
	first, second := buildEmployee(), buildEmployee()

	result := autofill.AssignShifts(buildInput([]autofill.Shift{buildShift(0, 18, 8), buildShift(3, 18, 8)}, first, second))

	assert.ElementsMatch(t, []uuid.UUID{first.ID, second.ID}, listAssigneeIDs(result))
}

func TestAssignShifts_ShiftInThePreviousWeek_DoesNotCountAsHours(t *testing.T) {
	previousWeek, sameWeek := buildEmployee(), buildEmployee()
	previousWeek.Shifts = []autofill.Shift{buildShift(-1, 8, 12)}
	sameWeek.Shifts = []autofill.Shift{buildShift(0, 8, 4)}

	result := autofill.AssignShifts(buildInput([]autofill.Shift{buildShift(3, 18, 8)}, sameWeek, previousWeek))

	assert.Equal(t, []uuid.UUID{previousWeek.ID}, listAssigneeIDs(result))
}

func TestAssignShifts_SameInput_ReturnsTheSameResult(t *testing.T) {
	input := generateInput(1, weekSize{employeeCount: 20, shiftCount: 150, dayCount: 7})

	assert.Equal(t, autofill.AssignShifts(input), autofill.AssignShifts(input))
}
