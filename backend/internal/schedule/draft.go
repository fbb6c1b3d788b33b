package schedule

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

const maxBatchDayCount = 31

var (
	errShiftVenuesMixed = apperror.New(apperror.Invalid, "shift_venues_mixed")
	errShiftNotDraft    = apperror.New(apperror.Conflict, "shift_not_draft")
)

// CreateShift adds a draft. Repeating a ClientID returns the shift that it created.
func (s *Service) CreateShift(ctx context.Context, actor access.Actor, request api.CreateShiftRequest) (api.Shift, error) {
	if err := actor.RequireVenueManager(request.VenueID); err != nil {
		return api.Shift{}, err
	}
	if err := validation.ValidateStruct(request); err != nil {
		return api.Shift{}, err
	}
	shifts, err := s.createDrafts(ctx, actor, request.VenueID, []api.CreateShiftRequest{request})
	if err != nil {
		return api.Shift{}, err
	}
	return shifts[0], nil
}

// CreateShifts is CreateShift for several shifts at one venue, in one transaction.
func (s *Service) CreateShifts(ctx context.Context, actor access.Actor, request api.CreateShiftsRequest) ([]api.Shift, error) {
	if err := actor.RequireManager(); err != nil {
		return nil, err
	}
	if err := validation.ValidateStruct(request); err != nil {
		return nil, err
	}
	venueID := request.Items[0].VenueID
	for _, item := range request.Items {
		if err := actor.RequireVenueMember(item.VenueID); err != nil {
			return nil, err
		}
		if item.VenueID != venueID {
			return nil, errShiftVenuesMixed
		}
	}
	return s.createDrafts(ctx, actor, venueID, request.Items)
}

// createDrafts returns at least one shift unless it fails.
func (s *Service) createDrafts(ctx context.Context, actor access.Actor, venueID uuid.UUID, requests []api.CreateShiftRequest) (created []api.Shift, err error) {
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		drafts, err := buildDrafts(ctx, tx, actor, venueID, requests)
		if err != nil {
			return err
		}
		if err := organization.LockUsers(ctx, tx, actor.OrgID, listAssigneeIDs(drafts...)...); err != nil {
			return err
		}
		if err := insertDrafts(ctx, tx, actor, venueID, drafts); err != nil {
			return err
		}
		if created, err = loadShiftsByClientID(ctx, tx, actor, venueID, drafts); err != nil {
			return err
		}
		if err := s.annotateShifts(ctx, tx, actor.OrgID, created); err != nil {
			return err
		}
		return s.announceScheduleChange(ctx, tx, venueID, created...)
	})
	return created, err
}

// buildDrafts validates requests and returns them as shifts that are not stored yet.
func buildDrafts(ctx context.Context, tx *postgres.Tx, actor access.Actor, venueID uuid.UUID, requests []api.CreateShiftRequest) ([]api.Shift, error) {
	if err := requireActiveShiftVenue(ctx, tx, actor.OrgID, venueID); err != nil {
		return nil, err
	}
	validator, err := loadShiftValidator(ctx, tx, actor, venueID)
	if err != nil {
		return nil, err
	}
	drafts := make([]api.Shift, len(requests))
	for index, request := range requests {
		if err := validator.validateAssignee(request.UserID); err != nil {
			return nil, err
		}
		if err := validator.validatePosition(request.PositionID); err != nil {
			return nil, err
		}
		draft := api.Shift{
			ID: uuid.New(), ClientID: cmp.Or(request.ClientID, new(uuid.New())), UserID: request.UserID, PositionID: request.PositionID,
		}
		drafts[index], err = validator.applyTiming(draft, request.Date, shiftTiming{request.TemplateID, request.StartTime, request.EndTime})
		if err != nil {
			return nil, err
		}
		if request.Note != nil {
			drafts[index].Note = strings.TrimSpace(*request.Note)
		}
	}
	from, to := getDateRange(drafts)
	return drafts, validation.ValidatePeriod(from, to, maxBatchDayCount)
}

// insertDrafts stores drafts in one statement, skipping those whose ClientID the actor has used before.
func insertDrafts(ctx context.Context, tx *postgres.Tx, actor access.Actor, venueID uuid.UUID, drafts []api.Shift) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO shifts (org_id, venue_id, created_by, id, client_id, user_id, position_id, template_id,
			date, start_at, end_at, skipped_start_time, skipped_end_time, note)
		SELECT $1, $2, $3, draft.* FROM json_to_recordset($4) AS draft (
			id uuid, "clientId" uuid, "userId" uuid, "positionId" uuid, "templateId" uuid,
			date date, "startAt" timestamptz, "endAt" timestamptz, "skippedStartTime" time, "skippedEndTime" time, note text)
		ON CONFLICT (created_by, client_id) WHERE client_id IS NOT NULL DO NOTHING`,
		actor.OrgID, venueID, actor.UserID, drafts)
	if err != nil {
		return fmt.Errorf("insert drafts: %w", err)
	}
	return nil
}

// loadShiftsByClientID returns the stored shifts that have the ClientIDs of drafts.
func loadShiftsByClientID(ctx context.Context, tx *postgres.Tx, actor access.Actor, venueID uuid.UUID, drafts []api.Shift) ([]api.Shift, error) {
	clientIDs := make([]uuid.UUID, len(drafts))
	for index, draft := range drafts {
		clientIDs[index] = *draft.ClientID
	}
	shifts, err := postgres.QueryRows[api.Shift](ctx, tx, selectShiftSQL+`
		WHERE shifts.org_id = $1 AND shifts.created_by = $2 AND shifts.client_id = ANY($3)
		ORDER BY shifts.start_at, shifts.id`, actor.OrgID, actor.UserID, clientIDs)
	if err != nil {
		return nil, fmt.Errorf("list created shifts: %w", err)
	}
	for _, shift := range shifts {
		if shift.VenueID != venueID { // The ClientID was first used at another venue.
			return nil, errShiftVenuesMixed
		}
	}
	return shifts, nil
}

// DeleteDraft deletes a draft. A published shift is cancelled instead, so that its employee is told.
func (s *Service) DeleteDraft(ctx context.Context, actor access.Actor, shiftID uuid.UUID, version int) error {
	if err := actor.RequireManager(); err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		shift, err := s.lockShift(ctx, tx, actor, shiftID, version, nil)
		if err != nil {
			return err
		}
		if shift.Status != api.ShiftStatusDraft {
			return errShiftNotDraft
		}
		if _, err := tx.Exec(ctx, `DELETE FROM shifts WHERE org_id = $1 AND id = $2`, actor.OrgID, shiftID); err != nil {
			return fmt.Errorf("delete draft: %w", err)
		}
		return s.announceScheduleChange(ctx, tx, shift.VenueID, shift)
	})
}

// ClearDrafts deletes the week's drafts, or those of them that request.ShiftIds names.
func (s *Service) ClearDrafts(ctx context.Context, actor access.Actor, request api.ClearDraftsRequest) (result api.ClearDraftsResult, err error) {
	if err := authorizeWeek(actor, request.VenueID, request.Week); err != nil {
		return api.ClearDraftsResult{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := lockVenueWeek(ctx, tx, actor.OrgID, request.VenueID, request.Week); err != nil {
			return err
		}
		deleted, err := postgres.QueryRows[api.Shift](ctx, tx, `
			DELETE FROM shifts
			WHERE org_id = $1 AND venue_id = $2 AND date BETWEEN $3 AND $4 AND status = 'draft'
				AND ($5::uuid[] IS NULL OR id = ANY($5))
			RETURNING user_id, status`, actor.OrgID, request.VenueID, request.Week, request.Week.EndOfWeek(), request.ShiftIds)
		if err != nil {
			return fmt.Errorf("delete drafts: %w", err)
		}
		result.DeletedCount = len(deleted)
		return s.announceScheduleChange(ctx, tx, request.VenueID, deleted...)
	})
	return result, err
}
