package organization

import (
	"context"
	"fmt"

	"tapshift/backend/internal/access"
)

// SetupProgress says which steps of the first-run checklist are done.
type SetupProgress struct {
	HasVenue bool
	// HasPeople means that the organization has a user besides the actor.
	HasPeople bool
	// HasUsedApp means that the actor has signed in to the app at least once.
	HasUsedApp bool
}

// GetSetupProgress returns the state of an owner's checklist.
func (s *Service) GetSetupProgress(ctx context.Context, actor access.Actor) (SetupProgress, error) {
	if err := actor.RequireOwner(); err != nil {
		return SetupProgress{}, err
	}
	progress := SetupProgress{HasVenue: len(actor.VenueIDs) > 0}
	err := s.DB.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE org_id = $1 AND id <> $2), has_used_app FROM users WHERE id = $2`,
		actor.OrgID, actor.UserID).Scan(&progress.HasPeople, &progress.HasUsedApp)
	if err != nil {
		return SetupProgress{}, fmt.Errorf("read setup progress: %w", err)
	}
	return progress, nil
}
