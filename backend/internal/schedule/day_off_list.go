package schedule

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/postgres"
)

// selectDayOffSQL yields the columns of api.DayOff.
const selectDayOffSQL = `
	SELECT request.id, request.user_id, requester.display_name AS user_name,
		ARRAY(SELECT venue_id FROM user_venues WHERE user_id = request.user_id ORDER BY venue_id) AS venue_ids,
		request.from_date AS "from", request.to_date AS "to", request.type, request.reason, request.status, request.is_recorded,
		request.decided_by, decider.display_name AS decided_by_name, request.decided_at, request.comment, request.created_at
	FROM day_off_requests AS request
	JOIN users AS requester ON requester.id = request.user_id
	LEFT JOIN users AS decider ON decider.id = request.decided_by`

// ListOwnDayOffs returns a page of the actor's requests, newest first.
func (s *Service) ListOwnDayOffs(ctx context.Context, actor access.Actor, params api.ListOwnDayOffsParams) (api.DayOffList, error) {
	cursor, err := paging.ParseCursor(params.Cursor)
	if err != nil {
		return api.DayOffList{}, err
	}
	rows, err := postgres.QueryRows[api.DayOff](ctx, s.DB, selectDayOffSQL+`
		WHERE request.org_id = $1 AND request.user_id = $2
			AND ($3::date IS NULL OR request.to_date >= $3) AND ($4::date IS NULL OR request.from_date <= $4)
			AND (request.created_at, request.id) < ($5, $6)
		ORDER BY request.created_at DESC, request.id DESC LIMIT $7`,
		actor.OrgID, actor.UserID, params.From, params.To, cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return api.DayOffList{}, fmt.Errorf("list own days off: %w", err)
	}
	return splitDayOffPage(rows), nil
}

// ListDayOffs returns a page of the requests of the people at the actor's venues, newest first.
// An owner also gets the requests of users without a venue, which no venue filter would match.
func (s *Service) ListDayOffs(ctx context.Context, actor access.Actor, params api.ListDayOffsParams) (api.DayOffList, error) {
	venueIDs, err := actor.ResolveManagedVenues(params.VenueID)
	if err != nil {
		return api.DayOffList{}, err
	}
	cursor, err := paging.ParseCursor(params.Cursor)
	if err != nil {
		return api.DayOffList{}, err
	}
	rows, err := postgres.QueryRows[api.DayOff](ctx, s.DB, selectDayOffSQL+`
		WHERE request.org_id = $1 AND ($2::text[] IS NULL OR request.status = ANY($2))
			AND (EXISTS (SELECT FROM user_venues WHERE user_id = request.user_id AND venue_id = ANY($3))
				OR $4 AND NOT EXISTS (SELECT FROM user_venues WHERE user_id = request.user_id))
			AND (request.created_at, request.id) < ($5, $6)
		ORDER BY request.created_at DESC, request.id DESC LIMIT $7`,
		actor.OrgID, params.Status, venueIDs, actor.IsOwner(), cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return api.DayOffList{}, fmt.Errorf("list days off: %w", err)
	}
	page := splitDayOffPage(rows)
	err = attachDayOffImpacts(ctx, s.DB, actor, page.Items)
	return page, err
}

// GetDayOff returns a request to its requester, a manager of one of their venues, or an owner.
func (s *Service) GetDayOff(ctx context.Context, actor access.Actor, id uuid.UUID) (api.DayOff, error) {
	dayOff, err := loadVisibleDayOff(ctx, s.DB, actor, id)
	if err != nil || !actor.IsManagerOrOwner() {
		return dayOff, err
	}
	dayOffs := []api.DayOff{dayOff}
	err = attachDayOffImpacts(ctx, s.DB, actor, dayOffs)
	return dayOffs[0], err
}

func loadVisibleDayOff(ctx context.Context, querier postgres.Querier, actor access.Actor, id uuid.UUID) (api.DayOff, error) {
	dayOff, err := postgres.QueryRow[api.DayOff](ctx, querier,
		selectDayOffSQL+` WHERE request.org_id = $1 AND request.id = $2`, actor.OrgID, id)
	if err != nil {
		return api.DayOff{}, fmt.Errorf("read day off: %w", err)
	}
	if dayOff.UserID != actor.UserID && !managesAnyVenue(actor, dayOff.VenueIds) {
		return api.DayOff{}, apperror.ErrNotFound
	}
	return dayOff, nil
}

// managesAnyVenue is true for an owner even if venueIDs is empty.
func managesAnyVenue(actor access.Actor, venueIDs []uuid.UUID) bool {
	return actor.IsOwner() || slices.ContainsFunc(venueIDs, actor.ManagesVenue)
}

func splitDayOffPage(rows []api.DayOff) api.DayOffList {
	items, nextCursor := paging.SplitPage(rows, func(dayOff api.DayOff) paging.Cursor {
		return paging.Cursor{Time: dayOff.CreatedAt, ID: dayOff.ID}
	})
	return api.DayOffList{Items: items, NextCursor: nextCursor}
}
