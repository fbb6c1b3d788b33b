package auth

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/i18n"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // bcrypt ignores later bytes
)

var (
	errPasswordTooShort = apperror.New(apperror.Invalid, "password_too_short").
				WithParams(i18n.Params{"Limit": minPasswordLength}).WithField("newPassword")
	errPasswordTooLong = apperror.New(apperror.Invalid, "password_too_long").
				WithParams(i18n.Params{"Limit": maxPasswordBytes}).WithField("newPassword")
	errWrongCurrentPassword = apperror.New(apperror.Invalid, "wrong_current_password").WithField("currentPassword")
)

// ChangePassword replaces the actor's password and ends their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor access.Actor, request api.ChangePasswordRequest, clientIP string) error {
	releaseAttempt, err := s.signInLimiter.reserveAttempt(actor.UserID.String(), clientIP)
	if err != nil {
		return err
	}
	var currentHash string
	if err := s.DB.QueryRow(ctx, `SELECT password_hash FROM users WHERE id = $1`, actor.UserID).Scan(&currentHash); err != nil {
		return fmt.Errorf("read password hash: %w", err)
	}
	if !matchesPassword(currentHash, request.CurrentPassword) {
		return errWrongCurrentPassword
	}
	releaseAttempt()
	newHash, err := s.hashPassword(request.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		return s.replacePassword(ctx, tx, actor.UserID, newHash, actor.SessionID)
	})
}

// replacePassword stores passwordHash and revokes the user's password links and all sessions except keptSessionID.
func (s *Service) replacePassword(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE users SET password_hash = $2 WHERE id = $1`, userID, passwordHash); err != nil {
		return fmt.Errorf("store password: %w", err)
	}
	if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1 AND id <> $2`, userID, keptSessionID); err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicProfile, UserIDs: []uuid.UUID{userID}})
	return RevokePasswordLinks(ctx, tx, userID)
}

func (s *Service) hashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", errPasswordTooShort
	}
	if len(password) > maxPasswordBytes {
		return "", errPasswordTooLong
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.config.PasswordHashCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func matchesPassword(hash, password string) bool {
	// bcrypt's comparison has no length check and would accept any suffix after the limit.
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}
