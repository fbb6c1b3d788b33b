package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

// DefaultGeofenceRadiusM is the radius that a new venue's form suggests.
const DefaultGeofenceRadiusM = 150

var errNameTaken = apperror.New(apperror.Conflict, "name_taken").WithField("name")

// VenueInput holds the editable fields of a venue.
type VenueInput struct {
	Name            string  `json:"name" validate:"notblank,max=120"`
	Latitude        float64 `json:"latitude" validate:"min=-90,max=90"`
	Longitude       float64 `json:"longitude" validate:"min=-180,max=180"`
	GeofenceRadiusM int     `json:"geofenceRadiusM" validate:"min=20,max=2000"`
	Active          bool    `json:"active"`
}

// CreateVenue adds a venue.
func (s *Service) CreateVenue(ctx context.Context, actor access.Actor, input VenueInput) (uuid.UUID, error) {
	input.Name = normalizeName(input.Name)
	venueID := uuid.New()
	return venueID, s.changeReferenceData(ctx, actor, func(tx *postgres.Tx) (change, error) {
		if err := validation.ValidateStruct(input); err != nil {
			return change{}, err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO venues (id, org_id, name, latitude, longitude, geofence_radius_m, active) VALUES ($1, $2, $3, $4, $5, $6, $7)`,
			venueID, actor.OrgID, input.Name, input.Latitude, input.Longitude, input.GeofenceRadiusM, input.Active)
		return change{entityType: "venue", entityID: venueID, action: "create", after: input}, mapNameConstraintError(err)
	})
}

// UpdateVenue replaces a venue's fields if they still equal original. An inactive venue keeps its
// people, hours and finance entries.
func (s *Service) UpdateVenue(ctx context.Context, actor access.Actor, venueID uuid.UUID, original, input VenueInput) error {
	input.Name = normalizeName(input.Name)
	return s.changeReferenceData(ctx, actor, func(tx *postgres.Tx) (change, error) {
		before, err := postgres.QueryRow[VenueInput](ctx, tx, `
			SELECT name, latitude, longitude, geofence_radius_m, active FROM venues
			WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE`, actor.OrgID, venueID)
		if err != nil {
			return change{}, fmt.Errorf("read venue %s: %w", venueID, err)
		}
		if err := requireUnchanged(before, original, input); err != nil {
			return change{}, err
		}
		if err := validation.ValidateStruct(input); err != nil {
			return change{}, err
		}
		_, err = tx.Exec(ctx, `UPDATE venues SET name = $2, latitude = $3, longitude = $4, geofence_radius_m = $5, active = $6 WHERE id = $1`,
			venueID, input.Name, input.Latitude, input.Longitude, input.GeofenceRadiusM, input.Active)
		return change{entityType: "venue", entityID: venueID, action: "update", before: before, after: input}, mapNameConstraintError(err)
	})
}

// mapNameConstraintError reports a duplicate venue or position name beside its field.
func mapNameConstraintError(err error) error {
	if postgres.IsConstraintViolation(err, "venues_name_key") || postgres.IsConstraintViolation(err, "positions_name_key") {
		return errNameTaken
	}
	return err
}
