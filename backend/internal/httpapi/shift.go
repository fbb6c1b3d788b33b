package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) GetScheduleWeek(ctx context.Context, request api.GetScheduleWeekRequestObject) (api.GetScheduleWeekResponseObject, error) {
	week, err := s.Schedule.GetWeek(ctx, getActor(ctx), request.Params.VenueID, request.Params.Week)
	return api.GetScheduleWeek200JSONResponse(week), err
}

func (s server) CreateShift(ctx context.Context, request api.CreateShiftRequestObject) (api.CreateShiftResponseObject, error) {
	shift, err := s.Schedule.CreateShift(ctx, getActor(ctx), *request.Body)
	return api.CreateShift201JSONResponse(shift), err
}

func (s server) CreateShifts(ctx context.Context, request api.CreateShiftsRequestObject) (api.CreateShiftsResponseObject, error) {
	shifts, err := s.Schedule.CreateShifts(ctx, getActor(ctx), *request.Body)
	return api.CreateShifts201JSONResponse{Items: shifts}, err
}

func (s server) CopyPreviousWeek(ctx context.Context, request api.CopyPreviousWeekRequestObject) (api.CopyPreviousWeekResponseObject, error) {
	result, err := s.Schedule.CopyPreviousWeek(ctx, getActor(ctx), *request.Body)
	return api.CopyPreviousWeek200JSONResponse(result), err
}

func (s server) ClearDrafts(ctx context.Context, request api.ClearDraftsRequestObject) (api.ClearDraftsResponseObject, error) {
	result, err := s.Schedule.ClearDrafts(ctx, getActor(ctx), *request.Body)
	return api.ClearDrafts200JSONResponse(result), err
}

func (s server) PublishWeek(ctx context.Context, request api.PublishWeekRequestObject) (api.PublishWeekResponseObject, error) {
	result, err := s.Schedule.PublishWeek(ctx, getActor(ctx), *request.Body)
	return api.PublishWeek200JSONResponse(result), err
}

func (s server) GetShift(ctx context.Context, request api.GetShiftRequestObject) (api.GetShiftResponseObject, error) {
	shift, err := s.Schedule.GetShift(ctx, getActor(ctx), request.ID)
	return api.GetShift200JSONResponse(shift), err
}

func (s server) UpdateShift(ctx context.Context, request api.UpdateShiftRequestObject) (api.UpdateShiftResponseObject, error) {
	shift, err := s.Schedule.UpdateShift(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateShift200JSONResponse(shift), err
}

func (s server) DeleteDraft(ctx context.Context, request api.DeleteDraftRequestObject) (api.DeleteDraftResponseObject, error) {
	return api.DeleteDraft204Response{}, s.Schedule.DeleteDraft(ctx, getActor(ctx), request.ID, request.Params.Version)
}

func (s server) CancelShift(ctx context.Context, request api.CancelShiftRequestObject) (api.CancelShiftResponseObject, error) {
	shift, err := s.Schedule.CancelShift(ctx, getActor(ctx), request.ID, request.Body.Version)
	return api.CancelShift200JSONResponse(shift), err
}

func (s server) ListShiftCandidates(ctx context.Context, request api.ListShiftCandidatesRequestObject) (api.ListShiftCandidatesResponseObject, error) {
	candidates, err := s.Schedule.ListCandidates(ctx, getActor(ctx), request.ID)
	return api.ListShiftCandidates200JSONResponse{Items: candidates}, err
}
