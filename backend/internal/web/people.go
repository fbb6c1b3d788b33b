package web

import (
	"net/url"
	"strconv"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/organization"
)

const peoplePath = "/admin/people"

type peopleData struct {
	organization.PeoplePage
	VenueCount                               int
	VenueOptions, RoleOptions, StatusOptions []option
	PreviousURL, NextURL                     string
}

// personOptions holds the choices of the form for a person's details.
type personOptions struct {
	Roles, Venues, Positions []option
}

func (s *site) listPeople(c *requestContext) error {
	f := c.newForm(c.Form)
	pageIndex, _ := strconv.ParseUint(f.Get("page"), 10, 16) // Anything but a number selects the first page.
	filter := organization.PeopleFilter{
		Search: f.Get("search"), VenueID: parseOptional(f, "venueId", f.parseID),
		Role: api.Role(f.Get("role")), Status: organization.PersonStatus(f.Get("status")), PageIndex: int(pageIndex),
	}
	people, err := s.Organization.ListPeople(c.Context(), c.actor, filter)
	if err != nil {
		return err
	}
	data := peopleData{
		PeoplePage:    people,
		VenueCount:    len(listVenueOptions(c.profile.Venues, nil)),
		VenueOptions:  listVenueOptions(c.profile.Venues, c.actor.VenueIDs),
		RoleOptions:   listTranslatedOptions(c, "web.value.", api.RoleStaff, api.RoleManager, api.RoleOwner),
		StatusOptions: listTranslatedOptions(c, "web.value.", organization.StatusActive, organization.StatusInvited, organization.StatusInactive),
	}
	if pageIndex > 0 {
		data.PreviousURL = c.buildPageURL("page", pageIndex-1)
	}
	if people.HasNextPage {
		data.NextURL = c.buildPageURL("page", pageIndex+1)
	}
	return c.render(page{Template: "people", Title: c.translate("web.nav.people"), Form: f, Data: data})
}

func (s *site) showNewPerson(c *requestContext) error {
	values := url.Values{"role": {string(api.RoleStaff)}}
	if venues := listVenueOptions(c.profile.Venues, nil); len(venues) == 1 {
		values.Set("venueIds", venues[0].Value)
	}
	return renderNewPerson(c, c.newForm(values))
}

func (s *site) createPerson(c *requestContext) error {
	f := c.newForm(c.PostForm)
	person := organization.NewPerson{PersonDetails: personForm.parse(f), RateCents: parseOptional(f, "rateCents", f.parseCents)}
	var userID uuid.UUID
	isSaved := f.submit(person.PersonDetails, func() (err error) {
		userID, err = s.Organization.CreatePerson(c.Context(), c.actor, person)
		return err
	})
	if !isSaved {
		return renderNewPerson(c, f)
	}
	return c.redirect(buildPersonPath(userID), "invited")
}

func renderNewPerson(c *requestContext, f *form) error {
	return c.render(page{
		Template: "person_new", Title: c.translate("web.people.add"), BackPath: peoplePath, Form: f, Data: buildPersonOptions(c, nil),
	})
}

func buildPersonOptions(c *requestContext, currentVenueIDs []uuid.UUID) personOptions {
	return personOptions{
		Roles:     listTranslatedOptions(c, "web.value.", organization.ListAssignableRoles(c.actor)...),
		Venues:    listVenueOptions(c.profile.Venues, currentVenueIDs),
		Positions: listPositionOptions(c.profile.Positions),
	}
}

func buildPersonPath(userID uuid.UUID) string { return peoplePath + "/" + userID.String() }
