package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errRateRequired  = apperror.New(apperror.Invalid, "rate_required").WithField("rateCents")
	errEmailRepeated = apperror.New(apperror.Invalid, "email_repeated").WithField("email")
)

// NewPerson describes an account to create.
type NewPerson struct {
	PersonDetails
	// RateCents is the first hourly rate, effective today. It may be nil for an owner.
	RateCents *int64 `json:"rateCents"`
}

// NewPersonCheck is the result of checking one NewPerson.
type NewPersonCheck struct {
	// AlreadyExists means that someone whom the actor can see has this e-mail address.
	AlreadyExists bool
	FieldErrors   map[string]i18n.Message
}

// CheckNewPeople returns what CreatePeople would do with each person, in the same order. It changes nothing.
func (s *Service) CheckNewPeople(ctx context.Context, actor access.Actor, people []NewPerson) ([]NewPersonCheck, error) {
	return checkNewPeople(ctx, s.DB, actor, normalizeNewPeople(people))
}

// CreatePerson creates an account and e-mails its invitation.
func (s *Service) CreatePerson(ctx context.Context, actor access.Actor, person NewPerson) (uuid.UUID, error) {
	userIDs, err := s.CreatePeople(ctx, actor, []NewPerson{person})
	if err != nil {
		return uuid.Nil, err
	}
	if len(userIDs) == 0 {
		return uuid.Nil, errEmailTaken
	}
	return userIDs[0], nil
}

// CreatePeople creates and invites those who do not exist yet and returns their ids. If any person
// is invalid, it creates none.
func (s *Service) CreatePeople(ctx context.Context, actor access.Actor, people []NewPerson) (userIDs []uuid.UUID, err error) {
	people = normalizeNewPeople(people)
	err = s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		if err := lockOrganization(ctx, tx, actor.OrgID); err != nil {
			return err
		}
		checks, err := checkNewPeople(ctx, tx, actor, people)
		if err != nil {
			return err
		}
		var missingPeople []NewPerson
		for index, check := range checks {
			if len(check.FieldErrors) > 0 {
				return apperror.NewFieldErrors(check.FieldErrors)
			}
			if !check.AlreadyExists {
				missingPeople = append(missingPeople, people[index])
			}
		}
		userIDs, err = s.insertPeople(ctx, tx, actor, missingPeople)
		return err
	})
	return userIDs, mapUserConstraintError(err)
}

func normalizeNewPeople(people []NewPerson) []NewPerson {
	normalized := make([]NewPerson, len(people))
	for index, person := range people {
		normalized[index] = NewPerson{PersonDetails: normalizeDetails(person.PersonDetails), RateCents: person.RateCents}
	}
	return normalized
}

func checkNewPeople(ctx context.Context, querier postgres.Querier, actor access.Actor, people []NewPerson) ([]NewPersonCheck, error) {
	if err := actor.RequireManager(); err != nil {
		return nil, err
	}
	positions, err := LoadPositions(ctx, querier, actor.OrgID)
	if err != nil {
		return nil, err
	}
	matches, err := findExistingAccounts(ctx, querier, actor, people)
	if err != nil {
		return nil, err
	}
	checks := make([]NewPersonCheck, len(people))
	seenEmails, seenEmployeeNumbers := map[string]bool{}, map[string]bool{}
	for index, person := range people {
		match := matches[index]
		if match.IsVisible {
			checks[index].AlreadyExists = true
			continue
		}
		problems := validateNewPerson(actor, person, positions)
		if match.IsEmailTaken {
			problems.addError(errEmailTaken)
		} else if person.Email != "" && seenEmails[person.Email] {
			problems.addError(errEmailRepeated)
		}
		if match.IsEmployeeNumberTaken || (person.EmployeeNumber != "" && seenEmployeeNumbers[person.EmployeeNumber]) {
			problems.addError(errEmployeeNumberTaken)
		}
		seenEmails[person.Email], seenEmployeeNumbers[person.EmployeeNumber] = true, true
		checks[index].FieldErrors = problems
	}
	return checks, nil
}

func validateNewPerson(actor access.Actor, person NewPerson, positions []api.Position) fieldErrors {
	problems := validateDetails(actor, person.PersonDetails, positions, nil)
	if person.RateCents != nil {
		problems.addError(validation.ValidateStruct(RateInput{RateCents: *person.RateCents}))
	} else if person.Role != api.RoleOwner {
		problems.addError(errRateRequired)
	}
	return problems
}

type accountMatch struct {
	IsVisible, IsEmailTaken, IsEmployeeNumberTaken bool
}

// findExistingAccounts returns one match per person, in the same order.
func findExistingAccounts(ctx context.Context, querier postgres.Querier, actor access.Actor, people []NewPerson) ([]accountMatch, error) {
	emails, employeeNumbers := make([]string, len(people)), make([]string, len(people))
	for index, person := range people {
		emails[index], employeeNumbers[index] = person.Email, person.EmployeeNumber
	}
	matches, err := postgres.QueryRows[accountMatch](ctx, querier, `
		SELECT EXISTS (`+visiblePeopleQuery+` AND email = input.email) AS is_visible,
			EXISTS (SELECT FROM users WHERE email = input.email) AS is_email_taken,
			EXISTS (SELECT FROM users WHERE org_id = $1 AND employee_number = input.employee_number) AS is_employee_number_taken
		FROM unnest($4::text[], $5::text[]) WITH ORDINALITY AS input (email, employee_number, ordinal)
		ORDER BY ordinal`, buildScopeArgs(actor, emails, employeeNumbers)...)
	if err != nil {
		return nil, fmt.Errorf("find existing accounts: %w", err)
	}
	return matches, nil
}

func (s *Service) insertPeople(ctx context.Context, tx *postgres.Tx, actor access.Actor, people []NewPerson) ([]uuid.UUID, error) {
	type personRow struct {
		ID uuid.UUID `json:"id"`
		NewPerson
	}
	var rows []personRow
	var userIDs []uuid.UUID
	var emails []string
	var records []audit.Record
	for _, person := range people {
		userID := uuid.New()
		s.announceRosterChange(tx, person.VenueIDs)
		rows, userIDs, emails = append(rows, personRow{userID, person}), append(userIDs, userID), append(emails, person.Email)
		records = append(records, s.buildAuditRecord(actor, change{entityType: "user", entityID: userID, action: "create", after: person}))
	}
	_, err := tx.Exec(ctx, `
		WITH people AS (
			SELECT * FROM json_to_recordset($2) AS person (id uuid, "displayName" text, email text, role text,
				"employeeNumber" text, locale text, "venueIds" uuid[], "positionIds" uuid[], "rateCents" bigint)
		), created AS (
			INSERT INTO users (id, org_id, display_name, email, role, employee_number, locale)
			SELECT id, $1, "displayName", email, role, nullif("employeeNumber", ''), nullif(locale, '') FROM people
		), memberships AS (
			INSERT INTO user_venues SELECT id, unnest("venueIds") FROM people
		), held_positions AS (
			INSERT INTO user_positions SELECT id, unnest("positionIds") FROM people
		)
		INSERT INTO hourly_rates SELECT id, $3, "rateCents" FROM people WHERE "rateCents" IS NOT NULL`,
		actor.OrgID, rows, calendar.DateOf(s.Now(), actor.Location))
	if err != nil {
		return nil, fmt.Errorf("insert people: %w", err)
	}
	if err := audit.WriteRecords(ctx, tx, records); err != nil {
		return nil, err
	}
	return userIDs, s.auth.EnqueueInvitations(ctx, tx, emails...)
}
