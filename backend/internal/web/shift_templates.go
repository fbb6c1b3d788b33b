package web

import (
	"net/url"
	"slices"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
)

const shiftTemplatesPath = "/admin/shift-templates"

func (s *site) listShiftTemplates(c *requestContext) error {
	return c.render(page{Template: "shift_templates", Title: c.translate("web.nav.shiftTemplates")})
}

func (s *site) showShiftTemplate(c *requestContext) error {
	return renderShiftTemplate(c, c.newForm(nil))
}

func (s *site) updateShiftTemplate(c *requestContext) error {
	f := c.newForm(c.PostForm)
	input := organization.ShiftTemplateInput{Start: f.parseTimeOfDay("start"), End: f.parseTimeOfDay("end")}
	if !f.submit(input, func() error { return s.Organization.UpdateShiftTemplate(c.Context(), c.actor, c.getPathID(), input) }) {
		return renderShiftTemplate(c, f)
	}
	return c.redirect(shiftTemplatesPath, "saved")
}

func renderShiftTemplate(c *requestContext, f *form) error {
	index := slices.IndexFunc(c.profile.ShiftTemplates, func(template api.ShiftTemplate) bool { return template.ID == c.getPathID() })
	if index < 0 {
		return apperror.ErrNotFound
	}
	template := c.profile.ShiftTemplates[index]
	f.setDefaults(url.Values{"start": {template.Start.String()}, "end": {template.End.String()}})
	return c.render(page{Template: "shift_template", Title: c.translate("web.value." + string(template.Name)), BackPath: shiftTemplatesPath, Form: f})
}
