package httpapi

import (
	"context"

	"tapshift/backend/api"
	"tapshift/backend/internal/payroll"
)

func (s server) GetHoursReport(ctx context.Context, request api.GetHoursReportRequestObject) (api.GetHoursReportResponseObject, error) {
	report, err := s.Payroll.GetHoursReport(ctx, getActor(ctx), payroll.Filter(request.Params))
	return api.GetHoursReport200JSONResponse(report), err
}

func (s server) ListMissedShifts(ctx context.Context, request api.ListMissedShiftsRequestObject) (api.ListMissedShiftsResponseObject, error) {
	list, err := s.Payroll.ListMissedShifts(ctx, getActor(ctx), payroll.Filter(request.Params))
	return api.ListMissedShifts200JSONResponse(list), err
}

func (s server) GetEmployeeHours(ctx context.Context, request api.GetEmployeeHoursRequestObject) (api.GetEmployeeHoursResponseObject, error) {
	hours, err := s.Payroll.GetEmployeeHours(ctx, getActor(ctx), request.ID, payroll.Filter(request.Params))
	return api.GetEmployeeHours200JSONResponse(hours), err
}

func (s server) GetOwnHours(ctx context.Context, request api.GetOwnHoursRequestObject) (api.GetOwnHoursResponseObject, error) {
	hours, err := s.Payroll.GetOwnHours(ctx, getActor(ctx), request.Params.From, request.Params.To)
	return api.GetOwnHours200JSONResponse(hours), err
}

func (s server) GetPayrollSheet(ctx context.Context, request api.GetPayrollSheetRequestObject) (api.GetPayrollSheetResponseObject, error) {
	sheet, err := s.Payroll.GetPayrollSheet(ctx, getActor(ctx), payroll.Filter(request.Params))
	return api.GetPayrollSheet200JSONResponse(sheet), err
}

func (s server) ExportPayrollCsv(ctx context.Context, request api.ExportPayrollCsvRequestObject) (api.ExportPayrollCsvResponseObject, error) {
	filter := payroll.Filter{From: request.Params.From, To: request.Params.To, VenueID: request.Params.VenueID}
	file, err := s.Payroll.ExportCSV(ctx, getActor(ctx), filter, request.Params.Layout)
	return api.ExportPayrollCsv200JSONResponse(file), err
}

func (s server) LockPayroll(ctx context.Context, request api.LockPayrollRequestObject) (api.LockPayrollResponseObject, error) {
	organization, err := s.Payroll.LockPayroll(ctx, getActor(ctx), *request.Body)
	return api.LockPayroll200JSONResponse(organization), err
}

func (s server) ReopenPayroll(ctx context.Context, request api.ReopenPayrollRequestObject) (api.ReopenPayrollResponseObject, error) {
	organization, err := s.Payroll.ReopenPayroll(ctx, getActor(ctx), *request.Body)
	return api.ReopenPayroll200JSONResponse(organization), err
}
