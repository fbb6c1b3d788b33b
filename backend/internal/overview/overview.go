// Package overview summarizes, for a manager's Home, the work that other features hold for them.
// It only reads their tables.
package overview

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/platform"
	"tapshift/backend/internal/postgres"
)

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetPendingActions counts what the actor can act on at one venue or, for a nil venueID, at all their
// venues. A manager's own requests and entries are left out, because someone else decides them.
func (s *Service) GetPendingActions(ctx context.Context, actor access.Actor, venueID *uuid.UUID) (api.PendingActions, error) {
	venueIDs, err := actor.ResolveManagedVenues(venueID)
	if err != nil {
		return api.PendingActions{}, err
	}
	var actions api.PendingActions
	// An owner's unfiltered view includes requesters who are assigned to no venue.
	includesAllUsers := actor.IsOwner() && venueID == nil
	if actions.DayOffs, err = s.summarizeDayOffs(ctx, actor, venueIDs, includesAllUsers); err != nil {
		return api.PendingActions{}, fmt.Errorf("summarize day-off requests: %w", err)
	}
	if actions.Reports, err = s.summarizeReports(ctx, actor, venueIDs); err != nil {
		return api.PendingActions{}, fmt.Errorf("summarize reports: %w", err)
	}
	if actions.FlaggedEntries, err = s.summarizeFlaggedEntries(ctx, actor, venueIDs); err != nil {
		return api.PendingActions{}, fmt.Errorf("summarize flagged entries: %w", err)
	}
	if actions.Corrections, err = s.summarizeCorrections(ctx, actor, venueIDs); err != nil {
		return api.PendingActions{}, fmt.Errorf("summarize correction requests: %w", err)
	}
	if actions.ShiftTransferCount, err = s.countShiftTransfers(ctx, actor, venueIDs); err != nil {
		return api.PendingActions{}, fmt.Errorf("count shift transfers: %w", err)
	}
	if actions.UnpublishedWeeks, err = s.listUnpublishedWeeks(ctx, actor, venueIDs); err != nil {
		return api.PendingActions{}, fmt.Errorf("list unpublished weeks: %w", err)
	}
	if actions.CurrentWeekDrafts, err = s.listCurrentWeekDrafts(ctx, actor, venueIDs); err != nil {
		return api.PendingActions{}, fmt.Errorf("list the current week's drafts: %w", err)
	}
	return actions, nil
}

func (s *Service) summarizeDayOffs(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID, includesAllUsers bool) (api.PendingDayOffs, error) {
	return postgres.QueryRow[api.PendingDayOffs](ctx, s.DB, `
		SELECT count(*), min(created_at) AS oldest_created_at FROM day_off_requests
		WHERE org_id = $1 AND status = 'pending' AND ($3 OR user_id <> $4)
			AND ($5 OR user_id IN (SELECT user_id FROM user_venues WHERE venue_id = ANY($2)))`,
		actor.OrgID, venueIDs, actor.IsOwner(), actor.UserID, includesAllUsers)
}

func (s *Service) summarizeReports(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID) (api.PendingReports, error) {
	return postgres.QueryRow[api.PendingReports](ctx, s.DB, `
		SELECT count(*), coalesce((array_agg(title ORDER BY created_at DESC))[:3], '{}') AS titles FROM issue_reports
		WHERE org_id = $1 AND venue_id = ANY($2) AND status = 'open'`, actor.OrgID, venueIDs)
}

func (s *Service) summarizeFlaggedEntries(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID) (api.PendingFlaggedEntries, error) {
	return postgres.QueryRow[api.PendingFlaggedEntries](ctx, s.DB, `
		SELECT count(DISTINCT id), coalesce(array_agg(DISTINCT flag), '{}') AS flags FROM time_entries, unnest(flags) flag
		WHERE org_id = $1 AND venue_id = ANY($2) AND flags <> '{}' AND ($3 OR user_id <> $4)`,
		actor.OrgID, venueIDs, actor.IsOwner(), actor.UserID)
}

// summarizeCorrections counts a request that affects a locked date for owners only.
func (s *Service) summarizeCorrections(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID) (api.PendingCorrections, error) {
	return postgres.QueryRow[api.PendingCorrections](ctx, s.DB, `
		SELECT count(*), coalesce((array_agg(DISTINCT users.display_name))[:3], '{}') AS user_names
		FROM correction_requests request
		JOIN organizations ON organizations.id = request.org_id
		JOIN users ON users.id = request.user_id
		LEFT JOIN time_entries entry ON entry.id = request.entry_id
		WHERE request.org_id = $1 AND request.venue_id = ANY($2) AND request.status = 'pending'
			AND ($3 OR (request.user_id <> $4
				AND least(request.work_date, entry.work_date) > coalesce(organizations.payroll_locked_through, '-infinity')))`,
		actor.OrgID, venueIDs, actor.IsOwner(), actor.UserID)
}

// countShiftTransfers leaves out transfers that expired because their shift changed or started.
func (s *Service) countShiftTransfers(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID) (count int, err error) {
	err = s.DB.QueryRow(ctx, `
		SELECT count(*) FROM shift_transfers transfer
		JOIN shifts ON shifts.id = transfer.shift_id AND shifts.version = transfer.shift_version AND shifts.start_at > $5
		WHERE transfer.org_id = $1 AND shifts.venue_id = ANY($2) AND transfer.status = 'pending'
			AND ($3 OR (transfer.to_user_id <> $4 AND transfer.from_user_id IS DISTINCT FROM $4))`,
		actor.OrgID, venueIDs, actor.IsOwner(), actor.UserID, s.Now()).Scan(&count)
	return count, err
}

func (s *Service) listUnpublishedWeeks(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID) ([]api.UnpublishedWeek, error) {
	nextMonday := calendar.DateOf(s.Now(), actor.Location).StartOfWeek().AddDays(7)
	return postgres.QueryRows[api.UnpublishedWeek](ctx, s.DB, `
		SELECT venues.id AS venue_id, venues.name AS venue_name, $3::date AS week,
			count(*) FILTER (WHERE shifts.status = 'draft') AS draft_count
		FROM venues
		LEFT JOIN shifts ON shifts.venue_id = venues.id AND shifts.date BETWEEN $3 AND $4 AND shifts.status <> 'cancelled'
		WHERE venues.org_id = $1 AND venues.id = ANY($2) AND venues.active
		GROUP BY venues.id
		HAVING count(shifts.id) = 0 OR bool_or(shifts.status = 'draft')
		ORDER BY venues.created_at`, actor.OrgID, venueIDs, nextMonday, nextMonday.EndOfWeek())
}

func (s *Service) listCurrentWeekDrafts(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID) ([]api.UnpublishedWeek, error) {
	monday := calendar.DateOf(s.Now(), actor.Location).StartOfWeek()
	return postgres.QueryRows[api.UnpublishedWeek](ctx, s.DB, `
		SELECT venues.id AS venue_id, venues.name AS venue_name, $3::date AS week, count(*) AS draft_count
		FROM venues
		JOIN shifts ON shifts.venue_id = venues.id AND shifts.date BETWEEN $3 AND $4 AND shifts.status = 'draft' AND shifts.end_at > $5
		WHERE venues.org_id = $1 AND venues.id = ANY($2) AND venues.active
		GROUP BY venues.id
		ORDER BY venues.created_at`, actor.OrgID, venueIDs, monday, monday.EndOfWeek(), s.Now())
}
