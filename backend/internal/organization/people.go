package organization

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/paging"
	"tapshift/backend/internal/postgres"
)

// PersonStatus is the state of an account.
type PersonStatus string

// The states of an account. An invited person is active but has no password yet.
const (
	StatusActive   PersonStatus = "active"
	StatusInvited  PersonStatus = "invited"
	StatusInactive PersonStatus = "inactive"
)

// Person is a user as owners and managers see them.
type Person struct {
	ID uuid.UUID
	PersonDetails
	Status PersonStatus
	// IsActivated is false until the first password is set.
	IsActivated bool
	// RateCents is today's hourly rate.
	RateCents int64
}

// PeopleFilter selects people. A zero field selects all.
type PeopleFilter struct {
	// Search matches part of a name, e-mail address or employee number, ignoring case and accents.
	Search    string
	VenueID   *uuid.UUID
	Role      api.Role
	Status    PersonStatus
	PageIndex int
}

// PeoplePage is one page of people, by name with inactive ones last.
type PeoplePage struct {
	People      []Person
	HasNextPage bool
	// ActiveCount counts everyone whom the actor can see and who is not inactive, whatever the filter.
	ActiveCount int
}

// visiblePeopleQuery selects the people whom an actor can see; buildScopeArgs supplies $1 to $3.
const visiblePeopleQuery = `
	SELECT id, display_name, email, role, coalesce(employee_number, '') AS employee_number,
		coalesce(locale, '') AS locale, password_hash IS NOT NULL AS is_activated,
		CASE WHEN NOT active THEN 'inactive' WHEN password_hash IS NULL THEN 'invited' ELSE 'active' END AS status,
		ARRAY(SELECT venue_id FROM user_venues WHERE user_id = users.id ORDER BY venue_id) AS venue_ids,
		ARRAY(SELECT position_id FROM user_positions WHERE user_id = users.id ORDER BY position_id) AS position_ids
	FROM users
	WHERE org_id = $1 AND ($2 OR EXISTS (SELECT FROM user_venues WHERE user_id = users.id AND venue_id = ANY($3)))`

func buildScopeArgs(actor access.Actor, moreArgs ...any) []any {
	return append([]any{actor.OrgID, actor.IsOwner(), actor.VenueIDs}, moreArgs...)
}

// ListPeople returns the people of the actor's venues; for an owner, of the organization.
func (s *Service) ListPeople(ctx context.Context, actor access.Actor, filter PeopleFilter) (PeoplePage, error) {
	if _, err := actor.ResolveManagedVenues(filter.VenueID); err != nil {
		return PeoplePage{}, err
	}
	people, err := postgres.QueryRows[Person](ctx, s.DB, `
		SELECT * FROM (`+visiblePeopleQuery+`) AS people
		WHERE strpos(lower(unaccent(concat_ws(' ', display_name, email, employee_number))), lower(unaccent($4))) > 0
			AND ($5::uuid IS NULL OR $5 = ANY(venue_ids)) AND $6 IN ('', role) AND $7 IN ('', status)
		ORDER BY status = 'inactive', lower(unaccent(display_name)), id LIMIT $8 OFFSET $9`,
		buildScopeArgs(actor, strings.TrimSpace(filter.Search), filter.VenueID, filter.Role, filter.Status,
			paging.QueryLimit, filter.PageIndex*paging.PageSize)...)
	if err != nil {
		return PeoplePage{}, fmt.Errorf("list people: %w", err)
	}
	page := PeoplePage{People: people[:min(len(people), paging.PageSize)], HasNextPage: len(people) > paging.PageSize}
	err = s.DB.QueryRow(ctx, `SELECT count(*) FROM (`+visiblePeopleQuery+`) AS people WHERE status <> 'inactive'`,
		buildScopeArgs(actor)...).Scan(&page.ActiveCount)
	if err != nil {
		return PeoplePage{}, fmt.Errorf("count people: %w", err)
	}
	return page, s.fillCurrentRates(ctx, actor, page.People)
}

// GetPerson returns a person whom the actor can see.
func (s *Service) GetPerson(ctx context.Context, actor access.Actor, userID uuid.UUID) (Person, error) {
	person, err := loadPerson(ctx, s.DB, actor, userID)
	if err != nil {
		return Person{}, err
	}
	people := []Person{person}
	err = s.fillCurrentRates(ctx, actor, people)
	return people[0], err
}

func (s *Service) fillCurrentRates(ctx context.Context, actor access.Actor, people []Person) error {
	userIDs := make([]uuid.UUID, len(people))
	for index, person := range people {
		userIDs[index] = person.ID
	}
	terms, err := LoadPayTerms(ctx, s.DB, actor.OrgID, userIDs)
	if err != nil {
		return err
	}
	today := calendar.DateOf(s.Now(), actor.Location)
	for index, person := range people {
		people[index].RateCents = terms.GetRateCents(person.ID, today)
	}
	return nil
}

// loadPerson returns apperror.ErrForbidden for staff, and apperror.ErrNotFound for a person outside the actor's scope.
func loadPerson(ctx context.Context, querier postgres.Querier, actor access.Actor, userID uuid.UUID) (Person, error) {
	if err := actor.RequireManager(); err != nil {
		return Person{}, err
	}
	person, err := postgres.QueryRow[Person](ctx, querier, visiblePeopleQuery+` AND id = $4`, buildScopeArgs(actor, userID)...)
	if err != nil {
		return Person{}, fmt.Errorf("read person %s: %w", userID, err)
	}
	return person, nil
}

// lockPerson locks the person's row until tx ends and then reads it.
func lockPerson(ctx context.Context, tx *postgres.Tx, actor access.Actor, userID uuid.UUID) (Person, error) {
	if err := LockUsers(ctx, tx, actor.OrgID, userID); err != nil {
		return Person{}, err
	}
	return loadPerson(ctx, tx, actor, userID)
}

// PersonPermissions says what an actor may do with a person whom they can see.
type PersonPermissions struct {
	CanEdit        bool
	CanChangeEmail bool
	// CanChangeEmployment covers the hourly rate, deactivation and reactivation, which affect all of the person's venues.
	CanChangeEmployment bool
	CanInvite           bool
}

// GetPersonPermissions is the one access policy for changes to people.
func GetPersonPermissions(actor access.Actor, person Person) PersonPermissions {
	managesAnyVenue := slices.ContainsFunc(person.VenueIDs, actor.ManagesVenue)
	hasOtherVenue := slices.ContainsFunc(person.VenueIDs, func(venueID uuid.UUID) bool { return !actor.ManagesVenue(venueID) })
	canEdit := actor.IsOwner() || (person.Role == api.RoleStaff && managesAnyVenue)
	return PersonPermissions{
		CanEdit:             canEdit,
		CanChangeEmail:      actor.IsOwner() || (canEdit && !person.IsActivated),
		CanChangeEmployment: canEdit && !hasOtherVenue,
		CanInvite:           canEdit && person.Status == StatusInvited,
	}
}

// ListAssignableRoles returns the roles that the actor may give a person.
func ListAssignableRoles(actor access.Actor) []api.Role {
	if actor.IsOwner() {
		return []api.Role{api.RoleStaff, api.RoleManager, api.RoleOwner}
	}
	return []api.Role{api.RoleStaff}
}
