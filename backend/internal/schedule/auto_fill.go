package schedule

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/autofill"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
)

// maxAutoFillShiftCount bounds the time for which the venue's users stay locked.
const maxAutoFillShiftCount = 2500

var errAutoFillTooManyShifts = apperror.New(apperror.Invalid, "auto_fill_too_many_shifts").
	WithParams(i18n.Params{"Limit": maxAutoFillShiftCount})

// assigneeChange sets the employee of a draft that still has Version. A nil UserID unassigns it.
type assigneeChange struct {
	ID      uuid.UUID  `json:"id"`
	Version int        `json:"version"`
	UserID  *uuid.UUID `json:"userId"`
}

// AutoFillWeek assigns the week's unassigned drafts to the venue's active employees.
func (s *Service) AutoFillWeek(ctx context.Context, actor access.Actor, request api.VenueWeekRequest) (result api.AutoFillResult, err error) {
	if err := authorizeWeek(actor, request.VenueID, request.Week); err != nil {
		return api.AutoFillResult{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		drafts, err := lockUnassignedDrafts(ctx, tx, actor.OrgID, request)
		if err != nil {
			return err
		}
		input, err := loadAutoFillInput(ctx, tx, actor.OrgID, request, drafts)
		if err != nil {
			return err
		}
		changes, unfilled := convertAutoFillResult(autofill.AssignShifts(input), drafts)
		result.Unfilled = unfilled
		result.Assigned, err = s.applyAssigneeChanges(ctx, tx, actor.OrgID, request, changes)
		return err
	})
	return result, err
}

// UndoAutoFill unassigns request.Assigned. A shift that was edited, published or deleted since is left as it is.
func (s *Service) UndoAutoFill(ctx context.Context, actor access.Actor, request api.UndoAutoFillRequest) (result api.UndoAutoFillResult, err error) {
	if err := authorizeWeek(actor, request.VenueID, request.Week); err != nil {
		return api.UndoAutoFillResult{}, err
	}
	changes := make([]assigneeChange, len(request.Assigned))
	for index, shift := range request.Assigned {
		changes[index] = assigneeChange{ID: shift.ID, Version: shift.Version}
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := lockVenueWeek(ctx, tx, actor.OrgID, request.VenueID, request.Week); err != nil {
			return err
		}
		unassigned, err := s.applyAssigneeChanges(ctx, tx, actor.OrgID, api.VenueWeekRequest{VenueID: request.VenueID, Week: request.Week}, changes)
		result.UnassignedCount = len(unassigned)
		return err
	})
	return result, err
}

func lockUnassignedDrafts(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, week api.VenueWeekRequest) ([]api.Shift, error) {
	if err := requireActiveShiftVenue(ctx, tx, orgID, week.VenueID); err != nil {
		return nil, err
	}
	if err := lockVenueWeek(ctx, tx, orgID, week.VenueID, week.Week); err != nil {
		return nil, err
	}
	drafts, err := loadWeekShifts(ctx, tx, orgID, week.VenueID, week.Week, api.ShiftStatusDraft)
	if err != nil {
		return nil, err
	}
	drafts = slices.DeleteFunc(drafts, func(draft api.Shift) bool { return draft.UserID != nil })
	if len(drafts) > maxAutoFillShiftCount {
		return nil, errAutoFillTooManyShifts
	}
	return drafts, nil
}

// applyAssigneeChanges updates the week's drafts in one statement and returns the new versions of those it changed.
func (s *Service) applyAssigneeChanges(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, week api.VenueWeekRequest, changes []assigneeChange) ([]api.ShiftVersion, error) {
	// user_id is the new employee, or the previous one of an unassigned shift, whose other venues are told.
	changed, err := postgres.QueryRows[api.Shift](ctx, tx, `
		UPDATE shifts SET user_id = change."userId", version = shifts.version + 1
		FROM json_to_recordset($5) AS change (id uuid, version bigint, "userId" uuid) JOIN shifts AS previous USING (id)
		WHERE shifts.id = change.id AND shifts.version = change.version AND shifts.status = 'draft'
			AND shifts.org_id = $1 AND shifts.venue_id = $2 AND shifts.date BETWEEN $3 AND $4
		RETURNING shifts.id, shifts.version, shifts.status, coalesce(shifts.user_id, previous.user_id) AS user_id`,
		orgID, week.VenueID, week.Week, week.Week.EndOfWeek(), changes)
	if err != nil {
		return nil, fmt.Errorf("change assignees of drafts: %w", err)
	}
	versions := make([]api.ShiftVersion, len(changed))
	for index, shift := range changed {
		versions[index] = api.ShiftVersion{ID: shift.ID, Version: shift.Version}
	}
	return versions, s.announceScheduleChange(ctx, tx, week.VenueID, changed...)
}
