package notification

import (
	"context"
	"fmt"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/validation"
)

// RegisterDevice records the device of the actor's session. A device belongs to the session that
// registered it last, because a sign-out without a connection never reaches the server.
func (s *Service) RegisterDevice(ctx context.Context, actor access.Actor, request api.DeviceRegistration) error {
	if err := validation.ValidateStruct(request); err != nil {
		return err
	}
	_, err := s.DB.Exec(ctx, `
		WITH superseded AS (
			DELETE FROM device_registrations WHERE push_device_token = $3 AND session_id <> $1
		)
		INSERT INTO device_registrations (session_id, user_id, push_device_token, platform, updated_at)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (session_id) DO UPDATE SET push_device_token = $3, platform = $4, updated_at = $5`,
		actor.SessionID, actor.UserID, request.PushDeviceToken, request.Platform, s.Now())
	if err != nil {
		return fmt.Errorf("register device: %w", err)
	}
	return nil
}
