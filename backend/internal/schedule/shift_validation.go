package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
)

const (
	minShiftLength = time.Hour
	maxShiftLength = 16 * time.Hour
)

var (
	errShiftLength           = apperror.New(apperror.Invalid, "shift_length").WithField("endTime")
	errShiftTimesRequired    = apperror.New(apperror.Invalid, "shift_times_required").WithField("startTime")
	errShiftEmployeeInactive = apperror.New(apperror.Invalid, "shift_employee_inactive").WithField("userId")
	errShiftVenueInactive    = apperror.New(apperror.Invalid, "shift_venue_inactive").WithField("venueId")
)

// shiftValidator checks the ids and times of shifts at one venue.
type shiftValidator struct {
	roster    venueRoster
	positions []api.Position
	templates []api.ShiftTemplate
	location  *time.Location
}

// shiftTiming is a request's choice of a template or of explicit times.
type shiftTiming struct {
	templateID         *uuid.UUID
	startTime, endTime *calendar.TimeOfDay
}

func loadShiftValidator(ctx context.Context, querier postgres.Querier, actor access.Actor, venueID uuid.UUID) (validator shiftValidator, err error) {
	validator.location = actor.Location
	if validator.roster, err = loadVenueRoster(ctx, querier, actor.OrgID, venueID); err != nil {
		return shiftValidator{}, err
	}
	if validator.positions, err = organization.LoadPositions(ctx, querier, actor.OrgID); err != nil {
		return shiftValidator{}, err
	}
	validator.templates, err = organization.LoadShiftTemplates(ctx, querier, actor.OrgID)
	return validator, err
}

func requireActiveShiftVenue(ctx context.Context, querier postgres.Querier, orgID, venueID uuid.UUID) error {
	venues, err := organization.LoadVenues(ctx, querier, orgID, []uuid.UUID{venueID})
	if err != nil {
		return err
	}
	if !venues[0].Active {
		return errShiftVenueInactive
	}
	return nil
}

// validateAssignee accepts nil, which means unassigned.
func (v shiftValidator) validateAssignee(userID *uuid.UUID) error {
	if userID == nil {
		return nil
	}
	isActive, isMember := v.roster[*userID]
	if !isMember {
		return apperror.ErrNotFound.WithField("userId")
	}
	if !isActive {
		return errShiftEmployeeInactive
	}
	return nil
}

func (v shiftValidator) validatePosition(positionID uuid.UUID) error {
	if !slices.ContainsFunc(v.positions, func(position api.Position) bool { return position.ID == positionID }) {
		return apperror.ErrNotFound.WithField("positionId")
	}
	return nil
}

// resolveTiming returns the instants of timing on date.
func (v shiftValidator) resolveTiming(date calendar.Date, timing shiftTiming) (startAt, endAt time.Time, err error) {
	switch {
	case timing.templateID == nil && timing.startTime != nil && timing.endTime != nil:
		return resolveShiftInterval(date, *timing.startTime, *timing.endTime, v.location)
	case timing.templateID != nil && timing.startTime == nil && timing.endTime == nil:
		index := slices.IndexFunc(v.templates, func(template api.ShiftTemplate) bool { return template.ID == *timing.templateID })
		if index < 0 {
			return time.Time{}, time.Time{}, apperror.ErrNotFound.WithField("templateId")
		}
		return resolveShiftInterval(date, v.templates[index].Start, v.templates[index].End, v.location)
	default:
		return time.Time{}, time.Time{}, errShiftTimesRequired
	}
}

// resolveShiftInterval converts local times to instants. An endTime before startTime is on the next day.
// The length limits apply to elapsed time, which a DST change lengthens or shortens.
func resolveShiftInterval(date calendar.Date, startTime, endTime calendar.TimeOfDay, location *time.Location) (startAt, endAt time.Time, err error) {
	endDate := date
	if endTime < startTime {
		endDate = date.AddDays(1)
	}
	startAt, endAt = calendar.ToInstant(date, startTime, location), calendar.ToInstant(endDate, endTime, location)
	if length := endAt.Sub(startAt); length < minShiftLength || length > maxShiftLength {
		return time.Time{}, time.Time{}, errShiftLength
	}
	return startAt, endAt, nil
}

// moveShift returns shift on date, at the same local times.
func moveShift(shift api.Shift, date calendar.Date, location *time.Location) (moved api.Shift, err error) {
	startTime, endTime := calendar.TimeOfDayOf(shift.StartAt, location), calendar.TimeOfDayOf(shift.EndAt, location)
	shift.Date = date
	shift.StartAt, shift.EndAt, err = resolveShiftInterval(date, startTime, endTime, location)
	return shift, err
}
