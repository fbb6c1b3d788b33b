// Package access holds the authorization rules that every service applies first.
package access

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
)

// Actor is the authenticated user. It is read from the database on every request.
type Actor struct {
	UserID      uuid.UUID
	OrgID       uuid.UUID
	SessionID   uuid.UUID
	DisplayName string
	Role        api.Role
	// VenueIDs lists the user's venues; for an owner, all venues of the organization. It includes inactive ones.
	VenueIDs []uuid.UUID
	// Location is the organization's timezone.
	Location *time.Location
}

// IsOwner reports whether the actor is an owner.
func (a Actor) IsOwner() bool { return a.Role == api.RoleOwner }

// IsManagerOrOwner reports whether the actor may see schedules, rates and costs at their venues.
func (a Actor) IsManagerOrOwner() bool { return a.Role == api.RoleManager || a.IsOwner() }

// ManagesVenue reports whether the actor is an owner or a manager of the venue.
func (a Actor) ManagesVenue(venueID uuid.UUID) bool {
	return a.IsManagerOrOwner() && slices.Contains(a.VenueIDs, venueID)
}

// RequireOwner returns apperror.ErrForbidden unless the actor is an owner.
func (a Actor) RequireOwner() error {
	if !a.IsOwner() {
		return apperror.ErrForbidden
	}
	return nil
}

// RequireManager returns apperror.ErrForbidden for staff.
func (a Actor) RequireManager() error {
	if !a.IsManagerOrOwner() {
		return apperror.ErrForbidden
	}
	return nil
}

// RequireVenueMember returns apperror.ErrNotFound for a venue outside the actor's scope.
func (a Actor) RequireVenueMember(venueID uuid.UUID) error {
	if !slices.Contains(a.VenueIDs, venueID) {
		return apperror.ErrNotFound
	}
	return nil
}

// RequireVenueManager combines RequireManager and RequireVenueMember.
func (a Actor) RequireVenueManager(venueID uuid.UUID) error {
	if err := a.RequireManager(); err != nil {
		return err
	}
	return a.RequireVenueMember(venueID)
}

// ResolveManagedVenues resolves an optional venue filter: that venue, or all the actor's venues for nil.
func (a Actor) ResolveManagedVenues(venueID *uuid.UUID) ([]uuid.UUID, error) {
	if venueID == nil {
		return a.VenueIDs, a.RequireManager()
	}
	return []uuid.UUID{*venueID}, a.RequireVenueManager(*venueID)
}

// CanDecideFor reports whether the actor may decide a request of, or change the time entries of,
// the given user. A manager's own need another manager or an owner; owners decide their own.
func (a Actor) CanDecideFor(userID uuid.UUID) bool {
	return a.IsOwner() || (a.IsManagerOrOwner() && a.UserID != userID)
}
