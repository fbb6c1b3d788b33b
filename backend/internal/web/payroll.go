package web

import (
	"errors"
	"html/template"
	"net/url"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/payroll"
)

const payrollPath = "/admin/payroll"

type payrollData struct {
	// Report is nil if the filter is invalid.
	Report          *api.HoursReport
	UnreviewedItems []api.UnreviewedItem
	MissedShifts    api.MissedShiftList
	// IsPartial means that the period has not ended, so an export stops after yesterday.
	IsPartial    bool
	Periods      []periodLink
	VenueOptions []option
	// Query repeats the filter in the page's links and form actions.
	Query template.URL
}

type periodLink struct {
	Label, URL string
	IsSelected bool
}

func (s *site) showPayroll(c *requestContext) error { return s.renderPayroll(c, nil) }

// renderPayroll shows the period in the URL. actionErr is the result of an export, lock or reopening, or nil.
func (s *site) renderPayroll(c *requestContext, actionErr error) error {
	today := calendar.DateOf(s.Now(), c.actor.Location)
	f := c.newForm(c.Form)
	filter := parsePayrollFilter(f, today)
	data := payrollData{
		IsPartial: !filter.To.Before(today), Periods: listPeriodLinks(c, filter, today),
		VenueOptions: listVenueOptions(c.profile.Venues, c.actor.VenueIDs),
		Query:        template.URL(encodePayrollFilter(filter)), //nolint:gosec // url.Values has escaped it.
	}
	if !f.HasErrors() {
		report, err := s.Payroll.GetHoursReport(c.Context(), c.actor, filter)
		f.addError(err)
		if err == nil {
			data.Report, data.UnreviewedItems = &report, report.UnreviewedItems
			data.MissedShifts, err = s.Payroll.ListMissedShifts(c.Context(), c.actor, filter)
			f.addError(err)
		}
	}
	f.addError(actionErr)
	// A lock also covers items before the period and at other venues.
	if errors.Is(actionErr, payroll.ErrUnreviewed) {
		data.UnreviewedItems, _ = apperror.Classify(actionErr).Details.([]api.UnreviewedItem)
	}
	lockDate := filter.To
	if data.IsPartial {
		lockDate = today.AddDays(-1)
	}
	f.setDefaults(url.Values{"through": {lockDate.String()}})
	return c.render(page{Template: "payroll", Title: c.translate("web.nav.payroll"), Form: f, Data: data})
}

func (s *site) exportPayroll(c *requestContext) error {
	f := c.newForm(c.Form)
	filter := parsePayrollFilter(f, calendar.DateOf(s.Now(), c.actor.Location))
	if f.HasErrors() {
		return s.renderPayroll(c, nil)
	}
	file, err := s.Payroll.ExportCSV(c.Context(), c.actor, filter, api.CsvLayout(f.Get("layout")))
	if err != nil {
		return s.renderPayroll(c, err)
	}
	return c.sendCSV(file.FileName, file.Content)
}

func (s *site) lockPayroll(c *requestContext) error {
	through, err := calendar.ParseDate(c.PostForm.Get("through"))
	if err != nil {
		return s.renderPayroll(c, errInvalidDate.WithField("through"))
	}
	if _, err := s.Payroll.LockPayroll(c.Context(), c.actor, api.LockPayrollRequest{Through: through}); err != nil {
		return s.renderPayroll(c, err)
	}
	return c.redirect(payrollPath+"?"+c.URL.RawQuery, "saved")
}

func (s *site) reopenPayroll(c *requestContext) error {
	from, err := calendar.ParseDate(c.PostForm.Get("reopenFrom"))
	if err != nil {
		return s.renderPayroll(c, errInvalidDate.WithField("reopenFrom"))
	}
	request := api.ReopenPayrollRequest{From: &from, Reason: c.PostForm.Get("reason")}
	if _, err := s.Payroll.ReopenPayroll(c.Context(), c.actor, request); err != nil {
		return s.renderPayroll(c, err)
	}
	return c.redirect(payrollPath+"?"+c.URL.RawQuery, "saved")
}

// parsePayrollFilter defaults to the current month.
func parsePayrollFilter(f *form, today calendar.Date) payroll.Filter {
	from, to := getMonthRange(today)
	f.setDefaults(url.Values{"from": {from.String()}, "to": {to.String()}})
	return payroll.Filter{From: f.parseDate("from"), To: f.parseDate("to"), VenueID: parseOptional(f, "venueId", f.parseID)}
}

func encodePayrollFilter(filter payroll.Filter) string {
	query := url.Values{"from": {filter.From.String()}, "to": {filter.To.String()}}
	if filter.VenueID != nil {
		query.Set("venueId", filter.VenueID.String())
	}
	return query.Encode()
}

func listPeriodLinks(c *requestContext, selected payroll.Filter, today calendar.Date) []periodLink {
	buildLink := func(key string, from, to calendar.Date) periodLink {
		filter := payroll.Filter{From: from, To: to, VenueID: selected.VenueID}
		return periodLink{Label: c.translate(key), URL: payrollPath + "?" + encodePayrollFilter(filter), IsSelected: filter == selected}
	}
	monthStart, monthEnd := getMonthRange(today)
	previousMonthStart, previousMonthEnd := getMonthRange(monthStart.AddDays(-1))
	return []periodLink{
		buildLink("web.payroll.thisMonth", monthStart, monthEnd),
		buildLink("web.payroll.lastMonth", previousMonthStart, previousMonthEnd),
		buildLink("web.payroll.lastWeek", today.StartOfWeek().AddDays(-7), today.EndOfWeek().AddDays(-7)),
	}
}

func getMonthRange(date calendar.Date) (first, last calendar.Date) {
	year, month, _ := date.Parts()
	return calendar.NewDate(year, month, 1), calendar.NewDate(year, month+1, 0)
}
