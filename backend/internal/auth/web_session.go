package auth

import (
	"context"
	"time"

	"tapshift/backend/api"
	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
)

// WebSessionLifetime is fixed and short, because a back-office computer is often shared.
const WebSessionLifetime = 12 * time.Hour

const webAudience = "web"

var errStaffUseApp = apperror.New(apperror.Forbidden, "staff_use_app")

// StartWebSession verifies the credentials of an owner or manager and returns the session cookie's value.
func (s *Service) StartWebSession(ctx context.Context, request api.SignInRequest, clientIP string) (string, error) {
	user, err := s.verifyCredentials(ctx, request, clientIP)
	if err != nil {
		return "", err
	}
	if user.Role == api.RoleStaff {
		return "", errStaffUseApp
	}
	claims, err := s.createSession(ctx, user, WebSessionLifetime)
	if err != nil {
		return "", err
	}
	return s.signToken(claims, webAudience, WebSessionLifetime)
}

// AuthenticateWebSession returns the Actor of a token from StartWebSession. A user who has since
// become staff gets apperror.ErrUnauthenticated.
func (s *Service) AuthenticateWebSession(ctx context.Context, token string) (access.Actor, error) {
	claims, isValid := s.parseToken(token, webAudience)
	if !isValid {
		return access.Actor{}, apperror.ErrUnauthenticated
	}
	actor, err := s.LoadActor(ctx, claims.SessionID)
	if err == nil && !actor.IsManagerOrOwner() {
		return access.Actor{}, apperror.ErrUnauthenticated
	}
	return actor, err
}

// EndWebSession revokes the actor's session.
func (s *Service) EndWebSession(ctx context.Context, actor access.Actor) error {
	return s.revokeSession(ctx, actor.SessionID)
}
