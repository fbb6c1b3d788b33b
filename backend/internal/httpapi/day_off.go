package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) ListOwnDayOffs(ctx context.Context, request api.ListOwnDayOffsRequestObject) (api.ListOwnDayOffsResponseObject, error) {
	page, err := s.Schedule.ListOwnDayOffs(ctx, getActor(ctx), request.Params)
	return api.ListOwnDayOffs200JSONResponse(page), err
}

func (s server) ListDayOffs(ctx context.Context, request api.ListDayOffsRequestObject) (api.ListDayOffsResponseObject, error) {
	page, err := s.Schedule.ListDayOffs(ctx, getActor(ctx), request.Params)
	return api.ListDayOffs200JSONResponse(page), err
}

func (s server) GetDayOff(ctx context.Context, request api.GetDayOffRequestObject) (api.GetDayOffResponseObject, error) {
	dayOff, err := s.Schedule.GetDayOff(ctx, getActor(ctx), request.ID)
	return api.GetDayOff200JSONResponse(dayOff), err
}

func (s server) CreateDayOff(ctx context.Context, request api.CreateDayOffRequestObject) (api.CreateDayOffResponseObject, error) {
	dayOff, err := s.Schedule.CreateDayOff(ctx, getActor(ctx), *request.Body)
	return api.CreateDayOff201JSONResponse(dayOff), err
}

func (s server) RecordAbsence(ctx context.Context, request api.RecordAbsenceRequestObject) (api.RecordAbsenceResponseObject, error) {
	dayOff, err := s.Schedule.RecordAbsence(ctx, getActor(ctx), *request.Body)
	return api.RecordAbsence201JSONResponse(dayOff), err
}

func (s server) UpdateDayOff(ctx context.Context, request api.UpdateDayOffRequestObject) (api.UpdateDayOffResponseObject, error) {
	dayOff, err := s.Schedule.UpdateDayOff(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateDayOff200JSONResponse(dayOff), err
}
