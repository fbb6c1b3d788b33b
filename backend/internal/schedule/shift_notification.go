package schedule

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/postgres"
)

// announceScheduleChange sends a live event about shifts to the managers of the venue, to those of the
// employees' other venues, who see the shifts as busy periods, and to the employees, except for drafts.
func (s *Service) announceScheduleChange(ctx context.Context, tx *postgres.Tx, venueID uuid.UUID, shifts ...api.Shift) error {
	venueIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx,
		`SELECT DISTINCT venue_id FROM user_venues WHERE user_id = ANY($1)`, listAssigneeIDs(shifts...))
	if err != nil {
		return fmt.Errorf("list employees' venues: %w", err)
	}
	visibleShifts := slices.DeleteFunc(slices.Clone(shifts), isDraftShift)
	s.Live.PublishAfterCommit(tx, live.Event{
		Topic: api.LiveTopicSchedule, ManagerVenueIDs: append(venueIDs, venueID), UserIDs: listAssigneeIDs(visibleShifts...),
	})
	return nil
}

func isDraftShift(shift api.Shift) bool { return shift.Status == api.ShiftStatusDraft }

// notifyShiftChange tells the previous and the current employee of a published shift what changed for them.
func (s *Service) notifyShiftChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, before, after api.Shift) error {
	notifyAssignee := func(shift api.Shift, message notification.Message) error {
		return s.notifications.NotifyUsers(ctx, tx, actor, listAssigneeIDs(shift), message)
	}
	switch {
	case after.Status == api.ShiftStatusCancelled:
		return notifyAssignee(after, newShiftMessage("shiftCancelled", after, actor.Location))
	case getAssigneeID(before) != getAssigneeID(after):
		// The previous employee can no longer read the shift, so their notification opens its week.
		removal := newShiftMessage("shiftRemoved", before, actor.Location)
		removal.RefType, removal.RefID = api.NotificationRefTypeScheduleWeek, before.Date.StartOfWeek().String()
		if err := notifyAssignee(before, removal); err != nil {
			return err
		}
		return notifyAssignee(after, newShiftMessage("shiftAssigned", after, actor.Location))
	case !haveSameAssignment(before, after) || before.PositionID != after.PositionID || before.Note != after.Note:
		return notifyAssignee(after, newShiftMessage("shiftChanged", after, actor.Location))
	default:
		return nil
	}
}

func newShiftMessage(kind string, shift api.Shift, location *time.Location) notification.Message {
	times := fmt.Sprintf("%s–%s", calendar.TimeOfDayOf(shift.StartAt, location), calendar.TimeOfDayOf(shift.EndAt, location))
	return notification.Message{
		Kind: kind, RefType: api.NotificationRefTypeShift, RefID: shift.ID.String(), EmailIfUnread: true,
		Params: notification.Params{
			Texts: map[string]string{"Venue": shift.VenueName, "Position": shift.PositionName, "Times": times},
			Dates: map[string]calendar.Date{"Date": shift.Date},
		},
	}
}

// notifyWeekPublished sends each employee one notification with the number of their shifts in published.
func (s *Service) notifyWeekPublished(ctx context.Context, tx *postgres.Tx, actor access.Actor, monday calendar.Date, published []api.Shift) error {
	shiftCountByUser := map[uuid.UUID]int{}
	for _, shift := range published {
		if shift.UserID != nil {
			shiftCountByUser[*shift.UserID]++
		}
	}
	if len(shiftCountByUser) == 0 {
		return nil
	}
	return s.notifications.NotifyUsers(ctx, tx, actor, listAssigneeIDs(published...), notification.Message{
		Kind: "schedulePublished", RefType: api.NotificationRefTypeScheduleWeek, RefID: monday.String(), EmailIfUnread: true,
		Params: notification.Params{
			Texts: map[string]string{"Venue": published[0].VenueName},
			Dates: map[string]calendar.Date{"Week": monday},
		},
		CountsByUser: shiftCountByUser,
	})
}
