package httpapi

import (
	"context"
	"io"
	"mime/multipart"

	"lampwright/server/internal/access"
	"lampwright/server/internal/importer"
)

func (server *Server) InspectImport(ctx context.Context, request InspectImportRequestObject) (InspectImportResponseObject, error) {
	inspection, err := runImportOperation(ctx, server.newScope(ctx), request.Body, importer.Inspect)
	return InspectImport200JSONResponse(inspection), err
}

func (server *Server) PreviewImport(ctx context.Context, request PreviewImportRequestObject) (PreviewImportResponseObject, error) {
	result, err := runImportOperation(ctx, server.newScope(ctx), request.Body, importer.Preview)
	return PreviewImport200JSONResponse(result), err
}

func (server *Server) ApplyImport(ctx context.Context, request ApplyImportRequestObject) (ApplyImportResponseObject, error) {
	result, err := runImportOperation(ctx, server.newScope(ctx), request.Body, importer.Apply)
	return ApplyImport200JSONResponse(result), err
}

func (server *Server) ExportFailedImportRows(ctx context.Context, request ExportFailedImportRowsRequestObject) (ExportFailedImportRowsResponseObject, error) {
	content, err := runImportOperation(ctx, server.newScope(ctx), request.Body, importer.ExportFailedRows)
	return ExportFailedImportRows200TextCsvResponse{Body: content}, err
}

func (server *Server) GetImportProgress(ctx context.Context, _ GetImportProgressRequestObject) (GetImportProgressResponseObject, error) {
	progress, err := importer.GetProgress(server.newScope(ctx))
	return GetImportProgress200JSONResponse(progress), err
}

func runImportOperation[Result any](
	ctx context.Context, scope access.Scope, body *multipart.Reader, operation func(access.Scope, importer.Request) (Result, error),
) (result Result, err error) {
	received, err := receiveUpload(ctx, body)
	if err != nil {
		return result, err
	}
	defer received.Close()
	request, err := importer.ParseRequest(io.NewSectionReader(received.File, 0, received.SizeBytes), received.GetField)
	if err != nil {
		return result, err
	}
	return operation(scope, request)
}
