package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) GetOwnAvailability(ctx context.Context, _ api.GetOwnAvailabilityRequestObject) (api.GetOwnAvailabilityResponseObject, error) {
	availability, err := s.Schedule.GetOwnAvailability(ctx, getActor(ctx))
	return api.GetOwnAvailability200JSONResponse(availability), err
}

func (s server) ReplaceOwnAvailability(ctx context.Context, request api.ReplaceOwnAvailabilityRequestObject) (api.ReplaceOwnAvailabilityResponseObject, error) {
	availability, err := s.Schedule.ReplaceOwnAvailability(ctx, getActor(ctx), *request.Body)
	return api.ReplaceOwnAvailability200JSONResponse(availability), err
}
