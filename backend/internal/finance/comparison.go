package finance

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
)

// CompareVenues totals each venue over the inclusive range, by descending profit.
// An inactive venue is listed only if it has an entered day in the range.
func (s *Service) CompareVenues(ctx context.Context, actor access.Actor, from, to calendar.Date) (api.FinanceComparison, error) {
	if err := actor.RequireOwner(); err != nil {
		return api.FinanceComparison{}, err
	}
	days, err := s.loadPeriod(ctx, actor, actor.VenueIDs, from, to)
	if err != nil {
		return api.FinanceComparison{}, err
	}
	venues, err := organization.LoadVenues(ctx, s.DB, actor.OrgID, actor.VenueIDs)
	if err != nil {
		return api.FinanceComparison{}, err
	}
	daysByVenue := map[uuid.UUID][]api.FinanceDay{}
	for _, day := range days {
		daysByVenue[day.VenueID] = append(daysByVenue[day.VenueID], day)
	}

	items := []api.VenueFinance{}
	var listedDays []api.FinanceDay
	for _, venue := range venues {
		totals := sumDays(daysByVenue[venue.ID])
		if venue.Active || totals.EnteredDayCount > 0 {
			items = append(items, api.VenueFinance{VenueID: venue.ID, VenueName: venue.Name, Totals: totals})
			listedDays = append(listedDays, daysByVenue[venue.ID]...)
		}
	}
	slices.SortStableFunc(items, func(a, b api.VenueFinance) int { return cmp.Compare(b.Totals.ProfitCents, a.Totals.ProfitCents) })
	return api.FinanceComparison{Items: items, Totals: sumDays(listedDays)}, nil
}
