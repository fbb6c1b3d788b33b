package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) ClockIn(ctx context.Context, request api.ClockInRequestObject) (api.ClockInResponseObject, error) {
	entry, err := s.TimeClock.ClockIn(ctx, getActor(ctx), *request.Body)
	return api.ClockIn200JSONResponse(entry), err
}

func (s server) ClockOut(ctx context.Context, request api.ClockOutRequestObject) (api.ClockOutResponseObject, error) {
	entry, err := s.TimeClock.ClockOut(ctx, getActor(ctx), *request.Body)
	return api.ClockOut200JSONResponse(entry), err
}

func (s server) GetClockState(ctx context.Context, _ api.GetClockStateRequestObject) (api.GetClockStateResponseObject, error) {
	state, err := s.TimeClock.GetClockState(ctx, getActor(ctx))
	return api.GetClockState200JSONResponse(state), err
}
