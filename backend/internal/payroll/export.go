package payroll

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/timeclock"
)

var (
	errNoFinishedDay = apperror.New(apperror.Invalid, "payroll_no_finished_day")
	errUnknownLayout = apperror.New(apperror.Malformed, "malformed_request")
)

// GetPayrollSheet returns the figures to export. A period that has not ended is cut off after
// yesterday. It returns ErrUnreviewed while an unreviewed item can change the figures.
func (s *Service) GetPayrollSheet(ctx context.Context, actor access.Actor, filter Filter) (api.PayrollSheet, error) {
	return readSnapshot(ctx, s.DB, func(querier postgres.Querier) (api.PayrollSheet, error) {
		sheet, _, err := s.loadSheet(ctx, querier, actor, filter)
		return sheet, err
	})
}

// ExportCSV is GetPayrollSheet as a CSV file in the language of ctx.
func (s *Service) ExportCSV(ctx context.Context, actor access.Actor, filter Filter, layout api.CsvLayout) (api.CsvFile, error) {
	return readSnapshot(ctx, s.DB, func(querier postgres.Querier) (api.CsvFile, error) {
		sheet, pricedEntries, err := s.loadSheet(ctx, querier, actor, filter)
		if err != nil {
			return api.CsvFile{}, err
		}
		formatter := csvFormatter{localizer: i18n.FromContext(ctx), location: actor.Location}
		var records [][]string
		switch layout {
		case api.CsvLayoutSummary:
			records = formatter.buildSummaryRecords(sheet)
		case api.CsvLayoutEntries:
			timeEntries, err := timeclock.LoadPeriodEntries(ctx, querier, actor.OrgID, listUserIDs(sheet.Rows), sheet.From, sheet.To)
			if err != nil {
				return api.CsvFile{}, err
			}
			records = formatter.buildEntryRecords(sheet, timeEntries, pricedEntries)
		default:
			return api.CsvFile{}, errUnknownLayout.WithField("layout")
		}
		content, err := formatter.encodeRecords(records)
		return api.CsvFile{FileName: fmt.Sprintf("payroll-%s_%s_%s.csv", layout, sheet.From, sheet.To), Content: content}, err
	})
}

func (s *Service) loadSheet(ctx context.Context, querier postgres.Querier, actor access.Actor, filter Filter) (api.PayrollSheet, []pay.PricedEntry, error) {
	scope, err := s.resolveExportScope(actor, filter)
	if err != nil {
		return api.PayrollSheet{}, nil, err
	}
	if err := requireReviewed(ctx, querier, scope); err != nil {
		return api.PayrollSheet{}, nil, err
	}
	if err := requirePrecedingItemsReviewed(ctx, querier, actor, scope); err != nil {
		return api.PayrollSheet{}, nil, err
	}
	sheet := api.PayrollSheet{
		From: scope.from, To: scope.to, IsPartial: scope.to != filter.To, CreatedAt: s.Now(), VenueNames: []string{},
	}
	if sheet.Organization, err = organization.LoadOrganization(ctx, querier, scope.orgID); err != nil {
		return api.PayrollSheet{}, nil, err
	}
	venues, err := organization.LoadVenues(ctx, querier, scope.orgID, scope.venueIDs)
	if err != nil {
		return api.PayrollSheet{}, nil, err
	}
	for _, venue := range venues {
		sheet.VenueNames = append(sheet.VenueNames, venue.Name)
	}
	entries, err := LoadPricedEntries(ctx, querier, scope.orgID, scope.venueIDs, scope.from, scope.to)
	if err != nil {
		return api.PayrollSheet{}, nil, err
	}
	sheet.Rows, err = loadReportRows(ctx, querier, scope, entries, nil)
	sheet.Totals = sumRows(sheet.Rows)
	return sheet, entries, err
}

func (s *Service) resolveExportScope(actor access.Actor, filter Filter) (scope, error) {
	resolved, err := resolveScope(actor, filter)
	if err != nil {
		return scope{}, err
	}
	yesterday := calendar.DateOf(s.Now(), actor.Location).AddDays(-1)
	if resolved.from.After(yesterday) {
		return scope{}, errNoFinishedDay
	}
	if resolved.to.After(yesterday) {
		resolved.to = yesterday
	}
	return resolved, nil
}

func listUserIDs(rows []api.HoursRow) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		userIDs[index] = row.UserID
	}
	return userIDs
}
