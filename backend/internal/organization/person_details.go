package organization

import (
	"bytes"
	"errors"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var (
	errEmailTaken          = apperror.New(apperror.Conflict, "email_taken").WithField("email")
	errEmployeeNumberTaken = apperror.New(apperror.Conflict, "employee_number_taken").WithField("employeeNumber")
	errRoleNeedsOwner      = apperror.New(apperror.Forbidden, "role_needs_owner").WithField("role")
	errVenueRequired       = apperror.New(apperror.Invalid, "person_venue_required").WithField("venueIds")

	invalidValueMessage = i18n.Message{Key: "validation.invalid"}
)

// PersonDetails holds the editable fields of a person.
type PersonDetails struct {
	DisplayName    string   `json:"displayName" validate:"notblank,max=120"`
	Email          string   `json:"email" validate:"email,max=254"`
	Role           api.Role `json:"role" validate:"oneof=owner manager staff"`
	EmployeeNumber string   `json:"employeeNumber" validate:"max=40"`
	// Locale is empty to follow the person's device.
	Locale      string      `json:"locale" validate:"omitempty,locale"`
	VenueIDs    []uuid.UUID `json:"venueIds"`
	PositionIDs []uuid.UUID `json:"positionIds"`
}

// GetEditableDetails returns the person's details without the venues outside the actor's scope.
func GetEditableDetails(actor access.Actor, person Person) PersonDetails {
	details := person.PersonDetails
	details.VenueIDs = slices.DeleteFunc(slices.Clone(details.VenueIDs), func(venueID uuid.UUID) bool { return !actor.ManagesVenue(venueID) })
	return normalizeDetails(details)
}

// normalizeDetails returns details in the form in which they are stored and compared.
func normalizeDetails(details PersonDetails) PersonDetails {
	details.DisplayName = normalizeName(details.DisplayName)
	details.Email = auth.NormalizeEmail(details.Email)
	details.EmployeeNumber = strings.TrimSpace(details.EmployeeNumber)
	details.VenueIDs = normalizeIDs(details.VenueIDs)
	details.PositionIDs = normalizeIDs(details.PositionIDs)
	return details
}

func normalizeName(name string) string { return strings.Join(strings.Fields(name), " ") }

// normalizeIDs returns the distinct ids in PostgreSQL's order.
func normalizeIDs(ids []uuid.UUID) []uuid.UUID {
	return slices.Compact(slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) }))
}

// fieldErrors collects at most one error per input field.
type fieldErrors map[string]i18n.Message

// addError copies the field errors of err, which may be nil.
func (f fieldErrors) addError(err error) {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		maps.Copy(f, appError.Fields)
	}
}

func (f fieldErrors) toError() error {
	if len(f) == 0 {
		return nil
	}
	return apperror.NewFieldErrors(f)
}

// validateDetails checks normalized details. keptVenueIDs are the person's venues outside the actor's scope.
func validateDetails(actor access.Actor, details PersonDetails, positions []api.Position, keptVenueIDs []uuid.UUID) fieldErrors {
	problems := fieldErrors{}
	if !slices.Contains(ListAssignableRoles(actor), details.Role) {
		problems.addError(errRoleNeedsOwner)
	}
	problems.addError(validation.ValidateStruct(details))
	if details.Role != api.RoleOwner && len(details.VenueIDs)+len(keptVenueIDs) == 0 {
		problems.addError(errVenueRequired)
	}
	for _, venueID := range details.VenueIDs {
		if !actor.ManagesVenue(venueID) {
			problems["venueIds"] = invalidValueMessage
		}
	}
	for _, positionID := range details.PositionIDs {
		if !slices.ContainsFunc(positions, func(position api.Position) bool { return position.ID == positionID }) {
			problems["positionIds"] = invalidValueMessage
		}
	}
	return problems
}

// mapUserConstraintError reports a violated unique constraint on users beside its field.
func mapUserConstraintError(err error) error {
	switch {
	case postgres.IsConstraintViolation(err, "users_email_key"):
		return errEmailTaken
	case postgres.IsConstraintViolation(err, "users_employee_number_key"):
		return errEmployeeNumberTaken
	default:
		return err
	}
}
