package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var errUnavailablePeriodTimes = apperror.New(apperror.Invalid, "unavailable_period_times")

// GetOwnAvailability returns the actor's availability, with its periods in weekly order.
func (s *Service) GetOwnAvailability(ctx context.Context, actor access.Actor) (api.Availability, error) {
	availabilityByUser, err := loadAvailabilities(ctx, s.DB, actor.OrgID, []uuid.UUID{actor.UserID})
	return availabilityByUser[actor.UserID].Availability, err
}

// ReplaceOwnAvailability applies at once. It changes no shift: those that it excludes get a warning.
func (s *Service) ReplaceOwnAvailability(ctx context.Context, actor access.Actor, request api.Availability) (api.Availability, error) {
	if err := validateAvailability(request); err != nil {
		return api.Availability{}, err
	}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		// The update locks the user's row, which serializes concurrent replacements.
		_, err := tx.Exec(ctx, `UPDATE users SET preferred_weekly_minutes = $2 WHERE id = $1`, actor.UserID, request.PreferredWeeklyMinutes)
		if err != nil {
			return err
		}
		s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicSchedule, ManagerVenueIDs: actor.VenueIDs, UserIDs: []uuid.UUID{actor.UserID}})
		_, err = tx.Exec(ctx, `
			WITH deleted AS (DELETE FROM unavailable_periods WHERE user_id = $1)
			INSERT INTO unavailable_periods (user_id, weekday, start_time, end_time)
			SELECT DISTINCT $1::uuid, period.* FROM json_to_recordset($2) AS period (weekday integer, "startTime" time, "endTime" time)`,
			actor.UserID, request.UnavailablePeriods)
		return err
	})
	if err != nil {
		return api.Availability{}, fmt.Errorf("replace availability: %w", err)
	}
	return s.GetOwnAvailability(ctx, actor)
}

func validateAvailability(availability api.Availability) error {
	if err := validation.ValidateStruct(availability); err != nil {
		return err
	}
	for index, period := range availability.UnavailablePeriods {
		isWholeDay := period.StartTime == nil && period.EndTime == nil
		isInterval := period.StartTime != nil && period.EndTime != nil && *period.StartTime != *period.EndTime
		if !isWholeDay && !isInterval {
			return errUnavailablePeriodTimes.WithField(fmt.Sprintf("unavailablePeriods[%d].endTime", index))
		}
	}
	return nil
}

// loadAvailabilities returns an entry for each of the organization's users in userIDs.
func loadAvailabilities(ctx context.Context, querier postgres.Querier, orgID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]weeklyAvailability, error) {
	type userAvailability struct {
		UserID   uuid.UUID
		Timezone string
		api.Availability
	}
	rows, err := postgres.QueryRows[userAvailability](ctx, querier, `
		SELECT users.id AS user_id, timezone, preferred_weekly_minutes, (
			SELECT coalesce(json_agg(json_build_object(
				'weekday', weekday, 'startTime', to_char(start_time, 'HH24:MI'), 'endTime', to_char(end_time, 'HH24:MI')
			) ORDER BY weekday, start_time NULLS FIRST, end_time), '[]')
			FROM unavailable_periods WHERE user_id = users.id
		) AS unavailable_periods
		FROM users JOIN organizations ON organizations.id = org_id
		WHERE org_id = $1 AND users.id = ANY($2)`, orgID, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list users' availability: %w", err)
	}
	availabilityByUser := make(map[uuid.UUID]weeklyAvailability, len(rows))
	for _, row := range rows {
		location, err := calendar.LoadLocation(row.Timezone)
		if err != nil {
			return nil, err
		}
		availabilityByUser[row.UserID] = weeklyAvailability{Availability: row.Availability, location: location}
	}
	return availabilityByUser, nil
}
