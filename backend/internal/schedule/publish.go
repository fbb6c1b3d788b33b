package schedule

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
)

var errScheduleConflicts = apperror.New(apperror.Conflict, "schedule_conflicts")

// PublishWeek publishes all of the venue's drafts in the week, or none while any of its shifts is in conflict.
// A concurrent publish at another venue waits for the shared employees' locks, and then sees these shifts as conflicts.
func (s *Service) PublishWeek(ctx context.Context, actor access.Actor, request api.VenueWeekRequest) (result api.PublishWeekResult, err error) {
	if err := authorizeWeek(actor, request.VenueID, request.Week); err != nil {
		return api.PublishWeekResult{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		drafts, err := s.lockPublishableDrafts(ctx, tx, actor.OrgID, request)
		if err != nil || len(drafts) == 0 {
			return err
		}
		published, err := markPublished(ctx, tx, actor.OrgID, drafts)
		if err != nil {
			return err
		}
		if err := s.notifyWeekPublished(ctx, tx, actor, request.Week, published); err != nil {
			return err
		}
		assigneeIDs := slices.DeleteFunc(listAssigneeIDs(published...), func(userID uuid.UUID) bool { return userID == actor.UserID })
		eligibleUserIDs, err := s.notifyUnassignedShifts(ctx, tx, actor, drafts, assigneeIDs)
		if err != nil {
			return err
		}
		result = api.PublishWeekResult{PublishedCount: len(published), NotifiedCount: len(assigneeIDs) + len(eligibleUserIDs)}

		err = audit.WriteRecord(ctx, tx, audit.Record{
			OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "scheduleWeek",
			EntityID: fmt.Sprintf("%s_%s", request.VenueID, request.Week), Action: "publish", After: result, CreatedAt: s.Now(),
		})
		if err != nil {
			return err
		}
		return s.announceScheduleChange(ctx, tx, request.VenueID, published...)
	})
	return result, err
}

// lockPublishableDrafts returns the week's drafts, or errScheduleConflicts with the ids of the shifts in conflict.
func (s *Service) lockPublishableDrafts(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, request api.VenueWeekRequest) ([]api.Shift, error) {
	if err := requireActiveShiftVenue(ctx, tx, orgID, request.VenueID); err != nil {
		return nil, err
	}
	if err := lockVenueWeek(ctx, tx, orgID, request.VenueID, request.Week); err != nil {
		return nil, err
	}
	shifts, err := loadWeekShifts(ctx, tx, orgID, request.VenueID, request.Week, api.ShiftStatusDraft, api.ShiftStatusPublished)
	if err != nil {
		return nil, err
	}
	if err := s.annotateShifts(ctx, tx, orgID, shifts); err != nil {
		return nil, err
	}
	var drafts []api.Shift
	var conflictingIDs []uuid.UUID
	for _, shift := range shifts {
		if len(shift.Conflicts) > 0 {
			conflictingIDs = append(conflictingIDs, shift.ID)
		}
		if isDraftShift(shift) {
			drafts = append(drafts, shift)
		}
	}
	if len(conflictingIDs) > 0 {
		return nil, errScheduleConflicts.WithParams(i18n.Params{"Count": len(conflictingIDs)}).WithDetails(conflictingIDs)
	}
	return drafts, nil
}

// markPublished returns the shifts that it changed, with ID, UserID, VenueName and Status set.
func markPublished(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, drafts []api.Shift) ([]api.Shift, error) {
	draftIDs := make([]uuid.UUID, len(drafts))
	for index, draft := range drafts {
		draftIDs[index] = draft.ID
	}
	published, err := postgres.QueryRows[api.Shift](ctx, tx, `
		UPDATE shifts SET status = 'published', version = version + 1 FROM venues
		WHERE venues.id = venue_id AND shifts.org_id = $1 AND shifts.id = ANY($2) AND status = 'draft'
		RETURNING shifts.id, user_id, venues.name AS venue_name, status`, orgID, draftIDs)
	// Reachable only if an employee joined the venue after lockVenueWeek listed its members.
	if postgres.IsConstraintViolation(err, "shifts_published_overlap") {
		return nil, errShiftOverlap
	}
	if err != nil {
		return nil, fmt.Errorf("publish drafts: %w", err)
	}
	return published, nil
}
