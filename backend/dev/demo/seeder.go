// Package demo creates sample organizations for development, screenshots and end-to-end tests.
package demo

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/internal/organization"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/services"
)

const timezone = "Europe/Berlin"

// Login is a test login. Key is the key of a person in the sample team.
type Login struct {
	Key      string `json:"key"`
	Email    string `json:"email"`
	Password string `json:"password"`
}

// Account is a Login in a created organization.
type Account struct {
	ID       uuid.UUID `json:"id"`
	Email    string    `json:"email"`
	Password string    `json:"password"`
}

// Organization identifies what a Seeder created.
type Organization struct {
	// Accounts is indexed by Login.Key.
	Accounts map[string]Account `json:"accounts"`
	// VenueIDs holds Harbor Bar, then Corner Café.
	VenueIDs []uuid.UUID `json:"venueIds"`
}

// Seeder creates sample organizations around the services' current time.
type Seeder struct {
	Services *services.Services
	Logins   []Login
}

// LoadLogins reads a JSON array of Login.
func LoadLogins(path string) ([]Login, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read the test logins: %w", err)
	}
	var logins []Login
	if err := json.Unmarshal(content, &logins); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return logins, nil
}

// SeedEmptyDatabase creates an organization with the Logins and sample activity, unless one exists.
func (s Seeder) SeedEmptyDatabase(ctx context.Context) error {
	var isSeeded bool
	if err := s.Services.DB.QueryRow(ctx, `SELECT EXISTS (SELECT FROM organizations)`).Scan(&isSeeded); err != nil || isSeeded {
		return err
	}
	_, err := s.createOrganization(ctx, "", true)
	return err
}

// CreateIsolatedOrganization creates an organization whose e-mail addresses are unique to this call.
// Without includeActivity it has only venues, people and rates.
func (s Seeder) CreateIsolatedOrganization(ctx context.Context, includeActivity bool) (Organization, error) {
	return s.createOrganization(ctx, "+"+uuid.NewString()[:8], includeActivity)
}

func (s Seeder) createOrganization(ctx context.Context, emailSuffix string, includeActivity bool) (Organization, error) {
	created, err := s.Services.Organization.CreateOrganization(ctx, organization.CreateRequest{
		Name: "Harbor Group", Currency: "EUR", Timezone: timezone, Locale: "en",
		OwnerName: olivia.name, OwnerEmail: s.getLogin(olivia, emailSuffix).Email,
	})
	if err != nil {
		return Organization{}, err
	}
	data, err := newDataset(ctx, s.Services, created)
	if err != nil {
		return Organization{}, err
	}
	result := Organization{Accounts: map[string]Account{}, VenueIDs: []uuid.UUID{data.venueIDs[harborBar], data.venueIDs[cornerCafe]}}
	data.addVenues()
	for index, member := range team {
		login := s.getLogin(member, emailSuffix)
		if err := data.addUser(member, login, index); err != nil {
			return Organization{}, err
		}
		if login.Password != "" {
			result.Accounts[member.key] = Account{ID: data.userIDs[member], Email: login.Email, Password: login.Password}
		}
	}
	if includeActivity {
		data.addAvailability()
		data.addDayOffs()
		data.addEntries(data.addShifts())
		data.addShiftTransfers()
		data.addFinanceDays()
		data.addReports()
	}
	return result, s.Services.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		return tx.SendBatch(ctx, &data.batch).Close()
	})
}

// getLogin returns the member's test login, or an address without a password for a member who has none.
func (s Seeder) getLogin(member *person, emailSuffix string) Login {
	result := Login{Key: member.key, Email: member.key + "@example.com"}
	for _, login := range s.Logins {
		if login.Key == member.key {
			result = login
		}
	}
	result.Email = strings.Replace(result.Email, "@", emailSuffix+"@", 1)
	return result
}
