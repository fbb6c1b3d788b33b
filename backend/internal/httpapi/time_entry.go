package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) CreateManualEntry(ctx context.Context, request api.CreateManualEntryRequestObject) (api.CreateManualEntryResponseObject, error) {
	entry, err := s.TimeClock.CreateManualEntry(ctx, getActor(ctx), *request.Body)
	return api.CreateManualEntry200JSONResponse(entry), err
}

func (s server) ListFlaggedEntries(ctx context.Context, request api.ListFlaggedEntriesRequestObject) (api.ListFlaggedEntriesResponseObject, error) {
	page, err := s.TimeClock.ListFlaggedEntries(ctx, getActor(ctx), request.Params)
	return api.ListFlaggedEntries200JSONResponse(page), err
}

func (s server) ListEntryEmployees(ctx context.Context, request api.ListEntryEmployeesRequestObject) (api.ListEntryEmployeesResponseObject, error) {
	employees, err := s.TimeClock.ListEntryEmployees(ctx, getActor(ctx), request.Params.VenueID)
	return api.ListEntryEmployees200JSONResponse{Items: employees}, err
}

func (s server) GetTimeEntry(ctx context.Context, request api.GetTimeEntryRequestObject) (api.GetTimeEntryResponseObject, error) {
	detail, err := s.TimeClock.GetEntryDetail(ctx, getActor(ctx), request.ID)
	return api.GetTimeEntry200JSONResponse(detail), err
}

func (s server) CorrectTimeEntry(ctx context.Context, request api.CorrectTimeEntryRequestObject) (api.CorrectTimeEntryResponseObject, error) {
	entry, err := s.TimeClock.CorrectEntry(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CorrectTimeEntry200JSONResponse(entry), err
}

func (s server) VoidTimeEntry(ctx context.Context, request api.VoidTimeEntryRequestObject) (api.VoidTimeEntryResponseObject, error) {
	entry, err := s.TimeClock.VoidEntry(ctx, getActor(ctx), request.ID, *request.Body)
	return api.VoidTimeEntry200JSONResponse(entry), err
}

func (s server) AcceptTimeEntry(ctx context.Context, request api.AcceptTimeEntryRequestObject) (api.AcceptTimeEntryResponseObject, error) {
	entry, err := s.TimeClock.AcceptEntry(ctx, getActor(ctx), request.ID, *request.Body)
	return api.AcceptTimeEntry200JSONResponse(entry), err
}
