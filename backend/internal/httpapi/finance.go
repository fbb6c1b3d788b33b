package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) ListFinanceDays(ctx context.Context, request api.ListFinanceDaysRequestObject) (api.ListFinanceDaysResponseObject, error) {
	days, err := s.Finance.ListDays(ctx, getActor(ctx), request.Params.VenueID, request.Params.From, request.Params.To)
	return api.ListFinanceDays200JSONResponse(days), err
}

func (s server) CompareVenueFinances(ctx context.Context, request api.CompareVenueFinancesRequestObject) (api.CompareVenueFinancesResponseObject, error) {
	comparison, err := s.Finance.CompareVenues(ctx, getActor(ctx), request.Params.From, request.Params.To)
	return api.CompareVenueFinances200JSONResponse(comparison), err
}

func (s server) GetFinanceDay(ctx context.Context, request api.GetFinanceDayRequestObject) (api.GetFinanceDayResponseObject, error) {
	day, err := s.Finance.GetDay(ctx, getActor(ctx), request.ID)
	return api.GetFinanceDay200JSONResponse(day), err
}

func (s server) SaveFinanceDay(ctx context.Context, request api.SaveFinanceDayRequestObject) (api.SaveFinanceDayResponseObject, error) {
	day, err := s.Finance.SaveDay(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SaveFinanceDay200JSONResponse(day), err
}

func (s server) ClearFinanceDay(ctx context.Context, request api.ClearFinanceDayRequestObject) (api.ClearFinanceDayResponseObject, error) {
	day, err := s.Finance.ClearDay(ctx, getActor(ctx), request.ID, request.Params.Version)
	return api.ClearFinanceDay200JSONResponse(day), err
}
