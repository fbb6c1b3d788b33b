package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := s.Organization.GetProfile(ctx, getActor(ctx))
	return api.GetProfile200JSONResponse(profile), err
}

func (s server) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	profile, err := s.Organization.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(profile), err
}
