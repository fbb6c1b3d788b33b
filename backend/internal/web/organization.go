package web

import (
	"math"
	"net/url"
	"slices"

	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
)

const organizationPath = "/admin/organization"

var settingsForm = editForm[organization.Settings]{
	parse: func(f *form) organization.Settings {
		return organization.Settings{Name: f.Get("name"), Currency: f.Get("currency"), Timezone: f.Get("timezone")}
	},
	format: func(settings organization.Settings) url.Values {
		return url.Values{"name": {settings.Name}, "currency": {settings.Currency}, "timezone": {settings.Timezone}}
	},
}

type organizationData struct {
	// Rules is newest first and ends with the default rule, whose date is zero.
	Rules       []pay.OvertimeRule
	CurrentRule pay.OvertimeRule
}

func (s *site) showOrganization(c *requestContext) error {
	return s.renderOrganization(c, c.newForm(nil))
}

func (s *site) renderOrganization(c *requestContext, f *form) error {
	rules, err := s.Organization.ListOvertimeRules(c.Context(), c.actor)
	if err != nil {
		return err
	}
	today := calendar.DateOf(s.Now(), c.actor.Location)
	currentRule := pay.Terms{OvertimeRules: rules}.GetOvertimeRule(today)
	slices.Reverse(rules)
	settingsForm.fill(f, organization.GetSettings(c.profile.Organization))
	format := c.newFormatter()
	f.setDefaults(url.Values{
		"effectiveFrom":     {today.EndOfWeek().AddDays(1).String()},
		"thresholdMinutes":  {format.FormatHundredths(int(math.Round(float64(currentRule.ThresholdMinutes) * 100 / 60)))},
		"multiplierPercent": {format.FormatHundredths(currentRule.MultiplierPercent)},
	})
	data := organizationData{Rules: append(rules, pay.DefaultOvertimeRule), CurrentRule: currentRule}
	return c.render(page{Template: "organization", Title: c.translate("web.nav.organization"), Form: f, Data: data})
}

func (s *site) finishOrganizationAction(c *requestContext, f *form, notice string) error {
	if f.HasErrors() {
		return s.renderOrganization(c, f)
	}
	return c.redirect(organizationPath, notice)
}

func (s *site) updateSettings(c *requestContext) error {
	f := c.newForm(c.PostForm)
	settingsForm.submit(c, f, func(original, input organization.Settings) error {
		return s.Organization.UpdateSettings(c.Context(), c.actor, original, input)
	})
	return s.finishOrganizationAction(c, f, "saved")
}

func (s *site) setOvertimeRule(c *requestContext) error {
	f := c.newForm(c.PostForm)
	// The user types hours and a factor: "38.5" and "1.25".
	input := organization.OvertimeRuleInput{
		EffectiveFrom:     f.parseDate("effectiveFrom"),
		ThresholdMinutes:  int(math.Round(float64(f.parseHundredths("thresholdMinutes")) * 60 / 100)),
		MultiplierPercent: f.parseHundredths("multiplierPercent"),
	}
	f.submit(input, func() error { return s.Organization.SetOvertimeRule(c.Context(), c.actor, input) })
	return s.finishOrganizationAction(c, f, "saved")
}

func (s *site) deleteOvertimeRule(c *requestContext) error {
	effectiveFrom, err := calendar.ParseDate(c.PostForm.Get("effectiveFrom"))
	if err != nil {
		return errMalformedRequest
	}
	f := c.newForm(nil)
	f.addError(s.Organization.DeleteOvertimeRule(c.Context(), c.actor, effectiveFrom))
	return s.finishOrganizationAction(c, f, "removed")
}
