package httpapi

import (
	"context"

	"lampwright/server/internal/report"
)

func (server *Server) GetReportOverview(ctx context.Context, _ GetReportOverviewRequestObject) (GetReportOverviewResponseObject, error) {
	overview, err := report.GetOverview(server.newScope(ctx))
	return GetReportOverview200JSONResponse(overview), err
}

func (server *Server) ListReportFields(ctx context.Context, request ListReportFieldsRequestObject) (ListReportFieldsResponseObject, error) {
	fields, err := report.ListFields(server.newScope(ctx), request.Params)
	return ListReportFields200JSONResponse(fields), err
}

func (server *Server) RunReport(ctx context.Context, request RunReportRequestObject) (RunReportResponseObject, error) {
	result, err := report.Run(server.newScope(ctx), *request.Body)
	return RunReport200JSONResponse(result), err
}

func (server *Server) ExportReport(ctx context.Context, request ExportReportRequestObject) (ExportReportResponseObject, error) {
	file, err := report.Export(server.newScope(ctx), *request.Body)
	return ExportReport200TextCsvResponse{Body: file}, err
}

func (server *Server) ListReportAssets(ctx context.Context, request ListReportAssetsRequestObject) (ListReportAssetsResponseObject, error) {
	assets, err := report.ListAssets(server.newScope(ctx), *request.Body)
	return ListReportAssets200JSONResponse(assets), err
}

func (server *Server) ListSavedReports(ctx context.Context, _ ListSavedReportsRequestObject) (ListSavedReportsResponseObject, error) {
	reports, err := report.ListSaved(server.newScope(ctx))
	return ListSavedReports200JSONResponse(reports), err
}

func (server *Server) CreateSavedReport(ctx context.Context, request CreateSavedReportRequestObject) (CreateSavedReportResponseObject, error) {
	saved, err := report.CreateSaved(server.newScope(ctx), *request.Body)
	return CreateSavedReport201JSONResponse(saved), err
}

func (server *Server) UpdateSavedReport(ctx context.Context, request UpdateSavedReportRequestObject) (UpdateSavedReportResponseObject, error) {
	saved, err := report.UpdateSaved(server.newScope(ctx), request.ID, *request.Body)
	return UpdateSavedReport200JSONResponse(saved), err
}

func (server *Server) DeleteSavedReport(ctx context.Context, request DeleteSavedReportRequestObject) (DeleteSavedReportResponseObject, error) {
	return DeleteSavedReport204Response{}, report.DeleteSaved(server.newScope(ctx), request.ID)
}
