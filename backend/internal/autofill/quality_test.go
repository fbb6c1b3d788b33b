package autofill_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tapshift/backend/internal/autofill"
)

// satisfiesConstraints restates the hard constraints independently of the package, for an
// employee who has been assigned otherShifts besides shift.
func satisfiesConstraints(employee autofill.Employee, shift autofill.Shift, otherShifts []autofill.Shift) bool {
	if !slices.Contains(employee.VenueIDs, shift.VenueID) || !slices.Contains(employee.PositionIDs, shift.PositionID) ||
		slices.Contains(employee.DaysOff, shift.Date) || slices.Contains(employee.UnavailableDates, shift.Date) {
		return false
	}
	for _, unavailable := range employee.UnavailableIntervals {
		if measureGap(shift.Interval, unavailable) < 0 {
			return false
		}
	}
	for _, other := range slices.Concat(employee.Shifts, otherShifts) {
		gap := measureGap(shift.Interval, other.Interval)
		span := max(shift.EndAt.Sub(other.StartAt), other.EndAt.Sub(shift.StartAt))
		if gap < 0 || (shift.Date != other.Date && gap < 11*time.Hour) || (shift.Date == other.Date && span > 13*time.Hour) {
			return false
		}
	}
	return true
}

// measureGap is negative for overlapping intervals.
func measureGap(left, right autofill.Interval) time.Duration {
	return max(left.StartAt.Sub(right.EndAt), right.StartAt.Sub(left.EndAt))
}

// searchMaxFilledCount tries every assignment, and prunes only the branches that cannot beat the best so far.
func searchMaxFilledCount(input autofill.Input) (maxFilledCount int) {
	assigned := make([][]autofill.Shift, len(input.Employees))
	var searchFrom func(shiftIndex, filledCount int)
	searchFrom = func(shiftIndex, filledCount int) {
		maxFilledCount = max(maxFilledCount, filledCount)
		if filledCount+len(input.Shifts)-shiftIndex <= maxFilledCount {
			return
		}
		for index, employee := range input.Employees {
			if previous := assigned[index]; satisfiesConstraints(employee, input.Shifts[shiftIndex], previous) {
				assigned[index] = append(previous, input.Shifts[shiftIndex])
				searchFrom(shiftIndex+1, filledCount+1)
				assigned[index] = previous
			}
		}
		searchFrom(shiftIndex+1, filledCount)
	}
	searchFrom(0, 0)
	return maxFilledCount
}

func drawInput(t *rapid.T) autofill.Input {
	return generateInput(rapid.Uint64().Draw(t, "seed"), weekSize{
		employeeCount: rapid.IntRange(0, 12).Draw(t, "employeeCount"),
		shiftCount:    rapid.IntRange(0, 60).Draw(t, "shiftCount"),
		dayCount:      rapid.IntRange(1, 7).Draw(t, "dayCount"),
	})
}

func listAssignedShifts(input autofill.Input, result autofill.Result, employee autofill.Employee) []autofill.Shift {
	return slices.DeleteFunc(slices.Clone(input.Shifts), func(shift autofill.Shift) bool {
		return !slices.Contains(result.Assignments, autofill.Assignment{ShiftID: shift.ID, EmployeeID: employee.ID})
	})
}

func TestAssignShifts_AnyWeek_BreaksNoHardConstraint(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t)

		result := autofill.AssignShifts(input)

		for _, employee := range input.Employees {
			shifts := listAssignedShifts(input, result, employee)
			for index, shift := range shifts {
				require.True(t, satisfiesConstraints(employee, shift, shifts[:index]))
			}
		}
	})
}

func TestAssignShifts_AnyWeek_LeavesNoShiftThatAnEmployeeCouldTake(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t)

		result := autofill.AssignShifts(input)

		for _, employee := range input.Employees {
			shifts := listAssignedShifts(input, result, employee)
			for _, unfilled := range result.Unfilled {
				index := slices.IndexFunc(input.Shifts, func(shift autofill.Shift) bool { return shift.ID == unfilled.ShiftID })
				require.False(t, satisfiesConstraints(employee, input.Shifts[index], shifts))
			}
		}
	})
}

func TestAssignShifts_SeededSmallWeeks_Fills99PercentOfExhaustiveSearch(t *testing.T) {
	const weekCount = 200
	sizes := []weekSize{
		{employeeCount: 5, shiftCount: 12, dayCount: 7},
		{employeeCount: 4, shiftCount: 12, dayCount: 3},
		{employeeCount: 4, shiftCount: 12, dayCount: 2},
		{employeeCount: 3, shiftCount: 14, dayCount: 4},
	}
	for _, size := range sizes {
		t.Run(fmt.Sprintf("%+v", size), func(t *testing.T) {
			t.Parallel()
			var filledCount, maxFilledCount int
			for seed := range uint64(weekCount) {
				input := generateInput(seed, size)
				filledCount += len(autofill.AssignShifts(input).Assignments)
				maxFilledCount += searchMaxFilledCount(input)
			}

			t.Logf("filled %d of %d fillable shifts, of %d in all", filledCount, maxFilledCount, weekCount*size.shiftCount)
			assert.GreaterOrEqual(t, float64(filledCount)/float64(maxFilledCount), 0.99)
		})
	}
}

func BenchmarkAssignShifts(b *testing.B) {
	sizes := []weekSize{
		{employeeCount: 50, shiftCount: 250, dayCount: 7},
		{employeeCount: 50, shiftCount: 250, dayCount: 3},
		{employeeCount: 500, shiftCount: 2500, dayCount: 7},
		{employeeCount: 500, shiftCount: 2500, dayCount: 3},
	}
	for _, size := range sizes {
		b.Run(fmt.Sprintf("%+v", size), func(b *testing.B) {
			input := generateInput(1, size)
			var result autofill.Result
			for b.Loop() {
				result = autofill.AssignShifts(input)
			}
			b.ReportMetric(float64(len(result.Unfilled)), "unfilled")
		})
	}
}
