package organization

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tapshift/backend/internal/audit"
	"tapshift/backend/internal/auth"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/validation"
)

var defaultPositionKeys = []string{"position.bartender", "position.waiter", "position.headWaiter", "position.barista", "position.cook"}

// CreateRequest describes a new organization and its first owner.
type CreateRequest struct {
	Name       string `json:"name" validate:"notblank,max=120"`
	Currency   string `json:"currency" validate:"iso4217"`
	Timezone   string `json:"timezone" validate:"timezone"`
	Locale     string `json:"locale" validate:"locale"`
	OwnerName  string `json:"owner-name" validate:"notblank,max=120"`
	OwnerEmail string `json:"owner-email" validate:"email,max=254"`
}

// CreateResult identifies what CreateOrganization created.
type CreateResult struct {
	OrgID           uuid.UUID
	OwnerID         uuid.UUID
	SetPasswordLink string
}

// CreateOrganization creates an organization with its shift templates, common positions and owner.
// It takes no actor: only the command line calls it.
func (s *Service) CreateOrganization(ctx context.Context, request CreateRequest) (CreateResult, error) {
	request.OwnerEmail = auth.NormalizeEmail(request.OwnerEmail)
	request.Currency = strings.ToUpper(request.Currency)
	if err := validation.ValidateStruct(request); err != nil {
		return CreateResult{}, err
	}
	result := CreateResult{OrgID: uuid.New(), OwnerID: uuid.New()}
	err := s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) (err error) {
		if err := insertOrganization(ctx, tx, result, request); err != nil {
			return err
		}
		if result.SetPasswordLink, err = s.auth.IssuePasswordLink(ctx, tx, result.OwnerID, auth.PurposeInvitation); err != nil {
			return err
		}
		return audit.WriteRecord(ctx, tx, audit.Record{
			OrgID: result.OrgID, EntityType: "organization", EntityID: result.OrgID.String(), Action: "create",
			After:     map[string]string{"name": request.Name, "currency": request.Currency, "timezone": request.Timezone},
			CreatedAt: s.Now(),
		})
	})
	if postgres.IsConstraintViolation(err, "users_email_key") {
		return CreateResult{}, fmt.Errorf("an account with the e-mail address %q already exists", request.OwnerEmail)
	}
	return result, err
}

func insertOrganization(ctx context.Context, tx *postgres.Tx, ids CreateResult, request CreateRequest) error {
	localizer := i18n.NewLocalizer(request.Locale)
	positionNames := make([]string, len(defaultPositionKeys))
	for index, key := range defaultPositionKeys {
		positionNames[index] = localizer.Translate(key, nil)
	}
	_, err := tx.Exec(ctx, `
		WITH organization AS (
			INSERT INTO organizations (id, name, currency, timezone) VALUES ($1, $2, $3, $4)
		), templates AS (
			INSERT INTO shift_templates (org_id, name, start_time, end_time) VALUES
				($1, 'morning', '07:00', '15:00'), ($1, 'afternoon', '12:00', '18:00'),
				($1, 'evening', '18:00', '02:00'), ($1, 'night', '22:00', '06:00')
		), default_positions AS (
			INSERT INTO positions (org_id, name) SELECT $1, unnest($5::text[])
		)
		INSERT INTO users (id, org_id, display_name, email, role, locale) VALUES ($6, $1, $7, $8, 'owner', $9)`,
		ids.OrgID, strings.TrimSpace(request.Name), request.Currency, request.Timezone, positionNames,
		ids.OwnerID, strings.TrimSpace(request.OwnerName), request.OwnerEmail, request.Locale)
	if err != nil {
		return fmt.Errorf("insert organization: %w", err)
	}
	return nil
}
