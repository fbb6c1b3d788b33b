package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

// GetProfile returns the actor's user record with the reference data that the app needs offline.
func (s *Service) GetProfile(ctx context.Context, actor access.Actor) (api.Profile, error) {
	profile, err := postgres.QueryRow[api.Profile](ctx, s.DB, `
		SELECT id, org_id, display_name, email, role, employee_number, locale, active,
			push_enabled, email_enabled, shift_reminder_enabled, clock_out_reminder_enabled,
			ARRAY(SELECT position_id FROM user_positions WHERE user_id = users.id) AS position_ids
		FROM users WHERE id = $1`, actor.UserID)
	if err != nil {
		return api.Profile{}, fmt.Errorf("read user: %w", err)
	}
	profile.VenueIds = actor.VenueIDs
	if profile.Organization, err = LoadOrganization(ctx, s.DB, actor.OrgID); err != nil {
		return api.Profile{}, err
	}
	if profile.Venues, err = LoadVenues(ctx, s.DB, actor.OrgID, actor.VenueIDs); err != nil {
		return api.Profile{}, err
	}
	if profile.Positions, err = LoadPositions(ctx, s.DB, actor.OrgID); err != nil {
		return api.Profile{}, err
	}
	profile.ShiftTemplates, err = LoadShiftTemplates(ctx, s.DB, actor.OrgID)
	return profile, err
}

// UpdateProfile changes the preferences that request sets.
func (s *Service) UpdateProfile(ctx context.Context, actor access.Actor, request api.UpdateProfileRequest) (api.Profile, error) {
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicProfile, UserIDs: []uuid.UUID{actor.UserID}})
		_, err := tx.Exec(ctx, `
			UPDATE users SET locale = coalesce($2, locale),
				push_enabled = coalesce($3, push_enabled),
				email_enabled = coalesce($4, email_enabled),
				shift_reminder_enabled = coalesce($5, shift_reminder_enabled),
				clock_out_reminder_enabled = coalesce($6, clock_out_reminder_enabled)
			WHERE id = $1`, actor.UserID, request.Locale,
			request.PushEnabled, request.EmailEnabled, request.ShiftReminderEnabled, request.ClockOutReminderEnabled)
		return err
	})
	if err != nil {
		return api.Profile{}, fmt.Errorf("update preferences: %w", err)
	}
	return s.GetProfile(ctx, actor)
}
