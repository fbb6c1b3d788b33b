package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/postgres"
)

// CopyPreviousWeek adds the previous week's shifts to request.Week as drafts. Repeating it adds nothing.
func (s *Service) CopyPreviousWeek(ctx context.Context, actor access.Actor, request api.VenueWeekRequest) (result api.CopyWeekResult, err error) {
	if err := authorizeWeek(actor, request.VenueID, request.Week); err != nil {
		return api.CopyWeekResult{}, err
	}
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := requireActiveShiftVenue(ctx, tx, actor.OrgID, request.VenueID); err != nil {
			return err
		}
		if err := lockVenueWeek(ctx, tx, actor.OrgID, request.VenueID, request.Week); err != nil {
			return err
		}
		sources, err := loadWeekShifts(ctx, tx, actor.OrgID, request.VenueID, request.Week.AddDays(-7),
			api.ShiftStatusDraft, api.ShiftStatusPublished, api.ShiftStatusCancelled)
		if err != nil {
			return err
		}
		present, err := loadWeekShifts(ctx, tx, actor.OrgID, request.VenueID, request.Week, api.ShiftStatusDraft, api.ShiftStatusPublished)
		if err != nil {
			return err
		}
		roster, err := loadVenueRoster(ctx, tx, actor.OrgID, request.VenueID)
		if err != nil {
			return err
		}
		var drafts []api.Shift
		drafts, result = buildCopies(sources, present, roster, actor.Location)
		if len(drafts) == 0 {
			return nil
		}
		if err := insertDrafts(ctx, tx, actor, request.VenueID, drafts); err != nil {
			return err
		}
		return s.announceScheduleChange(ctx, tx, request.VenueID, drafts...)
	})
	return result, err
}

// copyKey is equal for shifts that are duplicates: the same interval and employee or, if unassigned, position.
type copyKey struct {
	userID, positionID uuid.UUID
	startUnix, endUnix int64
}

func getCopyKey(shift api.Shift) copyKey {
	key := copyKey{userID: getAssigneeID(shift), startUnix: shift.StartAt.Unix(), endUnix: shift.EndAt.Unix()}
	if shift.UserID == nil {
		key.positionID = shift.PositionID
	}
	return key
}

// buildCopies moves sources one week forward. The copy of a former employee's shift is unassigned.
// Each shift in present offsets one duplicate, because identical unassigned shifts are normal.
func buildCopies(sources, present []api.Shift, roster venueRoster, location *time.Location) ([]api.Shift, api.CopyWeekResult) {
	presentCounts := map[copyKey]int{}
	for _, shift := range present {
		presentCounts[getCopyKey(shift)]++
	}
	var drafts []api.Shift
	result := api.CopyWeekResult{ShiftIds: []uuid.UUID{}, FormerEmployeeNames: []string{}}
	for _, source := range sources {
		if source.Status == api.ShiftStatusCancelled {
			result.CancelledCount++
			continue
		}
		draft, err := moveShift(source, source.Date.AddDays(7), location)
		if err != nil {
			result.InvalidLengthCount++
			continue
		}
		draft.ID, draft.ClientID, draft.Status = uuid.New(), nil, api.ShiftStatusDraft
		hasEmployeeLeft := source.UserID != nil && !roster[*source.UserID]
		if hasEmployeeLeft {
			draft.UserID = nil
		}
		if key := getCopyKey(draft); presentCounts[key] > 0 {
			presentCounts[key]--
			result.AlreadyPresentCount++
			continue
		}
		if hasEmployeeLeft {
			result.UnassignedCount++
			result.FormerEmployeeNames = append(result.FormerEmployeeNames, *source.UserName)
		}
		drafts = append(drafts, draft)
		result.ShiftIds = append(result.ShiftIds, draft.ID)
	}
	slices.Sort(result.FormerEmployeeNames)
	result.FormerEmployeeNames = slices.Compact(result.FormerEmployeeNames)
	return drafts, result
}
