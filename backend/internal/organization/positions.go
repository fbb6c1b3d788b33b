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

var errPositionInUse = apperror.New(apperror.Conflict, "position_in_use")

// PositionInput holds the editable fields of a position.
type PositionInput struct {
	Name string `json:"name" validate:"notblank,max=60"`
}

// CreatePosition adds a position.
func (s *Service) CreatePosition(ctx context.Context, actor access.Actor, input PositionInput) error {
	input.Name = normalizeName(input.Name)
	return s.changeReferenceData(ctx, actor, func(tx *postgres.Tx) (change, error) {
		if err := validation.ValidateStruct(input); err != nil {
			return change{}, err
		}
		positionID := uuid.New()
		_, err := tx.Exec(ctx, `INSERT INTO positions (id, org_id, name) VALUES ($1, $2, $3)`, positionID, actor.OrgID, input.Name)
		return change{entityType: "position", entityID: positionID, action: "create", after: input}, mapNameConstraintError(err)
	})
}

// UpdatePosition renames a position, also on past shifts, if it still equals original.
func (s *Service) UpdatePosition(ctx context.Context, actor access.Actor, positionID uuid.UUID, original, input PositionInput) error {
	input.Name = normalizeName(input.Name)
	return s.changeReferenceData(ctx, actor, func(tx *postgres.Tx) (change, error) {
		before, err := postgres.QueryRow[PositionInput](ctx, tx,
			`SELECT name FROM positions WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE`, actor.OrgID, positionID)
		if err != nil {
			return change{}, fmt.Errorf("read position %s: %w", positionID, err)
		}
		if err := requireUnchanged(before, original, input); err != nil {
			return change{}, err
		}
		if err := validation.ValidateStruct(input); err != nil {
			return change{}, err
		}
		_, err = tx.Exec(ctx, `UPDATE positions SET name = $2 WHERE id = $1`, positionID, input.Name)
		return change{entityType: "position", entityID: positionID, action: "update", before: before, after: input}, mapNameConstraintError(err)
	})
}

// DeletePosition removes a position that no person holds and no shift uses.
func (s *Service) DeletePosition(ctx context.Context, actor access.Actor, positionID uuid.UUID) error {
	return s.changeReferenceData(ctx, actor, func(tx *postgres.Tx) (change, error) {
		before, err := postgres.QueryRow[PositionInput](ctx, tx,
			`DELETE FROM positions WHERE org_id = $1 AND id = $2 RETURNING name`, actor.OrgID, positionID)
		if postgres.IsConstraintViolation(err, "user_positions_position_id_fkey") || postgres.IsConstraintViolation(err, "shifts_position_id_fkey") {
			return change{}, errPositionInUse
		}
		return change{entityType: "position", entityID: positionID, action: "delete", before: before}, err
	})
}
