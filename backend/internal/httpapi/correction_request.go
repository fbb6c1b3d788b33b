package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) CreateCorrectionRequest(ctx context.Context, request api.CreateCorrectionRequestRequestObject) (api.CreateCorrectionRequestResponseObject, error) {
	created, err := s.TimeClock.CreateCorrectionRequest(ctx, getActor(ctx), *request.Body)
	return api.CreateCorrectionRequest200JSONResponse(created), err
}

func (s server) ListPendingCorrectionRequests(ctx context.Context, request api.ListPendingCorrectionRequestsRequestObject) (api.ListPendingCorrectionRequestsResponseObject, error) {
	page, err := s.TimeClock.ListPendingCorrectionRequests(ctx, getActor(ctx), request.Params)
	return api.ListPendingCorrectionRequests200JSONResponse(page), err
}

func (s server) ListOwnCorrectionRequests(ctx context.Context, request api.ListOwnCorrectionRequestsRequestObject) (api.ListOwnCorrectionRequestsResponseObject, error) {
	page, err := s.TimeClock.ListOwnCorrectionRequests(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListOwnCorrectionRequests200JSONResponse(page), err
}

func (s server) GetCorrectionRequest(ctx context.Context, request api.GetCorrectionRequestRequestObject) (api.GetCorrectionRequestResponseObject, error) {
	detail, err := s.TimeClock.GetCorrectionRequestDetail(ctx, getActor(ctx), request.ID)
	return api.GetCorrectionRequest200JSONResponse(detail), err
}

func (s server) DecideCorrectionRequest(ctx context.Context, request api.DecideCorrectionRequestRequestObject) (api.DecideCorrectionRequestResponseObject, error) {
	decided, err := s.TimeClock.DecideCorrectionRequest(ctx, getActor(ctx), request.ID, *request.Body)
	return api.DecideCorrectionRequest200JSONResponse(decided), err
}

func (s server) CancelCorrectionRequest(ctx context.Context, request api.CancelCorrectionRequestRequestObject) (api.CancelCorrectionRequestResponseObject, error) {
	cancelled, err := s.TimeClock.CancelCorrectionRequest(ctx, getActor(ctx), request.ID)
	return api.CancelCorrectionRequest200JSONResponse(cancelled), err
}
