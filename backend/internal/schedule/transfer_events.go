package schedule

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/postgres"
)

// transferAction names a change to a transfer in the audit log.
type transferAction string

const (
	transferOffered   transferAction = "offer"
	transferAccepted  transferAction = "accept"
	transferClaimed   transferAction = "claim"
	transferApproved  transferAction = "approve"
	transferRejected  transferAction = "reject"
	transferCancelled transferAction = "cancel"
	transferReopened  transferAction = "reopen"
)

// partyNotificationKinds maps an action to the notification that the transfer's parties get.
var partyNotificationKinds = map[transferAction]string{
	transferAccepted:  "shiftTransferAccepted",
	transferApproved:  "shiftTransferApproved",
	transferRejected:  "shiftTransferRejected",
	transferCancelled: "shiftTransferCancelled",
	transferReopened:  "shiftTransferReopened",
}

// recordTransferChange writes the audit record, notifications and live event for a stored change, and returns the transfer.
func (s *Service) recordTransferChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, id uuid.UUID, action transferAction) (api.ShiftTransfer, error) {
	transfer, err := s.loadTransfer(ctx, tx, actor.OrgID, id)
	if err != nil {
		return api.ShiftTransfer{}, err
	}
	err = audit.WriteRecord(ctx, tx, audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "shiftTransfer", EntityID: id.String(),
		Action: string(action), Reason: transfer.Comment, After: transfer, CreatedAt: s.Now(),
	})
	if err != nil {
		return api.ShiftTransfer{}, err
	}
	if err := s.notifyTransferChange(ctx, tx, actor, transfer, action); err != nil {
		return api.ShiftTransfer{}, err
	}
	return transfer, s.announceClaimableChange(ctx, tx, actor.OrgID, transfer.Shift.VenueID)
}

func (s *Service) notifyTransferChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, transfer api.ShiftTransfer, action transferAction) error {
	shift, err := loadShift(ctx, tx, actor.OrgID, transfer.Shift.ID)
	if err != nil {
		return err
	}
	if kind, exists := partyNotificationKinds[action]; exists {
		if err := s.notifications.NotifyUsers(ctx, tx, actor, listPartyIDs(transfer), buildTransferMessage(kind, transfer, shift, actor)); err != nil {
			return err
		}
	}
	venueIDs := []uuid.UUID{shift.VenueID}
	switch {
	case action == transferOffered:
		return s.notifyOffer(ctx, tx, actor, transfer, shift)
	case transfer.Status == api.ShiftTransferStatusPending:
		// A manager who is a party cannot decide the transfer.
		message := buildTransferMessage("shiftTransferPending", transfer, shift, actor)
		return s.notifications.NotifyManagers(ctx, tx, actor, venueIDs, message, listPartyIDs(transfer)...)
	case action == transferClaimed:
		return s.notifications.NotifyManagers(ctx, tx, actor, venueIDs, buildTransferMessage("shiftClaimed", transfer, shift, actor))
	default:
		return nil
	}
}

// notifyOffer notifies the colleagues who can take the actor's shift or, if there are none, the venue's managers.
func (s *Service) notifyOffer(ctx context.Context, tx *postgres.Tx, actor access.Actor, transfer api.ShiftTransfer, shift api.Shift) error {
	eligibleIDs, err := listEligibleUserIDs(ctx, tx, actor.OrgID, []api.Shift{shift})
	if err != nil {
		return err
	}
	colleagueIDs := slices.DeleteFunc(eligibleIDs, func(userID uuid.UUID) bool { return userID == actor.UserID })
	if len(colleagueIDs) == 0 {
		message := buildTransferMessage("shiftOfferWithoutCandidates", transfer, shift, actor)
		return s.notifications.NotifyManagers(ctx, tx, actor, []uuid.UUID{shift.VenueID}, message)
	}
	message := buildTransferMessage("shiftOffered", transfer, shift, actor)
	message.EmailIfUnread = false // An offer changes nothing in the recipient's schedule.
	return s.notifications.NotifyUsers(ctx, tx, actor, colleagueIDs, message)
}

// notifyClaimableChange handles a manager's change to a published shift: it tells the parties that
// their transfer expires, and eligible staff that the shift became unassigned. Call it before the change is stored.
func (s *Service) notifyClaimableChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, before, after api.Shift) error {
	transfer, err := s.findActiveTransfer(ctx, tx, actor.OrgID, before.ID)
	if err != nil {
		return err
	}
	if transfer != nil {
		message := buildTransferMessage("shiftTransferExpired", *transfer, before, actor)
		if err := s.notifications.NotifyUsers(ctx, tx, actor, listPartyIDs(*transfer), message); err != nil {
			return err
		}
	}
	if before.UserID != nil && after.UserID == nil {
		_, err := s.notifyUnassignedShifts(ctx, tx, actor, []api.Shift{after}, listAssigneeIDs(before))
		return err
	}
	if transfer != nil || before.UserID == nil {
		return s.announceClaimableChange(ctx, tx, actor.OrgID, before.VenueID)
	}
	return nil
}

// notifyUnassignedShifts notifies everyone who can claim one of shifts, except the actor and excludedUserIDs,
// and returns the recipients. shifts belong to one venue and week; assigned and started ones are ignored.
func (s *Service) notifyUnassignedShifts(ctx context.Context, tx *postgres.Tx, actor access.Actor, shifts []api.Shift, excludedUserIDs []uuid.UUID) ([]uuid.UUID, error) {
	claimable := slices.DeleteFunc(slices.Clone(shifts), func(shift api.Shift) bool {
		return shift.UserID != nil || !shift.StartAt.After(s.Now())
	})
	if len(claimable) == 0 {
		return nil, nil
	}
	userIDs, err := listEligibleUserIDs(ctx, tx, actor.OrgID, claimable)
	if err != nil {
		return nil, err
	}
	userIDs = slices.DeleteFunc(userIDs, func(userID uuid.UUID) bool {
		return userID == actor.UserID || slices.Contains(excludedUserIDs, userID)
	})
	monday := claimable[0].Date.StartOfWeek()
	err = s.notifications.NotifyUsers(ctx, tx, actor, userIDs, notification.Message{
		Kind: "unassignedShiftsPublished", RefType: api.NotificationRefTypeScheduleWeek, RefID: monday.String(),
		Params: notification.Params{
			Texts: map[string]string{"Venue": claimable[0].VenueName},
			Dates: map[string]calendar.Date{"Week": monday},
		},
	})
	if err != nil {
		return nil, err
	}
	return userIDs, s.announceClaimableChange(ctx, tx, actor.OrgID, claimable[0].VenueID)
}

// listEligibleUserIDs returns the employees who hold the position of, and have no conflict with,
// at least one of shifts. shifts belong to one venue and week and must not be empty.
func listEligibleUserIDs(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, shifts []api.Shift) ([]uuid.UUID, error) {
	employees, err := loadScheduleEmployees(ctx, tx, orgID, shifts[0].VenueID, shifts[0].Date.StartOfWeek(), nil)
	if err != nil {
		return nil, err
	}
	workloads, err := loadWorkloads(ctx, tx, orgID, listEmployeeIDs(employees), shifts...)
	if err != nil {
		return nil, err
	}
	var userIDs []uuid.UUID
	for _, employee := range employees {
		canWork := func(shift api.Shift) bool {
			return slices.Contains(employee.PositionIds, shift.PositionID) && !workloads.hasConflict(employee.ID, shift)
		}
		if slices.ContainsFunc(shifts, canWork) {
			userIDs = append(userIDs, employee.ID)
		}
	}
	return userIDs, nil
}

// announceClaimableChange makes every member and manager of the venue refetch transfers and claimable shifts.
func (s *Service) announceClaimableChange(ctx context.Context, tx *postgres.Tx, orgID, venueID uuid.UUID) error {
	roster, err := loadVenueRoster(ctx, tx, orgID, venueID)
	if err != nil {
		return err
	}
	s.Live.PublishAfterCommit(tx, live.Event{
		Topic: api.LiveTopicSchedule, ManagerVenueIDs: []uuid.UUID{venueID}, UserIDs: slices.Collect(maps.Keys(roster)),
	})
	return nil
}

func buildTransferMessage(kind string, transfer api.ShiftTransfer, shift api.Shift, actor access.Actor) notification.Message {
	message := newShiftMessage(kind, shift, actor.Location)
	message.RefType, message.RefID = api.NotificationRefTypeShiftTransfer, transfer.ID.String()
	message.Params.Texts["Actor"] = actor.DisplayName
	message.Params.Texts["Comment"] = transfer.Comment
	if transfer.ToUserName != nil {
		message.Params.Texts["Claimant"] = *transfer.ToUserName
	}
	return message
}
