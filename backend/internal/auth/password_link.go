package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/postgres"
)

// LinkPurpose selects the lifetime and the e-mail text of a set-password link.
type LinkPurpose string

// The purposes of a set-password link.
const (
	PurposeReset      LinkPurpose = "reset"
	PurposeInvitation LinkPurpose = "invitation"
)

var linkLifetimes = map[LinkPurpose]time.Duration{PurposeReset: time.Hour, PurposeInvitation: 7 * 24 * time.Hour}

// SetPasswordPath is the path of the page that a set-password link opens.
const SetPasswordPath = "/admin/set-password"

// ErrInvalidPasswordToken means that a link is unknown, expired, revoked or already used.
var ErrInvalidPasswordToken = apperror.New(apperror.Invalid, "invalid_password_token")

// IssuePasswordLink returns a single-use set-password link. Only the token's hash is stored.
// The caller authorizes access to userID.
func (s *Service) IssuePasswordLink(ctx context.Context, querier postgres.Querier, userID uuid.UUID, purpose LinkPurpose) (string, error) {
	token := rand.Text()
	_, err := querier.Exec(ctx, `INSERT INTO password_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)`,
		hashToken(token), userID, s.Now().Add(linkLifetimes[purpose]))
	if err != nil {
		return "", fmt.Errorf("store password token: %w", err)
	}
	return strings.TrimSuffix(s.config.PublicURL, "/") + SetPasswordPath + "?token=" + token, nil
}

// IssueResetLink returns a reset link for the active account with the given e-mail address.
// It is for operators, who use it when mail is down.
func (s *Service) IssueResetLink(ctx context.Context, email string) (string, error) {
	user, err := postgres.QueryRow[account](ctx, s.DB, `SELECT id FROM users WHERE email = $1 AND active`, NormalizeEmail(email))
	if err != nil {
		return "", fmt.Errorf("find active account %q: %w", email, err)
	}
	return s.IssuePasswordLink(ctx, s.DB, user.ID, PurposeReset)
}

// SetPassword consumes token, stores newPassword and ends all of the user's sessions.
// An invalid newPassword leaves the token usable.
func (s *Service) SetPassword(ctx context.Context, token, newPassword string) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		// Every writer locks the user before the user's tokens. The opposite order can deadlock.
		_, err := tx.Exec(ctx, `
			SELECT FROM users WHERE id = (SELECT user_id FROM password_tokens WHERE token_hash = $1) FOR NO KEY UPDATE`, hashToken(token))
		if err != nil {
			return fmt.Errorf("lock user of password token: %w", err)
		}
		user, err := postgres.QueryRow[account](ctx, tx, `
			DELETE FROM password_tokens USING users
			WHERE token_hash = $1 AND expires_at > $2 AND users.id = user_id AND active
			RETURNING users.id`, hashToken(token), s.Now())
		if errors.Is(err, apperror.ErrNotFound) {
			return ErrInvalidPasswordToken
		}
		if err != nil {
			return fmt.Errorf("consume password token: %w", err)
		}
		passwordHash, err := s.hashPassword(newPassword)
		if err != nil {
			return err
		}
		return s.replacePassword(ctx, tx, user.ID, passwordHash, uuid.Nil)
	})
}

// RevokePasswordLinks invalidates the user's outstanding reset and invitation links.
func RevokePasswordLinks(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM password_tokens WHERE user_id = $1`, userID); err != nil {
		return fmt.Errorf("revoke password links: %w", err)
	}
	return nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
