package web

import (
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/organization"
)

const checklistPath = "/admin/start"

type checklistData struct {
	organization.SetupProgress
	StoreLinks []auth.StoreLink
}

// redirectToFirstPage opens the checklist for an owner without a venue or people, and People otherwise.
func (s *site) redirectToFirstPage(c *requestContext) error {
	if c.actor.IsOwner() {
		progress, err := s.Organization.GetSetupProgress(c.Context(), c.actor)
		if err != nil {
			return err
		}
		if !progress.HasVenue || !progress.HasPeople {
			return c.redirect(checklistPath, "")
		}
	}
	return c.redirect(peoplePath, "")
}

func (s *site) showChecklist(c *requestContext) error {
	progress, err := s.Organization.GetSetupProgress(c.Context(), c.actor)
	if err != nil {
		return err
	}
	data := checklistData{SetupProgress: progress, StoreLinks: s.Auth.ListStoreLinks()}
	return c.render(page{Template: "start", Title: c.translate("web.nav.start"), Data: data})
}
