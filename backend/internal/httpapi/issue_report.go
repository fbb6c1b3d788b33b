package httpapi

import (
	"context"

	"tapshift/backend/api"
)

func (s server) ListIssueReports(ctx context.Context, request api.ListIssueReportsRequestObject) (api.ListIssueReportsResponseObject, error) {
	reports, err := s.IssueReports.ListReports(ctx, getActor(ctx), request.Params)
	return api.ListIssueReports200JSONResponse(reports), err
}

func (s server) ListOwnIssueReports(ctx context.Context, request api.ListOwnIssueReportsRequestObject) (api.ListOwnIssueReportsResponseObject, error) {
	reports, err := s.IssueReports.ListOwnReports(ctx, getActor(ctx), request.Params.Cursor)
	return api.ListOwnIssueReports200JSONResponse(reports), err
}

func (s server) CreateIssueReport(ctx context.Context, request api.CreateIssueReportRequestObject) (api.CreateIssueReportResponseObject, error) {
	report, err := s.IssueReports.CreateReport(ctx, getActor(ctx), request.Body)
	return api.CreateIssueReport201JSONResponse(report), err
}

func (s server) GetIssueReport(ctx context.Context, request api.GetIssueReportRequestObject) (api.GetIssueReportResponseObject, error) {
	report, err := s.IssueReports.GetReport(ctx, getActor(ctx), request.ID)
	return api.GetIssueReport200JSONResponse(report), err
}

func (s server) UpdateIssueReport(ctx context.Context, request api.UpdateIssueReportRequestObject) (api.UpdateIssueReportResponseObject, error) {
	report, err := s.IssueReports.UpdateReport(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateIssueReport200JSONResponse(report), err
}

func (s server) GetIssueReportPhoto(ctx context.Context, request api.GetIssueReportPhotoRequestObject) (api.GetIssueReportPhotoResponseObject, error) {
	photo, err := s.IssueReports.OpenPhoto(ctx, getActor(ctx), request.ID, request.Index)
	return api.GetIssueReportPhoto200ImageJpegResponse{Body: photo}, err // The generated response closes Body.
}
