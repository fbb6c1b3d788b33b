package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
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
		drafts, result = buildCopies(sources, present, roster, request.Week, actor.Location)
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

// buildCopies returns the drafts that the week of monday needs in order to repeat sources.
// The copy of a former employee's shift is unassigned.
func buildCopies(sources, present []api.Shift, roster venueRoster, monday calendar.Date, location *time.Location) ([]api.Shift, api.CopyWeekResult) {
	var copies []api.Shift
	formerNamesByCopyID := map[uuid.UUID]string{}
	result := api.CopyWeekResult{ShiftIds: []uuid.UUID{}, FormerEmployeeNames: []string{}}
	for _, source := range sources {
		if source.Status == api.ShiftStatusCancelled {
			result.CancelledCount++
			continue
		}
		// After a timezone change, source.Date can differ from the local date of its start.
		startDate := calendar.DateOf(source.StartAt, location)
		draft, err := moveShift(source, monday.AddDays(startDate.DaysSince(startDate.StartOfWeek())), location)
		if err != nil {
			result.InvalidLengthCount++
			continue
		}
		draft.ID, draft.ClientID, draft.Status = uuid.New(), nil, api.ShiftStatusDraft
		if source.UserID != nil && !roster[*source.UserID] {
			draft.UserID = nil
			formerNamesByCopyID[draft.ID] = *source.UserName
		}
		copies = append(copies, draft)
	}

	drafts := omitPresentCopies(copies, present)
	result.AlreadyPresentCount = len(copies) - len(drafts)
	for _, draft := range drafts {
		result.ShiftIds = append(result.ShiftIds, draft.ID)
		if name, hasEmployeeLeft := formerNamesByCopyID[draft.ID]; hasEmployeeLeft {
			result.UnassignedCount++
			result.FormerEmployeeNames = append(result.FormerEmployeeNames, name)
		}
	}
	slices.Sort(result.FormerEmployeeNames)
	result.FormerEmployeeNames = slices.Compact(result.FormerEmployeeNames)
	return drafts, result
}

// omitPresentCopies returns the copies that have no duplicate in present. Each shift in present offsets
// one copy, because identical unassigned shifts are normal.
func omitPresentCopies(copies, present []api.Shift) []api.Shift {
	unmatched := slices.Clone(present)
	// takeMatch removes the first shift that satisfies isDuplicate from unmatched, and reports whether there was one.
	takeMatch := func(isDuplicate func(api.Shift) bool) bool {
		index := slices.IndexFunc(unmatched, isDuplicate)
		if index >= 0 {
			unmatched = slices.Delete(unmatched, index, index+1)
		}
		return index >= 0
	}
	missing := slices.DeleteFunc(slices.Clone(copies), func(draft api.Shift) bool {
		return draft.UserID != nil && takeMatch(func(shift api.Shift) bool { return haveSameAssignment(draft, shift) })
	})
	// An unassigned copy may have been assigned since, so it matches anyone's shift that is left over.
	return slices.DeleteFunc(missing, func(draft api.Shift) bool {
		return draft.UserID == nil && takeMatch(func(shift api.Shift) bool {
			return draft.PositionID == shift.PositionID && draft.StartAt.Equal(shift.StartAt) && draft.EndAt.Equal(shift.EndAt)
		})
	})
}
