package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/postgres"
)

// A template has the length limits of a shift.
const (
	minTemplateMinutes = 60
	maxTemplateMinutes = 16 * 60
)

var errTemplateLength = apperror.New(apperror.Invalid, "template_length").WithField("end")

// ShiftTemplateInput holds the times of a template. An End earlier than Start is on the next day.
type ShiftTemplateInput struct {
	Start calendar.TimeOfDay `json:"start"`
	End   calendar.TimeOfDay `json:"end"`
}

// GetTemplateMinutes returns the length of a template on a day without a DST change.
func GetTemplateMinutes(start, end calendar.TimeOfDay) int {
	const minutesPerDay = 24 * 60
	return (int(end-start) + minutesPerDay) % minutesPerDay
}

// UpdateShiftTemplate changes a template's times if they still equal original. Existing shifts keep theirs.
func (s *Service) UpdateShiftTemplate(ctx context.Context, actor access.Actor, templateID uuid.UUID, original, input ShiftTemplateInput) error {
	return s.changeReferenceData(ctx, actor, func(tx *postgres.Tx) (change, error) {
		before, err := postgres.QueryRow[ShiftTemplateInput](ctx, tx, `
			SELECT start_time AS start, end_time AS "end" FROM shift_templates
			WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE`, actor.OrgID, templateID)
		if err != nil {
			return change{}, fmt.Errorf("read shift template %s: %w", templateID, err)
		}
		if err := requireUnchanged(before, original, input); err != nil {
			return change{}, err
		}
		if minutes := GetTemplateMinutes(input.Start, input.End); minutes < minTemplateMinutes || minutes > maxTemplateMinutes {
			return change{}, errTemplateLength
		}
		_, err = tx.Exec(ctx, `UPDATE shift_templates SET start_time = $2, end_time = $3 WHERE id = $1`, templateID, input.Start, input.End)
		return change{entityType: "shiftTemplate", entityID: templateID, action: "update", before: before, after: input}, err
	})
}
