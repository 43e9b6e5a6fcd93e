package httpapi

import (
	"context"

	"lampwright/server/internal/bulk"
)

func (server *Server) ListBulkBatches(ctx context.Context, request ListBulkBatchesRequestObject) (ListBulkBatchesResponseObject, error) {
	batches, err := bulk.ListBatches(server.newScope(ctx), request.Params)
	return ListBulkBatches200JSONResponse(batches), err
}

func (server *Server) PreviewBulkUpdate(ctx context.Context, request PreviewBulkUpdateRequestObject) (PreviewBulkUpdateResponseObject, error) {
	preview, err := bulk.Preview(server.newScope(ctx), *request.Body)
	return PreviewBulkUpdate200JSONResponse(preview), err
}

func (server *Server) ApplyBulkUpdate(ctx context.Context, request ApplyBulkUpdateRequestObject) (ApplyBulkUpdateResponseObject, error) {
	batch, err := bulk.Apply(server.newScope(ctx), *request.Body)
	return ApplyBulkUpdate201JSONResponse(batch), err
}

func (server *Server) UndoBulkBatch(ctx context.Context, request UndoBulkBatchRequestObject) (UndoBulkBatchResponseObject, error) {
	batch, err := bulk.Undo(server.newScope(ctx), request.ID)
	return UndoBulkBatch200JSONResponse(batch), err
}
