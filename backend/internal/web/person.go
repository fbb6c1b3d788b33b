package web

import (
	"net/url"
	"slices"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/pay"
)

var personForm = editForm[organization.PersonDetails]{
	parse: func(f *form) organization.PersonDetails {
		return organization.PersonDetails{
			DisplayName: f.Get("displayName"), Email: f.Get("email"), Role: api.Role(f.Get("role")),
			EmployeeNumber: f.Get("employeeNumber"), Locale: f.Get("locale"),
			VenueIDs: f.parseIDs("venueIds"), PositionIDs: f.parseIDs("positionIds"),
		}
	},
	format: func(details organization.PersonDetails) url.Values {
		return url.Values{
			"displayName": {details.DisplayName}, "email": {details.Email}, "role": {string(details.Role)},
			"employeeNumber": {details.EmployeeNumber}, "locale": {details.Locale},
			"venueIds": uuid.UUIDs(details.VenueIDs).Strings(), "positionIds": uuid.UUIDs(details.PositionIDs).Strings(),
		}
	},
}

type personData struct {
	organization.Person
	organization.PersonPermissions
	Options personOptions
	// Rates is newest first.
	Rates []pay.Rate
	Today calendar.Date
}

func (s *site) showPerson(c *requestContext) error { return s.renderPerson(c, c.newForm(nil)) }

func (s *site) renderPerson(c *requestContext, f *form) error {
	person, err := s.Organization.GetPerson(c.Context(), c.actor, c.getPathID())
	if err != nil {
		return err
	}
	rates, err := s.Organization.ListRates(c.Context(), c.actor, person.ID)
	if err != nil {
		return err
	}
	slices.Reverse(rates)
	data := personData{
		Person: person, PersonPermissions: organization.GetPersonPermissions(c.actor, person),
		Options: buildPersonOptions(c, person.VenueIDs), Rates: rates, Today: calendar.DateOf(s.Now(), c.actor.Location),
	}
	personForm.fill(f, organization.GetEditableDetails(c.actor, person))
	f.setDefaults(url.Values{"effectiveFrom": {data.Today.String()}})
	return c.render(page{Template: "person", Title: person.DisplayName, BackPath: peoplePath, Form: f, Data: data})
}

// finishPersonAction returns to the person's page, with the form's errors or with notice.
func (s *site) finishPersonAction(c *requestContext, f *form, notice string) error {
	if f.HasErrors() {
		return s.renderPerson(c, f)
	}
	return c.redirect(buildPersonPath(c.getPathID()), notice)
}

func (s *site) updatePerson(c *requestContext) error {
	f := c.newForm(c.PostForm)
	isSaved := personForm.submit(c, f, func(original, input organization.PersonDetails) error {
		return s.Organization.UpdatePerson(c.Context(), c.actor, c.getPathID(), original, input)
	})
	if !isSaved {
		return s.renderPerson(c, f)
	}
	// The list, because the change can move the person out of the actor's scope.
	return c.redirect(peoplePath, "saved")
}

func (s *site) setRate(c *requestContext) error {
	f := c.newForm(c.PostForm)
	input := organization.RateInput{EffectiveFrom: f.parseDate("effectiveFrom"), RateCents: f.parseCents("rateCents")}
	f.submit(input, func() error { return s.Organization.SetRate(c.Context(), c.actor, c.getPathID(), input) })
	return s.finishPersonAction(c, f, "saved")
}

func (s *site) deleteRate(c *requestContext) error {
	effectiveFrom, err := calendar.ParseDate(c.PostForm.Get("effectiveFrom"))
	if err != nil {
		return errMalformedRequest
	}
	f := c.newForm(nil)
	f.addError(s.Organization.DeleteRate(c.Context(), c.actor, c.getPathID(), effectiveFrom))
	return s.finishPersonAction(c, f, "removed")
}

func (s *site) resendInvitation(c *requestContext) error {
	f := c.newForm(nil)
	f.addError(s.Organization.ResendInvitation(c.Context(), c.actor, c.getPathID()))
	return s.finishPersonAction(c, f, "invited")
}

func (s *site) issueInvitationLink(c *requestContext) error {
	link, err := s.Organization.IssueInvitationLink(c.Context(), c.actor, c.getPathID())
	if err != nil {
		return err
	}
	return s.renderPerson(c, c.newForm(url.Values{"invitationLink": {link}}))
}

func (s *site) showDeactivation(c *requestContext) error {
	person, err := s.Organization.GetPerson(c.Context(), c.actor, c.getPathID())
	if err != nil {
		return err
	}
	if !organization.GetPersonPermissions(c.actor, person).CanChangeEmployment {
		return apperror.ErrForbidden
	}
	openWork, err := s.Organization.GetOpenWork(c.Context(), c.actor, person.ID)
	if err != nil {
		return err
	}
	title := c.localizer.Translate("web.deactivate.title", i18n.Params{"Name": person.DisplayName})
	return c.render(page{Template: "deactivate", Title: title, BackPath: buildPersonPath(person.ID), Data: openWork})
}

func (s *site) deactivatePerson(c *requestContext) error {
	f := c.newForm(nil)
	f.addError(s.Organization.DeactivatePerson(c.Context(), c.actor, c.getPathID()))
	return s.finishPersonAction(c, f, "saved")
}

func (s *site) reactivatePerson(c *requestContext) error {
	f := c.newForm(nil)
	f.addError(s.Organization.ReactivatePerson(c.Context(), c.actor, c.getPathID()))
	return s.finishPersonAction(c, f, "saved")
}
