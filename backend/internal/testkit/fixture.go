package testkit

import (
	"crypto/rand"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/organization"
)

// The coordinates of every fixture venue. The geofence radius is 150 m.
const (
	VenueLatitude  = 52.52
	VenueLongitude = 13.405
)

// Password is the password of every fixture user.
var Password = rand.Text()

var passwordHash = string(must(bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)))

// Fixture is an organization in Timezone with the default overtime rule, two venues and one user per role.
type Fixture struct {
	*Server
	OrgID uuid.UUID
	// VenueID is "Harbor Bar", and OtherVenueID is "Corner Café".
	VenueID      uuid.UUID
	OtherVenueID uuid.UUID
	// PositionID is "Bartender", which every user from CreateUser holds.
	PositionID uuid.UUID
	Owner      *User
	// Manager manages VenueID only.
	Manager *User
	// Staff works at both venues.
	Staff *User
}

// User is a fixture user who can call the API.
type User struct {
	ID     uuid.UUID
	Email  string
	server *Server
}

// CreateFixture adds an organization. Call it twice to test isolation between organizations.
func (s *Server) CreateFixture() *Fixture {
	s.T.Helper()
	ownerEmail := generateEmail()
	created, err := s.Services.Organization.CreateOrganization(s.T.Context(), organization.CreateRequest{
		Name: "Harbor Group", Currency: "EUR", Timezone: Timezone, Locale: "en", OwnerName: "Olivia Owner", OwnerEmail: ownerEmail,
	})
	require.NoError(s.T, err)
	s.Exec(`UPDATE users SET password_hash = $2 WHERE id = $1`, created.OwnerID, passwordHash)

	fixture := &Fixture{Server: s, OrgID: created.OrgID, Owner: &User{ID: created.OwnerID, Email: ownerEmail, server: s}}
	fixture.PositionID = fixture.GetPositionID("Bartender")
	fixture.VenueID = fixture.CreateVenue("Harbor Bar")
	fixture.OtherVenueID = fixture.CreateVenue("Corner Café")
	fixture.Manager = fixture.CreateUser("Marta Manager", api.RoleManager, fixture.VenueID)
	fixture.Staff = fixture.CreateUser("Ana Staff", api.RoleStaff, fixture.VenueID, fixture.OtherVenueID)
	return fixture
}

// CreateVenue adds a venue.
func (f *Fixture) CreateVenue(name string) uuid.UUID {
	f.T.Helper()
	return QueryValue[uuid.UUID](f.Server, `INSERT INTO venues (org_id, name, latitude, longitude) VALUES ($1, $2, $3, $4) RETURNING id`,
		f.OrgID, name, VenueLatitude, VenueLongitude)
}

// CreateUser adds an active bartender who earns 10.00 an hour.
func (f *Fixture) CreateUser(displayName string, role api.Role, venueIDs ...uuid.UUID) *User {
	f.T.Helper()
	user := &User{ID: uuid.New(), Email: generateEmail(), server: f.Server}
	f.Exec(`
		WITH created AS (
			INSERT INTO users (id, org_id, display_name, email, role, password_hash) VALUES ($1, $2, $3, $4, $5, $6)
		), memberships AS (
			INSERT INTO user_venues SELECT $1, unnest($7::uuid[])
		), held_positions AS (
			INSERT INTO user_positions VALUES ($1, $8)
		)
		INSERT INTO hourly_rates VALUES ($1, '2024-01-01', 1000)`,
		user.ID, f.OrgID, displayName, user.Email, role, passwordHash, venueIDs, f.PositionID)
	return user
}

// GetPositionID returns the id of a default position, such as "Waiter".
func (f *Fixture) GetPositionID(name string) uuid.UUID {
	f.T.Helper()
	return QueryValue[uuid.UUID](f.Server, `SELECT id FROM positions WHERE org_id = $1 AND name = $2`, f.OrgID, name)
}

// GetTemplateID returns the id of a shift template.
func (f *Fixture) GetTemplateID(name api.ShiftTemplateName) uuid.UUID {
	f.T.Helper()
	return QueryValue[uuid.UUID](f.Server, `SELECT id FROM shift_templates WHERE org_id = $1 AND name = $2`, f.OrgID, name)
}

// SignIn starts a new session for the user.
func (u *User) SignIn() api.Tokens {
	u.server.T.Helper()
	// A distinct client address per call keeps concurrent test requests clear of the sign-in rate limit.
	tokens, err := u.server.Services.Auth.SignIn(u.server.T.Context(), api.SignInRequest{Email: u.Email, Password: Password}, uuid.NewString())
	require.NoError(u.server.T, err)
	return tokens
}

// LoadActor returns the user as services see them.
func (u *User) LoadActor() access.Actor {
	u.server.T.Helper()
	actor, err := u.server.Services.Auth.Authenticate(u.server.T.Context(), u.SignIn().AccessToken)
	require.NoError(u.server.T, err)
	return actor
}

// Deactivate marks the user inactive.
func (u *User) Deactivate() {
	u.server.T.Helper()
	u.server.Exec(`UPDATE users SET active = false WHERE id = $1`, u.ID)
}

// ListNotificationKinds returns the kinds of the user's stored notifications, oldest first.
func (u *User) ListNotificationKinds() []string {
	u.server.T.Helper()
	return QueryValue[[]string](u.server, `SELECT ARRAY(SELECT kind FROM notifications WHERE user_id = $1 ORDER BY created_at, kind)`, u.ID)
}

func generateEmail() string { return strings.ToLower(rand.Text()) + "@example.com" }
