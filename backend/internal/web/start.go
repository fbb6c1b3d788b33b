package web

// redirectToFirstPage opens the checklist for an owner who has not finished it, and People otherwise.
func (s *site) redirectToFirstPage(c *requestContext) error {
	if c.actor.IsOwner() {
		progress, err := s.Organization.GetSetupProgress(c.Context(), c.actor)
		if err != nil {
			return err
		}
		if !progress.HasVenue || !progress.HasPeople {
			return c.redirect("/admin/start", "")
		}
	}
	return c.redirect(peoplePath, "")
}

func (s *site) showChecklist(c *requestContext) error {
	progress, err := s.Organization.GetSetupProgress(c.Context(), c.actor)
	if err != nil {
		return err
	}
	return c.render(page{Template: "start", Title: c.translate("web.nav.start"), Data: progress})
}
