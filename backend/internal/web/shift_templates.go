package web

import (
	"net/url"
	"slices"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
)

const shiftTemplatesPath = "/admin/shift-templates"

var shiftTemplateForm = editForm[organization.ShiftTemplateInput]{
	parse: func(f *form) organization.ShiftTemplateInput {
		return organization.ShiftTemplateInput{Start: f.parseTimeOfDay("start"), End: f.parseTimeOfDay("end")}
	},
	format: func(template organization.ShiftTemplateInput) url.Values {
		return url.Values{"start": {template.Start.String()}, "end": {template.End.String()}}
	},
}

func (s *site) listShiftTemplates(c *requestContext) error {
	return c.render(page{Template: "shift_templates", Title: c.translate("web.nav.shiftTemplates")})
}

func (s *site) showShiftTemplate(c *requestContext) error {
	return renderShiftTemplate(c, c.newForm(nil))
}

func (s *site) updateShiftTemplate(c *requestContext) error {
	f := c.newForm(c.PostForm)
	isSaved := shiftTemplateForm.submit(c, f, func(original, input organization.ShiftTemplateInput) error {
		return s.Organization.UpdateShiftTemplate(c.Context(), c.actor, c.getPathID(), original, input)
	})
	if !isSaved {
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
	shiftTemplateForm.fill(f, organization.ShiftTemplateInput{Start: template.Start, End: template.End})
	return c.render(page{Template: "shift_template", Title: c.translate("web.value." + string(template.Name)), BackPath: shiftTemplatesPath, Form: f})
}
