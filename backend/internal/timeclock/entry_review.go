package timeclock

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/postgres"
)

// selectVenueEmployeesSQL yields an api.EntryEmployee for everyone in organization $1 who can have
// hours at venue $2: its present and former members, the owners, and those who had a shift or an entry there.
const selectVenueEmployeesSQL = `
	SELECT users.id, users.display_name, NOT (users.active AND (user_venues.user_id IS NOT NULL OR users.role = 'owner')) AS is_former
	FROM users
	JOIN venues ON venues.org_id = users.org_id AND venues.id = $2
	LEFT JOIN user_venues ON user_venues.user_id = users.id AND user_venues.venue_id = $2
	WHERE users.org_id = $1 AND (
		user_venues.user_id IS NOT NULL OR users.role = 'owner'
		OR users.id IN (SELECT user_id FROM user_venue_history WHERE $2 = ANY(venue_ids))
		OR users.id IN (SELECT DISTINCT user_id FROM time_entries WHERE venue_id = $2)
		OR users.id IN (SELECT DISTINCT user_id FROM shifts WHERE venue_id = $2 AND status = 'published'))`

// GetEntryDetail returns an entry with its history and its pending correction request.
func (s *Service) GetEntryDetail(ctx context.Context, actor access.Actor, entryID uuid.UUID) (api.TimeEntryDetail, error) {
	entry, err := loadVisibleEntry(ctx, s.DB, actor, entryID)
	if err != nil {
		return api.TimeEntryDetail{}, err
	}
	history, err := loadHistory(ctx, s.DB, actor.OrgID, entryID)
	if err != nil {
		return api.TimeEntryDetail{}, err
	}
	pendingRequest, err := findPendingRequest(ctx, s.DB, actor.OrgID, entryID)
	if err != nil {
		return api.TimeEntryDetail{}, err
	}
	settings, err := organization.LoadOrganization(ctx, s.DB, actor.OrgID)
	if err != nil {
		return api.TimeEntryDetail{}, err
	}
	isLocked := settings.PayrollLockedThrough != nil && !entry.WorkDate.After(*settings.PayrollLockedThrough)
	return api.TimeEntryDetail{
		Entry: entry, History: history, PendingRequest: pendingRequest, IsPayrollLocked: isLocked,
		CanChange: actor.CanDecideFor(entry.UserID) && !isLocked && entry.Status != api.TimeEntryStatusVoided,
	}, nil
}

// ListFlaggedEntries returns one page of the flagged entries that the actor may change.
func (s *Service) ListFlaggedEntries(ctx context.Context, actor access.Actor, params api.ListFlaggedEntriesParams) (api.FlaggedEntryList, error) {
	venueIDs, err := actor.ResolveManagedVenues(params.VenueID)
	if err != nil {
		return api.FlaggedEntryList{}, err
	}
	cursor, err := paging.ParseCursor(params.Cursor)
	if err != nil {
		return api.FlaggedEntryList{}, err
	}
	entries, err := postgres.QueryRows[api.TimeEntry](ctx, s.DB, selectEntrySQL+`
		WHERE entry.org_id = $1 AND entry.venue_id = ANY($2) AND entry.flags <> '{}' AND ($3 OR entry.user_id <> $4)
			AND (entry.clock_in_at, entry.id) < ($5, $6)
		ORDER BY entry.clock_in_at DESC, entry.id DESC LIMIT $7`,
		actor.OrgID, venueIDs, actor.IsOwner(), actor.UserID, cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return api.FlaggedEntryList{}, fmt.Errorf("list flagged entries: %w", err)
	}
	items, nextCursor := paging.SplitPage(entries, func(entry api.TimeEntry) paging.Cursor {
		return paging.Cursor{Time: entry.ClockInAt, ID: entry.ID}
	})
	return api.FlaggedEntryList{Items: items, NextCursor: nextCursor}, nil
}

// ListEntryEmployees returns the people for whom the actor may add an entry at the venue.
func (s *Service) ListEntryEmployees(ctx context.Context, actor access.Actor, venueID uuid.UUID) ([]api.EntryEmployee, error) {
	if err := actor.RequireVenueManager(venueID); err != nil {
		return nil, err
	}
	employees, err := postgres.QueryRows[api.EntryEmployee](ctx, s.DB,
		selectVenueEmployeesSQL+` AND ($3 OR users.id <> $4) ORDER BY is_former, lower(users.display_name)`,
		actor.OrgID, venueID, actor.IsOwner(), actor.UserID)
	if err != nil {
		return nil, fmt.Errorf("list venue employees: %w", err)
	}
	return employees, nil
}

// requireVenueEmployee returns apperror.ErrNotFound unless the user works or has worked at the venue.
func requireVenueEmployee(ctx context.Context, querier postgres.Querier, orgID, venueID, userID uuid.UUID) error {
	if _, err := postgres.QueryRow[api.EntryEmployee](ctx, querier, selectVenueEmployeesSQL+` AND users.id = $3`, orgID, venueID, userID); err != nil {
		return fmt.Errorf("read venue employee: %w", err)
	}
	return nil
}

// canReadRecord reports whether the actor may read an entry or a correction request of userID at venueID.
func canReadRecord(actor access.Actor, userID, venueID uuid.UUID) bool {
	return actor.UserID == userID || actor.ManagesVenue(venueID)
}

func loadVisibleEntry(ctx context.Context, querier postgres.Querier, actor access.Actor, entryID uuid.UUID) (api.TimeEntry, error) {
	entry, err := LoadEntry(ctx, querier, actor.OrgID, entryID)
	if err != nil {
		return api.TimeEntry{}, err
	}
	if !canReadRecord(actor, entry.UserID, entry.VenueID) {
		return api.TimeEntry{}, apperror.ErrNotFound
	}
	return entry, nil
}
