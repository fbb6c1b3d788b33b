package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
)

// recordVenueHistory stores the user's venues as valid through today, so that their days off stay on
// the payroll sheets of past dates. Call it before their venues or their active flag change.
func (s *Service) recordVenueHistory(ctx context.Context, tx *postgres.Tx, actor access.Actor, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO user_venue_history (user_id, through_date, venue_ids)
		VALUES ($1, $2, ARRAY(SELECT venue_id FROM user_venues JOIN users ON id = user_id WHERE user_id = $1 AND active))
		ON CONFLICT DO NOTHING`, userID, calendar.DateOf(s.Now(), actor.Location))
	if err != nil {
		return fmt.Errorf("record venue history: %w", err)
	}
	return nil
}
