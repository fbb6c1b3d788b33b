package schedule

import (
	"context"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/postgres"
)

// dayOffAction names a change to a request in the audit log.
type dayOffAction string

const (
	dayOffRequested dayOffAction = "request"
	dayOffRecorded  dayOffAction = "record"
	dayOffApproved  dayOffAction = "approve"
	dayOffRejected  dayOffAction = "reject"
	dayOffCancelled dayOffAction = "cancel"
	dayOffRevoked   dayOffAction = "revoke"
	// dayOffPartlyRevoked is a revocation that leaves the days through the payroll lock approved.
	dayOffPartlyRevoked dayOffAction = "revokePart"
)

// dayOffDecisionKinds maps a manager's action to the notification that the requester gets.
var dayOffDecisionKinds = map[dayOffAction]string{
	dayOffRecorded:      "dayOffRecorded",
	dayOffApproved:      "dayOffApproved",
	dayOffRejected:      "dayOffRejected",
	dayOffRevoked:       "dayOffRevoked",
	dayOffPartlyRevoked: "dayOffPartlyRevoked",
}

// recordDayOffChange writes the audit record, notifications and live events for a stored change.
func (s *Service) recordDayOffChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, id uuid.UUID, action dayOffAction) error {
	dayOff, err := loadVisibleDayOff(ctx, tx, actor, id)
	if err != nil {
		return err
	}
	// The reason stays out of the append-only log: it can hold health information.
	err = audit.WriteRecord(ctx, tx, audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "dayOff", EntityID: id.String(),
		Action: string(action), Reason: dayOff.Comment, CreatedAt: s.Now(),
		After: map[string]any{"userId": dayOff.UserID, "from": dayOff.From, "to": dayOff.To, "status": dayOff.Status},
	})
	if err != nil {
		return err
	}
	for _, topic := range []api.LiveTopic{api.LiveTopicDayOffs, api.LiveTopicSchedule} {
		s.Live.PublishAfterCommit(tx, live.Event{Topic: topic, ManagerVenueIDs: dayOff.VenueIds, UserIDs: []uuid.UUID{dayOff.UserID}})
	}
	return s.notifyDayOffChange(ctx, tx, actor, dayOff, action)
}

func (s *Service) notifyDayOffChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, dayOff api.DayOff, action dayOffAction) error {
	if action == dayOffRequested {
		return s.notifications.NotifyManagers(ctx, tx, actor, dayOff.VenueIds, buildDayOffMessage("dayOffRequested", dayOff))
	}
	kind, isDecision := dayOffDecisionKinds[action]
	if !isDecision {
		return nil
	}
	message := buildDayOffMessage(kind, dayOff)
	message.EmailIfUnread = true
	if err := s.notifications.NotifyUsers(ctx, tx, actor, []uuid.UUID{dayOff.UserID}, message); err != nil {
		return err
	}
	if dayOff.Status != api.DayOffStatusApproved {
		return nil
	}
	return s.notifyOtherAffectedVenues(ctx, tx, actor, dayOff)
}

// notifyOtherAffectedVenues tells the managers of published shifts that the actor cannot reassign.
func (s *Service) notifyOtherAffectedVenues(ctx context.Context, tx *postgres.Tx, actor access.Actor, dayOff api.DayOff) error {
	shifts, err := listAffectedShifts(ctx, tx, actor.OrgID, []uuid.UUID{dayOff.ID})
	if err != nil {
		return err
	}
	var venueIDs []uuid.UUID
	for _, shift := range shifts {
		if shift.Status == api.ShiftStatusPublished && !actor.ManagesVenue(shift.VenueID) {
			venueIDs = append(venueIDs, shift.VenueID)
		}
	}
	if len(venueIDs) == 0 {
		return nil
	}
	message := buildDayOffMessage("dayOffAffectsShifts", dayOff)
	message.EmailIfUnread = true
	return s.notifications.NotifyManagers(ctx, tx, actor, venueIDs, message)
}

func buildDayOffMessage(kind string, dayOff api.DayOff) notification.Message {
	return notification.Message{
		Kind: kind, RefType: api.NotificationRefTypeDayOff, RefID: dayOff.ID.String(),
		Params: notification.Params{
			Texts: map[string]string{"Name": dayOff.UserName, "Comment": dayOff.Comment},
			Dates: map[string]calendar.Date{"From": dayOff.From, "To": dayOff.To},
			Count: new(countRequestedDays(dayOff)),
		},
	}
}
