package schedule

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/autofill"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
)

func loadAutoFillInput(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, week api.VenueWeekRequest, drafts []api.Shift) (autofill.Input, error) {
	employees, err := loadScheduleEmployees(ctx, tx, orgID, week.VenueID, week.Week, nil)
	if err != nil {
		return autofill.Input{}, err
	}
	commitmentsByUser, err := LoadCommitments(ctx, tx, orgID, listEmployeeIDs(employees), week.Week, week.Week)
	if err != nil {
		return autofill.Input{}, err
	}
	terms, err := organization.LoadPayTerms(ctx, tx, orgID, nil)
	if err != nil {
		return autofill.Input{}, err
	}
	input := autofill.Input{
		Week: week.Week, OvertimeThresholdMinutes: terms.GetOvertimeRule(week.Week).ThresholdMinutes, Shifts: convertToAutoFillShifts(drafts),
	}
	for _, employee := range employees {
		commitments := commitmentsByUser[employee.ID]
		unavailableDates, unavailableIntervals := commitments.availability.expandPeriods(week.Week, week.Week.EndOfWeek())
		input.Employees = append(input.Employees, autofill.Employee{
			ID: employee.ID, VenueIDs: []uuid.UUID{week.VenueID}, PositionIDs: employee.PositionIds,
			Shifts: convertToAutoFillShifts(commitments.Shifts), DaysOff: commitments.listApprovedDaysOff(week.Week),
			UnavailableDates: unavailableDates, UnavailableIntervals: unavailableIntervals,
			PreferredMinutes: commitments.availability.PreferredWeeklyMinutes,
		})
	}
	return input, nil
}

func convertToAutoFillShifts(shifts []api.Shift) []autofill.Shift {
	converted := make([]autofill.Shift, len(shifts))
	for index, shift := range shifts {
		converted[index] = autofill.Shift{
			ID: shift.ID, VenueID: shift.VenueID, PositionID: shift.PositionID, Date: shift.Date,
			Interval: autofill.Interval{StartAt: shift.StartAt, EndAt: shift.EndAt},
		}
	}
	return converted
}

func (c Commitments) listApprovedDaysOff(monday calendar.Date) (dates []calendar.Date) {
	for dayIndex := range 7 {
		if dayOff, exists := c.findDayOff(monday.AddDays(dayIndex)); exists && dayOff.IsApproved {
			dates = append(dates, monday.AddDays(dayIndex))
		}
	}
	return dates
}

func convertAutoFillResult(result autofill.Result, drafts []api.Shift) ([]assigneeChange, []api.UnfilledShift) {
	draftsByID := make(map[uuid.UUID]api.Shift, len(drafts))
	for _, draft := range drafts {
		draftsByID[draft.ID] = draft
	}
	changes := make([]assigneeChange, len(result.Assignments))
	for index, assignment := range result.Assignments {
		changes[index] = assigneeChange{ID: assignment.ShiftID, Version: draftsByID[assignment.ShiftID].Version, UserID: &assignment.EmployeeID}
	}
	unfilled := make([]api.UnfilledShift, len(result.Unfilled))
	for index, shift := range result.Unfilled {
		draft := draftsByID[shift.ShiftID]
		unfilled[index] = api.UnfilledShift{
			ID: draft.ID, PositionName: draft.PositionName, TemplateName: draft.TemplateName,
			Date: draft.Date, StartAt: draft.StartAt, EndAt: draft.EndAt, Reasons: listUnfilledReasons(shift.EmployeeCounts),
		}
	}
	return changes, unfilled
}

func listUnfilledReasons(employeeCounts map[autofill.Constraint]int) []api.UnfilledReason {
	reasons := []api.UnfilledReason{}
	for _, constraint := range slices.Sorted(maps.Keys(employeeCounts)) {
		reasons = append(reasons, api.UnfilledReason{Constraint: api.AutoFillConstraint(constraint), EmployeeCount: employeeCounts[constraint]})
	}
	return reasons
}
