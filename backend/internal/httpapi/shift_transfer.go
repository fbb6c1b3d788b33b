package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) ListClaimableShifts(ctx context.Context, _ api.ListClaimableShiftsRequestObject) (api.ListClaimableShiftsResponseObject, error) {
	shifts, err := s.Schedule.ListClaimableShifts(ctx, getActor(ctx))
	return api.ListClaimableShifts200JSONResponse{Items: shifts}, err
}

func (s server) ClaimShift(ctx context.Context, request api.ClaimShiftRequestObject) (api.ClaimShiftResponseObject, error) {
	transfer, err := s.Schedule.ClaimShift(ctx, getActor(ctx), request.ID, request.Body.Version)
	return api.ClaimShift200JSONResponse(transfer), err
}

func (s server) OfferShift(ctx context.Context, request api.OfferShiftRequestObject) (api.OfferShiftResponseObject, error) {
	transfer, err := s.Schedule.OfferShift(ctx, getActor(ctx), *request.Body)
	return api.OfferShift201JSONResponse(transfer), err
}

func (s server) ListOwnShiftTransfers(ctx context.Context, request api.ListOwnShiftTransfersRequestObject) (api.ListOwnShiftTransfersResponseObject, error) {
	page, err := s.Schedule.ListOwnShiftTransfers(ctx, getActor(ctx), request.Params)
	return api.ListOwnShiftTransfers200JSONResponse(page), err
}

func (s server) ListShiftTransfers(ctx context.Context, request api.ListShiftTransfersRequestObject) (api.ListShiftTransfersResponseObject, error) {
	page, err := s.Schedule.ListShiftTransfers(ctx, getActor(ctx), request.Params)
	return api.ListShiftTransfers200JSONResponse(page), err
}

func (s server) GetShiftTransfer(ctx context.Context, request api.GetShiftTransferRequestObject) (api.GetShiftTransferResponseObject, error) {
	transfer, err := s.Schedule.GetShiftTransfer(ctx, getActor(ctx), request.ID)
	return api.GetShiftTransfer200JSONResponse(transfer), err
}

func (s server) DecideShiftTransfer(ctx context.Context, request api.DecideShiftTransferRequestObject) (api.DecideShiftTransferResponseObject, error) {
	transfer, err := s.Schedule.DecideShiftTransfer(ctx, getActor(ctx), request.ID, *request.Body)
	return api.DecideShiftTransfer200JSONResponse(transfer), err
}

func (s server) WithdrawShiftTransfer(ctx context.Context, request api.WithdrawShiftTransferRequestObject) (api.WithdrawShiftTransferResponseObject, error) {
	return api.WithdrawShiftTransfer204Response{}, s.Schedule.WithdrawShiftTransfer(ctx, getActor(ctx), request.ID)
}
