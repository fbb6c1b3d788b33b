package auth

import (
	"context"
	"errors"
	"fmt"

	"tapshift/backend/api"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/postgres"
)

// LinkAccount is the account that a set-password link belongs to.
type LinkAccount struct {
	Email            string
	Role             api.Role
	OrganizationName string
	// Locale is empty if the user has not chosen a language.
	Locale string
	// IsActivated is false until the first password is set.
	IsActivated bool
}

// FindLinkAccount returns the account of a usable token, or ErrInvalidPasswordToken. It does not
// consume the token, because mail scanners open links before their recipients do.
func (s *Service) FindLinkAccount(ctx context.Context, token string) (LinkAccount, error) {
	found, err := postgres.QueryRow[LinkAccount](ctx, s.DB, `
		SELECT email, role, organizations.name AS organization_name, coalesce(locale, '') AS locale,
			password_hash IS NOT NULL AS is_activated
		FROM password_tokens
		JOIN users ON users.id = user_id
		JOIN organizations ON organizations.id = org_id
		WHERE token_hash = $1 AND expires_at > $2 AND active`, hashToken(token), s.Now())
	if errors.Is(err, apperror.ErrNotFound) {
		return LinkAccount{}, ErrInvalidPasswordToken
	}
	if err != nil {
		return LinkAccount{}, fmt.Errorf("find account of password token: %w", err)
	}
	return found, nil
}
