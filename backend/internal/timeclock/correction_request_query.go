package timeclock

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/postgres"
)

// isRequestLockedSQL is true if approval would change a locked date: the requested one, or the entry's current one.
const isRequestLockedSQL = `coalesce(least(request.work_date, entry.work_date) <= organizations.payroll_locked_through, false)`

// selectRequestSQL yields the columns of api.CorrectionRequest; the correction_requests table has the alias "request".
const selectRequestSQL = `
	SELECT request.id, request.user_id, users.display_name AS user_name, request.venue_id, venues.name AS venue_name,
		request.entry_id, request.work_date, request.clock_in_at, request.clock_out_at, request.reason, request.status,
		decider.display_name AS decided_by_name, request.decided_at, request.comment, request.created_at,
		` + isRequestLockedSQL + ` AS is_payroll_locked
	FROM correction_requests request
	JOIN organizations ON organizations.id = request.org_id
	JOIN users ON users.id = request.user_id
	JOIN venues ON venues.id = request.venue_id
	LEFT JOIN users decider ON decider.id = request.decided_by
	LEFT JOIN time_entries entry ON entry.id = request.entry_id`

// ListPendingCorrectionRequests returns one page of the pending requests that the actor may decide.
func (s *Service) ListPendingCorrectionRequests(ctx context.Context, actor access.Actor, params api.ListPendingCorrectionRequestsParams) (api.CorrectionRequestList, error) {
	venueIDs, err := actor.ResolveManagedVenues(params.VenueID)
	if err != nil {
		return api.CorrectionRequestList{}, err
	}
	cursor, err := paging.ParseCursor(params.Cursor)
	if err != nil {
		return api.CorrectionRequestList{}, err
	}
	requests, err := postgres.QueryRows[api.CorrectionRequest](ctx, s.DB, selectRequestSQL+`
		WHERE request.org_id = $1 AND request.venue_id = ANY($2) AND request.status = 'pending'
			AND ($3 OR (request.user_id <> $4 AND NOT `+isRequestLockedSQL+`))
			AND (request.created_at, request.id) < ($5, $6)
		ORDER BY request.created_at DESC, request.id DESC LIMIT $7`,
		actor.OrgID, venueIDs, actor.IsOwner(), actor.UserID, cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return api.CorrectionRequestList{}, fmt.Errorf("list pending correction requests: %w", err)
	}
	return buildRequestPage(requests), nil
}

// ListOwnCorrectionRequests returns one page of the actor's requests.
func (s *Service) ListOwnCorrectionRequests(ctx context.Context, actor access.Actor, encodedCursor *string) (api.CorrectionRequestList, error) {
	cursor, err := paging.ParseCursor(encodedCursor)
	if err != nil {
		return api.CorrectionRequestList{}, err
	}
	requests, err := postgres.QueryRows[api.CorrectionRequest](ctx, s.DB, selectRequestSQL+`
		WHERE request.org_id = $1 AND request.user_id = $2 AND (request.created_at, request.id) < ($3, $4)
		ORDER BY request.created_at DESC, request.id DESC LIMIT $5`,
		actor.OrgID, actor.UserID, cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return api.CorrectionRequestList{}, fmt.Errorf("list own correction requests: %w", err)
	}
	return buildRequestPage(requests), nil
}

// GetCorrectionRequestDetail returns a request with the entry it refers to and what would block its approval.
func (s *Service) GetCorrectionRequestDetail(ctx context.Context, actor access.Actor, requestID uuid.UUID) (api.CorrectionRequestDetail, error) {
	request, err := loadVisibleRequest(ctx, s.DB, actor, requestID)
	if err != nil {
		return api.CorrectionRequestDetail{}, err
	}
	detail := api.CorrectionRequestDetail{Request: request, CanDecide: authorizeDecision(actor, request) == nil}
	if request.EntryID != nil {
		entry, err := LoadEntry(ctx, s.DB, actor.OrgID, *request.EntryID)
		if err != nil {
			return api.CorrectionRequestDetail{}, err
		}
		detail.Entry = &entry
	}
	if request.Status != api.CorrectionRequestStatusPending {
		return detail, nil
	}

	overlappingEntries, err := postgres.QueryRows[api.TimeEntry](ctx, s.DB, `
		SELECT id, venue_id FROM time_entries
		WHERE org_id = $1 AND user_id = $2 AND id IS DISTINCT FROM $3 AND status <> 'voided'
			AND tstzrange(clock_in_at, clock_out_at) && tstzrange($4, $5)
		ORDER BY clock_in_at LIMIT 1`, actor.OrgID, request.UserID, request.EntryID, request.ClockInAt, request.ClockOutAt)
	if err != nil {
		return api.CorrectionRequestDetail{}, fmt.Errorf("find overlapping entry: %w", err)
	}
	detail.HasOverlap = len(overlappingEntries) > 0
	if detail.HasOverlap && canReadRecord(actor, request.UserID, overlappingEntries[0].VenueID) {
		detail.OverlappingEntryID = &overlappingEntries[0].ID
	}
	return detail, nil
}

func buildRequestPage(requests []api.CorrectionRequest) api.CorrectionRequestList {
	items, nextCursor := paging.SplitPage(requests, func(request api.CorrectionRequest) paging.Cursor {
		return paging.Cursor{Time: request.CreatedAt, ID: request.ID}
	})
	return api.CorrectionRequestList{Items: items, NextCursor: nextCursor}
}

func loadVisibleRequest(ctx context.Context, querier postgres.Querier, actor access.Actor, requestID uuid.UUID) (api.CorrectionRequest, error) {
	request, err := postgres.QueryRow[api.CorrectionRequest](ctx, querier,
		selectRequestSQL+` WHERE request.org_id = $1 AND request.id = $2`, actor.OrgID, requestID)
	if err != nil {
		return api.CorrectionRequest{}, fmt.Errorf("read correction request: %w", err)
	}
	if !canReadRecord(actor, request.UserID, request.VenueID) {
		return api.CorrectionRequest{}, apperror.ErrNotFound
	}
	return request, nil
}

// findPendingRequest returns the entry's pending request, or nil.
func findPendingRequest(ctx context.Context, querier postgres.Querier, orgID, entryID uuid.UUID) (*api.CorrectionRequest, error) {
	requests, err := postgres.QueryRows[api.CorrectionRequest](ctx, querier,
		selectRequestSQL+` WHERE request.org_id = $1 AND request.entry_id = $2 AND request.status = 'pending'`, orgID, entryID)
	if err != nil {
		return nil, fmt.Errorf("find pending correction request: %w", err)
	}
	if len(requests) == 0 {
		return nil, nil
	}
	return &requests[0], nil
}
