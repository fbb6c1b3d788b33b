package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) AutoFillWeek(ctx context.Context, request api.AutoFillWeekRequestObject) (api.AutoFillWeekResponseObject, error) {
	result, err := s.Schedule.AutoFillWeek(ctx, getActor(ctx), *request.Body)
	return api.AutoFillWeek200JSONResponse(result), err
}

func (s server) UndoAutoFill(ctx context.Context, request api.UndoAutoFillRequestObject) (api.UndoAutoFillResponseObject, error) {
	result, err := s.Schedule.UndoAutoFill(ctx, getActor(ctx), *request.Body)
	return api.UndoAutoFill200JSONResponse(result), err
}
