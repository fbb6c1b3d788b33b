package finance

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/pay"
	"tapshift/backend/internal/payroll"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var errFutureDate = apperror.New(apperror.Invalid, "finance_future_date")

// dayKey identifies one day of a venue. Its text form is the id in the API.
type dayKey struct {
	venueID uuid.UUID
	date    calendar.Date
}

func (k dayKey) String() string { return k.venueID.String() + "_" + k.date.String() }

// GetDay returns the day with the given id, whether or not it has been entered.
func (s *Service) GetDay(ctx context.Context, actor access.Actor, id string) (api.FinanceDay, error) {
	key, err := s.authorizeDay(actor, id)
	if err != nil {
		return api.FinanceDay{}, err
	}
	return s.loadDay(ctx, s.DB, actor, key)
}

// ListDays returns one item per date of the inclusive range, through today, newest first.
func (s *Service) ListDays(ctx context.Context, actor access.Actor, venueID uuid.UUID, from, to calendar.Date) (api.FinanceDayList, error) {
	if err := actor.RequireVenueManager(venueID); err != nil {
		return api.FinanceDayList{}, err
	}
	days, err := s.loadPeriod(ctx, actor, []uuid.UUID{venueID}, from, to)
	if err != nil {
		return api.FinanceDayList{}, err
	}
	return api.FinanceDayList{Items: days, Totals: sumDays(days)}, nil
}

// authorizeDay parses id, and checks that the actor manages its venue and that its date has begun.
func (s *Service) authorizeDay(actor access.Actor, id string) (dayKey, error) {
	if err := actor.RequireManager(); err != nil {
		return dayKey{}, err
	}
	venueText, dateText, _ := strings.Cut(id, "_")
	venueID, venueErr := uuid.Parse(venueText)
	date, dateErr := calendar.ParseDate(dateText)
	if venueErr != nil || dateErr != nil || !actor.ManagesVenue(venueID) {
		return dayKey{}, apperror.ErrNotFound
	}
	if date.After(s.getToday(actor)) {
		return dayKey{}, errFutureDate
	}
	return dayKey{venueID, date}, nil
}

func (s *Service) getToday(actor access.Actor) calendar.Date {
	return calendar.DateOf(s.Now(), actor.Location)
}

// loadPeriod validates the inclusive range and loads its days through today.
func (s *Service) loadPeriod(ctx context.Context, actor access.Actor, venueIDs []uuid.UUID, from, to calendar.Date) ([]api.FinanceDay, error) {
	if err := validation.ValidatePeriod(from, to, payroll.MaxPeriodDayCount); err != nil {
		return nil, err
	}
	if today := s.getToday(actor); to.After(today) {
		to = today
	}
	return s.loadDays(ctx, s.DB, actor, venueIDs, from, to)
}

func (s *Service) loadDay(ctx context.Context, querier postgres.Querier, actor access.Actor, key dayKey) (api.FinanceDay, error) {
	days, err := s.loadDays(ctx, querier, actor, []uuid.UUID{key.venueID}, key.date, key.date)
	if err != nil {
		return api.FinanceDay{}, err
	}
	return days[0], nil
}

// loadDays returns one item per venue and date of the inclusive range, newest first. A day is missing only
// while its venue records figures: from the first entered day to yesterday or, if inactive, to the last one.
func (s *Service) loadDays(ctx context.Context, querier postgres.Querier, actor access.Actor, venueIDs []uuid.UUID, from, to calendar.Date) ([]api.FinanceDay, error) {
	days, err := postgres.QueryRows[api.FinanceDay](ctx, querier, `
		WITH venue AS MATERIALIZED (
			SELECT id, (SELECT min(date) FROM daily_finances WHERE venue_id = venues.id) AS start_date,
				CASE WHEN active THEN $5::date - 1 ELSE (SELECT max(date) FROM daily_finances WHERE venue_id = venues.id) END AS end_date
			FROM venues WHERE org_id = $1 AND id = ANY($2))
		SELECT venue.id AS venue_id, period.date, finances.date IS NOT NULL AS is_entered,
			finances.date IS NULL AND (period.date BETWEEN venue.start_date AND venue.end_date) IS TRUE AS is_missing,
			coalesce(finances.version, 0) AS version, coalesce(finances.revenue_cents, 0) AS revenue_cents,
			finances.updated_by, users.display_name AS updated_by_name, finances.updated_at,
			coalesce((
				SELECT json_agg(json_build_object('category', category, 'amountCents', amount_cents, 'note', note) ORDER BY line_index)
				FROM expenses WHERE expenses.venue_id = finances.venue_id AND expenses.date = finances.date
			), '[]') AS expenses
		FROM venue
		CROSS JOIN (SELECT $3::date + generate_series(0, $4::date - $3::date) AS date) AS period
		LEFT JOIN daily_finances AS finances ON finances.org_id = $1 AND finances.venue_id = venue.id AND finances.date = period.date
			AND finances.venue_id = ANY($2) AND finances.date BETWEEN $3 AND $4 -- Lets a hash join use the primary key.
		LEFT JOIN users ON users.id = finances.updated_by
		ORDER BY period.date DESC`, actor.OrgID, venueIDs, from, to, s.getToday(actor))
	if err != nil {
		return nil, fmt.Errorf("list finance days: %w", err)
	}
	entries, err := payroll.LoadPricedEntries(ctx, querier, actor.OrgID, venueIDs, from, to)
	if err != nil {
		return nil, err
	}
	entriesByDay := map[dayKey][]pay.PricedEntry{}
	for _, entry := range entries {
		key := dayKey{entry.VenueID, entry.WorkDate}
		entriesByDay[key] = append(entriesByDay[key], entry)
	}
	for index := range days {
		day := &days[index]
		key := dayKey{day.VenueID, day.Date}
		day.ID = key.String()
		for _, expense := range day.Expenses {
			day.ExpensesCents += expense.AmountCents
		}
		day.ProfitCents = day.RevenueCents - day.ExpensesCents
		day.LaborCostCents = pay.SummarizeEntries(entriesByDay[key]).Totals.CostCents
	}
	return days, nil
}

// sumDays totals the entered days and counts the missing ones.
func sumDays(days []api.FinanceDay) api.FinanceTotals {
	var totals api.FinanceTotals
	for _, day := range days {
		if day.IsEntered {
			totals.EnteredDayCount++
			totals.RevenueCents += day.RevenueCents
			totals.ExpensesCents += day.ExpensesCents
			totals.ProfitCents += day.ProfitCents
			totals.LaborCostCents += day.LaborCostCents
		} else if day.IsMissing {
			totals.MissingDayCount++
		}
	}
	return totals
}
