package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) ListOwnShifts(ctx context.Context, request api.ListOwnShiftsRequestObject) (api.ListOwnShiftsResponseObject, error) {
	shifts, err := s.Schedule.ListOwnShifts(ctx, getActor(ctx), request.Params.From, request.Params.To)
	return api.ListOwnShifts200JSONResponse{Items: shifts}, err
}
