package issuereport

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

// selectReportSQL yields the columns of api.IssueReport.
const selectReportSQL = `
	SELECT reports.id, reports.client_id, reports.venue_id, venues.name AS venue_name, reports.user_id,
		authors.display_name AS user_name, reports.type, reports.title, reports.description, reports.status,
		reports.resolution_note, reports.created_at, editors.display_name AS updated_by_name, reports.updated_at,
		ARRAY(
			SELECT format('/reports/%s/photos/%s', reports.id, generate_series(0, cardinality(reports.photo_keys) - 1))
		) AS photo_paths
	FROM issue_reports AS reports
	JOIN venues ON venues.id = reports.venue_id
	JOIN users AS authors ON authors.id = reports.user_id
	LEFT JOIN users AS editors ON editors.id = reports.updated_by`

// listFilter selects reports with scopeSQL, a condition whose parameter $2 is scopeValue.
type listFilter struct {
	scopeSQL   string
	scopeValue any
	isResolved *bool
	cursor     *string
}

// GetReport returns a report to its author or to a manager of its venue.
func (s *Service) GetReport(ctx context.Context, actor access.Actor, id uuid.UUID) (api.IssueReport, error) {
	report, err := loadReport(ctx, s.DB, actor.OrgID, id)
	if err != nil {
		return api.IssueReport{}, err
	}
	if report.UserID != actor.UserID && !actor.ManagesVenue(report.VenueID) {
		return api.IssueReport{}, apperror.ErrNotFound
	}
	return report, nil
}

// ListReports returns a page of the reports at the actor's managed venues, newest first.
func (s *Service) ListReports(ctx context.Context, actor access.Actor, params api.ListIssueReportsParams) (api.IssueReportList, error) {
	venueIDs, err := actor.ResolveManagedVenues(params.VenueID)
	if err != nil {
		return api.IssueReportList{}, err
	}
	return s.listPage(ctx, actor.OrgID, listFilter{
		scopeSQL: "reports.venue_id = ANY($2)", scopeValue: venueIDs, isResolved: params.IsResolved, cursor: params.Cursor,
	})
}

// ListOwnReports returns a page of the actor's reports, newest first.
func (s *Service) ListOwnReports(ctx context.Context, actor access.Actor, cursor *string) (api.IssueReportList, error) {
	return s.listPage(ctx, actor.OrgID, listFilter{scopeSQL: "reports.user_id = $2", scopeValue: actor.UserID, cursor: cursor})
}

func (s *Service) listPage(ctx context.Context, orgID uuid.UUID, filter listFilter) (api.IssueReportList, error) {
	var list api.IssueReportList
	cursor, err := paging.ParseCursor(filter.cursor)
	if err != nil {
		return list, err
	}
	whereSQL := " WHERE reports.org_id = $1 AND " + filter.scopeSQL
	reports, err := postgres.QueryRows[api.IssueReport](ctx, s.DB, selectReportSQL+whereSQL+`
		AND ($3::boolean IS NULL OR (reports.status = 'resolved') = $3) AND (reports.created_at, reports.id) < ($4, $5)
		ORDER BY reports.created_at DESC, reports.id DESC LIMIT $6`,
		orgID, filter.scopeValue, filter.isResolved, cursor.Time, cursor.ID, paging.QueryLimit)
	if err != nil {
		return list, fmt.Errorf("list reports: %w", err)
	}
	list.Items, list.NextCursor = paging.SplitPage(reports, func(report api.IssueReport) paging.Cursor {
		return paging.Cursor{Time: report.CreatedAt, ID: report.ID}
	})
	err = s.DB.QueryRow(ctx, `SELECT count(*) FROM issue_reports AS reports`+whereSQL+` AND reports.status <> 'resolved'`,
		orgID, filter.scopeValue).Scan(&list.UnresolvedCount)
	if err != nil {
		return list, fmt.Errorf("count unresolved reports: %w", err)
	}
	return list, nil
}

func loadReport(ctx context.Context, querier postgres.Querier, orgID, id uuid.UUID) (api.IssueReport, error) {
	return postgres.QueryRow[api.IssueReport](ctx, querier, selectReportSQL+` WHERE reports.org_id = $1 AND reports.id = $2`, orgID, id)
}
