package schedule

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

const maxDayOffDayCount = 30

var errDayOffOverlap = apperror.New(apperror.Conflict, "day_off_overlap")

// CreateDayOff stores the actor's pending request and notifies the managers of their venues.
func (s *Service) CreateDayOff(ctx context.Context, actor access.Actor, request api.CreateDayOffRequest) (api.DayOff, error) {
	return s.storeDayOff(ctx, actor, actor.UserID, request, dayOffRequested)
}

// RecordAbsence stores approved days off for an active employee of the actor's venues and notifies them.
func (s *Service) RecordAbsence(ctx context.Context, actor access.Actor, request api.RecordAbsenceRequest) (api.DayOff, error) {
	if err := actor.RequireManager(); err != nil {
		return api.DayOff{}, err
	}
	employee, err := postgres.QueryRow[struct{ VenueIDs []uuid.UUID }](ctx, s.DB, `
		SELECT ARRAY(SELECT venue_id FROM user_venues WHERE user_id = users.id) AS venue_ids
		FROM users WHERE org_id = $1 AND id = $2 AND active`, actor.OrgID, request.UserID)
	if err != nil {
		return api.DayOff{}, fmt.Errorf("read absent employee: %w", err)
	}
	if !managesAnyVenue(actor, employee.VenueIDs) {
		return api.DayOff{}, apperror.ErrNotFound
	}
	if !actor.CanDecideFor(request.UserID) {
		return api.DayOff{}, errOwnDayOffDecision
	}
	return s.storeDayOff(ctx, actor, request.UserID, api.CreateDayOffRequest{
		ClientID: request.ClientID, From: request.From, To: request.To, Type: request.Type, Reason: request.Reason,
	}, dayOffRecorded)
}

// storeDayOff is idempotent on request.ClientID. action is dayOffRequested or dayOffRecorded.
func (s *Service) storeDayOff(ctx context.Context, actor access.Actor, userID uuid.UUID, request api.CreateDayOffRequest, action dayOffAction) (api.DayOff, error) {
	if err := validation.ValidateStruct(request); err != nil {
		return api.DayOff{}, err
	}
	if err := validation.ValidatePeriod(request.From, request.To, maxDayOffDayCount); err != nil {
		return api.DayOff{}, err
	}
	var id uuid.UUID
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := organization.LockUsers(ctx, tx, actor.OrgID, userID); err != nil {
			return err
		}
		storedIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx,
			`SELECT id FROM day_off_requests WHERE user_id = $1 AND client_id = $2`, userID, request.ClientID)
		if err != nil {
			return fmt.Errorf("find day off by clientId: %w", err)
		}
		if len(storedIDs) > 0 {
			id = storedIDs[0]
			return nil
		}
		if err := requireNoDayOffOverlap(ctx, tx, userID, request); err != nil {
			return err
		}
		if id, err = s.insertDayOff(ctx, tx, actor, userID, request, action); err != nil {
			return err
		}
		return s.recordDayOffChange(ctx, tx, actor, id, action)
	})
	if err != nil {
		return api.DayOff{}, err
	}
	return s.GetDayOff(ctx, actor, id)
}

// requireNoDayOffOverlap repeats the exclusion constraint in order to name the overlapped request.
func requireNoDayOffOverlap(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, request api.CreateDayOffRequest) error {
	overlapped, err := postgres.QueryRow[api.DayOff](ctx, tx, selectDayOffSQL+`
		WHERE request.user_id = $1 AND request.status IN ('pending', 'approved')
			AND request.to_date >= $2 AND request.from_date <= $3
		ORDER BY request.from_date LIMIT 1`, userID, request.From, request.To)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find overlapping day off: %w", err)
	}
	params := i18n.Params{"From": overlapped.From, "To": overlapped.To, "Count": countRequestedDays(overlapped)}
	return errDayOffOverlap.WithParams(params).WithField("to").WithDetails(overlapped)
}

func (s *Service) insertDayOff(ctx context.Context, tx *postgres.Tx, actor access.Actor, userID uuid.UUID, request api.CreateDayOffRequest, action dayOffAction) (uuid.UUID, error) {
	id, now := uuid.New(), s.Now()
	status := api.DayOffStatusPending
	var decidedBy *uuid.UUID
	var decidedAt *time.Time
	if action == dayOffRecorded {
		if err := organization.RequirePayrollOpen(ctx, tx, actor.OrgID, request.From); err != nil {
			return uuid.Nil, err
		}
		status, decidedBy, decidedAt = api.DayOffStatusApproved, &actor.UserID, &now
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO day_off_requests
			(id, org_id, user_id, from_date, to_date, type, reason, client_id, status, decided_by, decided_at, created_at, is_recorded)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
		id, actor.OrgID, userID, request.From, request.To, request.Type, strings.TrimSpace(request.Reason), request.ClientID,
		status, decidedBy, decidedAt, now, action == dayOffRecorded)
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert day off: %w", err)
	}
	return id, nil
}

func countRequestedDays(dayOff api.DayOff) int { return dayOff.To.DaysSince(dayOff.From) + 1 }
