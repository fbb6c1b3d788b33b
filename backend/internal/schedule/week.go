package schedule

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
)

// usualPositionDayCount is the period before a week from which an employee's usual position is derived.
const usualPositionDayCount = 8 * 7

var errWeekNotMonday = apperror.New(apperror.Invalid, "week_not_monday")

// GetWeek returns everything that the schedule builder shows, with a fixed number of queries.
func (s *Service) GetWeek(ctx context.Context, actor access.Actor, venueID uuid.UUID, monday calendar.Date) (api.ScheduleWeek, error) {
	if err := authorizeWeek(actor, venueID, monday); err != nil {
		return api.ScheduleWeek{}, err
	}
	shifts, err := loadWeekShifts(ctx, s.DB, actor.OrgID, venueID, monday, api.ShiftStatusDraft, api.ShiftStatusPublished)
	if err != nil {
		return api.ScheduleWeek{}, err
	}
	employees, err := loadScheduleEmployees(ctx, s.DB, actor.OrgID, venueID, monday, listAssigneeIDs(shifts...))
	if err != nil {
		return api.ScheduleWeek{}, err
	}
	plan, err := loadVenuePlan(ctx, s.DB, actor.OrgID, venueID, listEmployeeIDs(employees), monday, monday)
	if err != nil {
		return api.ScheduleWeek{}, err
	}
	plan.annotateShifts(shifts, s.Now())
	plan.annotateEmployees(employees, venueID, monday)

	totals := pay.SummarizeEntries(pay.FilterEntries(plan.pricedShifts, []uuid.UUID{venueID}, monday, monday.EndOfWeek())).Totals
	week := api.ScheduleWeek{Items: shifts, Employees: employees, Totals: api.ScheduleTotals{
		PlannedMinutes: totals.RegularMinutes + totals.OvertimeMinutes, OvertimeMinutes: totals.OvertimeMinutes, CostCents: totals.CostCents,
	}}
	err = s.DB.QueryRow(ctx, `
		SELECT count(*) FROM shifts WHERE org_id = $1 AND venue_id = $2 AND date BETWEEN $3 AND $4 AND status <> 'cancelled'`,
		actor.OrgID, venueID, monday.AddDays(-7), monday.AddDays(-1)).Scan(&week.PreviousWeekShiftCount)
	if err != nil {
		return api.ScheduleWeek{}, fmt.Errorf("count shifts of the previous week: %w", err)
	}
	return week, nil
}

// authorizeWeek checks that actor manages the venue and that monday is a Monday.
func authorizeWeek(actor access.Actor, venueID uuid.UUID, monday calendar.Date) error {
	if err := actor.RequireVenueManager(venueID); err != nil {
		return err
	}
	if monday.Weekday() != time.Monday {
		return errWeekNotMonday.WithField("week")
	}
	return nil
}

// loadScheduleEmployees returns the venue's active members and additionalUserIDs by name,
// with ID, DisplayName and PositionIds set.
func loadScheduleEmployees(ctx context.Context, querier postgres.Querier, orgID, venueID uuid.UUID, monday calendar.Date, additionalUserIDs []uuid.UUID) ([]api.ScheduleEmployee, error) {
	employees, err := postgres.QueryRows[api.ScheduleEmployee](ctx, querier, `
		SELECT id, display_name, ARRAY(
			SELECT positions.id FROM user_positions JOIN positions ON positions.id = position_id
			WHERE user_positions.user_id = users.id
			ORDER BY (
				SELECT count(*) FROM shifts
				WHERE shifts.user_id = users.id AND shifts.position_id = positions.id AND venue_id = $2
					AND date >= $3 AND date < $4 AND status <> 'cancelled'
			) DESC, lower(positions.name)
		) AS position_ids
		FROM users
		WHERE org_id = $1 AND (id = ANY($5) OR (active AND id IN (SELECT user_id FROM user_venues WHERE venue_id = $2)))
		ORDER BY lower(display_name), id`, orgID, venueID, monday.AddDays(-usualPositionDayCount), monday, additionalUserIDs)
	if err != nil {
		return nil, fmt.Errorf("list employees: %w", err)
	}
	return employees, nil
}

func listEmployeeIDs(employees []api.ScheduleEmployee) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(employees))
	for index, employee := range employees {
		userIDs[index] = employee.ID
	}
	return userIDs
}

// annotateEmployees sets the hours, days off and busy periods of each element of employees.
// The plan must cover exactly the week of monday.
func (p venuePlan) annotateEmployees(employees []api.ScheduleEmployee, venueID uuid.UUID, monday calendar.Date) {
	totalsByUser := pay.SummarizeEntries(p.pricedShifts).RowsByUser
	for index := range employees {
		employee := &employees[index]
		totals, commitments := totalsByUser[employee.ID], p.commitmentsByUser[employee.ID]
		employee.IsSchedulable = p.roster[employee.ID]
		employee.PlannedMinutes = totals.RegularMinutes + totals.OvertimeMinutes
		employee.OvertimeMinutes = totals.OvertimeMinutes
		employee.DayOffs = append([]api.ScheduleDayOff{}, commitments.DayOffs...)
		employee.Availability = &commitments.availability.Availability
		employee.BusyPeriods = []api.BusyPeriod{}
		for _, shift := range commitments.Shifts {
			if shift.VenueID != venueID && shift.Date.StartOfWeek() == monday {
				employee.BusyPeriods = append(employee.BusyPeriods, api.BusyPeriod{Date: shift.Date, StartAt: shift.StartAt, EndAt: shift.EndAt})
			}
		}
	}
}
