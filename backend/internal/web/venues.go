package web

import (
	"net/url"
	"slices"
	"strconv"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/organization"
)

const venuesPath = "/admin/venues"

var venueForm = editForm[organization.VenueInput]{
	parse: func(f *form) organization.VenueInput {
		point := parseField(f, "coordinates", "web.invalid.coordinates", parseCoordinates)
		return organization.VenueInput{
			Name: f.Get("name"), Latitude: point.latitude, Longitude: point.longitude,
			GeofenceRadiusM: f.parseInteger("geofenceRadiusM"), Active: f.Get("status") != "inactive",
		}
	},
	format: func(venue organization.VenueInput) url.Values {
		status := "inactive"
		if venue.Active {
			status = "active"
		}
		return url.Values{
			"name": {venue.Name}, "coordinates": {formatCoordinates(venue.Latitude, venue.Longitude)},
			"geofenceRadiusM": {strconv.Itoa(venue.GeofenceRadiusM)}, "status": {status},
		}
	},
}

func (s *site) listVenues(c *requestContext) error {
	return c.render(page{Template: "venues", Title: c.translate("web.nav.venues")})
}

func (s *site) showNewVenue(c *requestContext) error {
	values := url.Values{"geofenceRadiusM": {strconv.Itoa(organization.DefaultGeofenceRadiusM)}, "status": {"active"}}
	return renderVenueForm(c, c.translate("web.venues.add"), c.newForm(values))
}

func (s *site) createVenue(c *requestContext) error {
	f := c.newForm(c.PostForm)
	input := venueForm.parse(f)
	isSaved := f.submit(input, func() error {
		_, err := s.Organization.CreateVenue(c.Context(), c.actor, input)
		return err
	})
	if !isSaved {
		return renderVenueForm(c, c.translate("web.venues.add"), f)
	}
	if len(c.profile.Venues) == 0 {
		return c.redirect(checklistPath, "saved")
	}
	return c.redirect(venuesPath, "saved")
}

func (s *site) showVenue(c *requestContext) error { return renderVenue(c, c.newForm(nil)) }

func (s *site) updateVenue(c *requestContext) error {
	f := c.newForm(c.PostForm)
	isSaved := venueForm.submit(c, f, func(original, input organization.VenueInput) error {
		return s.Organization.UpdateVenue(c.Context(), c.actor, c.getPathID(), original, input)
	})
	if !isSaved {
		return renderVenue(c, f)
	}
	return c.redirect(venuesPath, "saved")
}

func renderVenue(c *requestContext, f *form) error {
	index := slices.IndexFunc(c.profile.Venues, func(venue api.Venue) bool { return venue.ID == c.getPathID() })
	if index < 0 {
		return apperror.ErrNotFound
	}
	venue := c.profile.Venues[index]
	venueForm.fill(f, organization.VenueInput{
		Name: venue.Name, Latitude: venue.Latitude, Longitude: venue.Longitude, GeofenceRadiusM: venue.GeofenceRadiusM, Active: venue.Active,
	})
	return renderVenueForm(c, venue.Name, f)
}

func renderVenueForm(c *requestContext, title string, f *form) error {
	// One input holds both coordinates.
	if f.FieldErrors["latitude"] != "" || f.FieldErrors["longitude"] != "" {
		f.FieldErrors["coordinates"] = c.translate("web.invalid.coordinates")
	}
	statusOptions := listTranslatedOptions(c, "web.venues.", "active", "inactive")
	return c.render(page{Template: "venue", Title: title, BackPath: venuesPath, Form: f, Data: statusOptions})
}
