package web

import (
	"net/url"
	"slices"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
)

const positionsPath = "/admin/positions"

var positionForm = editForm[organization.PositionInput]{
	parse:  func(f *form) organization.PositionInput { return organization.PositionInput{Name: f.Get("name")} },
	format: func(position organization.PositionInput) url.Values { return url.Values{"name": {position.Name}} },
}

func (s *site) listPositions(c *requestContext) error { return renderPositions(c, nil) }

func (s *site) createPosition(c *requestContext) error {
	f := c.newForm(c.PostForm)
	f.addError(s.Organization.CreatePosition(c.Context(), c.actor, positionForm.parse(f)))
	if f.HasErrors() {
		return renderPositions(c, f)
	}
	return c.redirect(positionsPath, "saved")
}

func renderPositions(c *requestContext, f *form) error {
	return c.render(page{Template: "positions", Title: c.translate("web.nav.positions"), Form: f})
}

func (s *site) showPosition(c *requestContext) error { return renderPosition(c, c.newForm(nil)) }

func (s *site) updatePosition(c *requestContext) error {
	f := c.newForm(c.PostForm)
	isSaved := positionForm.submit(c, f, func(original, input organization.PositionInput) error {
		return s.Organization.UpdatePosition(c.Context(), c.actor, c.getPathID(), original, input)
	})
	if !isSaved {
		return renderPosition(c, f)
	}
	return c.redirect(positionsPath, "saved")
}

func (s *site) deletePosition(c *requestContext) error {
	f := c.newForm(nil)
	f.addError(s.Organization.DeletePosition(c.Context(), c.actor, c.getPathID()))
	if f.HasErrors() {
		return renderPosition(c, f)
	}
	return c.redirect(positionsPath, "removed")
}

func renderPosition(c *requestContext, f *form) error {
	index := slices.IndexFunc(c.profile.Positions, func(position api.Position) bool { return position.ID == c.getPathID() })
	if index < 0 {
		return apperror.ErrNotFound
	}
	position := c.profile.Positions[index]
	positionForm.fill(f, organization.PositionInput{Name: position.Name})
	return c.render(page{Template: "position", Title: position.Name, BackPath: positionsPath, Form: f, Data: position})
}
