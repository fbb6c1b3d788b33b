package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/calendar"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
)

type account struct {
	ID           uuid.UUID
	Role         api.Role
	PasswordHash string
	Active       bool
}

// SignIn verifies the credentials and starts a session of the app.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest, clientIP string) (api.Tokens, error) {
	user, err := s.verifyCredentials(ctx, request, clientIP)
	if err != nil {
		return api.Tokens{}, err
	}
	if _, err := s.DB.Exec(ctx, `UPDATE users SET has_used_app = true WHERE id = $1 AND NOT has_used_app`, user.ID); err != nil {
		return api.Tokens{}, fmt.Errorf("record first sign-in: %w", err)
	}
	claims, err := s.createSession(ctx, user, sessionLifetime)
	if err != nil {
		return api.Tokens{}, err
	}
	return s.issueTokens(claims)
}

// createSession returns errInvalidCredentials if the password has changed since user was read.
// The row lock makes it wait for a running change, which would not revoke this session.
func (s *Service) createSession(ctx context.Context, user account, lifetime time.Duration) (tokenClaims, error) {
	claims := tokenClaims{UserID: user.ID}
	err := s.DB.QueryRow(ctx, `
		INSERT INTO sessions (user_id, expires_at) SELECT id, $3 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
		RETURNING id, generation`, user.ID, user.PasswordHash, s.Now().Add(lifetime)).Scan(&claims.SessionID, &claims.Generation)
	if errors.Is(err, pgx.ErrNoRows) {
		return tokenClaims{}, errInvalidCredentials
	}
	if err != nil {
		return tokenClaims{}, fmt.Errorf("create session: %w", err)
	}
	return claims, nil
}

// verifyCredentials returns errInactive only after a correct password.
func (s *Service) verifyCredentials(ctx context.Context, request api.SignInRequest, clientIP string) (account, error) {
	email := NormalizeEmail(request.Email)
	releaseAttempt, err := s.signInLimiter.reserveAttempt(email, clientIP)
	if err != nil {
		return account{}, err
	}
	user, err := postgres.QueryRow[account](ctx, s.DB,
		`SELECT id, role, password_hash, active FROM users WHERE email = $1 AND password_hash IS NOT NULL`, email)
	if errors.Is(err, apperror.ErrNotFound) {
		matchesPassword(s.decoyHash, request.Password)
		return account{}, errInvalidCredentials
	}
	if err != nil {
		releaseAttempt()
		return account{}, fmt.Errorf("find account: %w", err)
	}
	if !matchesPassword(user.PasswordHash, request.Password) {
		return account{}, errInvalidCredentials
	}
	releaseAttempt()
	if !user.Active {
		return account{}, errInactive
	}
	return user, nil
}

// RefreshSession rotates the refresh token. The previous token stays valid until its successor is
// used, so a refresh whose response was lost can be retried. An older token revokes the session.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.Tokens, error) {
	claims, isValid := s.parseToken(refreshToken, refreshAudience)
	if !isValid {
		return api.Tokens{}, errSessionExpired
	}
	var isActive bool
	err := s.DB.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE id = $1 AND active)`, claims.UserID).Scan(&isActive)
	if err != nil {
		return api.Tokens{}, fmt.Errorf("read account status: %w", err)
	}
	if !isActive {
		return api.Tokens{}, errInactive
	}
	err = s.DB.QueryRow(ctx, `
		UPDATE sessions SET generation = $2 + 1, expires_at = $3
		WHERE id = $1 AND generation IN ($2, $2 + 1) RETURNING generation`,
		claims.SessionID, claims.Generation, s.Now().Add(sessionLifetime)).Scan(&claims.Generation)
	if errors.Is(err, pgx.ErrNoRows) {
		if err := s.revokeSession(ctx, claims.SessionID); err != nil {
			return api.Tokens{}, err
		}
		return api.Tokens{}, errSessionExpired
	}
	if err != nil {
		return api.Tokens{}, fmt.Errorf("rotate session: %w", err)
	}
	return s.issueTokens(claims)
}

// SignOut revokes the session of refreshToken. An invalid token is ignored.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	claims, isValid := s.parseToken(refreshToken, refreshAudience)
	if !isValid {
		return nil
	}
	return s.revokeSession(ctx, claims.SessionID)
}

// revokeSession deletes the session. The profile event closes its WebSocket.
func (s *Service) revokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		userIDs, err := postgres.QueryColumn[uuid.UUID](ctx, tx, `DELETE FROM sessions WHERE id = $1 RETURNING user_id`, sessionID)
		if err != nil {
			return fmt.Errorf("revoke session: %w", err)
		}
		s.Live.PublishAfterCommit(tx, live.Event{Topic: api.LiveTopicProfile, UserIDs: userIDs})
		return nil
	})
}

// RevokeAccess ends all of the user's sessions and password links.
func RevokeAccess(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1`, userID); err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	return RevokePasswordLinks(ctx, tx, userID)
}

// Authenticate returns the Actor of an access token.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (access.Actor, error) {
	claims, isValid := s.parseToken(accessToken, accessAudience)
	if !isValid {
		return access.Actor{}, apperror.ErrUnauthenticated
	}
	return s.LoadActor(ctx, claims.SessionID)
}

// LoadActor reads the current role and venues of a session's user. It returns
// apperror.ErrUnauthenticated if the session has ended or the user is inactive.
func (s *Service) LoadActor(ctx context.Context, sessionID uuid.UUID) (access.Actor, error) {
	actor := access.Actor{SessionID: sessionID}
	var timezone string
	err := s.DB.QueryRow(ctx, `
		SELECT users.id, users.org_id, display_name, role, timezone,
			CASE WHEN role = 'owner' THEN ARRAY(SELECT id FROM venues WHERE org_id = users.org_id)
				ELSE ARRAY(SELECT venue_id FROM user_venues WHERE user_id = users.id) END
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		JOIN organizations ON organizations.id = users.org_id
		WHERE sessions.id = $1 AND expires_at > $2 AND active`, sessionID, s.Now(),
	).Scan(&actor.UserID, &actor.OrgID, &actor.DisplayName, &actor.Role, &timezone, &actor.VenueIDs)
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Actor{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return access.Actor{}, fmt.Errorf("load actor: %w", err)
	}
	actor.Location, err = calendar.LoadLocation(timezone)
	return actor, err
}
