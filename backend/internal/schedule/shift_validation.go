package schedule

import (
	"cmp"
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

// applyTiming returns shift on date, with the template or the times of timing.
func (v shiftValidator) applyTiming(shift api.Shift, date calendar.Date, timing shiftTiming) (api.Shift, error) {
	shift.TemplateID = timing.templateID
	switch {
	case timing.templateID == nil && timing.startTime != nil && timing.endTime != nil:
		return applyLocalTimes(shift, date, *timing.startTime, *timing.endTime, v.location)
	case timing.templateID != nil && timing.startTime == nil && timing.endTime == nil:
		index := slices.IndexFunc(v.templates, func(template api.ShiftTemplate) bool { return template.ID == *timing.templateID })
		if index < 0 {
			return api.Shift{}, apperror.ErrNotFound.WithField("templateId")
		}
		return applyLocalTimes(shift, date, v.templates[index].Start, v.templates[index].End, v.location)
	default:
		return api.Shift{}, errShiftTimesRequired
	}
}

// applyLocalTimes returns shift on date from startTime to endTime. An endTime before startTime is on the next day.
// The length limits apply to elapsed time, which a DST change lengthens or shortens.
func applyLocalTimes(shift api.Shift, date calendar.Date, startTime, endTime calendar.TimeOfDay, location *time.Location) (api.Shift, error) {
	endDate := date
	if endTime < startTime {
		endDate = date.AddDays(1)
	}
	shift.Date = date
	shift.StartAt, shift.SkippedStartTime = resolveLocalTime(date, startTime, location)
	shift.EndAt, shift.SkippedEndTime = resolveLocalTime(endDate, endTime, location)
	if length := shift.EndAt.Sub(shift.StartAt); length < minShiftLength || length > maxShiftLength {
		return api.Shift{}, errShiftLength
	}
	return shift, nil
}

// resolveLocalTime returns the instant of timeOfDay on date. skippedTime is timeOfDay if a DST change skips it, and nil otherwise.
func resolveLocalTime(date calendar.Date, timeOfDay calendar.TimeOfDay, location *time.Location) (instant time.Time, skippedTime *calendar.TimeOfDay) {
	instant = calendar.ToInstant(date, timeOfDay, location)
	if calendar.TimeOfDayOf(instant, location) != timeOfDay {
		return instant, &timeOfDay
	}
	return instant, nil
}

// moveShift returns shift on date, at the local times that were entered for it.
func moveShift(shift api.Shift, date calendar.Date, location *time.Location) (api.Shift, error) {
	startTime := cmp.Or(shift.SkippedStartTime, new(calendar.TimeOfDayOf(shift.StartAt, location)))
	endTime := cmp.Or(shift.SkippedEndTime, new(calendar.TimeOfDayOf(shift.EndAt, location)))
	return applyLocalTimes(shift, date, *startTime, *endTime, location)
}
