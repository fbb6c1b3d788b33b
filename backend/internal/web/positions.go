package web

import (
	"net/url"
	"slices"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
)

const positionsPath = "/admin/positions"

func (s *site) listPositions(c *requestContext) error { return renderPositions(c, nil) }

func (s *site) createPosition(c *requestContext) error {
	f := c.newForm(c.PostForm)
	f.addError(s.Organization.CreatePosition(c.Context(), c.actor, organization.PositionInput{Name: f.Get("name")}))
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
	f.addError(s.Organization.UpdatePosition(c.Context(), c.actor, c.getPathID(), organization.PositionInput{Name: f.Get("name")}))
	if f.HasErrors() {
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
	f.setDefaults(url.Values{"name": {position.Name}})
	return c.render(page{Template: "position", Title: position.Name, BackPath: positionsPath, Form: f, Data: position})
}
