package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) GetPendingActions(ctx context.Context, request api.GetPendingActionsRequestObject) (api.GetPendingActionsResponseObject, error) {
	actions, err := s.Overview.GetPendingActions(ctx, getActor(ctx), request.Params.VenueID)
	return api.GetPendingActions200JSONResponse(actions), err
}
