package autofill

import "slices"

// slot is a shift to assign, with its current assignee.
type slot struct {
	*Shift
	minutes int
	// candidates holds the workers who could take the shift if no other slot were assigned.
	candidates []*worker
	// assignee is nil while the slot is unassigned.
	assignee *worker
}

// worker is an employee with the slots currently assigned to them.
type worker struct {
	*Employee
	slots []*slot
	// minutes is the week's total, over Employee.Shifts and slots.
	minutes int
}

// plan is the mutable state of one AssignShifts call.
type plan struct {
	slots                    []*slot
	workers                  []*worker
	overtimeThresholdMinutes int
}

func newPlan(input Input) *plan {
	created := &plan{overtimeThresholdMinutes: input.OvertimeThresholdMinutes}
	for _, employee := range input.Employees {
		added := &worker{Employee: &employee}
		for _, shift := range employee.Shifts {
			if shift.Date.StartOfWeek() == input.Week {
				added.minutes += countMinutes(shift.StartAt, shift.EndAt)
			}
		}
		created.workers = append(created.workers, added)
	}
	for _, shift := range input.Shifts {
		added := &slot{Shift: &shift, minutes: countMinutes(shift.StartAt, shift.EndAt)}
		for _, candidate := range created.workers {
			if added.isCandidate(candidate) {
				added.candidates = append(added.candidates, candidate)
			}
		}
		created.slots = append(created.slots, added)
	}
	return created
}

func (s *slot) isCandidate(target *worker) bool {
	if !isQualified(target.Employee, s.Shift) {
		return false
	}
	_, isViolated := findViolation(target.Employee, s.Shift)
	return !isViolated
}

// setAssignee moves the slot to assignee, or unassigns it for nil.
func (s *slot) setAssignee(assignee *worker) {
	if previous := s.assignee; previous != nil {
		previous.slots = slices.DeleteFunc(previous.slots, func(other *slot) bool { return other == s })
		previous.minutes -= s.minutes
	}
	s.assignee = assignee
	if assignee != nil {
		assignee.slots = append(assignee.slots, s)
		assignee.minutes += s.minutes
	}
}

// listConflicts returns the worker's slots that are incompatible with target.
func (w *worker) listConflicts(target *slot) []*slot {
	var conflicts []*slot
	for _, assigned := range w.slots {
		if areIncompatible(assigned.Shift, target.Shift) {
			conflicts = append(conflicts, assigned)
		}
	}
	return conflicts
}

// isFreeFor reports whether target is compatible with all of the worker's slots except ignored, which may be nil.
func (w *worker) isFreeFor(target, ignored *slot) bool {
	return !slices.ContainsFunc(w.slots, func(assigned *slot) bool {
		return assigned != ignored && areIncompatible(assigned.Shift, target.Shift)
	})
}

func (p *plan) listUnassignedSlots() []*slot {
	return slices.DeleteFunc(slices.Clone(p.slots), func(target *slot) bool { return target.assignee != nil })
}

func (p *plan) buildResult() Result {
	finalEmployees := make([]Employee, len(p.workers))
	for index, current := range p.workers {
		finalEmployees[index] = *current.Employee
		finalEmployees[index].Shifts = slices.Clone(current.Shifts)
		for _, assigned := range current.slots {
			finalEmployees[index].Shifts = append(finalEmployees[index].Shifts, *assigned.Shift)
		}
	}
	var result Result
	for _, target := range p.slots {
		if target.assignee != nil {
			result.Assignments = append(result.Assignments, Assignment{ShiftID: target.ID, EmployeeID: target.assignee.ID})
		} else {
			result.Unfilled = append(result.Unfilled, explainUnfilled(target.Shift, finalEmployees))
		}
	}
	return result
}

func explainUnfilled(shift *Shift, employees []Employee) UnfilledShift {
	unfilled := UnfilledShift{ShiftID: shift.ID, EmployeeCounts: map[Constraint]int{}}
	for _, employee := range employees {
		if isQualified(&employee, shift) {
			violated, _ := findViolation(&employee, shift)
			unfilled.EmployeeCounts[violated]++
		}
	}
	return unfilled
}
