// Package autofill assigns a week's unassigned shifts to employees. It is pure and deterministic:
// the same Input, in the same order, gives the same Result.
//
// It never breaks a hard constraint. Within them it fills the most shifts, then adds the least
// overtime, then stays closest to preferred hours. It is a heuristic, so none of the three is
// guaranteed to be optimal.
package autofill

import (
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/calendar"
)

// Interval is the half-open range [StartAt, EndAt).
type Interval struct {
	StartAt, EndAt time.Time
}

// Shift is a shift to assign, or one that an employee already has.
type Shift struct {
	ID, VenueID, PositionID uuid.UUID
	// Date is the local date of StartAt.
	Date calendar.Date
	Interval
}

// Employee is a person who may be given shifts.
type Employee struct {
	ID                    uuid.UUID
	VenueIDs, PositionIDs []uuid.UUID
	// Shifts holds the employee's shifts at any venue, in the week and on the days around it.
	Shifts []Shift
	// DaysOff holds the approved days off.
	DaysOff []calendar.Date
	// UnavailableDates, like DaysOff, excludes the shifts that start on a date.
	UnavailableDates []calendar.Date
	// UnavailableIntervals excludes the shifts that overlap an interval.
	UnavailableIntervals []Interval
	// PreferredMinutes is the preferred weekly working time, or nil for no preference.
	PreferredMinutes *int
}

// Input describes one week.
type Input struct {
	// Week is the Monday's date.
	Week                     calendar.Date
	OvertimeThresholdMinutes int
	// Shifts holds the shifts to assign. Each starts in Week.
	Shifts    []Shift
	Employees []Employee
}

// Assignment gives a shift to an employee.
type Assignment struct {
	ShiftID, EmployeeID uuid.UUID
}

// UnfilledShift is a shift that stays unassigned.
type UnfilledShift struct {
	ShiftID uuid.UUID
	// EmployeeCounts counts the employees of the shift's venue and position by the constraint that
	// excludes them. It is empty if there is no such employee.
	EmployeeCounts map[Constraint]int
}

// Result lists each shift of the Input once, in the Input's order.
type Result struct {
	Assignments []Assignment
	Unfilled    []UnfilledShift
}

// AssignShifts assigns the most constrained shift first, rearranges the assignments to fill more
// shifts, and then lowers their cost.
func AssignShifts(input Input) Result {
	plan := newPlan(input)
	plan.assignMostConstrainedFirst()
	plan.fillByExchanging()
	for hasImproved := true; hasImproved; {
		hasImproved = plan.reduceCost() || plan.fillByReassigning()
	}
	return plan.buildResult()
}
