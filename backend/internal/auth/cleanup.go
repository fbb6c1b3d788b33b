package auth

import (
	"context"
	"fmt"
)

type deleteExpiredTokensArgs struct{}

func (deleteExpiredTokensArgs) Kind() string { return "delete_expired_tokens" }

// DeleteExpiredTokens deletes the sessions and set-password tokens that can no longer be used.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	_, err := s.DB.Exec(ctx, `
		WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at <= $1)
		DELETE FROM password_tokens WHERE expires_at <= $1`, s.Now())
	if err != nil {
		return fmt.Errorf("delete expired tokens: %w", err)
	}
	return nil
}
