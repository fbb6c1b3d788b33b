package httpapi

import (
	"context"

	"tapshift/backend/api"
	"tapshift/backend/internal/middleware"
)

func (s server) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	tokens, err := s.Auth.SignIn(ctx, *request.Body, middleware.GetClientIP(ctx))
	return api.SignIn200JSONResponse(tokens), err
}

func (s server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := s.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(tokens), err
}

func (s server) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, request.Body.RefreshToken)
}

func (s server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, s.Auth.RequestPasswordReset(ctx, *request.Body, middleware.GetClientIP(ctx))
}

func (s server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, getActor(ctx), *request.Body, middleware.GetClientIP(ctx))
}
