package timeclock

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/notification"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errRequestNotPending = apperror.New(apperror.Conflict, "correction_not_pending")
	errEntryRunning      = apperror.New(apperror.Conflict, "entry_running")
)

// CreateCorrectionRequest stores the actor's request and notifies those who can decide it.
// A repeated clientId returns the first request. Overlaps and the payroll lock are checked at
// approval, so that a claim for worked time always reaches a person.
func (s *Service) CreateCorrectionRequest(ctx context.Context, actor access.Actor, input api.CreateCorrectionRequest) (api.CorrectionRequest, error) {
	if err := validation.ValidateStruct(input); err != nil {
		return api.CorrectionRequest{}, err
	}
	if err := (correction{clockInAt: input.ClockInAt, clockOutAt: &input.ClockOutAt}).validateTimes(s.Now()); err != nil {
		return api.CorrectionRequest{}, err
	}

	var request api.CorrectionRequest
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if err := organization.LockUsers(ctx, tx, actor.OrgID, actor.UserID); err != nil {
			return err
		}
		request, err = postgres.QueryRow[api.CorrectionRequest](ctx, tx,
			selectRequestSQL+` WHERE request.org_id = $1 AND request.user_id = $2 AND request.client_id = $3`,
			actor.OrgID, actor.UserID, input.ClientID)
		if !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		if request, err = s.insertRequest(ctx, tx, actor, input); err != nil {
			return err
		}
		message := buildRequestMessage("correctionRequested", actor, request)
		if request.IsPayrollLocked {
			message.Kind = "lockedCorrectionRequested"
			return s.notifications.NotifyOwners(ctx, tx, actor, message)
		}
		return s.notifications.NotifyManagers(ctx, tx, actor, []uuid.UUID{request.VenueID}, message)
	})
	return request, err
}

// CancelCorrectionRequest withdraws the actor's own pending request. It is idempotent.
func (s *Service) CancelCorrectionRequest(ctx context.Context, actor access.Actor, requestID uuid.UUID) (api.CorrectionRequest, error) {
	var request api.CorrectionRequest
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if request, err = lockRequest(ctx, tx, actor, requestID); err != nil {
			return err
		}
		if request.UserID != actor.UserID {
			return apperror.ErrForbidden
		}
		if request.Status == api.CorrectionRequestStatusCancelled {
			return nil
		}
		if request.Status != api.CorrectionRequestStatusPending {
			return errRequestNotPending
		}
		request, err = s.cancelRequest(ctx, tx, actor, requestID)
		return err
	})
	return request, err
}

func (s *Service) insertRequest(ctx context.Context, tx *postgres.Tx, actor access.Actor, input api.CreateCorrectionRequest) (api.CorrectionRequest, error) {
	entry, err := findRequestedEntry(ctx, tx, actor, input)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	// A request fixes the clock-out, so approving it would discard the rest of a running shift. A request by
	// EntryClientID is exempt: it stands for a clock-out that the device has already recorded.
	if input.EntryID != nil && entry != nil && isRunning(*entry, s.Now()) {
		return api.CorrectionRequest{}, errEntryRunning
	}
	var entryID *uuid.UUID
	venueID, workDate := input.VenueID, calendar.DateOf(input.ClockInAt, actor.Location)
	if entry != nil {
		entryID, venueID, workDate = &entry.ID, entry.VenueID, resolveWorkDate(*entry, input.ClockInAt, actor.Location)
		if err := s.cancelPendingRequest(ctx, tx, actor, entry.ID); err != nil {
			return api.CorrectionRequest{}, err
		}
	}
	if err := requireVenueEmployee(ctx, tx, actor.OrgID, venueID, actor.UserID); err != nil {
		return api.CorrectionRequest{}, err
	}
	requestID := uuid.New()
	_, err = tx.Exec(ctx, `
		INSERT INTO correction_requests (id, org_id, venue_id, user_id, entry_id, work_date, clock_in_at, clock_out_at, reason, client_id, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		requestID, actor.OrgID, venueID, actor.UserID, entryID, workDate, input.ClockInAt, input.ClockOutAt, input.Reason, input.ClientID, s.Now())
	if err != nil {
		return api.CorrectionRequest{}, fmt.Errorf("insert correction request: %w", err)
	}
	return s.recordRequestChange(ctx, tx, actor, requestID, "create")
}

func isRunning(entry api.TimeEntry, now time.Time) bool {
	return entry.Status == api.TimeEntryStatusOpen && !isClockOutMissed(entry.ClockInAt, now)
}

// findRequestedEntry returns the actor's entry that input names, or nil if the request is for a missing
// entry. An unknown entryClientId is not an error: the app also holds the clientId of a refused clock-in.
func findRequestedEntry(ctx context.Context, tx *postgres.Tx, actor access.Actor, input api.CreateCorrectionRequest) (*api.TimeEntry, error) {
	entry, err := postgres.QueryRow[api.TimeEntry](ctx, tx, selectEntrySQL+`
		WHERE entry.org_id = $1 AND entry.user_id = $2 AND (entry.id = $3 OR ($3 IS NULL AND entry.client_id = $4))`,
		actor.OrgID, actor.UserID, input.EntryID, input.EntryClientID)
	switch {
	case errors.Is(err, apperror.ErrNotFound) && input.EntryID == nil:
		return nil, nil
	case err != nil:
		return nil, fmt.Errorf("read requested entry: %w", err)
	case entry.Status == api.TimeEntryStatusVoided:
		return nil, nil
	default:
		return &entry, nil
	}
}

func (s *Service) cancelPendingRequest(ctx context.Context, tx *postgres.Tx, actor access.Actor, entryID uuid.UUID) error {
	pendingRequest, err := findPendingRequest(ctx, tx, actor.OrgID, entryID)
	if err != nil || pendingRequest == nil {
		return err
	}
	_, err = s.cancelRequest(ctx, tx, actor, pendingRequest.ID)
	return err
}

func (s *Service) cancelRequest(ctx context.Context, tx *postgres.Tx, actor access.Actor, requestID uuid.UUID) (api.CorrectionRequest, error) {
	if _, err := tx.Exec(ctx, `UPDATE correction_requests SET status = 'cancelled' WHERE id = $1`, requestID); err != nil {
		return api.CorrectionRequest{}, fmt.Errorf("cancel correction request: %w", err)
	}
	return s.recordRequestChange(ctx, tx, actor, requestID, "cancel")
}

// lockRequest locks the requester and returns the request's settled state.
func lockRequest(ctx context.Context, tx *postgres.Tx, actor access.Actor, requestID uuid.UUID) (api.CorrectionRequest, error) {
	request, err := loadVisibleRequest(ctx, tx, actor, requestID)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	if err := organization.LockUsers(ctx, tx, actor.OrgID, request.UserID); err != nil {
		return api.CorrectionRequest{}, err
	}
	return loadVisibleRequest(ctx, tx, actor, requestID)
}

// recordRequestChange audits a change that tx has already written, publishes it, and returns the changed request.
func (s *Service) recordRequestChange(ctx context.Context, tx *postgres.Tx, actor access.Actor, requestID uuid.UUID, action string) (api.CorrectionRequest, error) {
	request, err := loadVisibleRequest(ctx, tx, actor, requestID)
	if err != nil {
		return api.CorrectionRequest{}, err
	}
	s.publishTimeChange(tx, request.VenueID, request.UserID)
	return request, audit.WriteRecord(ctx, tx, audit.Record{
		OrgID: actor.OrgID, ActorID: &actor.UserID, EntityType: "correctionRequest", EntityID: requestID.String(),
		Action: action, Reason: request.Comment, After: request, CreatedAt: s.Now(),
	})
}

func buildRequestMessage(kind string, actor access.Actor, request api.CorrectionRequest) notification.Message {
	return notification.Message{
		Kind: kind, RefType: api.NotificationRefTypeCorrectionRequest, RefID: request.ID.String(),
		Params: notification.Params{
			Texts: map[string]string{"Name": actor.DisplayName},
			Dates: map[string]calendar.Date{"Date": request.WorkDate},
		},
	}
}
