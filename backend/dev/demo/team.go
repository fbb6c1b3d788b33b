package demo

import (
	"cmp"
	"crypto/rand"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"tapshift/backend/api"
)

const (
	bartender  = "Bartender"
	barista    = "Barista"
	cook       = "Cook"
	headWaiter = "Head waiter"
	waiter     = "Waiter"
)

type venue struct {
	name      string
	latitude  float64
	longitude float64
}

type person struct {
	key       string
	name      string
	role      api.Role
	rateCents int64
	venues    []*venue
	positions []string
}

var (
	harborBar  = &venue{"Harbor Bar", 52.52, 13.405}
	cornerCafe = &venue{"Corner Café", 52.5365, 13.4172}

	barOnly    = []*venue{harborBar}
	cafeOnly   = []*venue{cornerCafe}
	bothVenues = []*venue{harborBar, cornerCafe}
)

var (
	olivia  = &person{"owner", "Olivia Brandt", api.RoleOwner, 0, nil, nil}
	marta   = &person{"manager", "Marta Nowak", api.RoleManager, 1900, barOnly, []string{headWaiter}}
	ana     = &person{"staff", "Ana Ruiz", api.RoleStaff, 1400, bothVenues, []string{bartender, barista}}
	noah    = &person{"newStaff", "Noah Fischer", api.RoleStaff, 1000, barOnly, []string{waiter}}
	ben     = &person{"ben", "Ben Keller", api.RoleStaff, 1450, barOnly, []string{bartender}}
	chloe   = &person{"chloe", "Chloé Durand", api.RoleStaff, 1350, barOnly, []string{waiter}}
	dimitri = &person{"dimitri", "Dimitri Papadakis", api.RoleStaff, 1600, barOnly, []string{cook}}
	eva     = &person{"eva", "Eva Moreau", api.RoleStaff, 1500, barOnly, []string{headWaiter, waiter}}
	felix   = &person{"felix", "Felix Wagner", api.RoleStaff, 1350, bothVenues, []string{waiter, bartender}}
	jonas   = &person{"jonas", "Jonas Lindqvist", api.RoleManager, 1850, cafeOnly, []string{barista}}
	giulia  = &person{"giulia", "Giulia Romano", api.RoleStaff, 1400, cafeOnly, []string{barista}}
	hugo    = &person{"hugo", "Hugo Almeida", api.RoleStaff, 1550, cafeOnly, []string{cook}}
	ines    = &person{"ines", "Inês Carvalho", api.RoleStaff, 1300, cafeOnly, []string{waiter}}
	kasia   = &person{"kasia", "Katarzyna Wiśniewska", api.RoleStaff, 1350, cafeOnly, []string{barista, waiter}}

	team = []*person{olivia, marta, ana, noah, ben, chloe, dimitri, eva, felix, jonas, giulia, hugo, ines, kasia}
)

func (d *dataset) addVenues() {
	for _, site := range bothVenues {
		d.batch.Queue(`INSERT INTO venues (id, org_id, name, latitude, longitude) VALUES ($1, $2, $3, $4, $5)`,
			d.venueIDs[site], d.orgID, site.name, site.latitude, site.longitude)
	}
}

// addUser adds the member, or completes the owner's existing row. A login without a password gets a
// random one, so that the account shows as activated.
func (d *dataset) addUser(member *person, login Login, teamIndex int) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(cmp.Or(login.Password, rand.Text())), bcrypt.MinCost)
	if err != nil {
		return fmt.Errorf("hash the password of %s: %w", login.Key, err)
	}
	userID := d.userIDs[member]
	d.batch.Queue(`
		INSERT INTO users (id, org_id, display_name, email, role, password_hash, employee_number)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (id) DO UPDATE SET password_hash = excluded.password_hash`,
		userID, d.orgID, member.name, login.Email, member.role, string(passwordHash), fmt.Sprintf("E%03d", teamIndex))
	for _, site := range member.venues {
		d.batch.Queue(`INSERT INTO user_venues (user_id, venue_id) VALUES ($1, $2)`, userID, d.venueIDs[site])
	}
	for _, position := range member.positions {
		d.batch.Queue(`INSERT INTO user_positions (user_id, position_id) VALUES ($1, $2)`, userID, d.positionIDs[position])
	}
	if member.role != api.RoleOwner {
		d.batch.Queue(`INSERT INTO hourly_rates (user_id, effective_from, rate_cents) VALUES ($1, '2024-01-01', $2)`, userID, member.rateCents)
	}
	return nil
}

func getManager(site *venue) *person {
	if site == harborBar {
		return marta
	}
	return jonas
}
