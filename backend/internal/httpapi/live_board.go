package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) GetLiveBoard(ctx context.Context, request api.GetLiveBoardRequestObject) (api.GetLiveBoardResponseObject, error) {
	board, err := s.TimeClock.GetLiveBoard(ctx, getActor(ctx), request.Params.VenueID)
	return api.GetLiveBoard200JSONResponse(board), err
}
